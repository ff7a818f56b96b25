/** A copy of `fields` without those that are null, false or an empty array. */
export function omitUnsetFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== null && value !== false,
    ),
  );
}
