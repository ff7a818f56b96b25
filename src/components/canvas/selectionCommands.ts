import ArrowLeftFromLine from 'lucide-react-native/icons/arrow-left-from-line';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Diff from 'lucide-react-native/icons/diff';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Parentheses from 'lucide-react-native/icons/parentheses';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { deleteSelection } from '../../lib/edits/deleteSelection';
import { extendSelection } from '../../lib/edits/extendSelection';
import {
  addMatrixLine,
  findMatrixEntry,
  getLineCount,
  removeMatrixLine,
} from '../../lib/edits/matrixEdits';
import { getParentSelection } from '../../lib/edits/navigation';
import { findInvisibleOperator, type OperatorPosition } from '../../lib/edits/operators';
import type { Selection } from '../../lib/edits/selection';
import { canUnwrapSelection, unwrapSelection } from '../../lib/edits/unwrap';
import type { Expression } from '../../lib/expression/expression';
import type { IconComponent } from '../ui/icon';
import type { CanvasActions } from './useCanvasActions';

export interface Command {
  readonly label: string;
  /** Set where `label` alone is ambiguous on the screen. */
  readonly accessibleName?: string;
  readonly icon: IconComponent;
  readonly tone?: 'accent';
  /** Null disables the command. */
  readonly run: (() => void) | null;
}

export interface CommandContext {
  readonly root: Expression;
  /** Null at a caret. */
  readonly selection: Selection | null;
  readonly actions: CanvasActions;
  readonly copy: () => void;
  readonly paste: () => void;
  /** Null if the selection cannot be isolated. */
  readonly isolate: (() => void) | null;
  readonly openOperator: (position: OperatorPosition) => void;
  readonly openNextLine: () => void;
}

const MATRIX_AXES = ['row', 'column'] as const;

/** The commands of the selection bar. */
export function listPrimaryCommands(context: CommandContext): Command[] {
  const { root, selection, actions, copy, paste, isolate } = context;
  const typeCommand = { label: 'Type', icon: Keyboard, run: actions.startTyping };
  const pasteCommand = {
    label: 'Paste',
    accessibleName: 'Paste here',
    icon: ClipboardPaste,
    run: paste,
  };
  if (!selection) return [typeCommand, pasteCommand];
  const parent = getParentSelection(root, selection);
  return filterAvailableCommands([
    { label: 'Widen', icon: Maximize2, run: parent && (() => actions.select(parent)) },
    typeCommand,
    canUnwrapSelection(root, selection) && {
      label: 'Unwrap',
      icon: Parentheses,
      run: () => actions.applyEdit(unwrapSelection(root, selection)),
    },
    isolate && { label: 'Isolate', icon: Crosshair, run: isolate },
    { label: 'Copy', accessibleName: 'Copy selection', icon: Copy, run: copy },
    pasteCommand,
    {
      label: 'Delete',
      icon: Trash2,
      run: () => actions.applyEdit(deleteSelection(root, selection)),
    },
  ]);
}

/** Next line, and the commands that depend on what surrounds the selection. */
export function listContextCommands(context: CommandContext): Command[] {
  const { root, selection, actions, openOperator, openNextLine } = context;
  const nextLine: Command = {
    label: 'Next line',
    icon: CornerDownLeft,
    tone: 'accent',
    run: openNextLine,
  };
  if (!selection) return [nextLine];
  const extendedLeft = extendSelection(root, selection, 'start');
  const extendedRight = extendSelection(root, selection, 'end');
  const operator = findInvisibleOperator(root, selection);
  return filterAvailableCommands([
    nextLine,
    ...listMatrixCommands(root, selection, actions),
    extendedLeft && {
      label: 'Extend',
      accessibleName: 'Extend left',
      icon: ArrowLeftFromLine,
      run: () => actions.select(extendedLeft),
    },
    operator && { label: 'Operator', icon: Diff, run: () => openOperator(operator) },
    extendedRight && {
      label: 'Extend',
      accessibleName: 'Extend right',
      icon: ArrowRightFromLine,
      run: () => actions.select(extendedRight),
    },
  ]);
}

function listMatrixCommands(
  root: Expression,
  selection: Selection,
  actions: CanvasActions,
): Command[] {
  const entry = findMatrixEntry(root, selection);
  if (!entry) return [];
  return MATRIX_AXES.flatMap((axis) => {
    const label = axis === 'row' ? 'Row' : 'Column';
    return filterAvailableCommands([
      {
        label,
        accessibleName: `Add ${axis}`,
        icon: Plus,
        run: () => actions.applyEdit(addMatrixLine(root, entry, axis)),
      },
      getLineCount(entry.matrix, axis) > 1 && {
        label,
        accessibleName: `Remove ${axis}`,
        icon: Minus,
        run: () => actions.applyEdit(removeMatrixLine(root, entry, axis)),
      },
    ]);
  });
}

function filterAvailableCommands(commands: readonly (Command | null | false)[]): Command[] {
  return commands.filter((command) => command !== null && command !== false);
}
