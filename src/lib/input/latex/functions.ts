import { isGreekLetterName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { findCommonFunction, findFunction } from '../functionNames';
import { readBracketContent } from './bracketContent';
import { translateGrid } from './environments';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { isBeforeBracket, readName } from './names';
import { isCharacter, isCommand, joinTranslations, type Translation } from './translation';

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
