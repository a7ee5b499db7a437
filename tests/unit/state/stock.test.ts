import { beforeEach, describe, expect, test } from 'vitest';
import { lineBetween } from '../../../src/pattern/edits/paint';
import { kitsFor } from '../../../src/pattern/stock';
import { addKit, changeColors } from '../../../src/state/palettes/actions';
import { createBlankTemplate } from '../../../src/state/template/creating';
import {
  editTemplate,
  offerToDeductStock,
  selectCanDeductStock,
  setTicks,
} from '../../../src/state/template/editing';
import { selectOptions } from '../../../src/state/workspace/selectors';
import { builtIn } from '../../support/patterns';
import {
  dispatchAndAnswer,
  getUserPalette,
  listPaletteStock,
  startApp,
  type TestApp,
} from '../../support/test-app';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

test('adding a kit selects its palette and limits conversions to the stock', () => {
  app.dispatch(addKit('lego', kitsFor(builtIn('lego'))[0]));
  expect(selectOptions(app.getState())).toMatchObject({
    paletteId: getUserPalette(app, 'LEGO (custom)').id,
    withinStock: true,
  });
});

describe('building 8 beads from a built-in palette whose copy has 100 in stock', () => {
  const allCells = lineBetween({ x: 0, y: 0 }, { x: 7, y: 0 });

  beforeEach(async () => {
    await app.dispatch(createBlankTemplate({ columns: 8, rows: 1 }));
    app.dispatch(editTemplate({ kind: 'paint', points: allCells, color: 0 }));
    app.dispatch(changeColors('hama-midi', ['01'], { quantity: 100 }));
  });

  test('offers no deduction before the last tick', () => {
    app.dispatch(setTicks(allCells.slice(1), true));
    expect(app.getState().activity.question).toBeNull();
  });

  test('deducts the beads when the offer is accepted', async () => {
    await dispatchAndAnswer(app, setTicks(allCells, true), 'deduct');
    expect(listPaletteStock(app)).toEqual([['Hama Midi (custom)', 92]]);
  });

  test('can still deduct later when the offer is declined', async () => {
    await dispatchAndAnswer(app, setTicks(allCells, true), null);
    expect(listPaletteStock(app)).toEqual([['Hama Midi (custom)', 100]]);
    expect(selectCanDeductStock(app.getState())).toBe(true);
  });

  test('does not offer a second deduction', async () => {
    await dispatchAndAnswer(app, setTicks(allCells, true), 'deduct');
    app.dispatch(setTicks(allCells, false));
    app.dispatch(setTicks(allCells, true));
    void app.dispatch(offerToDeductStock());
    expect(app.getState().activity.question).toBeNull();
  });
});
