import {
  createConditionRemovalDraft,
  createSymbolDraft,
  createSymbolRemovalDraft,
} from '../../../lib/derivation/assumptionDrafts';
import { haveSameContent } from '../../../lib/derivation/deriveStep';
import type { SessionRecord, StepDraft, SymbolDefinition } from '../../../lib/derivation/model';
import {
  appendSteps,
  getCurrentRecordStep,
  MAX_STEP_COUNT,
  removeLastStep,
  setVerdict,
  updateSession,
} from '../../../lib/derivation/sessionRecord';
import { getStepExpression } from '../../../lib/derivation/stepExpression';
import { mergeSymbols } from '../../../lib/derivation/stepSymbols';
import type { Expression } from '../../../lib/expression/expression';
import type { SessionRepository } from './sessionRepository';
import type { CommitResult, PendingCommit, SessionStore, StepActions } from './sessionState';

export function createStepActions(
  { getState, setState }: SessionStore,
  repository: SessionRepository,
): StepActions {
  function updateOpenRecord(update: (record: SessionRecord) => SessionRecord): void {
    const { open } = getState();
    if (open) repository.saveRecord(open, update(open));
  }

  function requestConfirmation(
    reason: PendingCommit['reason'],
    drafts: readonly StepDraft[],
  ): CommitResult {
    getState().cancelPendingCommit();
    setState({ pendingCommit: { reason, drafts, backupSessionId: null } });
    return { status: 'pending' };
  }

  const commitSteps: StepActions['commitSteps'] = (drafts, { amendStepId } = {}) => {
    const { open } = getState();
    if (!open) return { status: 'unchanged' };
    const currentStep = getCurrentRecordStep(open);
    const hasLaterSteps = currentStep.index < open.steps.length - 1;
    const isAmending = currentStep.id === amendStepId && currentStep.index > 0 && !hasLaterSteps;

    const base = isAmending ? removeLastStep(open) : open;
    const next = appendSteps(base, drafts, repository.createChangeContext());
    if (next === base) {
      repository.saveRecord(open, base);
      return { status: 'unchanged' };
    }
    if (next.steps.length > MAX_STEP_COUNT) return requestConfirmation('stepLimit', drafts);
    if (hasLaterSteps) return requestConfirmation('truncation', drafts);

    const newStep = getCurrentRecordStep(next);
    if (isAmending && haveSameContent(newStep, currentStep)) {
      return { status: 'committed', stepId: currentStep.id };
    }
    repository.saveRecord(open, next);
    return { status: 'committed', stepId: newStep.id };
  };

  /** Returns false if the draft changes nothing about the current step. */
  function commitCurrentFormula(createDraft: (expression: Expression) => StepDraft): boolean {
    const { open } = getState();
    const expression = open && getStepExpression(getCurrentRecordStep(open));
    return expression !== null && commitSteps([createDraft(expression)]).status !== 'unchanged';
  }

  function updateDeclaredSymbols(
    update: (symbols: readonly SymbolDefinition[]) => SymbolDefinition[],
  ): void {
    updateOpenRecord((record) =>
      updateSession(
        { ...record, declaredSymbols: update(record.declaredSymbols) },
        { updatedAt: repository.createChangeContext().timestamp },
      ),
    );
  }

  function goToStep(index: number): void {
    const { open, cancelPendingCommit } = getState();
    if (!open?.steps[index] || index === open.session.currentStepIndex) return;
    cancelPendingCommit();
    updateOpenRecord((record) => updateSession(record, { currentStepIndex: index }));
  }

  const getCurrentIndex = (): number => getState().open?.session.currentStepIndex ?? 0;

  return {
    commitSteps,
    goToStep,
    undo: () => goToStep(getCurrentIndex() - 1),
    redo: () => goToStep(getCurrentIndex() + 1),

    saveSymbol(definition) {
      if (commitCurrentFormula((expression) => createSymbolDraft(expression, definition))) return;
      updateDeclaredSymbols((symbols) => mergeSymbols(symbols, [definition]));
    },

    deleteSymbol(name) {
      if (commitCurrentFormula((expression) => createSymbolRemovalDraft(expression, name))) return;
      updateDeclaredSymbols((symbols) => symbols.filter((symbol) => symbol.name !== name));
    },

    removeCondition(source) {
      commitCurrentFormula((expression) => createConditionRemovalDraft(expression, source));
    },

    setStepVerdict: (stepId, verdict) =>
      updateOpenRecord((record) => setVerdict(record, stepId, verdict)),

    setSlideshowSpeed: (slideshowSecondsPerStep) =>
      updateOpenRecord((record) => updateSession(record, { slideshowSecondsPerStep })),

    setInvalidText(invalidText, invalidTextLocation = null) {
      if (invalidText === getState().open?.session.invalidText) return;
      updateOpenRecord((record) => updateSession(record, { invalidText, invalidTextLocation }));
    },
  };
}
