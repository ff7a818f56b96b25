import type { ReactElement } from 'react';
import type { OperatorPosition } from '../../lib/edits/operators';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getOperation } from '../../lib/operations/catalog';
import { createOperationTask } from '../../services/algebra/algebraTask';
import { useEditorStore, useStores } from '../app/AppContext';
import { SelectionBar } from './SelectionBar';
import { listContextCommands, listPrimaryCommands, type CommandContext } from './selectionCommands';
import type { CanvasActions } from './useCanvasActions';

interface SelectionActionsProps {
  expression: Expression;
  /** Null at a caret. */
  selection: Selection | null;
  actions: CanvasActions;
  onOperatorPress: (position: OperatorPosition) => void;
}

const ISOLATE_TASK = createOperationTask({
  label: 'Isolate',
  operationId: 'isolate',
  parameters: {},
});

export function SelectionActions(props: SelectionActionsProps): ReactElement {
  const { expression: root, selection, actions, onOperatorPress } = props;
  const { editor, algebra } = useStores();
  const symbols = useEditorStore((state) => state.line.symbols);
  const target = { root, selection, symbols, conditions: [] };
  const isolate = (): void => void algebra.getState().runTask(ISOLATE_TASK);
  const context: CommandContext = {
    root,
    selection,
    actions,
    copy: () => void editor.getState().copySelection(),
    paste: () => void editor.getState().paste(),
    isolate: getOperation('isolate').isApplicable(target) ? isolate : null,
    openOperator: onOperatorPress,
    openNextLine: () => editor.getState().dispatch({ type: 'nextLine' }),
  };
  return (
    <SelectionBar
      primaryCommands={listPrimaryCommands(context)}
      contextCommands={listContextCommands(context)}
    />
  );
}
