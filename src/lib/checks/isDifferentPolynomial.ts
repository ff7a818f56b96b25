import { getFactors, getSignedTerms } from '../edits/operands';
import type { Expression } from '../expression/expression';

/** A term such as `3*x**2`, without its sign. */
interface Monomial {
  readonly coefficient: number;
  readonly degree: number;
}

const MIN_REWRITTEN_TERM_COUNT = 3;

/**
 * Whether both formulas are sums of monomials, and `next` neither shortens `previous` nor keeps or
 * scales its terms: `x**2 + 5*x + 6` and `x**2 - 7*x + 12`.
 */
export function isDifferentPolynomial(previous: Expression, next: Expression): boolean {
  const before = listMonomials(previous);
  const after = listMonomials(next);
  if (!before || !after) return false;
  const ratiosByTerm = after.map((term) =>
    before
      .filter(({ degree }) => degree === term.degree)
      .map(({ coefficient }) => term.coefficient / coefficient),
  );
  const hasCommonRatio = ratiosByTerm.some((ratios, index) =>
    ratiosByTerm.slice(index + 1).some((others) => others.some((ratio) => ratios.includes(ratio))),
  );
  if (hasCommonRatio) return false;
  if (after.length >= Math.max(MIN_REWRITTEN_TERM_COUNT, before.length)) return true;
  // `x + x + 1` may become `x**2 + 1` by mistake, but that keeps a term.
  const keepsTerm = ratiosByTerm.some((ratios) => ratios.includes(1));
  return after.length > 1 && !keepsTerm && getDegree(after) > getDegree(before);
}

function getDegree(monomials: readonly Monomial[]): number {
  return Math.max(...monomials.map(({ degree }) => degree));
}

/** The nonzero terms of every side, or null if one of them is not a monomial. */
function listMonomials(node: Expression): Monomial[] | null {
  const sides = node.kind === 'relation' ? node.children : [node];
  const monomials = sides.flatMap(getSignedTerms).map(({ term }) => readMonomial(term));
  if (!monomials.every((monomial) => monomial !== null)) return null;
  return monomials.filter(({ coefficient }) => coefficient !== 0);
}

function readMonomial(term: Expression): Monomial | null {
  let coefficient = 1;
  let degree = 0;
  for (const factor of getFactors(term)) {
    const [base, exponent] = factor.kind === 'power' ? factor.children : [];
    if (factor.kind === 'number') coefficient *= Number(factor.text);
    else if (factor.kind === 'symbol') degree += 1;
    else if (base?.kind === 'symbol' && exponent?.kind === 'number')
      degree += Number(exponent.text);
    else return null;
  }
  return { coefficient, degree };
}
