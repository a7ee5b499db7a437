import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { chooseInks, mostColors } from '../choose/choose-inks';
import { withoutRareInks } from '../choose/rare-inks';
import type { Inks } from '../inks';
import { photo } from '../photo/photo';
import { missingPieces } from '../stock';
import { distinctInks } from './distinct-inks';
import { paced } from './pacing';
import { ration } from './ration';
import type { Ink } from './rules';
import { ALIKE, EXACT, groupIntoShades, type Shaded } from './shades';
import { sceneOf, type Scene } from './targets';

/** With more colours than this a picture is no drawing, and colours that are alike are matched together. */
const MOST_EXACT_COLORS = 1024;

function* artistsShades(flat: Pixels): Work<Shaded> {
  const exact = yield* stage(0, 0.5, groupIntoShades(flat, EXACT));
  return exact.shades.length <= MOST_EXACT_COLORS
    ? exact
    : yield* stage(0.5, 1, groupIntoShades(flat, ALIKE));
}

function* paint(scene: Scene, width: number, chosen: readonly Ink[], { stock }: Inks): Work<Int16Array> {
  const { targetOf } = scene;
  const inkOf = yield* stage(0, 0.9, distinctInks(scene, width, chosen, stock));
  const cells = new Int16Array(targetOf.length);
  const fill = (cell: number): void => {
    cells[cell] = targetOf[cell] === EMPTY ? EMPTY : inkOf[targetOf[cell]];
  };
  yield* stage(0.9, 1, paced(cells.length, 0.2, fill));
  return cells;
}

/** Gives each of the artist's colours one ink, or mixes inks as Photo does when dithering is on. */
export function* matchFlatColors(flat: Pixels, inks: Inks): Work<Int16Array> {
  if (inks.dither > 0) return yield* photo(flat, inks);
  const shaded = yield* stage(0, 0.15, artistsShades(flat));
  const scene = yield* stage(0.15, 0.2, sceneOf(shaded, inks));
  if (scene.targets.length <= mostColors(inks)) {
    const free = yield* stage(0.2, 0.4, paint(scene, flat.width, scene.palette, inks));
    if (missingPieces(free, inks) === 0) return free;
  }

  const chosen = yield* stage(0.4, 0.6, chooseInks(scene, inks));
  let cells = yield* stage(0.6, 0.75, paint(scene, flat.width, chosen, inks));
  if (inks.limit === 'auto') {
    const kept = yield* stage(0.75, 0.8, withoutRareInks(cells, scene));
    if (kept.length < chosen.length) cells = yield* stage(0.8, 0.9, paint(scene, flat.width, kept, inks));
  }
  if (inks.stock) yield* stage(0.9, 1, ration(cells, scene, chosen, inks.stock));
  return cells;
}
