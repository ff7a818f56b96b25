import { mergeSymbols } from '../derivation/stepSymbols';
import type { Document, Snapshot, Step } from './document';
import { getProblemAt } from './problems';
import { getStep, isDirectEdit, isEmptyStep, TYPED_LINE, updateStepFields } from './step';

function spliceSteps(
  document: Document,
  startIndex: number,
  endIndex: number,
  steps: readonly Step[],
): Document {
  const [before, after] = [document.steps.slice(0, startIndex), document.steps.slice(endIndex)];
  return { ...document, steps: before.concat(steps, after) };
}

/** Whether both hold the same steps, in the same order and with the same settings. */
export function areDocumentsEqual(first: Document, second: Document): boolean {
  return (
    first.symbols === second.symbols &&
    first.angleUnit === second.angleUnit &&
    first.isPractice === second.isPractice &&
    first.steps.length === second.steps.length &&
    first.steps.every((step, index) => step === second.steps[index])
  );
}

export function putStep(snapshot: Snapshot, index: number, step: Step): Snapshot {
  const { document, currentIndex } = snapshot;
  return { document: spliceSteps(document, index, index + 1, [step]), currentIndex };
}

export function updateStep(
  snapshot: Snapshot,
  index: number,
  fields: Partial<Omit<Step, 'source'>>,
): Snapshot {
  return putStep(snapshot, index, updateStepFields(getStep(snapshot.document, index), fields));
}

/** Inserts `steps` below the current step, and makes the last of them current. */
export function insertSteps(
  { document, currentIndex }: Snapshot,
  steps: readonly Step[],
): Snapshot {
  const index = currentIndex + 1;
  const inserted = {
    document: spliceSteps(document, index, index, steps),
    currentIndex: currentIndex + steps.length,
  };
  // "Start" is about to be hidden, so the title and note of a blank page pass to its first line.
  const { heading, note } = getStep(document, getProblemAt(document, 0).startIndex);
  if (currentIndex > 0 || steps.length === 0 || (heading === null && note === null))
    return inserted;
  return document.steps.length === 1
    ? updateStep(updateStep(inserted, 1, { heading, note }), 0, { heading: null, note: null })
    : updateStep(updateStep(inserted, 1, { heading }), 1 + steps.length, { heading: null });
}

/** Removes the steps from `startIndex` up to `endIndex`. If one was current, the one above is. */
export function removeSteps(snapshot: Snapshot, startIndex: number, endIndex: number): Snapshot {
  const document = spliceSteps(snapshot.document, startIndex, endIndex, []);
  if (snapshot.currentIndex < startIndex) return { document, currentIndex: snapshot.currentIndex };
  const index = Math.max(snapshot.currentIndex - (endIndex - startIndex), startIndex - 1);
  return { document, currentIndex: Math.max(index, Math.min(1, document.steps.length - 1)) };
}

/** Gives the step at `index` the formula of `replacement`, and keeps what the user wrote about it. */
export function rewriteStep(snapshot: Snapshot, index: number, replacement: Step): Snapshot {
  const step = getStep(snapshot.document, index);
  const addedNames = replacement.addedSymbols.map(({ name }) => name);
  const rewritten = updateStepFields(replacement, {
    id: step.id,
    createdAt: step.createdAt,
    heading: step.heading,
    note: step.note,
    customLabel: step.customLabel,
    addedSymbols: mergeSymbols(step.addedSymbols, replacement.addedSymbols).filter(
      ({ name }) => !replacement.removedSymbolNames.includes(name),
    ),
    removedSymbolNames: [...step.removedSymbolNames, ...replacement.removedSymbolNames].filter(
      (name) => !addedNames.includes(name),
    ),
  });
  return putStep(snapshot, index, rewritten);
}

/** One step with the result of `steps`, which were made from `original` and are to replace it. */
export function mergeSteps(original: Step, steps: readonly Step[]): Step {
  const last = steps.at(-1) ?? original;
  const isByHand = steps.some(isDirectEdit);
  const conditions = [...(isByHand ? [] : [original]), ...steps].reduce<string[]>(
    (kept, step) => [
      ...kept.filter((item) => !step.resetsConditions && !step.removedConditions.includes(item)),
      ...step.addedConditions,
    ],
    [],
  );
  const keepsFormula = last.source === original.source;
  const claimsEquivalence = [original, ...steps].every((step) => step.operation.claimsEquivalence);
  return updateStepFields(last, {
    label: keepsFormula ? original.label : isByHand ? 'Corrected by hand' : last.label,
    operation: keepsFormula
      ? original.operation
      : { name: isByHand ? TYPED_LINE.name : last.operation.name, claimsEquivalence },
    operandSource: isByHand ? null : original.operandSource,
    definitionSources: isByHand
      ? []
      : [...new Set([original, ...steps].flatMap((step) => step.definitionSources))],
    call: null,
    addedConditions: [...new Set(conditions)],
    removedConditions: [original, ...steps].flatMap((step) => step.removedConditions),
    addedSymbols: mergeSymbols(
      [],
      steps.flatMap((step) => step.addedSymbols),
    ),
  });
}

/** What `next` inherits when `step` is deleted: its heading, conditions and symbols. */
function getInheritedFields(step: Step, next: Step): Partial<Step> {
  // An assumption is the whole content of its step, and is deleted with it.
  if (step.operation.name === 'assume') return { heading: step.heading };
  const isComputed = !isDirectEdit(next) && !isEmptyStep(next) && !next.resetsConditions;
  const conditions = isComputed ? step.addedConditions : [];
  return {
    heading: step.heading,
    addedConditions: [...new Set([...conditions, ...next.addedConditions])].filter(
      (condition) => !next.removedConditions.includes(condition),
    ),
    addedSymbols: mergeSymbols(step.addedSymbols, next.addedSymbols).filter(
      ({ name }) => !next.removedSymbolNames.includes(name),
    ),
    removedSymbolNames: [...new Set([...step.removedSymbolNames, ...next.removedSymbolNames])],
  };
}

/** "Start" cannot be deleted. Deleting the only line of a problem deletes the problem. */
export function deleteLine(snapshot: Snapshot, index: number): Snapshot {
  if (index === 0) return snapshot;
  const { document, currentIndex } = snapshot;
  const { startIndex, endIndex } = getProblemAt(document, index);
  if (index + 1 === endIndex) return removeSteps(snapshot, index, endIndex);
  const fields = getInheritedFields(getStep(document, index), getStep(document, index + 1));
  const removed = removeSteps(updateStep(snapshot, index + 1, fields), index, index + 1);
  const staysInProblem = currentIndex === index && index === startIndex;
  return staysInProblem ? { ...removed, currentIndex: index } : removed;
}

/** Deletes the line above `index` in its problem, and keeps its note. */
export function replaceLineAbove(snapshot: Snapshot, index: number): Snapshot {
  const { document } = snapshot;
  if (index <= getProblemAt(document, index).startIndex) return snapshot;
  const notes = [index - 1, index].flatMap((stepIndex) => getStep(document, stepIndex).note ?? []);
  return deleteLine(updateStep(snapshot, index, { note: notes.join('\n') || null }), index - 1);
}

/** Removes the current step if it is an empty line on which nothing else was written either. */
export function dropEmptyLine({ document, currentIndex }: Snapshot): Snapshot {
  const step = getStep(document, currentIndex);
  const isUnused =
    isEmptyStep(step) &&
    step.heading === null &&
    step.note === null &&
    step.addedSymbols.length + step.removedSymbolNames.length === 0;
  const snapshot = { document, currentIndex };
  return isUnused ? removeSteps(snapshot, currentIndex, currentIndex + 1) : snapshot;
}

/** The number of steps below the current one in its problem. */
export function countLaterSteps({ document, currentIndex }: Snapshot): number {
  return getProblemAt(document, currentIndex).endIndex - currentIndex - 1;
}

export function discardLaterSteps(snapshot: Snapshot): Snapshot {
  const { document, currentIndex } = snapshot;
  return removeSteps(snapshot, currentIndex + 1, getProblemAt(document, currentIndex).endIndex);
}
