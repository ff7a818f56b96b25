import { listGreekKeys, listLatinKeys } from '../../src/components/keypad/letterKeys';
import {
  CALCULUS_KEYS,
  FUNCTION_KEYS,
  MATH_ROW_KEYS,
  MATRIX_KEYS,
  NUMBER_KEYS,
} from '../../src/components/keypad/mathKeys';
import { printSource } from '../../src/lib/expression/printSource';
import type { KeyCommand } from '../../src/lib/typing/keyCommand';
import { SYNC_DELAY_MS } from '../../src/services/store/typing/typingRunner';
import type { TypingState } from '../../src/services/store/typingStore';
import { openTestSession } from './testApp';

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

/** The stores of an Editor that is open on a session with `sources` as its steps after Start. */
export function openEditor(...sources: string[]) {
  const { services, stores } = openTestSession(sources);
  const { sessions: sessionStore, editor: editorStore, typing: typingStore } = stores;
  typingStore.getState().enterEditor();
  return {
    sessionStore,
    storage: services.storage,
    clipboard: services.clipboard,
    getSession: sessionStore.getState,
    getEditor: editorStore.getState,
    getTyping: typingStore.getState,
    getLastStep: () => sessionStore.getState().open?.steps.at(-1),
    pressKeys: (keys: string) => parseKeys(keys).forEach(typingStore.getState().pressKey),
    typeText: (text: string) =>
      [...text].forEach((character) =>
        typingStore.getState().pressKey({ kind: 'text', text: character }),
      ),
  };
}

/** Needs Jest's fake timers. */
export function advanceToSync(): void {
  jest.advanceTimersByTime(SYNC_DELAY_MS);
}

export function getPreviewSource({ preview }: TypingState): string | null {
  return preview && printSource(preview.expression);
}
