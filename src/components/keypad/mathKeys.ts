import {
  createOperatorKey,
  createPostfixKey,
  createPowerKey,
  createTemplateKey,
  isDigitKey,
  type KeyDefinition,
} from './keyDefinition';

// Lists of keys are in reading order, and fill the keypad's four rows up to its Done key.

function createDigitKeys(digits: string): KeyDefinition[] {
  return [...digits].map((digit) => createTemplateKey(digit, digit, { text: digit }));
}

function createFunctionKey(label: string, name: string, faceText = name): KeyDefinition {
  return createTemplateKey(label, `${name}(□)`, { text: faceText });
}

const PLUS_KEY = createOperatorKey('Plus', '+');
const MINUS_KEY = createOperatorKey('Minus', '-', '−');
const TIMES_KEY = createOperatorKey('Times', '*', '×');
const DECIMAL_POINT_KEY = createTemplateKey('Decimal point', '.', { text: '.' });
const COMMA_KEY: KeyDefinition = {
  label: 'Comma',
  face: { text: ',' },
  command: { kind: 'text', text: ',' },
};

export const MATH_ROW_KEYS: readonly KeyDefinition[] = [
  createPowerKey('Exponent', '□', { text: '^' }),
  { label: 'Fraction', face: { text: '/' }, command: { kind: 'fraction' } },
  { label: 'Open bracket', face: { text: '(' }, command: { kind: 'openBracket' } },
  { label: 'Close bracket', face: { text: ')' }, command: { kind: 'closeBracket' } },
  createOperatorKey('Equals sign', '='),
  createFunctionKey('Square root', 'sqrt', '√'),
  createTemplateKey('Integral sign', 'Integral(□, x)', { text: '∫' }),
  createTemplateKey('pi', 'π', { source: 'pi' }),
  createTemplateKey('theta', 'θ', { source: 'theta' }),
];

export const NUMBER_KEYS: readonly KeyDefinition[] = [
  createTemplateKey('x', 'x'),
  createTemplateKey('y', 'y'),
  ...createDigitKeys('789'),
  TIMES_KEY,

  createPowerKey('Squared', '2', { source: '□**2' }),
  createTemplateKey('Absolute value', 'Abs(□)'),
  ...createDigitKeys('456'),
  MINUS_KEY,

  createOperatorKey('Less than', '<'),
  createOperatorKey('Greater than', '>'),
  ...createDigitKeys('123'),
  PLUS_KEY,

  createPostfixKey('Degree sign', '°'),
  createPostfixKey('Percent', '%'),
  ...createDigitKeys('0'),
  DECIMAL_POINT_KEY,
  COMMA_KEY,
];

export function isNumeralKey(key: KeyDefinition): boolean {
  return isDigitKey(key) || key === DECIMAL_POINT_KEY || key === COMMA_KEY;
}

const OPERATOR_KEYS = [PLUS_KEY, MINUS_KEY, TIMES_KEY];

/** The same keys for two rows, with the digits in one row as on a keyboard. */
export const WIDE_NUMBER_KEYS: readonly KeyDefinition[] = [
  ...createDigitKeys('1234567890'),
  DECIMAL_POINT_KEY,
  COMMA_KEY,
  ...NUMBER_KEYS.filter((key) => !isNumeralKey(key) && !OPERATOR_KEYS.includes(key)),
  ...OPERATOR_KEYS,
];

export const FUNCTION_KEYS: readonly KeyDefinition[] = [
  createFunctionKey('Sine', 'sin'),
  createFunctionKey('Cosine', 'cos'),
  createFunctionKey('Tangent', 'tan'),
  createFunctionKey('Natural logarithm', 'ln'),
  createTemplateKey('Logarithm with a base', 'log(□, 10)', { text: 'log' }),
  createTemplateKey('Exponential', 'exp(□)', { source: 'e**□' }),
  createTemplateKey('e', 'e'),

  createFunctionKey('Inverse sine', 'asin', 'sin⁻¹'),
  createFunctionKey('Inverse cosine', 'acos', 'cos⁻¹'),
  createFunctionKey('Inverse tangent', 'atan', 'tan⁻¹'),
  createTemplateKey('Nth root', 'root(□, □)', { source: 'root(□, n)' }),
  createTemplateKey('Binomial coefficient', 'binomial(□, □)', { source: 'binomial(n, k)' }),
  createPostfixKey('Factorial', '!'),
  createTemplateKey('Function f', 'f(□)'),

  createFunctionKey('Secant', 'sec'),
  createFunctionKey('Cosecant', 'csc'),
  createFunctionKey('Cotangent', 'cot'),
  createTemplateKey('Floor', 'floor(□)'),
  createTemplateKey('Fraction after a whole number', '{□}/{□}', { source: '1 1/2' }),
  createTemplateKey('Imaginary unit', 'i'),
  createOperatorKey('Plus or minus', '±'),

  createFunctionKey('Hyperbolic sine', 'sinh'),
  createFunctionKey('Hyperbolic cosine', 'cosh'),
  createFunctionKey('Hyperbolic tangent', 'tanh'),
  createOperatorKey('Less than or equal to', '<=', '≤'),
  createOperatorKey('Greater than or equal to', '>=', '≥'),
  createOperatorKey('Not equal to', ' != ', '≠'),
];

export const CALCULUS_KEYS: readonly KeyDefinition[] = [
  createTemplateKey('Indefinite integral', 'Integral(□, x)'),
  createTemplateKey('Definite integral', 'Integral(□, (x, □, □))'),
  createTemplateKey('Double integral', 'Integral(□, x, y)'),
  createTemplateKey('Infinity', '∞', { source: 'oo' }),
  createTemplateKey('Gradient', '∇(□)', { source: '∇(f)' }),

  createTemplateKey('First derivative', 'Derivative(□, x)'),
  createTemplateKey('Second derivative', 'Derivative(□, (x, 2))'),
  createTemplateKey('Derivative by another variable', 'Derivative(□, □)'),
  createPostfixKey('Prime', "'", { source: "y'⟨x⟩" }),
  createTemplateKey('Laplacian', '∇²(□)', { source: '∇²(f)' }),

  createTemplateKey('Two-sided limit', 'Limit(□, x, □)'),
  createTemplateKey('Limit from the left', 'Limit(□, x, □, dir="-")'),
  createTemplateKey('Limit from the right', 'Limit(□, x, □, dir="+")'),
  createPostfixKey('Dot derivative', '˙', { source: 'x˙⟨t⟩' }),
  createTemplateKey('Divergence', '∇·(□)', { source: '∇·(F)' }),

  createTemplateKey('Summation', 'Sum(□, (n, □, □))'),
  createTemplateKey('Product', 'Product(□, (n, □, □))'),
  createTemplateKey('Piecewise', 'Piecewise((□, □), (□, True))', {
    source: 'Piecewise((□, □), (□, □))',
  }),
  createTemplateKey('Curl', '∇×(□)', { source: '∇×(F)' }),
];

export function createMatrixKey(rowCount: number, columnCount: number): KeyDefinition {
  const row = `[${Array.from({ length: columnCount }, () => '□').join(', ')}]`;
  const rows = Array.from({ length: rowCount }, () => row).join(', ');
  return createTemplateKey(`${rowCount} by ${columnCount} matrix`, `Matrix([${rows}])`, {
    text: `${rowCount}×${columnCount}`,
  });
}

export const MATRIX_KEYS: readonly KeyDefinition[] = [
  createMatrixKey(2, 2),
  createMatrixKey(3, 3),
  createMatrixKey(2, 1),
  createMatrixKey(3, 1),
  createPostfixKey('Vector arrow', '\u20d7', { source: 'v_vec' }),
  createTemplateKey('Norm', 'norm(□)'),

  createFunctionKey('Determinant', 'Determinant', 'det'),
  createFunctionKey('Trace', 'Trace', 'tr'),
  createPostfixKey('Transposed', '.T', { source: '□.T' }),
  createPowerKey('Inverted', '-1', { source: '□**(-1)' }),
  { ...createOperatorKey('Dot product', '·'), face: { source: 'dot(u, v)' } },
  { ...createOperatorKey('Cross product', '×'), face: { source: 'cross(u, v)' } },
];
