import { EMPTY, type Cells } from '../cells';
import type { Point } from '../geometry';
import { repaint } from './paint';
import { flatten, forEachSide, pointAt, regionFrom, type FlatGrid } from './regions';

/** Beads fuse only side by side, so two that touch at a corner belong to different pieces. */
function piecesOf(grid: FlatGrid): number[][] {
  const seen = new Uint8Array(grid.values.length);
  const pieces: number[][] = [];
  grid.values.forEach((value, place) => {
    if (value !== EMPTY && !seen[place])
      pieces.push(regionFrom(grid, place, (other) => other !== EMPTY, seen));
  });
  return pieces;
}

/** Every piece but the largest: what would fall off after ironing. */
export function loosePieces(cells: Cells): Point[][] {
  if (!cells.some((row) => row.includes(EMPTY))) return [];
  const grid = flatten(cells);
  const bySize = piecesOf(grid).sort((first, second) => second.length - first.length);
  return bySize.slice(1).map((piece) => piece.map((place) => pointAt(grid, place)));
}

/** For each empty cell, its nearest piece and the way there. */
function growPieces(
  grid: FlatGrid,
  pieces: number[][],
): Record<'piece' | 'distance' | 'towards', Int32Array> {
  const piece = new Int32Array(grid.values.length).fill(-1);
  const distance = new Int32Array(grid.values.length);
  const towards = new Int32Array(grid.values.length);
  pieces.forEach((places, index) => places.forEach((place) => (piece[place] = index)));
  const frontier = pieces.flat();
  for (const place of frontier) {
    forEachSide(grid, place, (side) => {
      if (piece[side] >= 0) return;
      piece[side] = piece[place];
      distance[side] = distance[place] + 1;
      towards[side] = place;
      frontier.push(side);
    });
  }
  return { piece, distance, towards };
}

/** Joins all pieces with the shortest bridges (Kruskal), each half in the colour of the bead it starts from. */
export function connectPieces(cells: Cells): Cells {
  const grid = flatten(cells);
  const pieces = piecesOf(grid);
  const { piece, distance, towards } = growPieces(grid, pieces);

  const bridges: { ends: number[]; length: number }[] = [];
  piece.forEach((own, place) => {
    forEachSide(grid, place, (side) => {
      if (piece[side] > own) bridges.push({ ends: [place, side], length: distance[place] + distance[side] });
    });
  });

  const joinedTo = pieces.map((_, index) => index);
  const groupOf = (index: number): number => {
    while (joinedTo[index] !== index) index = joinedTo[index] = joinedTo[joinedTo[index]];
    return index;
  };
  const lay = (place: number): number =>
    distance[place] === 0 ? grid.values[place] : (grid.values[place] = lay(towards[place]));

  for (const { ends } of bridges.sort((first, second) => first.length - second.length)) {
    const [first, second] = ends.map((place) => groupOf(piece[place]));
    if (first === second) continue;
    joinedTo[first] = second;
    ends.forEach(lay);
  }
  return repaint(cells, (_, x, y) => grid.values[y * grid.columns + x]);
}
