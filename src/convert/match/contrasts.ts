import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { squaredDifference } from './metric';
import { mapPaced, paced } from './pacing';
import type { Ink } from './rules';
import type { Scene } from './targets';

/** A difference that the artist drew between one shade and another. */
export interface Contrast {
  /** The other shade's place among the main ones. */
  other: number;
  /** How much lighter this shade is. */
  lighter: number;
  /** What is lost when the two get one ink. */
  worth: number;
}

/** Shades closer than this are noise, or as good as one; from twice this, they are fully worth keeping apart. */
const VISIBLE_DIFFERENCE = 2;
const VISIBLE_LIGHTNESS = 2;
/** In colour difference: how far the smaller of two shades may stray to stay apart. */
const WORTH_SIDE_BY_SIDE = 14;
const WORTH_APART = 7;
/** A shadow lighter than what it shades is worse than no shadow. */
const REVERSAL = 3;
/** The part of a step in lightness that the inks must keep for it to read as shading. */
const ENOUGH_OF_STEP = 0.4;
/** Past this many, shades are steps of a gradient more than the artist's choices, and matter less one by one. */
const DELIBERATE_SHADES = 20;

/** Large areas count for more, but not so much more that a highlight is lost. */
export function prominence(cells: number): number {
  return Math.sqrt(cells);
}

/** For each of the `main` targets, its contrasts with the others. */
export function* contrastsAmong(
  { targets, targetOf }: Scene,
  width: number,
  main: readonly number[],
): Work<Contrast[][]> {
  const pairOf = (first: number, second: number): number =>
    first < second ? first * targets.length + second : second * targets.length + first;
  const touching = new Set<number>();
  const touch = (own: number, other: number): void => {
    if (own !== other && own !== EMPTY && other !== EMPTY) touching.add(pairOf(own, other));
  };
  yield* paced(targetOf.length, 1, (cell) => {
    if (cell % width > 0) touch(targetOf[cell], targetOf[cell - 1]);
    if (cell >= width) touch(targetOf[cell], targetOf[cell - width]);
  });

  const deliberate = Math.min(1, DELIBERATE_SHADES / targets.length);
  const contrast = (own: number, other: number): Contrast => {
    const [first, second] = [targets[own], targets[main[other]]];
    const visibility = Math.min(
      1,
      Math.sqrt(squaredDifference(first.source, second.source)) / VISIBLE_DIFFERENCE - 1,
    );
    const worth = touching.has(pairOf(own, main[other])) ? WORTH_SIDE_BY_SIDE : WORTH_APART;
    return {
      other,
      lighter: first.source.l - second.source.l,
      worth: deliberate * deliberate * visibility * worth * prominence(Math.min(first.cells, second.cells)),
    };
  };
  return yield* mapPaced(main, 2 * main.length, (own) =>
    main.map((_, other) => contrast(own, other)).filter(({ worth }) => worth > 0),
  );
}

/** What is lost of a contrast when its two shades get these inks. */
export function contrastLoss({ lighter, worth }: Contrast, own: Ink, other: Ink): number {
  if (own === other) return worth;
  if (lighter < VISIBLE_LIGHTNESS && lighter > -VISIBLE_LIGHTNESS) return 0;
  const kept = (own.l - other.l) / lighter;
  if (kept >= ENOUGH_OF_STEP) return 0;
  return worth * (kept < 0 ? REVERSAL : 1 - kept / ENOUGH_OF_STEP);
}
