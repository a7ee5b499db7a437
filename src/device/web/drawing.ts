import { chartFontAsset } from '../bundled-assets';
import type { Drawing } from '../device';

export const browserDrawing: Drawing = {
  async loadSkia() {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (name) => `/${name}` });
    return import('@shopify/react-native-skia');
  },
  readChartFont: async () => new Uint8Array(await (await fetch(chartFontAsset().uri)).arrayBuffer()),
  drawText(text, height) {
    const context = new OffscreenCanvas(1, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('There is not enough memory to draw this.');
    const font = `${0.75 * height}px sans-serif`;
    context.font = font;
    const width = Math.max(1, Math.ceil(context.measureText(text).width));
    context.canvas.width = width;
    Object.assign(context, { font, textBaseline: 'middle' }).fillText(text, 0, height / 2);
    return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
  },
};
