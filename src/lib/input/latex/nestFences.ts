import type { LatexItem } from './latexItems';
import { isCharacter, isCommand, joinItemTexts } from './translation';

/** The command that closes each opening one. */
const CLOSING_NAMES: ReadonlyMap<string, string> = new Map([
  ['left', 'right'],
  ['{', '}'],
]);

function createFencedItem(children: readonly LatexItem[], closing: LatexItem): LatexItem {
  const span = { start: (children[0] ?? closing).span.start, end: closing.span.start };
  return { kind: 'fenced', name: '', children, text: joinItemTexts(children), span };
}

/**
 * Replaces the content of each `\left( … \right)` and `\{ … \}` by one `fenced` item, which hides it
 * from scans of the outer items. The delimiters stay. A fence that spans table cells is not nested.
 */
export function nestFences(items: readonly LatexItem[]): readonly LatexItem[] {
  if (!items.some(({ name }) => CLOSING_NAMES.has(name))) return items;
  const result: LatexItem[] = [];
  const openFences: { closingName: string; contentIndex: number }[] = [];
  let previous: LatexItem | undefined;
  for (const item of items) {
    const fence = openFences.at(-1);
    const closingName = item.kind === 'command' && CLOSING_NAMES.get(item.name);
    if (isCommand(previous, 'left', 'right')) {
      // The item is that command's delimiter, or a space before it.
      if (fence && previous?.name === 'left') fence.contentIndex++;
    } else if (closingName) {
      openFences.push({ closingName, contentIndex: result.length + 1 });
    } else if (fence && isCommand(item, fence.closingName)) {
      result.push(createFencedItem(result.splice(fence.contentIndex), item));
      openFences.pop();
    } else if (isCommand(item, 'right', '}', '\\') || isCharacter(item, '&')) {
      openFences.length = 0;
    }
    result.push(item);
    if (!isCharacter(item, ' ')) previous = item;
  }
  return result;
}
