// Must precede every import that loads Reanimated.
import './unmock-reanimated';
import * as skia from '@shopify/react-native-skia';
import { renderRouter } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { toast } from 'sonner-native';
import type { Size } from '../../../src/pattern/geometry';
import { initializeApp } from '../../../src/state/startup';
import { makeStore } from '../../../src/state/store';
import { createTestDevice, type TestDevice } from '../../support/test-device';
import { createBitmap, createPictureSource } from '../../support/test-pictures';
import { flushUpdates, pressButtons } from './interactions';

const PHONE_SIZE: Size = { width: 390, height: 844 };

interface RenderOptions {
  initialUrl?: string;
  device?: TestDevice;
  windowSize?: Size;
}

export interface RenderedApp {
  device: TestDevice;
  getPathname(): string;
}

/** Renders the real routes with a real store. Skia draws with CanvasKit. */
export async function renderApp({
  initialUrl,
  device = createTestDevice(),
  windowSize = PHONE_SIZE,
}: RenderOptions = {}): Promise<RenderedApp> {
  // sonner-native keeps toasts in module state, which outlives a test.
  toast.dismiss();
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  device.drawing.loadSkia = async () => skia;
  device.drawing.readChartFont = async () =>
    new Uint8Array(readFileSync(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf')));
  const store = makeStore(device);
  await store.dispatch(initializeApp());
  const { getPathname } = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await flushUpdates();
  return { device, getPathname };
}

/** Opens the Template view for "Halves": 16 × 16 cells, the left half black and the right half white. */
export async function renderTemplate(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  const pixels = createBitmap(16, 16, (x) => (x < 8 ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  app.device.setPickedPicture(createPictureSource('Halves.png', pixels));
  await pressButtons('Tap to choose a picture', 'Create');
  return app;
}
