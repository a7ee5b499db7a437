import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { metricBetween, squaredDifference } from '../match/metric';
import { paced } from '../match/pacing';
import { largestTargets, type Scene } from '../match/targets';
import type { Option } from './options';

/** Neighbours whose channels differ by no more than this in all lie in one flat area. */
const FLAT_LEVELS = 9;
const FLAT_NEIGHBORS = 2;
/** This many of the largest shades take in those that the eye cannot tell from them. */
const LARGE_SHADES = 16;
const SAME_TO_THE_EYE = 3 * 3;

/** By cell: whether it lies in a flat area, or repeats a neighbour's colour exactly. */
export function* flatCells({ width, height, data }: Pixels): Work<Uint8Array> {
  const flatness = new Uint8Array(width * height);
  const compare = (cell: number, other: number): void => {
    let levels = 0;
    for (let channel = 0; channel < 3; channel++) {
      levels += Math.abs(data[cell * 4 + channel] - data[other * 4 + channel]);
    }
    if (levels > FLAT_LEVELS) return;
    const weight = levels === 0 ? FLAT_NEIGHBORS : 1;
    flatness[cell] += weight;
    flatness[other] += weight;
  };
  yield* paced(flatness.length, 1, (cell) => {
    if ((cell + 1) % width > 0) compare(cell, cell + 1);
    if (cell + width < flatness.length) compare(cell, cell + width);
    flatness[cell] = Number(flatness[cell] >= FLAT_NEIGHBORS);
  });
  return flatness;
}

/**
 * One option for each target: its nearest, or that of a larger shade that looks the same, so that noise does not
 * mottle a wall whose colour lies halfway between two inks.
 */
export function* plainOptions({ targets }: Scene, options: Option[][]): Work<Option[][]> {
  const large = largestTargets(targets, LARGE_SHADES);
  const plain = options.slice();
  const settle = (index: number): void => {
    const target = targets[index];
    const metric = metricBetween(target, target);
    const leader =
      large.find((other) => squaredDifference(target, targets[other], metric) <= SAME_TO_THE_EYE) ?? index;
    plain[index] = [options[index].find(({ ink }) => ink === plain[leader][0].ink) ?? options[index][0]];
  };
  yield* paced(large.length + targets.length, 1 + large.length, (step) =>
    settle(large[step] ?? step - large.length),
  );
  return plain;
}
