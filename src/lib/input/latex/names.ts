import { findCommonFunction, findFunction, isIdentifier } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { createStringToken } from '../../expression/tokens';
import { TEXT_WORDS } from '../../expression/vocabulary';
import { CHARACTER_NAMES, emitLetter, NUMBER_SET_SIGNS } from '../lexer/signs';
import type { LatexScanner } from './latexScanner';

/** A remark beside a step, such as `(divide by 2)`, that states no relation. */
const REMARK_PATTERN = /^\((?!mod|if|for|when|where)[^=<>\\]*\)$/;
/** Examining longer arguments at every level of their nesting would take quadratic time. */
const MAX_NESTED_TEXT_LENGTH = 200;

export function findNumberSet(letter: string): string | undefined {
  return CHARACTER_NAMES.get(NUMBER_SET_SIGNS.get(letter) ?? '');
}

/** The name that `latex` spells, in any font: `\theta_{\mathrm{max}}` is theta_max. */
function readName(latex: string): string {
  return latex.replace(/\\(?:mathrm|mathnormal)?|[{}\s]/g, '').replace("'", '_prime');
}

/** Consumes one argument as text, which is empty if it can only be a formula. `rescan` scans it as one. */
function readText(scanner: LatexScanner): { text: string; rescan: () => void } {
  const { offset } = scanner;
  const text = scanner.readRawArgument();
  return {
    text: text.length > MAX_NESTED_TEXT_LENGTH && text.includes('{') ? '' : text,
    rescan() {
      scanner.offset = offset;
      scanner.scanContent();
    },
  };
}

/** `\mathnormal{i}` is exactly the variable of that name. */
export function scanLiteralName(scanner: LatexScanner): void {
  const { text, rescan } = readText(scanner);
  const name = readName(text);
  if (isIdentifier(name)) scanner.emit('symbol', name);
  else rescan();
}

/** `\text{…}` and the font commands: a word, an option, one name, or just their content. */
export function scanStyled(scanner: LatexScanner, command: string): void {
  const span = scanner.getSpan();
  const argument = readText(scanner);
  const text = argument.text
    .replaceAll('\\_', '_')
    .replace(/\\[ ,;]|~/g, ' ')
    .trim();
  const spelling = TEXT_WORDS.get(text.toLowerCase().replace(/[.,]$/, ''));
  if (spelling) return scanner.emitSpelling(spelling);
  if (/^(if \w )?(is )?(even|odd)$/.test(text)) {
    throw scanner.createError('Write “n even” as n mod 2 = 0, and “n odd” as n mod 2 = 1');
  }
  // Normalizing has dropped the backticks that open the quotation.
  if (text.endsWith("''"))
    return scanner.emit('string', createStringToken(text.slice(0, -2), span).text);
  if (/^[A-Za-z]\w*=$/.test(text)) return scanner.emitSpelling(`${text.slice(0, -1)} =`);
  if (/^[A-Za-z]\w+$/.test(text) && !/^d[a-z]$/.test(text)) return scanner.emit('name', text);
  if (!command.startsWith('text') || !/[a-z]{2} [a-z]{2}/i.test(text)) return argument.rescan();
  if (!REMARK_PATTERN.test(text)) throw new ParseError(`“${text}” is text, not mathematics`, span);
}

export function emitFunction(scanner: LatexScanner, name: string): void {
  if (findCommonFunction(name)) return scanner.emit('name', name);
  scanner.emit(findFunction(name) ? 'function' : 'undefinedFunction', name);
  // The braces of `\Re{z + w}` hold the whole operand, unless it has brackets of its own.
  if (scanner.peek(/ *\{(?! *(?:[([]|\\left|\\big|\\\{))/iy)) scanner.scanArgument();
}

export function scanOperatorName(scanner: LatexScanner): void {
  scanner.match(/\*/y);
  const text = scanner.readRawArgument().trim();
  const name = readName(text);
  if (!isIdentifier(name)) throw scanner.createError('Give this function a name made of letters');
  // A Greek letter or a `\mathnormal` name is the user's own function, and never SymPy's.
  if (/^\\(?!mathrm)/.test(text)) scanner.emit('undefinedFunction', name);
  else if (/^[dei]$/.test(name)) scanner.emit('name', name);
  else if (name === 'mod' || name === 'lim') scanner.emit('operator', `\\${name}`);
  else if (name === 'lg') scanner.emitSpelling('log _ 10');
  else emitFunction(scanner, name);
}

/** `\hat{y}`, `\vec u` and `\mathbf{u}` are names of their own. Bold leaves anything else as it is. */
export function scanModified(scanner: LatexScanner, command: string, modifier: string): void {
  const [start, span] = [scanner.start, scanner.getSpan()];
  const tokens = scanner.capture(() => scanner.scanContent());
  const [token] = tokens;
  const name = token?.kind === 'name' && tokens.length === 1 ? token.text : null;
  const isDeclaredMatrix = scanner.context.symbols.some(
    (symbol) => symbol.name === name && symbol.kind === 'matrix',
  );
  const isVectorMark = modifier === 'bold' || modifier === 'vec';
  scanner.start = start;
  if (name === 'oo' && modifier === 'tilde') return scanner.emit('name', 'zoo');
  if (isVectorMark && (!name || isDeclaredMatrix)) return scanner.emitAll(tokens);
  if (!name) throw new ParseError(`Termwise can only read \\${command} on one letter`, span);
  emitLetter(scanner, name);
  scanner.extendName(scanner.tokens.length - 1, [modifier]);
}

/** `\mathbb{R}`, `\mathbb{N}_0`, the identity `\mathbb{I}_n` and the expectation `\mathbb{E}[X]`. */
export function scanBlackboard(scanner: LatexScanner): void {
  const { text, rescan } = readText(scanner);
  const letter = text.trim();
  const name = letter === 'U' ? 'UniversalSet' : findNumberSet(letter);
  if (letter === 'N' && scanner.match(/ *_ *(?:0|\{0\})/y)) scanner.emit('name', 'Naturals0');
  else if (name) scanner.emit('name', name);
  else if (letter === 'E' && scanner.peek(/ *(?:[[(]|\\left)/y))
    scanner.emit('undefinedFunction', 'E');
  else if (letter === 'I' && scanner.match(/ *_/y)) {
    scanner.emitSpelling('{ Identity (');
    scanner.scanArgument();
    scanner.emitSpelling(') }');
  } else rescan();
}
