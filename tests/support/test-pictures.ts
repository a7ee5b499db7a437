import type { Bitmap, PictureSource } from '../../src/device/device';

type Rgba = [r: number, g: number, b: number, alpha: number];

const HEADER_BYTES = 8;

export function createBitmap(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => Rgba,
): Bitmap {
  const data = new Uint8Array(4 * width * height);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) data.set(getPixel(x, y), 4 * (y * width + x));
  return { width, height, data };
}

/** A smooth two-axis gradient, which converts to many colours. */
export function createGradientBitmap(width: number, height: number): Bitmap {
  return createBitmap(width, height, (x, y) => [(255 * x) / width, (255 * y) / height, 128, 255]);
}

/** The test device's image format: 32-bit width and height, followed by the RGBA bytes. */
export function encodeBitmap({ width, height, data }: Bitmap): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + data.length);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, width);
  header.setUint32(4, height);
  bytes.set(data, HEADER_BYTES);
  return bytes;
}

export function decodeBitmap(bytes: Uint8Array): Bitmap {
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const data = Uint8Array.from(bytes.subarray(HEADER_BYTES));
  return { width: header.getUint32(0), height: header.getUint32(4), data };
}

export function createPictureSource(name: string, pixels: Bitmap): PictureSource {
  return { name, decode: async () => ({ pixels, cleanCopy: Promise.resolve(encodeBitmap(pixels)) }) };
}
