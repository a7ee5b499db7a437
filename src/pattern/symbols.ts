import { chartOf, type ColorCount } from './chart';
import { labDifference, toLab, type Lab } from './lab';
import { craftOf } from './material';
import type { Pattern } from './pattern';
import { SYMBOL_FAMILIES } from './symbol-families';

/** Colours closer than this (CIE94) can pass for each other on paper, so their symbols must not. */
export const SIMILAR_COLORS = 12;

/** Up to three plain characters stay legible in a cell. */
const FITS_IN_CELL = /^[!-~]{1,3}$/;

const KNOWN_SYMBOLS = new Set(SYMBOL_FAMILIES.join(''));
const PLAIN_CHARACTER = /^[!-~]$/;

interface Family {
  /** Clearest first. */
  free: string[];
  /** The colours that have one of its symbols. */
  holders: Lab[];
}

function nearestHolder({ holders }: Family, color: Lab): number {
  let nearest = Infinity;
  for (const holder of holders) nearest = Math.min(nearest, labDifference(holder, color));
  return nearest;
}

/** The first family in the queue that no similar colour uses; failing that, the least confusing one. */
function placeOfBestFamily(queue: readonly Family[], color: Lab): number {
  let best = 0;
  let bestDifference = -1;
  for (let place = 0; place < queue.length && bestDifference < SIMILAR_COLORS; place++) {
    const difference = nearestHolder(queue[place], color);
    if (difference > bestDifference) {
      best = place;
      bestDifference = difference;
    }
  }
  return best;
}

/** The families that have symbols left, least used first. */
function familyQueue(symbols: readonly string[], colors: Pattern['colors']): Family[] {
  const owners = new Map(symbols.map((symbol, index) => [symbol, colors[index]]));
  return SYMBOL_FAMILIES.map((members, rank) => ({
    rank,
    free: members.split('').filter((symbol) => !owners.has(symbol)),
    holders: members
      .split('')
      .flatMap((symbol) => owners.get(symbol) ?? [])
      .map(toLab),
  }))
    .filter(({ free }) => free.length > 0)
    .sort((first, second) => first.holders.length - second.holders.length || first.rank - second.rank);
}

/** Drops whatever a damaged file could hold: a repeated symbol, or one that the font may lack. */
function keptSymbols({ colors, symbols }: Pick<Pattern, 'colors' | 'symbols'>): string[] {
  const seen = new Set<string>();
  return colors.map((_, index) => {
    const symbol = symbols[index] ?? '';
    if (seen.has(symbol) || !(KNOWN_SYMBOLS.has(symbol) || PLAIN_CHARACTER.test(symbol))) return '';
    seen.add(symbol);
    return symbol;
  });
}

/** A symbol for each colour in use, by colour index. Those that the pattern already has are kept. */
export function assignSymbols(
  pattern: Pick<Pattern, 'cells' | 'colors' | 'symbols'>,
  chart: readonly ColorCount[] = chartOf(pattern),
): string[] {
  const symbols = keptSymbols(pattern);
  const missing = chart.filter(({ index }) => symbols[index] === '');
  if (missing.length === 0) return symbols;

  const queue = familyQueue(symbols, pattern.colors);
  for (const { index, color } of missing) {
    const lab = toLab(color);
    const [family] = queue.splice(placeOfBestFamily(queue, lab), 1);
    [symbols[index]] = family.free.splice(0, 1);
    family.holders.push(lab);
    if (family.free.length > 0) queue.push(family);
  }
  return symbols;
}

/** What a cell shows, by colour index: its code where every code in use fits, and otherwise its symbol. */
export function cellLabels(pattern: Pattern, chart: readonly ColorCount[] = chartOf(pattern)): string[] {
  const codesFit = chart.every(({ color }) => FITS_IN_CELL.test(color.code));
  if (!codesFit || craftOf(pattern.material).alwaysSymbols) return assignSymbols(pattern, chart);
  return pattern.colors.map(({ code }) => (FITS_IN_CELL.test(code) ? code : ''));
}
