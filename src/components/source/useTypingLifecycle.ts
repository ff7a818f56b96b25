import { useEffect } from 'react';
import { AppState, BackHandler, Keyboard, Platform } from 'react-native';
import { useSessionStore, useStores, useTypingStore } from '../app/AppContext';

/** Saves typed text when the Editor closes or the app leaves the screen, and handles Back. */
export function useTypingLifecycle(): void {
  const { enterEditor, leaveEditor, saveForBackground, closeKeyboard, setKeyboard } =
    useStores().typing.getState();
  const sessionId = useSessionStore((state) => state.open?.session.id);
  const isKeyboardOpen = useTypingStore((state) => state.mode !== 'off');

  useEffect(() => {
    enterEditor();
    return leaveEditor;
  }, [sessionId, enterEditor, leaveEditor]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') saveForBackground();
    });
    return () => subscription.remove();
  }, [saveForBackground]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isKeyboardOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeKeyboard();
      return true;
    });
    return () => subscription.remove();
  }, [isKeyboardOpen, closeKeyboard]);

  // Back hides Android's keyboard without blurring the field, and `focus()` then does nothing.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isKeyboardOpen) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => setKeyboard('keypad'));
    return () => subscription.remove();
  }, [isKeyboardOpen, setKeyboard]);
}
