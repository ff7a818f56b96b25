import type { OperationTarget } from '../../lib/operations/operation';
import type { EditorState } from './editorStore';
import { getCurrentStep, type SessionState } from './sessionStore';

/** Returns what an operation would apply to now, or null if there is no readable step. */
export function getOperationTarget(
  sessions: SessionState,
  { expression, selection }: EditorState,
): OperationTarget | null {
  const step = getCurrentStep(sessions);
  if (!expression || !step || !sessions.open) return null;
  return {
    root: expression,
    selection,
    symbols: sessions.open.symbols,
    conditions: step.conditions,
  };
}
