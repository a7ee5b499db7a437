import { XMLBuilder } from 'fast-xml-parser';
import { EMPTY, sizeOf, type Cells } from '../../pattern/cells';
import type { ColorCount } from '../../pattern/chart';
import { toHex } from '../../pattern/color';
import { clothCount } from '../../pattern/material';
import type { Palette } from '../../pattern/palette';
import type { Pattern } from '../../pattern/pattern';
import { assignSymbols } from '../../pattern/symbols';
import { onOneLine } from '../../pattern/wording';
import { colorsInUse, tableByCell } from '../colors-in-use';

/** Rows of 1 for a cell that has been made. */
export type DoneCells = readonly (readonly number[])[];

type Attributes = Record<string, string | number | undefined>;

const CLOTH: Attributes = { index: 0, number: 'cloth', name: 'cloth', color: 'FFFFFF' };
const THREAD_BRAND = /\b(DMC|Anchor|Madeira|Cosmo|Olympus|Sullivans)\b/i;

/** Stitching apps look a thread up by its brand, so "DMC (custom)" and its renamed copies must give "DMC". */
function brandOf({ paletteName }: Pattern, stock: Palette | null): string {
  const brand = THREAD_BRAND.exec(`${paletteName.replace(/_/g, ' ')} ${stock?.sourceId ?? ''}`)?.[0];
  return brand?.replace(/^dmc$|^./i, (start) => start.toUpperCase()) ?? paletteName;
}

/** XML has no way to write control characters, U+FFFE or U+FFFF. */
function xmlText(text: string): string {
  return onOneLine(text.replace(/[\ufffe\uffff]/g, ''));
}

function propertiesOf({ name, cells, material }: Pattern, threadCount: number): Attributes {
  const { columns, rows } = sizeOf(cells);
  const count = material.pitchMm === null ? undefined : clothCount(material.pitchMm);
  return {
    oxsversion: '1.0',
    software: 'Pixel Bead Pattern Maker',
    chartwidth: columns,
    chartheight: rows,
    charttitle: xmlText(name),
    stitchesperinch: count,
    stitchesperinch_y: count,
    palettecount: threadCount,
  };
}

function threadsOf(used: readonly ColorCount[], pattern: Pattern, brand: string): Attributes[] {
  const symbols = assignSymbols(pattern);
  return used.map(({ color, index }, place) => {
    const hex = toHex(color).slice(1);
    return {
      index: place + 1,
      number: xmlText(THREAD_BRAND.test(color.code) ? color.code : `${brand} ${color.code}`),
      name: xmlText(color.name),
      color: hex,
      printcolor: hex,
      blendcolor: 'nil',
      strands: pattern.material.strands,
      symbol: symbols[index].codePointAt(0),
    };
  });
}

/** Bypasses XMLBuilder, which is ten times slower on Hermes. The attributes are integers and need no escaping. */
function serializeStitches(cells: Cells, used: readonly ColorCount[], done: DoneCells | null): string {
  const starts = cells[0].map((_, x) => `<stitch x="${x}`);
  const threads = tableByCell(used, (place) => `" palindex="${place + 1}"`);
  const rows = cells.map((row, y) => {
    const middle = `" y="${y}`;
    const marks = done?.[y];
    const stitches = row.map((cell, x) =>
      cell === EMPTY
        ? ''
        : starts[x] + middle + threads[cell] + (marks?.[x] === 1 ? ' marked="true"/>\n' : '/>\n'),
    );
    return stitches.join('');
  });
  return rows.join('');
}

/** Open Cross Stitch, Ursa Software's format. */
export function writeOxs(pattern: Pattern, stock: Palette | null, done: DoneCells | null): string {
  const used = colorsInUse(pattern);
  const items = [CLOTH, ...threadsOf(used, pattern, brandOf(pattern, stock))];
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  const head = builder.build({
    properties: propertiesOf(pattern, used.length),
    palette: { palette_item: items },
  });
  return (
    `<?xml version="1.0" encoding="UTF-8"?>\n<chart>\n${head}` +
    `<fullstitches>\n${serializeStitches(pattern.cells, used, done)}</fullstitches>\n<backstitches/>\n</chart>\n`
  );
}
