import { chromaOf } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import { contrastLoss, contrastsAmong, prominence, type Contrast } from './contrasts';
import { leastBy, shortlist, shortlistEffort, type Match } from './matches';
import { mapPaced, openEnded } from './pacing';
import { GREY_CHROMA, TINTED, type Ink } from './rules';
import { largestTargets, type Scene, type Target } from './targets';

interface Choice {
  ink: Ink;
  loss: number;
}

/** The main shades: what each may take, what it holds, and how it stands to the others. */
interface Casting {
  choices: Choice[][];
  held: Choice[];
  contrasts: Contrast[][];
}

/** The commonest shades are kept apart. The rest take their best ink. */
const MAIN_SHADES = 64;
const CHOICES = 8;
const MAX_ROUNDS = 4;
/** In a flat area a wrong hue, or a dull or garish colour, shows more than a wrong tone does. */
const HUE_EMPHASIS = 1;
const CHROMA_EMPHASIS = 0.08;
/** No shade strays further than this from its best ink, and no grey strays into a colour. */
const MAX_DETOUR = 14;

function flatDifference(target: Target, { ink, error }: Match): number {
  const [wanted, given] = [chromaOf(target), chromaOf(ink)];
  const chromas = wanted * given;
  const tolerance = 1 + 0.015 * Math.sqrt(chromas);
  const hueError = (2 * Math.max(0, chromas - target.a * ink.a - target.b * ink.b)) / (tolerance * tolerance);
  return Math.sqrt(error + HUE_EMPHASIS * hueError + CHROMA_EMPHASIS * (given - wanted) * (given - wanted));
}

function choicesFor(target: Target, chosen: readonly Ink[], stock: readonly number[] | null): Choice[] {
  const weight = prominence(target.cells);
  const all = shortlist(target, chosen, CHOICES).map((match) => ({
    ink: match.ink,
    loss: weight * flatDifference(target, match),
  }));
  const best = bestOf(all);
  const unfit = chromaOf(target.source) <= GREY_CHROMA ? TINTED & ~best.ink.traits : 0;
  const near = all.filter(
    ({ ink, loss }) => loss <= best.loss + weight * MAX_DETOUR && !(ink.traits & unfit),
  );
  // An area in one near colour looks better than one that runs out halfway.
  const ample = stock ? near.filter(({ ink }) => stock[ink.index] >= target.cells) : near;
  return ample.length > 0 ? ample : near;
}

function bestOf(choices: readonly Choice[]): Choice {
  return leastBy(choices, ({ loss }) => loss);
}

function lossWith({ held, contrasts }: Casting, shade: number, { ink, loss }: Choice): number {
  return contrasts[shade].reduce(
    (sum, contrast) => sum + contrastLoss(contrast, ink, held[contrast.other].ink),
    loss,
  );
}

/** Returns the change in the whole casting's loss. */
function recast(casting: Casting, shade: number, choice: Choice): number {
  const change = lossWith(casting, shade, choice) - lossWith(casting, shade, casting.held[shade]);
  casting.held[shade] = choice;
  return change;
}

/** Tries an ink on a shade, letting the shade that has it move on. Keeps the change, and says so, if it helps. */
function tryChoice(casting: Casting, shade: number, choice: Choice): boolean {
  const before = casting.held;
  if (choice === before[shade]) return false;
  casting.held = before.slice();
  let change = recast(casting, shade, choice);
  const ousted = before.findIndex(({ ink }) => ink === choice.ink);
  if (ousted >= 0) {
    change += recast(
      casting,
      ousted,
      leastBy(casting.choices[ousted], (next) => lossWith(casting, ousted, next)),
    );
  }
  const helps = change < -1e-6;
  if (!helps) casting.held = before;
  return helps;
}

function* cast(
  scene: Scene,
  width: number,
  chosen: readonly Ink[],
  stock: readonly number[] | null,
): Work<number[]> {
  const { targets } = scene;
  const choices = yield* mapPaced(targets, shortlistEffort(chosen, 2 * CHOICES), (target) =>
    choicesFor(target, chosen, stock),
  );
  const inks = yield* mapPaced(choices, 1, (ofTarget) => bestOf(ofTarget).ink.index);
  const main = largestTargets(targets, MAIN_SHADES);
  const casting: Casting = {
    choices: main.map((target) => choices[target]),
    held: main.map((target) => bestOf(choices[target])),
    contrasts: yield* contrastsAmong(scene, width, main),
  };
  const moves = casting.choices.flatMap((ofShade, shade) => ofShade.map((choice) => ({ shade, choice })));
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const helped = yield* mapPaced(moves, 3 * main.length, ({ shade, choice }) =>
      tryChoice(casting, shade, choice),
    );
    if (!helped.includes(true)) break;
  }
  main.forEach((target, shade) => (inks[target] = casting.held[shade].ink.index));
  return inks;
}

/** One ink for each target. Shades that differ stay different and in their order, where near inks allow it. */
export function distinctInks(
  scene: Scene,
  width: number,
  chosen: readonly Ink[],
  stock: readonly number[] | null,
): Work<number[]> {
  return openEnded(cast(scene, width, chosen, stock));
}
