import { GREEK_LETTER_NAMES } from '../../expression/names';
import { ParseError, type TextSpan } from '../../expression/parseError';
import { createStringToken, type Token } from '../../expression/tokens';
import { normalizeText } from './normalizeText';
import { createToken, isOperandEnd } from './tokenKinds';

/** In the order of `GREEK_LETTER_NAMES`. */
export const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';

const TOKEN_PATTERN = new RegExp(
  [
    /((?:\d+(?:[_']\d{3}(?!\d))*\.?\d*|\.\d+)(?:[eE][+-]?\d+)?)/,
    /((?:np|numpy|math|Math|cmath|sp|sym|sympy|scipy|S)\.(?:linalg\.|special\.)?(?!T\b))?([A-Za-z]\w*)/,
    /([Α-ΡΣ-Ωα-ω])(\d*)/,
    /(\*\*|->|\+-(?= |sqrt|√)|\+\/-|-\/\+|=\/=|[<>!=:~]=|=<|<>|&&|\.\.\.|__|\/\/|[-+±∓*/^=<>()[\]{},;:.□|‖!'"°%_&?√∛∜∫∑∏∂⌊⌋⌈⌉∈∉∪∩∖△⊗⨉∧⊕⇒⇔↦¬\n])/,
    /\S/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const OPERATOR_ALIASES: ReadonlyMap<string, string> = new Map([
  ['^', '**'],
  ['==', '='],
  [':=', '='],
  ['<>', '!='],
  ['~=', '!='],
  ['=/=', '!='],
  ['=<', '<='],
  ['+-', '±'],
  ['+/-', '±'],
  ['-/+', '∓'],
  ['&', 'and'],
  ['&&', 'and'],
  // A double prime is two of these tokens.
  ['"', "'"],
]);

const CONNECTIVES = ['or', 'and', 'OR', 'AND'];

const SUBSET_MESSAGE = 'Termwise has no subset sign. For “A is a subset of B”, write A ∩ B = A';

const REFUSALS: ReadonlyMap<string, string> = new Map([
  ['__', 'This isn’t mathematics, so nothing was run'],
  ['...', 'Write out every term, or use Sum(…) for a pattern'],
  ['≈', 'Formulas here are exact, so use = instead of ≈'],
  ['//', 'For a whole-number division, write floor(a/b)'],
  ['∇', 'Termwise has no ∇. Write out the partial derivatives, such as ∂f/∂x'],
  ['⟨', 'Termwise has no ⟨ ⟩. Write a vector as Matrix([1, 2]), and a dot product as dot(a, b)'],
  ['⊂', SUBSET_MESSAGE],
  ['⊆', SUBSET_MESSAGE],
  ['∘', 'Write a composition as f(g(x))'],
]);

function getGreekName(letter: string): string {
  const name = GREEK_LETTER_NAMES[GREEK_LETTERS.indexOf(letter.toLowerCase())] ?? letter;
  return letter === letter.toLowerCase() ? name : name.charAt(0).toUpperCase() + name.slice(1);
}

function getMemberName(modulePrefix: string, name: string): string {
  // `sp.E` and `Math.E` are the constants.
  if (name === 'E' || name === 'I') return name.toLowerCase();
  // SymPy's functions of these names find the extremum of a function instead.
  const isExtremum = modulePrefix.startsWith('n') && (name === 'maximum' || name === 'minimum');
  return isExtremum ? name.slice(0, 3) : name;
}

function readToken(match: RegExpExecArray, span: TextSpan, originalText: string): Token {
  const { 0: text, 1: number, 2: modulePrefix, 3: word } = match;
  const { 4: greekLetter, 5: greekDigits, 6: operator } = match;
  if (number) return createToken('number', number.replace(/[_']/g, ''), span);
  const refusal = REFUSALS.get(word?.includes('__') ? '__' : text);
  if (refusal) throw new ParseError(refusal, span);
  if (operator) return createToken('operator', OPERATOR_ALIASES.get(operator) ?? operator, span);
  if (word && CONNECTIVES.includes(word)) return createToken('operator', word.toLowerCase(), span);
  if (word)
    return createToken('name', modulePrefix ? getMemberName(modulePrefix, word) : word, span);
  if (greekLetter) return createToken('name', getGreekName(greekLetter) + greekDigits, span);
  const character = originalText.slice(span.start, span.end);
  throw new ParseError(`“${character}” can’t be used in a formula`, span);
}

/** Cuts typed text into tokens. Words are not yet split, and numbers keep their written form. */
export function scanTokens(text: string): Token[] {
  const normalized = normalizeText(text);
  const pattern = new RegExp(TOKEN_PATTERN);
  const tokens: Token[] = [];
  for (let match; (match = pattern.exec(normalized.text));) {
    const start = match.index;
    if (match[0] === '\n' && tokens.at(-1)?.text === '\n') continue;
    const span = normalized.getOriginalSpan({ start, end: pattern.lastIndex });
    // After an operand, a quotation mark is a prime.
    if ((match[0] === '"' || match[0] === "'") && !isOperandEnd(tokens.at(-1))) {
      const end = normalized.text.indexOf(match[0], start + 1) + 1;
      if (end === 0) throw new ParseError('This quotation mark is never closed', span);
      const value = normalized.text.slice(start + 1, end - 1);
      tokens.push(createStringToken(value, normalized.getOriginalSpan({ start, end })));
      pattern.lastIndex = end;
      continue;
    }
    const token = readToken(match, span, text);
    tokens.push(token);
    if (match[0] === '"') tokens.push({ ...token });
  }
  return tokens;
}
