import { ParseError } from '../../expression/parseError';
import { findCommonFunction, findFunction } from '../functionNames';
import { isProseWord } from '../tokens/prose';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { isCharacter, joinTranslations, printItems, type Translation } from './translation';

/** Superscripts that are not exponents, and the typed suffix of each. */
const SUPERSCRIPT_SUFFIXES: ReadonlyMap<string, string> = new Map([
  ['\\circ', '°'],
  ['\\prime', "'"],
  ['\\prime\\prime', "''"],
  ['\\dagger', ' .adjoint()'],
  ...['\\top', '\\intercal', '\\mathrmT', '\\mathsfT', '\\textT', '\\rmT'].map(
    (superscript): [string, string] => [superscript, ' .T'],
  ),
]);

function isLetter(item: LatexItem | undefined): boolean {
  return item?.kind === 'character' && /[A-Za-z]/.test(item.name);
}

/** In LaTeX each letter is its own variable, unless the word is plainly a function or prose. */
export function isLatexWord(letters: string, isBeforeBracket: boolean): boolean {
  const isCall = letters.length > 2 && isBeforeBracket && findFunction(letters) !== undefined;
  const isProse = /^(or|and|mod)$/.test(letters) || (letters.length > 2 && isProseWord(letters));
  return isCall || isProse || findCommonFunction(letters) !== undefined;
}

function translateLetters(first: LatexItem, reader: ItemReader): Translation {
  const letters = [first];
  for (let item; (item = reader.peek()) && isLetter(item); reader.read()) letters.push(item);
  const isWord =
    letters.length > 1 && isLatexWord(printItems(letters), isCharacter(reader.peek(), '('));
  const gap = /\d/.test(reader.peek()?.name ?? '') ? ' ' : '';
  const parts = letters.map(({ name, span }, index) => ({
    text: index > 0 && isWord ? name : ` ${name}`,
    origin: span,
  }));
  return gap ? joinTranslations(first, parts, gap) : parts;
}

function translateSubscript(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const base = reader.peek(-2);
  const script = reader.readArgument(item);
  const text = printItems(script).replaceAll(' ', '');
  // A matrix's subscript `2 \times 3` only states its size.
  if (base?.kind === 'environment' && /^\w\\times\w$/.test(text)) return [];
  const isWord = text === '\\max' || text === '\\min';
  return joinTranslations(item, '_{', isWord ? text.slice(1) : translate(script), '}');
}

function translateSuperscript(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  const base = reader.peek(-2);
  const script = reader.readArgument(item);
  const text = printItems(script).replaceAll(' ', '');
  if (text === '*' || text === '\\ast') {
    throw new ParseError('For a conjugate, write \\overline{z} instead of a star', item.span);
  }
  // `A^T` is a transpose, and `(1 + r)^T` is a power.
  const isMatrixBase =
    base?.kind === 'environment' || (isLetter(base) && /[A-Z]/.test(base?.name ?? ''));
  const suffix = text === 'T' && isMatrixBase ? ' .T' : SUPERSCRIPT_SUFFIXES.get(text);
  const superscript = suffix
    ? joinTranslations(item, suffix)
    : joinTranslations(item, '^{', translator.translate(script), '}');
  if (!isCharacter(reader.peekVisible(), '_')) return superscript;
  // The subscript of `x^2_1` belongs to the name, so it goes first.
  reader.read();
  return joinTranslations(item, translateSubscript(item, reader, translator), superscript);
}

/** Translates the character that `reader` has just read, and whatever belongs with it. */
export function translateCharacter(
  item: LatexItem,
  reader: ItemReader,
  translator: Translator,
): Translation {
  if (isLetter(item)) return translateLetters(item, reader);
  switch (item.name) {
    case '^':
      return translateSuperscript(item, reader, translator);
    case '_':
      return translateSubscript(item, reader, translator);
    case '~':
    case '&':
      return joinTranslations(item, ' ');
    case '=': {
      // Spaces beside braces are dropped, and `x_{1}=2` would be an option of a call.
      const previous = reader.peek(-2);
      const isJoined = isLetter(previous) || isCharacter(previous, '<', '>', '!', ':', '=');
      return joinTranslations(item, isJoined ? '=' : ' =');
    }
    case '[':
      // Only directly after a letter can a square bracket be an index: `x[n]`.
      return joinTranslations(item, isLetter(reader.peek(-2)) ? '[' : ' [');
    default:
      return joinTranslations(item, item.name);
  }
}
