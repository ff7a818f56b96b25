import { useMemo } from 'react';
import { printSourceWithSpans } from '../../lib/expression/printSource';
import { getSelectionRange, getSpan } from '../../lib/typing/sourceRange';
import type { TextRange } from '../../lib/typing/textBuffer';
import { getRunText } from '../../lib/typing/typingRun';
import { isShownAsText } from '../../services/store/editor/typingSave';
import { useEditorStore } from '../app/AppContext';

interface DisplayedSource {
  readonly text: string;
  /** The selected part of the formula, or else the position of the typing cursor. */
  readonly mark: TextRange | null;
}

/** The user's own text while it is in the field or invalid, and canonical source otherwise. */
export function useDisplayedSource(): DisplayedSource {
  const typedText = useEditorStore(({ typing }) =>
    typing && isShownAsText(typing) ? getRunText(typing.run) : null,
  );
  const preview = useEditorStore((state) => state.typing?.preview);
  const currentExpression = useEditorStore((state) => state.expression);
  const currentSelection = useEditorStore((state) => state.selection);
  const storedSource = useEditorStore((state) => state.line.step.source);
  const expression = typedText === null ? (preview?.expression ?? currentExpression) : null;
  const selection = preview ? preview.selection : currentSelection;
  const printed = useMemo(() => expression && printSourceWithSpans(expression), [expression]);

  if (!expression || !printed) return { text: typedText ?? storedSource, mark: null };
  const text = printed.source;
  if (selection) return { text, mark: getSelectionRange(expression, printed, selection) };
  if (!preview?.cursor) return { text, mark: null };
  const { start, end } = getSpan(printed, preview.cursor.path);
  const offset = preview.cursor.side === 'before' ? start : end;
  return { text, mark: { start: offset, end: offset } };
}
