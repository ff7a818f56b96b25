import { findFunction } from '../../expression/names';
import { PHRASES, type Phrase } from '../../expression/vocabulary';
import { isOperandEnd } from '../token';
import type { Scanner } from './scanner';

/** The source of a look-ahead for an operand, or for a sign that is written as part of one. */
const BEFORE_OPERAND = String.raw`(?=_|\s*\^|\s*[^\s\-+±*×·/÷^=<>!,;:?'%°)\]}_.&]|\s*\.\d|\s+[-+±∓]\S)`;
const NEXT_WORD = /\s+([A-Za-z]+)/y;
const LIMIT_WORD = /lim/gi;

/** Compiled when first needed, since most input has none of these words. */
const patterns = new Map<Phrase, RegExp>();

function getPattern(phrase: Phrase): RegExp {
  let pattern = patterns.get(phrase);
  if (!pattern) {
    const words = phrase.pattern.replace(/ (?![?\]])/g, ' +');
    // Only ∫, ∑, ∏ and lim take a script.
    const end = /^([∫∑∏]|\\lim)$/.test(phrase.spelling) ? '(?![A-Za-z\\d])' : '(?![\\w^])';
    pattern = new RegExp(
      words + end + (/^(prefix|infix)$/.test(phrase.fixity) ? BEFORE_OPERAND : ''),
      'iy',
    );
    patterns.set(phrase, pattern);
  }
  return pattern;
}

function canStandHere(scanner: Scanner, { fixity, spelling }: Phrase, word: string): boolean {
  const { previous, isSpaced } = scanner;
  if (spelling === '°') return previous?.kind === 'number';
  if (spelling === '\\as' && !scanner.hasMatch(LIMIT_WORD)) return false;
  // The letters of `2to` and `x_1in` are factors, and `3 in` is a length.
  const isProduct = word.length === 2 && !isSpaced && previous?.kind !== 'operator';
  if (spelling === '∈' && previous?.kind === 'number' && !scanner.peek(/in *[[({ℕℤℚℝℂ]/y))
    return false;
  return fixity === 'prefix' || fixity === 'operand' || (isOperandEnd(previous) && !isProduct);
}

/** Scans the operator that is written in words, if one starts with `word` at the offset. */
export function scanPhrase(scanner: Scanner, word: string): boolean {
  if (/^(or|and|OR|AND)$/.test(word)) {
    scanner.offset += word.length;
    scanner.emit('operator', word.length === 2 ? '∨' : '\\and');
    return true;
  }
  // `In` and `As` are products.
  const phrases = PHRASES.get(
    word.length > 2 || /^(If|No)$/.test(word) ? word.toLowerCase() : word,
  );
  if (!phrases || scanner.context.knownNames.has(word)) return false;
  const phrase = phrases.find(
    (candidate) => canStandHere(scanner, candidate, word) && scanner.match(getPattern(candidate)),
  );
  if (!phrase) return false;
  const nextWord = scanner.peek(NEXT_WORD)?.[1] ?? '';
  const isArticle =
    phrase.spelling === '\\the' && (PHRASES.has(nextWord) || findFunction(nextWord));
  if (!isArticle) scanner.emitSpelling(phrase.spelling);
  return true;
}
