import type { Pixels } from '../pattern/geometry';

/** The device's text engine: one line, black on transparent, centred in an image `heightPx` tall. */
export type DrawText = (text: string, heightPx: number) => Pixels | Promise<Pixels>;

/** The font size of the device's text, as a share of its image's height. */
export const LETTERING_SIZE = 0.75;

/** Pictures of the texts that the chart font cannot set. */
export type Lettering = ReadonlyMap<string, Pixels>;

const PIXELS_PER_POINT = 300 / 72;

/** What DejaVu Sans has and sets without shaping: Latin, Greek, Cyrillic, punctuation and signs. */
const PLAIN_TEXT =
  /^[ -~\u00a0-\u00ac\u00ae-\u02e9\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u0482\u048a-\u0525\u1e00-\u1efb\u2010-\u2027\u2030-\u205e\u20a0-\u20b5\u2116\u2122\u2150-\u2185\u2190-\u2311\u2500-\u269c]*$/;

export function isPlainText(text: string): boolean {
  return PLAIN_TEXT.test(text);
}

/** Has the device draw each text that needs it, at print resolution for the first size it is listed with. */
export async function drawLettering(
  texts: readonly { text: string; size: number }[],
  drawText: DrawText,
): Promise<Lettering> {
  const lettering = new Map<string, Pixels>();
  for (const { text, size } of texts) {
    if (isPlainText(text) || lettering.has(text)) continue;
    lettering.set(text, await drawText(text, Math.round((size * PIXELS_PER_POINT) / LETTERING_SIZE)));
  }
  return lettering;
}
