import sharp from 'sharp';
import type { Pixels } from '../../src/pattern/geometry';
import { Refusal } from '../../src/pattern/refusal';
import { MAX_PICTURE_PIXELS, MAX_PICTURE_SIDE } from '../../src/device/picture-limits';

/** Decodes a picture as the app's devices do: upright, in sRGB, first frame only, within the size limit. */
export async function readPicture(file: string | Uint8Array): Promise<Pixels> {
  try {
    const { data, info } = await sharp(file, { limitInputPixels: MAX_PICTURE_PIXELS, autoOrient: true })
      .resize(MAX_PICTURE_SIDE, MAX_PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
  } catch (error) {
    throw new Refusal(`Couldn't open this image: ${(error as Error).message}`);
  }
}
