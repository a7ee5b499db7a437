import type { Rgb } from '../../pattern/color';
import { clamp } from '../../pattern/geometry';
import { chromaOf, toLab, type Lab } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import type { Inks } from '../inks';
import { metricBetween, rootOf, type Metric } from './metric';
import { describeInks, GREEN, GREY_CHROMA, isWarm, TINTED, type Ink } from './rules';
import { meanColor, totalCells, type Shade, type Shaded } from './shades';
import { mapPaced } from './pacing';

/** The colour that a shade's cells should come to, and the rules for getting there. */
export interface Target extends Lab {
  cells: number;
  attention: number;
  /** The shade as it is in the picture. */
  source: Lab;
  /** The root of the metric at this colour. */
  scale: Metric;
  /** The one ink for pure white or pure black. */
  pinned: Ink | null;
  /** Ink traits to keep away from. */
  shuns: number;
}

/** A picture and a palette, ready to be matched. */
export interface Scene {
  targets: Target[];
  /** Each cell's place in `targets`, or `EMPTY`. */
  targetOf: Int32Array;
  palette: Ink[];
}

/** In sRGB levels: how far from pure a white or black may be, and where the pull of its ink ends. */
const PURE_WITHIN = 7;
const PULL_WITHIN = 28;

/** The share of grey cells that makes a picture black-and-white. */
const GREYSCALE_SHARE = 0.9;

/** The ink for the nearer of pure white and pure black, and how many levels the colour is from pure. */
function nearerEnd({ r, g, b }: Rgb, inks: Inks): { index: number | null; levels: number } {
  return g < 128
    ? { index: inks.black, levels: Math.max(r, g, b) }
    : { index: inks.white, levels: 255 - Math.min(r, g, b) };
}

function targetFor(shade: Shade, inks: Inks, palette: readonly Ink[]): { target: Target; isGrey: boolean } {
  const color = meanColor(shade);
  const lab = toLab(color);
  const { index, levels } = nearerEnd(color, inks);
  const end = index === null ? null : palette[index];
  // Aiming near-whites at the white bead, tint and all, stops them being speckled to cancel that tint.
  const pull = end ? clamp((PULL_WITHIN - levels) / (PULL_WITHIN - PURE_WITHIN), { min: 0, max: 1 }) : 0;
  const aim = between(lab, end ?? lab, pull);
  const target = {
    l: aim.l,
    a: aim.a,
    b: aim.b,
    cells: shade.cells,
    attention: shade.attention,
    source: lab,
    scale: rootOf(metricBetween(aim, aim)),
    pinned: levels <= PURE_WITHIN ? end : null,
    shuns: isWarm(lab) ? GREEN : 0,
  };
  return { target, isGrey: chromaOf(lab) <= GREY_CHROMA };
}

export function between(from: Lab, to: Lab, share: number): Lab {
  return {
    l: from.l + share * (to.l - from.l),
    a: from.a + share * (to.a - from.a),
    b: from.b + share * (to.b - from.b),
  };
}

export function* sceneOf({ shades, shadeOf }: Shaded, inks: Inks): Work<Scene> {
  const palette = describeInks(inks);
  yield 0;
  const greys: Target[] = [];
  const targets = yield* mapPaced(shades, 4, (shade) => {
    const { target, isGrey } = targetFor(shade, inks, palette);
    if (isGrey) greys.push(target);
    return target;
  });
  if (totalCells(greys) >= GREYSCALE_SHARE * totalCells(targets)) {
    for (const grey of greys) grey.shuns = TINTED;
  }
  return { targets, targetOf: shadeOf, palette };
}

/** How much one of its cells matters, around 1. */
export function importanceOf({ attention, cells }: Target): number {
  return attention / cells;
}

/** The places of the `count` targets with most cells, largest first. */
export function largestTargets(targets: readonly Target[], count: number): number[] {
  const largest: number[] = [];
  targets.forEach(({ cells }, index) => {
    let place = largest.length;
    while (place > 0 && targets[largest[place - 1]].cells < cells) place--;
    if (place < count) largest.splice(place, 0, index);
    if (largest.length > count) largest.pop();
  });
  return largest;
}
