import fc from 'fast-check';
import { EMPTY } from '../../src/pattern/cells';
import type { Edit } from '../../src/pattern/edits/edit';
import type { GridState } from '../../src/pattern/template';
import { anyCells } from './patterns';

/** Includes points outside the grids that `anyCells` generates. */
const pointArbitrary = fc.record({ x: fc.integer({ min: -1, max: 14 }), y: fc.integer({ min: -1, max: 8 }) });

export function createEditArbitrary(colorCount: number): fc.Arbitrary<Edit> {
  const color = fc.nat(colorCount - 1);
  const colorOrEmpty = fc.integer({ min: EMPTY, max: colorCount - 1 });
  return fc.oneof(
    fc.record({ kind: fc.constant('paint'), points: fc.array(pointArbitrary), color: colorOrEmpty }),
    fc.record({ kind: fc.constant('fill'), at: pointArbitrary, color: colorOrEmpty }),
    fc.record({ kind: fc.constant('replace'), color, replacement: color }),
    fc.record({ kind: fc.constant('remove'), color }),
    fc.record({ kind: fc.constant('outline'), color }),
    fc.record({ kind: fc.constant('mirror') }),
    fc.record({ kind: fc.constant('connect') }),
  );
}

/** Grids with empty cells, in which some filled cells are ticked. */
export function createGridStateArbitrary(colorCount: number): fc.Arbitrary<GridState> {
  return fc.tuple(anyCells(colorCount), fc.array(fc.boolean(), { minLength: 1 })).map(([cells, ticks]) => ({
    cells,
    done: cells.map((row, y) =>
      row.map((cell, x) => Number(cell !== EMPTY && ticks[(x + y) % ticks.length])),
    ),
  }));
}
