import type { ReactElement } from 'react';
import type { TextRange } from '../../lib/typing/textBuffer';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

/** More than one line of the widest screen holds. */
const MAX_LINE_LENGTH = 240;

interface MarkedSourceProps {
  text: string;
  /** An empty range marks nothing, but is still brought into view. */
  mark: TextRange | null;
  tone: 'accent' | 'removed';
  /** The number of characters that fit. Text before the mark is cut so that the mark is visible. */
  columnCount: number;
}

/** One line of source with one part marked. */
export function MarkedSource({ text, mark, tone, columnCount }: MarkedSourceProps): ReactElement {
  const { colors } = useTheme();
  const { start, end } = mark ?? { start: 0, end: 0 };
  const isCut = end > columnCount && text.length > columnCount;
  const contextLength = Math.max(Math.floor((columnCount - (end - start)) / 2), 2);
  const lineStart = isCut ? Math.max(start - contextLength, 0) : 0;
  const getPart = (from: number, to: number): string =>
    text.slice(from, Math.min(to, lineStart + MAX_LINE_LENGTH)).replace(/\s/g, ' ');
  return (
    <Text variant="source" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {lineStart > 0 && '…'}
      {getPart(lineStart, start)}
      {start < end && (
        <Text
          testID={`source-mark-${tone}`}
          variant="source"
          color={tone}
          style={{ backgroundColor: colors[`${tone}Background`] }}
        >
          {getPart(start, end)}
        </Text>
      )}
      {getPart(end, text.length)}
    </Text>
  );
}
