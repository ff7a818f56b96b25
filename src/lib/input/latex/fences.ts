import { readLeftRight } from './bracketContent';
import { findLoneEnvironment, translateCases } from './environments';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { translateRestriction } from './desmos';
import { translateSet } from './sets';
import { isRelationSign } from './symbols';
import {
  isCharacter,
  isCommand,
  joinTranslations,
  encloseSeveral,
  isComma,
  printItems,
  splitItems,
  type Translation,
} from './translation';

/** `v\mathopen{[}k\mathclose{]}` is an entry. */
export function translateOpening(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const previous = reader.peek(-2);
  const fence = reader.peekVisible()?.kind === 'group' ? (reader.read()?.children ?? []) : [];
  const isAfterOperand =
    previous &&
    !isCharacter(previous, ...' ,(') &&
    !isRelationSign(previous) &&
    !isCommand(previous, 'in', 'cup', 'cap');
  if (printItems(fence) !== '[' || !isAfterOperand) return translate(fence);
  const indexes = reader.readEnclosed(
    item,
    (part) => isCommand(part, 'mathopen'),
    (part) => isCommand(part, 'mathclose'),
  );
  reader.readArgument(item);
  return joinTranslations(item, ' .[', translate(indexes), ']');
}

/** `\left. F \right|_{x = 2}`. With two limits, the typed notation `[F]_a^b` takes over. */
function translateEvaluation(
  item: LatexItem,
  body: Translation,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const hasSubscript = isCharacter(reader.peekVisible(), '_');
  const subscript = hasSubscript ? (reader.peek(1)?.children ?? []) : [];
  const assignments = splitItems(subscript, isComma).map((part) =>
    splitItems(part, (sign) => isCharacter(sign, '=')),
  );
  if (assignments.some((sides) => sides.length !== 2) || isCharacter(reader.peek(2), '^')) {
    return joinTranslations(item, ' [', body, ']');
  }
  reader.read();
  reader.read();
  const variables = assignments.map(([variable = []]) => translate(variable));
  const values = assignments.map(([, value = []]) => translate(value));
  return joinTranslations(
    item,
    '{Subs(',
    body,
    ', ',
    encloseSeveral(item, variables),
    ', ',
    encloseSeveral(item, values),
    ')}',
  );
}

/** `\left( … \right)`, with any pair of delimiters. */
export function translateLeftRight(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const { translate } = translator;
  const previous = reader.peek(-2);
  const { opening, content, closing } = readLeftRight(item, reader);
  const [left, right] = [printItems(opening), printItems(closing)];
  const table = findLoneEnvironment(content);

  if (left === '\\{') {
    const isElement = right !== '.' && /^([pbv]matrix|cases)$/.test(table?.name ?? '');
    return table && !isElement
      ? translateCases(table, translator)
      : (translateRestriction(item, content, [previous, reader.peek()], translator) ??
          translateSet(item, content, translator));
  }
  if (left === '.' && right === '|')
    return translateEvaluation(item, translate(content), reader, translator);
  const isBareTable = table?.name === 'array' || table?.name === 'matrix';
  if (isBareTable && (left === '(' || left === '[')) return translate(content);
  // `]0, 1[` is the open interval.
  if (left === ']' || right === '[') {
    return joinTranslations(
      item,
      left === '[' ? ' [' : '(',
      translate(content),
      right === ']' ? ']' : ')',
    );
  }
  const [open, close] = [opening, closing].map((fence) =>
    printItems(fence) === '.' ? [] : translate(fence),
  );
  // Braces keep a bar inside the content from closing this one.
  const isBar = /\||vert/i.test(left);
  return joinTranslations(
    item,
    open ?? [],
    isBar ? '{' : '',
    translate(content),
    isBar ? '}' : '',
    close ?? [],
  );
}
