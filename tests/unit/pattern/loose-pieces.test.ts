import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EMPTY, filledCells } from '../../../src/pattern/cells';
import { connectPieces, loosePieces } from '../../../src/pattern/edits/loose-pieces';
import { anyCells } from '../../support/patterns';
import { formatGrid, parseGrid } from '../../support/text-grids';

/** About three quarters of the cells are empty. */
const sparseCellsArbitrary = anyCells(11).map((cells) =>
  cells.map((row) => row.map((cell) => (cell < 3 ? cell : EMPTY))),
);

describe('loosePieces', () => {
  test('reports every piece except the largest', () => {
    expect(loosePieces(parseGrid(['0.11', '..11']))).toEqual([[{ x: 0, y: 0 }]]);
  });

  test('reports a bead that touches only at a corner', () => {
    expect(loosePieces(parseGrid(['00.', '..1']))).toEqual([[{ x: 2, y: 1 }]]);
  });

  test('reports nothing for an empty grid', () => {
    expect(loosePieces(parseGrid(['...']))).toEqual([]);
  });
});

describe('connectPieces', () => {
  test('colours each half of a bridge like its end', () => {
    expect(formatGrid(connectPieces(parseGrid(['1....2'])))).toEqual(['111222']);
  });

  test('joins a corner contact with one bead', () => {
    expect(
      connectPieces(parseGrid(['1.', '.1']))
        .flat()
        .sort(),
    ).toEqual([EMPTY, 1, 1, 1]);
  });

  test('joins opposite corners of the largest grid by a shortest path', () => {
    const cells = filledCells({ columns: 128, rows: 256 }, EMPTY);
    cells[0][0] = 1;
    cells[255][127] = 1;
    expect(
      connectPieces(cells)
        .flat()
        .filter((cell) => cell === 1),
    ).toHaveLength(128 + 255);
  });

  test('leaves no loose piece', () => {
    fc.assert(
      fc.property(sparseCellsArbitrary, (cells) => {
        expect(loosePieces(connectPieces(cells))).toEqual([]);
      }),
    );
  });

  test('changes no filled cell', () => {
    fc.assert(
      fc.property(sparseCellsArbitrary, (cells) => {
        const connected = connectPieces(cells).flat();
        expect(cells.flat().filter((cell, index) => cell !== EMPTY && cell !== connected[index])).toEqual([]);
      }),
    );
  });
});
