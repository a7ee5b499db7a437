import fc from 'fast-check';
import { findBuiltIn } from '../../src/pattern/built-in/palettes';
import { EMPTY, type Cells } from '../../src/pattern/cells';
import { defaultMaterial } from '../../src/pattern/material';
import { usableColors, type Palette } from '../../src/pattern/palette';
import type { Pattern } from '../../src/pattern/pattern';

export function builtIn(id: string): Palette {
  const palette = findBuiltIn(id);
  if (!palette) throw new Error(`No built-in palette ${id}`);
  return palette;
}

export function patternOf(cells: Cells, paletteId = 'hama-midi', overrides: Partial<Pattern> = {}): Pattern {
  const palette = builtIn(paletteId);
  const material = defaultMaterial(palette.craft);
  const colors = usableColors(palette, true, material.variant);
  return {
    name: 'Fox',
    cells,
    colors,
    symbols: [],
    paletteName: palette.name,
    paletteId,
    material,
    style: 'dots',
    ...overrides,
  };
}

export function cellsBy(columns: number, rows: number, colorAt: (x: number, y: number) => number): Cells {
  return Array.from({ length: rows }, (_, y) => Array.from({ length: columns }, (_, x) => colorAt(x, y)));
}

/** Grids of 8 to 20 columns that include empty cells. */
export function anyCells(colorCount: number): fc.Arbitrary<Cells> {
  const cell = fc.integer({ min: EMPTY, max: colorCount - 1 });
  return fc
    .integer({ min: 8, max: 20 })
    .chain((columns) =>
      fc.array(fc.array(cell, { minLength: columns, maxLength: columns }), { minLength: 1, maxLength: 12 }),
    );
}
