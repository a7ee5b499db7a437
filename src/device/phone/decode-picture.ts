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

/** Pixels are transferred in strips, because decoding a PNG blocks the JavaScript thread. */
const STRIP_PIXELS = 500_000;
/** Bounds native memory, while still encoding on several cores. */
const MAX_CONCURRENT_STRIPS = 4;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function encodeAndRelease(image: ImageRef, format: SaveFormat): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** The manipulator decodes at full size. expo-image downscales while decoding, but cannot pass on a GIF. */
async function loadUprightImage(uri: string, longSide: number): Promise<ImageRef> {
  if (longSide <= MAX_PICTURE_SIDE) return renderImage(ImageManipulator.manipulate(uri));
  const downscaled = await Image.loadAsync(uri, { maxWidth: MAX_PICTURE_SIDE, maxHeight: MAX_PICTURE_SIDE });
  try {
    return await renderImage(ImageManipulator.manipulate(downscaled));
  } finally {
    downscaled.release();
    // `loadAsync` always writes the picture to the disk cache.
    await Image.clearDiskCache();
  }
}

async function readStrip(image: ImageRef, originY: number, rowCount: number): Promise<Uint8Array> {
  const area = {
    originX: 0,
    originY,
    width: image.width,
    height: Math.min(rowCount, image.height - originY),
  };
  const strip = await renderImage(ImageManipulator.manipulate(image).crop(area));
  return decodePngToSrgb(await encodeAndRelease(strip, SaveFormat.PNG)).data;
}

async function readPixels(image: ImageRef): Promise<Bitmap> {
  const { width, height } = image;
  const data = new Uint8Array(width * height * 4);
  const rowCount = Math.ceil(STRIP_PIXELS / width);
  const origins = Array.from({ length: Math.ceil(height / rowCount) }, (_, index) => index * rowCount);
  for (let start = 0; start < origins.length; start += MAX_CONCURRENT_STRIPS) {
    const batch = origins.slice(start, start + MAX_CONCURRENT_STRIPS);
    await Promise.all(batch.map(async (y) => data.set(await readStrip(image, y, rowCount), y * width * 4)));
  }
  return { width, height, data };
}

/** `original` describes a picture that is new to the app, and is null for one from storage. */
export async function decodePicture(
  uri: string,
  original: { longSide: number; mimeType: string } | null,
): Promise<DecodedPicture> {
  const image = await loadUprightImage(uri, original?.longSide ?? 0).catch(() => {
    throw new Error('It is damaged, or not a kind of picture that this phone can read.');
  });
  let cleanCopy: DecodedPicture['cleanCopy'] = null;
  try {
    const pixels = await readPixels(image);
    cleanCopy =
      original &&
      encodeAndRelease(image, storesAsJpeg(pixels, original.mimeType) ? SaveFormat.JPEG : SaveFormat.PNG);
    return { pixels, cleanCopy };
  } finally {
    if (!cleanCopy) image.release();
  }
}
