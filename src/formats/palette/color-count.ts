import { clamp } from '../../pattern/geometry';
import { PALETTE_COLORS } from '../../pattern/palette';
import { Refusal } from '../../pattern/refusal';
import { withThousands } from '../../pattern/wording';

/** Room for a full palette with titles and comments. */
const MAX_ENTRIES = 2000;

const RULE = `A palette has ${PALETTE_COLORS.min} to ${PALETTE_COLORS.max} colours`;

/** Turns down a list of lines or entries that is far too long, before any work goes into each. */
export function checkEntryCount(count: number): void {
  if (count > MAX_ENTRIES) throw new Refusal(`${RULE}, and this file is far longer than that.`);
}

export function colorCountFaults(count: number): string[] {
  return clamp(count, PALETTE_COLORS) === count
    ? []
    : [`${RULE}, and this file has ${withThousands(count)}.`];
}
