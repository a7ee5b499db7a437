import { countCells, EMPTY, type Cells } from '../cells';
import type { Rgb } from '../color';
import { labDifference, toLab } from '../lab';
import { repaint } from './paint';
import { neighborsOf } from './regions';

/** How much colour difference each neighbour of a candidate makes up for, so that no new lone cells appear. */
const NEIGHBOR_PULL = 0.75;

export interface Alternative {
  index: number;
  difference: number;
}

/** The other colours, nearest first. */
export function alternativesTo(colors: readonly Rgb[], original: number): Alternative[] {
  const target = toLab(colors[original]);
  return colors
    .map((color, index) => ({ index, difference: labDifference(target, toLab(color)) }))
    .filter(({ index }) => index !== original)
    .sort((first, second) => first.difference - second.difference || first.index - second.index);
}

/** Hands a colour's cells to the best of the colours still in use, or empties them if there is none. */
export function removeColor(cells: Cells, colors: readonly Rgb[], removed: number): Cells {
  const counts = countCells(cells, colors.length);
  const inUse = alternativesTo(colors, removed).filter(({ index }) => counts[index] > 0);
  const candidates = inUse.filter(({ difference }) => difference <= inUse[0].difference + 8 * NEIGHBOR_PULL);
  return repaint(cells, (cell, x, y) => {
    if (cell !== removed) return cell;
    const neighbors = neighborsOf(cells, x, y);
    let best = EMPTY;
    let lowestCost = Infinity;
    for (const { index, difference } of candidates) {
      const cost = difference - NEIGHBOR_PULL * neighbors.filter((neighbor) => neighbor === index).length;
      if (cost < lowestCost) [best, lowestCost] = [index, cost];
    }
    return best;
  });
}
