import type { CallNode, Expression } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { getGreatestCommonDivisor } from '../operations/greatestCommonDivisor';
import { getLiteralValue, isCallOf } from '../operations/nodes';

const PENDING_CALL_NAMES = [
  ...['Derivative', 'diff', 'Integral', 'integrate', 'Limit', 'limit', 'Subs'],
  ...['Sum', 'summation', 'Product', 'product', 'Determinant', 'det'],
];
/** Functions that a finished answer never applies to a plain number. */
const EVALUABLE_CALL_NAMES = ['Abs', 'factorial', 'binomial', 'floor', 'ceiling'];
const TRIGONOMETRIC_NAMES = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'];
const MAX_TRIAL_DIVISOR = 1000;

/** A quantity counts, since two of them still combine into one. */
function isLiteral(node: Expression): boolean {
  return node.kind === 'quantity' || getLiteralValue(node) !== null;
}

function hasRepeats(keys: readonly string[]): boolean {
  return new Set(keys).size < keys.length;
}

function listFactors(node: Expression): readonly Expression[] {
  if (node.kind === 'sum' && node.children.length === 1) return node.children.flatMap(listFactors);
  return node.kind === 'product' ? node.children.flatMap(listFactors) : [node];
}

/** Like terms have the same key. */
function getTermKey(term: Expression): string {
  const isScaled = term.kind === 'quotient' && isLiteral(term.children[1]);
  const factors = listFactors(isScaled ? term.children[0] : term);
  return factors
    .filter((factor) => !isLiteral(factor))
    .map((factor) => printSource(factor))
    .sort()
    .join('*');
}

/** Factors that combine into one power, or one number, have the same key. */
function getFactorKey(factor: Expression): string {
  if (isLiteral(factor)) return '';
  return printSource(factor.kind === 'power' ? factor.children[0] : factor);
}

/** The largest integer that divides the written coefficient of every term. */
function getContent(node: Expression): number {
  if (node.kind === 'sum') return node.children.map(getContent).reduce(getGreatestCommonDivisor);
  if (node.kind === 'product') return Math.max(...node.children.map(getContent));
  return node.kind === 'number' && Number.isSafeInteger(Number(node.text)) ? Number(node.text) : 1;
}

function isReducedFraction(numerator: Expression, denominator: Expression): boolean {
  const parts = [numerator, denominator];
  const factors = parts.flatMap(listFactors);
  return (
    getLiteralValue(denominator) !== 1 &&
    !factors.some((factor) => factor.kind === 'quotient') &&
    !parts.some((part) => isLiteral(part) && !Number.isInteger(getLiteralValue(part))) &&
    getGreatestCommonDivisor(getContent(numerator), getContent(denominator)) === 1 &&
    !hasRepeats(factors.map(getFactorKey).filter((key) => key !== ''))
  );
}

function hasPowerFactor(value: number, degree: number): boolean {
  for (let base = 2; base <= MAX_TRIAL_DIVISOR && base ** degree <= Math.abs(value); base++) {
    if (value % base ** degree === 0) return true;
  }
  return value === 0 || value === 1;
}

function isSimplifiedCall(call: CallNode): boolean {
  const [argument] = call.children;
  if (!argument || PENDING_CALL_NAMES.includes(call.name)) return false;
  const value = getLiteralValue(argument);
  if (TRIGONOMETRIC_NAMES.includes(call.name)) return listFreeSymbols(argument).length > 0;
  if (value === null) return argument.kind !== 'quantity';
  if (call.name === 'sqrt') return !hasPowerFactor(value, 2);
  if (call.name === 'cbrt') return !hasPowerFactor(value, 3);
  return !EVALUABLE_CALL_NAMES.includes(call.name);
}

function isSimplifiedAtTop(node: Expression): boolean {
  switch (node.kind) {
    case 'sum': {
      const { children } = node;
      const hasNestedSum = children.some((term) => term.kind === 'sum');
      return children.length === 1 || (!hasNestedSum && !hasRepeats(children.map(getTermKey)));
    }
    case 'product':
      return !hasRepeats(listFactors(node).map(getFactorKey)) && !node.children.some(isMatrix);
    case 'quotient':
      return isReducedFraction(...node.children);
    case 'power': {
      const [base, exponent] = node.children;
      const isArithmetic = isLiteral(base) && isLiteral(exponent) && getLiteralValue(base) !== 10;
      return !isArithmetic && !['power', 'product', 'matrix'].includes(base.kind);
    }
    case 'call':
      return isSimplifiedCall(node);
    default:
      return node.kind !== 'placeholder';
  }
}

function isMatrix(node: Expression): boolean {
  return node.kind === 'matrix';
}

/** Whether `node` shows no arithmetic to do, like terms to collect or factor to cancel. */
export function isSimplified(node: Expression): boolean {
  return isSimplifiedAtTop(node) && getChildren(node).every(isSimplified);
}

/** Whether `root` has a derivative, an integral, a limit, a sum or a determinant to work out. */
export function hasPendingCall(root: Expression): boolean {
  return hasNode(root, (node) => isCallOf(node, PENDING_CALL_NAMES));
}

/** Whether `node` is a sum with a term such as `2*(x + 1)`, neither multiplied out nor factored. */
export function isPartlyExpanded(node: Expression): boolean {
  const isBracket = (factor: Expression): boolean =>
    (factor.kind === 'power' ? factor.children[0] : factor).kind === 'sum';
  const terms = node.kind === 'sum' ? node.children : [];
  return terms.length > 1 && terms.some((term) => listFactors(term).some(isBracket));
}
