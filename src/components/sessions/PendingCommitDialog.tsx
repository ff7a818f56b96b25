import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MAX_STEP_COUNT } from '../../lib/derivation/sessionRecord';
import { formatCount } from '../../utils/formatCount';
import { useSessionStore, useStores } from '../app/AppContext';
import { Dialog } from '../ui/Dialog';
import { useLastDefined } from '../ui/useLastDefined';

/** Asks before a commit replaces later steps or exceeds the step limit. */
export function PendingCommitDialog(): ReactElement {
  const { cancelPendingCommit, confirmTruncation, continueInNewSession } =
    useStores().sessions.getState();
  const reason = useSessionStore((state) => state.pendingCommit?.reason);
  const laterStepCount = useLastDefined(
    useSessionStore(({ open, pendingCommit }) =>
      open && pendingCommit ? open.steps.length - 1 - open.session.currentStepIndex : null,
    ),
  );
  const laterSteps = formatCount(laterStepCount ?? 0, 'later step');
  const pronoun = laterStepCount === 1 ? 'it' : 'them';

  function openContinuation(): void {
    const sessionId = continueInNewSession();
    if (sessionId) router.replace(`/session/${sessionId}`);
  }

  return (
    <>
      <Dialog
        isVisible={reason === 'truncation'}
        title={`Replace ${laterSteps}?`}
        message={`This change continues from an earlier step, so it replaces what came after. You can keep ${pronoun} in a copy of this session.`}
        actions={[
          {
            label: `Keep ${pronoun} in a copy`,
            onPress: () => confirmTruncation({ keepsCopy: true }),
          },
          {
            label: 'Replace',
            variant: 'destructive',
            onPress: () => confirmTruncation({ keepsCopy: false }),
          },
        ]}
        onClose={cancelPendingCommit}
      />
      <Dialog
        isVisible={reason === 'stepLimit'}
        title="This session is full"
        message={`A session holds up to ${formatCount(MAX_STEP_COUNT, 'step')}. They all stay here, and a new session can continue from your current formula and symbols.`}
        actions={[{ label: 'Continue in a new session', onPress: openContinuation }]}
        onClose={cancelPendingCommit}
      />
    </>
  );
}
