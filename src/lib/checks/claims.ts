/** Decides what a line claims about an earlier one, where people leave that to be understood. */
import { createCall, createNumber, createSymbol, createTuple } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren, hasNode, listNodes } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { findFunctionProblem, hasUnknownFunction } from '../operations/functionProblem';
import { createComparison, getLiteralValue, isCallOf } from '../operations/nodes';
import { listRestrictions } from '../operations/restrictions';
import { substituteExpression } from '../operations/substitution';
import { PARAMETER_NAMES, readAnswer, readCommasAsOr } from './answerNotation';
import { hasPendingCall } from './isSimplified';
import { isStatement } from './lineProtocol';
import { isConstantValue, listEquationSides } from './sides';

/** Two statements with the same solutions, or two expressions with the same value. */
export type Claim = readonly [previous: Expression, next: Expression];

function listUnknownFunctions(node: Expression): Expression[] {
  return listNodes(node).filter((part) => part.kind === 'undefinedCall');
}

/** Writes the plain `y` of one line as the `y(x)` that the other differentiates. */
function unifyDependentVariables([previous, next]: Claim): Claim {
  const calls = [previous, next].flatMap(listUnknownFunctions);
  const applyCalls = (line: Expression): Expression =>
    calls.reduce(
      (result, call) =>
        call.kind === 'undefinedCall' && call.children.every(({ kind }) => kind === 'symbol')
          ? substituteExpression(result, createSymbol(call.name), call)
          : result,
      line,
    );
  return [applyCalls(previous), applyCalls(next)];
}

/** The highest derivative of an unknown function in `line`, or null if it has none. */
function findHighestDerivative(line: Expression): { variable: Expression; order: number } | null {
  const derivatives = listNodes(line).flatMap((node) => {
    const [body, range] = isCallOf(node, ['Derivative']) ? getChildren(node) : [];
    if (!body || !range || listUnknownFunctions(body).length === 0) return [];
    const [variable = range, order] = getChildren(range);
    return [{ variable, order: (order && getLiteralValue(order)) ?? 1 }];
  });
  return derivatives.sort((first, second) => second.order - first.order)[0] ?? null;
}

/** If `next` has a higher derivative than the equation `previous`, differentiates both sides. */
function differentiateToMatch([previous, next]: Claim): Claim {
  const target = findHighestDerivative(next);
  const order = target ? target.order - (findHighestDerivative(previous)?.order ?? 0) : 0;
  const [left, right] = [listEquationSides(previous)[0], listEquationSides(previous).at(-1)];
  const [nextLeft] = listEquationSides(next);
  if (!target || order <= 0 || !left || !right || !nextLeft) return [previous, next];
  const range = createTuple([target.variable, createNumber(order)]);
  const differentiate = (side: Expression): Expression => createCall('Derivative', [side, range]);
  const isExplicit = isSubject(left) && isSubject(nextLeft) && hasSameFunctions(left, nextLeft);
  const equation = createComparison(
    isExplicit ? nextLeft : differentiate(left),
    '=',
    differentiate(right),
  );
  // The y > 0 of `log(y) = x` still holds when the logarithm has been differentiated away.
  const domain = listRestrictions(previous).filter((item) => listUnknownFunctions(item).length > 0);
  return [equation, domain.length > 0 ? { kind: 'system', children: [next, ...domain] } : next];
}

function hasSameFunctions(first: Expression, second: Expression): boolean {
  const [firstNames, secondNames] = [first, second].map((node) =>
    listUnknownFunctions(node)
      .map((call) => printSource(call))
      .join(),
  );
  return firstNames === secondNames;
}

/** Whether `node` is a name, or the derivative of one: `y`, `f(x)` or `f′(x)`. */
function isSubject(node: Expression): boolean {
  const body = (isCallOf(node, ['Derivative']) && getChildren(node)[0]) || node;
  return body.kind === 'undefinedCall' || node.kind === 'symbol';
}

/** Whether `next` names something new, as `u = x**2` or `f(2) = 4` do. */
function introducesName([previous, next]: Claim): boolean {
  const [subject] = listEquationSides(next);
  if (!subject || isCallOf(subject, ['Derivative'])) return false;
  const isName = isSubject(subject) || isCallOf(subject, ['Subs']);
  return isName && !hasNode(previous, (node) => areExpressionsEqual(node, subject));
}

/** The right sides of `y = f` and `y = g`, which are better compared as values. */
function findFormulas([previous, next]: Claim): Claim | null {
  const [subject, first, extra] = listEquationSides(previous);
  const [nextSubject, second, nextExtra] = listEquationSides(next);
  if (!subject || !first || !nextSubject || !second || extra || nextExtra) return null;
  const names = [first, second].flatMap(listFreeSymbols);
  const isFormula =
    isSubject(subject) &&
    areExpressionsEqual(subject, nextSubject) &&
    (listFreeSymbols(first).length > 0 || hasPendingCall(first)) &&
    !names.some((name) => PARAMETER_NAMES.includes(name)) &&
    ![first, second].some((side) => hasNode(side, (node) => areExpressionsEqual(node, subject)));
  return isFormula ? [first, second] : null;
}

/** A differential equation is reworked without repeating its initial conditions. */
function omitInitialConditions([previous, next]: Claim): Claim {
  const problem =
    previous.kind === 'system' && next.kind === 'relation' && findFunctionProblem(previous);
  const [equation, otherEquation] = problem
    ? getChildren(previous).filter((part) => hasUnknownFunction(part, problem))
    : [];
  return [equation && !otherEquation ? equation : previous, next];
}

function listStatementClaims(lines: Claim): Claim[] {
  const [previous, next] = differentiateToMatch(
    unifyDependentVariables(omitInitialConditions(lines)),
  );
  if (introducesName([previous, next])) return [];
  const formulas = findFormulas([previous, next]);
  if (formulas) return [formulas];
  const [previousList, nextList] = [readCommasAsOr(previous), readCommasAsOr(next)];
  const mayBeSystem = previousList !== previous && nextList === next;
  return [[previousList, nextList], ...(mayBeSystem ? [[previous, next] as const] : [])];
}

/** An expression after an equation continues one of its sides, or is the value of its unknown. */
function listContinuationClaims([previous, next]: Claim): Claim[] {
  const [left, right] = [listEquationSides(previous)[0], listEquationSides(previous).at(-1)];
  if (!left || !right) return [];
  const [unknown, otherUnknown] = listFreeSymbols(previous);
  const solutionClaims: Claim[] =
    isConstantValue(next) && unknown && !otherUnknown && !isSubject(left)
      ? [[previous, createComparison(createSymbol(unknown), '=', next)]]
      : [];
  if (getLiteralValue(right) === null || isSubject(left)) {
    return [[right, next], ...solutionClaims, [left, next]];
  }
  return solutionClaims.length > 0 ? solutionClaims : [[left, next]];
}

/** An equation after an expression repeats it on the left, or names the number that it gives. */
function listRestatementClaims([previous, next]: Claim): Claim[] {
  const [left, right, ...others] = listEquationSides(next);
  if (!left || !right) return [];
  if (areExpressionsEqual(left, previous)) {
    if (others.length > 0) return [[createComparison(previous, '=', previous), next]];
    // `x**2 - 1`, then `x**2 - 1 = 0`, starts to solve an equation.
    return isConstantValue(right) && !isConstantValue(previous) ? [] : [[previous, right]];
  }
  const namesNumber =
    left.kind === 'symbol' && isConstantValue(previous) && !hasPendingCall(previous);
  return namesNumber && isConstantValue(right) && others.length === 0 ? [[previous, right]] : [];
}

/** What `next` may be claiming, likeliest first. Empty if it makes something new. */
export function listClaims(previousLine: Expression, nextLine: Expression): Claim[] {
  const [first, second] = [expandNotation(previousLine), expandNotation(nextLine)];
  const next = readAnswer(second, first);
  const lines: Claim = [readAnswer(first, second), next];
  if (isStatement(lines[0])) {
    return isStatement(next) ? listStatementClaims(lines) : listContinuationClaims(lines);
  }
  return isStatement(next) ? listRestatementClaims(lines) : [lines];
}
