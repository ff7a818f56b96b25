import { listGreekKeys, listLatinKeys } from '../../src/components/keypad/letterKeys';
import {
  CALCULUS_KEYS,
  FUNCTION_KEYS,
  MATH_ROW_KEYS,
  MATRIX_KEYS,
  NUMBER_KEYS,
} from '../../src/components/keypad/mathKeys';
import type { KeyCommand } from '../../src/lib/typing/keyCommand';
import type { ClipboardService } from '../../src/services/clipboardService';
import { createEditorStore } from '../../src/services/store/editorStore';
import { createTypingStore } from '../../src/services/store/typingStore';
import { createDraft, launchStore } from './sessionFixtures';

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

function createMemoryClipboard(): ClipboardService {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText: async (text) => void (clipboardText = text),
  };
}

/** The stores of an Editor that is open on a session with `sources` as its steps after Start. */
export async function openEditor(...sources: string[]) {
  const sessionStore = await launchStore();
  const editorStore = createEditorStore(sessionStore);
  const clipboard = createMemoryClipboard();
  const typingStore = createTypingStore({ sessionStore, editorStore, clipboard });
  sessionStore.getState().createSession();
  sessionStore.getState().commitSteps(sources.map((source) => createDraft(source)));
  typingStore.getState().enterEditor();
  return {
    sessionStore,
    clipboard,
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
