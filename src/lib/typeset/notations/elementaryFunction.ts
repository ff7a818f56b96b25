import {
  createElement,
  createFunctionName,
  createParenthesized,
  createRow,
  withPath,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  defineBinary,
  defineUnary,
  getIntegerValue,
  isCallTo,
  isKeyword,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

const CIRCULAR_NAMES = ['sin', 'cos', 'tan', 'cot', 'sec', 'csc'];
const HYPERBOLIC_NAMES = CIRCULAR_NAMES.map((name) => `${name}h`);
const TRIGONOMETRIC_NAMES = [...CIRCULAR_NAMES, ...HYPERBOLIC_NAMES];

/** SymPy's name and the textbook's name of each function that is written like `sin x`. */
const DISPLAY_NAMES: readonly (readonly [string, string])[] = [
  ...TRIGONOMETRIC_NAMES.map((name) => [name, name] as const),
  ...CIRCULAR_NAMES.map((name) => [`a${name}`, `arc${name}`] as const),
  ...HYPERBOLIC_NAMES.map((name) => [`a${name}`, `ar${name}`] as const),
  ['ln', 'ln'],
  ['re', 'Re'],
  ['im', 'Im'],
  ['arg', 'arg'],
  ['sign', 'sgn'],
  ['trace', 'tr'],
  ['Trace', 'tr'],
];

function isLeaf({ expression }: Operand): boolean {
  return !('children' in expression) && !['placeholder', 'string'].includes(expression.kind);
}

/** Applies the function `head` to `argument`, without brackets if the argument is one token. */
export function applyFunction(head: MathmlNode, argument: Operand): Notation {
  const { kind } = argument.expression;
  const { mathml, precedence } = argument.buildNotation();
  const content = withPath(mathml, argument.path);
  const closedMathml = createRow(head, createParenthesized(content));

  if (kind === 'matrix' || isCallTo(argument, 'Abs')) {
    return { mathml: createRow(head, content), precedence: Precedence.application };
  }
  const isToken =
    kind === 'degrees'
      ? argument.children.every(isLeaf)
      : precedence === Precedence.atom && isLeaf(argument);
  return isToken
    ? { mathml: createRow(head, content), closedMathml, precedence: Precedence.application }
    : { mathml: closedMathml, precedence: Precedence.application };
}

/** sin² x, or null unless `base` is trigonometric and `exponent` is a positive integer. */
export function buildTrigonometricPower(
  base: Operand,
  exponent: Operand,
  superscript: MathmlNode,
): Notation | null {
  const name = TRIGONOMETRIC_NAMES.find((candidate) => isCallTo(base, candidate));
  const [argument, ...otherArguments] = base.children;
  const isUnary = argument && otherArguments.length === 0 && !isKeyword(argument);
  if (!name || !isUnary || !getIntegerValue(exponent)) return null;

  const head = createElement('msup', [withPath(createFunctionName(name), base.path), superscript]);
  const { mathml, closedMathml, precedence } = applyFunction(head, argument);
  // The exponent splits the call into two pieces: the name, and the argument with its brackets.
  const markArgument = ({ children }: MathmlNode): MathmlNode =>
    createRow(head, ...children.slice(1).map((piece) => withPath(piece, base.path)));
  return {
    mathml: markArgument(mathml),
    closedMathml: closedMathml && markArgument(closedMathml),
    precedence,
  };
}

function defineFunction(displayName: string): CallNotationBuilder {
  return defineUnary((argument) => applyFunction(createFunctionName(displayName), argument));
}

const buildNaturalLogarithm = defineFunction('ln');

const buildLogarithmWithBase = defineBinary((argument, base) =>
  applyFunction(createElement('msub', [createFunctionName('log'), buildOperand(base)]), argument),
);

export const ELEMENTARY_FUNCTION_NOTATIONS: CallNotations = {
  ...Object.fromEntries(
    DISPLAY_NAMES.map(([name, displayName]) => [name, defineFunction(displayName)]),
  ),
  log: (call) => buildNaturalLogarithm(call) ?? buildLogarithmWithBase(call),
};
