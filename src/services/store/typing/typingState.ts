import type { StoreApi } from 'zustand/vanilla';
import type { ReadingHint } from '../../../lib/input/parseInput';
import type { KeyCommand } from '../../../lib/typing/keyCommand';
import type { TypingPreview } from '../../../lib/typing/preview';
import type { TextRange } from '../../../lib/typing/textBuffer';
import type { TypingError, TypingRun } from '../../../lib/typing/typingRun';
import type { ClipboardService } from '../../clipboardService';
import type { EditorStore } from '../editorStore';
import type { SessionStore } from '../sessionStore';

export interface TypingDependencies {
  readonly sessionStore: SessionStore;
  readonly editorStore: EditorStore;
  readonly clipboard: ClipboardService;
}

type Keyboard = 'keypad' | 'system';

export interface TypingData {
  /** Where keys go. */
  readonly mode: 'off' | 'source' | 'formula';
  readonly keyboard: Keyboard;
  /** It outlasts the mode while its text is invalid or awaits the truncation confirmation. */
  readonly run: TypingRun | null;
  /** The run's last valid reading. */
  readonly preview: TypingPreview | null;
  readonly error: TypingError | null;
  /** They stay after the run, until the step changes. */
  readonly hints: readonly ReadingHint[];
  /** Where the keypad has put the source field's cursor, until the field reports its own. */
  readonly requestedSelection: TextRange | null;
  /** Whether a hardware keyboard types over the selection. Not while a sheet acts on it. */
  readonly isSelectionTypable: boolean;
  /** Increments when the field that receives keys must take the focus back. */
  readonly focusRequestCount: number;
}

export interface TypingInputActions {
  /** Types in the formula: over the selection, at the caret, or else at its end. */
  startTyping(): void;
  startSourceTyping(): void;
  /** Starts typing over the selection or at the caret if no run is active. */
  pressKey(command: KeyCommand): void;
  /** Publishes the formula that `pressKey(command)` would show, and changes nothing else. */
  prepareKey(command: KeyCommand): void;
  changeSourceText(text: string): void;
  changeSourceSelection(selection: TextRange): void;
  /** Switches to the hint's other reading. */
  applyHint(hint: ReadingHint): void;
  setKeyboard(keyboard: Keyboard): void;
  requestFocus(): void;
}

export interface TypingEndActions {
  /**
   * Commits the run and closes the keyboard. Every other action calls this first, and stops if it
   * returns false: the text is then invalid or awaits confirmation, and is kept.
   */
  finishTyping(): boolean;
  /** Enter: commits the run and closes the keyboard, which stays open if the text is invalid. */
  submitTyping(): boolean;
  /** Commits the run if it can, and closes the keyboard either way. */
  closeKeyboard(): void;
  /** Drops the unsaved text. The step that the run has saved so far stays. */
  discardText(): void;
  /** Drops the run together with its step. */
  cancelTyping(): void;
}

export interface TypingLifecycleActions {
  /** Restores the open session's unsaved text, or opens the keypad in a blank session. */
  enterEditor(): void;
  /** Saves the text. If it is invalid or awaits confirmation, it is kept for `enterEditor`. */
  leaveEditor(): void;
  /** Saves valid text without ending the run, because the app may be killed. */
  saveForBackground(): void;
}

export interface TypingClipboardActions {
  /** Copies the selection, or else the whole formula. */
  copySelection(): Promise<void>;
  /** Pastes where keys would go, or else over the whole formula. */
  paste(): Promise<void>;
}

export type TypingState = TypingData &
  TypingInputActions &
  TypingEndActions &
  TypingLifecycleActions &
  TypingClipboardActions;

export type TypingStore = StoreApi<TypingState>;
