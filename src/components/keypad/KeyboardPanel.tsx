import { memo, type ReactElement } from 'react';
import { useServices, useStores, useTypingStore } from '../app/AppContext';
import { Keypad } from './Keypad';

/** The Editor's keypad. Keystrokes do not re-render it. */
export const KeyboardPanel = memo(function KeyboardPanel(): ReactElement {
  const { haptics } = useServices();
  const { pressKey, requestFocus, setKeyboard, submitTyping } = useStores().typing.getState();
  const keyboard = useTypingStore((state) => state.keyboard);

  function handleDone(): void {
    if (submitTyping()) haptics.signalCommit();
  }

  return (
    <Keypad
      keyboard={keyboard}
      enterLabel="Enter"
      onKey={pressKey}
      onDone={handleDone}
      onEnter={handleDone}
      onKeyboardChange={setKeyboard}
      onFocus={requestFocus}
    />
  );
});
