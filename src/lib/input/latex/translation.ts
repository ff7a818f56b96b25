import type { TextSpan } from '../../expression/parseError';
import type { LatexItem } from './latexItems';

/** A piece of typed text, and the LaTeX that it came from. */
interface Fragment {
  readonly text: string;
  readonly origin: TextSpan;
}

export type Translation = readonly Fragment[];

/** Joins translations and literal text. The literal text maps back to `item`. */
export function joinTranslations(
  item: LatexItem,
  ...parts: readonly (string | Translation)[]
): Translation {
  return parts.flatMap((part) =>
    typeof part === 'string' ? { text: part, origin: item.span } : part,
  );
}

export function joinWithCommas(item: LatexItem, parts: readonly Translation[]): Translation {
  return parts.flatMap((part, index) => (index === 0 ? part : joinTranslations(item, ', ', part)));
}

/** A tuple of several parts, or else the only part. */
export function encloseSeveral(item: LatexItem, parts: readonly Translation[]): Translation {
  const list = joinWithCommas(item, parts);
  return parts.length > 1 ? joinTranslations(item, '(', list, ')') : list;
}

export function getText(translation: Translation): string {
  return translation.map(({ text }) => text).join('');
}

export function isCharacter(item: LatexItem | undefined, ...names: readonly string[]): boolean {
  return item?.kind === 'character' && names.includes(item.name);
}

export function isCommand(item: LatexItem | undefined, ...names: readonly string[]): boolean {
  return item?.kind === 'command' && names.includes(item.name);
}

export function isComma(item: LatexItem): boolean {
  return isCharacter(item, ',');
}

export function isOpeningBracket(item: LatexItem): boolean {
  return isCharacter(item, '(', '[') || isCommand(item, '{', 'mathopen');
}

export function isClosingBracket(item: LatexItem): boolean {
  return isCharacter(item, ')', ']') || isCommand(item, '}', 'mathclose');
}

/** The items as written, without braces or spaces at the ends: `\mathrm{T}` is `\mathrmT`. */
export function printItems(items: readonly LatexItem[]): string {
  const printItem = ({ kind, name, children }: LatexItem): string =>
    (kind === 'command' ? '\\' : '') + name + children.map(printItem).join('');
  return items.map(printItem).join('').trim();
}

/** Splits `items` at each separator that is outside every bracket. */
export function splitItems(
  items: readonly LatexItem[],
  isSeparator: (item: LatexItem, previous: LatexItem | undefined) => boolean,
): LatexItem[][] {
  const parts: LatexItem[][] = [[]];
  let depth = 0;
  for (const [index, item] of items.entries()) {
    depth += Number(isOpeningBracket(item)) - Number(isClosingBracket(item));
    const isTableSeparator = isCharacter(item, '&') || isCommand(item, '\\');
    if (isSeparator(item, items[index - 1]) && (depth === 0 || isTableSeparator)) parts.push([]);
    else parts.at(-1)?.push(item);
  }
  return parts;
}
