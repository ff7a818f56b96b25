import type { EditorStore } from '../../src/services/store/editorStore';

/**
 * Types each of `texts` with Next line, as a user would. Stops at the first one that is refused,
 * and returns why.
 */
export function typeLines(editorStore: EditorStore, texts: readonly string[]): string | null {
  const { dispatch } = editorStore.getState();
  for (const text of texts) {
    dispatch({ type: 'nextLine' });
    dispatch({ type: 'changeSourceText', text });
    dispatch({ type: 'submitTyping' });
    const message = editorStore.getState().typing?.error?.message;
    if (message !== undefined) return message;
  }
  return null;
}
