import { totalOf, type ColorCount } from '../../pattern/chart';
import type { Noun } from '../../pattern/crafts';
import type { Rect } from '../../pattern/geometry';
import { packsFor, piecesPerPack } from '../../pattern/material';
import { COLORS, counted } from '../../pattern/wording';
import type { Job } from '../job';
import { RULE, TYPE } from '../paper';
import { bottomOf, lineFrom, rightOf } from '../shapes';
import type { Sheet } from '../sheet';

export const TOTAL_HEIGHT = 20;

/** Null where pieces are not sold, or are sold one by one. */
export function packNoun({ craft, pattern }: Job): Noun | null {
  return craft.pack && piecesPerPack(pattern.material) > 1 ? craft.pack.noun : null;
}

export function describePieces({ craft }: Job, chart: readonly ColorCount[]): string {
  return `${counted(totalOf(chart), craft.piece)} in ${counted(chart.length, COLORS)}`;
}

export function describeArea(area: Rect): string {
  const span = (noun: string, first: number, last: number): string =>
    first === last ? `${noun} ${first}` : `${noun}s ${first}–${last}`;
  return `${span('Column', area.x + 1, rightOf(area))}, ${span('row', area.y + 1, bottomOf(area))}`;
}

/** The line that closes the whole pattern's key. */
export function drawTotal(sheet: Sheet, job: Job, top: number): void {
  const { body, chart, craft, pattern } = job;
  const y = top + TOTAL_HEIGHT / 2;
  const maxWidth = body.width / 2;
  sheet.lines([lineFrom(body.x, top, body.width, 0)], RULE);
  sheet.write(
    `Total: ${describePieces(job, chart)}`,
    { x: body.x, y },
    { ...TYPE.body, bold: true, maxWidth },
  );

  const pack = packNoun(job);
  if (!pack) return;
  const packs = chart.reduce((sum, { count }) => sum + packsFor(count, pattern.material), 0);
  const pieces = counted(Math.round(piecesPerPack(pattern.material)), craft.piece);
  sheet.write(
    `${counted(packs, pack)}, at ${craft.pack?.fixed ? '' : 'about '}${pieces} a ${pack[0]}`,
    { x: rightOf(body), y },
    { ...TYPE.note, align: 'right', maxWidth },
  );
}
