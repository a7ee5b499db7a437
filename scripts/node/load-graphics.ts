import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { makeGraphics, type Graphics, type SkiaApi } from '../../src/drawing/graphics';

// Skia's documented entry points for Node are CommonJS files without types.
const load = createRequire(join(process.cwd(), 'package.json'));

export function readChartFont(): Uint8Array {
  return readFileSync(load.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
}

export async function loadGraphics(): Promise<Graphics> {
  await load('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = load('@shopify/react-native-skia/lib/commonjs/headless');
  return makeGraphics<SkiaApi>({ ...headless, ...headless.getSkiaExports() }, readChartFont());
}
