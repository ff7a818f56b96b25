import type { ConstantName, RelationOperator, Sign } from '../expression/expression';

export const SIGN_WORDS: Record<Sign, string> = {
  '+': 'plus',
  '-': 'minus',
  '±': 'plus or minus',
  '∓': 'minus or plus',
};

export const RELATION_WORDS: Record<RelationOperator, string> = {
  '=': 'equals',
  '!=': 'is not equal to',
  '<': 'is less than',
  '<=': 'is less than or equal to',
  '>': 'is greater than',
  '>=': 'is greater than or equal to',
};

export const TYPED_SIGN_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    ...SIGN_WORDS,
    ...RELATION_WORDS,
    '*': 'times',
    '(': 'open bracket',
    ')': 'close bracket',
    ',': 'comma',
  }),
);

export const CONSTANT_WORDS: Record<ConstantName, string> = {
  pi: 'pi',
  e: 'e',
  i: 'i',
  oo: 'infinity',
  zoo: 'complex infinity',
  nan: 'undefined',
  EulerGamma: 'Euler’s constant',
  GoldenRatio: 'the golden ratio',
  TribonacciConstant: 'the tribonacci constant',
  Catalan: 'Catalan’s constant',
  True: 'true',
  False: 'false',
  None: 'none',
  EmptySet: 'the empty set',
  UniversalSet: 'the universal set',
  Naturals: 'the natural numbers',
  Naturals0: 'the natural numbers with 0',
  Integers: 'the integers',
  Rationals: 'the rational numbers',
  Reals: 'the real numbers',
  Complexes: 'the complex numbers',
};

const TRIGONOMETRIC_WORDS = {
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  cot: 'cotangent',
  sec: 'secant',
  csc: 'cosecant',
};

/** What comes before "of" and the arguments. */
export const FUNCTION_WORDS: ReadonlyMap<string, string> = new Map([
  ...Object.entries(TRIGONOMETRIC_WORDS).flatMap(([name, word]): [string, string][] => [
    [name, word],
    [`a${name}`, `inverse ${word}`],
    [`${name}h`, `hyperbolic ${word}`],
    [`a${name}h`, `inverse hyperbolic ${word}`],
  ]),
  ['log', 'natural log'],
  ['Heaviside', 'the unit step'],
  ['LaplaceTransform', 'the Laplace transform'],
  ['exp', 'the exponential'],
  ['sqrt', 'the square root'],
  ['cbrt', 'the cube root'],
  ['Abs', 'the absolute value'],
  ['re', 'the real part'],
  ['im', 'the imaginary part'],
  ['conjugate', 'the conjugate'],
  ['det', 'the determinant'],
  ['Determinant', 'the determinant'],
  ['inv', 'the inverse'],
  ['Max', 'the maximum'],
  ['Min', 'the minimum'],
  ['FiniteSet', 'the set'],
  ['Order', 'terms of the order'],
]);
