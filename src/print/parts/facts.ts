import { sizeOf } from '../../pattern/cells';
import { VARIANT_NAMES } from '../../pattern/crafts';
import { describeBase, describeFinishedSize } from '../../pattern/material';
import { capitalized } from '../../pattern/wording';
import type { Job } from '../job';
import { HAIRLINE, RULE, TYPE } from '../paper';
import { lineFrom } from '../shapes';
import type { Sheet } from '../sheet';

export const FACTS_HEIGHT = 36;

/** The middle of each line, from the top of the strip. */
const LINES = { label: 11, value: 24 };
const FACT_GAP = 14;
/** A long palette name takes no more than this from its neighbours. */
const WIDEST_FACT = 190;

function factsOf({ pattern, craft, options }: Job): { label: string; value: string }[] {
  const { material } = pattern;
  const size = sizeOf(pattern.cells);
  const { boardCells } = material;
  const base = craft.board ? `${capitalized(craft.board[1])} of ${boardCells} × ${boardCells}` : 'Cloth';
  const facts: [label: string, value: string | null][] = [
    ['Size', `${size.columns} × ${size.rows} ${craft.piece[1]}`],
    ['Finished size', describeFinishedSize(size, material, options.units)],
    [base, describeBase(size, material, options.units)],
    ['Strands', craft.onCloth ? String(material.strands) : null],
    [craft.variants?.label ?? '', material.variant && VARIANT_NAMES[material.variant]],
    ['Palette', pattern.paletteName],
  ];
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}

/** The strip under the title: size, finished size, what to work on, and palette. */
export function drawFacts(sheet: Sheet, job: Job, top: number): void {
  const { body } = job;
  const facts = factsOf(job);
  const widths = facts.map(({ label, value }) => {
    const widest = Math.max(sheet.textWidth(label), sheet.textWidth(value));
    return Math.min(WIDEST_FACT, widest * TYPE.body.size) + FACT_GAP;
  });
  const stretch = (body.width + FACT_GAP) / widths.reduce((sum, width) => sum + width);

  sheet.lines([lineFrom(body.x, top, body.width, 0)], RULE);
  sheet.lines([lineFrom(body.x, top + FACTS_HEIGHT, body.width, 0)], HAIRLINE);
  let x = body.x;
  facts.forEach(({ label, value }, place) => {
    const maxWidth = widths[place] * stretch - FACT_GAP;
    sheet.write(label, { x, y: top + LINES.label }, { ...TYPE.note, maxWidth });
    sheet.write(value, { x, y: top + LINES.value }, { ...TYPE.body, maxWidth });
    x += maxWidth + FACT_GAP;
  });
}
