const STIRLING_MINIMUM = 20;
const MAX_FINITE_GAMMA_ARGUMENT = 171.62;
/** `erf` is summed as a series up to here, and `erfc` as a continued fraction beyond. */
const ERF_SERIES_LIMIT = 2;
const ERFC_FRACTION_DEPTH = 60;

export function computeGamma(x: number): number {
  if (x > MAX_FINITE_GAMMA_ARGUMENT) return Infinity;
  if (x <= 0) {
    return Number.isInteger(x) ? NaN : Math.PI / (Math.sin(Math.PI * x) * computeGamma(1 - x));
  }
  // Γ(x) = Γ(x + 1)/x moves the argument to where Stirling's series is accurate.
  let shifted = x;
  let divisor = 1;
  for (; shifted < STIRLING_MINIMUM; shifted += 1) divisor *= shifted;
  const series =
    1 / (12 * shifted) -
    1 / (360 * shifted ** 3) +
    1 / (1260 * shifted ** 5) -
    1 / (1680 * shifted ** 7);
  const logarithm = (shifted - 0.5) * Math.log(shifted) - shifted + series;
  const value = (Math.sqrt(2 * Math.PI) * Math.exp(logarithm)) / divisor;
  return Number.isInteger(x) ? Math.round(value) : value;
}

export function computeBinomial(n: number, k: number): number {
  if (!Number.isInteger(k)) {
    return computeGamma(n + 1) / (computeGamma(k + 1) * computeGamma(n - k + 1));
  }
  let value = k < 0 ? 0 : 1;
  for (let index = 1; index <= k && value !== 0 && Number.isFinite(value); index += 1) {
    value = (value * (n - index + 1)) / index;
  }
  return value;
}

export function computeErf(x: number): number {
  if (Math.abs(x) > ERF_SERIES_LIMIT) return Math.sign(x) * (1 - computeErfc(Math.abs(x)));
  let total = x;
  for (let term = x, index = 1; Math.abs(term) > Number.EPSILON * Math.abs(total); index += 1) {
    term *= (2 * x * x) / (2 * index + 1);
    total += term;
  }
  return (2 / Math.sqrt(Math.PI)) * Math.exp(-x * x) * total;
}

export function computeErfc(x: number): number {
  if (x <= ERF_SERIES_LIMIT || Number.isNaN(x)) return 1 - computeErf(x);
  let denominator = x;
  for (let depth = ERFC_FRACTION_DEPTH; depth > 0; depth -= 1) {
    denominator = x + depth / 2 / denominator;
  }
  return Math.exp(-x * x) / (Math.sqrt(Math.PI) * denominator);
}
