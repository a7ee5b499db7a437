import type { Work } from '../../pattern/work';
import { leastBy, roughlyNearest, shortlistEffort } from '../match/matches';
import type { Ink } from '../match/rules';
import { paced, mapPaced } from '../match/pacing';
import type { Target } from '../match/targets';
import { add, candidatesFor, gainOf, remove, type Candidate, type Selection } from './selection';

export interface Budget {
  most: number;
  /** An ink that lowers the loss by no more than this is not bought. */
  leastGain: number;
}

const CANDIDATES_PER_SAMPLE = 6;
const RIVALS = 4;
/** Small sets gain most from swaps, and get more rounds out of this many. */
const SWAPS = 16;
/** From this many inks on, there is room for White and Black however little of the picture they cover. */
const ROOM_FOR_PINNED = 8;

interface Offer {
  candidate: Candidate;
  gain: number;
}

function byGain(first: Offer, second: Offer): number {
  return second.gain - first.gain || first.candidate.ink.index - second.candidate.ink.index;
}

function* offersFor(
  selection: Selection,
  pool: readonly Candidate[],
  among: readonly number[],
): Work<Offer[]> {
  const unchosen = pool.filter((candidate) => !selection.chosen.includes(candidate));
  const offers = yield* mapPaced(unchosen, 1 + among.length / 3, (candidate) => ({
    candidate,
    gain: gainOf(selection, candidate, among),
  }));
  return offers.filter(({ gain }) => gain > 0).sort(byGain);
}

/** Gains mostly shrink as the set grows, so only the offer in the lead needs working out again. */
function* grow(selection: Selection, pool: readonly Candidate[], { most, leastGain }: Budget): Work<void> {
  const all = [...selection.samples.keys()];
  const offers = yield* offersFor(selection, pool, all);
  while (selection.chosen.length < most && offers.length > 0) {
    let lead = 0;
    yield* paced(offers.length, all.length / 3, (index) => {
      const offer = offers[index];
      if (offer.gain <= lead) return;
      offer.gain = gainOf(selection, offer.candidate, all);
      lead = Math.max(lead, offer.gain);
    });
    if (lead <= leastGain) return;
    const [best] = offers.sort(byGain).splice(0, 1);
    yield* add(selection, best.candidate);
  }
}

/** Takes an ink out and puts in whichever fills the gap best. Says whether that is another one. */
function* swap(selection: Selection, pool: readonly Candidate[], held: Candidate): Work<boolean> {
  const users = yield* remove(selection, held);
  const rivals = (yield* offersFor(selection, pool, users))
    .slice(0, RIVALS)
    .map(({ candidate }) => candidate);
  const all = [...selection.samples.keys()];
  const best = leastBy([held, ...rivals], (candidate) => -gainOf(selection, candidate, all));
  yield* add(selection, best);
  return best !== held;
}

/** The inks that serve the samples best: picked one by one, then each challenged by its rivals. */
export function* bestSet(
  samples: readonly Target[],
  palette: readonly Ink[],
  budget: Budget,
  grain: number,
): Work<Ink[]> {
  const nearest = yield* mapPaced(samples, shortlistEffort(palette, 0), (sample) =>
    roughlyNearest(sample, palette, CANDIDATES_PER_SAMPLE),
  );
  const pool = yield* candidatesFor(samples, [...new Set(nearest.flat())]);
  const pinned = budget.most < ROOM_FOR_PINNED ? [] : samples.map((sample) => sample.pinned);
  const required = pool.filter(({ ink }) => pinned.includes(ink));
  const largest = samples.indexOf(leastBy(samples, ({ cells }) => -cells));
  const first = required.length > 0 ? required : [leastBy(pool, ({ matches }) => matches[largest].error)];

  const selection: Selection = { samples, grain, chosen: [], blends: [] };
  for (const candidate of first) yield* add(selection, candidate);
  yield* grow(selection, pool, budget);
  const open = selection.chosen.length > 1 ? selection.chosen.length - required.length : 0;
  for (let swaps = 0, unbeaten = 0; swaps < SWAPS && unbeaten < open; swaps++) {
    // The winner joins the end of the list, so each ink comes to the front in turn.
    unbeaten = (yield* swap(selection, pool, selection.chosen[required.length])) ? 0 : unbeaten + 1;
  }
  return selection.chosen.map(({ ink }) => ink);
}
