import { findExpressionWithText, getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { isAugmentedMatrix } from '../expression/augmentedMatrix';
import { findWrittenMatrix, ROW_OPERATIONS } from '../operations/definitions/rowOperations';
import { isReducedEchelonForm } from '../operations/echelonForm';
import type { Line } from './line';

/**
 * Whether `step` claims to be row-equivalent to the lines above, and not equal to them. That holds
 * from an augmented bar or a row operation on, until a line makes something new.
 */
export function isRowReduction(step: Step, above: Line | null): boolean {
  const expression = findExpressionWithText(step, 'Matrix(');
  const matrix = expression && findWrittenMatrix(expression)?.matrix;
  if (!matrix) return false;
  if (isAugmentedMatrix(matrix)) return true;
  if (ROW_OPERATIONS.some(({ id }) => id === step.operation.name)) return true;
  const continuesAbove = step.operation.claimsEquivalence && !step.isIntentionalChange;
  return continuesAbove && above !== null && above.comparesRows;
}

/** Whether a row reduction that ends with `step` is finished. */
export function isReducedMatrix(step: Step): boolean {
  const expression = getStepExpression(step);
  return expression?.kind === 'matrix' && isReducedEchelonForm(expression);
}
