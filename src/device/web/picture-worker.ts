// Decodes and encodes off the main thread: reading back 12 megapixels there would freeze the screen.
import type { Bitmap } from '../device';
import { JPEG_QUALITY, storesAsJpeg } from '../picture-format';
import { MAX_PICTURE_SIDE } from '../picture-limits';

export type PictureJob = { decode: Blob; copy: boolean } | { encode: Bitmap; type: string };
export type PictureReply = { pixels: Bitmap } | { encoded: Blob } | { failed: true };

function reply(message: PictureReply, transfer: Transferable[] = []): void {
  postMessage(message, { transfer });
}

function blankCanvas(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No memory for a canvas');
  return context;
}

async function replyEncoded({ canvas }: OffscreenCanvasRenderingContext2D, type: string): Promise<void> {
  reply({ encoded: await canvas.convertToBlob({ type, quality: JPEG_QUALITY }) });
}

async function decode(file: Blob, copy: boolean): Promise<void> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PICTURE_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
  const context = blankCanvas(width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const { buffer } = context.getImageData(0, 0, width, height).data;
  const pixels = { width, height, data: new Uint8Array(buffer) };
  const copyType = storesAsJpeg(pixels, file.type) ? 'image/jpeg' : 'image/png';
  reply({ pixels }, [buffer]);
  if (copy) await replyEncoded(context, copyType);
}

async function encode({ width, height, data }: Bitmap, type: string): Promise<void> {
  const context = blankCanvas(width, height);
  context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  await replyEncoded(context, type);
}

onmessage = ({ data: job }: MessageEvent<PictureJob>) => {
  ('decode' in job ? decode(job.decode, job.copy) : encode(job.encode, job.type)).catch(() =>
    reply({ failed: true }),
  );
};
