/** Deep equality for plain data. Numbers that differ only by rounding count as the same. */
export function isSameData(first: unknown, second: unknown): boolean {
  if (typeof first === 'number' && typeof second === 'number') return Math.abs(first - second) < 1e-9;
  if (first === second || !first || !second || typeof first !== 'object' || typeof second !== 'object')
    return first === second;
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) => isSameData(value, Reflect.get(second, key)))
  );
}
