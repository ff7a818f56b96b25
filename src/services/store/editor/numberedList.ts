import { addProblem } from '../../../lib/document/problemChanges';
import { UNTITLED_PROBLEM } from '../../../lib/document/problems';
import { createStep, TYPED_LINE } from '../../../lib/document/step';
import type { Snapshot } from '../../../lib/document/document';
import { parseInput, type InputResult } from '../../../lib/input/parseInput';
import { isWholeFormula } from '../../../lib/typing/typingTarget';
import type { EditorContext, EditorData } from './editorState';
import { commitSnapshot } from './snapshots';
import { discardTyping, KEYBOARD_CLOSED } from './typingSave';

function parseProblem(text: string, { document }: Snapshot): InputResult {
  const { symbols, angleUnit } = document;
  return parseInput(text, new Set(symbols.map(({ name }) => name)), { symbols, angleUnit });
}

/** The items of `text`, if it is a numbered list of exercises that can all be read. */
export function findListItems(text: string, state: EditorData): readonly string[] | null {
  const { items } = parseProblem(text, state);
  return items?.every((item) => parseProblem(item, state).ok) ? items : null;
}

/** Offers separate problems if the change from `previous` pasted a list into the source field. */
export function offerProblems(state: EditorData, previous: EditorData): EditorData {
  const run = state.typing?.run;
  const previousText = previous.typing?.run.buffer.text ?? '';
  if (!run || !isWholeFormula(run.target)) return state;
  // One typed or deleted character is no paste, and must not raise the question again.
  if (Math.abs(run.buffer.text.length - previousText.length) <= 1) return state;
  const texts = findListItems(run.buffer.text, state);
  return texts
    ? { ...state, ...KEYBOARD_CLOSED, question: { kind: 'numberedList', texts } }
    : state;
}

/** Replaces the pasted text by a problem for each item, and makes the first of them current. */
export function answerNumberedList(state: EditorData, context: EditorContext): EditorData {
  if (state.question?.kind !== 'numberedList') return state;
  const steps = state.question.texts.flatMap((text) => {
    const input = parseProblem(text, state);
    const fields = { label: 'New formula', operation: TYPED_LINE };
    return input.ok ? [createStep({ ...fields, expression: input.expression }, context)] : [];
  });
  const before = discardTyping(state);
  const { document } = steps.reduce<Snapshot>(
    (result, step) => addProblem(result, step, null),
    before,
  );
  const snapshot = { document, currentIndex: document.steps.length - steps.length };
  return commitSnapshot(
    before,
    snapshot,
    steps.map((step) => ({ ...step, heading: UNTITLED_PROBLEM })),
  );
}
