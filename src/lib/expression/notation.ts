import {
  createCall,
  createConstant,
  createNumber,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
  createTuple,
} from './builders';
import type {
  DependentVariableNode,
  Expression,
  PrimedCallNode,
  RepeatingDecimalNode,
} from './expression';
import { expandNabla } from './nabla';
import { hasNode, mapChildren } from './path';

const NOTATION_KINDS = [
  'degrees',
  'percent',
  'mixedNumber',
  'repeatingDecimal',
  'approximation',
  'dependentVariable',
  'primedCall',
  'primedGroup',
  'nabla',
] as const;

/** A node that records how something was written, and means what plain nodes can also express. */
export type NotationNode = Extract<Expression, { kind: (typeof NOTATION_KINDS)[number] }>;

const notationKinds: ReadonlySet<string> = new Set(NOTATION_KINDS);

export function isNotationNode(node: Expression): node is NotationNode {
  return notationKinds.has(node.kind);
}

/** Whether any number in `root` is shown rounded, so that the formula is drawn with ≈. */
export function hasApproximation(root: Expression): boolean {
  return hasNode(root, ({ kind }) => kind === 'approximation');
}

export function hasQuantity(root: Expression): boolean {
  return hasNode(root, ({ kind }) => kind === 'quantity');
}

function createDerivative(body: Expression, variable: Expression, order: number): Expression {
  const range = order === 1 ? variable : createTuple([variable, createNumber(order)]);
  return createCall('Derivative', [body, range]);
}

/** 0.1666… is (16 − 1)/90. */
function expandRepeatingDecimal({ prefix, period }: RepeatingDecimalNode): Expression {
  const [whole = '', decimals = ''] = prefix.split('.');
  const numerator = BigInt(whole + decimals + period) - BigInt(whole + decimals);
  const denominator = '9'.repeat(period.length) + '0'.repeat(decimals.length);
  return createQuotient(createNumber(String(numerator)), createNumber(denominator));
}

function expandDependentVariable({ name, variables, mark }: DependentVariableNode): Expression {
  const children = variables.map(createSymbol);
  const call: Expression = { kind: 'undefinedCall', name, children };
  return mark && children[0] ? createDerivative(call, children[0], mark.order) : call;
}

/** f′(x) is a derivative, and f′(2) is the value of one at a point. */
function expandPrimedCall({ name, mark, children: [argument] }: PrimedCallNode): Expression {
  const defaultName = name === 'x' || (mark.style === 'dot' && name !== 't') ? 't' : 'x';
  const variable = argument.kind === 'symbol' ? argument : createSymbol(defaultName);
  const call: Expression = { kind: 'undefinedCall', name, children: [variable] };
  const derivative = createDerivative(call, variable, mark.order);
  return variable === argument ? derivative : createCall('Subs', [derivative, variable, argument]);
}

function expandNode(node: NotationNode): Expression {
  switch (node.kind) {
    case 'degrees':
      return createQuotient(
        createProduct([node.children[0], createConstant('pi')]),
        createNumber(180),
      );
    case 'percent':
      return createQuotient(node.children[0], createNumber(100));
    case 'mixedNumber': {
      const fraction = createQuotient(createNumber(node.numerator), createNumber(node.denominator));
      return createSum(['+', '+'], [createNumber(node.whole), fraction]);
    }
    case 'repeatingDecimal':
      return expandRepeatingDecimal(node);
    case 'approximation':
      return createNumber(node.text);
    case 'dependentVariable':
      return expandDependentVariable(node);
    case 'primedCall':
      return expandPrimedCall(node);
    case 'nabla':
      return expandNabla(node);
    case 'primedGroup':
      return createDerivative(node.children[0], createSymbol(node.variable), node.order);
  }
}

/**
 * The same value without notation nodes: 30° is `30*pi/180`, and f′(x) is `Derivative(f(x), x)`.
 * Code that analyses the meaning of a formula starts from this. Returns `root` itself if it has
 * no such node; otherwise paths into `root` do not apply to the result.
 */
export function expandNotation(root: Expression): Expression {
  const node = mapChildren(root, expandNotation);
  return isNotationNode(node) ? expandNode(node) : node;
}
