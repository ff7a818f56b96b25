/** The result is never negative. */
export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second);
}
