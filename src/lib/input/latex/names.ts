import { isGreekLetterName, isIdentifier } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { findCommonFunction, findFunction } from '../functionNames';
import { translateGrid } from './environments';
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

function isFactorPart(item: LatexItem | undefined): boolean {
  return item?.kind === 'command'
    ? isGreekLetterName(item.name)
    : /^[A-Za-z\d.]$/.test(item?.name ?? '');
}

/** The operand of a function that has no brackets: the `2z_1^2` of `\Re 2z_1^2`. */
function readBareOperand(command: LatexItem, reader: ItemReader): readonly LatexItem[] {
  if (reader.peekVisible()?.kind === 'group') return reader.readArgument(command);
  const items = reader.record(() => {
    if (isCommand(reader.peek(), 'left')) readBracketContent(command, reader);
    else reader.readArgument(command);
    while (isFactorPart(reader.peek()) || isCharacter(reader.peek(), '_', '^')) {
      if (isCharacter(reader.read(), '_', '^')) reader.readArgument(command);
    }
  });
  return items.length > 0 ? items : reader.readArgument(command);
}

/** The name that `items` spell, in any font: `\theta_{\mathrm{max}}` is theta_max. */
function readName(items: readonly LatexItem[]): string {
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

export function translateOperatorName(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  if (isCharacter(reader.peek(), '*')) reader.read();
  const content = reader.readArgument(item);
  const name = readName(content);
  // A Greek letter or a `\mathnormal` name is the user's own function, and never SymPy's.
  if (content[0]?.kind === 'command' && !isCommand(content[0], 'mathrm')) {
    return joinTranslations(item, ` Function("${name}")`);
  }
  if (/^[dei]$/.test(name)) return translator.translate(content);
  if (name === 'mod') return joinTranslations(item, ' mod ');
  if (name === 'N' && isBeforeBracket(reader)) {
    // Without the comma, `N(x)` reads as a count that depends on x.
    return joinTranslations(
      item,
      ' N(',
      translator.translate(readBracketContent(item, reader)),
      ',)',
    );
  }
  const next = reader.peekVisible();
  if (name === 'Array' && next?.kind === 'environment') {
    reader.read();
    return joinTranslations(item, '{Array(', translateGrid(next, translator), ')}');
  }
  return translateFunction(item, name, reader, translator);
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
  const opening = fence ?? reader.peek();
  if (isCharacter(fence, '(') || isCharacter(opening, '[') || isCommand(opening, '{')) {
    return joinTranslations(item, head, '(', translate(readBracketContent(item, reader)), ')');
  }
  if (!fence && isBeforeBracket(reader)) return joinTranslations(item, head);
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
  return joinTranslations(item, head, '(', translate(readBareOperand(item, reader)), ')');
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
