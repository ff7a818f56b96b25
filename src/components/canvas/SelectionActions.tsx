import type { ReactElement } from 'react';
import type { OperatorPosition } from '../../lib/edits/operators';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getOperation } from '../../lib/operations/catalog';
import { useSessionStore, useStores } from '../app/AppContext';
import { SelectionBar } from './SelectionBar';
import { listContextCommands, listPrimaryCommands, type CommandContext } from './selectionCommands';
import type { CanvasActions } from './useCanvasActions';

interface SelectionActionsProps {
  expression: Expression;
  /** Null at a caret. */
  selection: Selection | null;
  actions: CanvasActions;
  isCompact: boolean;
  canvasWidth: number;
  onIsolate: () => void;
  onOperatorPress: (position: OperatorPosition) => void;
}

export function SelectionActions(props: SelectionActionsProps): ReactElement {
  const { expression: root, selection, actions, onIsolate, onOperatorPress } = props;
  const { typing } = useStores();
  const symbols = useSessionStore((state) => state.open?.symbols) ?? [];
  const target = { root, selection, symbols, conditions: [] };
  const context: CommandContext = {
    root,
    selection,
    actions,
    copy: () => void typing.getState().copySelection(),
    paste: () => void typing.getState().paste(),
    isolate: getOperation('isolate').isApplicable(target) ? onIsolate : null,
    openOperator: onOperatorPress,
  };
  return (
    <SelectionBar
      primaryCommands={listPrimaryCommands(context)}
      contextCommands={listContextCommands(context)}
      isCompact={props.isCompact}
      canvasWidth={props.canvasWidth}
    />
  );
}
