import type * as Skia from '@shopify/react-native-skia';
import { createContext } from 'react';
import type { Graphics } from '../../drawing/graphics';

export type ScreenGraphics = typeof Skia & Graphics;
export type GraphicsStatus = ScreenGraphics | 'loading' | 'failed';

export const GraphicsContext = createContext<GraphicsStatus>('loading');
