import { findCommonFunction } from '../../expression/names';
import { isLatexWord } from '../../expression/vocabulary';
import type { InputContext } from '../inputContext';
import { scanNumber } from '../lexer/numbers';
import { scanPhrase } from '../lexer/phrases';
import { isAtNumber, isLetter } from '../lexer/scanText';
import { emitLetter, scanSign } from '../lexer/signs';
import { isOperandEnd, isOperator, type Token } from '../token';
import { scanCommand } from './commands';
import { LatexScanner } from './latexScanner';
import { SUPERSCRIPT_SUFFIXES } from './symbols';
import { scanLatexUnit } from './units';

const LETTERS = /[A-Za-z]+/y;
const NEVER = /(?!)/y;
/** A superscript that may be one of `SUPERSCRIPT_SUFFIXES`, or a star. */
const SHORT_SCRIPT =
  /\s*(?:\{[\s{]*\\(?:[A-Za-z\\ ]+(?:\{T\})?)\s*\}|\\[A-Za-z]+(?:\{T\})?|\{\*\}|\*)/y;
/** A matrix's subscript `2 \times 3` only states its size. */
const MATRIX_SIZE = /\s*\{\s*\w\s*\\times\s*\w\s*\}/y;
/** `{}^{n}C_{r}`, `^nC_r` and `{}_{n}P_{r}`. */
const COMBINATION = /(?:\{\}\s*)?[_^](?=\s*(?:\w|\{[^{}]*\})\s*([CP])\s*_)/y;
const SUBSCRIPT_SIGN = /\s*_/y;

function scanLetters(scanner: LatexScanner): void {
  const letters = scanner.peek(LETTERS)?.[0] ?? '';
  const end = scanner.offset + letters.length;
  if (letters.length > 1 && isLatexWord(letters, scanner.text[end] === '(')) {
    if (scanPhrase(scanner, letters)) return;
    if (findCommonFunction(letters) || scanner.text[end] === '(') {
      scanner.offset = end;
      return scanner.emit('name', letters);
    }
  }
  while (scanner.offset < end) {
    scanner.start = scanner.offset++;
    emitLetter(scanner, scanner.text.charAt(scanner.start));
  }
}

function isNamePart({ kind, text }: Token): boolean {
  return kind === 'name' || kind === 'function' || (kind === 'number' && /^\d+$/.test(text));
}

/** Scans a subscript after its `_`. Letters and digits become part of the name before them. */
function scanSubscript(scanner: LatexScanner): void {
  const span = scanner.getSpan();
  const isAfterMatrix = /\\end *\{\w+\} *$/.test(
    scanner.text.slice(Math.max(0, scanner.start - 20), scanner.start),
  );
  if (isAfterMatrix && scanner.match(MATRIX_SIZE)) return;
  const tokens = scanner.capture(() => scanner.scanArgument(true));
  const parts = tokens.slice(1, -1);
  const texts = parts.map(({ text }) => text);
  const index = scanner.findStemIndex();
  const stem = scanner.tokens[index]?.text;
  // `a_{2n}` is an entry of a sequence, while `v_{0x}` is a name.
  if (
    stem &&
    !findCommonFunction(stem) &&
    parts.every(isNamePart) &&
    !/^\d+[ijkmn]$/.test(texts.join(''))
  ) {
    scanner.extendName(index, texts);
    scanner.isSpaced = false;
  } else {
    scanner.emit('operator', '_', span);
    scanner.emitAll(tokens);
  }
}

/** Scans a superscript after its `^`. */
function scanSuperscript(scanner: LatexScanner): void {
  const span = scanner.getSpan();
  const written = scanner.peek(SHORT_SCRIPT)?.[0] ?? '';
  const script = written.replace(/[{}\s]/g, '');
  if (script === '*' || script === '\\ast') {
    throw scanner.createError('For a conjugate, write \\overline{z} instead of a star');
  }
  const suffix = SUPERSCRIPT_SUFFIXES.get(script);
  if (suffix) scanner.offset += written.length;
  const tokens = suffix ? [] : scanner.capture(() => scanner.scanArgument());
  // `A^T` is a transpose, and `(1 + r)^T` is a power.
  const isTranspose =
    tokens.length === 3 &&
    tokens[1]?.kind === 'name' &&
    tokens[1].text === 'T' &&
    scanner.previous?.kind === 'name' &&
    /^[A-Z](_bold)?$/.test(scanner.previous.text);
  // The subscript of `x^2_1` belongs to the name, so it goes first.
  if (scanner.match(SUBSCRIPT_SIGN)) scanSubscript(scanner);
  scanner.isSpaced = false;
  if (suffix || isTranspose)
    return scanner.emitSpelling(suffix ?? '. T', { start: span.start, end: scanner.getSpan().end });
  scanner.emit('operator', '**', span);
  scanner.emitAll(tokens);
}

function scanCombination(scanner: LatexScanner): boolean {
  const letter = scanner.match(COMBINATION)?.[1];
  if (!letter) return false;
  scanner.emitSpelling(`{ ${letter === 'C' ? 'binomial' : 'FallingFactorial'} (`);
  scanner.scanArgument();
  scanner.match(/\s*[CP]\s*_/y);
  scanner.emitSpelling(',');
  scanner.scanArgument();
  scanner.emitSpelling(') }');
  return true;
}

/** With `isArgument`, only one letter or digit is scanned, as in `\frac12`. */
function scanItem(scanner: LatexScanner, isArgument: boolean): void {
  const character = scanner.text.charAt(scanner.offset);
  if (!isArgument && '\\^{'.includes(character) && scanLatexUnit(scanner)) return;
  if (character === '\\') return scanCommand(scanner);
  const canBeCombination =
    character === '{' || (character === '^' && !isOperandEnd(scanner.previous));
  if (canBeCombination && scanCombination(scanner)) return;
  // Braces that no command takes are invisible on the page, so they do not group.
  if (character === '{') return scanner.scanContent();
  const isNumber = isAtNumber(scanner);
  if (isArgument && (isLetter(character) || (isNumber && character !== '.'))) {
    scanner.offset++;
    return scanner.emitPart(character);
  }
  if (isLetter(character)) return scanLetters(scanner);
  if (isNumber) return scanNumber(scanner);
  if (character === '_' || character === '^' || character === '&') {
    scanner.offset++;
    if (character === '_') scanSubscript(scanner);
    if (character === '^') scanSuperscript(scanner);
    return;
  }
  // Only directly after a letter can a square bracket be an index: `x[n]`.
  if (character === '[')
    scanner.isSpaced ||=
      !/^[A-Za-z]$/.test(scanner.previous?.text ?? '') && !isOperator(scanner.previous, '[');
  scanSign(scanner);
}

/** The tokens of LaTeX. `formula` is the input with its delimiters and sentences blanked. */
export function scanLatex(formula: string, context: InputContext): Token[] {
  const scanner = new LatexScanner(formula, context, scanItem);
  scanner.scanSequence(NEVER);
  return scanner.finish();
}
