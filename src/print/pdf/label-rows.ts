import { baselineDrop } from '../../pattern/baseline';
import type { PageCanvas, Text } from '../../pattern/page';
import { GLYPH_UNITS, type PdfFont } from './font';
import { fillColor, FONT_KEY, point, rounded } from './operators';

interface EncodedLabel {
  glyphs: string;
  width: number;
  /** Operators for its size, narrowing, baseline and ink. */
  state: string[];
}

/**
 * Returns a function that gives the operators for a row of labels. Labels are most of a chart's bytes, so each is
 * encoded once, placed by its gap from the last, and preceded only by the state that differs.
 */
export function labelRowWriter(font: PdfFont): (...row: Parameters<PageCanvas['labelRow']>) => string {
  const known = new WeakMap<Text, EncodedLabel>();

  function encode(label: Text): EncodedLabel {
    const { text, color, size, squeeze } = label;
    const state = [
      `/${FONT_KEY} ${size.toFixed(4)} Tf `,
      `${rounded(100 * squeeze)} Tz `,
      `${rounded(-baselineDrop(text) * size)} Ts `,
      `${fillColor(color)} `,
    ];
    const encoded = { glyphs: font.encode(text), width: font.widthOf(text) * size * squeeze, state };
    known.set(label, encoded);
    return encoded;
  }

  return (grid, row, labels) => {
    const parts: string[] = [];
    let current: string[] = [];
    let penX = 0;
    for (let column = 0; column < labels.length; column++) {
      const label = labels[column];
      if (!label) continue;
      const { glyphs, width, state } = known.get(label) ?? encode(label);
      let changes = '';
      for (let at = 0; at < state.length; at++) if (state[at] !== current[at]) changes += state[at];
      if (changes) parts.push(parts.length > 0 ? ']TJ ' : '', changes, '[');
      current = state;

      const unit = (label.size * label.squeeze) / GLYPH_UNITS;
      const gap = Math.round(((column + 0.5) * grid.pitch - width / 2 - penX) / unit);
      parts.push(String(-gap), glyphs);
      penX += gap * unit + width;
    }
    if (parts.length === 0) return '';
    const start = point({ x: grid.x, y: grid.y + (row + 0.5) * grid.pitch });
    return `q BT 1 0 0 -1 ${start} Tm ${parts.join('')}]TJ ET Q`;
  };
}
