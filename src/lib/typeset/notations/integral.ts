import {
  createElement,
  createIdentifier,
  createLargeOperator,
  createRow,
  createThinSpace,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  isKeyword,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

interface IntegrationRange {
  readonly variable: Operand;
  readonly bounds: readonly Operand[];
}

/** Reads `x`, `(x,)`, `(x, upper)` or `(x, lower, upper)`. */
function readRange(argument: Operand): IntegrationRange | null {
  if (argument.expression.kind !== 'tuple') return { variable: argument, bounds: [] };
  const [variable, ...bounds] = argument.children;
  return variable && bounds.length <= 2 ? { variable, bounds } : null;
}

function createIntegralSign({ bounds }: IntegrationRange): MathmlNode {
  const sign = createLargeOperator('∫');
  if (bounds.length === 0) return sign;
  const scripts = bounds.map((bound) => buildOperand(bound));
  return createElement(bounds.length === 1 ? 'msup' : 'msubsup', [sign, ...scripts]);
}

function buildIntegral({ children }: Operand): Notation | null {
  const [integrand, ...rangeArguments] = children;
  const ranges = rangeArguments.map(readRange);
  if (!integrand || ranges.length === 0 || children.some(isKeyword)) return null;
  if (!ranges.every((range) => range !== null)) return null;

  const differentials = ranges.flatMap(({ variable }) => [
    createThinSpace(),
    createIdentifier('d'),
    buildOperand(variable, Precedence.atom),
  ]);
  const mathml = createRow(
    ...ranges.map(createIntegralSign).reverse(),
    buildOperand(integrand, Precedence.product),
    ...differentials,
  );
  return { mathml, precedence: Precedence.prefixOperator };
}

export const INTEGRAL_NOTATIONS: CallNotations = { Integral: buildIntegral };
