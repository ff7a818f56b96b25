import { ParseError } from '../../expression/parseError';
import { findCommonFunction, findFunction } from '../functionNames';
import { readBracketContent } from './fences';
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

function isBeforeBracket(reader: ItemReader): boolean {
  const next = reader.peekVisible();
  const first = next?.kind === 'group' ? next.children[0] : next;
  return isCharacter(first, '(') || isCommand(first, 'left', 'big', 'bigl', 'Big', 'Bigl');
}

export function translateFunction(
  item: LatexItem,
  name: string,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  if (findCommonFunction(name) || name === 'lg' || name === 'lim')
    return joinTranslations(item, ` ${name} `);
  const head = findFunction(name) ? ` ${name}` : ` Function("${name}")`;
  const fence = isCommand(reader.peekVisible(), 'left') ? reader.peek(1) : undefined;
  if (isCharacter(fence, '(', '[') || isCommand(fence, '{')) {
    return joinTranslations(item, head, '(', translate(readBracketContent(item, reader)), ')');
  }
  if (fence) throw new ParseError(`Put round brackets after ${name}`, item.span);
  if (isBeforeBracket(reader)) return joinTranslations(item, head);
  if (name === 'RootOf' && isCharacter(reader.peek(), '_')) {
    reader.read();
    const index = translate(reader.readArgument(item));
    return joinTranslations(
      item,
      ' CRootOf(',
      translate(readBracketContent(item, reader)),
      ', ',
      index,
      ')',
    );
  }
  if (isCharacter(reader.peek(), '_', '^')) {
    throw new ParseError(`Termwise can’t read a subscript or power on ${name}`, item.span);
  }
  return joinTranslations(item, head, '(', translate(reader.readArgument(item)), ')');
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
  if (!/^[A-Za-z]\w+$/.test(text) || /^d[a-z]$/.test(text)) {
    if (/[a-z]{2} [a-z]{2}/i.test(text) && item.name.startsWith('text')) {
      throw new ParseError(`“${text}” is text, not mathematics`, item.span);
    }
    return translator.translate(content);
  }
  if (!isBeforeBracket(reader) && !findCommonFunction(text)) translator.declareName(text);
  return joinTranslations(item, ` ${text} `);
}

export function translateAccent(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const content = translate(reader.readArgument(item));
  const text = getText(content).trim();
  if (item.name === 'tilde' && text === '∞') return joinTranslations(item, ' zoo ');
  if (!/^[A-Za-zΑ-ω]$/.test(text)) {
    throw new ParseError(`Termwise can only read \\${item.name} on one letter`, item.span);
  }
  return joinTranslations(item, ` ${text}_{${item.name}}`);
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
