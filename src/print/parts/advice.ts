import type { Rect } from '../../pattern/geometry';
import type { Layout } from '../../pattern/print-options';
import type { Job } from '../job';
import { BLACK, TYPE } from '../paper';
import type { Sheet } from '../sheet';

const LINE_HEIGHT = 10;
const PARAGRAPH_GAP = 4;
/** Longer lines are hard to follow at this size. */
const LONGEST_LINE = 300;
const SHORTEST_LINE = 110;

const ADVICE: Record<Layout, (job: Job) => (string | false)[]> = {
  standard: ({ craft, options }) => [
    `Each square is one ${craft.piece[0]}. Heavy lines mark every ${options.gridEvery}, counted from the top left.`,
    craft.ironed && 'The charts are for counting from, and are not actual size.',
  ],
  boards: ({ craft, pattern: { material }, mirrored }) => [
    material.pitchMm !== null &&
      `Print at 100% and check the ruler: the ${craft.piece[1]} are ${material.pitchMm} mm apart.`,
    craft.ironed && 'Lay each page under a clear pegboard, starting from the top left peg.',
    `Each page lists the ${craft.piece[1]} that it needs.`,
    mirrored && 'The pattern is mirrored, so turn the finished piece over.',
  ],
  stitch: ({ craft }) => [
    `Each symbol is one ${craft.piece[0]}. Leave blank squares bare.`,
    'Start at the centre, where lines from the arrows would meet. Heavy lines mark every 10.',
  ],
};

const ON_COLOR = 'Printed colours are a guide: go by the code.';

function wrapped(sheet: Sheet, paragraph: string, width: number): string[] {
  const [first, ...words] = paragraph.split(' ');
  const lines = [first];
  for (const word of words) {
    const longer = `${lines[lines.length - 1]} ${word}`;
    if (sheet.textWidth(longer) * TYPE.note.size > width) lines.push(word);
    else lines[lines.length - 1] = longer;
  }
  return lines;
}

/** Says how to work from the printout, in the first of the rooms that is large enough. */
export function drawAdvice(sheet: Sheet, job: Job, rooms: readonly Rect[]): void {
  const advice = [...ADVICE[job.options.layout](job), ON_COLOR].filter((text) => text !== false);
  for (const { x, y: top, width, height } of rooms) {
    if (width < SHORTEST_LINE) continue;
    const paragraphs = advice.map((text) => wrapped(sheet, text, Math.min(width, LONGEST_LINE)));
    if ((1 + paragraphs.flat().length) * LINE_HEIGHT + paragraphs.length * PARAGRAPH_GAP > height) continue;

    let y = top + TYPE.note.size / 2;
    sheet.write('How to use it', { x, y }, TYPE.note);
    for (const lines of paragraphs) {
      y += PARAGRAPH_GAP;
      for (const line of lines) {
        y += LINE_HEIGHT;
        sheet.write(line, { x, y }, { ...TYPE.note, color: BLACK });
      }
    }
    return;
  }
}
