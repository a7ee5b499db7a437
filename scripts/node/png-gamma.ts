import { LINEAR_LIGHT } from '../../src/pattern/color';

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;
const GAMMA_UNIT = 100_000;
const SRGB_GAMMA = 1 / 2.2;
const SRGB_TOLERANCE = 0.05;
/** Each of these describes the colours more exactly, and overrides gAMA. */
const COLOR_SPACE_CHUNKS = ['sRGB', 'iCCP', 'cICP'];

/** The gamma of a PNG that has no other colour information; sRGB's for any other file. */
function gammaOf(file: Buffer): number {
  if (file.toString('latin1', 1, 4) !== 'PNG') return SRGB_GAMMA;
  let gamma = SRGB_GAMMA;
  for (
    let at = SIGNATURE_BYTES;
    at + CHUNK_FRAME_BYTES <= file.length;
    at += CHUNK_FRAME_BYTES + file.readUInt32BE(at)
  ) {
    const type = file.toString('latin1', at + 4, at + 8);
    if (COLOR_SPACE_CHUNKS.includes(type)) return SRGB_GAMMA;
    if (type === 'gAMA') gamma = file.readUInt32BE(at + 8) / GAMMA_UNIT || SRGB_GAMMA;
    if (type === 'IDAT') break;
  }
  return gamma;
}

function nearestSrgbByte(light: number): number {
  const above = LINEAR_LIGHT.findIndex((value) => value >= light);
  return above > 0 && light - LINEAR_LIGHT[above - 1] < LINEAR_LIGHT[above] - light ? above - 1 : above;
}

/** Browsers apply a PNG's gAMA chunk and sharp does not. Corrects the decoded pixels in place. */
export function applyPngGamma(file: Uint8Array, rgba: Uint8Array): void {
  const gamma = gammaOf(Buffer.from(file.buffer, file.byteOffset, file.length));
  if (Math.abs(gamma / SRGB_GAMMA - 1) < SRGB_TOLERANCE) return;
  const corrected = Uint8Array.from({ length: 256 }, (_, byte) =>
    nearestSrgbByte((byte / 255) ** (1 / gamma)),
  );
  for (let at = 0; at < rgba.length; at++) if (at % 4 !== 3) rgba[at] = corrected[rgba[at]];
}
