import type { StepDraft, StepOperation } from '../derivation/model';
import { cacheStepExpression, getStepExpression } from '../derivation/stepExpression';
import { PARTIAL_EDIT } from '../edits/editResult';
import { createNumber, PLACEHOLDER } from '../expression/builders';
import { printSource } from '../expression/printSource';
import type { Document, Step } from './document';

/** The impure inputs of a change. */
export interface ChangeContext {
  readonly timestamp: string;
  readonly createId: () => string;
}

/** A whole line, typed or pasted. */
export const TYPED_LINE: StepOperation = { name: 'type', claimsEquivalence: true };

/** No source that starts with this parses. */
export const UNREADABLE_PREFIX = '# ';

const DIRECT_OPERATION_NAMES = [TYPED_LINE.name, PARTIAL_EDIT.name, 'resizeMatrix'];

export function createStep(draft: StepDraft, { timestamp, createId }: ChangeContext): Step {
  const step: Step = {
    id: createId(),
    source: printSource(draft.expression),
    label: draft.label,
    createdAt: timestamp,
    unevaluated: draft.unevaluated ?? false,
    operation: draft.operation,
    addedConditions: draft.addedConditions ?? [],
    removedConditions: draft.removedConditions ?? [],
    resetsConditions: draft.resetsConditions ?? false,
    addedSymbols: draft.addedSymbols ?? [],
    removedSymbolNames: draft.removedSymbolNames ?? [],
    remark: draft.remark ?? null,
    operandSource: null,
    definitionSources: draft.definitionSources ?? [],
    call: draft.call ?? null,
    note: null,
    customLabel: null,
    isIntentionalChange: false,
    heading: null,
  };
  return cacheStepExpression(step, draft.expression);
}

export function createStartStep(context: ChangeContext): Step {
  const operation = { name: 'start', claimsEquivalence: false };
  return createStep({ expression: createNumber('0'), label: 'Start', operation }, context);
}

export function isStartStep({ source, operation }: Step): boolean {
  return source === '0' && operation.name === 'start';
}

/** For a damaged step, so that the rest of its session still works and the user sees what it was. */
export function markUnreadable(step: Step): Step {
  const operation = { name: 'unreadable', claimsEquivalence: false };
  return { ...step, source: UNREADABLE_PREFIX + step.source, operation };
}

/** A line that awaits its formula. It is in no count, check or export. */
export function createEmptyStep(context: ChangeContext): Step {
  const operation = { name: 'empty', claimsEquivalence: true };
  return createStep({ expression: PLACEHOLDER, label: 'Next line', operation }, context);
}

export function isEmptyStep(step: Step): boolean {
  return step.operation.name === 'empty';
}

/** Whether the user wrote `step`'s formula, as opposed to moving or transforming the one above. */
export function isDirectEdit(step: Step): boolean {
  return DIRECT_OPERATION_NAMES.includes(step.operation.name);
}

/** A copy of `step` with `fields`, which keeps the parsed formula and the layouts cached for it. */
export function updateStepFields(step: Step, fields: Partial<Omit<Step, 'source'>>): Step {
  const updated = { ...step, ...fields };
  const expression = getStepExpression(step);
  return expression ? cacheStepExpression(updated, expression) : updated;
}

export function getStep({ steps }: Document, index: number): Step {
  const step = steps[index];
  if (!step) throw new RangeError(`index must be between 0 and ${steps.length - 1}, got ${index}`);
  return step;
}

/** Counts from 1, leaving out "Start" and the empty lines above. */
export function getLineNumber({ steps }: Document, index: number): number {
  return index - steps.slice(0, index).filter(isEmptyStep).length;
}

/** The number of steps that hold a formula, without "Start". */
export function countLines(document: Document): number {
  return getLineNumber(document, document.steps.length) - 1;
}
