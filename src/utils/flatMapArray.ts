/**
 * `items.flatMap(getParts)` for hot loops. The built-in looks up every element as a property, which
 * takes several times as long.
 */
export function flatMapArray<Item, Part>(
  items: readonly Item[],
  getParts: (item: Item, index: number) => readonly Part[],
): Part[] {
  const parts: Part[] = [];
  items.forEach((item, index) => {
    for (const part of getParts(item, index)) parts.push(part);
  });
  return parts;
}
