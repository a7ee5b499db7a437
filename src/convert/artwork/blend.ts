import { getColorDistance } from '../picture/color-distance';

interface Blend {
  /** From 0 (all `from`) to 1 (all `to`). */
  share: number;
  /** How far the colour is from that mixture. */
  distance: number;
}

/** The mixture of two opaque colours that is nearest to `word`. */
export function findNearestBlend(word: number, from: number, to: number): Blend {
  const span = getColorDistance(from, to);
  const fromDistance = getColorDistance(word, from);
  const toDistance = getColorDistance(word, to);
  const projection =
    span === 0 ? 0 : (fromDistance * fromDistance + span * span - toDistance * toDistance) / (2 * span);
  if (projection <= 0) return { share: 0, distance: fromDistance };
  if (projection >= span) return { share: 1, distance: toDistance };
  return {
    share: projection / span,
    distance: Math.sqrt(Math.max(0, fromDistance * fromDistance - projection * projection)),
  };
}
