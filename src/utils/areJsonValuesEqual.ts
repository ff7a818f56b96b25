function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares in depth. The order of keys does not count, and a missing field equals `undefined`. */
export function areJsonValuesEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  return Object.keys({ ...first, ...second }).every((key) =>
    areJsonValuesEqual(first[key], second[key]),
  );
}
