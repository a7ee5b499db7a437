import type { Noun } from './crafts';

export const COLORS: Noun = ['colour', 'colours'];

/** Written by hand because `toLocaleString` crosses into native code on Hermes, once for every row of a chart. */
export function withThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, [one, many]: Noun): string {
  return `${withThousands(count)} ${count === 1 ? one : many}`;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts code points, so that a cut never splits a character. */
export function shortened(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

export function onOneLine(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
}
