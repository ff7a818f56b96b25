import {
  listUsedDefinitions,
  NO_DEFINITIONS,
  omitDefinitions,
} from '../../lib/definitions/definition';
import { restoreNames } from '../../lib/definitions/writtenForm';
import { replaceSelection } from '../../lib/edits/selection';
import { areExpressionsEqual } from '../../lib/expression/equality';
import {
  getOperand,
  getSelection,
  type ChangedOutcome,
  type OperationCall,
  type OperationTarget,
} from '../../lib/operations/operation';
import {
  listFieldValues,
  listVariableNames,
  type ParameterDefinition,
} from '../../lib/operations/parameters';
import { resolveTarget, selectDefinedValue } from '../../lib/operations/resolveTarget';
import { createFailedOutcome, type OperationOutcome } from './outcome';

/** If these find nothing to do to a name's value, that value is their result. */
const EVALUATING_IDS = ['evaluate', 'simplify', 'expand', 'factor', 'numericValue'];

/** "Differentiate by x" needs x as a variable, even where it has a value. */
function releaseVariables(
  target: OperationTarget,
  fields: readonly ParameterDefinition[],
  { parameters }: OperationCall,
): OperationTarget {
  const { written } = target;
  if (!written?.definitions) return target;
  const definitions = omitDefinitions(written.definitions, listVariableNames(fields, parameters));
  return definitions === written.definitions ? target : resolveTarget({ ...written, definitions });
}

function createValueOutcome(target: OperationTarget, call: OperationCall): ChangedOutcome | null {
  if (!target.written || !EVALUATING_IDS.includes(call.operationId)) return null;
  const { root } = selectDefinedValue(target.written);
  const replacement = getOperand(target);
  const { expression, selection } = replaceSelection(root, getSelection(target), replacement);
  if (areExpressionsEqual(expression, root)) return null;
  const operation = { name: call.operationId, claimsEquivalence: true };
  return {
    status: 'changed',
    draft: { expression, label: call.label, operation },
    replacement,
    selection: target.selection && selection,
  };
}

function restoreOutcome(outcome: ChangedOutcome, target: OperationTarget): ChangedOutcome {
  const { definitions } = target;
  if (!definitions?.length) return outcome;
  return {
    ...outcome,
    draft: { ...outcome.draft, expression: restoreNames(outcome.draft.expression, definitions) },
    replacement: restoreNames(outcome.replacement, definitions),
  };
}

/**
 * Calls `run`, which computes with the values in the resolved `target`. In its result, the names
 * that it left alone are names again, and the draft records what it takes to compute it anew.
 */
export async function runWithDefinitions(
  target: OperationTarget,
  call: OperationCall,
  fields: readonly ParameterDefinition[],
  run: (target: OperationTarget) => Promise<OperationOutcome>,
): Promise<OperationOutcome> {
  try {
    const released = releaseVariables(target, fields, call);
    const outcome = await run(released);
    const changed =
      outcome.status === 'changed'
        ? restoreOutcome(outcome, released)
        : outcome.status === 'unchanged' && createValueOutcome(released, call);
    if (!changed) return outcome;
    const { definitions = NO_DEFINITIONS } = released;
    const values = definitions.length > 0 ? listFieldValues(fields, call.parameters, released) : [];
    const definitionSources = values
      .flatMap((value) => listUsedDefinitions(value, definitions))
      .map(({ source }) => source);
    const { operationId, parameters } = call;
    const { selection } = target.written ?? target;
    const origin = { definitionSources, call: { operationId, parameters, selection } };
    return { ...changed, draft: { ...changed.draft, ...origin } };
  } catch (error) {
    return createFailedOutcome(error);
  }
}
