import type { Bitmap } from './device';

export const JPEG_QUALITY = 0.95;

/** Up to here a lossless copy takes a few megabytes at most. */
const MAX_LOSSLESS_PHOTO_PIXELS = 4_200_000;

/** A prime, so that the samples do not line up in columns. */
const ALPHA_SAMPLE_STEP = 61;

export function looksOpaque({ data }: Bitmap): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4 * ALPHA_SAMPLE_STEP)
    if (data[alpha] < 255) return false;
  return true;
}

/** Only camera photos are stored as JPEG. Anything else must give the very same pattern when it is reopened. */
export function storesAsJpeg(pixels: Bitmap, sourceType: string): boolean {
  return (
    pixels.width * pixels.height > MAX_LOSSLESS_PHOTO_PIXELS &&
    /jpe?g|hei[cf]/i.test(sourceType) &&
    looksOpaque(pixels)
  );
}
