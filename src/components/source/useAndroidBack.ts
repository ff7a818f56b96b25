import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useDispatch, useEditorStore } from '../app/AppContext';

/** While the user types, Android's Back leaves the system keyboard, and then closes the keypad. */
export function useAndroidBack(): void {
  const dispatch = useDispatch();
  const isKeyboardOpen = useEditorStore((state) => state.mode !== 'off');

  useEffect(() => {
    if (Platform.OS !== 'android' || !isKeyboardOpen) return;
    const subscriptions = [
      // Back hides the system keyboard without blurring the field, and `focus()` then does nothing.
      Keyboard.addListener('keyboardDidHide', () =>
        dispatch({ type: 'setKeyboard', keyboard: 'keypad' }),
      ),
      BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch({ type: 'closeKeyboard' });
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isKeyboardOpen, dispatch]);
}
