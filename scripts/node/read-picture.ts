import sharp, { type Sharp } from 'sharp';
import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS, MAX_PICTURE_SIDE } from '../../src/device/picture-limits';
import type { Pixels, Size } from '../../src/pattern/geometry';
import { Refusal } from '../../src/pattern/refusal';
import { readFileWithin } from './files';
import { applyPngGamma } from './png-gamma';

const DAMAGED = 'The file is damaged, cut short, or not a picture.';
const NO_HEIC = 'HEIC photos open on a phone, but not here. Save a copy as JPEG or PNG.';

function checkPixelCount({ width, height }: Size): void {
  if (width * height <= MAX_PICTURE_PIXELS) return;
  throw new Refusal(
    `It is ${width} × ${height} pixels, and the limit is ${MAX_PICTURE_PIXELS / 1e6} megapixels.`,
  );
}

/** sharp has no BMP decoder, but Skia has the one that Android uses. */
async function openBmp(bytes: Uint8Array): Promise<Sharp> {
  const { loadGraphics } = await import('./load-graphics');
  const { drawPixels } = await import('../../src/drawing/graphics');
  const graphics = await loadGraphics();
  const image = graphics.Skia.Image.MakeImageFromEncoded(graphics.Skia.Data.fromBytes(bytes));
  if (!image) throw new Refusal(DAMAGED);
  const size = { width: image.width(), height: image.height() };
  checkPixelCount(size);
  const { data } = drawPixels(graphics, size, (canvas) => canvas.drawImage(image, 0, 0));
  image.dispose();
  return sharp(data, { raw: { ...size, channels: 4 } });
}

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  if (bytes.length === 0) throw new Refusal('The file is empty.');
  if (String.fromCharCode(bytes[0], bytes[1]) === 'BM') return openBmp(bytes);
  // Galleries show the many JPEGs that only draw a warning from the decoder.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await image.metadata();
  checkPixelCount(header);
  if (header.compression === 'hevc') throw new Refusal(NO_HEIC);
  return image;
}

/** Decodes a picture as the app's devices do: upright, in sRGB, first frame only, within the size limit. */
export async function readPicture(file: string | Uint8Array): Promise<Pixels> {
  try {
    const bytes = typeof file === 'string' ? readFileWithin(file, MAX_PICTURE_BYTES) : file;
    const image = await openImage(bytes);
    const { data, info } = await image
      .resize(MAX_PICTURE_SIDE, MAX_PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    applyPngGamma(bytes, data);
    return { width: info.width, height: info.height, data };
  } catch (error) {
    const reason = error instanceof Refusal ? error.message : DAMAGED;
    throw new Refusal(`Couldn't open this image. ${reason}`, { cause: error });
  }
}
