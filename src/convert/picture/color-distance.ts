/** The distance between black and white, and between any colour and a transparent pixel. */
const MAX_DISTANCE = 255;

/** A larger distance is a real colour difference, not JPEG noise. */
export const MAX_NOISE_DISTANCE = 20;

/** Alpha of 128 or more sets a word's sign bit. */
export function isOpaque(word: number): boolean {
  return word < 0;
}

export function getLuma(word: number): number {
  return 0.299 * (word & 255) + 0.587 * ((word >> 8) & 255) + 0.114 * ((word >> 16) & 255);
}

/** Distance in YCbCr: cheap enough for every pixel, and the space in which JPEG adds its noise. */
export function getColorDistance(first: number, second: number): number {
  if (first === second || (first | second) >= 0) return 0;
  if ((first ^ second) < 0) return MAX_DISTANCE;
  const r = (first & 255) - (second & 255);
  const b = ((first >> 16) & 255) - ((second >> 16) & 255);
  const luma = 0.299 * r + 0.587 * (((first >> 8) & 255) - ((second >> 8) & 255)) + 0.114 * b;
  const blue = 0.564 * (b - luma);
  const red = 0.713 * (r - luma);
  return Math.sqrt(luma * luma + blue * blue + red * red);
}

/** The index of the nearest of `colors`, the earlier one in a tie, or -1 if there are none. */
export function findNearestIndex(colors: readonly number[], word: number): number {
  let nearest = -1;
  let minDistance = Infinity;
  for (let index = 0; index < colors.length; index++) {
    const distance = getColorDistance(colors[index], word);
    if (distance >= minDistance) continue;
    minDistance = distance;
    nearest = index;
  }
  return nearest;
}
