import { mergeUint8Arrays, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import type { Pixels } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';

export type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

/** Bytes compressed between two pauses. */
const CHUNK_BYTES = 4096;

const encoder = new TextEncoder();

/** Compresses the pieces into a stream object, a chunk at a time. Text must be ASCII. */
export function* writeStream(
  context: PDFContext,
  ref: PDFRef,
  pieces: Iterable<string | Uint8Array>,
  entries: Entries = {},
): Steps {
  const compressed: Uint8Array[] = [];
  const zlib = new Zlib({ level: 3, mem: 1 }, (chunk) => compressed.push(chunk));
  let waiting = 0;
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += CHUNK_BYTES) {
      const chunk = piece.slice(start, start + CHUNK_BYTES);
      zlib.push(typeof chunk === 'string' ? encoder.encode(chunk) : chunk);
      waiting += chunk.length;
      if (waiting < CHUNK_BYTES) continue;
      // Left alone, fflate would save up 96 kB and compress it in one stretch.
      zlib.flush();
      waiting = 0;
      yield;
    }
  }
  zlib.push(new Uint8Array(0), true);
  context.assign(ref, context.stream(mergeUint8Arrays(compressed), { ...entries, Filter: 'FlateDecode' }));
  yield;
}

/** Laid on white here, since transparency makes some printers rasterise the whole page. */
function* rowsOnWhite({ width, height, data }: Pixels): Generator<Uint8Array> {
  for (let y = 0, from = 0; y < height; y++) {
    const row = new Uint8Array(3 * width);
    for (let to = 0; to < row.length; from += 4) {
      const opacity = data[from + 3] / 255;
      row[to++] = 255 - (255 - data[from]) * opacity;
      row[to++] = 255 - (255 - data[from + 1]) * opacity;
      row[to++] = 255 - (255 - data[from + 2]) * opacity;
    }
    yield row;
  }
}

export function writeImage(context: PDFContext, ref: PDFRef, pixels: Pixels, smooth: boolean): Steps {
  return writeStream(context, ref, rowsOnWhite(pixels), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: pixels.width,
    Height: pixels.height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Interpolate: smooth,
  });
}
