import { COLUMNS, EMPTY, ROWS, type Cells, type GridSize } from '../../pattern/cells';
import { fromHex } from '../../pattern/color';
import { clamp } from '../../pattern/geometry';
import { PALETTE_COLORS, type PaletteColor } from '../../pattern/palette';
import { colorFaults } from '../../pattern/palette-rules';
import { Refusal } from '../../pattern/refusal';
import { counted, onOneLine } from '../../pattern/wording';
import { filledLines, quoted, type Line } from '../text';
import { EMPTY_WORD, LMI_SIGNATURE } from './write-lmi';

interface LmiContent {
  paletteName: string;
  colors: PaletteColor[];
  cells: Cells;
}

interface ColorKey {
  colors: PaletteColor[];
  /** What each word in a row stands for. */
  cellByWord: Map<string, number>;
}

function faultAt(line: Line, message: string): Refusal {
  return new Refusal(`Line ${line.number}: ${message}`);
}

/** The groups that `shape` captures in the line. */
function partsOf(line: Line, shape: RegExp, example: string): string[] {
  const match = shape.exec(onOneLine(line.text));
  if (!match) throw faultAt(line, `Expected a line such as "${example}", but found ${quoted(line.text)}.`);
  return match.slice(1);
}

function withoutLeadingZeros(word: string): string {
  return word.replace(/^0+(?=\d)/, '');
}

function checkSignature(line: Line): void {
  const signature = onOneLine(line.text).toUpperCase();
  if (signature === LMI_SIGNATURE) return;
  throw faultAt(
    line,
    /^LMI \d+$/.test(signature)
      ? `This file is ${quoted(signature)}, and the app reads only "${LMI_SIGNATURE}".`
      : `This is not an LMI file, which starts with "${LMI_SIGNATURE}".`,
  );
}

function readSize(line: Line): GridSize {
  const [columns, rows] = partsOf(line, /^size (\d+) (\d+)$/i, 'size 58 40').map(Number);
  if (clamp(columns, COLUMNS) === columns && clamp(rows, ROWS) === rows) return { columns, rows };
  throw faultAt(
    line,
    `A template has ${COLUMNS.min} to ${COLUMNS.max} columns and ${ROWS.min} to ${ROWS.max} rows.`,
  );
}

function readColors(lines: readonly Line[]): ColorKey {
  const cellByWord = new Map([[EMPTY_WORD, EMPTY]]);
  const codes = new Set<string>();
  const colors = lines.map((line, place) => {
    if (place === PALETTE_COLORS.max)
      throw faultAt(line, `A template has up to ${PALETTE_COLORS.max} colours.`);
    const [index, code, hex] = partsOf(line, /^colou?r (\d+) (.+) (\S+)$/i, 'color 0 P01 #F1F1F1');
    const word = withoutLeadingZeros(index);
    const faults = colorFaults({ code, name: '', hex, quantity: '' }, codes);
    if (faults.hex) throw faultAt(line, `The colour is ${quoted(hex)}. ${faults.hex}`);
    if (faults.code) throw faultAt(line, `The code is ${quoted(code)}. ${faults.code}`);
    if (cellByWord.has(word)) throw faultAt(line, `Another colour has the index ${quoted(index)}.`);
    codes.add(code);
    cellByWord.set(word, place);
    return { code, name: '', ...fromHex(hex), enabled: true };
  });
  return { colors, cellByWord };
}

function readRow(line: Line, columns: number, { cellByWord }: ColorKey): number[] {
  // Splitting on a pattern is slow on Hermes, so only rows that need it are tidied first.
  const words = (/[^\d -]| {2}/.test(line.text) ? onOneLine(line.text) : line.text).split(' ');
  const row = words.map((word) => {
    const cell = cellByWord.get(word) ?? cellByWord.get(withoutLeadingZeros(word));
    if (cell !== undefined) return cell;
    throw faultAt(line, `${quoted(word)} is neither the index of a "color" line above nor "${EMPTY_WORD}".`);
  });
  if (row.length === columns) return row;
  throw faultAt(
    line,
    `This row has ${counted(row.length, ['cell', 'cells'])}, but the size line says ${columns}.`,
  );
}

/** Expects text that is not blank. Stops at the first fault, and names its line. */
export function parseLmi(text: string): LmiContent {
  const lines = filledLines(text);
  const lastLine = lines[lines.length - 1];
  const [signatureLine, sizeLine, paletteLine, ...body] = lines;
  checkSignature(signatureLine);
  if (!paletteLine) throw faultAt(lastLine, 'The file ends here, before its colours and rows.');
  const { columns, rows } = readSize(sizeLine);
  const [paletteName = ''] = partsOf(paletteLine, /^palette(?: (.*))?$/i, 'palette Hama Midi');

  let colorCount = 0;
  while (colorCount < body.length && /^colou?r\b/i.test(body[colorCount].text)) colorCount++;
  const key = readColors(body.slice(0, colorCount));

  const rowLines = body.slice(colorCount);
  const cells = rowLines.slice(0, rows).map((line) => readRow(line, columns, key));
  const expectedRows = counted(rows, ['row', 'rows']);
  if (rowLines.length > rows) throw faultAt(rowLines[rows], `The file goes on after its ${expectedRows}.`);
  if (cells.length < rows)
    throw faultAt(lastLine, `The file ends after ${cells.length} of its ${expectedRows}.`);
  return { paletteName, colors: key.colors, cells };
}
