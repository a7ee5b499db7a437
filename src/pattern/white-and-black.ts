import { findBuiltIn } from './built-in/palettes';
import { chromaOf, toLab } from './lab';
import type { Palette, PaletteColor } from './palette';

/** Measured beads and bricks are never quite neutral: LEGO's Black has a chroma of 9. */
export const MAX_NEUTRAL_CHROMA = 10;
const MIN_WHITE_LIGHTNESS = 80;
const MAX_BLACK_LIGHTNESS = 30;

/** The places in `colors` of what pure white and pure black become; null where nothing comes close. */
export function whiteAndBlack(
  palette: Palette,
  colors: readonly PaletteColor[],
): { white: number | null; black: number | null } {
  const range = findBuiltIn(palette.sourceId ?? palette.id);
  const pick = (code: string | undefined, beyondLimit: (lightness: number) => number): number | null => {
    const named = colors.findIndex((color) => color.code === code);
    if (named >= 0) return named;
    let best: number | null = null;
    let bestScore = -Infinity;
    colors.map(toLab).forEach((lab, index) => {
      const score = beyondLimit(lab.l) - chromaOf(lab);
      if (beyondLimit(lab.l) < 0 || chromaOf(lab) > MAX_NEUTRAL_CHROMA || score <= bestScore) return;
      best = index;
      bestScore = score;
    });
    return best;
  };
  return {
    white: pick(range?.whiteCode, (lightness) => lightness - MIN_WHITE_LIGHTNESS),
    black: pick(range?.blackCode, (lightness) => MAX_BLACK_LIGHTNESS - lightness),
  };
}
