import { type ChangeContext, deriveStep, haveSameContent } from './deriveStep';
import type { Session, SessionRecord, SessionSummary, Step, StepDraft, StepVerdict } from './model';
import { cacheStepExpression, getStepExpression } from './stepExpression';
import { getSymbolsAtStep, mergeSymbols } from './stepSymbols';

export const MAX_STEP_COUNT = 1000;
const DEFAULT_SECONDS_PER_STEP = 2;
const NO_INVALID_TEXT = { invalidText: null, invalidTextLocation: null };

export function getCurrentRecordStep({ session, steps }: SessionRecord): Step {
  const step = steps[session.currentStepIndex];
  if (!step) {
    throw new RangeError(
      `currentStepIndex must be below ${steps.length}, got ${session.currentStepIndex}`,
    );
  }
  return step;
}

export function createRecord(title: string, { timestamp, createId }: ChangeContext): SessionRecord {
  const session: Session = {
    id: createId(),
    title,
    createdAt: timestamp,
    updatedAt: timestamp,
    currentStepIndex: 0,
    slideshowSecondsPerStep: DEFAULT_SECONDS_PER_STEP,
    ...NO_INVALID_TEXT,
  };
  const startStep: Step = {
    id: createId(),
    sessionId: session.id,
    index: 0,
    source: '0',
    label: 'Start',
    createdAt: timestamp,
    diffRemoved: [],
    diffAdded: [],
    unevaluated: false,
    operation: { name: 'start', claimsEquivalence: false },
    conditions: [],
    symbols: [],
    verdict: null,
  };
  return { session, steps: [startStep], declaredSymbols: [] };
}

export function updateSession(record: SessionRecord, fields: Partial<Session>): SessionRecord {
  return { ...record, session: { ...record.session, ...fields } };
}

/**
 * Replaces the steps after the current one with a step for each draft that changes something.
 * Returns `record` itself if none does.
 */
export function appendSteps(
  record: SessionRecord,
  drafts: readonly StepDraft[],
  context: ChangeContext,
): SessionRecord {
  const currentStep = getCurrentRecordStep(record);
  const steps = record.steps.slice(0, currentStep.index + 1);
  let symbols = getSymbolsAtStep(record.declaredSymbols, currentStep);
  let lastStep = currentStep;

  for (const draft of drafts) {
    symbols = mergeSymbols(symbols, draft.addedSymbols ?? []).filter(
      ({ name }) => !draft.removedSymbolNames?.includes(name),
    );
    const step = deriveStep(lastStep, draft, symbols, context);
    if (haveSameContent(step, lastStep)) continue;
    steps.push(step);
    lastStep = step;
  }

  if (lastStep === currentStep) return record;
  return updateSession(
    { ...record, steps, declaredSymbols: symbols },
    { currentStepIndex: lastStep.index, updatedAt: context.timestamp },
  );
}

export function removeLastStep(record: SessionRecord): SessionRecord {
  const steps = record.steps.slice(0, -1);
  return updateSession({ ...record, steps }, { currentStepIndex: steps.length - 1 });
}

/** Returns `record` itself if it has no readable step with `stepId`. */
export function setVerdict(
  record: SessionRecord,
  stepId: string,
  verdict: StepVerdict,
): SessionRecord {
  const step = record.steps.find(({ id }) => id === stepId);
  const expression = step && getStepExpression(step);
  if (!expression) return record;
  const steps = [...record.steps];
  steps[step.index] = cacheStepExpression({ ...step, verdict }, expression);
  return { ...record, steps };
}

export function copyRecord(
  record: SessionRecord,
  title: string,
  { timestamp, createId }: ChangeContext,
): SessionRecord {
  const sessionId = createId();
  const steps = record.steps.map((step) => ({ ...step, id: createId(), sessionId }));
  return updateSession(
    { ...record, steps },
    { id: sessionId, title, createdAt: timestamp, updatedAt: timestamp, ...NO_INVALID_TEXT },
  );
}

/** Starts a session from the current formula, conditions and symbols of `record`. */
export function continueRecord(
  record: SessionRecord,
  title: string,
  context: ChangeContext,
): SessionRecord {
  const step = getCurrentRecordStep(record);
  const expression = getStepExpression(step);
  const emptyRecord = {
    ...createRecord(title, context),
    declaredSymbols: getSymbolsAtStep(record.declaredSymbols, step),
  };
  if (!expression) return emptyRecord;
  const draft: StepDraft = {
    expression,
    label: `Continued from “${record.session.title}”`,
    operation: { name: 'continue', claimsEquivalence: false },
    addedConditions: step.conditions,
  };
  return appendSteps(emptyRecord, [draft], context);
}

export function summarizeRecord(record: SessionRecord): SessionSummary {
  return {
    ...record.session,
    stepCount: record.steps.length,
    currentSource: getCurrentRecordStep(record).source,
  };
}
