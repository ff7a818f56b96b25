/**
 * What the app knows about functions, under SymPy's names. A function without an entry takes any
 * arguments, binds nothing and gives a scalar; SymPy checks its arguments when it is evaluated.
 */

export type Arity = readonly [minimum: number, maximum: number];

/**
 * Where a call declares its variables. `integral`, `series` and `derivative` list them after the
 * body, `point` has them as its second argument, and `signature` as its first.
 */
export type BinderKind = 'integral' | 'series' | 'derivative' | 'point' | 'signature';

/** `operand` is the type of the first argument. `other` is a set, a statement or a mapping. */
export type ResultType = 'scalar' | 'matrix' | 'array' | 'other' | 'operand';

export interface FunctionDefinition {
  readonly arity?: Arity;
  readonly binder?: BinderKind;
  readonly result?: ResultType;
  /** Its arguments are operands, and never relations or lists. */
  readonly isNumeric?: boolean;
  /** Its value is true or false, so it can be part of a system or a disjunction. */
  readonly isCondition?: boolean;
  /** The lower-case names under which people also apply it without brackets: `sin x`, `lnx`. */
  readonly words?: readonly string[];
  /** Lower-case names from calculators, spreadsheets and other languages, before a bracket. */
  readonly aliases?: readonly string[];
}

type Entry = readonly [name: string, definition: FunctionDefinition];

function defineAll(names: string, definition: FunctionDefinition): Entry[] {
  return names
    .trim()
    .split(/\s+/)
    .map((name) => [name, definition]);
}

const UNARY = { arity: [1, 1], isNumeric: true } as const;
const BINARY = { arity: [2, 2], isNumeric: true } as const;
const INTEGRAL = { arity: [1, Infinity], binder: 'integral', result: 'operand' } as const;
const DERIVATIVE = { ...INTEGRAL, binder: 'derivative' } as const;
const SERIES = { arity: [2, Infinity], binder: 'series' } as const;
const LIMIT = { arity: [3, 4], binder: 'point' } as const;

/** The entries of `sin` and `asin`, with their words beside `sin`, `asin` and `arcsin`. */
function defineTrigonometric(
  name: string,
  words: string[] = [],
  inverseWords: string[] = [],
): Entry[] {
  return [
    [name, { ...UNARY, words: [name, ...words] }],
    [`a${name}`, { ...UNARY, words: [`a${name}`, `arc${name}`, ...inverseWords] }],
  ];
}

const ENTRIES: readonly Entry[] = [
  ...['sin', 'cos', 'sec'].flatMap((name) => defineTrigonometric(name)),
  ...defineTrigonometric('tan', [], ['arctg']),
  ...defineTrigonometric('cot', ['cotan']),
  ...defineTrigonometric('csc', ['cosec'], ['arccosec']),
  ...['sinh', 'cosh', 'tanh', 'coth', 'sech'].flatMap((name) =>
    defineTrigonometric(name, [], [`ar${name}`]),
  ),
  ...defineTrigonometric('csch', ['cosech'], ['arcsch']),
  ['sqrt', { ...UNARY, words: ['sqrt'], aliases: ['squareroot'] }],
  ['cbrt', { ...UNARY, words: ['cbrt'], aliases: ['cuberoot'] }],
  ['exp', { ...UNARY, result: 'operand', words: ['exp'] }],
  ['log', { ...UNARY, arity: [1, 2], words: ['log', 'ln'], aliases: ['loge', 'logbase'] }],
  ['Abs', { ...UNARY, words: ['abs'], aliases: ['fabs'] }],
  ['sign', { ...UNARY, words: ['sgn'] }],
  ...defineAll('floor factorial2 gamma erf re im arg', UNARY),
  ['ceiling', { ...UNARY, aliases: ['ceil'] }],
  ['factorial', { ...UNARY, aliases: ['fact'] }],
  ['conjugate', { ...UNARY, result: 'operand', aliases: ['conj'] }],
  ['binomial', { ...BINARY, aliases: ['ncr', 'comb', 'binom', 'choose', 'nchoosek'] }],
  ['atan2', { ...BINARY, aliases: ['arctan2'] }],
  ['Mod', { ...BINARY, aliases: ['mod'] }],
  ['root', { ...BINARY, arity: [2, 3], aliases: ['nthroot'] }],
  ['FallingFactorial', { aliases: ['npr', 'perm'] }],
  ['Pow', { aliases: ['pow', 'power'] }],
  ['gcd', { aliases: ['hcf', 'gcf'] }],
  ['Max', { arity: [1, Infinity], aliases: ['max'] }],
  ['Min', { arity: [1, Infinity], aliases: ['min'] }],
  ['Piecewise', { arity: [1, Infinity], aliases: ['piecewise'] }],
  ...defineAll('expand simplify', { result: 'operand' }),

  ['Integral', { ...INTEGRAL, aliases: ['int', 'integral', 'fnint'] }],
  ['integrate', INTEGRAL],
  ['Derivative', { ...DERIVATIVE, aliases: ['derivative'] }],
  ['diff', DERIVATIVE],
  ['Sum', { ...SERIES, result: 'operand', aliases: ['sum'] }],
  ['summation', { ...SERIES, result: 'operand' }],
  ...defineAll('Product product', SERIES),
  ['Limit', { ...LIMIT, aliases: ['lim'] }],
  ['limit', LIMIT],
  ['Subs', { arity: [3, 3], binder: 'point' }],
  ...defineAll(
    `LaplaceTransform laplace_transform inverse_laplace_transform fourier_transform
     inverse_fourier_transform`,
    { binder: 'point' },
  ),
  ['Lambda', { arity: [2, 2], binder: 'signature', result: 'other' }],

  ['ConditionSet', { binder: 'signature', result: 'other' }],
  ['Interval', { arity: [2, 4], result: 'other' }],
  ...defineAll('FiniteSet Union Intersection Complement ProductSet ImageSet Range Dict', {
    result: 'other',
  }),
  ...defineAll('And Or Xor Implies Equivalent Contains', { result: 'other', isCondition: true }),
  ['Not', { arity: [1, 1], result: 'other', isCondition: true }],

  ['det', { words: ['det'], aliases: ['determinant'] }],
  ['eigenvals', { aliases: ['eigenvalues'] }],
  ['eigenvects', { aliases: ['eigenvectors'] }],
  ['trace', { aliases: ['tr'] }],
  ...defineAll('Determinant Trace', { arity: [1, 1] }),
  ...defineAll('Transpose Inverse', { arity: [1, 1], result: 'matrix' }),
  ['Matrix', { result: 'matrix', aliases: ['matrix'] }],
  ['inv', { result: 'matrix', aliases: ['inverse'] }],
  ...defineAll(
    `Identity ZeroMatrix OneMatrix Adjoint BlockMatrix HadamardProduct KroneckerProduct MatMul MatAdd
     MatPow tomatrix eye zeros ones diag hessian jacobian pinv transpose adjugate adjoint cross
     rot_axis1 rot_axis2 rot_axis3`,
    { result: 'matrix' },
  ),
  ['Array', { result: 'array', aliases: ['array'] }],
  ...defineAll('tensorproduct permutedims derive_by_array', { result: 'array' }),
];

export const FUNCTION_TABLE: ReadonlyMap<string, FunctionDefinition> = new Map(ENTRIES);

const NO_DEFINITION: FunctionDefinition = {};

export function getFunctionDefinition(name: string): FunctionDefinition {
  return FUNCTION_TABLE.get(name) ?? NO_DEFINITION;
}
