import type { SymbolDefinition } from '../../../lib/derivation/model';
import { areSymbolsEqual } from '../../../lib/derivation/stepSymbols';
import { formatLabelText } from '../../../lib/edits/labelText';
import { getSelectedExpression } from '../../../lib/edits/selection';
import { printSource } from '../../../lib/expression/printSource';
import { listSymbolNames } from '../../../lib/expression/symbols';
import { getSelectedText } from '../../../lib/typing/textBuffer';
import { convertToTextRun, isUntouched, type TypingRun } from '../../../lib/typing/typingRun';
import { WHOLE_FORMULA } from '../../../lib/typing/typingTarget';
import type { ClipboardItem } from './editorAction';
import type { EditorContext, EditorData, EditorView } from './editorState';
import {
  beginTyping,
  createBufferAtEnd,
  createLineRun,
  getTypingTarget,
  pressKey,
  updateRun,
} from './typingInput';
import { endTyping, isShownAsText, readTyping } from './typingSave';

export function createTextItem(source: string): ClipboardItem {
  return { source, symbolNames: null, symbols: [] };
}

/** The selection, or else the whole formula, or the typed text while that is what the field shows. */
export function getItemToCopy(
  state: EditorData & EditorView,
): { item: ClipboardItem; description: string } | null {
  const { typing, line } = state;
  if (typing && isShownAsText(typing)) {
    const { buffer, initialText } = convertToTextRun(typing.run);
    const text = getSelectedText(buffer) || buffer.text;
    if (text !== initialText) return { item: createTextItem(text), description: 'the text' };
  }
  const { expression, selection } = typing?.preview ?? state;
  if (!expression) return null;
  const part = selection ? getSelectedExpression(expression, selection) : expression;
  const symbolNames = listSymbolNames(part);
  const symbols = line.symbols.filter(({ name }) => symbolNames.includes(name));
  const item = { source: printSource(part), symbolNames, symbols };
  return { item, description: formatLabelText(part) };
}

/** A name that the line already uses keeps the line's meaning. */
function addItemSymbols(run: TypingRun, item: ClipboardItem): TypingRun {
  const newSymbols = item.symbols.filter(({ name }) => !run.knownNames.has(name));
  return {
    ...run,
    knownNames: new Set([...run.knownNames, ...(item.symbolNames ?? [])]),
    addedSymbols: [...run.addedSymbols, ...newSymbols],
  };
}

function listRedefinedNames(item: ClipboardItem, symbols: readonly SymbolDefinition[]): string[] {
  const findDefinition = (name: string): SymbolDefinition[] =>
    symbols.filter((symbol) => symbol.name === name);
  return item.symbols
    .filter((symbol) => !areSymbolsEqual([symbol], findDefinition(symbol.name)))
    .map(({ name }) => name);
}

function pasteAsStep(state: EditorData, item: ClipboardItem, context: EditorContext): EditorData {
  const target = getTypingTarget(state) ?? WHOLE_FORMULA;
  const targetRun = addItemSymbols(createLineRun(state, target, context), item);
  const run: TypingRun = {
    ...targetRun,
    // A copied imaginary unit must not become the index of a sum over i.
    boundNames: item.symbolNames ? new Set() : targetRun.boundNames,
    display: 'text',
    buffer: createBufferAtEnd(item.source),
    isPasted: true,
  };
  const reading = readTyping(run);
  if (!reading.ok) {
    const message = `Could not paste. ${reading.error.message}`;
    return { ...state, notice: { tone: 'error', message } };
  }
  const pasted = endTyping(beginTyping(state, run, context, state.typing?.placement), context);
  const names = pasted.typing ? [] : listRedefinedNames(item, context.getLine(pasted).symbols);
  if (names.length === 0) return pasted;
  const message = `Pasted with this session’s meaning of ${names.join(', ')}`;
  return { ...pasted, notice: { tone: 'info', message } };
}

/** Pastes where keys would go, or else over the whole formula. */
export function paste(state: EditorData, item: ClipboardItem, context: EditorContext): EditorData {
  const { typing, mode } = state;
  const isMidRun = typing && (mode === 'source' || !isUntouched(typing.run));
  if (!isMidRun) return pasteAsStep(state, item, context);
  const command = { kind: 'paste', text: item.source } as const;
  return pressKey(updateRun(state, addItemSymbols(typing.run, item)), command, context);
}
