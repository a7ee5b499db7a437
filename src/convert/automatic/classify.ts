import type { Texture } from './texture';

/** Pictures up to these many pixels long are always, often, or at most sprites. */
export const SPRITE_SIDE = { tiny: 32, small: 64, max: 512 };

const SMALL_SPRITE = { maxColors: 64, maxRamped: 0.85 };
const SPRITE = {
  maxColors: 256,
  minBoldness: 0.42,
  maxRamped: 0.55,
  maxRampedIfShaded: 0.3,
  minEdges: 0.06,
  maxUndone: 0.2,
  maxGrain: 0.35,
};
const DITHERING = { minUndone: 0.4, minEdges: 0.18 };
const CLEAN_ARTWORK = { maxGrain: 0.06, minBoldness: 0.09, minFewTones: 0.95 };
/** The fewer tones a picture has, the more grain is put down to JPEG. */
const NOISY_ARTWORK = { minRamped: 0.85, sureFewTones: 0.97, fewTonesFrom: 0.72, grainPerFewTones: 0.8 };

/** Whether pixels were placed one by one, in a subject `side` pixels long. */
export function looksLikePixelArt(texture: Texture, side: number): boolean {
  const { colors, boldness, ramped, edges, undone, grain, hasMargins } = texture;
  if (side <= SPRITE_SIDE.tiny) return true;
  const isBold = boldness >= SPRITE.minBoldness;
  if (side <= SPRITE_SIDE.small)
    return colors <= SMALL_SPRITE.maxColors || (isBold && ramped <= SMALL_SPRITE.maxRamped);
  return (
    side <= SPRITE_SIDE.max &&
    colors <= SPRITE.maxColors &&
    ramped <= (isBold ? SPRITE.maxRamped : SPRITE.maxRampedIfShaded) &&
    edges >= SPRITE.minEdges &&
    grain <= SPRITE.maxGrain &&
    (hasMargins || undone <= SPRITE.maxUndone)
  );
}

/** Whether the picture is flat areas or even gradients between sharp edges. */
export function looksLikeArtwork({
  boldness,
  ramped,
  edges,
  undone,
  grain,
  fewTones,
  hasMargins,
}: Texture): boolean {
  if (!hasMargins && undone >= DITHERING.minUndone && edges >= DITHERING.minEdges) return false;
  // A blurred photo has no grain either, but nor has it edges.
  if (grain <= CLEAN_ARTWORK.maxGrain)
    return boldness >= CLEAN_ARTWORK.minBoldness || fewTones >= CLEAN_ARTWORK.minFewTones;
  const excused = NOISY_ARTWORK.grainPerFewTones * (fewTones - NOISY_ARTWORK.fewTonesFrom);
  // The blocks of a badly compressed photo have few tones too, but meet without anti-aliasing.
  const isDrawn = ramped >= NOISY_ARTWORK.minRamped || fewTones >= NOISY_ARTWORK.sureFewTones;
  return isDrawn && grain <= CLEAN_ARTWORK.maxGrain + excused;
}
