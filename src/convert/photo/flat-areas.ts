import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { findMinBy } from '../match/find-min';
import { getSquaredDifference } from '../match/metric';
import { findLargestTargets, type MatchContext } from '../match/targets';
import type { InkOption } from './options';

/** Neighbours are similar up to this sum of absolute sRGB channel differences. */
const MAX_SIMILAR_DISTANCE = 15;
const MIN_SIMILAR_NEIGHBOR_COUNT = 2;
/** This many of the largest targets pass their ink to targets within `MAX_MERGE_ERROR`, a squared difference. */
const DOMINANT_TARGET_COUNT = 16;
const MAX_MERGE_ERROR = 5;

/** Per cell: 1 if it has enough similar neighbours, or one identical neighbour. */
export function* findFlatCells({ width, height, data }: Pixels): Work<Uint8Array> {
  const cellCount = width * height;
  // An entry counts similar neighbours until its cell is visited, and then holds the flag.
  const flags = new Uint8Array(cellCount);
  const compareCells = (cell: number, neighbor: number): void => {
    let distance = 0;
    for (let channel = 0; channel < 3; channel++) {
      distance += Math.abs(data[cell * 4 + channel] - data[neighbor * 4 + channel]);
    }
    if (distance > MAX_SIMILAR_DISTANCE) return;
    const increment = distance === 0 ? MIN_SIMILAR_NEIGHBOR_COUNT : 1;
    flags[cell] += increment;
    flags[neighbor] += increment;
  };
  yield* runInBatches(cellCount, 1, (cell) => {
    if ((cell + 1) % width > 0) compareCells(cell, cell + 1);
    if (cell + width < cellCount) compareCells(cell, cell + width);
    flags[cell] = flags[cell] >= MIN_SIMILAR_NEIGHBOR_COUNT ? 1 : 0;
  });
  return flags;
}

/**
 * Reduces each target's `options` to one: the ink of a larger, indistinguishable target, or else the best.
 * This stops noise from mottling an area whose colour lies halfway between two inks.
 */
export function* selectFlatOptions({ targets }: MatchContext, options: InkOption[][]): Work<InkOption[][]> {
  const dominantIndices = findLargestTargets(targets, DOMINANT_TARGET_COUNT);
  const selected = options.slice();
  const selectOption = (index: number): void => {
    const { color } = targets[index];
    const dominantIndex =
      dominantIndices.find((other) => getSquaredDifference(color, targets[other].color) <= MAX_MERGE_ERROR) ??
      index;
    const inherited =
      dominantIndex === index
        ? undefined
        : options[index].find(({ inkIndex }) => inkIndex === selected[dominantIndex][0].inkIndex);
    selected[index] = [inherited ?? findMinBy(options[index], ({ cost }) => cost)];
  };
  dominantIndices.forEach(selectOption);
  yield* runInBatches(targets.length, 2 + 0.5 * dominantIndices.length, selectOption);
  return selected;
}
