import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FieldContext } from '../../lib/typing/fieldRun';
import { Keypad } from '../keypad/Keypad';
import { createMathFormStore, MathFormContext } from './mathFormStore';

interface MathFormProps extends FieldContext {
  /** Called for ↵ on the keypad, and for Enter on a keyboard. */
  onSubmit: () => void;
  /** The `SheetPanel` that holds the fields. */
  children: ReactNode;
}

/** Gives the `MathField`s of a sheet one keypad, which docks under the sheet while one is active. */
export function MathForm({ onSubmit, children, ...fieldContext }: MathFormProps): ReactElement {
  const [store] = useState(createMathFormStore);
  const isTyping = useStore(store, (state) => state.activeField !== null);
  const keyboard = useStore(store, (state) => state.keyboard);
  const { deactivateField, pressKey, requestFocus, setKeyboard } = store.getState();

  // The keypad closes to leave room for the result's progress or failure.
  function submit(): void {
    deactivateField();
    onSubmit();
  }

  return (
    <MathFormContext value={{ store, fieldContext, submit }}>
      {children}
      {isTyping && (
        <Keypad
          isInOverlay
          keyboard={keyboard}
          enterLabel="Enter"
          onKey={pressKey}
          onDone={deactivateField}
          onEnter={submit}
          onKeyboardChange={setKeyboard}
          onFocus={requestFocus}
        />
      )}
    </MathFormContext>
  );
}
