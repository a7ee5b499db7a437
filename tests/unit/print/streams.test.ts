import { PDFContext, type PDFRawStream } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { inflateSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { writeStream } from '../../../src/print/pdf/streams';

/** Lengths around the points where compression pauses, and where its buffer wraps. */
const length = fc
  .tuple(fc.constantFrom(0, 1, 2, 8, 24, 40), fc.integer({ min: -3, max: 3 }))
  .map(([chunks, extra]) => Math.max(0, 4096 * chunks + extra));
const piece = fc
  .tuple(fc.string({ minLength: 1, size: 'large' }), length)
  .map(([text, size]) => ''.padEnd(size, text));

it('compresses in steps to a stream that zlib reads back', () => {
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
      const context = PDFContext.create();
      const ref = context.nextRef();
      Array.from(writeStream(context, ref, pieces));
      const { contents } = context.lookup(ref) as PDFRawStream;
      expect(inflateSync(contents).equals(Buffer.from(pieces.join('')))).toBe(true);
    }),
  );
});
