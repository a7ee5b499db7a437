import type { Work } from '../../pattern/work';
import { matchOf, penalizedError, type Match } from '../match/matches';
import type { Ink } from '../match/rules';
import { paced, mapPaced } from '../match/pacing';
import type { Target } from '../match/targets';
import { bestBlend, costWith, type Blend } from './blend';

/** An ink that could be chosen, with its match for each sample. */
export interface Candidate {
  ink: Ink;
  matches: Match[];
}

/** The inks chosen so far, and the best that each sample can make of them. */
export interface Selection {
  samples: readonly Target[];
  grain: number;
  chosen: Candidate[];
  blends: Blend[];
}

/** The difference from which a fault counts double, so that a small strong detail outweighs a faint cast. */
const GLARING_DIFFERENCE = 20;

/** What a squared error costs in one cell. */
export function lossOf(error: number): number {
  return Math.sqrt(error + 1) + error / GLARING_DIFFERENCE;
}

export function candidatesFor(
  samples: readonly Target[],
  inks: readonly Ink[],
  penalty?: number,
): Work<Candidate[]> {
  return mapPaced(inks, samples.length, (ink) => {
    const matches = samples.map((sample) => {
      const match = matchOf(sample, ink);
      // Lightness counts twice close up, so that every tone gets an ink of its own.
      match.error = penalizedError(match, penalty) + match.l * match.l;
      return match;
    });
    return { ink, matches };
  });
}

/** How much the candidate would lower the loss of these samples. */
export function gainOf(
  { samples, blends, grain }: Selection,
  { matches }: Candidate,
  among: readonly number[],
): number {
  let gain = 0;
  for (let index = 0; index < among.length; index++) {
    const sample = among[index];
    const blend = blends[sample];
    const cost = costWith(blend, matches[sample], grain);
    if (cost < blend.cost) gain += samples[sample].attention * (lossOf(blend.cost) - lossOf(cost));
  }
  return gain;
}

function reblend({ chosen, blends, grain }: Selection, among: readonly number[]): Work<void> {
  return paced(among.length, 2 + chosen.length / 2, (index) => {
    const sample = among[index];
    blends[sample] = bestBlend(
      chosen.map(({ matches }) => matches[sample]),
      grain,
    );
  });
}

export function samplesWhere({ samples }: Selection, test: (sample: number) => boolean): number[] {
  const found: number[] = [];
  for (let sample = 0; sample < samples.length; sample++) if (test(sample)) found.push(sample);
  return found;
}

export function add(selection: Selection, candidate: Candidate): Work<void> {
  const { blends, grain, chosen } = selection;
  const isHelped = (sample: number): boolean =>
    chosen.length === 0 || costWith(blends[sample], candidate.matches[sample], grain) < blends[sample].cost;
  const helped = samplesWhere(selection, isHelped);
  chosen.push(candidate);
  return reblend(selection, helped);
}

/** Returns the samples that were using it. Another ink must remain. */
export function* remove(selection: Selection, candidate: Candidate): Work<number[]> {
  const users = samplesWhere(selection, (sample) => selection.blends[sample].inks.includes(candidate.ink));
  selection.chosen.splice(selection.chosen.indexOf(candidate), 1);
  yield* reblend(selection, users);
  return users;
}
