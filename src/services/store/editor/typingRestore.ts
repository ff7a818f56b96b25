import type { StoredTyping } from '../../../lib/document/sessionRecord';
import { putStep, removeSteps } from '../../../lib/document/stepChanges';
import { restoreRun } from '../../../lib/typing/storedRun';
import { createRun, readUnchangedRun } from '../../../lib/typing/typingRun';
import { WHOLE_FORMULA } from '../../../lib/typing/typingTarget';
import type { EditorContext, EditorData, Typing } from './editorState';
import { getCurrentStep, getSnapshot } from './snapshots';
import { createBufferAtEnd, createLineRun, createSourceRun, updateRun } from './typingInput';
import { readTyping, saveTyping } from './typingSave';

/** Resumes the run that a restart interrupted, so that it still amends and can discard its step. */
export function restoreTyping(
  state: EditorData,
  stored: StoredTyping,
  context: EditorContext,
): EditorData {
  const { text, location, placement, baseStep, hasAddedStep } = stored;
  const { currentIndex } = state;
  const before = hasAddedStep ? removeSteps(state, currentIndex, currentIndex + 1) : state;
  const base = putStep(getSnapshot(before), before.currentIndex, baseStep);
  const { symbols } = context.getLine(base);
  const partRun = location && restoreRun(text, location, symbols, base.document.angleUnit);
  const run = partRun ?? createSourceRun(base, context, text);
  const ownsCurrentStep = hasAddedStep || placement === 'replace';
  const typing: Typing = {
    run,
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
  const { state: saved, question } = saveTyping({ ...state, typing }, context);
  const reading = readTyping(run);
  if (!reading.ok || question) return saved;
  const typesetText = createRun(reading.draft.expression, WHOLE_FORMULA, symbols).buffer.text;
  const formulaRun = createLineRun(base, WHOLE_FORMULA, context);
  return updateRun(
    { ...saved, mode: 'formula' },
    { ...formulaRun, buffer: createBufferAtEnd(typesetText) },
  );
}
