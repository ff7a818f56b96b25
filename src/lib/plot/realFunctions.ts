import type { ConstantName } from '../expression/expression';
import { computeBinomial, computeErf, computeErfc, computeGamma } from './specialFunctions';

/** Returns NaN, or an infinity, where the value is undefined or not real. */
export type RealFunction = (x: number) => number;

/** A sum this small, relative to its terms, is the rounding error of an exact zero. */
const CANCELLATION_TOLERANCE = 32 * Number.EPSILON;

/** Returns 0 if `total` is only rounding error. `magnitude` is the sum of the terms' absolute values. */
export function removeRoundingError(total: number, magnitude: number): number {
  return Math.abs(total) < CANCELLATION_TOLERANCE * magnitude ? 0 : total;
}

export function subtractFunctions(first: RealFunction, second: RealFunction): RealFunction {
  return (x) => {
    const minuend = first(x);
    const subtrahend = second(x);
    return removeRoundingError(minuend - subtrahend, Math.abs(minuend) + Math.abs(subtrahend));
  };
}

/** Division by zero gives NaN, since an infinity would turn into 0 in an enclosing quotient. */
export function computeQuotient(numerator: number, denominator: number): number {
  return denominator === 0 ? NaN : numerator / denominator;
}

/** The principal value, which is not real for a negative base and a fractional exponent. */
export function computePower(base: number, exponent: number): number {
  return Number.isNaN(base) || (base === 0 && exponent < 0) ? NaN : base ** exponent;
}

function computeRoot(radicand: number, degree: number): number {
  const isOdd = degree > 0 && degree % 2 === 1;
  return isOdd && radicand < 0
    ? -computeRoot(-radicand, degree)
    : computePower(radicand, computeQuotient(1, degree));
}

function computeLogarithm(x: number): number {
  return x > 0 ? Math.log(x) : NaN;
}

export const CONSTANT_VALUES: Partial<Record<ConstantName, number>> = {
  pi: Math.PI,
  e: Math.E,
  oo: Infinity,
  EulerGamma: 0.5772156649015329,
  GoldenRatio: (1 + Math.sqrt(5)) / 2,
  TribonacciConstant: 1.839286755214161,
  Catalan: 0.915965594177219,
};

/** By SymPy's names, and with SymPy's branches. */
export const UNARY_FUNCTIONS: ReadonlyMap<string, RealFunction> = new Map<string, RealFunction>([
  ['sin', Math.sin],
  ['cos', Math.cos],
  ['tan', Math.tan],
  ['cot', (x) => computeQuotient(1, Math.tan(x))],
  ['sec', (x) => computeQuotient(1, Math.cos(x))],
  ['csc', (x) => computeQuotient(1, Math.sin(x))],
  ['asin', Math.asin],
  ['acos', Math.acos],
  ['atan', Math.atan],
  ['acot', (x) => (x === 0 ? Math.PI / 2 : Math.atan(1 / x))],
  ['asec', (x) => Math.acos(1 / x)],
  ['acsc', (x) => Math.asin(1 / x)],
  ['sinh', Math.sinh],
  ['cosh', Math.cosh],
  ['tanh', Math.tanh],
  ['coth', (x) => computeQuotient(1, Math.tanh(x))],
  ['sech', (x) => 1 / Math.cosh(x)],
  ['csch', (x) => computeQuotient(1, Math.sinh(x))],
  ['asinh', Math.asinh],
  ['acosh', Math.acosh],
  ['atanh', Math.atanh],
  ['acoth', (x) => Math.atanh(1 / x)],
  ['asech', (x) => Math.acosh(1 / x)],
  ['acsch', (x) => Math.asinh(1 / x)],
  ['exp', Math.exp],
  ['log', computeLogarithm],
  ['sqrt', Math.sqrt],
  ['cbrt', Math.cbrt],
  ['Abs', Math.abs],
  ['sign', Math.sign],
  ['floor', Math.floor],
  ['ceiling', Math.ceil],
  ['frac', (x) => x - Math.floor(x)],
  ['Heaviside', (x) => (Math.sign(x) + 1) / 2],
  ['sinc', (x) => (x === 0 ? 1 : Math.sin(x) / x)],
  ['gamma', computeGamma],
  ['factorial', (x) => computeGamma(x + 1)],
  ['erf', computeErf],
  ['erfc', computeErfc],
]);

type BinaryFunction = (first: number, second: number) => number;

export const BINARY_FUNCTIONS: ReadonlyMap<string, BinaryFunction> = new Map<
  string,
  BinaryFunction
>([
  ['log', (x, base) => computeQuotient(computeLogarithm(x), computeLogarithm(base))],
  ['root', computeRoot],
  ['real_root', computeRoot],
  ['Rational', computeQuotient],
  ['atan2', Math.atan2],
  ['Mod', (x, modulus) => x - modulus * Math.floor(x / modulus)],
  ['binomial', computeBinomial],
]);
