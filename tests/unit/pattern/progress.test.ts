import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { areaOf, EMPTY, sizeOf } from '../../../src/pattern/cells';
import { boardsOf, defaultMaterial } from '../../../src/pattern/material';
import {
  cellsOfTask,
  countLeft,
  isFinished,
  percentDone,
  progressOf,
  runsIn,
  getBuildSteps,
} from '../../../src/pattern/progress';
import { BUILD_ORDERS, createZeroGrid } from '../../../src/pattern/template';
import { anyCells, patternOf } from '../../support/patterns';
import { parseGrid } from '../../support/text-grids';

const CELLS = parseGrid(['0111', '....', '.220']);
const TICKS = parseGrid(['1100', '0000', '0000']);

describe('progress', () => {
  test('counts ticked cells against filled cells', () => {
    expect(progressOf({ cells: CELLS, done: TICKS })).toEqual({ done: 2, total: 7 });
  });

  test.each([
    [0, 0, 0],
    [1, 1000, 1],
    [500, 1000, 50],
    [999, 1000, 99],
    [1000, 1000, 100],
  ])('rounds %i of %i to %i percent', (done, total, expected) => {
    expect(percentDone({ done, total })).toBe(expected);
  });

  test.each([
    [0, 0, false],
    [6, 7, false],
    [7, 7, true],
  ])('isFinished for %i of %i is %s', (done, total, expected) => {
    expect(isFinished({ done, total })).toBe(expected);
  });

  test('counts the unticked cells of one colour', () => {
    expect(countLeft(TICKS, cellsOfTask(CELLS, { area: areaOf(CELLS), color: 1 }))).toBe(2);
  });
});

describe('getBuildSteps', () => {
  test('orders colours by their count on the board', () => {
    const board = { x: 0, y: 1, width: 4, height: 2 };
    expect(getBuildSteps(patternOf(CELLS), board, 'color').map(({ color }) => color)).toEqual([2, 0]);
  });

  test('skips empty rows', () => {
    expect(getBuildSteps(patternOf(CELLS), areaOf(CELLS), 'row').map(({ area }) => area.y)).toEqual([0, 2]);
  });

  test.each(BUILD_ORDERS)('covers each filled cell exactly once in %s order', (order) => {
    const material = { ...defaultMaterial('midi-beads'), boardCells: 8 };
    fc.assert(
      fc.property(anyCells(4), (cells) => {
        const steps = boardsOf(sizeOf(cells), material).flatMap((board) =>
          getBuildSteps(patternOf(cells), board, order),
        );
        const visitCounts = createZeroGrid(sizeOf(cells)).map((row) => [...row]);
        for (const { x, y } of steps.flatMap((step) => cellsOfTask(cells, step))) visitCounts[y][x]++;
        expect(visitCounts).toEqual(cells.map((row) => row.map((cell) => Number(cell !== EMPTY))));
      }),
    );
  });
});

describe('runsIn', () => {
  function listRuns(row: string, x: number, width: number): [length: number, color: number][] {
    return runsIn(parseGrid([row]), { x, y: 0, width, height: 1 }).map(({ area, color }) => [
      area.width,
      color,
    ]);
  }

  test('includes gaps except a trailing one', () => {
    expect(listRuns('.111..2..', 0, 9)).toEqual([
      [1, EMPTY],
      [3, 1],
      [2, EMPTY],
      [1, 2],
    ]);
  });

  test('cuts runs at the edges of the board', () => {
    expect(listRuns('11112222', 3, 3)).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });
});

test('the rows of a wall are built from the bottom up', () => {
  const steps = getBuildSteps(patternOf(CELLS, 'minecraft'), areaOf(CELLS), 'row');
  expect(steps.map(({ area }) => area.y)).toEqual([2, 0]);
});
