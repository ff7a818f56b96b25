type Arity = readonly [minimum: number, maximum: number];

function assignArity(names: string, arity: Arity): [string, Arity][] {
  return names
    .trim()
    .split(/\s+/)
    .map((name) => [name, arity]);
}

/** Functions of numbers, whose arguments are operands and never relations. */
const NUMERIC_ARITIES: ReadonlyMap<string, Arity> = new Map([
  ...assignArity(
    `sin cos tan cot sec csc asin acos atan acot asec acsc sinh cosh tanh coth sech csch asinh acosh
     atanh acoth asech acsch exp sqrt cbrt Abs sign floor ceiling factorial factorial2 gamma erf re
     im arg conjugate`,
    [1, 1],
  ),
  ...assignArity('log', [1, 2]),
  ...assignArity('binomial atan2 Mod', [2, 2]),
  ...assignArity('root', [2, 3]),
]);

const OTHER_ARITIES: ReadonlyMap<string, Arity> = new Map([
  ...assignArity('Determinant Trace Transpose Inverse Not', [1, 1]),
  ...assignArity('Lambda', [2, 2]),
  ...assignArity('Subs', [3, 3]),
  ...assignArity('Interval', [2, 4]),
  ...assignArity('Limit limit', [3, 4]),
  ...assignArity('Integral integrate Derivative diff Piecewise Max Min', [1, Infinity]),
  ...assignArity('Sum summation Product product', [2, Infinity]),
]);

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four'];

export function isNumericFunction(name: string): boolean {
  return NUMERIC_ARITIES.has(name);
}

export function hasKnownArity(name: string): boolean {
  return NUMERIC_ARITIES.has(name) || OTHER_ARITIES.has(name);
}

function getArity(name: string): Arity {
  return NUMERIC_ARITIES.get(name) ?? OTHER_ARITIES.get(name) ?? [0, Infinity];
}

export function getMinimumArity(name: string): number {
  return getArity(name)[0];
}

function describeArity([minimum, maximum]: Arity): string {
  const noun = (maximum === Infinity ? minimum : maximum) === 1 ? 'argument' : 'arguments';
  if (minimum === maximum) return `${COUNT_WORDS[minimum]} ${noun}`;
  if (maximum === Infinity) return `at least ${COUNT_WORDS[minimum]} ${noun}`;
  const conjunction = maximum === minimum + 1 ? 'or' : 'to';
  return `${COUNT_WORDS[minimum]} ${conjunction} ${COUNT_WORDS[maximum]} ${noun}`;
}

/** Checks the functions that have a notation. SymPy checks the others when they are evaluated. */
export function findArityError(name: string, argumentCount: number): string | null {
  const arity = getArity(name);
  if (argumentCount >= arity[0] && argumentCount <= arity[1]) return null;
  return `${name} takes ${describeArity(arity)}`;
}
