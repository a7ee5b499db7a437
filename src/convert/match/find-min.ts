/** The item with the lowest cost. A tie goes to the earlier item. */
export function findMinBy<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  let best = items[0];
  let minCost = Infinity;
  for (let index = 0; index < items.length; index++) {
    const cost = getCost(items[index]);
    if (cost >= minCost) continue;
    best = items[index];
    minCost = cost;
  }
  return best;
}
