import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { paced } from '../match/pacing';
import { importanceOf } from '../match/targets';
import { errorAround, SELF_OVERLAP } from './blurred-error';
import { put, rowStart, type Board } from './board';
import type { Option } from './options';

/** The terms on which cells choose in one pass over the board. */
export interface Pass {
  /** By target. */
  options: Option[][];
  /** The cost of a lone cell. */
  lone: number;
  /** By ink: a surcharge on scarce ones. */
  prices: Float64Array | null;
  /** By cell: those that keep the ink they have. */
  settled: Uint8Array | null;
}

/** Counts, for each ink around a place, the lone cells that taking it would spare: this one and its neighbours. */
function tallyCompany({ inks, friends, around, company }: Board, place: number): void {
  const own = inks[place];
  for (let side = 0; side < 8; side++) {
    const neighbor = place + around[side];
    const ink = inks[neighbor];
    if (ink === EMPTY) continue;
    const needsThisCell = friends[neighbor] === (ink === own ? 1 : 0);
    company[ink] = (company[ink] || 1) + (needsThisCell ? 1 : 0);
  }
}

export function bestOption(
  board: Board,
  place: number,
  target: number,
  { options, lone, prices }: Pass,
): Option {
  const { errors, company } = board;
  const choices = options[target];
  const count = choices.length;
  const row = board.stride * 3;
  const held = board.taken[place];
  // How the cost from afar changes with this cell's error, given all the others.
  const slope = 2 * SELF_OVERLAP;
  const l = slope * (errorAround(errors, place * 3, row) - (held ? held.l : 0)) - board.relief[place];
  const a = slope * (errorAround(errors, place * 3 + 1, row) - (held ? held.a : 0));
  const b = slope * (errorAround(errors, place * 3 + 2, row) - (held ? held.b : 0));
  const thrift = prices ? 1 / importanceOf(board.scene.targets[target]) : 0;
  if (lone > 0) {
    for (let index = 0; index < count; index++) company[choices[index].ink] = 0;
    tallyCompany(board, place);
  }
  let best = choices[0];
  let least = Infinity;
  for (let index = 0; index < count; index++) {
    const option = choices[index];
    let cost = option.cost + l * option.l + a * option.a + b * option.b - lone * company[option.ink];
    if (prices) cost += thrift * prices[option.ink];
    if (cost < least) {
      least = cost;
      best = option;
    }
  }
  return best;
}

/** Gives each cell of a row the ink that most lowers the cost of the whole: direct binary search, in colour. */
export function sweepRow(board: Board, y: number, pass: Pass): void {
  const { width, taken } = board;
  const { targetOf } = board.scene;
  const { settled } = pass;
  for (let cell = y * width, end = cell + width, place = rowStart(board, y); cell < end; cell++, place++) {
    const target = targetOf[cell];
    if (target === EMPTY || (settled && settled[cell] && board.friends[place] > 0)) continue;
    const best = bestOption(board, place, target, pass);
    if (best !== taken[place]) put(board, place, best);
  }
}

export const SWEEP_EFFORT_PER_CELL = 3;

export function sweep(board: Board, pass: Pass): Work<void> {
  return paced(board.height, board.width * SWEEP_EFFORT_PER_CELL, (y) => sweepRow(board, y, pass));
}
