import type {
  ApproximationNode,
  CallNode,
  ConstantName,
  ConstantNode,
  Expression,
  NumberNode,
  PlaceholderNode,
  PowerNode,
  QuotientNode,
  RelationNode,
  RelationOperator,
  ScaledNode,
  SequenceNode,
  Sign,
  SymbolNode,
} from './expression';
import { dropRequiredGroups } from './precedence';

export const PLACEHOLDER: PlaceholderNode = { kind: 'placeholder' };

const OPPOSITE_SIGNS: Record<Sign, Sign> = { '+': '-', '-': '+', '±': '∓', '∓': '±' };

export function getOppositeSign(sign: Sign): Sign {
  return OPPOSITE_SIGNS[sign];
}

/** `value` is unsigned: a negative number is `createNegation(createNumber(…))`. */
export function createNumber(value: string | number): NumberNode {
  return { kind: 'number', text: String(value) };
}

/** `text` is unsigned, like that of `createNumber`. */
export function createApproximation(text: string, digitCount: number): ApproximationNode {
  return { kind: 'approximation', text, digitCount };
}

export function createDegrees(angle: Expression): ScaledNode {
  return dropRequiredGroups<ScaledNode>({ kind: 'degrees', children: [angle] });
}

export function createPercent(value: Expression): ScaledNode {
  return dropRequiredGroups<ScaledNode>({ kind: 'percent', children: [value] });
}

export function createSymbol(name: string): SymbolNode {
  return { kind: 'symbol', name };
}

export function createConstant(name: ConstantName): ConstantNode {
  return { kind: 'constant', name };
}

/** A single positive term gives that term, and no terms give 0. */
export function createSum(signs: readonly Sign[], children: readonly Expression[]): Expression {
  const [firstChild] = children;
  if (!firstChild) return createNumber(0);
  if (children.length === 1 && signs[0] === '+') return firstChild;
  return dropRequiredGroups({ kind: 'sum', signs, children });
}

/** A single factor gives that factor, and no factors give 1. */
export function createProduct(children: readonly Expression[]): Expression {
  if (children.length <= 1) return children[0] ?? createNumber(1);
  return dropRequiredGroups({ kind: 'product', children });
}

export function createQuotient(numerator: Expression, denominator: Expression): QuotientNode {
  return dropRequiredGroups<QuotientNode>({ kind: 'quotient', children: [numerator, denominator] });
}

export function createPower(base: Expression, exponent: Expression): PowerNode {
  return dropRequiredGroups<PowerNode>({ kind: 'power', children: [base, exponent] });
}

export function createCall(name: string, children: readonly Expression[]): CallNode {
  return { kind: 'call', name, children };
}

export function createTuple(children: readonly Expression[]): SequenceNode {
  return { kind: 'tuple', children };
}

export function createRelation(
  operators: readonly RelationOperator[],
  children: readonly Expression[],
): RelationNode {
  return { kind: 'relation', operators, children };
}

/** Writes a minus sign before `node` without simplifying: `-x` gives `-(-x)`. */
export function createNegation(node: Expression): Expression {
  return createSum(['-'], [node]);
}
