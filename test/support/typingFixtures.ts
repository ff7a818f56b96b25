import { listGreekKeys, listLatinKeys } from '../../src/components/keypad/letterKeys';
import {
  CALCULUS_KEYS,
  FUNCTION_KEYS,
  MATH_ROW_KEYS,
  MATRIX_KEYS,
  NUMBER_KEYS,
} from '../../src/components/keypad/mathKeys';
import { getStep } from '../../src/lib/document/step';
import { printSource } from '../../src/lib/expression/printSource';
import type { KeyCommand } from '../../src/lib/typing/keyCommand';
import { SYNC_DELAY_MS, type EditorState } from '../../src/services/store/editorStore';
import type { LineFixture } from './sessionFixtures';
import { listSources, openTestSession, type TestApp } from './testApp';

export const ALL_KEYS = [
  ...MATH_ROW_KEYS,
  ...NUMBER_KEYS,
  ...FUNCTION_KEYS,
  ...CALCULUS_KEYS,
  ...MATRIX_KEYS,
  ...[false, true].flatMap((isShifted) => [
    ...listLatinKeys(isShifted),
    ...listGreekKeys(isShifted),
  ]),
];

const CONTROL_COMMANDS: Record<string, KeyCommand> = {
  '←': { kind: 'move', direction: 'left' },
  '→': { kind: 'move', direction: 'right' },
  '⌫': { kind: 'backspace' },
};

/** Reads keypad keys separated by spaces, each named by its face or its label (`_` for a space). */
export function parseKeys(keys: string): KeyCommand[] {
  return keys.split(' ').map((name) => {
    const key = ALL_KEYS.find(
      ({ label, face }) =>
        label === name.replaceAll('_', ' ') || ('text' in face && face.text === name),
    );
    const command = CONTROL_COMMANDS[name] ?? key?.command;
    if (!command) throw new RangeError(`parseKeys: no key named "${name}"`);
    return command;
  });
}

/** Shows the page of `app`'s open session, and gives the ways in which a user acts on it. */
export function enterEditor(app: TestApp) {
  const { getState } = app.stores.editor;
  const { dispatch } = getState();
  const pressKey = (command: KeyCommand) => dispatch({ type: 'pressKey', command });
  dispatch({ type: 'enterPage' });
  return {
    ...app,
    getState,
    dispatch,
    listSources: () => listSources(app),
    getLastStep: () => getState().document.steps.at(-1),
    getStepId: (index: number) => getStep(getState().document, index).id,
    goToStep: (index: number) =>
      dispatch({ type: 'goToStep', stepId: getStep(getState().document, index).id }),
    select: (path: string) => dispatch({ type: 'select', selection: { path } }),
    changeSource: (text: string) => dispatch({ type: 'changeSourceText', text }),
    submit: () => dispatch({ type: 'submitTyping' }),
    pressKeys: (keys: string) => parseKeys(keys).forEach(pressKey),
    typeText: (text: string) =>
      [...text].forEach((character) => pressKey({ kind: 'text', text: character })),
  };
}

export type TestEditor = ReturnType<typeof enterEditor>;

/** An Editor that is open on a session with `lines` as its steps after Start. */
export function openEditor(...lines: LineFixture[]): TestEditor {
  return enterEditor(openTestSession(lines));
}

/** Needs Jest's fake timers. */
export function advanceToSync(): void {
  jest.advanceTimersByTime(SYNC_DELAY_MS);
}

export function getPreviewSource({ typing }: EditorState): string | null {
  return typing?.preview ? printSource(typing.preview.expression) : null;
}
