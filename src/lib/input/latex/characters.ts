import { findCommonFunction, findFunction } from '../functionNames';
import type { ItemReader, Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { isCharacter, joinTranslations, printItems, type Translation } from './translation';

/** Superscripts that are not exponents, and the typed suffix of each. */
const SUPERSCRIPT_SUFFIXES: ReadonlyMap<string, string> = new Map([
  ['\\circ', '°'],
  ['\\prime', "'"],
  ['\\prime\\prime', "''"],
  ['\\dagger', '.adjoint()'],
  ...['\\top', '\\intercal', '\\mathrmT', '\\mathsfT', '\\textT', '\\rmT'].map(
    (superscript): [string, string] => [superscript, ' .T'],
  ),
]);

function isLetter(item: LatexItem | undefined): boolean {
  return item?.kind === 'character' && /[A-Za-z]/.test(item.name);
}

/** In LaTeX each letter is its own variable, unless the word is plainly a function or a conjunction. */
function translateLetters(first: LatexItem, reader: ItemReader): Translation {
  const letters = [first];
  for (let item; (item = reader.peek()) && isLetter(item); reader.read()) letters.push(item);
  const word = printItems(letters);
  const isCall = word.length > 2 && isCharacter(reader.peek(), '(') && findFunction(word);
  const isWord = isCall || findCommonFunction(word) || word === 'or' || word === 'and';
  const gap = /\d/.test(reader.peek()?.name ?? '') ? ' ' : '';
  const parts = letters.map((letter, index) =>
    joinTranslations(letter, index > 0 && isWord ? '' : ' ', letter.name),
  );
  return joinTranslations(first, parts.flat(), gap);
}

function translateSuperscript(
  item: LatexItem,
  reader: ItemReader,
  { translate }: Translator,
): Translation {
  const base = reader.peek(-2);
  const script = reader.readArgument(item);
  const text = printItems(script).replaceAll(' ', '');
  // `A^T` is a transpose, and `(1 + r)^T` is a power.
  const isMatrixBase =
    base?.kind === 'environment' || (isLetter(base) && /[A-Z]/.test(base?.name ?? ''));
  const suffix = text === 'T' && isMatrixBase ? ' .T' : SUPERSCRIPT_SUFFIXES.get(text);
  const superscript = suffix
    ? joinTranslations(item, suffix)
    : joinTranslations(item, '^{', translate(script), '}');
  if (!isCharacter(reader.peekVisible(), '_')) return superscript;
  // The subscript of `x^2_1` belongs to the name, so it goes first.
  reader.read();
  return joinTranslations(item, '_{', translate(reader.readArgument(item)), '}', superscript);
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
      return joinTranslations(item, '_{', translator.translate(reader.readArgument(item)), '}');
    case '~':
    case '&':
      return joinTranslations(item, ' ');
    case '[':
      // An entry is written as a subscript, so a square bracket is never an index.
      return joinTranslations(item, ' [');
    default:
      return joinTranslations(item, item.name);
  }
}
