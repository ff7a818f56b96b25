/** In LaTeX, a unit is upright text after a number or after a space command: `5\,\mathrm{kg}`. */
import { parseUnit, printUnit, readMarkedUnit } from '../../expression/units/unitText';
import { isOperandEnd } from '../token';
import type { LatexScanner } from './latexScanner';

const GROUP = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}`;
const SPACE = String.raw`(?:\\[,;: ]|[ ~])`;
const UPRIGHT = String.raw`\\(?:mathrm|textrm|text|unit|si) *${GROUP}`;
const DEGREE = String.raw`(?:\{\})?\^ *(?:\{\\circ\}|\\circ) *`;
const SYMBOL = String.raw`(?:${DEGREE}|\\mu *)?(?:${UPRIGHT}(?: *\\Omega)?|\\Omega(?![A-Za-z]))`;
const POWER = String.raw`${SYMBOL}(?:\^(?:\d|\{-?\d+\}))?`;
const PRODUCT = String.raw`${POWER}(?:(?:${SPACE}*\\cdot)?${SPACE}*${POWER}){0,7}`;
const FRACTION = String.raw`\\[dt]?frac *\{${PRODUCT}\} *\{${PRODUCT}\}`;

const FIRST_PART = new RegExp(`${SPACE}*(?:${FRACTION}|${POWER})`, 'y');
const NEXT_PART = new RegExp(
  String.raw`${SPACE}*(?:\/ *\(${PRODUCT}\)|(?:\/|\\cdot)?${SPACE}*${POWER})`,
  'y',
);
const FRACTION_PATTERN = new RegExp(String.raw`\\[dt]?frac *(${GROUP}) *(${GROUP})`);
const MAX_PART_COUNT = 8;

function convertToPlainText(latex: string): string {
  return latex
    .replace(FRACTION_PATTERN, '$1/$2')
    .replace(new RegExp(DEGREE, 'g'), '°')
    .replace(/\\(?:mathrm|textrm|text|unit|si) */g, '')
    .replace(/\\mu */g, 'μ')
    .replace(/ *\\Omega/g, 'Ω')
    .replace(/\\cdot|\\[,;: ]|[~.]/g, ' ')
    .replace(/[{}]/g, '')
    .replace(/(\d)(?=[A-Za-zμΩ])/g, '$1 ');
}

/** Scans the unit at the offset. Returns false, consuming nothing, if there is none. */
export function scanLatexUnit(scanner: LatexScanner): boolean {
  const { previous, start } = scanner;
  let part = isOperandEnd(previous) && scanner.peek(FIRST_PART)?.[0];
  if (!part) return false;
  // `2\Omega` is a product, and so is `x\mathrm{km}`.
  const isAfterSpace = /^\\[,;: ]|\{[ ~]/.test(part) || scanner.text[start - 1] === '~';
  if (!isAfterSpace && (previous?.kind !== 'number' || part.startsWith('\\Omega'))) return false;
  let [unit, end] = ['', start];
  for (let count = 0; part && count < MAX_PART_COUNT; count++) {
    scanner.offset += part.length;
    const factors = parseUnit(convertToPlainText(scanner.text.slice(start, scanner.offset)));
    if (!factors) break;
    [unit, end] = [printUnit(factors), scanner.offset];
    part = scanner.peek(NEXT_PART)?.[0];
  }
  // `\,\mathrm{ds}` ends an integral.
  const isDifferential = /^d.$/.test(unit) && scanner.text.includes('\\int');
  scanner.offset = isDifferential ? start : end;
  if (scanner.offset > start) scanner.emit('unit', unit);
  return scanner.offset > start;
}

/** siunitx's `\SI{9.81}{m/s^2}`. */
export function scanUnitCommand(scanner: LatexScanner): void {
  scanner.scanContent();
  const text = convertToPlainText(scanner.readRawArgument());
  scanner.emit('unit', readMarkedUnit(text, scanner.getSpan()));
}
