/** Decides which letters after a number are a unit, and which are variables. */
import {
  formatUnit,
  MARKED_UNIT_PATTERN,
  markUnit,
  readMarkedUnit,
} from '../../expression/units/unitText';
import { insertAt, replaceSpan } from '../readingHints';
import { isOperandEnd } from '../token';
import type { Scanner } from './scanner';
import { isBeforeOperand, listUnitCandidates, type UnitCandidate } from './unitCandidates';

/** What may be a unit at one position of the text. */
interface UnitSite {
  readonly start: number;
  readonly longest: UnitCandidate;
  /** The longest that has no name of the problem's own. */
  readonly allowed: UnitCandidate | undefined;
  /** Whether it follows a number and a space. */
  readonly isSpaced: boolean;
}

const MARKED_UNIT = new RegExp(MARKED_UNIT_PATTERN, 'y');
/** A number or a closing bracket. The digits of a name and of a script are skipped. */
const BEFORE_UNIT =
  /((?:x?10(?:\^|\*\*)[{(]?-?\d+|\d[\d.]*(?:e[+-]?\d+)?|[π¼-¾⅐-⅞])[)}]* *|\) +)|[A-Za-z]\w*|(?:\^|\*\*|_)(?:[{(]-?[\d.]+[})]|-?[\d.]+)/g;
/** Pairs of letters that formulas also have as products: mg sin θ, Gm/r, kT. */
const PRODUCT_PATTERN = /^(mg|cd|kT|nT|pV|μ[Ng]|[cfGMT][gsLT]|[fGMT]m|[cfT][A-Z]|[AW]h|hp|ly|yr)$/;
/** Without a space, only a word that would otherwise be misread is a unit: `5min`, `20°C`. */
const UNSPACED_PATTERN = /^(.{3,}|in|mi|eV|°.)$/;
/** The start of a definition, up to the space after its first number. */
const DEFINED_NUMBER_PATTERN = /^[^=]*:= *-?[\d.]+(?:e[+-]?\d+)? +$/;

/** From one factor's unit to the next one's: the `)^2 * 15 ` of `(2 A)^2 * 15 Ω`. */
const PAIR_SEPARATOR_PATTERN = /^(\)(\^\d)?)? *[*/×·÷(] *\(?[\d.]+(e[+-]?\d+)? $/;

function findSite({ text, context }: Scanner, start: number, before: string): UnitSite | null {
  const candidates = listUnitCandidates(text, start);
  const longest = candidates.at(-1);
  const isKnown = (word: string): boolean => context.knownNames.has(word.replace('°', ''));
  // After `m := 2 kg`, the m of `g := 9.81 m/s^2` is still the metre.
  const isDefinedQuantity = ({ words, unit, end }: UnitCandidate): boolean =>
    unit.includes('/') &&
    !words.every(isKnown) &&
    DEFINED_NUMBER_PATTERN.test(text.slice(0, start)) &&
    text.slice(end).trim() === '';
  const allowed = candidates.findLast(
    (candidate) => !candidate.words.some(isKnown) || isDefinedQuantity(candidate),
  );
  // While it is being typed, `2 sec` can still become `2 sec x`.
  if (!longest || (context.isPartial && longest.words[0] === 'sec')) return null;
  // After a bracket, `in` is ∈.
  if (before.includes(')') && longest.words[0] === 'in') return null;
  return { start, longest, allowed, isSpaced: /^[^)].* $/.test(before) };
}

function listSites(scanner: Scanner): UnitSite[] {
  const sites: UnitSite[] = [];
  for (const { 1: before, index } of scanner.text.matchAll(BEFORE_UNIT)) {
    const site = before && findSite(scanner, index + before.length, before);
    if (site) sites.push(site);
  }
  return sites;
}

function couldBeProduct({ context }: Scanner, { words, unit }: UnitCandidate): boolean {
  const [word = ''] = words;
  if (words.length > 1) return words.every(({ length }) => length === 1) && !/\/s/.test(unit);
  const hasKnownLetter = [...word].some((letter) => context.knownNames.has(letter));
  return PRODUCT_PATTERN.test(word) || (word.length === 2 && hasKnownLetter);
}

function isLikelyProduct({ text, context }: Scanner, { words, end }: UnitCandidate): boolean {
  const [word = ''] = words;
  if (words.length > 1) return false;
  if (word === 'cd' || [...word].every((letter) => context.knownNames.has(letter))) return true;
  return PRODUCT_PATTERN.test(word) && isBeforeOperand(text, end);
}

/** A word of several letters or a quotient, as opposed to the `m` of `2 m`. */
function looksLikeUnit({ words, unit }: UnitCandidate): boolean {
  return words.some(({ length }) => length > 1) || (words.length > 1 && unit.includes('/'));
}

/** Whether the site is a unit, whatever else the formula has. */
function isEvident(scanner: Scanner, { allowed, isSpaced }: UnitSite): boolean {
  // Ω is a variable only as a factor, as in the Coriolis term `2 Ω v`.
  if (allowed?.unit === 'Ω') return isSpaced && !isBeforeOperand(scanner.text, allowed.end);
  if (!allowed || !looksLikeUnit(allowed) || isLikelyProduct(scanner, allowed)) return false;
  return isSpaced || UNSPACED_PATTERN.test(allowed.words[0] ?? '');
}

/** Nobody puts a space in both factors of the algebra `2N * 3m`, so `250 N * 12 m` has units. */
function isEvidentPair({ text }: Scanner, first: UnitSite, second: UnitSite | undefined): boolean {
  const [one, other] = [first, second].map((site) => site?.isSpaced && site.allowed);
  if (!one || !other || !second || isBeforeOperand(text, other.end)) return false;
  // `2 m * 3 m` is as likely an exercise in powers.
  const isSameVariable = one.unit === other.unit && /^[a-z]/.test(one.unit);
  return !isSameVariable && PAIR_SEPARATOR_PATTERN.test(text.slice(one.end, second.start));
}

/** Scans the units of one typed text. */
export class UnitScanner {
  private readonly sites: ReadonlyMap<number, UnitSite>;
  private readonly hasUnits: boolean;
  /** Where the first unit of `250 N * 12 m` starts, if only that pair shows that there are units. */
  private readonly pairStart: number | undefined;

  constructor(private readonly scanner: Scanner) {
    const sites = listSites(scanner);
    this.sites = new Map(sites.map((site) => [site.start, site]));
    const hasEvidentUnit =
      scanner.context.hasUnits ||
      MARKED_UNIT_PATTERN.test(scanner.text) ||
      sites.some((site) => isEvident(scanner, site));
    this.pairStart = hasEvidentUnit
      ? undefined
      : sites.find((site, index) => isEvidentPair(scanner, site, sites[index + 1]))?.start;
    this.hasUnits = hasEvidentUnit || this.pairStart !== undefined;
  }

  /** Scans the unit at the offset. Returns false, consuming nothing, if there is none. */
  scanUnit(): boolean {
    const { scanner } = this;
    const marked = scanner.text[scanner.offset] === '⟦' && scanner.match(MARKED_UNIT);
    if (marked) {
      scanner.emit('unit', readMarkedUnit(marked[1] ?? '', scanner.getSpan()));
      return true;
    }
    const site = this.sites.get(scanner.offset);
    if (!site || !isOperandEnd(scanner.previous)) return false;
    const candidate = this.chooseCandidate(site);
    this.addHint(site, candidate);
    if (!candidate) return false;
    scanner.offset = candidate.end;
    scanner.emit('unit', candidate.unit);
    return true;
  }

  private chooseCandidate(site: UnitSite): UnitCandidate | undefined {
    const { allowed, isSpaced } = site;
    if (isEvident(this.scanner, site)) return allowed;
    if (!allowed || !this.hasUnits || isLikelyProduct(this.scanner, allowed)) return undefined;
    return isSpaced || looksLikeUnit(allowed) ? allowed : undefined;
  }

  private addHint({ start, longest, allowed, isSpaced }: UnitSite, chosen?: UnitCandidate): void {
    const { scanner } = this;
    const { hints } = scanner.context;
    const span = scanner.getSpan(start, longest.end);
    const written = scanner.context.text.slice(span.start, span.end);
    // The m of `1/2 m v^2` is plainly a factor.
    const canStandAlone = this.hasUnits || (allowed && !isBeforeOperand(scanner.text, longest.end));
    if (chosen === longest) {
      if (!couldBeProduct(scanner, longest) && this.pairStart !== start) return;
      hints.add(`Read ${written} as a unit`, 'Use variables', insertAt(span.start, '*'));
    } else if (looksLikeUnit(longest) || (isSpaced && canStandAlone)) {
      const rest = chosen ? longest.words.slice(chosen.words.length).join(' and ') : written;
      const message = `Read ${rest} as ${rest.length > 1 ? 'variables' : 'a variable'}`;
      const edits = replaceSpan(span, markUnit(longest.unit));
      hints.add(message, `Use the unit ${formatUnit(longest.unit)}`, edits);
    }
  }
}
