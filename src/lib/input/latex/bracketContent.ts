import type { ItemReader } from './itemReader';
import type { LatexItem } from './latexItems';
import { isClosingBracket, isCommand, isOpeningBracket } from './translation';

/** Reads from after `\left` through the delimiter of its `\right`. */
export function readLeftRight(
  item: LatexItem,
  reader: ItemReader,
): { opening: readonly LatexItem[]; content: readonly LatexItem[]; closing: readonly LatexItem[] } {
  const opening = reader.readArgument(item);
  const content = reader.readEnclosed(
    item,
    (part) => isCommand(part, 'left'),
    (part) => isCommand(part, 'right'),
  );
  return { opening, content, closing: reader.readArgument(item) };
}

/** Reads `(…)`, `[…]`, `\{…\}` or `\left…\right`, and returns what is inside. */
export function readBracketContent(command: LatexItem, reader: ItemReader): readonly LatexItem[] {
  reader.peekVisible();
  if (isCommand(reader.read(), 'left')) return readLeftRight(command, reader).content;
  return reader.readEnclosed(command, isOpeningBracket, isClosingBracket);
}
