import { ParseError } from '../../expression/parseError';
import { translateBracedCases, translateRestriction } from './desmos';
import { translatePossibleInterval } from './intervals';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { isRelationSign } from './symbols';
import {
  encloseSeveral,
  getText,
  isBlank,
  isCharacter,
  isComma,
  isCommand,
  joinTranslations,
  joinWithCommas,
  splitItems,
  type Translation,
} from './translation';

/** Every kind of set but a finite one has one of these characters or commands. */
const SEPARATOR_NAMES: ReadonlySet<string> = new Set([':', '|', 'vert', 'mid', 'colon']);

function isMembership(item: LatexItem): boolean {
  return isCommand(item, 'in');
}

function isConditionSign(item: LatexItem): boolean {
  const isConnective = isCommand(
    item,
    'land',
    'wedge',
    'lor',
    'vee',
    'oplus',
    'Rightarrow',
    'Leftrightarrow',
  );
  return isConnective || isMembership(item) || isRelationSign(item);
}

function countConditionSigns(items: readonly LatexItem[]): number {
  return splitItems(items, isConditionSign).length - 1;
}

/** `{f(n) | n ∈ S}`, from the two sides of each `∈`. */
function translateImageSet(
  item: LatexItem,
  element: Translation,
  memberships: LatexItem[][][],
  translator: Translator,
): Translation {
  const variables = memberships.map(([variable = []]) => translator.translate(variable));
  const sets = memberships.map(([, set = []]) => translatePossibleInterval(item, set, translator));
  const mapping = joinTranslations(
    item,
    'Lambda(',
    encloseSeveral(item, variables),
    ', ',
    element,
    ')',
  );
  return joinTranslations(item, ' ImageSet(', joinWithCommas(item, [mapping, ...sets]), ')');
}

/** `{x ∈ S | condition}` and `{f(n) | n ∈ S}`. */
function translateSetBuilder(
  item: LatexItem,
  element: LatexItem[],
  condition: LatexItem[],
  translator: Translator,
): Translation {
  const [variableItems = [], ...setItems] = splitItems(element, isMembership);
  const variable = translator.translate(variableItems);
  const baseSets = setItems.map((set) => translatePossibleInterval(item, set, translator));
  const conditions = splitItems(condition, isComma);
  const memberships = conditions.map((part) => splitItems(part, isMembership));
  const isImage =
    baseSets.length === 0 &&
    memberships.every((sides) => sides.length === 2) &&
    conditions.every((part) => countConditionSigns(part) === 1);
  if (isImage) return translateImageSet(item, variable, memberships, translator);
  if (/^\s*\d|[-+*/^]/.test(getText(variable))) {
    throw new ParseError('Put one variable before the bar, or only “n ∈ S” after it', item.span);
  }
  const parts = joinWithCommas(item, conditions.map(translator.translate));
  const conjunction = conditions.length > 1 ? joinTranslations(item, 'And(', parts, ')') : parts;
  return joinTranslations(
    item,
    ' ConditionSet(',
    joinWithCommas(item, [variable, conjunction, ...baseSets]),
    ')',
  );
}

/** Splits at `\mid`, or at a lone `:` or `|` that a condition follows. */
function splitSetBuilder(content: readonly LatexItem[]): LatexItem[][] {
  const midParts = splitItems(content, (part) => isCommand(part, 'mid'));
  if (midParts.length > 1) return midParts;
  const colonParts = splitItems(
    content,
    (part) => isCharacter(part, ':') || isCommand(part, 'colon'),
  );
  const barParts = splitItems(
    content,
    (part, previous) =>
      (isCharacter(part, '|') || isCommand(part, 'vert')) && !isCommand(previous, 'left', 'right'),
  );
  const isBuilder = (parts: LatexItem[][]): boolean =>
    parts.length === 2 && countConditionSigns(parts[1] ?? []) > 0;
  return [colonParts, barParts].find(isBuilder) ?? midParts;
}

/** The content of `\{ … \}`: a set builder, a dictionary or a finite set. */
export function translateSet(
  item: LatexItem,
  content: readonly LatexItem[],
  translator: Translator,
): Translation {
  if (isBlank(content)) return joinTranslations(item, '∅');
  const translateFiniteSet = (): Translation =>
    joinTranslations(item, ' FiniteSet(', translator.translate(content), ')');
  if (!content.some(({ name }) => SEPARATOR_NAMES.has(name))) return translateFiniteSet();
  const [element = [], condition] = splitSetBuilder(content);
  if (condition) return translateSetBuilder(item, element, condition, translator);
  const entries = splitItems(content, isComma).map((entry) =>
    splitItems(entry, (part) => isCharacter(part, ':')),
  );
  const cases = translateBracedCases(item, entries, translator);
  if (cases) return cases;
  if (entries.every((entry) => entry.length === 2)) {
    const pairs = entries.map((entry) =>
      joinTranslations(item, '(', joinWithCommas(item, entry.map(translator.translate)), ')'),
    );
    return joinTranslations(item, ' Dict(', joinWithCommas(item, pairs), ')');
  }
  return translateFiniteSet();
}

/** `\{ … \}`. */
export function translateBraces(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const previous = reader.peek(-2);
  const content = reader.readEnclosed(
    item,
    (part) => isCommand(part, '{'),
    (part) => isCommand(part, '}'),
  );
  return (
    translateRestriction(item, content, [previous, reader.peek()], translator) ??
    translateSet(item, content, translator)
  );
}
