import { findCommonFunction, isGreekLetterName } from '../../expression/names';
import { createStringToken } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import { isOperandEnd, isOperator, type Token } from '../token';
import { scanNumber } from './numbers';
import { scanPhrase } from './phrases';
import { Scanner } from './scanner';
import { CODE_MESSAGE, emitLetter, findCharacterName, scanSign } from './signs';
import { UnitScanner } from './units';
import { emitWord } from './words';

const LETTERS = /[A-Za-z]+/y;
/** It leaves the underscore of `x_{1}` to the subscript, and the 0 of `sin0.5` to the number. */
const IDENTIFIER = /[A-Za-z](?:\w*[A-Za-z])?(?:[\d_]*\d(?!\d|\.\d))?/y;
const QUOTED_NAME = /(Symbol|Function) *\( *["']([A-Za-z]\w*)["'] *\)/y;
const MODULE_MEMBER =
  /(np|numpy|math|Math|cmath|sp|sym|sympy|scipy|S)\.(?:linalg\.|special\.)?(?!T\b)(?=[A-Za-z])/y;
/** `a_{2n}` is an entry of a sequence, while `v_{0x}` is a name. */
const NAME_SUBSCRIPT =
  /_(?:[{(](?!\d+[ijkmn][})])([A-Za-z\dΑ-ω][\wΑ-ω ]*)[})]|([A-Za-z]+\d*|\d+(?!\d|\.\d)|[Α-ω]))/y;
const HIDDEN_VARIABLES = /⟨([A-Za-z]\w*(?:, ?[A-Za-z]\w*)*)⟩/y;
/** ∑ and ∏ are often typed as Greek letters: `Σ_{k=1}^n`, `Σ k from k=1 to n`. */
const SERIES_RANGE = /_[{(]? ?\w+ ?=/y;
const SPOKEN_RANGE = /= ?\S+ to /g;
const RAISED_O = /\^(?:o|\{o\})(?!\w)/y;
const BRACKETED_MODULUS = /\( *mod +(?=[\w(])/y;
/** Any letter but an x that has a space on each side and a number or a bracket after it. */
const VARIABLE_LETTER = /[A-WYZa-wyz]|(?:^|\S)[xX]|[xX](?! +[\d(])/g;
const SPACED_DIGIT = / +\d/y;

/** A lone x is a sign in `2 x 3` always, and in `5 x (3 + 2)` if the text has no variable. */
function isTimesSign(scanner: Scanner): boolean {
  const { previous, tokens, context } = scanner;
  const isAfterNumber = previous?.kind === 'number';
  if (!scanner.isSpaced || !(isAfterNumber || isOperator(previous, ')'))) return false;
  if (!context.knownNames.has('x') && !scanner.hasMatch(VARIABLE_LETTER)) return true;
  const isAfterScript = /^(\*\*|_)$/.test(tokens.at(-2)?.text ?? '');
  return isAfterNumber && !isAfterScript && !!scanner.peek(SPACED_DIGIT);
}

function scanLetter(scanner: Scanner, letter: string): void {
  if ((letter !== 'x' && letter !== 'X') || !isTimesSign(scanner))
    return emitLetter(scanner, letter);
  const edits = replaceSpan(scanner.getSpan(), `*${letter}*`);
  const message = `Read ${letter} as a multiplication sign`;
  scanner.context.hints.add(message, `Use the variable ${letter}`, edits);
  scanner.emit('operator', '×');
}

/** `np.sin` is sin, `sp.E` is the constant, and NumPy's `maximum` is not SymPy's. */
function getMemberName(moduleName: string, name: string): string {
  if (name === 'E' || name === 'I') return name.toLowerCase();
  return moduleName.startsWith('n') && /^(max|min)imum$/.test(name) ? name.slice(0, 3) : name;
}

function scanWord(scanner: Scanner): void {
  const letters = scanner.peek(LETTERS)?.[0] ?? '';
  const next = scanner.text.charAt(scanner.offset + letters.length);
  if (letters.length > 1) {
    const [, maker, name] = (/^[SF]/.test(letters) && scanner.match(QUOTED_NAME)) || [];
    if (name) return scanner.emit(maker === 'Symbol' ? 'symbol' : 'undefinedFunction', name);
    // A known name can start like an operator: `int_0`, `or2`.
    const identifier = scanner.peek(IDENTIFIER)?.[0] ?? '';
    const isLongerName = identifier !== letters && scanner.context.knownNames.has(identifier);
    if (!isLongerName && scanPhrase(scanner, letters)) return;
  }
  const moduleName = next === '.' ? scanner.match(MODULE_MEMBER)?.[1] : undefined;
  const word = scanner.match(IDENTIFIER)?.[0] ?? '';
  if (moduleName) return emitWord(scanner, getMemberName(moduleName, word));
  if (word.length === 1) return scanLetter(scanner, word);
  if (word.includes('__')) throw scanner.createError(CODE_MESSAGE);
  if (scanner.isAfterDelta()) return scanner.extendName(scanner.tokens.length - 1, [word]);
  const subscript = scanner.peek(NAME_SUBSCRIPT)?.[1];
  if (subscript && scanner.context.knownNames.has(`${word}_${subscript}`))
    scanner.emit('name', word);
  else emitWord(scanner, word);
}

/** The index of the name before a braced exponent that has just been scanned, or -1. */
function findRaisedStemIndex({ tokens, previous }: Scanner): number {
  if (!isOperator(previous, '}')) return -1;
  let index = tokens.length - 2;
  while (index > 0 && !/^[{}]$/.test(tokens[index]?.text ?? '')) index--;
  const isExponent = isOperator(tokens[index], '{') && isOperator(tokens[index - 1], '**');
  return isExponent && tokens[index - 2]?.kind === 'name' ? index - 2 : -1;
}

/** Joins the subscript of `x_{12}`, `θ_1`, `x_θ` or `x^{2}_{1}` to its name. */
function scanNameSubscript(scanner: Scanner): boolean {
  const index = Math.max(scanner.findStemIndex(), findRaisedStemIndex(scanner));
  const stem = scanner.tokens[index]?.text;
  const match = stem && !findCommonFunction(stem) && scanner.match(NAME_SUBSCRIPT);
  if (!match) return false;
  const parts = (match[1] ?? match[2] ?? '').match(/\w+|[^ ]/g) ?? [];
  scanner.extendName(
    index,
    parts.map((part) => findCharacterName(scanner, part) ?? part),
  );
  return true;
}

/** Scans the text between quotation marks, which can only be an option's value. */
function scanString(scanner: Scanner, quote: string): void {
  const end = scanner.text.indexOf(quote, ++scanner.offset);
  if (end === -1) throw scanner.createError('This quotation mark is never closed');
  scanner.offset = end + 1;
  const { text } = createStringToken(scanner.text.slice(scanner.start + 1, end), scanner.getSpan());
  scanner.emit('string', text);
}

/** Scans a sign that only typed text has. Returns false, consuming nothing, for any other. */
function scanTypedSign(scanner: Scanner, character: string): boolean {
  const { previous, context } = scanner;
  switch (character) {
    case '_':
      return scanNameSubscript(scanner);
    case '"':
    case "'":
      // After an operand, a quotation mark is a prime.
      if (isOperandEnd(previous)) return false;
      scanString(scanner, character);
      return true;
    case '⟨': {
      const names = isOperandEnd(previous) && scanner.match(HIDDEN_VARIABLES)?.[1];
      if (names) scanner.emitSpelling(`⟨ ${names.replace(/,/g, ' ')} ⟩`);
      return !!names;
    }
    case '^':
      if (previous?.kind !== 'number' || context.knownNames.has('o') || !scanner.match(RAISED_O))
        return false;
      scanner.emit('operator', '°');
      return true;
    case '(':
      if (context.knownNames.has('mod') || !scanner.match(BRACKETED_MODULUS)) return false;
      scanner.emitSpelling('\\pmod (');
      scanner.listDepth++;
      return true;
    default:
      return false;
  }
}

/** Completes the Greek letter just scanned: `θ2` is one name, and `Σ_{k=1}` is a sum. */
function finishGreekLetter(scanner: Scanner, token: Token): void {
  const seriesSign = { Sigma: '∑', Pi: '∏' }[token.text];
  if (seriesSign && (scanner.peek(SERIES_RANGE) || scanner.hasMatch(SPOKEN_RANGE))) {
    scanner.tokens.splice(-1, 1, { ...token, kind: 'operator', text: seriesSign });
    return;
  }
  const digits = token.text === 'pi' ? undefined : scanner.match(/\d+/y)?.[0];
  if (digits)
    scanner.tokens.splice(-1, 1, {
      ...token,
      text: token.text + digits,
      end: scanner.getSpan().end,
    });
}

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

export function isLetter(character: string): boolean {
  return (character >= 'a' && character <= 'z') || (character >= 'A' && character <= 'Z');
}

export function isAtNumber({ text, offset }: Scanner): boolean {
  const character = text.charAt(offset);
  return isDigit(character) || (character === '.' && isDigit(text.charAt(offset + 1)));
}

/** The tokens of typed text. `formula` is the input with its labels and instructions blanked. */
export function scanText(formula: string, context: InputContext): Token[] {
  const scanner = new Scanner(formula, context);
  const units = new UnitScanner(scanner);
  while (scanner.offset < scanner.text.length) {
    scanner.start = scanner.offset;
    const character = scanner.text.charAt(scanner.offset);
    if (character === ' ' || character === '\t') {
      scanner.offset++;
      scanner.isSpaced = true;
    } else if (units.scanUnit()) {
      continue;
    } else if (isLetter(character)) {
      scanWord(scanner);
    } else if (isAtNumber(scanner)) {
      scanNumber(scanner);
    } else if (!scanTypedSign(scanner, character)) {
      scanSign(scanner);
      const token = character > 'ÿ' ? scanner.previous : undefined;
      if (token && isGreekLetterName(token.text)) finishGreekLetter(scanner, token);
    }
  }
  return scanner.finish();
}
