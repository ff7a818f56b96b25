import { isSingleTermSum } from '../edits/operands';
import type { Expression } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { isDifferentPolynomial } from './isDifferentPolynomial';

/** The customary names of the integer in a periodic family of solutions. */
const PARAMETER_NAMES = ['n', 'k', 'm'];
/** The customary names of a constant of integration. */
const CONSTANT_NAMES = ['C', 'c', 'K'];

/** Functions that arise from each other in a calculation belong to one topic. */
const TOPIC_PATTERNS: readonly (readonly [topic: string, pattern: RegExp])[] = [
  ['powers', /^(sqrt|cbrt|root|Abs|sign)$/],
  ['trigonometry', /^a?(sin|cos|tan|sec|csc|cot)$/],
  ['exponentials', /^(exp|log|ln|a?(sin|cos|tan|sec|csc|cot)h)$/],
  ['calculus', /^(Derivative|diff|Integral|integrate|Limit|limit|Sum|summation|Subs)$/],
];

/**
 * Whether `next` reads as the start of another problem, not as an attempt to continue `previous`.
 * It only matters for steps that are not equivalent. Doubtful cases count as attempts, because
 * "Differs" is still true of them, and silence could hide a mistake.
 */
export function isNewProblem(previous: Expression, next: Expression): boolean {
  return (
    hasNewVariable(previous, next) ||
    hasNewTopic(previous, next) ||
    followsFinalAnswer(previous, next) ||
    isDifferentPolynomial(previous, next)
  );
}

/** A mistake can lose a variable, as cancelling across a sum does, but it adds none. */
function hasNewVariable(previous: Expression, next: Expression): boolean {
  const hasCalculus = listTopics(previous).includes('calculus');
  const knownNames = [...listFreeSymbols(previous), ...(hasCalculus ? CONSTANT_NAMES : [])];
  const isPeriodic =
    isRelational(next) && hasNode(next, (node) => node.kind === 'constant' && node.name === 'pi');
  return listFreeSymbols(next).some(
    (name) => !knownNames.includes(name) && !(isPeriodic && PARAMETER_NAMES.includes(name)),
  );
}

function hasNewTopic(previous: Expression, next: Expression): boolean {
  const knownTopics = listTopics(previous);
  // Calculus can produce any function: the integral of 1/x is a logarithm.
  if (knownTopics.includes('calculus')) return false;
  return listTopics(next).some((topic) => topic !== 'powers' && !knownTopics.includes(topic));
}

function listTopics(node: Expression): string[] {
  const topic = getTopic(node);
  return [...(topic === null ? [] : [topic]), ...getChildren(node).flatMap(listTopics)];
}

function getTopic(node: Expression): string | null {
  switch (node.kind) {
    case 'call':
      return TOPIC_PATTERNS.find(([, pattern]) => pattern.test(node.name))?.[0] ?? node.name;
    case 'undefinedCall':
      return node.name;
    case 'power':
      return listFreeSymbols(node.children[1]).length > 0 ? 'exponentials' : null;
    case 'constant':
      return node.name === 'e' ? 'exponentials' : null;
    case 'matrix':
    case 'array':
      return node.kind;
    default:
      return null;
  }
}

/**
 * Nothing follows from a plain number or a matrix of them (a row operation gives another matrix),
 * and only another solution follows from a solution.
 */
function followsFinalAnswer(previous: Expression, next: Expression): boolean {
  if (previous.kind === 'matrix') return previous.children.every(isPlainFraction);
  return isPlainNumber(previous) || (isSolution(previous) && !isSolution(next));
}

function isPlainNumber(node: Expression): boolean {
  return (
    node.kind === 'number' || (isSingleTermSum(node) && getChildren(node).every(isPlainNumber))
  );
}

function isPlainFraction(node: Expression): boolean {
  if (isSingleTermSum(node)) return getChildren(node).every(isPlainFraction);
  return node.kind === 'quotient' ? node.children.every(isPlainNumber) : node.kind === 'number';
}

function isSolution(node: Expression): boolean {
  if (node.kind === 'disjunction' || node.kind === 'system') return node.children.every(isSolution);
  if (node.kind === 'constant') return node.name === 'EmptySet';
  return (
    node.kind === 'relation' &&
    node.children.every((side) => side.kind === 'symbol' || listFreeSymbols(side).length === 0)
  );
}
