import type { GridSize } from './cells';
import type { Rect } from './geometry';

/** A block of cells, and its place among the other blocks counted from 0. */
export interface Tile extends Rect {
  across: number;
  down: number;
}

/** In reading order. Tiles on the right and bottom edges may be smaller. */
export function splitIntoTiles(size: GridSize, tile: GridSize): Tile[] {
  const tiles: Tile[] = [];
  for (let y = 0; y < size.rows; y += tile.rows) {
    for (let x = 0; x < size.columns; x += tile.columns) {
      tiles.push({
        x,
        y,
        width: Math.min(tile.columns, size.columns - x),
        height: Math.min(tile.rows, size.rows - y),
        across: x / tile.columns,
        down: y / tile.rows,
      });
    }
  }
  return tiles;
}
