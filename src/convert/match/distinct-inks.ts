import { chromaOf } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import { estimateProgress, mapInBatches } from './batches';
import { findContrasts, getAreaWeight, getContrastLoss, type Contrast } from './contrasts';
import { findMinBy } from './find-min';
import { createInkSearch, estimateSearchMicroseconds, findAllowedInks, type InkSearch } from './matches';
import { getSquaredDifference, type MetricColor } from './metric';
import { GREY_CHROMA, TINTED, type Ink } from './rules';
import { findLargestTargets, type MatchContext, type Target } from './targets';

interface Choice {
  ink: Ink;
  loss: number;
}

/** Each array has one entry per main target, in descending order of cell count. */
interface Assignment {
  choices: Choice[][];
  current: Choice[];
  contrasts: Contrast[][];
}

/** Contrasts are preserved among this many of the largest targets. The others get their best ink. */
const MAIN_TARGET_COUNT = 64;
const CHOICES_PER_TARGET = 8;
const MAX_ROUND_COUNT = 4;
/** In a flat area, hue and chroma errors are more visible than lightness errors. */
const HUE_WEIGHT = 1;
const CHROMA_WEIGHT = 0.08;
/** The most by which a choice's colour difference may exceed that of the best choice. */
const MAX_EXTRA_DIFFERENCE = 14;

function getFlatAreaDifference(expected: MetricColor, actual: MetricColor): number {
  const chromaProduct = chromaOf(expected) * chromaOf(actual);
  const chromaError = chromaOf(actual) - chromaOf(expected);
  const tolerance = 1 + 0.015 * Math.sqrt(chromaProduct);
  const squaredHueError =
    (2 * Math.max(0, chromaProduct - expected.a * actual.a - expected.b * actual.b)) /
    (tolerance * tolerance);
  return Math.sqrt(
    getSquaredDifference(expected, actual) +
      HUE_WEIGHT * squaredHueError +
      CHROMA_WEIGHT * chromaError * chromaError,
  );
}

function findBestChoice(choices: readonly Choice[]): Choice {
  return findMinBy(choices, ({ loss }) => loss);
}

function listChoices(target: Target, search: InkSearch, stock: readonly number[] | null): Choice[] {
  const weight = getAreaWeight(target.cellCount);
  const choices = findAllowedInks(target, search).map((ink) => ({
    ink,
    loss: weight * getFlatAreaDifference(target.color, ink.color),
  }));
  const best = findBestChoice(choices);
  // A grey whose best ink is neutral never moves to a tinted one.
  const excludedTraits = chromaOf(target.source) <= GREY_CHROMA ? TINTED & ~best.ink.traits : 0;
  const acceptable = choices.filter(
    ({ ink, loss }) => loss <= best.loss + weight * MAX_EXTRA_DIFFERENCE && !(ink.traits & excludedTraits),
  );
  // An ink with stock for the whole target is preferred, so that the area stays one colour.
  const inStock = stock ? acceptable.filter(({ ink }) => stock[ink.index] >= target.cellCount) : acceptable;
  return inStock.length > 0 ? inStock : acceptable;
}

function getChoiceLoss({ current, contrasts }: Assignment, rank: number, { ink, loss }: Choice): number {
  return contrasts[rank].reduce(
    (sum, contrast) => sum + getContrastLoss(contrast, ink, current[contrast.otherRank].ink),
    loss,
  );
}

/** Returns the change in the assignment's total loss. */
function applyChoice(assignment: Assignment, rank: number, choice: Choice): number {
  const lossChange =
    getChoiceLoss(assignment, rank, choice) - getChoiceLoss(assignment, rank, assignment.current[rank]);
  assignment.current[rank] = choice;
  return lossChange;
}

/** Applies `choice` and reassigns the target that had its ink. Reverts and returns false unless the loss decreases. */
function tryChoice(assignment: Assignment, rank: number, choice: Choice): boolean {
  const previous = assignment.current;
  if (choice === previous[rank]) return false;
  assignment.current = previous.slice();
  let lossChange = applyChoice(assignment, rank, choice);
  const displacedRank = previous.findIndex(({ ink }) => ink === choice.ink);
  if (displacedRank >= 0) {
    const replacement = findMinBy(assignment.choices[displacedRank], (next) =>
      getChoiceLoss(assignment, displacedRank, next),
    );
    lossChange += applyChoice(assignment, displacedRank, replacement);
  }
  const isImproved = lossChange < -1e-6;
  if (!isImproved) assignment.current = previous;
  return isImproved;
}

function* searchAssignments(
  context: MatchContext,
  width: number,
  chosen: readonly Ink[],
  stock: readonly number[] | null,
): Work<number[]> {
  const { targets } = context;
  const search = createInkSearch(chosen, CHOICES_PER_TARGET);
  const microseconds = estimateSearchMicroseconds(search) + 3 * CHOICES_PER_TARGET;
  const choices = yield* mapInBatches(targets, microseconds, (target) => listChoices(target, search, stock));
  const inkIndices = yield* mapInBatches(
    choices,
    2,
    (targetChoices) => findBestChoice(targetChoices).ink.index,
  );
  const mainIndices = findLargestTargets(targets, MAIN_TARGET_COUNT);
  yield 0;
  const assignment: Assignment = {
    choices: mainIndices.map((index) => choices[index]),
    current: mainIndices.map((index) => findBestChoice(choices[index])),
    contrasts: yield* findContrasts(context, width, mainIndices),
  };
  const moves = assignment.choices.flatMap((targetChoices, rank) =>
    targetChoices.map((choice) => ({ rank, choice })),
  );
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const improvements = yield* mapInBatches(moves, 2 * mainIndices.length, ({ rank, choice }) =>
      tryChoice(assignment, rank, choice),
    );
    if (!improvements.includes(true)) break;
  }
  mainIndices.forEach((index, rank) => (inkIndices[index] = assignment.current[rank].ink.index));
  return inkIndices;
}

/** One ink index per target. Distinct targets get distinct inks in the same lightness order, where `chosen` allows. */
export function assignDistinctInks(
  context: MatchContext,
  width: number,
  chosen: readonly Ink[],
  stock: readonly number[] | null,
): Work<number[]> {
  return estimateProgress(searchAssignments(context, width, chosen, stock));
}
