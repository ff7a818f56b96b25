import type { StepOperation } from '../derivation/model';
import { bindConstants } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { findTreeError } from '../expression/validation';
import type { Selection } from './selection';

export interface AcceptedEdit {
  readonly ok: true;
  readonly expression: Expression;
  readonly selection: Selection | null;
  readonly label: string;
  readonly operation: StepOperation;
  readonly addedConditions?: readonly string[];
}

export interface RefusedEdit {
  readonly ok: false;
  /** The reason, in the user's words. */
  readonly message: string;
}

export type EditResult = AcceptedEdit | RefusedEdit;

/** A change by hand of one part. It is compared with the line above, where mistakes happen. */
export const PARTIAL_EDIT: StepOperation = { name: 'edit', claimsEquivalence: true };

/**
 * Accepts the edit unless `expression` is not a valid formula. An `i` or `e` that the edit made the
 * variable of a sum or integral becomes that variable, as it does when the source is read back.
 */
export function createEditResult(
  { expression, selection }: Pick<AcceptedEdit, 'expression' | 'selection'>,
  label: string,
  operation: StepOperation = PARTIAL_EDIT,
  addedConditions?: readonly string[],
): EditResult {
  const message = findTreeError(expression);
  if (message !== null) return refuseEdit(message);
  const boundExpression = bindConstants(expression, []);
  return { ok: true, expression: boundExpression, selection, label, operation, addedConditions };
}

export function refuseEdit(message: string): RefusedEdit {
  return { ok: false, message };
}
