import { assert, beforeEach, describe, expect, test } from 'vitest';
import { zoomOf } from '../../../src/pattern/framing';
import { zoomed } from '../../../src/pattern/reframe';
import { changeSettings } from '../../../src/state/settings/actions';
import { changeOptions, changeRecipe, resetPicture } from '../../../src/state/workspace/recipe-actions';
import { selectCanUndo, selectOptions, selectRecipe } from '../../../src/state/workspace/selectors';
import { recipeUndone } from '../../../src/state/workspace/slice';
import { openPicture, startApp, type TestApp } from '../../support/test-app';

const INITIAL_COLUMNS = 12;

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
  await openPicture(app, INITIAL_COLUMNS);
});

function setColumns(values: number[], gesture?: string): void {
  for (const columns of values) app.dispatch(changeOptions({ columns }, gesture));
}

/** Returns the column count after each undo. */
function undoAll(): number[] {
  const columnCounts: number[] = [];
  while (selectCanUndo(app.getState())) {
    app.dispatch(recipeUndone());
    columnCounts.push(selectOptions(app.getState()).columns);
  }
  return columnCounts;
}

function zoomPicture(factor: number): void {
  app.dispatch(changeRecipe((recipe) => zoomed(recipe, factor)));
}

function getZoom(): number {
  const recipe = selectRecipe(app.getState());
  assert(recipe);
  return zoomOf(recipe.framing);
}

describe('undo', () => {
  test('restores the framing before a pinch', () => {
    zoomPicture(2);
    expect(getZoom()).toBe(2);
    app.dispatch(recipeUndone());
    expect(getZoom()).toBe(1);
  });

  test('has one step for each options change', () => {
    setColumns([20, 21, 22]);
    expect(undoAll()).toEqual([21, 20, INITIAL_COLUMNS]);
  });

  test('has one step for each slider drag', () => {
    setColumns([20, 21, 22], 'first drag');
    setColumns([23, 24], 'second drag');
    expect(undoAll()).toEqual([22, INITIAL_COLUMNS]);
  });

  test('has no step for an unchanged option', () => {
    setColumns([INITIAL_COLUMNS]);
    expect(undoAll()).toEqual([]);
  });

  test('has no step for a drag that ends at its initial value', () => {
    setColumns([20, 21, INITIAL_COLUMNS], 'drag');
    expect(undoAll()).toEqual([]);
  });

  test('has no step for a zoom past the limit', () => {
    zoomPicture(10);
    zoomPicture(2);
    expect(undoAll()).toHaveLength(1);
  });

  test('keeps only the latest undoDepth steps', async () => {
    await app.dispatch(changeSettings({ undoDepth: 5 }));
    setColumns([20, 21, 22, 23, 24, 25, 26]);
    expect(undoAll()).toEqual([25, 24, 23, 22, 21]);
  });

  test('is cleared by a new picture', async () => {
    setColumns([20]);
    await openPicture(app);
    expect(undoAll()).toEqual([]);
  });
});

describe('reset', () => {
  let pressRestore: () => void;

  beforeEach(() => {
    setColumns([20]);
    zoomPicture(2);
    app.dispatch(resetPicture());
    const button = app.getState().activity.notice?.button;
    assert(button?.label === 'Restore');
    pressRestore = () => app.dispatch(button.action);
  });

  test('restores the initial zoom and keeps the options', () => {
    expect([getZoom(), selectOptions(app.getState()).columns]).toEqual([1, 20]);
  });

  test('clears the undo stack', () => {
    expect(undoAll()).toEqual([]);
  });

  test('Restore brings back the framing and the undo stack', () => {
    pressRestore();
    expect(getZoom()).toBe(2);
    expect(undoAll()).toEqual([20, INITIAL_COLUMNS]);
  });

  test('Restore does not apply to another picture', async () => {
    await openPicture(app);
    pressRestore();
    expect(getZoom()).toBe(1);
  });
});
