import { imageDimensionsFromData } from 'image-dimensions';
import type { Bitmap, DecodedPicture } from '../device';
import { refuseOversizedPicture } from '../picture-limits';
import type { PictureJob, PictureReply } from './picture-worker';

/** Enough to get past a JPEG's thumbnail, profile and depth map to its size. */
const HEADER_BYTES = 2_000_000;

/** Each job has a worker of its own, whose memory is gone when it ends. */
function startJob(job: PictureJob, failure: string, onPixels?: (pixels: Bitmap) => void): Promise<Blob> {
  const worker = new Worker(new URL('./picture-worker', window.location.href));
  worker.postMessage(job);
  return new Promise<Blob>((resolve, reject) => {
    worker.onerror = () =>
      reject(new Error('A part of the app could not be loaded. Reload the page and try again.'));
    worker.onmessage = ({ data: reply }: MessageEvent<PictureReply>) => {
      if ('failed' in reply) return reject(new Error(failure));
      if ('encoded' in reply) return resolve(reply.encoded);
      onPixels?.(reply.pixels);
      if ('decode' in job && !job.copy) resolve(job.decode);
    };
  }).finally(() => worker.terminate());
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export async function decodePicture(file: Blob, copy: boolean): Promise<DecodedPicture> {
  const header = imageDimensionsFromData(await bytesOf(file.slice(0, HEADER_BYTES)));
  refuseOversizedPicture(file.size, header ? header.width * header.height : 0);
  const failure =
    header?.type === 'heic' || /hei[cf]/.test(file.type)
      ? 'This browser cannot read HEIC photos. Save it as JPEG or PNG first.'
      : 'It is damaged, or not a kind of picture that this browser can read. JPEG, PNG, WebP and GIF work.';
  return new Promise((resolve, reject) => {
    const encoded = startJob({ decode: file, copy }, failure, (pixels) =>
      resolve({ pixels, cleanCopy: copy ? encoded.then(bytesOf) : null }),
    );
    encoded.catch(reject);
  });
}

export function encodePicture(pixels: Bitmap, type: string): Promise<Blob> {
  return startJob({ encode: pixels, type }, 'There is not enough memory for a picture of this size.');
}
