import { EMPTY } from '../../pattern/cells';
import { applyEdit, type Edit } from '../../pattern/edits/edit';
import { paint } from '../../pattern/edits/paint';
import type { Point } from '../../pattern/geometry';
import { craftOf, type Material } from '../../pattern/material';
import { isFinished, progressOf } from '../../pattern/progress';
import { hasQuantities, withoutUsed } from '../../pattern/stock';
import { assignSymbols } from '../../pattern/symbols';
import { counted } from '../../pattern/wording';
import { askQuestion } from '../activity/questions';
import { noticeShown } from '../activity/slice';
import { changePalette } from '../palettes/actions';
import type { State, Thunk } from '../root';
import { rememberMaterial } from '../workspace/recipe-actions';
import { requireTemplate, selectChart, selectStock } from './selectors';
import { draftCellsChanged, stepTaken, templateChanged } from './slice';

export function editTemplate(edit: Edit): Thunk {
  return (dispatch, getState) => {
    const before = requireTemplate(getState());
    const after = applyEdit(before, before.colors, edit);
    if (after.cells === before.cells) return;
    dispatch(stepTaken({ kind: 'edit', change: { ...after, handEdited: true } }));
    const hasNewColor = selectChart(getState()).some(({ index }) => !before.symbols[index]);
    if (hasNewColor) dispatch(templateChanged({ symbols: assignSymbols({ ...before, ...after }) }));
  };
}

export function paintDraft(points: readonly Point[], value: number): Thunk {
  return (dispatch, getState) => {
    const cells = getState().template.draftCells ?? requireTemplate(getState()).cells;
    dispatch(draftCellsChanged(paint(cells, points, value)));
  };
}

export function changeMaterial(material: Material): Thunk {
  return (dispatch) => {
    dispatch(templateChanged({ material }));
    dispatch(rememberMaterial(material));
  };
}

export function selectCanDeductStock(state: State): boolean {
  const [template, stock] = [state.template.current, selectStock(state)];
  return Boolean(
    template && stock && !template.stockDeducted && hasQuantities(stock) && isFinished(progressOf(template)),
  );
}

export function offerToDeductStock(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [template, stock] = [requireTemplate(getState()), selectStock(getState())];
    if (!stock || template.stockDeducted) return;
    const used = counted(progressOf(template).total, craftOf(template.material).piece);
    const message = `Take the ${used} that you used out of your stock in “${stock.name}”?`;
    if (
      !(await dispatch(
        askQuestion({
          title: 'Finished!',
          message,
          choices: [{ id: 'deduct', label: 'Deduct from stock', tone: 'primary' }],
        }),
      ))
    )
      return;
    dispatch(
      changePalette(stock.id, ({ colors }) => ({ colors: withoutUsed(colors, selectChart(getState())) })),
    );
    dispatch(templateChanged({ stockDeducted: true }));
    dispatch(noticeShown({ tone: 'success', title: 'Your stock is up to date' }));
  };
}

/** Ignores `points` that are empty cells. */
export function setTicks(points: readonly Point[], ticked: boolean): Thunk {
  return (dispatch, getState) => {
    const before = requireTemplate(getState());
    const filledPoints = points.filter(({ x, y }) => before.cells[y]?.[x] !== EMPTY);
    const done = paint(before.done, filledPoints, Number(ticked));
    if (done === before.done) return;
    dispatch(stepTaken({ kind: 'tick', change: { done } }));
    if (selectCanDeductStock(getState())) void dispatch(offerToDeductStock());
  };
}
