import { chartOf } from '../../pattern/chart';
import type { Palette } from '../../pattern/palette';
import { Refusal } from '../../pattern/refusal';
import { runningCounts } from '../../pattern/running-counts';
import { shoppingList } from '../../pattern/shopping';
import { stockFor } from '../../pattern/stock';
import { cellLabels } from '../../pattern/symbols';
import type { Template } from '../../pattern/template';
import { selectUserPalettes } from '../palettes/selectors';
import { createAppSelector, type State } from '../root';
import type { StepKind } from './slice';

export function selectTemplate(state: State): Template | null {
  return state.template.current;
}

export function requireTemplate(state: State): Template {
  if (!state.template.current) throw new Refusal('No template is open.');
  return state.template.current;
}

export function selectIsSaved(state: State): boolean {
  return state.template.file !== null;
}

const countIncrementally = runningCounts();

export const selectChart = createAppSelector(
  [(state) => state.template.current?.cells, (state) => state.template.current?.colors],
  (cells, colors) =>
    cells && colors ? chartOf({ cells, colors }, countIncrementally(cells, colors.length)) : [],
);

/** Labels by colour index, empty for unused colours. The reference is stable until a label changes. */
export const selectLabels = createAppSelector(
  [selectTemplate, selectChart],
  (template, chart): string[] => {
    if (!template) return [];
    const all = cellLabels(template, chart);
    const inUse = all.map(() => '');
    for (const { index } of chart) inUse[index] = all[index];
    return inUse;
  },
  {
    memoizeOptions: {
      resultEqualityCheck: (first: string[], second: string[]) => first.join('\n') === second.join('\n'),
    },
  },
);

export function selectStock(state: State): Palette | null {
  return stockFor(state.template.current?.paletteId ?? null, selectUserPalettes(state));
}

export const selectShoppingItems = createAppSelector(
  [
    (state) => state.template.current?.cells,
    (state) => state.template.current?.colors,
    (state) => state.template.current?.material,
    selectStock,
  ],
  (cells, colors, material, stock) =>
    cells && colors && material ? shoppingList({ cells, colors, material }, stock) : [],
);

export function selectHasSteps(state: State, kind: StepKind, direction: 'past' | 'future'): boolean {
  const { history } = state.template;
  return history.kind === kind && history[direction].length > 0;
}
