import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { Bitmap, DecodedPicture } from '../device';
import { JPEG_QUALITY, storesAsJpeg } from '../picture-format';
import { MAX_PICTURE_SIDE } from '../picture-limits';
import { decodePngToSrgb } from './skia-pixels';

/** Pixels reach JavaScript in strips, each of which decodes within a frame or two. */
const STRIP_PIXELS = 500_000;

async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function takeEncoded(image: ImageRef, format: SaveFormat): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** The manipulator decodes at full size, while expo-image shrinks as it decodes but cannot hand over a GIF. */
async function loadUpright(uri: string, longSide: number): Promise<ImageRef> {
  if (longSide <= MAX_PICTURE_SIDE) return render(ImageManipulator.manipulate(uri));
  const shrunk = await Image.loadAsync(uri, { maxWidth: MAX_PICTURE_SIDE, maxHeight: MAX_PICTURE_SIDE });
  // expo-image keeps what it loads in its disk cache.
  await Image.clearDiskCache();
  return render(ImageManipulator.manipulate(shrunk)).finally(() => shrunk.release());
}

async function readPixels(image: ImageRef): Promise<Bitmap> {
  const { width, height } = image;
  const data = new Uint8Array(width * height * 4);
  const stripRows = Math.ceil(STRIP_PIXELS / width);
  const strips = Array.from({ length: Math.ceil(height / stripRows) }, async (_, index) => {
    const originY = index * stripRows;
    const area = { originX: 0, originY, width, height: Math.min(stripRows, height - originY) };
    const png = await takeEncoded(
      await render(ImageManipulator.manipulate(image).crop(area)),
      SaveFormat.PNG,
    );
    data.set(decodePngToSrgb(png).data, originY * width * 4);
  });
  await Promise.all(strips);
  return { width, height, data };
}

/** `original` describes a picture that is new to the app, and is null for one from storage. */
export async function decodePicture(
  uri: string,
  original: { longSide: number; mimeType: string } | null,
): Promise<DecodedPicture> {
  const image = await loadUpright(uri, original?.longSide ?? 0).catch(() => {
    throw new Error('It is damaged, or not a kind of picture that this phone can read.');
  });
  let cleanCopy: DecodedPicture['cleanCopy'] = null;
  try {
    const pixels = await readPixels(image);
    cleanCopy =
      original &&
      takeEncoded(image, storesAsJpeg(pixels, original.mimeType) ? SaveFormat.JPEG : SaveFormat.PNG);
    return { pixels, cleanCopy };
  } finally {
    if (!cleanCopy) image.release();
  }
}
