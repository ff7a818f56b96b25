import type { Expression } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { listAlternatives } from '../operations/statements';
import { hasPendingCall, isPartlyExpanded, isSimplified } from './isSimplified';
import { expandSetNotation, isSet } from './setNotation';

/** The side of `relation` that is a lone variable: the middle of `1 < x < 2`, or else the first. */
function findSubject(relation: Expression): Expression | undefined {
  if (relation.kind !== 'relation') return undefined;
  const isChain = relation.children.length === 3 && !relation.operators.includes('=');
  return (isChain ? relation.children.slice(1, 2) : relation.children).find(
    (side) => side.kind === 'symbol',
  );
}

/** Whether each of `relations` gives a variable in terms that are free of all such variables. */
function isSolvedForm(relations: readonly Expression[]): boolean {
  const subjectNames = relations.flatMap((relation) => {
    const subject = findSubject(relation);
    return subject ? listFreeSymbols(subject) : [];
  });
  return relations.every((relation) => {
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
  if (isRelational(statement)) return listAlternatives(statement).every(isSolvedForm);
  if (isSet(statement)) return isSimplified(statement);
  if (isRelational(problem) && listFreeSymbols(answer).length > 0) return false;
  return isSimplified(answer) && (hasPendingCall(problem) || !isPartlyExpanded(answer));
}
