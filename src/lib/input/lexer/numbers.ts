import { normalizeNumber } from '../../expression/tokens';
import { replaceSpan } from '../readingHints';
import { isOperator } from '../token';
import type { Scanner } from './scanner';

const DIGITS = /\d+/y;
/** Most numbers are whole, and end at a character that starts no other part of a number. */
const PLAIN_INTEGER = /(?:[1-9]\d*|0)(?![\d.,_'eE]| [\deE])/y;
const DIGIT_GROUP = /[ ,_']\d{3}(?!\d)/y;
/** The `,00,000` of India's `1,00,000`. Without the zero, it could be a list. */
const INDIAN_GROUPS = /(?=(?:,\d\d){0,3},0)(?:,\d\d){1,4},\d{3}(?!\d)/y;
/** The point of `2.^x` and `2.*x` belongs to MATLAB's operator, and `...` is no point at all. */
const DECIMALS = /\.(?![.*/^])\d*/y;
/** The decimals of `3.141 592 65` are grouped from the point. */
const DECIMAL_GROUPS = /(?: \d{3}(?![\d/^]))+(?: \d{1,4}(?![\d/^]))?/y;
const EXPONENT = /( ?)[eE]([+-]?\d+)/y;
/** `[3]`, `(3)` directly after the point, LaTeX's `\overline{3}`, and `\dot{1}4\dot{2}`. */
const PERIOD =
  /\[\d+\]|\{?\\(?:overline|bar) *(?:\{\d+\}|\d)|\{?\\dot *(?:\{\d\}|\d)(?:\d*\\dot *(?:\{\d\}|\d))?/y;
const BRACKETED_PERIOD = /\(\d+\)/y;
/** The rest of a period whose first digit has a combining bar or dot. */
const ACCENTED_PERIOD = /\u0304(?:\d\u0304)*|\u0307(?:\d*\u0307)?/y;
const RELATION_BEFORE_COMMA = /,[^,]*?(?:[=<>∈]|\\[lgn]eq?\b)/y;
const LATER_ITEM = /,\d[\d.]*,-?\d/y;
const SQUARE_BRACKET = /\[/g;
const DIGIT_COMMA = /,\d/y;
const ZERO_PADDED_ITEM = /,0\d/y;

const DECIMAL_COMMA_MESSAGE =
  'There is a comma inside this number. Decimals use a point, and a list has a space after each comma';

/** Whether the comma at the offset can separate: in brackets, or as in `x+y=3,2x-y=1`. */
function canCommaSeparate(scanner: Scanner): boolean {
  return scanner.listDepth > 0 || (scanner.isInRelation && !!scanner.peek(RELATION_BEFORE_COMMA));
}

/** Whether a space at the offset can separate the entries of MATLAB's `[1 200; 3 400]`. */
function canSpaceSeparate(scanner: Scanner): boolean {
  return scanner.listDepth > 0 && scanner.hasMatch(SQUARE_BRACKET);
}

/** The whole part of a number, with its groups joined: `1,000`, `1 000`, `1_000`. */
function scanWholePart(scanner: Scanner): string {
  let digits = scanner.match(DIGITS)?.[0] ?? '';
  if (digits.length === 0 || digits.length > 3 || digits.startsWith('0')) return digits;
  digits += scanner.match(INDIAN_GROUPS)?.[0].replaceAll(',', '') ?? '';
  for (let group; (group = scanner.peek(DIGIT_GROUP)?.[0]); scanner.offset += group.length) {
    // `max(1,200)` has two arguments, but `000` is not a plausible argument.
    if (/^,[1-9]/.test(group) && canCommaSeparate(scanner)) break;
    if (/^ [1-9]/.test(group) && canSpaceSeparate(scanner)) break;
    digits += group.slice(1);
  }
  return digits;
}

/** The number `prefix`, with the period that follows it in square brackets, or null if none does. */
function scanPeriod(scanner: Scanner, prefix: string): string | null {
  const isAfterPoint = prefix.endsWith('.');
  const accented = isAfterPoint ? null : scanner.match(ACCENTED_PERIOD);
  if (accented)
    return `${prefix.slice(0, -1)}[${prefix.slice(-1)}${accented[0].replace(/\D/g, '')}]`;
  const written = (scanner.match(PERIOD) ??
    (isAfterPoint ? scanner.match(BRACKETED_PERIOD) : null))?.[0];
  // Wikipedia puts the command in braces of its own.
  if (written?.startsWith('{')) scanner.match(/\}/y);
  return written ? `${prefix}[${written.replace(/\D/g, '')}]` : null;
}

/** The `e-19` after `mantissa`, unless it is more likely to be Euler's number, as in `2 e-1`. */
function scanExponent(scanner: Scanner, mantissa: string): string {
  const [written, space, exponent = ''] = scanner.peek(EXPONENT) ?? [];
  const { hints, isLatex } = scanner.context;
  const isPlausible = mantissa.includes('.') || mantissa === '1' || /\d\d/.test(exponent);
  if (!written || (!isPlausible && (space || isLatex))) return '';
  scanner.offset += written.length;
  if (/^[+-]/.test(exponent) && (space || !isPlausible)) {
    const sum = `${mantissa}*e ${exponent.charAt(0)} ${exponent.slice(1)}`;
    const message = `Read ${mantissa}${written} as scientific notation`;
    hints.add(message, `Use ${sum}`, replaceSpan(scanner.getSpan(), sum));
  }
  return `e${exponent}`;
}

/** Refuses the comma of `1,5` at the offset. In `1,5,7` and in brackets, it separates items. */
function checkComma(scanner: Scanner): void {
  if (!scanner.peek(DIGIT_COMMA)) return;
  const isLaterItem = isOperator(scanner.previous, ',') && !scanner.isSpaced;
  const isSeparator = isLaterItem || canCommaSeparate(scanner) || scanner.peek(LATER_ITEM);
  if (isSeparator && !scanner.peek(ZERO_PADDED_ITEM)) return;
  scanner.start = scanner.offset++;
  throw scanner.createError(DECIMAL_COMMA_MESSAGE);
}

/** Scans the number at the offset, which starts with a digit or with a point before one. */
export function scanNumber(scanner: Scanner): void {
  const integer = scanner.match(PLAIN_INTEGER);
  if (integer) return scanner.emit('number', integer[0]);
  const whole = scanWholePart(scanner).replace(/^0+(?=\d)/, '') || '0';
  let decimals = scanner.match(DECIMALS)?.[0] ?? '';
  const repeatingDecimal = decimals && scanPeriod(scanner, whole + decimals);
  if (repeatingDecimal) return scanner.emit('number', repeatingDecimal);
  if (decimals.length === 4 && !canSpaceSeparate(scanner))
    decimals += scanner.match(DECIMAL_GROUPS)?.[0].replaceAll(' ', '') ?? '';
  const text = normalizeNumber(whole + decimals + scanExponent(scanner, whole + decimals));

  const written = scanner.text.slice(scanner.start, scanner.offset);
  if (/^\d+,\d{3}$/.test(written)) {
    const decimal = written.replace(',', '.');
    const edits = replaceSpan(scanner.getSpan(), decimal);
    scanner.context.hints.add(`Read ${written} as ${text}`, `Use ${decimal}`, edits);
  }
  checkComma(scanner);
  scanner.emit('number', text);
}
