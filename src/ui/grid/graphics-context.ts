import type * as Skia from '@shopify/react-native-skia';
import { createContext } from 'react';
import { Platform } from 'react-native';
import type { Graphics } from '../../drawing/graphics';

export type ScreenGraphics = typeof Skia & Graphics;
export type GraphicsStatus = ScreenGraphics | 'loading' | 'failed';

export const GraphicsContext = createContext<GraphicsStatus>('loading');

/** Skia's on-screen canvas needs WebGL in a browser. Images and PDFs are rendered without it. */
export function supportsOnscreenCanvas(): boolean {
  return Platform.OS !== 'web' || document.createElement('canvas').getContext('webgl2') !== null;
}
