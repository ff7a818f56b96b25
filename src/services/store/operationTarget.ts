import type { OperationTarget } from '../../lib/operations/operation';
import type { EditorState } from './editorStore';

/** Returns what an operation would apply to now, or null if there is no readable step. */
export function getOperationTarget(state: EditorState): OperationTarget | null {
  const { session, expression, selection, premises, document } = state;
  if (!session || !expression) return null;
  return { root: expression, selection, ...premises, angleUnit: document.angleUnit };
}
