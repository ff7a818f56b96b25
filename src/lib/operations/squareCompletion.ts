import { getSignedTerms, type SignedTerm } from '../edits/operands';
import {
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
} from '../expression/builders';
import type { Expression } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';
import { getGreatestCommonDivisor } from './greatestCommonDivisor';
import { getLiteralValue, ONE } from './nodes';
import { listLikelyVariables } from './variables';

/** `numerator/denominator * upperFactors/lowerFactors * variable**degree`, with whole numbers. */
interface Monomial {
  readonly degree: number;
  readonly numerator: number;
  readonly denominator: number;
  readonly upperFactors: readonly Expression[];
  readonly lowerFactors: readonly Expression[];
}

const UNIT: Monomial = {
  degree: 0,
  numerator: 1,
  denominator: 1,
  upperFactors: [],
  lowerFactors: [],
};

function multiplyMonomials(left: Monomial, right: Monomial): Monomial {
  return {
    degree: left.degree + right.degree,
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
    upperFactors: [...left.upperFactors, ...right.upperFactors],
    lowerFactors: [...left.lowerFactors, ...right.lowerFactors],
  };
}

function invertMonomial(monomial: Monomial): Monomial {
  return {
    degree: -monomial.degree,
    numerator: monomial.denominator,
    denominator: monomial.numerator,
    upperFactors: monomial.lowerFactors,
    lowerFactors: monomial.upperFactors,
  };
}

/** The degree is NaN if `node` is not a monomial in `variable`. */
function readMonomial(node: Expression, variable: string): Monomial {
  const readChild = (child: Expression): Monomial => readMonomial(child, variable);
  if (node.kind === 'number' && /^\d+$/.test(node.text)) {
    return { ...UNIT, numerator: Number(node.text) };
  }
  if (node.kind === 'group' || node.kind === 'product') {
    return node.children.map(readChild).reduce(multiplyMonomials);
  }
  if (node.kind === 'quotient') {
    return multiplyMonomials(
      readChild(node.children[0]),
      invertMonomial(readChild(node.children[1])),
    );
  }
  if (!listFreeSymbols(node).includes(variable)) return { ...UNIT, upperFactors: [node] };
  if (node.kind === 'symbol') return { ...UNIT, degree: 1 };
  const isSquare =
    node.kind === 'power' &&
    node.children[0].kind === 'symbol' &&
    getLiteralValue(node.children[1]) === 2;
  return { ...UNIT, degree: isSquare ? 2 : NaN };
}

function readTerm({ sign, term }: SignedTerm, variable: string): Monomial {
  const monomial = readMonomial(term, variable);
  return sign === '-' ? { ...monomial, numerator: -monomial.numerator } : monomial;
}

function isNumeric({ upperFactors, lowerFactors }: Monomial): boolean {
  return upperFactors.length === 0 && lowerFactors.length === 0;
}

/** Writes the coefficient of `monomial` in lowest terms, or returns null if it is not exact. */
function writeCoefficient(monomial: Monomial): Expression | null {
  const { numerator, denominator, upperFactors, lowerFactors } = monomial;
  if (![numerator, denominator].every((value) => value !== 0 && Number.isSafeInteger(value))) {
    return null;
  }
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  const writePart = (value: number, factors: readonly Expression[]): Expression[] =>
    Math.abs(value) === divisor
      ? [...factors]
      : [createNumber(Math.abs(value) / divisor), ...factors];
  const upper = createProduct(writePart(numerator, upperFactors));
  const lowerParts = writePart(denominator, lowerFactors);
  const magnitude =
    lowerParts.length > 0 ? createQuotient(upper, createProduct(lowerParts)) : upper;
  return numerator * denominator < 0 ? createNegation(magnitude) : magnitude;
}

function findNumericAddend(a: Monomial, b: Monomial, c: Monomial): Expression | null {
  const square = [b, b, invertMonomial(a), { ...UNIT, denominator: 4 }].reduce(multiplyMonomials);
  return writeCoefficient({
    ...UNIT,
    numerator: square.numerator * c.denominator - c.numerator * square.denominator,
    denominator: square.denominator * c.denominator,
  });
}

/**
 * The term whose addition makes `side` a perfect square: 9 for `x**2 + 6*x`, 4 for
 * `x**2 + 6*x + 5`, and `(b/(2*a))**2` for `x**2 + b/a*x`. Null if there is no such term.
 */
export function findSquareCompletingTerm(side: Expression): Expression | null {
  const [variable] = listLikelyVariables(side);
  if (variable === undefined) return null;
  const terms = getSignedTerms(side).map((term) => readTerm(term, variable));
  const [c, b, a] = [0, 1, 2].map((degree) => terms.find((term) => term.degree === degree));
  if (!a || !b || terms.length !== (c ? 3 : 2)) return null;
  if (terms.every(isNumeric)) return findNumericAddend(a, b, c ?? { ...UNIT, numerator: 0 });
  if (c || !isNumeric(a) || a.numerator !== a.denominator) return null;
  const half = { ...b, numerator: Math.abs(b.numerator), denominator: 2 * b.denominator };
  return createPower(writeCoefficient(half) ?? ONE, createNumber(2));
}
