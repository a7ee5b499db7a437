import sharp, { type Sharp } from 'sharp';
import type { TestFile } from './app-driver';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

export const BLACK: Rgba = [0, 0, 0, 255];
export const WHITE: Rgba = [255, 255, 255, 255];

export const TRANSPARENT: Rgba = [0, 0, 0, 0];

export function createImage(width: number, height: number, getPixel: (x: number, y: number) => Rgba): Sharp {
  const data = Buffer.alloc(width * height * 4);
  for (let index = 0; index < width * height; index++)
    data.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function encodeImage(
  image: Sharp,
  format: 'png' | 'jpeg' | 'webp' | 'gif' | 'avif' = 'png',
): Promise<TestFile> {
  return {
    name: `picture.${format}`,
    mimeType: `image/${format}`,
    buffer: await image.toFormat(format).toBuffer(),
  };
}

/** 16 × 16 pixels, black on the left and white on the right. */
export function createHalvesImage(): Sharp {
  return createImage(16, 16, (x) => (x < 8 ? BLACK : WHITE));
}

export function createTextFile(name: string, text: string): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export function createPaletteFile(
  name: string,
  colors: { code: string; name: string; rgb: string }[],
): TestFile {
  return createTextFile('palette.json', JSON.stringify({ format: 'palette/1', name, colors }));
}

export const TWO_COLOR_PALETTE = createPaletteFile('Two colours', [
  { code: 'K', name: 'Black', rgb: '#000000' },
  { code: 'W', name: 'White', rgb: '#FFFFFF' },
]);
