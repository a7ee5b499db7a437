import { colorGap } from '../picture/color-gap';

interface Blend {
  /** From 0 (all `from`) to 1 (all `to`). */
  share: number;
  /** How far the colour is from that mixture. */
  gap: number;
}

/** The mixture of two opaque colours that is nearest to `word`. */
export function blendOf(word: number, from: number, to: number): Blend {
  const span = colorGap(from, to);
  const fromGap = colorGap(word, from);
  const toGap = colorGap(word, to);
  const along = span === 0 ? 0 : (fromGap * fromGap + span * span - toGap * toGap) / (2 * span);
  if (along <= 0) return { share: 0, gap: fromGap };
  if (along >= span) return { share: 1, gap: toGap };
  return { share: along / span, gap: Math.sqrt(Math.max(0, fromGap * fromGap - along * along)) };
}
