import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { areSymbolsEqual } from '../../lib/derivation/stepSymbols';
import { convertIntegerConditions } from '../../lib/document/conditions';
import { createBlankSnapshot, type SessionRecord } from '../../lib/document/sessionRecord';
import { areDocumentsEqual, dropEmptyLine } from '../../lib/document/stepChanges';
import type { Comparisons } from '../../lib/page/line';
import { createPage, type LineCache, type Page } from '../../lib/page/page';
import type { ClipboardService } from '../clipboardService';
import { createTextItem, getItemToCopy } from './editor/clipboard';
import type { ClipboardItem, EditorAction } from './editor/editorAction';
import type { EditorContext, EditorData, EditorView } from './editor/editorState';
import { createEditorData, openRecord, reduceAction } from './editor/reduceAction';

export type { EditorAction } from './editor/editorAction';
export type { Notice } from './editor/editorState';

/** The pause after a keystroke that saves the text, or shows why it is invalid. */
export const SYNC_DELAY_MS = 400;

export interface EditorState extends EditorData, EditorView {
  /** Returns false if the action was refused or awaits an answer. The state then says why. */
  dispatch(action: EditorAction): boolean;
  /** Copies the selection, or else the whole formula. */
  copySelection(): Promise<void>;
  /** Pastes where keys would go, or else over the whole formula. */
  paste(): Promise<void>;
}

export type EditorStore = StoreApi<EditorState>;

interface EditorDependencies {
  readonly clipboard: ClipboardService;
  readonly createId: () => string;
}

function hasTypedChange({ typing, document }: EditorData): boolean {
  if (!typing) return false;
  const { run, base, stored } = typing;
  if (run.buffer.text !== run.initialText && run.buffer.text !== '') return true;
  return stored !== null && !areDocumentsEqual(dropEmptyLine(base).document, document);
}

function deriveView(data: EditorData, page: Page, previous?: EditorView): EditorView {
  const line = page.getLine(data.currentIndex);
  const premises = line === previous?.line ? previous.premises : convertIntegerConditions(line);
  const isSame =
    previous &&
    shallow(premises.conditions, previous.premises.conditions) &&
    areSymbolsEqual(premises.symbols, previous.premises.symbols);
  const isTyping = hasTypedChange(data);
  return {
    page,
    line,
    expression: getStepExpression(line.step),
    premises: isSame ? previous.premises : premises,
    canUndo: isTyping || data.undoStack.length > 0,
    canRedo: !isTyping && data.redoStack.length > 0,
  };
}

/** The open session: its document, the current step, the selection and the text being typed. */
export function createEditorStore({ clipboard, createId }: EditorDependencies): EditorStore {
  let copiedItem: ClipboardItem | null = null;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function createContext(comparisons: Comparisons, lineCache: LineCache): EditorContext {
    return {
      timestamp: new Date().toISOString(),
      createId,
      getLine: ({ document, currentIndex }) =>
        createPage(document, comparisons, lineCache).getLine(currentIndex),
    };
  }

  function createState(record: SessionRecord | null): EditorData & EditorView {
    const lineCache: LineCache = new WeakMap();
    const context = createContext(record?.comparisons ?? new Map(), lineCache);
    const data = record
      ? openRecord(record, context)
      : createEditorData(createBlankSnapshot(context));
    return { ...data, ...deriveView(data, createPage(data.document, data.comparisons, lineCache)) };
  }

  function dispatch(action: EditorAction): boolean {
    if (action.type === 'openSession') {
      store.setState(createState(action.record));
      return true;
    }
    const previous = store.getState();
    const context = createContext(previous.comparisons, previous.page.lineCache);
    const { state, isDone } = reduceAction(previous, action, context);
    if (state === previous) return isDone;
    const { document, comparisons, session } = state;
    const isEdited = document !== previous.document;
    // Lines that were derived from a result that is now replaced must be derived again.
    const replacesResult = action.type === 'addComparison' && previous.comparisons.has(action.key);
    const page =
      isEdited || comparisons !== previous.comparisons
        ? createPage(document, comparisons, replacesResult ? undefined : previous.page.lineCache)
        : previous.page;
    store.setState({
      ...state,
      ...deriveView(state, page, previous),
      session: isEdited && session ? { ...session, updatedAt: context.timestamp } : session,
    });
    return isDone;
  }

  function showMessage(message: string): void {
    dispatch({ type: 'showNotice', notice: { tone: 'info', message } });
  }

  const store = createStore<EditorState>((_setState, getState) => ({
    ...createState(null),
    dispatch,

    async copySelection() {
      const copy = getItemToCopy(getState());
      if (!copy) return;
      copiedItem = copy.item;
      dispatch({ type: 'requestFocus' });
      try {
        await clipboard.setText(copy.item.source);
        showMessage(`Copied ${copy.description}`);
      } catch {
        showMessage(`Copied ${copy.description}, but only for Termwise`);
      }
    },

    async paste() {
      dispatch({ type: 'requestFocus' });
      // An unreadable system clipboard leaves the in-memory item, like an empty one.
      const text = await clipboard.getText().catch(() => '');
      const isCopiedItem = text.trim() === '' || text === copiedItem?.source;
      const item = isCopiedItem ? copiedItem : createTextItem(text);
      if (item) dispatch({ type: 'paste', item });
      else showMessage('Nothing to paste. Copy a formula first.');
    },
  }));

  store.subscribe(({ typing }, previous) => {
    if (typing?.run.buffer.text === previous.typing?.run.buffer.text) return;
    clearTimeout(syncTimer);
    if (typing) syncTimer = setTimeout(() => dispatch({ type: 'saveTyping' }), SYNC_DELAY_MS);
  });
  return store;
}
