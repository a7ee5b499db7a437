import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EMPTY, filledCells, sizeOf } from '../../../src/pattern/cells';
import { fromHex } from '../../../src/pattern/color';
import { applyEdit, type Edit } from '../../../src/pattern/edits/edit';
import { lineBetween, paint } from '../../../src/pattern/edits/paint';
import { alternativesTo } from '../../../src/pattern/edits/recolor';
import { createZeroGrid } from '../../../src/pattern/template';
import { createEditArbitrary, createGridStateArbitrary } from '../../support/edit-arbitraries';
import { formatGrid, parseGrid } from '../../support/text-grids';

/** Black, white and three similar greys. */
const COLORS = ['#000000', '#FFFFFF', '#404040', '#444444', '#494949'].map(fromHex);

const gridStateArbitrary = createGridStateArbitrary(COLORS.length);
const editArbitrary = createEditArbitrary(COLORS.length);

function editGrid(rows: string[], edit: Edit): string[] {
  const cells = parseGrid(rows);
  return formatGrid(applyEdit({ cells, done: createZeroGrid(sizeOf(cells)) }, COLORS, edit).cells);
}

describe('paint', () => {
  test('sets the points inside the grid and ignores the others', () => {
    const points = lineBetween({ x: -1, y: -1 }, { x: 3, y: 3 });
    expect(editGrid(['000', '000'], { kind: 'paint', points, color: 1 })).toEqual(['100', '010']);
  });

  test('erases with EMPTY', () => {
    expect(editGrid(['000'], { kind: 'paint', points: [{ x: 1, y: 0 }], color: EMPTY })).toEqual(['0.0']);
  });

  test('shares unchanged rows with its input', () => {
    const cells = parseGrid(['00', '00']);
    expect(paint(cells, [{ x: 0, y: 0 }], 1)[1]).toBe(cells[1]);
  });

  test('leaves no gap between distant pointer samples', () => {
    const points = lineBetween({ x: 5, y: 2 }, { x: 0, y: 0 });
    expect(editGrid(['......', '......', '......'], { kind: 'paint', points, color: 1 })).toEqual([
      '11....',
      '..11..',
      '....11',
    ]);
  });
});

describe('fill', () => {
  test('does not cross a diagonal boundary', () => {
    expect(editGrid(['001', '010', '100'], { kind: 'fill', at: { x: 0, y: 0 }, color: 2 })).toEqual([
      '221',
      '210',
      '100',
    ]);
  });

  test('does not wrap from the end of one row to the next row', () => {
    expect(editGrid(['.1.', '.1.'], { kind: 'fill', at: { x: 2, y: 0 }, color: 2 })).toEqual(['.12', '.12']);
  });

  test('ignores a start point outside the grid', () => {
    expect(editGrid(['00', '00'], { kind: 'fill', at: { x: 2, y: 0 }, color: 1 })).toEqual(['00', '00']);
  });
});

describe('replace', () => {
  test('changes every cell of the colour', () => {
    expect(editGrid(['010', '.20'], { kind: 'replace', color: 0, replacement: 3 })).toEqual(['313', '.23']);
  });

  test('lists the alternatives nearest first', () => {
    expect(alternativesTo(COLORS, 2).map(({ index }) => index)).toEqual([3, 4, 0, 1]);
  });
});

describe('remove', () => {
  test('uses the nearest colour that is already in the pattern', () => {
    expect(editGrid(['1210'], { kind: 'remove', color: 2 })).toEqual(['1010']);
  });

  test('prefers the surrounding colour among similar ones', () => {
    expect(editGrid(['232.434'], { kind: 'remove', color: 3 })).toEqual(['222.444']);
  });

  test('empties the cells of the only colour', () => {
    expect(editGrid(['1.1'], { kind: 'remove', color: 1 })).toEqual(['...']);
  });
});

test('mirror moves ticks with their cells', () => {
  const { done } = applyEdit({ cells: parseGrid(['012']), done: parseGrid(['110']) }, COLORS, {
    kind: 'mirror',
  });
  expect(formatGrid(done)).toEqual(['011']);
});

test('mirror reverses each row', () => {
  expect(editGrid(['01.', '223'], { kind: 'mirror' })).toEqual(['.10', '322']);
});

describe('outline', () => {
  const edit: Edit = { kind: 'outline', color: 0 };

  test('fills the empty cells that share a side with the subject', () => {
    expect(editGrid(['....', '.11.', '....'], edit)).toEqual(['.00.', '0110', '.00.']);
  });

  test('extends the grid only on the sides that the subject touches', () => {
    expect(editGrid(['1..', '...'], edit)).toEqual(['.0..', '010.', '.0..']);
  });

  test('moves ticks with their cells when the grid is extended', () => {
    const { done } = applyEdit({ cells: parseGrid(['12']), done: parseGrid(['01']) }, COLORS, edit);
    expect(formatGrid(done)).toEqual(['0000', '0010', '0000']);
  });

  test('does not extend the grid past the size limits', () => {
    const size = { columns: 127, rows: 256 };
    const { cells } = applyEdit({ cells: filledCells(size, 1), done: createZeroGrid(size) }, COLORS, edit);
    expect(sizeOf(cells)).toEqual({ columns: 128, rows: 256 });
  });
});

describe('any edit', () => {
  test('clears the ticks of exactly the cells that it changes', () => {
    const inPlaceEdit = editArbitrary.filter(({ kind }) => kind !== 'outline' && kind !== 'mirror');
    fc.assert(
      fc.property(gridStateArbitrary, inPlaceEdit, (before, edit) => {
        const after = applyEdit(before, COLORS, edit);
        const expected = before.done.map((row, y) =>
          row.map((tick, x) => (after.cells[y][x] === before.cells[y][x] ? tick : 0)),
        );
        expect(after.done).toEqual(expected);
      }),
    );
  });

  test('does not mutate its input', () => {
    fc.assert(
      fc.property(gridStateArbitrary, editArbitrary, (before, edit) => {
        const snapshot = structuredClone(before);
        applyEdit(before, COLORS, edit);
        expect(before).toEqual(snapshot);
      }),
    );
  });

  test('returns the same array exactly when no cell changes', () => {
    fc.assert(
      fc.property(gridStateArbitrary, editArbitrary, (before, edit) => {
        const { cells } = applyEdit(before, COLORS, edit);
        expect(cells === before.cells).toBe(JSON.stringify(cells) === JSON.stringify(before.cells));
      }),
    );
  });
});
