import { randomUUID } from 'node:crypto';
import type { StepDraft } from '../../src/lib/derivation/model';
import type { Snapshot } from '../../src/lib/document/document';
import { createRecord } from '../../src/lib/document/sessionRecord';
import type { Verdict } from '../../src/lib/page/line';
import { checkLinesWhile } from '../../src/services/checks/startStepChecks';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createEditorStore, type EditorStore } from '../../src/services/store/editorStore';
import type { StepPairCase } from '../fixtures/stepPairs';
import { CHANGE_CONTEXT, createDraft, createSnapshot } from './sessionFixtures';
import { createScalar } from './symbolFixtures';

/** Long enough that a verdict never depends on the speed of the machine. */
const DEADLINE_MS = 20_000;
const NO_CLIPBOARD = { getText: async () => '', setText: async () => {} };

/** An editor store that is open on `snapshot` and saves nothing. */
export function openSnapshot(snapshot: Snapshot): EditorStore {
  const editorStore = createEditorStore({ clipboard: NO_CLIPBOARD, createId: randomUUID });
  const record = createRecord('Session', snapshot, CHANGE_CONTEXT);
  editorStore.getState().dispatch({ type: 'openSession', record });
  return editorStore;
}

/** Runs every comparison of the page. Resolves to the verdict on each line after the first. */
export async function checkPage(engine: MathEngine, editorStore: EditorStore): Promise<Verdict[]> {
  await checkLinesWhile({ engine, editorStore }, () => true, DEADLINE_MS);
  const { document, page } = editorStore.getState();
  return document.steps.flatMap((_, index) => (index > 1 && page.getLine(index).verdict) || []);
}

/** The verdict on each of `drafts` after the first. */
export function checkDrafts(engine: MathEngine, drafts: readonly StepDraft[]): Promise<Verdict[]> {
  return checkPage(engine, openSnapshot(createSnapshot(drafts)));
}

export async function checkPair(
  engine: MathEngine,
  { previous, next, conditions, assumptions = {} }: StepPairCase,
): Promise<Verdict | undefined> {
  const addedSymbols = Object.entries(assumptions).map(([name, item]) => createScalar(name, item));
  const drafts = [previous, next].map((source) =>
    createDraft(source, { addedSymbols, addedConditions: conditions }),
  );
  return (await checkDrafts(engine, drafts))[0];
}
