/** The ways in which people write solutions, as plain relations. */
import { createCall, createConstant, createSymbol, createTuple } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildren, hasNode, listNodes, mapChildren } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { isCallOf } from '../operations/nodes';
import { isEquation, listAlternatives } from '../operations/statements';
import { substituteExpression } from '../operations/substitution';
import { describeMembership, expandSetNotation, isSet } from './setNotation';
import { listEquationSides } from './sides';

/** The customary names of the integer in a periodic family of solutions. */
export const PARAMETER_NAMES = ['n', 'k', 'm'];
/** `x_1`, or else `x_12` or `x[1, 2]` before a ±. */
const NUMBERED_NAME_PATTERN = /^([A-Za-z]+)(_\d(?:_?\d)?|\[1, 2\])$/;

/** The `n` of "n is an integer", if it has a parameter's name. Null for any other statement. */
function findParameterName(node: Expression): string | null {
  const [element, set] = isCallOf(node, ['Contains']) ? getChildren(node) : [];
  const isParameter = element?.kind === 'symbol' && PARAMETER_NAMES.includes(element.name);
  return isParameter && set?.kind === 'constant' && set.name === 'Integers' ? element.name : null;
}

/**
 * Drops "n is an integer", which the engine assumes of a family's parameter. It stays if `line` has
 * no other variable, because `n` is then the unknown.
 */
function removeParameterRanges(line: Expression): Expression {
  const parameterNames = listNodes(line).map(findParameterName);
  if (listFreeSymbols(line).every((name) => parameterNames.includes(name))) return line;
  const removeRange = (node: Expression): Expression => {
    if (node.kind === 'system' || node.kind === 'disjunction')
      return mapChildren(node, removeRange);
    return findParameterName(node) === null ? node : createConstant('True');
  };
  return removeRange(line);
}

/** Under an equation in one unknown, `2, -2` lists solutions. Only `(0, oo)` is still an interval. */
function readSolutionList(node: Expression, other: Expression): Expression {
  if (node.kind !== 'tuple' || !isEquation(other) || listFreeSymbols(other).length !== 1)
    return node;
  const isUnbounded = hasNode(node, (part) => part.kind === 'constant' && part.name === 'oo');
  return isUnbounded ? node : createCall('FiniteSet', node.children);
}

/** Reads `{1, 2}`, `S = [1, 2)`, `(1, 2)` and `1` as a statement about `unknowns`. */
function readBareAnswer(node: Expression, unknowns: readonly string[]): Expression {
  const [name, value] = listEquationSides(node);
  const isNamedSet = name?.kind === 'symbol' && !unknowns.includes(name.name);
  const set = isNamedSet && value && isSet(value) ? value : node;
  const symbols = [...unknowns].sort().map(createSymbol);
  const element = symbols.length > 1 ? createTuple(symbols) : symbols[0];
  if (!element) return node;
  if (isSet(set)) return describeMembership(element, set);
  if (node.kind !== 'tuple' && node.kind !== 'list') return node;
  if (symbols.length > 1) return describeMembership(element, createCall('FiniteSet', [node]));
  const isOpen = createConstant(node.kind === 'tuple' ? 'True' : 'False');
  const interval = createCall('Interval', [...node.children, isOpen, isOpen]);
  return node.children.length === 2 ? describeMembership(element, interval) : node;
}

/** Reads `x_1 = 2, x_2 = 3` as one alternative for each number, if `x` is among `unknowns`. */
function readNumberedSolutions(node: Expression, unknowns: readonly string[]): Expression {
  const groups = new Map<string, Expression[]>();
  for (const relation of listAlternatives(node).flat()) {
    const subject = relation.kind === 'relation' ? relation.children[0] : undefined;
    const [, stem = '', number = ''] =
      NUMBERED_NAME_PATTERN.exec(subject ? printSource(subject) : '') ?? [];
    if (!subject || !unknowns.includes(stem) || unknowns.includes(printSource(subject)))
      return node;
    const renamed = substituteExpression(relation, subject, createSymbol(stem));
    groups.set(number, [...(groups.get(number) ?? []), renamed]);
  }
  const children = [...groups.values()].map((parts): Expression => ({
    kind: 'system',
    children: parts,
  }));
  return children.length > 0 ? { kind: 'disjunction', children } : node;
}

/** The free symbols of `node`, without the parameter of a periodic family. */
function listUnknowns(node: Expression): string[] {
  const isPeriodic = hasNode(node, (part) => part.kind === 'constant' && part.name === 'pi');
  return listFreeSymbols(node).filter((name) => !(isPeriodic && PARAMETER_NAMES.includes(name)));
}

/** Reads `x - 2 = 0, x - 3 = 0` with "or": two equations rarely hold together for one unknown. */
export function readCommasAsOr(node: Expression): Expression {
  if (node.kind !== 'system' || listUnknowns(node).length !== 1) return node;
  const children = node.children.filter((part) => part.kind !== 'constant' || part.name !== 'True');
  return children.every(isEquation) ? { kind: 'disjunction', children } : node;
}

/** `node` with its sets and numbered solutions as relations. `other` is the line beside it. */
export function readAnswer(node: Expression, other: Expression): Expression {
  const isAfterStatement = isRelational(other) || isCallOf(other, ['Contains']);
  const unknowns = isAfterStatement ? listFreeSymbols(other) : [];
  const answer = readBareAnswer(readSolutionList(node, other), unknowns);
  const statement = expandSetNotation(removeParameterRanges(answer));
  return readNumberedSolutions(statement, unknowns);
}
