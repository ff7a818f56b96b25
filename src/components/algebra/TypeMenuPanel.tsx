import type { ReactElement } from 'react';
import { listMoves } from '../../lib/dragging/moves';
import { getTypeMenu } from '../../lib/operations/catalog';
import { useDispatch } from '../app/AppContext';
import { SheetPanel } from '../ui/SheetPanel';
import { CommandGrid, type Command } from './CommandGrid';
import {
  createOperationCommands,
  describeTarget,
  isFeatured,
  listFeaturedCommands,
  type OperationMenuProps,
} from './operationMenu';

/** "Divide both sides…" reads "Divide…" under the title "Both sides". */
function shortenBothSidesLabel(command: Command): Command {
  return { ...command, shortLabel: command.label.replace(/( to| from| of)? both sides/, '') };
}

export function TypeMenuPanel(props: OperationMenuProps): ReactElement {
  const { target, onClose } = props;
  const dispatch = useDispatch();
  const { title, operations } = getTypeMenu(target);
  const bothSides = operations.filter(({ section }) => section === 'bothSides');
  const others = operations.filter(
    (operation) => !bothSides.includes(operation) && !isFeatured(operation, target),
  );
  const { root, selection, symbols } = target.written ?? target;
  const moves = listMoves(root, selection, symbols).map(({ label, result }) => ({
    label,
    onPress() {
      dispatch({ type: 'applyEdit', result });
      onClose();
    },
  }));

  return (
    <SheetPanel title={title} subtitle={describeTarget(target)} onClose={onClose}>
      <CommandGrid commands={listFeaturedCommands(operations, props)} />
      <CommandGrid commands={createOperationCommands(others, props)} />
      <CommandGrid title="Move" commands={moves} />
      <CommandGrid
        title="Both sides"
        commands={createOperationCommands(bothSides, props).map(shortenBothSidesLabel)}
      />
    </SheetPanel>
  );
}
