/** An answer under its differential equation or recurrence is checked by substitution. */
import type { SymbolDefinition } from '../derivation/model';
import { createRelation, createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasNode, mapChildren } from '../expression/path';
import { hasPlusMinus, listPlusMinusBranches } from '../expression/plusMinus';
import { printPython } from '../expression/printPython';
import { hasPlaceholder } from '../expression/symbols';
import { findFunctionProblem, isSolutionForm } from '../operations/functionProblem';
import { createList } from '../operations/nodes';
import { writeRealRoots } from '../operations/rootReadings';
import {
  countAlternatives,
  isEquation,
  listAlternatives,
  listRelations,
  MAX_ALTERNATIVE_COUNT,
} from '../operations/statements';

/** The formulas are `printPython` texts of lists of relations. */
export interface SolutionCheckArguments {
  readonly problem: string;
  readonly functions: readonly string[];
  readonly variable: string;
  readonly isRecurrence: boolean;
  /** Each alternative of the answer, and each sign of its ±. None stands for "no solution". */
  readonly alternatives: readonly string[];
}

const PRIME_VARIABLES = ['x', 't'];

/** `y' = 2*y` doesn't show its variable, so an answer may be in x or in t. */
function adoptVariable(next: Expression, problem: Expression, variable: string): Expression {
  const isWritten = (root: Expression, name: string): boolean =>
    hasNode(root, (node) => 'name' in node && node.name === name);
  const answer = expandNotation(next);
  const other = PRIME_VARIABLES.find((name) => isWritten(next, name) && !isWritten(problem, name));
  if (!other || isWritten(problem, variable) || isWritten(next, variable)) return answer;
  const rename = (node: Expression): Expression =>
    node.kind === 'symbol' && node.name === other
      ? createSymbol(variable)
      : mapChildren(node, rename);
  return rename(answer);
}

/** In `y = e**x*e**x = e**(2*x)`, the last side is the answer. */
function shortenChain(relation: Expression): Expression {
  const sides = relation.kind === 'relation' && isEquation(relation) ? relation.children : [];
  const [first, last] = [sides[0], sides.at(-1)];
  return first && last && sides.length > 2 ? createRelation(['='], [first, last]) : relation;
}

/** Returns null unless `previous` is such a problem and `next` has the form of its solution. */
export function createSolutionArguments(
  previous: Expression,
  next: Expression,
  symbols: readonly SymbolDefinition[],
): SolutionCheckArguments | null {
  const problem = findFunctionProblem(previous);
  if (!problem || hasPlusMinus(previous) || [previous, next].some(hasPlaceholder)) return null;
  if (countAlternatives(next) > MAX_ALTERNATIVE_COUNT) return null;
  const answer = adoptVariable(next, previous, problem.variable);
  const alternatives = listPlusMinusBranches(answer).flatMap(listAlternatives);
  const isAnswer = alternatives.every(
    (parts) =>
      parts.every(({ kind }) => kind === 'relation') && isSolutionForm(createList(parts), problem),
  );
  if (!isAnswer) return null;
  const printRelations = (relations: readonly Expression[]): string =>
    printPython(writeRealRoots(createList(relations), symbols));
  return {
    problem: printRelations(listRelations(previous)),
    functions: problem.names,
    variable: problem.variable,
    isRecurrence: problem.kind === 'recurrence',
    alternatives: alternatives.map((parts) => printRelations(parts.map(shortenChain))),
  };
}
