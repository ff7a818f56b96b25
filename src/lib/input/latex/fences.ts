import { ParseError } from '../../expression/parseError';
import { translateCases } from './environments';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import {
  isCharacter,
  isCommand,
  joinTranslations,
  joinWithCommas,
  printItems,
  splitItems,
  type Translation,
} from './translation';

const isComma = (item: LatexItem): boolean => isCharacter(item, ',');
const isMembership = (item: LatexItem): boolean => isCommand(item, 'in');

function readLeftRight(
  item: LatexItem,
  reader: ItemReader,
): { opening: readonly LatexItem[]; content: LatexItem[]; closing: readonly LatexItem[] } {
  const opening = reader.readArgument(item);
  const content = reader.readEnclosed(
    item,
    (part) => isCommand(part, 'left'),
    (part) => isCommand(part, 'right'),
  );
  return { opening, content, closing: reader.readArgument(item) };
}

/** Reads `(…)` or `\left(…\right)`, and returns what is inside. */
export function readBracketContent(command: LatexItem, reader: ItemReader): LatexItem[] {
  reader.peekVisible();
  if (isCommand(reader.read(), 'left')) return readLeftRight(command, reader).content;
  return reader.readEnclosed(
    command,
    (part) => isCharacter(part, '('),
    (part) => isCharacter(part, ')'),
  );
}

/** `{x ∈ S | condition}` and `{f(n) | n ∈ S}`. */
function translateSetBuilder(
  item: LatexItem,
  element: LatexItem[],
  condition: LatexItem[],
  { translate }: Translator,
): Translation {
  const [variable = [], baseSet] = splitItems(element, isMembership);
  const memberships = splitItems(condition, isComma).map((part) => splitItems(part, isMembership));
  if (baseSet || memberships.some((membership) => membership.length !== 2)) {
    const base = baseSet ? joinTranslations(item, ', ', translate(baseSet)) : [];
    return joinTranslations(
      item,
      ' ConditionSet(',
      translate(variable),
      ', ',
      translate(condition),
      base,
      ')',
    );
  }
  const [variables, sets] = [0, 1].map((side) =>
    joinWithCommas(
      item,
      memberships.map((membership) => translate(membership[side] ?? [])),
    ),
  );
  const signature =
    memberships.length > 1 ? joinTranslations(item, '(', variables ?? [], ')') : variables;
  return joinTranslations(
    item,
    ' ImageSet(Lambda(',
    signature ?? [],
    ', ',
    translate(element),
    '), ',
    sets ?? [],
    ')',
  );
}

function translateSet(
  item: LatexItem,
  content: readonly LatexItem[],
  translator: Translator,
): Translation {
  const [element = [], condition] = splitItems(content, (part) => isCommand(part, 'mid'));
  if (condition) return translateSetBuilder(item, element, condition, translator);
  const entries = splitItems(content, isComma).map((entry) =>
    splitItems(entry, (part) => isCharacter(part, ':')),
  );
  if (entries.every((entry) => entry.length === 2)) {
    const pairs = entries.map((entry) =>
      joinTranslations(item, '(', joinWithCommas(item, entry.map(translator.translate)), ')'),
    );
    return joinTranslations(item, ' Dict(', joinWithCommas(item, pairs), ')');
  }
  return printItems(content) === ''
    ? joinTranslations(item, '∅')
    : joinTranslations(item, ' FiniteSet(', translator.translate(content), ')');
}

/** `\{ … \}`. */
export function translateBraces(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const content = reader.readEnclosed(
    item,
    (part) => isCommand(part, '{'),
    (part) => isCommand(part, '}'),
  );
  return translateSet(item, content, translator);
}

/** `\left. F \right|_{x = 2}`. */
function translateSubstitution(
  item: LatexItem,
  body: Translation,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const subscript =
    isCharacter(reader.peekVisible(), '_') && reader.read() ? reader.readArgument(item) : [];
  const assignments = splitItems(subscript, isComma).map((part) =>
    splitItems(part, (sign) => isCharacter(sign, '=')),
  );
  if (assignments.some((sides) => sides.length !== 2) || isCharacter(reader.peekVisible(), '^')) {
    throw new ParseError(
      'Termwise can read an evaluation bar at one point only, such as x = 2',
      item.span,
    );
  }
  return assignments.reduce(
    (inner, sides) =>
      joinTranslations(
        item,
        '{Subs(',
        inner,
        ', ',
        joinWithCommas(item, sides.map(translate)),
        ')}',
      ),
    body,
  );
}

/** `\left( … \right)`, with any pair of delimiters. */
export function translateLeftRight(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const { translate } = translator;
  const { opening, content, closing } = readLeftRight(item, reader);
  const [left, right] = [printItems(opening), printItems(closing)];
  const [first, ...others] = content.filter((part) => !isCharacter(part, ' '));
  const table = first?.kind === 'environment' && others.length === 0 ? first : null;

  if (left === '\\{' || left === '\\lbrace') {
    return table ? translateCases(table, translator) : translateSet(item, content, translator);
  }
  if (left === '.' && right === '|')
    return translateSubstitution(item, translate(content), reader, translator);
  const isBareTable = table?.name === 'array' || table?.name === 'matrix';
  if (isBareTable && (left === '(' || left === '[')) return translate(content);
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
