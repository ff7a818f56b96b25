import { createSumOfTerms, getSignedTerms, type SignedTerm } from '../edits/operands';
import { createQuotient, getOppositeSign } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildren, withChildren } from '../expression/path';

function invertTerm({ sign, term }: SignedTerm): SignedTerm {
  return { sign: getOppositeSign(sign), term };
}

/** Writes `-(a + b)/c` as `(-a - b)/c`. */
function moveSignIntoNumerator({ sign, term }: SignedTerm): SignedTerm {
  if (sign !== '-' || term.kind !== 'quotient') return { sign, term };
  const [numerator, denominator] = term.children;
  const negatedNumerator = createSumOfTerms(getSignedTerms(numerator).map(invertTerm));
  return { sign: '+', term: createQuotient(negatedNumerator, denominator) };
}

function mergeTerm(upper: SignedTerm, lower: SignedTerm): SignedTerm | null {
  if (upper.sign === lower.sign) {
    const term = mergeBranches(upper.term, lower.term);
    return term && { sign: upper.sign, term };
  }
  if (areExpressionsEqual(upper.term, lower.term)) {
    return { sign: upper.sign === '+' ? '±' : '∓', term: upper.term };
  }
  const [first, second] = [moveSignIntoNumerator(upper), moveSignIntoNumerator(lower)];
  return first.sign === second.sign ? mergeTerm(first, second) : null;
}

function mergeSums(upper: Expression, lower: Expression): Expression | null {
  const unmatchedTerms = getSignedTerms(lower);
  const terms: SignedTerm[] = [];
  for (const upperTerm of getSignedTerms(upper)) {
    const matches = unmatchedTerms.map((lowerTerm) => mergeTerm(upperTerm, lowerTerm));
    const index = matches.findIndex((match) => match !== null);
    const match = matches[index];
    if (!match) return null;
    terms.push(match);
    unmatchedTerms.splice(index, 1);
  }
  if (unmatchedTerms.length > 0) return null;
  const isFixed = ({ sign }: SignedTerm): boolean => sign === '+' || sign === '-';
  // `-b ± c` reads better than `±c - b`.
  const firstFixedIndex = Math.max(0, terms.findIndex(isFixed));
  return createSumOfTerms([...terms.slice(firstFixedIndex), ...terms.slice(0, firstFixedIndex)]);
}

/** Everything that identifies a node other than its children. */
function getHead(node: Expression): string {
  return JSON.stringify({ ...node, children: getChildren(node).length });
}

/**
 * One formula whose upper signs give `upper` and whose lower signs give `lower`, or null if the
 * two differ in more than signs.
 */
export function mergeBranches(upper: Expression, lower: Expression): Expression | null {
  if (areExpressionsEqual(upper, lower)) return upper;
  if (upper.kind === 'sum' || lower.kind === 'sum') return mergeSums(upper, lower);
  if (getHead(upper) !== getHead(lower)) return null;
  const lowerChildren = getChildren(lower);
  const children = getChildren(upper).map((child, index) =>
    mergeBranches(child, lowerChildren[index] ?? child),
  );
  return children.every((child) => child !== null) ? withChildren(upper, children) : null;
}
