import { useShallow } from 'zustand/react/shallow';
import type { OperationTarget } from '../../lib/operations/operation';
import { getOperationTarget } from '../../services/store/operationTarget';
import { useEditorStore } from '../app/AppContext';

/**
 * The result keeps its identity until the formula, selection, symbols or conditions change. It is
 * null while the user types, so that a keystroke computes no menu and no preview.
 */
export function useOperationTarget(): OperationTarget | null {
  return useEditorStore(
    useShallow((state) => (state.mode === 'off' ? getOperationTarget(state) : null)),
  );
}
