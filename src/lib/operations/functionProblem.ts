/** Recognizes differential equations and recurrences, whose unknowns are functions. */
import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren, hasNode, listNodes } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getLiteralValue, isCallOf, removeGroups } from './nodes';
import { isEquation } from './statements';

export interface FunctionProblem {
  readonly kind: 'differential' | 'recurrence';
  readonly variable: string;
  /** The unknown functions, in order of appearance. There is one equation for each. */
  readonly names: readonly string[];
}

/** `y(x)`, `a(n + 1)` or `a[n + 1]`. */
interface FunctionTerm {
  readonly name: string;
  readonly variable: string;
  readonly shift: number;
}

/** Reads `n`, `n + 1` and `n - 2`. */
function readArgument(argument: Expression): Omit<FunctionTerm, 'name'> | null {
  const node = removeGroups(argument);
  if (node.kind === 'symbol') return { variable: node.name, shift: 0 };
  if (node.kind !== 'sum' || !/^\+[+-]$/.test(node.signs.join(''))) return null;
  const [base, offset] = node.children;
  const size = offset ? getLiteralValue(offset) : null;
  if (base?.kind !== 'symbol' || size === null || !Number.isInteger(size)) return null;
  return { variable: base.name, shift: node.signs[1] === '-' ? -size : size };
}

function readTerm(node: Expression): FunctionTerm | null {
  if (node.kind !== 'undefinedCall' && node.kind !== 'index') return null;
  const [subject, argument, extra] =
    node.kind === 'index' ? node.children : [createSymbol(node.name), ...node.children];
  const position = argument && !extra ? readArgument(argument) : null;
  return position && subject?.kind === 'symbol' ? { name: subject.name, ...position } : null;
}

/** The terms of `node` that vary, unlike `y(0)`, `y'(0)` and the terms of a sum. */
function listTerms(node: Expression): FunctionTerm[] {
  const terms = listNodes(node).flatMap((part) => readTerm(part) ?? []);
  const freeNames = terms.length > 0 ? listFreeSymbols(node) : [];
  return terms.filter(({ variable }) => freeNames.includes(variable));
}

function listDifferentiatedTerms(node: Expression): FunctionTerm[] {
  if (isCallOf(node, ['Subs'])) return [];
  const isDerivative = isCallOf(node, ['Derivative', 'diff']);
  return isDerivative ? listTerms(node) : getChildren(node).flatMap(listDifferentiatedTerms);
}

function listShiftedTerms(equation: Expression): FunctionTerm[] {
  const terms = listTerms(equation);
  const hasShifts = terms.some(({ shift }) => shift !== terms[0]?.shift);
  return hasShifts ? terms : [];
}

function createProblem(
  kind: FunctionProblem['kind'],
  termsByEquation: readonly FunctionTerm[][],
): FunctionProblem | null {
  const terms = termsByEquation.flat();
  const [variable, otherVariable] = new Set(terms.map((term) => term.variable));
  const names = [...new Set(terms.map(({ name }) => name))];
  const equationCount = termsByEquation.filter((items) => items.length > 0).length;
  return variable && !otherVariable && names.length === equationCount
    ? { kind, variable, names }
    : null;
}

/** Returns null unless `root` has one equation for each of its unknown functions. */
export function findFunctionProblem(root: Expression): FunctionProblem | null {
  if (root.kind !== 'relation' && root.kind !== 'system') return null;
  const statement = expandNotation(root);
  const parts = statement.kind === 'system' ? statement.children : [statement];
  if (!parts.every(({ kind }) => kind === 'relation')) return null;
  const equations = parts.filter(isEquation);
  const derivatives = equations.map(listDifferentiatedTerms);
  const isDifferential = derivatives.some((terms) => terms.length > 0);
  const problem = isDifferential
    ? createProblem('differential', derivatives)
    : createProblem('recurrence', equations.map(listShiftedTerms));
  if (!problem) return null;
  // In `f(x) = x**2, f'(x) = 0`, the function is given and the unknown is `x`.
  const equationCount = equations.filter((item) => hasUnknownTerm(item, problem)).length;
  return equationCount === problem.names.length ? problem : null;
}

function hasUnknownTerm(node: Expression, { names, variable }: FunctionProblem): boolean {
  return listTerms(node).some((term) => names.includes(term.name) && term.variable === variable);
}

/** Whether `node` has an unknown of `problem`, as `y`, `y(x)` or `a_n`, and not just `y(0)`. */
export function hasUnknownFunction(node: Expression, problem: FunctionProblem): boolean {
  const { names, variable } = problem;
  const statement = expandNotation(node);
  const symbolNames = names.flatMap((name) => [name, `${name}_${variable}`]);
  const hasSymbol = (part: Expression): boolean =>
    part.kind === 'symbol'
      ? symbolNames.includes(part.name)
      : part.kind !== 'index' && getChildren(part).some(hasSymbol);
  return hasSymbol(statement) || hasUnknownTerm(statement, problem);
}

/** Whether `node` states the unknowns of `problem`, with none of their derivatives or shifts. */
export function isSolutionForm(node: Expression, problem: FunctionProblem): boolean {
  const statement = expandNotation(node);
  const isUnknown = ({ name }: FunctionTerm): boolean => problem.names.includes(name);
  const hasDerivative = hasNode(
    statement,
    (part) => isCallOf(part, ['Derivative', 'diff']) && hasUnknownFunction(part, problem),
  );
  const hasShift = listTerms(statement).some((term) => isUnknown(term) && term.shift !== 0);
  return hasUnknownFunction(node, problem) && !hasDerivative && !hasShift;
}

/** How `root` writes the function `name` at the variable: `y`, `f(x)` or `a[n]`. */
export function getFunctionNotation(root: Expression, name: string, variable: string): Expression {
  const isWritten = (predicate: (node: Expression) => boolean): boolean => hasNode(root, predicate);
  if (isWritten((node) => node.kind === 'dependentVariable' && node.name === name)) {
    return { kind: 'dependentVariable', name, variables: [variable], mark: null };
  }
  return isWritten((node) => node.kind === 'index' && readTerm(node)?.name === name)
    ? { kind: 'index', children: [createSymbol(name), createSymbol(variable)] }
    : { kind: 'undefinedCall', name, children: [createSymbol(variable)] };
}
