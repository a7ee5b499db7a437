// Not fast-png: on import it asks for a Latin-1 TextDecoder, which throws on phones.
import { zlibSync } from 'fflate';
import type { Size } from '../pattern/geometry';
import { encodeUtf8 } from './text';

export type Rgba = [r: number, g: number, b: number, alpha: number];

export const MAX_PNG_PALETTE = 256;

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 8;
const COLOR_TYPE = { indexed: 3, rgba: 6 };

/** CRC-32 as the PNG specification defines it. */
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function crc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let at = 0, end = bytes.length; at < end; at++) crc = CRC_TABLE[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
  return ~crc;
}

function bigEndian(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);
}

function joined(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

function chunk(type: string, data: ArrayLike<number>): Uint8Array {
  const body = joined([encodeUtf8(type), data]);
  return joined([bigEndian(data.length), body, bigEndian(crc32(body))]);
}

function paletteChunks(palette: readonly Rgba[]): Uint8Array[] {
  const colors = palette.flatMap(([r, g, b]) => [r, g, b]);
  const alphas = palette.map(([, , , alpha]) => alpha);
  return [chunk('PLTE', colors), chunk('tRNS', alphas)];
}

/** Each scanline is a filter byte, then indices into `palette`, or RGBA bytes where there is none. */
export function writePng(
  { width, height }: Size,
  scanlines: Uint8Array,
  palette: readonly Rgba[] | null,
): Uint8Array {
  const colorType = palette ? COLOR_TYPE.indexed : COLOR_TYPE.rgba;
  return joined([
    SIGNATURE,
    chunk('IHDR', [...bigEndian(width), ...bigEndian(height), BIT_DEPTH, colorType, 0, 0, 0]),
    ...(palette ? paletteChunks(palette) : []),
    chunk('IDAT', zlibSync(scanlines, { level: 1 })),
    chunk('IEND', []),
  ]);
}
