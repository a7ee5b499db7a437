import { useMemo } from 'react';
import { sizeOf } from '../../pattern/cells';
import type { Point } from '../../pattern/geometry';
import { boardsOf } from '../../pattern/material';
import { cellsOfTask, countLeft, getBuildSteps, sortForBuilding, type Task } from '../../pattern/progress';
import type { BuildPosition, Template } from '../../pattern/template';
import type { Tile } from '../../pattern/tiles';
import { setTicks } from '../../state/template/editing';
import { templateChanged } from '../../state/template/slice';
import { useAppDispatch } from '../shared/store-hooks';

export interface Build {
  boards: Tile[];
  /** Clamped to the current boards and steps, which an edit may have changed. */
  position: BuildPosition;
  steps: Task[];
  /** Undefined if the board has no filled cells. */
  step: Task | undefined;
  totalCount: number;
  remainingCount: number;
  setPosition: (position: Partial<BuildPosition>) => void;
  /** Moves to the first unfinished step for the given board and order. */
  resumeBuild: (position: Partial<Omit<BuildPosition, 'step'>>) => void;
  /** Ticks all cells of `task`, or unticks them if all are ticked. */
  toggleTask: (task: Task) => void;
  finishStep: () => void;
}

export function useBuild(template: Template): Build {
  const dispatch = useAppDispatch();
  const { cells, colors, material, done } = template;
  const { order } = template.buildPosition;
  const boards = useMemo(
    () => sortForBuilding(boardsOf(sizeOf(cells), material), material),
    [cells, material],
  );
  const board = Math.min(template.buildPosition.board, boards.length - 1);
  const steps = useMemo(
    () => getBuildSteps({ cells, colors, material }, boards[board], order),
    [cells, colors, material, boards, board, order],
  );
  const position = {
    board,
    order,
    step: Math.max(0, Math.min(template.buildPosition.step, steps.length - 1)),
  };
  const step = steps.at(position.step);
  const stepCells = useMemo((): Point[] => (step ? cellsOfTask(cells, step) : []), [cells, step]);

  const isUnfinished = (task: Task): boolean => countLeft(done, cellsOfTask(cells, task)) > 0;
  const setPosition: Build['setPosition'] = (change) =>
    void dispatch(templateChanged({ buildPosition: { ...position, ...change } }));

  const resumeBuild: Build['resumeBuild'] = (change) => {
    const next = { ...position, ...change };
    setPosition({
      ...next,
      step: Math.max(0, getBuildSteps(template, boards[next.board], next.order).findIndex(isUnfinished)),
    });
  };

  function finishStep(): void {
    dispatch(setTicks(stepCells, true));
    const nextStep = findNextIndex(steps, position.step, isUnfinished);
    if (nextStep !== undefined) return setPosition({ step: nextStep });
    const nextBoard = findNextIndex(boards, board, (area) => isUnfinished({ area, color: null }));
    if (nextBoard !== undefined) resumeBuild({ board: nextBoard });
  }

  const toggleTask = (task: Task): void => dispatch(setTicks(cellsOfTask(cells, task), isUnfinished(task)));
  return {
    boards,
    position,
    steps,
    step,
    totalCount: stepCells.length,
    remainingCount: countLeft(done, stepCells),
    setPosition,
    resumeBuild,
    toggleTask,
    finishStep,
  };
}

/** Returns the first index after `current`, wrapping around, whose item satisfies `predicate`. */
function findNextIndex<Item>(
  items: Item[],
  current: number,
  predicate: (item: Item) => boolean,
): number | undefined {
  return items
    .map((_, offset) => (current + offset) % items.length)
    .slice(1)
    .find((index) => predicate(items[index]));
}
