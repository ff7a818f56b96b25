import {
  createElement,
  createIdentifier,
  createJoinedRow,
  createNumeral,
  createRow,
  createThinSpace,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  getIntegerValue,
  isKeyword,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';
import { attachSuperscript } from './power';

interface Differential {
  readonly variable: Operand;
  readonly order?: Operand;
}

/** Reads each `x`, `x, 2` and `(x, 2)`. Returns null if an argument is none of them. */
function readDifferentials(args: readonly Operand[]): Differential[] | null {
  const differentials: Differential[] = [];
  for (const argument of args) {
    const previous = differentials.at(-1);
    if (argument.expression.kind === 'tuple') {
      const [variable, order, ...extra] = argument.children;
      if (!variable || extra.length > 0) return null;
      differentials.push({ variable, order });
    } else if (argument.expression.kind === 'number') {
      if (!previous || previous.order) return null;
      differentials[differentials.length - 1] = { ...previous, order: argument };
    } else {
      differentials.push({ variable: argument });
    }
  }
  return differentials;
}

/** The numerator's `d`, with the total order. Returns null if the orders cannot be added. */
function createNumerator(sign: MathmlNode, differentials: Differential[]): MathmlNode | null {
  const [{ order: firstOrder } = {}] = differentials;
  if (differentials.length === 1) {
    return firstOrder ? createElement('msup', [sign, buildOperand(firstOrder)]) : sign;
  }
  const orders = differentials.map(({ order }) => (order ? getIntegerValue(order) : 1));
  if (!orders.every((order) => order !== null)) return null;
  const totalOrder = orders.reduce((total, order) => total + order, 0);
  return createElement('msup', [sign, createNumeral(String(totalOrder))]);
}

function createDenominator(sign: MathmlNode, differentials: Differential[]): MathmlNode {
  const items = differentials.map(({ variable, order }) =>
    createRow(
      sign,
      order
        ? attachSuperscript(variable, buildOperand(order)).mathml
        : buildOperand(variable, Precedence.atom),
    ),
  );
  return createJoinedRow(items.reverse(), createThinSpace());
}

function isPartial(body: Operand, differentials: Differential[]): boolean {
  const names = differentials.map(({ variable: { expression } }) =>
    expression.kind === 'symbol' ? expression.name : null,
  );
  const { expression } = body;
  const hasSeveralArguments =
    (expression.kind === 'undefinedCall' && expression.children.length > 1) ||
    (expression.kind === 'dependentVariable' && expression.variables.length > 1);
  return hasSeveralArguments || new Set(names).size > 1;
}

function buildDerivative({ children }: Operand): Notation | null {
  const [body, ...args] = children;
  const differentials = readDifferentials(args);
  if (!body || !differentials?.length || children.some(isKeyword)) return null;

  const sign = createIdentifier(isPartial(body, differentials) ? '∂' : 'd');
  const numerator = createNumerator(sign, differentials);
  if (!numerator) return null;
  const denominator = createDenominator(sign, differentials);

  if (body.expression.kind === 'dependentVariable') {
    const differential = createRow(numerator, buildOperand(body));
    return {
      mathml: createElement('mfrac', [differential, denominator]),
      precedence: Precedence.factor,
    };
  }
  const mathml = createRow(
    createElement('mfrac', [numerator, denominator]),
    buildOperand(body, Precedence.prefixOperator),
  );
  return { mathml, precedence: Precedence.prefixOperator };
}

export const DERIVATIVE_NOTATIONS: CallNotations = { Derivative: buildDerivative };
