import { flatMapArray } from '../../../utils/flatMapArray';
import type { TextSpan } from '../../expression/parseError';
import type { LatexItem } from './latexItems';

/** A piece of typed text, and the LaTeX that it came from. */
interface Fragment {
  readonly text: string;
  readonly origin: TextSpan;
}

/** Stands for all of its parts, so that each enclosing construct copies one entry and not all. */
interface Bundle {
  readonly text: string;
  readonly parts: Translation;
}

export type Translation = readonly (Fragment | Bundle)[];

export function createBundle(parts: Translation): Bundle {
  return { text: getText(parts), parts };
}

/** The fragments of `translation` in order, with every bundle opened. */
export function listFragments(translation: Translation, fragments: Fragment[] = []): Fragment[] {
  for (const part of translation) {
    if ('parts' in part) listFragments(part.parts, fragments);
    else fragments.push(part);
  }
  return fragments;
}

/** Where the character at `offset` of the translation's text was written. */
export function findOrigin(translation: Translation, offset: number): TextSpan | undefined {
  let start = 0;
  for (const part of translation) {
    if (offset >= start && offset < start + part.text.length)
      return 'parts' in part ? findOrigin(part.parts, offset - start) : part.origin;
    start += part.text.length;
  }
  return undefined;
}

/** Joins translations and literal text. The literal text maps back to `item`. */
export function joinTranslations(
  item: LatexItem,
  ...parts: readonly (string | Translation)[]
): Translation {
  return parts.map((part) =>
    typeof part === 'string' ? { text: part, origin: item.span } : createBundle(part),
  );
}

export function joinWithCommas(item: LatexItem, parts: readonly Translation[]): Translation {
  return flatMapArray(parts, (part, index) =>
    index === 0 ? part : joinTranslations(item, ', ', part),
  );
}

/** A tuple of several parts, or else the only part. */
export function encloseSeveral(item: LatexItem, parts: readonly Translation[]): Translation {
  const list = joinWithCommas(item, parts);
  return parts.length > 1 ? joinTranslations(item, '(', list, ')') : list;
}

export function getText(translation: Translation): string {
  return translation.reduce((text, part) => text + part.text, '');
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

export function isOpeningBracket({ kind, name }: LatexItem): boolean {
  return kind === 'command' ? name === '{' || name === 'mathopen' : name === '(' || name === '[';
}

export function isClosingBracket({ kind, name }: LatexItem): boolean {
  return kind === 'command' ? name === '}' || name === 'mathclose' : name === ')' || name === ']';
}

export function joinItemTexts(items: readonly LatexItem[]): string {
  return items.reduce((text, item) => text + item.text, '');
}

/** The items as written, without braces or spaces at the ends: `\mathrm{T}` is `\mathrmT`. */
export function printItems(items: readonly LatexItem[]): string {
  return joinItemTexts(items).trim();
}

export function isBlank(items: readonly LatexItem[]): boolean {
  return items.every(({ text }) => text.trim() === '');
}

/** Splits `items` at each separator that is outside every bracket. */
export function splitItems(
  items: readonly LatexItem[],
  isSeparator: (item: LatexItem, previous: LatexItem | undefined) => boolean,
): LatexItem[][] {
  const parts: LatexItem[][] = [[]];
  let depth = 0;
  items.forEach((item, index) => {
    depth += Number(isOpeningBracket(item)) - Number(isClosingBracket(item));
    const canSeparate = depth === 0 || item.name === '&' || item.name === '\\';
    if (canSeparate && isSeparator(item, items[index - 1])) parts.push([]);
    else parts.at(-1)?.push(item);
  });
  return parts;
}
