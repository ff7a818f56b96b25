import type { SessionRecord, StepDraft } from '../../../lib/derivation/model';
import {
  appendSteps,
  continueRecord,
  copyRecord,
  updateSession,
} from '../../../lib/derivation/sessionRecord';
import { createUniqueTitle } from '../../../lib/derivation/titles';
import type { SessionRepository } from './sessionRepository';
import type { PendingCommitActions, SessionStore } from './sessionState';

export function createPendingCommitActions(
  { getState, setState }: SessionStore,
  repository: SessionRepository,
): PendingCommitActions {
  function cancelPendingCommit(): void {
    const { pendingCommit } = getState();
    if (!pendingCommit) return;
    if (pendingCommit.backupSessionId) repository.deleteRecord(pendingCommit.backupSessionId);
    setState({ pendingCommit: null });
  }

  function saveContinuation(
    record: SessionRecord,
    drafts: readonly StepDraft[],
    titleSuffix: string,
  ): SessionRecord {
    const context = repository.createChangeContext();
    const title = createUniqueTitle(record.session.title, titleSuffix, repository.listTitles());
    const continuation = appendSteps(continueRecord(record, title, context), drafts, context);
    repository.saveRecord(null, continuation);
    return continuation;
  }

  return {
    cancelPendingCommit,

    confirmTruncation({ keepsCopy }) {
      const { open, pendingCommit } = getState();
      if (!open || pendingCommit?.reason !== 'truncation') return;
      cancelPendingCommit();
      const context = repository.createChangeContext();
      if (keepsCopy) {
        const title = createUniqueTitle(open.session.title, ' copy', repository.listTitles());
        const atLastStep = updateSession(open, { currentStepIndex: open.steps.length - 1 });
        repository.saveRecord(null, copyRecord(atLastStep, title, context));
      }
      repository.saveRecord(open, appendSteps(open, pendingCommit.drafts, context));
    },

    continueInNewSession() {
      const { open, pendingCommit } = getState();
      if (!open || !pendingCommit) return null;
      cancelPendingCommit();
      const continuation = saveContinuation(open, pendingCommit.drafts, ' continued');
      repository.openRecord(continuation);
      return continuation.session.id;
    },

    backUpPendingCommit() {
      const { open, pendingCommit } = getState();
      if (!open || !pendingCommit || pendingCommit.backupSessionId) return;
      const backup = saveContinuation(open, pendingCommit.drafts, ' recovered');
      setState({ pendingCommit: { ...pendingCommit, backupSessionId: backup.session.id } });
    },
  };
}
