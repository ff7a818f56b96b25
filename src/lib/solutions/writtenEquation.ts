import { getSignedTerms } from '../edits/operands';
import { createNumber, createProduct, createQuotient, createSum } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { hasPlusMinus } from '../expression/plusMinus';
import { printPython } from '../expression/printPython';
import { listFreeSymbols } from '../expression/symbols';
import type { WrittenBracket, WrittenEquation, WrittenTerm } from './solutionProtocol';

const CUSTOMARY_UNKNOWNS = ['x', 'y', 'z', 't'];

/**
 * Reads a linear equation or inequality, or a quadratic equation. The unknown is `preferredName`,
 * or else the customary letter, or else the first variable. Returns null for anything else.
 */
export function readWrittenEquation(
  root: Expression,
  preferredName: string | null,
): WrittenEquation | null {
  if (root.kind !== 'relation' || root.children.length !== 2 || hasPlusMinus(root)) return null;
  const [left, right] = root.children;
  const [operator] = root.operators;
  const names = listFreeSymbols(root);
  const unknown = [preferredName, ...CUSTOMARY_UNKNOWNS, ...names].find(
    (name) => name !== null && names.includes(name),
  );
  if (!left || !right || !operator || !unknown) return null;

  const degree = Math.max(getDegree(left, unknown), getDegree(right, unknown));
  const isSolved =
    left.kind === 'symbol' && left.name === unknown && getDegree(right, unknown) === 0;
  if (isSolved || degree > (operator === '=' ? 2 : 1)) return null;
  return { left: readTerms(left), operator, right: readTerms(right), unknown };
}

/** The degree as written, or Infinity if `node` is not a polynomial in `unknown`. */
function getDegree(node: Expression, unknown: string): number {
  if (!listFreeSymbols(node).includes(unknown)) return 0;
  const getChildDegree = (child: Expression): number => getDegree(child, unknown);
  switch (node.kind) {
    case 'symbol':
      return 1;
    case 'group':
    case 'sum':
      return Math.max(...node.children.map(getChildDegree));
    case 'product':
      return node.children.reduce((total, child) => total + getChildDegree(child), 0);
    case 'quotient':
      return getChildDegree(node.children[1]) === 0 ? getChildDegree(node.children[0]) : Infinity;
    case 'power':
      return isSquare(node.children[1]) ? 2 * getChildDegree(node.children[0]) : Infinity;
    default:
      return Infinity;
  }
}

function isSquare(exponent: Expression): boolean {
  return exponent.kind === 'number' && exponent.text === '2';
}

function readTerms(node: Expression): WrittenTerm[] {
  if (node.kind === 'group') return readTerms(node.children[0]);
  return getSignedTerms(node).map(({ sign, term }) => {
    const { factors, brackets } = splitTerm(term);
    return { coefficient: printPython(createSum([sign], [createProduct(factors)])), brackets };
  });
}

/** Separates the brackets of `node` that hold variables from its other factors. */
function splitTerm(node: Expression): { factors: Expression[]; brackets: WrittenBracket[] } {
  const [first, second] = 'children' in node ? node.children : [];
  if (!first || listFreeSymbols(node).length === 0) return { factors: [node], brackets: [] };
  if (node.kind === 'sum')
    return { factors: [], brackets: [{ terms: readTerms(node), exponent: 1 }] };
  if (node.kind === 'power' && first.kind === 'sum' && second && isSquare(second)) {
    return { factors: [], brackets: [{ terms: readTerms(first), exponent: 2 }] };
  }
  if (node.kind === 'quotient' && second) {
    const { factors, brackets } = splitTerm(first);
    return { factors: [...factors, createQuotient(createNumber(1), second)], brackets };
  }
  if (node.kind !== 'product' && node.kind !== 'group') return { factors: [node], brackets: [] };
  const parts = node.children.map(splitTerm);
  return {
    factors: parts.flatMap(({ factors }) => factors),
    brackets: parts.flatMap(({ brackets }) => brackets),
  };
}
