import { createStore } from 'zustand/vanilla';
import { createTypingClipboardActions } from './typing/typingClipboardActions';
import { createTypingEndActions } from './typing/typingEndActions';
import { createTypingInputActions } from './typing/typingInputActions';
import { createTypingLifecycleActions } from './typing/typingLifecycleActions';
import { createTypingRunner, INITIAL_TYPING_DATA } from './typing/typingRunner';
import type { TypingDependencies, TypingState, TypingStore } from './typing/typingState';

export type { TypingState, TypingStore } from './typing/typingState';

/** Typing in the source line and in the formula. `editorStore` must be created before this store. */
export function createTypingStore(dependencies: TypingDependencies): TypingStore {
  const typingStore = createStore<TypingState>((_setState, _getState, store) => {
    const runner = createTypingRunner(store, dependencies);
    return {
      ...INITIAL_TYPING_DATA,
      ...createTypingInputActions(store, dependencies, runner),
      ...createTypingEndActions(store, dependencies, runner),
      ...createTypingLifecycleActions(store, dependencies, runner),
      ...createTypingClipboardActions(store, dependencies, runner),
    };
  });

  dependencies.editorStore.subscribe(({ selection, caret }, previous) => {
    if (selection !== previous.selection || caret !== previous.caret) {
      typingStore.setState({ isSelectionTypable: true });
    }
  });
  return typingStore;
}
