import { isSeries } from '../expression/binders';
import type {
  CallNode,
  Expression,
  RelationNode,
  RelationOperator,
  SumNode,
} from '../expression/expression';
import { expandNotation, isNotationNode } from '../expression/notation';
import { getChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getLiteralValue, isCallOf } from '../operations/nodes';
import {
  BINARY_FUNCTIONS,
  computePower,
  computeQuotient,
  CONSTANT_VALUES,
  removeRoundingError,
  subtractFunctions,
  UNARY_FUNCTIONS,
  type RealFunction,
} from './realFunctions';

/** The value of each symbol, as a function of the horizontal coordinate. */
export type Scope = ReadonlyMap<string, RealFunction>;

export type Predicate = (x: number) => boolean;

/** Keeps the time of one evaluation bounded. */
const MAX_SERIES_TERM_COUNT = 1000;

/** Each is false for NaN: a comparison with an undefined side does not hold. */
const SIGN_TESTS: Record<RelationOperator, (difference: number) => boolean> = {
  '=': (difference) => difference === 0,
  '!=': (difference) => Math.abs(difference) > 0,
  '<': (difference) => difference < 0,
  '<=': (difference) => difference <= 0,
  '>': (difference) => difference > 0,
  '>=': (difference) => difference >= 0,
};

class UnsupportedNodeError extends Error {
  readonly node: Expression;

  constructor(node: Expression) {
    super(`node of kind "${node.kind}" has no real-valued implementation`);
    this.name = 'UnsupportedNodeError';
    this.node = node;
  }
}

function compileSum({ signs, children }: SumNode, scope: Scope): RealFunction {
  const terms = children.map((child, index) => ({
    evaluate: compileExpression(child, scope),
    factor: signs[index] === '-' ? -1 : 1,
  }));
  return (x) => {
    let total = 0;
    let magnitude = 0;
    for (const { evaluate, factor } of terms) {
      const value = factor * evaluate(x);
      total += value;
      magnitude += Math.abs(value);
    }
    return removeRoundingError(total, magnitude);
  };
}

/** Gives every free symbol of `root` the value 1. */
function createUnitScope(root: Expression): Scope {
  return new Map(listFreeSymbols(root).map((name) => [name, () => 1]));
}

/** Ignores the symbols' actual values, so that no slider position makes a series unsupported. */
function hasTooManyTerms(lower: Expression, upper: Expression): boolean {
  const estimateLimit = (limit: Expression): number =>
    compileExpression(limit, createUnitScope(limit))(0);
  return Math.abs(estimateLimit(upper) - estimateLimit(lower) + 1) > MAX_SERIES_TERM_COUNT;
}

function compileSeries(node: CallNode, scope: Scope): RealFunction {
  const [body, limits, outerLimits] = node.children;
  const [variable, lower, upper] = limits ? getChildren(limits) : [];
  if (!body || outerLimits || variable?.kind !== 'symbol' || !lower || !upper) {
    throw new UnsupportedNodeError(node);
  }
  if (hasTooManyTerms(lower, upper)) throw new UnsupportedNodeError(node);
  const getFirstIndex = compileExpression(lower, scope);
  const getLastIndex = compileExpression(upper, scope);

  let index = 0;
  const evaluateTerm = compileExpression(
    body,
    new Map(scope).set(variable.name, () => index),
  );
  const isProduct = isCallOf(node, ['Product', 'product']);
  return (x) => {
    const firstIndex = getFirstIndex(x);
    const termCount = getLastIndex(x) - firstIndex + 1;
    if (!Number.isInteger(termCount) || termCount < 0 || termCount > MAX_SERIES_TERM_COUNT) {
      return NaN;
    }
    let result = isProduct ? 1 : 0;
    for (let offset = 0; offset < termCount; offset += 1) {
      index = firstIndex + offset;
      result = isProduct ? result * evaluateTerm(x) : result + evaluateTerm(x);
    }
    return result;
  };
}

function compilePiecewise(node: CallNode, scope: Scope): RealFunction {
  const pieces = node.children.map((piece) => {
    const [value, condition] = getChildren(piece);
    if (!value || !condition) throw new UnsupportedNodeError(node);
    return { evaluate: compileExpression(value, scope), holds: compileCondition(condition, scope) };
  });
  return (x) => pieces.find(({ holds }) => holds(x))?.evaluate(x) ?? NaN;
}

function compileCall(node: CallNode, scope: Scope): RealFunction {
  if (isSeries(node)) return compileSeries(node, scope);
  if (node.name === 'Piecewise') return compilePiecewise(node, scope);
  const [first, second, third] = node.children;
  const unary = UNARY_FUNCTIONS.get(node.name);
  const binary = BINARY_FUNCTIONS.get(node.name);
  if (unary && first && !second) {
    const evaluateArgument = compileExpression(first, scope);
    return (x) => unary(evaluateArgument(x));
  }
  if (binary && first && second && !third) return compileBinary(binary, [first, second], scope);
  if (node.name === 'Max') return compileReduction(Math.max, node.children, scope);
  if (node.name === 'Min') return compileReduction(Math.min, node.children, scope);
  throw new UnsupportedNodeError(node);
}

function compileBinary(
  combine: (first: number, second: number) => number,
  operands: readonly [Expression, Expression],
  scope: Scope,
): RealFunction {
  const evaluateFirst = compileExpression(operands[0], scope);
  const evaluateSecond = compileExpression(operands[1], scope);
  return (x) => combine(evaluateFirst(x), evaluateSecond(x));
}

function compileReduction(
  combine: (first: number, second: number) => number,
  operands: readonly Expression[],
  scope: Scope,
): RealFunction {
  return operands
    .map((operand) => compileExpression(operand, scope))
    .reduce((left, right) => (x) => combine(left(x), right(x)));
}

/**
 * Compiles a tree without ± to nested closures. The result is not finite wherever any part of the
 * tree is undefined or not real. Throws for a tree in which `findUnsupportedNode` finds a node.
 */
export function compileExpression(node: Expression, scope: Scope): RealFunction {
  const value = node.kind === 'constant' ? CONSTANT_VALUES[node.name] : getLiteralValue(node);
  if (typeof value === 'number') return () => value;
  switch (node.kind) {
    case 'symbol': {
      const getValue = scope.get(node.name);
      if (!getValue) throw new RangeError(`compileExpression: scope has no symbol "${node.name}"`);
      return getValue;
    }
    case 'group':
      return compileExpression(node.children[0], scope);
    case 'sum':
      return compileSum(node, scope);
    case 'product':
      return compileReduction((first, second) => first * second, node.children, scope);
    case 'quotient':
      return compileBinary(computeQuotient, node.children, scope);
    case 'power':
      return compileBinary(computePower, node.children, scope);
    case 'call':
      return compileCall(node, scope);
    default:
      if (isNotationNode(node)) return compileExpression(expandNotation(node), scope);
      throw new UnsupportedNodeError(node);
  }
}

function compileRelation({ operators, children }: RelationNode, scope: Scope): Predicate {
  const sides = children.map((side) => compileExpression(side, scope));
  const comparisons = operators.map((operator, index): Predicate => {
    const getDifference = sides.slice(index, index + 2).reduce(subtractFunctions);
    return (x) => SIGN_TESTS[operator](getDifference(x));
  });
  return (x) => comparisons.every((holds) => holds(x));
}

export function compileCondition(node: Expression, scope: Scope): Predicate {
  if (node.kind === 'relation') return compileRelation(node, scope);
  if (node.kind === 'constant' && (node.name === 'True' || node.name === 'False')) {
    return () => node.name === 'True';
  }
  const isConjunction = node.kind === 'system' || isCallOf(node, ['And']);
  const isDisjunction = node.kind === 'disjunction' || isCallOf(node, ['Or']);
  if (!isConjunction && !isDisjunction && !isCallOf(node, ['Not'])) {
    throw new UnsupportedNodeError(node);
  }
  const parts = getChildren(node).map((part) => compileCondition(part, scope));
  if (isConjunction) return (x) => parts.every((holds) => holds(x));
  if (isDisjunction) return (x) => parts.some((holds) => holds(x));
  return (x) => !parts.some((holds) => holds(x));
}

/** Whether `compileCondition` accepts `condition` in a scope that has only `variables`. */
export function isDecidable(condition: Expression, variables: readonly string[]): boolean {
  return (
    listFreeSymbols(condition).every((name) => variables.includes(name)) &&
    findUnsupportedNode(condition, compileCondition) === null
  );
}

/** The first part of `root` that `compile` has no implementation for, or null. */
export function findUnsupportedNode(
  root: Expression,
  compile: typeof compileExpression | typeof compileCondition = compileExpression,
): Expression | null {
  try {
    compile(root, createUnitScope(root));
    return null;
  } catch (error) {
    if (error instanceof UnsupportedNodeError) return error.node;
    throw error;
  }
}
