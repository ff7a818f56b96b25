import { isGreekLetterName, isIdentifier, isUndefinedFunctionName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { findCommonFunction, findFunction } from '../functionNames';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { BLACKBOARD_LETTERS, TEXT_WORDS } from './symbols';
import {
  getText,
  isCharacter,
  isCommand,
  joinTranslations,
  printItems,
  type Translation,
} from './translation';

/** A remark beside a step, such as `(divide by 2)`, that states no relation. */
const REMARK_PATTERN = /^\((?!mod|if|for|when|where)[^=<>\\]*\)$/;

export function isBeforeBracket(reader: ItemReader): boolean {
  const next = reader.peekVisible();
  const first = next?.kind === 'group' ? next.children[0] : next;
  return isCharacter(first, '(') || isCommand(first, 'left', 'big', 'bigl', 'Big', 'Bigl');
}

/** The name that `items` spell, in any font: `\theta_{\mathrm{max}}` is theta_max. */
export function readName(items: readonly LatexItem[]): string {
  return printItems(items).replace(/\\(?:mathrm|mathnormal)?/g, '');
}

/** `\mathnormal{i}` is exactly the variable of that name. */
export function translateLiteralName(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const content = reader.readArgument(item);
  const name = readName(content);
  if (!isIdentifier(name)) return translator.translate(content);
  translator.declareName(name);
  return joinTranslations(item, ` Symbol("${name}")`);
}

/** `\text{…}` and the font commands: a word, one name, or just their content. */
export function translateStyled(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const content = reader.readArgument(item);
  const text = printItems(content).replaceAll('\\_', '_');
  const word = TEXT_WORDS.get(text.toLowerCase().replace(/[.,]$/, ''));
  if (word) return joinTranslations(item, word);
  const quotedText = /^``(.*)''$/.exec(text)?.[1];
  if (quotedText !== undefined) return joinTranslations(item, `"${quotedText}"`);
  const optionName = /^([A-Za-z]\w*)=$/.exec(text)?.[1];
  if (optionName) {
    translator.declareName(optionName);
    return joinTranslations(item, ` ${text}`);
  }
  if (!/^[A-Za-z]\w+$/.test(text) || /^d[a-z]$/.test(text)) {
    if (/[a-z]{2} [a-z]{2}/i.test(text) && item.name.startsWith('text')) {
      if (REMARK_PATTERN.test(text)) return [];
      throw new ParseError(`“${text}” is text, not mathematics`, item.span);
    }
    return translator.translate(content);
  }
  const isCall = isBeforeBracket(reader) && (findFunction(text) || isUndefinedFunctionName(text));
  if (!isCall && !findCommonFunction(text)) translator.declareName(text);
  return joinTranslations(item, ` ${text} `);
}

export function translateAccent(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const content = translate(reader.readArgument(item));
  const text = getText(content).trim();
  const accent = item.name.replace('wide', '');
  if (accent === 'tilde' && text === '∞') return joinTranslations(item, ' zoo ');
  if (!/^[A-Za-zΑ-ω]$/.test(text)) {
    throw new ParseError(`Termwise can only read \\${item.name} on one letter`, item.span);
  }
  return joinTranslations(item, ` ${text}_{${accent}}`);
}

/** Δx and Δθ are single names. */
export function translateDelta(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const next = reader.peekVisible();
  const isGreek =
    next?.kind === 'command' &&
    isGreekLetterName(next.name.replace(/^var/, '')) &&
    !/^(pi|Delta)$/.test(next.name);
  if (!next || !(isGreek || /^[A-Za-z]$/.test(next.name))) return joinTranslations(item, ' Δ');
  reader.read();
  return joinTranslations(item, ` Δ${getText(translate([next])).trim()}`);
}

export function translateBlackboard(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const content = reader.readArgument(item);
  const letter = printItems(content);
  if ((letter === 'N' || letter === 'I') && isCharacter(reader.peekVisible(), '_')) {
    reader.read();
    const subscript = translate(reader.readArgument(item));
    return letter === 'N'
      ? joinTranslations(item, ' Naturals', subscript, ' ')
      : joinTranslations(item, ' Identity(', subscript, ')');
  }
  return joinTranslations(item, BLACKBOARD_LETTERS.get(letter) ?? translate(content));
}
