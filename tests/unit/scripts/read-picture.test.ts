import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import { readPicture } from '../../../scripts/node/read-picture';
import { drawn } from './workspace';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const GREY_PNG = await drawn(1, 1, () => [128, 128, 128, 128])
  .png()
  .toBuffer();
const PNG_HEADER_END = 33;

function pngChunk(type: string, ...numbers: number[]): Buffer {
  const chunk = Buffer.from([0, 0, 0, numbers.length, ...Buffer.from(type), ...numbers, 0, 0, 0, 0]);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

async function pixelsOf(file: Uint8Array): Promise<number[]> {
  return [...(await readPicture(file)).data];
}

test('turns a picture upright', async () => {
  const sideways = drawn(2, 1, (x) => (x === 0 ? RED : BLUE)).withMetadata({ orientation: 8 });
  const { width, height, data } = await readPicture(await sideways.png().toBuffer());
  expect([width, height, ...data]).toEqual([1, 2, ...BLUE, ...RED]);
});

test('converts a colour profile to sRGB', async () => {
  const orange = [230, 90, 40, 255];
  const pixel = await pixelsOf(
    await drawn(1, 1, () => orange)
      .withIccProfile('p3')
      .png()
      .toBuffer(),
  );
  orange.forEach((value, channel) => expect(Math.abs(pixel[channel] - value)).toBeLessThanOrEqual(2));
});

test("applies a PNG's gamma, unless the file says that it is sRGB", async () => {
  const withChunks = (...chunks: Buffer[]): Buffer =>
    Buffer.concat([GREY_PNG.subarray(0, PNG_HEADER_END), ...chunks, GREY_PNG.subarray(PNG_HEADER_END)]);
  const linear = pngChunk('gAMA', 0x00, 0x01, 0x86, 0xa0);
  expect(await pixelsOf(withChunks(linear))).toEqual([188, 188, 188, 128]);
  expect(await pixelsOf(withChunks(linear, pngChunk('sRGB', 0)))).toEqual([128, 128, 128, 128]);
});

test('reads a BMP', async () => {
  const bmp = Buffer.alloc(62);
  bmp.write('BM');
  const fields = { 2: bmp.length, 10: 54, 14: 40, 18: 1, 22: 2, 26: 1, 28: 24 };
  for (const [offset, value] of Object.entries(fields)) bmp[Number(offset)] = value;
  // Rows run upwards, and channels are blue, green, red.
  bmp.set([255, 0, 0, 0, 0, 0, 255, 0], 54);
  expect(await pixelsOf(bmp)).toEqual([...RED, ...BLUE]);
});

test('shrinks the long side to 4096 pixels', async () => {
  const wide = await drawn(8192, 4, () => RED)
    .png()
    .toBuffer();
  expect(await readPicture(wide)).toMatchObject({ width: 4096, height: 2 });
});

test('refuses too many pixels from the header alone', async () => {
  const header = pngChunk('IHDR', 0, 0, 0x4e, 0x20, 0, 0, 0x4e, 0x20, 8, 6, 0, 0, 0);
  const file = Buffer.concat([GREY_PNG.subarray(0, 8), header, GREY_PNG.subarray(PNG_HEADER_END)]);
  await expect(readPicture(file)).rejects.toThrow('20000 × 20000 pixels, and the limit is 250 megapixels');
});

test('gives a plain reason for a file that is empty, cut short or no picture', async () => {
  const jpeg = await drawn(200, 200, (x, y) => [x, y, (x * y) % 256, 255])
    .jpeg()
    .toBuffer();
  await expect(readPicture(new Uint8Array())).rejects.toThrow("Couldn't open this image. The file is empty.");
  for (const file of [jpeg.subarray(0, jpeg.length / 2), Buffer.from('Dear Ann'), Buffer.from('BMX bikes')]) {
    await expect(readPicture(file)).rejects.toThrow('damaged, cut short, or not a picture');
  }
});
