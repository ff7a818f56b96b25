/** The rows of a table whose `entries` are in row-major order. */
export function splitIntoRows<Entry>(entries: readonly Entry[], columnCount: number): Entry[][] {
  return Array.from({ length: entries.length / columnCount }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
