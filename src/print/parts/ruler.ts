import type { Rect } from '../../pattern/geometry';
import { MM_PER_UNIT, type Units } from '../../pattern/material';
import type { Steps } from '../../pattern/page';
import { POINTS_PER_MM, RULE, TYPE } from '../paper';
import { lineFrom } from '../shapes';
import type { Sheet } from '../sheet';

export const RULER_HEIGHT = 24;

const SCALES: Record<Units, { length: number; divisions: number }> = {
  cm: { length: 10, divisions: 10 },
  in: { length: 4, divisions: 8 },
};
const TICK = { whole: 7, half: 5, fine: 3 };
const NUMBER_SIZE = 6;
const ADVICE_GAP = 14;

/** A true-size ruler at the top of `room`, to check that the printer has not scaled the page. */
export function* drawRuler(sheet: Sheet, units: Units, room: Rect): Steps {
  const { length, divisions } = SCALES[units];
  const unit = MM_PER_UNIT[units] * POINTS_PER_MM;
  const left = room.x + NUMBER_SIZE / 2;
  const ticks = Array.from({ length: length * divisions + 1 }, (_, tick) => {
    const part = (tick % divisions) / divisions;
    const height = part === 0 ? TICK.whole : part === 0.5 ? TICK.half : TICK.fine;
    return lineFrom(left + (tick * unit) / divisions, room.y, 0, height);
  });
  sheet.lines([lineFrom(left, room.y, length * unit, 0), ...ticks], { ...RULE, width: 0.4 });
  yield;

  const y = room.y + TICK.whole + NUMBER_SIZE - 1;
  for (let mark = 0; mark <= length; mark++) {
    sheet.write(
      String(mark),
      { x: left + mark * unit, y },
      { ...TYPE.note, size: NUMBER_SIZE, align: 'center' },
    );
  }
  const x = left + length * unit + ADVICE_GAP;
  sheet.write(`This ruler must measure ${length} ${units}.`, { x, y: room.y + 2 }, TYPE.note);
  sheet.write('If not, print at 100% or “Actual size”.', { x, y }, TYPE.note);
}
