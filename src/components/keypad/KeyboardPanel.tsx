import { memo, type ReactElement } from 'react';
import { useDispatch, useEditorStore, useServices } from '../app/AppContext';
import { Keypad } from './Keypad';

/** The Editor's keypad. Keystrokes do not re-render it. */
export const KeyboardPanel = memo(function KeyboardPanel(): ReactElement {
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const keyboard = useEditorStore((state) => state.keyboard);

  function finishLine(type: 'submitTyping' | 'nextLine'): void {
    if (dispatch({ type })) haptics.signalCommit();
  }

  return (
    <Keypad
      keyboard={keyboard}
      enterLabel="Next line"
      onKey={(command) => dispatch({ type: 'pressKey', command })}
      onDone={() => finishLine('submitTyping')}
      onEnter={() => finishLine('nextLine')}
      onKeyboardChange={(choice) => dispatch({ type: 'setKeyboard', keyboard: choice })}
      onFocus={() => dispatch({ type: 'requestFocus' })}
    />
  );
});
