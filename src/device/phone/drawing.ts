import * as skia from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { chartFontAsset } from '../bundled-assets';
import type { Drawing } from '../device';
import { requireAllocated, readAndDisposeSurface } from './skia-pixels';

const UNLIMITED_WIDTH = 100_000;

export const phoneDrawing: Drawing = {
  loadSkia: async () => skia,
  async readChartFont() {
    const { localUri, uri } = await chartFontAsset().downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
  drawText(text, height) {
    const { Skia } = skia;
    // With no font provider, a paragraph falls back through the system's fonts.
    const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 })
      .pushStyle({ color: Skia.Color('black'), fontSize: 0.75 * height })
      .addText(text)
      .build();
    paragraph.layout(UNLIMITED_WIDTH);
    const surface = requireAllocated(
      Skia.Surface.Make(Math.max(1, Math.ceil(paragraph.getLongestLine())), height),
    );
    paragraph.paint(surface.getCanvas(), 0, (height - paragraph.getHeight()) / 2);
    return readAndDisposeSurface(surface);
  },
};
