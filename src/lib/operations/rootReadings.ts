/**
 * A power such as `x**(2/3)` has two readings where its base is negative. `**` means the principal
 * root, which has no real value there. School mathematics takes the real root, `cbrt(x)**2`.
 */
import type { SymbolDefinition } from '../derivation/model';
import { createCall, createNumber, createPower, createQuotient } from '../expression/builders';
import type { Expression } from '../expression/expression';
import {
  getChildPath,
  getNode,
  hasNode,
  listPaths,
  mapChildren,
  type Path,
} from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getKnownSign } from './knownSign';
import { getLiteralValue, ONE, removeGroups } from './nodes';
import { isReordering } from './reordering';
import { isNoncommutative } from './valueType';

export type RootReading = 'real' | 'principal';

/** A fraction in lowest terms whose denominator is odd and greater than 1. */
interface OddFraction {
  readonly numerator: number;
  readonly denominator: number;
}

const MAX_ROOT_DEGREE = 99;
const ROUNDING_TOLERANCE = 1e-12;

/** Null unless `exponent` is written with whole numbers: the decimal of `x**0.2` names no root. */
export function findOddFraction(exponent: Expression): OddFraction | null {
  const value = getLiteralValue(exponent);
  const hasDecimal = hasNode(exponent, (node) => node.kind === 'number' && /\D/.test(node.text));
  if (value === null || hasDecimal || Number.isInteger(value)) return null;
  for (let denominator = 3; denominator <= MAX_ROOT_DEGREE; denominator += 2) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(value * denominator - numerator) < ROUNDING_TOLERANCE) {
      return { numerator, denominator };
    }
  }
  return null;
}

/** `base` to the power of the fraction, written with a real root: `1/cbrt(x)**2` for -2/3. */
export function createRealPower(
  base: Expression,
  { numerator, denominator }: OddFraction,
): Expression {
  const radicand = removeGroups(base);
  const root =
    denominator === 3
      ? createCall('cbrt', [radicand])
      : createCall('root', [radicand, createNumber(denominator)]);
  const magnitude = Math.abs(numerator);
  const power = magnitude === 1 ? root : createPower(root, createNumber(magnitude));
  return numerator < 0 ? createQuotient(ONE, power) : power;
}

function isComplex(node: Expression, symbols: readonly SymbolDefinition[]): boolean {
  if (node.kind === 'constant') return node.name === 'i';
  if (node.kind !== 'symbol') return false;
  const assumptions = symbols.find(({ name }) => name === node.name)?.assumptions ?? [];
  return assumptions.includes('complex');
}

/** The exponent of `node`, if `node` is a power that has both readings. */
function findAmbiguousExponent(
  node: Expression,
  symbols: readonly SymbolDefinition[],
): OddFraction | null {
  if (node.kind !== 'power') return null;
  const [base, exponent] = node.children;
  const fraction = findOddFraction(exponent);
  const hasOneReading =
    !fraction ||
    getKnownSign(base, symbols) === 'positive' ||
    isNoncommutative(base, symbols) ||
    hasNode(base, (part) => isComplex(part, symbols));
  return hasOneReading ? null : fraction;
}

/** The paths of the powers that `writeRealRoots` rewrites. */
export function listAmbiguousPowerPaths(
  root: Expression,
  symbols: readonly SymbolDefinition[],
): Path[] {
  const isAmbiguous = (node: Expression): boolean => findAmbiguousExponent(node, symbols) !== null;
  if (!hasNode(root, isAmbiguous)) return [];
  return listPaths(root).filter((path) => isAmbiguous(getNode(root, path)));
}

/** Writes each power that has both readings with a real root. Returns `root` if it has none. */
export function writeRealRoots(root: Expression, symbols: readonly SymbolDefinition[]): Expression {
  const node = mapChildren(root, (child) => writeRealRoots(child, symbols));
  const fraction = findAmbiguousExponent(node, symbols);
  return fraction && node.kind === 'power' ? createRealPower(node.children[0], fraction) : node;
}

export function labelRootReading(label: string, reading: RootReading): string {
  return `${label}, with ${reading} roots`;
}

function readRealPower(node: Expression): { base: Expression; fraction: OddFraction } | null {
  const [root, exponent] = node.kind === 'power' ? node.children : [node, ONE];
  if (root.kind !== 'call' || (root.name !== 'cbrt' && root.name !== 'root')) return null;
  const [base, degree = createNumber(3)] = root.children;
  const fraction = findOddFraction(createQuotient(exponent, degree));
  return base && fraction && fraction.numerator > 0 ? { base, fraction } : null;
}

/** Writes the real roots of `result` as powers again, for the bases that `operand` has in powers. */
export function restorePowers(
  result: Expression,
  operand: Expression,
  symbols: readonly SymbolDefinition[],
): Expression {
  const bases = listAmbiguousPowerPaths(operand, symbols)
    .map((path) => removeGroups(getNode(operand, getChildPath(path, 0))))
    .filter((base) => listFreeSymbols(base).length > 0);
  function visitNode(node: Expression): Expression {
    const power = readRealPower(node);
    if (!power || !bases.some((base) => isReordering(base, power.base))) {
      return mapChildren(node, visitNode);
    }
    const { numerator, denominator } = power.fraction;
    return createPower(
      power.base,
      createQuotient(createNumber(numerator), createNumber(denominator)),
    );
  }
  return visitNode(result);
}
