import { EMPTY } from '../../pattern/cells';
import type { Size } from '../../pattern/geometry';
import type { Scene } from '../match/targets';
import { addError, BLUR_REACH } from './blurred-error';
import type { Option } from './options';

/** The pattern being worked on. Arrays by place have an empty margin, so that no loop checks for edges. */
export interface Board extends Size {
  scene: Scene;
  /** Places from one row to the next. */
  stride: number;
  /** Steps from a place to its eight neighbours, the four at its sides first. */
  around: number[];
  /** By place: the ink, the option that it came from, and how many neighbours share it. */
  inks: Int16Array;
  taken: (Option | null)[];
  friends: Uint8Array;
  errors: Float32Array;
  /** By place: a reward for being lighter where the picture is, so that dithering follows its features. */
  relief: Float32Array;
  /** Cells of each ink. */
  counts: Int32Array;
  /** By ink: room for a sweep to count in. */
  company: Uint8Array;
}

export function rowStart({ stride }: Board, y: number): number {
  return (y + BLUR_REACH) * stride + BLUR_REACH;
}

export function emptyBoard({ width, height }: Size, scene: Scene): Board {
  const stride = width + 2 * BLUR_REACH;
  const places = stride * (height + 2 * BLUR_REACH);
  return {
    width,
    height,
    scene,
    stride,
    around: [-1, -stride, 1, stride, -stride - 1, -stride + 1, stride - 1, stride + 1],
    inks: new Int16Array(places).fill(EMPTY),
    taken: new Array<Option | null>(places).fill(null),
    friends: new Uint8Array(places),
    errors: new Float32Array(places * 3),
    relief: new Float32Array(places),
    counts: new Int32Array(scene.palette.length),
    company: new Uint8Array(scene.palette.length),
  };
}

/** Gives a place an option, keeping errors, counts and friends up to date. */
export function put(
  { inks, taken, friends, errors, counts, around }: Board,
  place: number,
  option: Option,
): void {
  const old = taken[place];
  const { ink } = option;
  taken[place] = option;
  if (old?.ink === ink) return;
  if (old) {
    addError(errors, place, option.l - old.l, option.a - old.a, option.b - old.b);
    counts[old.ink]--;
  } else addError(errors, place, option.l, option.a, option.b);
  let shared = 0;
  for (let side = 0; side < 8; side++) {
    const neighbor = place + around[side];
    const theirs = inks[neighbor];
    if (theirs === ink) {
      friends[neighbor]++;
      shared++;
    } else if (old && theirs === old.ink) friends[neighbor]--;
  }
  friends[place] = shared;
  inks[place] = ink;
  counts[ink]++;
}

export function cellsOf(board: Board): Int16Array {
  const { width, height, inks } = board;
  const cells = new Int16Array(width * height);
  for (let y = 0; y < height; y++)
    cells.set(inks.subarray(rowStart(board, y), rowStart(board, y) + width), y * width);
  return cells;
}
