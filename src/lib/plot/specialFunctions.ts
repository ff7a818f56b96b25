const STIRLING_MINIMUM = 20;
const MAX_FINITE_GAMMA_ARGUMENT = 171.62;
/** Up to here a binomial coefficient is a product, which is exact for small integers. */
const MAX_BINOMIAL_FACTOR_COUNT = 100;
/** `erf` is summed as a series up to here, and `erfc` as a continued fraction beyond. */
const ERF_SERIES_LIMIT = 2;
const ERFC_FRACTION_DEPTH = 60;

/** The logarithm of |Γ(x)|, which is finite long after Γ overflows. Infinity at a pole. */
function computeLogGamma(x: number): number {
  if (x <= 0) {
    if (Number.isInteger(x)) return Infinity;
    return Math.log(Math.PI / Math.abs(Math.sin(Math.PI * x))) - computeLogGamma(1 - x);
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
  return logarithm + Math.log(Math.sqrt(2 * Math.PI) / divisor);
}

function getGammaSign(x: number): number {
  return x < 0 && Math.floor(x) % 2 !== 0 ? -1 : 1;
}

export function computeGamma(x: number): number {
  if (x > MAX_FINITE_GAMMA_ARGUMENT) return Infinity;
  const value = getGammaSign(x) * Math.exp(computeLogGamma(x));
  if (!Number.isInteger(x)) return value;
  return x > 0 ? Math.round(value) : NaN;
}

export function computeBinomial(n: number, k: number): number {
  if (Number.isInteger(k) && k <= MAX_BINOMIAL_FACTOR_COUNT) {
    let value = k < 0 ? 0 : 1;
    for (let index = 1; index <= k && value !== 0; index += 1)
      value = (value * (n - index + 1)) / index;
    return value;
  }
  // The poles of Γ(n + 1) and Γ(n − k + 1) cancel.
  if (Number.isInteger(k) && Number.isInteger(n) && n < 0) {
    return (-1) ** k * computeBinomial(k - n - 1, -n - 1);
  }
  const sign = getGammaSign(n + 1) * getGammaSign(k + 1) * getGammaSign(n - k + 1);
  return (
    sign * Math.exp(computeLogGamma(n + 1) - computeLogGamma(k + 1) - computeLogGamma(n - k + 1))
  );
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
