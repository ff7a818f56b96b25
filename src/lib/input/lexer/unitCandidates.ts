/** Finds the text after a number that could be a unit. */
import { findFunction } from '../../expression/names';
import { findUnitSymbol, parseUnit, printUnit } from '../../expression/units/unitText';

export interface UnitCandidate {
  /** Canonical text. */
  readonly unit: string;
  readonly end: number;
  /** The units that it is made of, as they were written. */
  readonly words: readonly string[];
}

const EXPONENT = String.raw`(?:\^|\*\*)(?:-?[1-9](?![\d.]\d|\d)|\{-?[1-9]\}|\(-?[1-9]\))`;
/** The digit of `cm3` and `m/s2`. Alone, `m2` is a name. */
const BARE_EXPONENT = String.raw`(?<=[cdkm]m|ft|in|/[ms])[23]`;
const FACTOR = new RegExp(
  String.raw`(°[CF]|[A-Za-zμΩ]+)(${EXPONENT}|${BARE_EXPONENT})?(?![\wΑ-ω^'˙⟨]|\*\*)`,
  'y',
);
const SEPARATOR = / ?\/ ?\(?| ?· ?|[ *]/y;
/** These prefixes are rare, while `dx`, `as` and `PV` are not. They are read only between marks. */
const RARE_PREFIX_PATTERN = /^(?!yd|yr|Pa|hp|hr)[yzadhPE].$/;
/** After a space, only these continue a unit. The g of `2 kg g` and the T of `5 J / T` do not. */
const SPACED_WORD_PATTERN = /^([msKA]|.{2,})$/;
const OPERAND = / *[\w([{|Α-ω√]/y;
const SET = / *[[({ℕℤℚℝℂ]/y;
const MAX_FACTOR_COUNT = 8;

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

export function isBeforeOperand(text: string, offset: number): boolean {
  return matchAt(OPERAND, text, offset) !== null;
}

/** Whether `word`, which ends at `end`, is a function or an operator: `min(a, b)`, `sec x`. */
function isApplied(word: string, text: string, end: number): boolean {
  if (word === 'sec') return isBeforeOperand(text, end);
  if (word === 'in') return matchAt(SET, text, end) !== null;
  return text[end] === '(' && (word.length === 1 || findFunction(word) !== undefined);
}

function matchFactor(text: string, offset: number): RegExpExecArray | null {
  const match = matchAt(FACTOR, text, offset);
  const [written = '', word = '', exponent] = match ?? [];
  const isRare = RARE_PREFIX_PATTERN.test(word) && !(word === 'dm' && exponent);
  const isFunctionPower = word === 'sec' && exponent !== undefined && text[offset - 1] !== '/';
  const isUnit = findUnitSymbol(word) && !isRare && !isFunctionPower;
  return isUnit && !isApplied(word, text, offset + written.length) ? match : null;
}

function canJoin(
  separator: string,
  previousWord: string,
  [, word = '', exponent]: string[],
): boolean {
  if (separator === '*') return false;
  if (!separator.includes(' ') || exponent?.includes('-')) return true;
  if (word === 'h') return separator.includes('/') || /[WA]$/.test(previousWord);
  return SPACED_WORD_PATTERN.test(word);
}

/** Every unit that starts at `start`, from the shortest to the longest: `kg`, `kg m`, `kg m/s`. */
export function listUnitCandidates(text: string, start: number): UnitCandidate[] {
  const candidates: UnitCandidate[] = [];
  const words: string[] = [];
  let [offset, separator, isInBrackets] = [start, '', false];
  while (words.length < MAX_FACTOR_COUNT) {
    const factor = matchFactor(text, offset);
    if (!factor || !(isInBrackets || canJoin(separator, words.at(-1) ?? '', factor))) break;
    words.push(factor[1] ?? '');
    offset += factor[0].length;
    if (isInBrackets && text[offset] === ')') [offset, isInBrackets] = [offset + 1, false];
    const factors = isInBrackets ? null : parseUnit(text.slice(start, offset));
    if (factors) candidates.push({ unit: printUnit(factors), end: offset, words: [...words] });
    separator = matchAt(SEPARATOR, text, offset)?.[0] ?? '';
    if (separator === '') break;
    offset += separator.length;
    isInBrackets ||= separator.endsWith('(');
  }
  return candidates;
}
