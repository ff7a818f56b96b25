/** `M dx + N dy = 0`, whose differentials are read as products with a variable d. */
import { createCall, createProduct, createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildren, listNodes, mapChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getLiteralValue } from './nodes';
import { isEquation, listRelations } from './statements';

/** Of two variables, the first of these is the independent one. */
const INDEPENDENT_NAMES = ['t', 'x', 'theta', 'r'];

function isLetterD(node: Expression | undefined): boolean {
  return node?.kind === 'symbol' && node.name === 'd';
}

/** The name of the factor at `index`, if it is the x of a `dx`. */
function findDifferentialName(factors: readonly Expression[], index: number): string | null {
  const factor = factors[index];
  return factor?.kind === 'symbol' && isLetterD(factors[index - 1]) ? factor.name : null;
}

function listDifferentialNames(root: Expression): string[] {
  const names = listNodes(root).flatMap((node) =>
    node.kind === 'product'
      ? node.children.flatMap((_, index) => findDifferentialName(node.children, index) ?? [])
      : [],
  );
  return [...new Set(names)];
}

/** How many differentials each term of `node` has. NaN if that varies, or if one is in a call. */
function getDegree(node: Expression): number {
  if (isLetterD(node)) return 1;
  const degrees = getChildren(node).map(getDegree);
  const [first = 0, second = 0] = degrees;
  if (node.kind === 'product') return degrees.reduce((total, degree) => total + degree);
  if (node.kind === 'quotient') return second === 0 ? first : NaN;
  const expected = node.kind === 'sum' || node.kind === 'group' ? first : 0;
  return degrees.every((degree) => degree === expected) ? expected : NaN;
}

function isDifferentialEquation(node: Expression): boolean {
  const sides = getChildren(node).filter((side) => getLiteralValue(side) !== 0);
  return isEquation(node) && sides.length > 0 && sides.every((side) => getDegree(side) === 1);
}

/** Divides by the differential of `variable`, and reads the product `y(1)` as a value of `name`. */
function divideByDifferential(original: Expression, name: string, variable: string): Expression {
  const node = mapChildren(original, (child) => divideByDifferential(child, name, variable));
  if (node.kind !== 'product') return node;
  const factors = node.children;
  const [head, bracket, other] = factors;
  const isPoint = bracket?.kind === 'group' && !other && listFreeSymbols(bracket).length === 0;
  if (isPoint && head?.kind === 'symbol' && head.name === name) {
    return { kind: 'undefinedCall', name, children: bracket.children };
  }
  return createProduct(
    factors.flatMap((factor, index) => {
      if (findDifferentialName(factors, index + 1) !== null) return [];
      const differentialName = findDifferentialName(factors, index);
      if (differentialName === null) return [factor];
      const slope = createCall('Derivative', [factor, createSymbol(variable)]);
      return differentialName === name ? [slope] : [];
    }),
  );
}

/** `root` with dy/dx in place of its differentials, or null if it has no equation of that form. */
export function convertDifferentialForm(root: Expression): Expression | null {
  const names = listDifferentialNames(root);
  if (names.length !== 2 || !listRelations(root).some(isDifferentialEquation)) return null;
  const variable = INDEPENDENT_NAMES.find((item) => names.includes(item));
  const name = names.find((item) => item !== variable);
  if (variable === undefined || name === undefined) return null;
  const unknown = { kind: 'dependentVariable', name, variables: [variable], mark: null } as const;
  const divided = divideByDifferential(root, name, variable);
  const writeUnknown = (node: Expression): Expression =>
    node.kind === 'symbol' && node.name === name ? unknown : mapChildren(node, writeUnknown);
  return listFreeSymbols(divided).includes('d') ? null : writeUnknown(divided);
}
