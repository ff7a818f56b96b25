import { parseStoredSource } from '../../../lib/derivation/stepExpression';
import type { StoredTyping } from '../../../lib/document/sessionRecord';
import { putStep, removeSteps } from '../../../lib/document/stepChanges';
import { restoreRun } from '../../../lib/typing/storedRun';
import { createTypesetBuffer } from '../../../lib/typing/typesetBuffer';
import { addKnownNames, readUnchangedRun } from '../../../lib/typing/typingRun';
import { WHOLE_FORMULA } from '../../../lib/typing/typingTarget';
import type { EditorContext, EditorData, Typing } from './editorState';
import { getCurrentStep, getSnapshot } from './snapshots';
import { createBufferAtEnd, createLineRun, createSourceRun, updateRun } from './typingInput';
import { saveTyping } from './typingSave';

/** The typing with its stored text in the source field. */
function createTyping(state: EditorData, stored: StoredTyping, context: EditorContext): Typing {
  const { text, location, placement, baseStep, hasAddedStep } = stored;
  const { currentIndex } = state;
  const before = hasAddedStep ? removeSteps(state, currentIndex, currentIndex + 1) : state;
  const base = putStep(getSnapshot(before), before.currentIndex, baseStep);
  const { symbols } = context.getLine(base);
  const partRun = location && restoreRun(text, location, symbols, base.document.angleUnit);
  const ownsCurrentStep = hasAddedStep || placement === 'replace';
  return {
    run: partRun ?? createSourceRun(base, context, text),
    base,
    placement,
    stepId: ownsCurrentStep ? getCurrentStep(state).id : context.createId(),
    isPartial: partRun !== null,
    // The preview marks the part that the text will replace.
    preview: partRun && readUnchangedRun({ ...partRun, display: 'typeset' }).preview,
    error: null,
    requestedSelection: null,
    stored,
  };
}

/**
 * Resumes the run that a restart interrupted, so that it still amends and can discard its step. A
 * run whose text is that step goes on in the formula, and any other in the source field.
 */
export function restoreTyping(
  state: EditorData,
  stored: StoredTyping,
  context: EditorContext,
): EditorData {
  const typing = createTyping(state, stored, context);
  const restored = { ...state, typing };
  // Valid text is stored as canonical source, which typed input could read differently.
  const formula = stored.location ? null : parseStoredSource(stored.text);
  if (!formula) return saveTyping(restored, context).state;

  const { id, source, addedSymbols } = getCurrentStep(state);
  if (id !== typing.stepId || source !== stored.text) {
    return saveTyping(updateRun(restored, addKnownNames(typing.run, formula)), context).state;
  }
  const run = addKnownNames(createLineRun(typing.base, WHOLE_FORMULA, context), formula);
  const buffer = createBufferAtEnd(createTypesetBuffer(formula, { path: '' }).text);
  return updateRun({ ...restored, mode: 'formula' }, { ...run, buffer, addedSymbols });
}
