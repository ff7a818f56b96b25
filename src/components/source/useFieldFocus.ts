import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useEditorStore } from '../app/AppContext';

/** Keeps the focus in a field while `isActive`. Returns the ref to give that field. */
export function useFieldFocus(isActive: boolean): RefObject<TextInput | null> {
  const fieldRef = useRef<TextInput>(null);
  const keyboard = useEditorStore((state) => state.keyboard);
  const focusRequestCount = useEditorStore((state) => state.focusRequestCount);

  // `showSoftInputOnFocus` only applies on focus, so a change of keyboard blurs and refocuses.
  useEffect(() => {
    const field = fieldRef.current;
    if (!isActive || !field) return;
    field.focus();
    return () => field.blur();
  }, [isActive, keyboard]);

  useEffect(() => {
    if (isActive) fieldRef.current?.focus();
  }, [isActive, focusRequestCount]);

  return fieldRef;
}
