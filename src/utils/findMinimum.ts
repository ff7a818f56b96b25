/** The first item with the lowest cost, or undefined if `items` is empty. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let minimum: Item | undefined;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) [minimum, minimumCost] = [item, cost];
  }
  return minimum;
}
