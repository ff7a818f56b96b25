import { changeOperator } from '../../src/lib/edits/changeOperator';
import { listMoves } from '../../src/lib/edits/moves';
import { getOperator } from '../../src/lib/edits/operators';
import { unwrapSelection } from '../../src/lib/edits/unwrap';
import { listPaths } from '../../src/lib/expression/path';
import { getTypeMenu, listTransforms } from '../../src/lib/operations/catalog';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { createOperationTask, SHOW_STEPS_TASK } from '../../src/services/algebra/algebraTask';
import type { AppStores } from '../../src/services/store/appStores';
import { getOperationTarget } from '../../src/services/store/operationTarget';
import { createScalar } from './symbolFixtures';

export type Picker = <Item>(items: readonly Item[]) => Item;

/** One user action in the Editor, through the store calls that the components make. */
type UserAction = (stores: AppStores, pick: Picker, target: OperationTarget) => unknown;

const TYPED_LINES = [
  'x^2 + 6x + 5 = 0',
  '(x^2 - 1)/(x - 1)',
  '2(x + 3) < 4y',
  'sin(x)^2 + sqrt(x^2)',
  '[[1,2],[3,x]]',
  '∫ x^2 dx',
  'x + y = 3, x - y = 1',
  'x = -3 ± 2',
  'x +* 2',
  '1/0',
];
const TYPED_PARTS = ['y', '2', 'a + b', '-1', 'sqrt(', ')', '= 1'];

export function getTarget({ sessions, editor }: AppStores): OperationTarget | null {
  return getOperationTarget(sessions.getState(), editor.getState());
}

function endTyping({ typing, sessions }: AppStores): void {
  const isAwaitingConfirmation = () => sessions.getState().pendingCommit !== null;
  if (!typing.getState().finishTyping() && !isAwaitingConfirmation()) {
    typing.getState().discardText();
    typing.getState().closeKeyboard();
  }
}

const typeLine: UserAction = (stores, pick) => {
  stores.typing.getState().changeSourceText(pick(TYPED_LINES));
  endTyping(stores);
};

const typeOverSelection: UserAction = (stores, pick) => {
  stores.typing.getState().pressKey({ kind: 'text', text: pick(TYPED_PARTS) });
  endTyping(stores);
};

const selectPart: UserAction = ({ editor }, pick, { root }) =>
  editor.getState().select({ path: pick(listPaths(root)) });

const deletePart: UserAction = ({ editor }) => editor.getState().deleteSelection();

const unwrapPart: UserAction = ({ editor }, _pick, { root, selection }) =>
  selection && editor.getState().applyEdit(unwrapSelection(root, selection));

const replaceOperator: UserAction = ({ editor }, pick, { root }) => {
  const position = { path: pick(listPaths(root)), index: 1 };
  if (!getOperator(root, position)) return;
  editor
    .getState()
    .applyEdit(changeOperator(root, position, pick(['+', '*', '-', '/', '='] as const)));
};

const movePart: UserAction = ({ editor }, pick, { root, selection, symbols }) => {
  const moves = listMoves(root, selection, symbols);
  if (moves.length > 0) editor.getState().applyEdit(pick(moves).result);
};

const copyPart: UserAction = ({ typing }) => typing.getState().copySelection();

const pastePart: UserAction = async (stores) => {
  await stores.typing.getState().paste();
  endTyping(stores);
};

const undoStep: UserAction = ({ sessions }) => sessions.getState().undo();

const redoStep: UserAction = ({ sessions }) => sessions.getState().redo();

const declareSymbol: UserAction = ({ sessions }, pick) =>
  sessions
    .getState()
    .saveSymbol(createScalar(pick(['x', 'y']), pick(['positive', 'integer'] as const)));

const deleteSymbol: UserAction = ({ sessions }, pick) =>
  sessions.getState().deleteSymbol(pick(['x', 'y']));

const toggleUnevaluated: UserAction = ({ algebra }) => algebra.getState().toggleUnevaluated();

const showSteps: UserAction = ({ algebra }) => algebra.getState().runTask(SHOW_STEPS_TASK);

export const applyOperation: UserAction = ({ algebra }, pick, target) => {
  const { id, label } = pick([...listTransforms(target), ...getTypeMenu(target).operations]);
  return algebra
    .getState()
    .runTask(createOperationTask({ label, operationId: id, parameters: {} }));
};

/** A repeated entry is more likely to be picked. */
export const EDITOR_ACTIONS: readonly UserAction[] = [
  ...[typeLine, typeLine, typeOverSelection, typeOverSelection],
  ...[selectPart, selectPart, selectPart, selectPart],
  ...[deletePart, unwrapPart, replaceOperator, movePart, copyPart, pastePart],
  ...[undoStep, redoStep, declareSymbol, deleteSymbol, toggleUnevaluated, showSteps],
  ...[applyOperation, applyOperation, applyOperation, applyOperation],
];
