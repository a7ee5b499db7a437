/** Remembers a result for each row. Edits share untouched rows, so only changed ones are worked out again. */
export function cachedByRow<Result>(compute: (row: number[]) => Result): (row: number[]) => Result {
  const results = new WeakMap<number[], Result>();
  return (row) => {
    let result = results.get(row);
    if (result === undefined) {
      result = compute(row);
      results.set(row, result);
    }
    return result;
  };
}
