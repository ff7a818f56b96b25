import type { SymbolDefinition } from '../../../lib/derivation/model';
import { areSymbolsEqual } from '../../../lib/derivation/stepSymbols';
import { formatLabelText } from '../../../lib/edits/labelText';
import { getSelectedExpression } from '../../../lib/edits/selection';
import { printSource } from '../../../lib/expression/printSource';
import { listSymbolNames } from '../../../lib/expression/symbols';
import { createBufferWithCursor, getSelectedText } from '../../../lib/typing/textBuffer';
import { isUntouched, readRun, type TypingRun } from '../../../lib/typing/typingRun';
import { WHOLE_FORMULA } from '../../../lib/typing/typingTarget';
import type { Notice } from '../editorStore';
import { getEditorTarget } from './typingInputActions';
import { KEYBOARD_CLOSED, type TypingRunner } from './typingRunner';
import type { TypingClipboardActions, TypingDependencies, TypingStore } from './typingState';

/** The system clipboard holds only `source`. The rest keeps its meaning within the app. */
interface ClipboardItem {
  readonly source: string;
  readonly symbolNames: readonly string[];
  readonly symbols: readonly SymbolDefinition[];
}

function createTextItem(source: string): ClipboardItem {
  return { source, symbolNames: [], symbols: [] };
}

export function createTypingClipboardActions(
  { getState, setState }: TypingStore,
  { sessionStore, editorStore, clipboard }: TypingDependencies,
  runner: TypingRunner,
): TypingClipboardActions {
  let copiedItem: ClipboardItem | null = null;

  const showNotice = (tone: Notice['tone'], message: string): void =>
    editorStore.getState().showNotice({ tone, message });
  const getSessionSymbols = (): readonly SymbolDefinition[] =>
    sessionStore.getState().open?.symbols ?? [];

  function getItemToCopy(): { item: ClipboardItem; description: string } | null {
    const { run, preview, error } = getState();
    if (run && (error || run.display === 'text')) {
      const text = getSelectedText(run.buffer) || run.buffer.text;
      if (text !== run.initialText) return { item: createTextItem(text), description: 'the text' };
    }
    const { expression, selection } = preview ?? editorStore.getState();
    if (!expression) return null;
    const part = selection ? getSelectedExpression(expression, selection) : expression;
    const symbolNames = listSymbolNames(part);
    const symbols = getSessionSymbols().filter(({ name }) => symbolNames.includes(name));
    const item = { source: printSource(part), symbolNames, symbols };
    return { item, description: formatLabelText(part) };
  }

  /** A name that the session already uses keeps the session's meaning. */
  function addItemSymbols(run: TypingRun, item: ClipboardItem): TypingRun {
    const newSymbols = item.symbols.filter(({ name }) => !run.knownNames.has(name));
    return {
      ...run,
      knownNames: new Set([...run.knownNames, ...item.symbolNames]),
      addedSymbols: [...run.addedSymbols, ...newSymbols],
    };
  }

  function reportRedefinedSymbols(item: ClipboardItem): void {
    const findDefinition = (name: string): SymbolDefinition[] =>
      getSessionSymbols().filter((symbol) => symbol.name === name);
    const names = item.symbols
      .filter((symbol) => !areSymbolsEqual([symbol], findDefinition(symbol.name)))
      .map(({ name }) => name);
    if (names.length === 0) return;
    showNotice('info', `Pasted with this session’s meaning of ${names.join(', ')}`);
  }

  function pasteAsStep(item: ClipboardItem): void {
    const target = getEditorTarget(editorStore.getState()) ?? WHOLE_FORMULA;
    const targetRun = addItemSymbols(runner.createRun(target), item);
    const run: TypingRun = {
      ...targetRun,
      // A copied imaginary unit must not become the index of a sum over i.
      boundNames: item === copiedItem ? new Set() : targetRun.boundNames,
      display: 'text',
      buffer: createBufferWithCursor(item.source, item.source.length),
      isPasted: true,
    };
    const reading = readRun(run);
    if (!reading.ok) {
      showNotice('error', `Could not paste. ${reading.error.message}`);
      return;
    }
    runner.startRun(run);
    setState(KEYBOARD_CLOSED);
    if (runner.commitRun()) reportRedefinedSymbols(item);
  }

  return {
    async copySelection() {
      const copy = getItemToCopy();
      if (!copy) return;
      copiedItem = copy.item;
      getState().requestFocus();
      try {
        await clipboard.setText(copy.item.source);
        showNotice('info', `Copied ${copy.description}`);
      } catch {
        showNotice('info', `Copied ${copy.description}, but only for Termwise`);
      }
    },

    async paste() {
      getState().requestFocus();
      // An unreadable system clipboard leaves the in-memory item, like an empty one.
      const text = await clipboard.getText().catch(() => '');
      const item =
        text.trim() === '' || text === copiedItem?.source ? copiedItem : createTextItem(text);
      if (!item) {
        showNotice('info', 'Nothing to paste. Copy a formula first.');
        return;
      }
      const { run, mode } = getState();
      const isMidRun = run && (mode === 'source' || !isUntouched(run));
      if (!isMidRun) {
        pasteAsStep(item);
        return;
      }
      runner.updateRun(addItemSymbols(run, item));
      getState().pressKey({ kind: 'text', text: item.source });
    },
  };
}
