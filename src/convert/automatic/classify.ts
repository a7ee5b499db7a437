import type { Texture } from './texture';

/** Long sides in pixels: a `tiny` picture is always a sprite, a `small` one often, and one above `max` never. */
export const SPRITE_SIDE = { tiny: 32, small: 64, max: 512 };

const SMALL_SPRITE = { maxColorCount: 64, minContrastShare: 0.12, maxRampShare: 0.85, minRepeatShare: 0.05 };
const SPRITE = {
  maxColorCount: 256,
  highContrastShare: 0.42,
  maxRampShare: { highContrast: 0.55, lowContrast: 0.3 },
  minEdgeShare: 0.06,
  maxGrainShare: 0.35,
};
/** A photo saved with few colours. Thin lines and ordered dithering also reverse, but are more regular. */
const ERROR_DIFFUSION = {
  minReversalShare: 0.2,
  maxRepeatShare: 0.62,
  minGrainShare: 0.14,
  minRampShare: 0.2,
};

/** Weights of a logistic regression that separates rendered clip art from photos. */
const ARTWORK_WEIGHTS = {
  edgeVariationShare: 9.3,
  grainShare: -20.8,
  dominantToneShare: 6.4,
  hasMargins: 3.1,
};
const MIN_ARTWORK_SCORE = 9.9;

function isErrorDiffused({
  reversalShare,
  repeatShare,
  grainShare,
  rampShare,
  hasMargins,
}: Texture): boolean {
  return (
    !hasMargins &&
    grainShare >= ERROR_DIFFUSION.minGrainShare &&
    rampShare >= ERROR_DIFFUSION.minRampShare &&
    reversalShare > ERROR_DIFFUSION.minReversalShare &&
    repeatShare < ERROR_DIFFUSION.maxRepeatShare
  );
}

/** Whether `texture` is that of pixel art at native size, for a subject `side` pixels long. */
export function isPixelArtTexture(texture: Texture, side: number): boolean {
  const { colorCount, contrastShare, rampShare, edgeShare, repeatShare, grainShare, hasMargins } = texture;
  if (side <= SPRITE_SIDE.tiny) return true;
  const isHighContrast = contrastShare >= SPRITE.highContrastShare;
  const hasAliasedEdges =
    edgeShare >= SPRITE.minEdgeShare &&
    rampShare <= SPRITE.maxRampShare[isHighContrast ? 'highContrast' : 'lowContrast'];
  if (side <= SPRITE_SIDE.small) {
    const hasSmallPalette =
      colorCount <= SMALL_SPRITE.maxColorCount && contrastShare >= SMALL_SPRITE.minContrastShare;
    const isDrawn = repeatShare >= SMALL_SPRITE.minRepeatShare || (hasMargins && isHighContrast);
    return (
      isDrawn &&
      rampShare <= SMALL_SPRITE.maxRampShare &&
      (hasAliasedEdges || hasSmallPalette || isHighContrast)
    );
  }
  return (
    side <= SPRITE_SIDE.max &&
    hasAliasedEdges &&
    colorCount <= SPRITE.maxColorCount &&
    grainShare <= SPRITE.maxGrainShare &&
    !isErrorDiffused(texture)
  );
}

/** Whether `texture` is that of flat areas or linear gradients between sharp edges. */
export function isArtworkTexture(texture: Texture): boolean {
  const score =
    ARTWORK_WEIGHTS.edgeVariationShare * texture.edgeVariationShare +
    ARTWORK_WEIGHTS.grainShare * texture.grainShare +
    ARTWORK_WEIGHTS.dominantToneShare * texture.dominantToneShare +
    (texture.hasMargins ? ARTWORK_WEIGHTS.hasMargins : 0);
  return score >= MIN_ARTWORK_SCORE && !isErrorDiffused(texture);
}
