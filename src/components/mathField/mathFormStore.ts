import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readFieldRun, type FieldContext, type FieldReading } from '../../lib/typing/fieldRun';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import { applyKey, type TypingRun } from '../../lib/typing/typingRun';
import type { KeyboardKind } from '../keypad/Keypad';

interface ActiveField {
  readonly id: string;
  readonly run: TypingRun;
  readonly reading: FieldReading;
  /** The field's value: the one that it had when it became active, until a key changes it. */
  readonly value: string;
  readonly onChange: (text: string) => void;
}

interface MathFormState {
  /** The field that keys go to. */
  readonly activeField: ActiveField | null;
  readonly keyboard: KeyboardKind;
  /** Increments when the active field must take the focus back. */
  readonly focusRequestCount: number;
  activateField(field: Omit<ActiveField, 'reading'>): void;
  deactivateField(): void;
  pressKey(command: KeyCommand): void;
  setKeyboard(keyboard: KeyboardKind): void;
  requestFocus(): void;
}

export function createMathFormStore(): StoreApi<MathFormState> {
  return createStore<MathFormState>((setState, getState) => ({
    activeField: null,
    keyboard: 'keypad',
    focusRequestCount: 0,

    activateField(field) {
      setState({ activeField: { ...field, reading: readFieldRun(field.run) } });
      getState().requestFocus();
    },

    deactivateField: () => setState({ activeField: null, keyboard: 'keypad' }),

    pressKey(command) {
      const field = getState().activeField;
      if (!field) return;
      const run = applyKey(field.run, command);
      const reading = readFieldRun(run);
      const value = reading.text === field.reading.text ? field.value : reading.text;
      setState({ activeField: { ...field, run, reading, value } });
      if (value !== field.value) field.onChange(value);
    },

    setKeyboard: (keyboard) => setState({ keyboard }),

    requestFocus: () => setState({ focusRequestCount: getState().focusRequestCount + 1 }),
  }));
}

interface MathFormContextValue {
  readonly store: StoreApi<MathFormState>;
  readonly fieldContext: FieldContext;
  readonly submit: () => void;
}

export const MathFormContext = createContext<MathFormContextValue | null>(null);

export function useMathForm(): MathFormContextValue {
  const form = use(MathFormContext);
  if (!form) throw new Error('useMathForm: the component has no MathForm ancestor');
  return form;
}
