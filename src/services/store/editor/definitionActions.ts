import { convertToDefinition } from '../../../lib/definitions/convertToDefinition';
import { findDefinitionError } from '../../../lib/definitions/definitionErrors';
import { getStepExpression } from '../../../lib/derivation/stepExpression';
import { createStep, isDirectEdit, TYPED_LINE } from '../../../lib/document/step';
import { insertSteps, rewriteStep } from '../../../lib/document/stepChanges';
import { getRunText, type Reading } from '../../../lib/typing/typingRun';
import type { EditorContext, EditorData, Typing } from './editorState';
import { commitSnapshot } from './snapshots';

/** A typed equation becomes a definition in place. A computed one stays, above its definition. */
export function defineFromLine(state: EditorData, context: EditorContext): EditorData {
  const { step: current, definitions } = context.getLine(state);
  const formula = getStepExpression(current);
  const expression = formula && convertToDefinition(formula);
  if (!expression) return state;
  const message = findDefinitionError(expression, definitions);
  if (message) return { ...state, notice: { tone: 'error', message } };
  const step = createStep(
    { expression, label: 'Use as a definition', operation: TYPED_LINE },
    context,
  );
  const snapshot = isDirectEdit(current)
    ? rewriteStep(state, state.currentIndex, step)
    : insertSteps(state, [step]);
  return commitSnapshot(state, snapshot, [step]);
}

/** Turns the reading of a definition that cannot hold, such as a circular one, into a refusal. */
export function checkTypedDefinition(
  reading: Reading,
  { run, base, placement }: Typing,
  context: EditorContext,
): Reading {
  if (!reading.ok) return reading;
  const { expression } = reading.draft;
  if (expression.kind !== 'definition' || expression === run.base) return reading;
  const line = context.getLine(base);
  const definitions = placement === 'replace' ? line.definitions : line.definitionsBelow;
  const message = findDefinitionError(expression, definitions);
  if (!message) return reading;
  const text = getRunText(run);
  return { ok: false, error: { message, text, start: 0, end: text.length } };
}
