import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chartOf } from '../../../src/pattern/chart';
import { newTemplate, type GridState } from '../../../src/pattern/template';
import { makeStore, type AppStore } from '../../../src/state/store';
import { editTemplate, setTicks } from '../../../src/state/template/editing';
import { requireTemplate, selectChart, selectHasSteps } from '../../../src/state/template/selectors';
import { stepRedone, stepUndone, templateOpened } from '../../../src/state/template/slice';
import { createEditArbitrary, createGridStateArbitrary } from '../../support/edit-arbitraries';
import { patternOf } from '../../support/patterns';
import { createTestDevice } from '../../support/test-device';
import { parseGrid } from '../../support/text-grids';

const COLOR_COUNT = 5;
const INITIAL_GRID: GridState = { cells: parseGrid(['001.']), done: parseGrid(['0000']) };

const gridStateArbitrary = createGridStateArbitrary(COLOR_COUNT);
const editsArbitrary = fc.array(createEditArbitrary(COLOR_COUNT), { maxLength: 15 });

function openGrid(grid: GridState): AppStore {
  const store = makeStore(createTestDevice());
  store.dispatch(
    templateOpened({ template: { ...newTemplate(patternOf(grid.cells)), ...grid }, file: null }),
  );
  return store;
}

function getGrid(store: AppStore): GridState {
  const { cells, done } = requireTemplate(store.getState());
  return { cells, done };
}

function paintFirstCell(store: AppStore, color: number): void {
  store.dispatch(editTemplate({ kind: 'paint', points: [{ x: 0, y: 0 }], color }));
}

describe('after any series of edits', () => {
  test('undo restores each earlier state in turn', () => {
    fc.assert(
      fc.property(gridStateArbitrary, editsArbitrary, (grid, edits) => {
        const store = openGrid(grid);
        const earlierStates: GridState[] = [];
        for (const edit of edits) {
          const before = getGrid(store);
          store.dispatch(editTemplate(edit));
          if (getGrid(store).cells !== before.cells) earlierStates.unshift(before);
        }
        for (const expected of earlierStates) {
          store.dispatch(stepUndone('edit'));
          expect(getGrid(store)).toEqual(expected);
        }
        expect(selectHasSteps(store.getState(), 'edit', 'past')).toBe(false);
      }),
    );
  });

  test('redo repeats the undone edits', () => {
    fc.assert(
      fc.property(gridStateArbitrary, editsArbitrary, (grid, edits) => {
        const store = openGrid(grid);
        for (const edit of edits) store.dispatch(editTemplate(edit));
        const expected = getGrid(store);
        edits.forEach(() => store.dispatch(stepUndone('edit')));
        edits.forEach(() => store.dispatch(stepRedone('edit')));
        expect(getGrid(store)).toEqual(expected);
      }),
    );
  });

  test('the incrementally updated chart equals a full count', () => {
    fc.assert(
      fc.property(gridStateArbitrary, editsArbitrary, (grid, edits) => {
        const store = openGrid(grid);
        for (const edit of edits) store.dispatch(editTemplate(edit));
        expect(selectChart(store.getState())).toEqual(chartOf(requireTemplate(store.getState())));
      }),
    );
  });
});

test('a new edit clears the redo stack', () => {
  const store = openGrid(INITIAL_GRID);
  paintFirstCell(store, 2);
  store.dispatch(stepUndone('edit'));
  paintFirstCell(store, 3);
  expect(selectHasSteps(store.getState(), 'edit', 'future')).toBe(false);
});

test('a new colour gets a symbol without changing the existing symbols', () => {
  const store = openGrid(INITIAL_GRID);
  const [first, second] = requireTemplate(store.getState()).symbols;
  paintFirstCell(store, 2);
  expect(requireTemplate(store.getState()).symbols.slice(0, 3)).toEqual([
    first,
    second,
    expect.stringMatching(/^.$/),
  ]);
});

test('undo in Build mode reverts ticks but never an edit', () => {
  const store = openGrid(INITIAL_GRID);
  paintFirstCell(store, 2);
  store.dispatch(setTicks([{ x: 1, y: 0 }], true));
  store.dispatch(stepUndone('tick'));
  store.dispatch(stepUndone('tick'));
  expect(getGrid(store)).toEqual({ cells: parseGrid(['201.']), done: parseGrid(['0000']) });
});

test('an empty cell cannot be ticked', () => {
  const store = openGrid(INITIAL_GRID);
  store.dispatch(
    setTicks(
      [2, 3].map((x) => ({ x, y: 0 })),
      true,
    ),
  );
  expect(getGrid(store).done).toEqual(parseGrid(['0010']));
});
