import { useMemo } from 'react';
import { describeVerdict } from '../../lib/checks/describeVerdict';
import { speakExpression } from '../../lib/speech/speakExpression';
import type { OperationTarget } from '../../lib/operations/operation';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useSessionStore } from '../app/AppContext';
import { useAnnouncement } from '../ui/useAnnouncement';

/**
 * Speaks each new step, and the warning if its check fails. `target` is null while the user types,
 * so keystrokes stay silent.
 */
export function useStepAnnouncement(target: OperationTarget | null): void {
  const label = useSessionStore((state) => getCurrentStep(state)?.label);
  const verdict = useSessionStore((state) => getCurrentStep(state)?.verdict);
  const root = target?.root;
  useAnnouncement(useMemo(() => root && `${label}: ${speakExpression(root)}`, [label, root]));
  useAnnouncement(verdict?.status === 'differs' ? describeVerdict(verdict) : null);
}
