import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import {
  findFunctionProblem,
  hasUnknownFunction,
  isSolutionForm,
} from '../operations/functionProblem';
import { getLiteralValue } from '../operations/nodes';
import { listAlternatives } from '../operations/statements';
import { hasPendingCall, isPartlyExpanded, isSimplified } from './isSimplified';
import { expandSetNotation, hasTooManyAlternatives, isSet } from './setNotation';

const SUBJECT_KINDS = ['symbol', 'index', 'dependentVariable', 'primedCall'];

/** The side of `relation` that is a lone variable: the middle of `1 < x < 2`, or else the first. */
function findSubject(relation: Expression): Expression | undefined {
  if (relation.kind !== 'relation') return undefined;
  const isChain = relation.children.length === 3 && !relation.operators.includes('=');
  return (isChain ? relation.children.slice(1, 2) : relation.children).find((side) =>
    SUBJECT_KINDS.includes(side.kind),
  );
}

/** Whether each of `relations` gives a variable in terms that are free of all such variables. */
function isSolvedForm(relations: readonly Expression[]): boolean {
  const subjectNames = relations.flatMap((relation) => {
    const subject = findSubject(relation);
    return subject?.kind === 'symbol' ? [subject.name] : [];
  });
  return relations.every((relation) => {
    // `x ∈ ℝ` and "n is an integer" have nothing to solve.
    if (relation.kind === 'constant' || relation.kind === 'call') return true;
    const subject = findSubject(relation);
    if (!subject || relation.kind !== 'relation') return false;
    const values = relation.children.filter((side) => side !== subject);
    // In `x = 4/2 = 2`, the last side is the answer.
    return (relation.operators.includes('=') ? values.slice(-1) : values).every(
      (value) =>
        isSimplified(value) && !listFreeSymbols(value).some((name) => subjectNames.includes(name)),
    );
  });
}

/**
 * Whether `answer` leaves nothing to do: solved relations, a set, or a simplified expression. It
 * judges the form alone. `problem` is the first line of the problem.
 */
export function isFinishedAnswer(answer: Expression, problem: Expression): boolean {
  const statement = expandSetNotation(answer);
  const functionProblem = findFunctionProblem(problem);
  if (functionProblem && hasUnknownFunction(statement, functionProblem)) {
    return isSolutionForm(statement, functionProblem) && !hasPendingCall(statement);
  }
  if (isRelational(statement)) {
    return !hasTooManyAlternatives(answer) && listAlternatives(statement).every(isSolvedForm);
  }
  if (isSet(statement)) return isSimplified(statement);
  if (isRelational(problem)) {
    // After `2*x = 7 - 3`, a bare 4 continues the right side. After `2*x = 4`, a bare 2 is `x`.
    const lastSide = getChildren(problem).at(-1);
    const isSolution = lastSide !== undefined && getLiteralValue(lastSide) !== null;
    return isSolution && listFreeSymbols(answer).length === 0 && isSimplified(answer);
  }
  return isSimplified(answer) && (hasPendingCall(problem) || !isPartlyExpanded(answer));
}
