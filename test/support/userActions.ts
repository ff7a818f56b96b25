import fc from 'fast-check';
import { changeOperator } from '../../src/lib/edits/changeOperator';
import { listMoves } from '../../src/lib/dragging/moves';
import { getOperator } from '../../src/lib/edits/operators';
import { unwrapSelection } from '../../src/lib/edits/unwrap';
import { listPaths } from '../../src/lib/expression/path';
import { getTypeMenu, listTransforms } from '../../src/lib/operations/catalog';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { createOperationTask } from '../../src/services/algebra/algebraTask';
import { HINT_TASK, SHOW_STEPS_TASK } from '../../src/services/workedSteps/walkthroughTasks';
import type { AppStores } from '../../src/services/store/appStores';
import type { EditorAction } from '../../src/services/store/editorStore';
import { getOperationTarget } from '../../src/services/store/operationTarget';
import { createScalar } from './symbolFixtures';

export type Picker = <Item>(items: readonly Item[]) => Item;

/** One user action in the Editor, through the store calls that the components make. */
type UserAction = (stores: AppStores, pick: Picker, target: OperationTarget) => unknown;

const MAX_PICKS_PER_ACTION = 12;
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
  'y := x + 1',
  'x := 2y',
  'f(t) := t^2 + y',
  'f(x) + f(1, 2)',
  'y = f(3)',
];
const TYPED_PARTS = ['y', '2', 'a + b', '-1', 'sqrt(', ')', '= 1'];

/** The current formula as the page shows it, which is what touches and edits act on. */
export function getTarget({ editor }: AppStores): OperationTarget | null {
  const { expression, selection, premises } = editor.getState();
  return expression && { root: expression, selection, ...premises };
}

function dispatch({ editor }: AppStores, action: EditorAction): boolean {
  return editor.getState().dispatch(action);
}

function endTyping(stores: AppStores): void {
  const isEnded = dispatch(stores, { type: 'submitTyping' });
  if (!isEnded && !stores.editor.getState().question) dispatch(stores, { type: 'discardTyping' });
}

function typeAfter(action: EditorAction): UserAction {
  return (stores, pick) => {
    dispatch(stores, action);
    dispatch(stores, { type: 'changeSourceText', text: pick(TYPED_LINES) });
    endTyping(stores);
  };
}

const typeLine = typeAfter({ type: 'startSourceTyping' });
const typeNextLine = typeAfter({ type: 'nextLine' });
const typeNewProblem = typeAfter({ type: 'newProblem' });
const typeDefinition = typeAfter({ type: 'openDefinitions' });
const correctLine = typeAfter({ type: 'correctLine' });

const typeOverSelection: UserAction = (stores, pick) => {
  dispatch(stores, { type: 'pressKey', command: { kind: 'text', text: pick(TYPED_PARTS) } });
  endTyping(stores);
};

const selectPart: UserAction = (stores, pick, { root }) =>
  dispatch(stores, { type: 'select', selection: { path: pick(listPaths(root)) } });

const deletePart: UserAction = (stores) => dispatch(stores, { type: 'deleteSelection' });

const unwrapPart: UserAction = (stores, _pick, { root, selection }) =>
  selection && dispatch(stores, { type: 'applyEdit', result: unwrapSelection(root, selection) });

const replaceOperator: UserAction = (stores, pick, { root }) => {
  const position = { path: pick(listPaths(root)), index: 1 };
  if (!getOperator(root, position)) return;
  const result = changeOperator(root, position, pick(['+', '*', '-', '/', '='] as const));
  dispatch(stores, { type: 'applyEdit', result });
};

const movePart: UserAction = (stores, pick, { root, selection, symbols }) => {
  const moves = listMoves(root, selection, symbols);
  if (moves.length > 0) dispatch(stores, { type: 'applyEdit', result: pick(moves).result });
};

const copyPart: UserAction = ({ editor }) => editor.getState().copySelection();

const pastePart: UserAction = async (stores) => {
  await stores.editor.getState().paste();
  endTyping(stores);
};

const pickStepId = ({ editor }: AppStores, pick: Picker): string =>
  pick(editor.getState().document.steps).id;

const goToLine: UserAction = (stores, pick) =>
  dispatch(stores, { type: 'goToStep', stepId: pickStepId(stores, pick) });

const changeStructure: UserAction = (stores, pick) => {
  const stepId = pickStepId(stores, pick);
  const text = pick(['', 'Half of $b$', 'Two\nlines']);
  const actions: EditorAction[] = [
    { type: 'setNote', stepId, text },
    { type: 'setLabel', stepId, text },
    { type: 'setProblemTitle', stepId, text },
    { type: 'startProblemAt', stepId },
    { type: 'joinProblem', stepId },
    { type: 'useInNewProblem', stepId },
    { type: 'useAsDefinition' },
    { type: 'markIntentional', stepId, isIntentional: true },
    { type: 'moveProblem', stepId, offset: pick([-1, 1] as const) },
    { type: 'setAngleUnit', angleUnit: pick(['radians', 'degrees'] as const) },
    { type: 'setPractice', isPractice: pick([true, false]) },
  ];
  dispatch(stores, pick(actions));
};

const deleteLines: UserAction = (stores, pick) => {
  const type = pick(['deleteLine', 'deleteLine', 'replaceLineAbove', 'deleteProblem'] as const);
  dispatch(stores, { type, stepId: pickStepId(stores, pick) });
};

const undoChange: UserAction = (stores) => dispatch(stores, { type: 'undo' });

const redoChange: UserAction = (stores) => dispatch(stores, { type: 'redo' });

const declareSymbol: UserAction = (stores, pick) => {
  const symbol = createScalar(pick(['x', 'y']), pick(['positive', 'integer'] as const));
  dispatch(stores, { type: 'saveSymbol', symbol });
};

const deleteSymbol: UserAction = (stores, pick) =>
  dispatch(stores, { type: 'deleteSymbol', name: pick(['x', 'y']) });

const toggleUnevaluated: UserAction = ({ algebra }) => algebra.getState().toggleUnevaluated();

const showSteps: UserAction = ({ algebra }, pick) =>
  algebra.getState().runTask(pick([SHOW_STEPS_TASK, HINT_TASK]));

const revealSteps: UserAction = (stores, pick) =>
  dispatch(stores, { type: 'revealSteps', stepCount: pick([1, Infinity]) });

export const applyOperation: UserAction = ({ algebra, editor }, pick) => {
  const target = getOperationTarget(editor.getState());
  if (!target) return;
  const { id, label } = pick([...listTransforms(target), ...getTypeMenu(target).operations]);
  return algebra
    .getState()
    .runTask(createOperationTask({ label, operationId: id, parameters: {} }));
};

/** Answers the open question, if there is one. True if the user agreed to drop later lines. */
export function answerQuestion(stores: AppStores, pick: Picker): boolean {
  const kind = stores.editor.getState().question?.kind;
  const answer = pick(['insertBelow', 'correctLine', 'discardRest', null] as const);
  if (kind === 'conditions') {
    dispatch(stores, { type: 'answerConditions', doConditionsHold: pick([true, false]) });
  } else if (kind && answer) {
    dispatch(stores, { type: 'answerEarlierLine', answer });
  } else if (kind) {
    dispatch(stores, { type: 'discardTyping' });
  }
  return kind === 'earlierLine' && answer === 'discardRest';
}

/** The actions by which the user asks for lines to go. */
export const REMOVING_ACTIONS: readonly UserAction[] = [deleteLines, undoChange, redoChange];

/** The actions that need no engine. A repeated entry is more likely to be picked. */
export const PAGE_ACTIONS: readonly UserAction[] = [
  ...[typeLine, typeNextLine, typeNextLine, typeNewProblem, typeDefinition, correctLine],
  ...[typeOverSelection, typeOverSelection, selectPart, selectPart, selectPart, selectPart],
  ...[deletePart, unwrapPart, replaceOperator, movePart, copyPart, pastePart],
  ...[goToLine, changeStructure, changeStructure, declareSymbol, deleteSymbol],
  ...REMOVING_ACTIONS,
];

export const EDITOR_ACTIONS: readonly UserAction[] = [
  ...PAGE_ACTIONS,
  ...[
    toggleUnevaluated,
    showSteps,
    revealSteps,
    applyOperation,
    applyOperation,
    applyOperation,
    applyOperation,
  ],
];

export function createPicker(seed: number): Picker {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: MAX_PICKS_PER_ACTION });
  return (items) => items[values.pop()! % items.length]!;
}
