import { filledLines, quoted, type Line } from '../text';
import { checkEntryCount } from './color-count';
import type { RawColor, RawPalette } from './raw-palette';

const GIMP_SETTING = /^(#|(Name|Columns|Channels):)/i;
/** Lospec puts the name in a comment. */
const GIMP_NAME = /^(?:#\s*Palette )?Name:(.*)/i;
const GIMP_NO_NAME = 'Untitled';

export function isGimpPalette(text: string): boolean {
  return /^GIMP\s+Palette[ \t]*(\n|$)/i.test(text.trimStart());
}

export function isJascPalette(text: string): boolean {
  return /^JASC-PAL/i.test(text.trimStart());
}

function linesAfterSignature(text: string): Line[] {
  const lines = filledLines(text).slice(1);
  checkEntryCount(lines.length);
  return lines;
}

/** Reads "R G B", and the words from `nameStart` on as the name. */
function colorOn({ number, text }: Line, nameStart: number): RawColor {
  const words = text.split(/\s+/);
  const [red, green = '', blue = ''] = words;
  const name = words.slice(nameStart).join(' ');
  return { place: `Line ${number}`, fields: { red, green, blue, name: name === GIMP_NO_NAME ? '' : name } };
}

export function readGimpPalette(text: string): RawPalette {
  const lines = linesAfterSignature(text);
  // Aseprite adds an alpha value to every line.
  const hasAlpha = lines.some((line) => /^Channels:\s*RGBA$/i.test(line.text));
  return {
    name: lines.map((line) => GIMP_NAME.exec(line.text)?.[1]).find(Boolean),
    colors: lines
      .filter((line) => !GIMP_SETTING.test(line.text))
      .map((line) => colorOn(line, hasAlpha ? 4 : 3)),
    faults: [],
  };
}

export function readJascPalette(text: string): RawPalette {
  const [, count, ...lines] = linesAfterSignature(text);
  const faults =
    count && Number(count.text) !== lines.length
      ? [
          `Line ${count.number}: the number of colours is ${quoted(count.text)}, but the file lists ${lines.length}.`,
        ]
      : [];
  return { colors: lines.map((line) => colorOn(line, Infinity)), faults };
}
