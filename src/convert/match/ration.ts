import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { allowances, countInks, excessOver, SCARCE_RULE_PENALTY } from '../stock';
import { leastBy, matchOf, penalizedError } from './matches';
import type { Ink } from './rules';
import { paced, mapPaced, openEnded } from './pacing';
import { importanceOf, type Scene } from './targets';

/** Cells of one target that have the same ink. They move together, so flat areas stay whole. */
interface Lot {
  target: number;
  cells: number[];
}

interface Auction {
  scene: Scene;
  chosen: readonly Ink[];
  cells: Int16Array;
  /** These three are by ink. */
  lots: Lot[][];
  counts: Int32Array;
  prices: Float64Array;
  /** What a cell of each target loses with each ink, worked out when first needed. */
  losses: Map<number, Float32Array>;
}

/** Prices rise by ever larger steps, so that bidding between like cells soon ends. */
const FIRST_RAISE = 0.5;
const RAISE_GROWTH = 1.2;

function* lotsByInk(cells: Int16Array, { targetOf, palette }: Scene): Work<Lot[][]> {
  const lots = palette.map(() => new Map<number, Lot>());
  yield* paced(cells.length, 1, (cell) => {
    if (cells[cell] === EMPTY) return;
    const target = targetOf[cell];
    const lot = lots[cells[cell]].get(target);
    if (lot) lot.cells.push(cell);
    else lots[cells[cell]].set(target, { target, cells: [cell] });
  });
  return lots.map((ofInk) => [...ofInk.values()]);
}

function lossesOf({ scene, chosen, losses }: Auction, index: number): Float32Array {
  const known = losses.get(index);
  if (known) return known;
  const target = scene.targets[index];
  const byInk = new Float32Array(scene.palette.length);
  for (const ink of chosen) {
    byInk[ink.index] = importanceOf(target) * penalizedError(matchOf(target, ink), SCARCE_RULE_PENALTY);
  }
  losses.set(index, byInk);
  return byInk;
}

/** The lot's next best ink at today's prices, and what moving there would cost it. */
function wayOut(auction: Auction, lot: Lot, from: number): { lot: Lot; to: number; regret: number } {
  const { chosen, prices } = auction;
  const losses = lossesOf(auction, lot.target);
  const to = leastBy(chosen, ({ index }) =>
    index === from ? Infinity : losses[index] + prices[index],
  ).index;
  return { lot, to, regret: losses[to] + prices[to] - losses[from] - prices[from] };
}

/** Moves the `excess` cells that mind least to other inks. Returns how much the last of them minded. */
function* evict(auction: Auction, ink: number, excess: number): Work<number> {
  const { lots, counts, cells, chosen } = auction;
  const ways = yield* mapPaced(lots[ink], chosen.length, (lot) => wayOut(auction, lot, ink));
  ways.sort((first, second) => first.regret - second.regret || second.lot.cells[0] - first.lot.cells[0]);
  counts[ink] -= excess;
  let next = 0;
  for (let left = excess; left > 0;) {
    const { lot, to } = ways[next++];
    const moved = lot.cells.splice(-left);
    for (const cell of moved) cells[cell] = to;
    lots[to].push({ target: lot.target, cells: moved });
    counts[to] += moved.length;
    left -= moved.length;
  }
  lots[ink] = lots[ink].filter((lot) => lot.cells.length > 0);
  return Math.max(0, ways[next - 1].regret);
}

/** Where cells that shared an ink now have several, lays those in whole bands, the lightest on top. */
function layInBands(cells: Int16Array, lot: readonly number[], palette: readonly Ink[]): void {
  const shares = new Map<number, number>();
  for (const cell of lot) shares.set(cells[cell], (shares.get(cells[cell]) ?? 0) + 1);
  if (shares.size === 1) return;
  let next = 0;
  for (const [ink, count] of [...shares].sort(
    ([first], [second]) => palette[second].l - palette[first].l || first - second,
  )) {
    for (const end = next + count; next < end; next++) cells[lot[next]] = ink;
  }
}

function* bid(
  cells: Int16Array,
  scene: Scene,
  chosen: readonly Ink[],
  stock: readonly number[],
  prices: Float64Array,
): Work<void> {
  const counts = countInks(cells, stock.length);
  const allowed = allowances(chosen, stock, counts);
  if (excessOver(allowed, counts) === 0) return;
  const auction: Auction = {
    scene,
    chosen,
    cells,
    counts,
    prices,
    lots: yield* lotsByInk(cells, scene),
    losses: new Map(),
  };
  const wholeLots = auction.lots
    .flat()
    .filter((lot) => lot.cells.length > 1)
    .map((lot) => lot.cells.slice());
  for (let raise = FIRST_RAISE; excessOver(allowed, counts) > 0; raise *= RAISE_GROWTH) {
    for (const { index } of chosen) {
      const excess = counts[index] - allowed[index];
      if (excess > 0) prices[index] += raise + (yield* evict(auction, index, excess));
    }
  }
  for (const lot of wholeLots) layInBands(cells, lot, scene.palette);
}

/**
 * Changes cells until they keep within stock, by auction: an ink that runs out grows dearer
 * until only the cells that need it most still want it. With too few pieces in all, every one is used.
 */
export function ration(
  cells: Int16Array,
  scene: Scene,
  chosen: readonly Ink[],
  stock: readonly number[],
  prices: Float64Array = new Float64Array(stock.length),
): Work<void> {
  return openEnded(bid(cells, scene, chosen, stock, prices));
}
