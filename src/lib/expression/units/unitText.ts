/** The text of a unit, such as `J/(kg*K)`, and its factors. */
import { ParseError, type TextSpan } from '../parseError';
import { ALL_UNITS, getUnit } from './unitTable';

export interface UnitFactor {
  readonly symbol: string;
  readonly exponent: number;
}

/** Canonical source marks a unit with these brackets: `72⟦km/h⟧`. */
export const MARKED_UNIT_PATTERN = /⟦([^⟦⟧]*)⟧/;

const FACTOR_PATTERN = /^([^^]+)(?:\^(-?[1-9]\d?))?$/;

const SYMBOLS_BY_SPELLING: ReadonlyMap<string, string> = new Map([
  ...[...ALL_UNITS].flatMap(([symbol, { name, pluralName }]) =>
    [
      ...[name, pluralName].flatMap((word) => [word, word.replace(/tre(s?)$/, 'ter$1')]),
      symbol.replace('μ', 'u').replace('Ω', 'ohm'),
      symbol,
    ].map((spelling): [string, string] => [spelling, symbol]),
  ),
  ...Object.entries({ sec: 's', secs: 's', mins: 'min', hr: 'h', hrs: 'h', lbs: 'lb', ml: 'mL' }),
  ...Object.entries({ yrs: 'yr', BTU: 'Btu', Cal: 'kcal' }),
]);

/** The symbol of the unit that is spelled `word`: `km`, `um`, `hours`. */
export function findUnitSymbol(word: string): string | undefined {
  return SYMBOLS_BY_SPELLING.get(word);
}

/**
 * Reads `km/h`, `g/cm3`, `kg m s^-2` or `J/(kg·K)`. All that follows a slash is in the denominator. Returns
 * null if `text` is not a unit.
 */
export function parseUnit(text: string): UnitFactor[] | null {
  const parts = text
    .replace(/(?:\^|\*\*) *[{(]?(-?\d+)[})]?/g, '^$1')
    .replace(/(?<=[a-z])[23]/g, '^$&')
    .replace(/^ *1 *(?=\/)/, '')
    .split('/');
  const factors: UnitFactor[] = [];
  for (const [index, part] of parts.entries()) {
    const words = part.split(/[ *·()]+/).filter((word) => word !== '');
    if (words.length === 0 && index > 0) return null;
    for (const word of words) {
      const [, spelling = '', exponent = '1'] = FACTOR_PATTERN.exec(word) ?? [];
      const symbol = findUnitSymbol(spelling);
      if (!symbol) return null;
      factors.push({ symbol, exponent: Number(exponent) * (index > 0 ? -1 : 1) });
    }
  }
  return factors.length > 0 ? factors : null;
}

/** The factors above and below the slash. A unit with none above has no slash: s⁻¹. */
export function splitAtSlash(
  factors: readonly UnitFactor[],
): [numerator: readonly UnitFactor[], denominator: readonly UnitFactor[]] {
  const numerator = factors.filter(({ exponent }) => exponent > 0);
  if (numerator.length === 0) return [factors, []];
  const divisors = factors.filter(({ exponent }) => exponent < 0);
  return [numerator, divisors.map(({ symbol, exponent }) => ({ symbol, exponent: -exponent }))];
}

/** The canonical text of a unit. */
export function printUnit(factors: readonly UnitFactor[]): string {
  const printProduct = (items: readonly UnitFactor[]): string =>
    items.map(({ symbol, exponent }) => symbol + (exponent === 1 ? '' : `^${exponent}`)).join('*');
  const [numerator, denominator] = splitAtSlash(factors);
  if (denominator.length === 0) return printProduct(numerator);
  const divisor = printProduct(denominator);
  return `${printProduct(numerator)}/${denominator.length > 1 ? `(${divisor})` : divisor}`;
}

export function markUnit(unit: string): string {
  return `⟦${unit}⟧`;
}

/** The canonical text of the unit between marks. Throws a ParseError at `span` if it is none. */
export function readMarkedUnit(text: string, span: TextSpan): string {
  const factors = parseUnit(text);
  if (!factors) throw new ParseError(`Termwise doesn’t know the unit “${text}”`, span);
  return printUnit(factors);
}

/** The factors of a quantity's unit. Throws a RangeError if `unit` is not one. */
export function listUnitFactors(unit: string): UnitFactor[] {
  const factors = parseUnit(unit);
  if (!factors) throw new RangeError(`listUnitFactors: "${unit}" is not a unit`);
  return factors;
}

/** Like `listUnitFactors`, with a unit such as mph replaced by those that it is made of. */
export function listSimpleFactors(unit: string): UnitFactor[] {
  return listUnitFactors(unit).flatMap((factor) => {
    const { composition } = getUnit(factor.symbol);
    if (!composition) return [factor];
    return listUnitFactors(composition).map(({ symbol, exponent }) => ({
      symbol,
      exponent: exponent * factor.exponent,
    }));
  });
}

/** °C and °F have an offset only alone. In J/(kg·°C), a degree is an interval. */
export function findUnitOffset(unit: string): string | undefined {
  return ALL_UNITS.get(unit)?.offset;
}

/** The unit as plain text for users: `m/s²`. */
export function formatUnit(unit: string): string {
  const raise = (character: string): string =>
    character === '-' ? '⁻' : '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(character));
  return unit
    .replace(/\^(-?\d+)/g, (_, exponent: string) => Array.from(exponent, raise).join(''))
    .replaceAll('*', '·');
}
