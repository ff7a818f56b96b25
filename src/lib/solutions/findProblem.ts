import type { SymbolDefinition } from '../derivation/model';
import { getSelectedExpression, type Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, hasNode, type Path } from '../expression/path';
import { hasPlusMinus } from '../expression/plusMinus';
import { hasPlaceholder } from '../expression/symbols';
import type { OperationTarget } from '../operations/operation';
import { isNoncommutative } from '../operations/valueType';
import { isUndefinedFunction, readCalculusCall } from './calculusCalls';
import type { WrittenEquation } from './solutionProtocol';
import { readWrittenEquation } from './writtenEquation';

const MAX_ROW_COUNT = 8;

/** What "Show steps" works on. `scope` is the part of the formula that the steps replace. */
export type Problem = { readonly scope: Selection } & (
  | { readonly kind: 'calculus' }
  | { readonly kind: 'equation'; readonly equation: WrittenEquation }
  | { readonly kind: 'rowReduction'; readonly matrix: Expression }
);

export function canShowSteps(target: OperationTarget): boolean {
  return findProblem(target) !== null;
}

/** The problem in the selection, or else the one in the whole formula. */
export function findProblem({ root, selection, symbols }: OperationTarget): Problem | null {
  if (hasPlaceholder(root) || hasPlusMinus(root)) return null;
  for (const scope of selection ? [selection, { path: '' }] : [{ path: '' }]) {
    const part = getSelectedExpression(root, scope);
    if (findCalculusPath(part) !== null) {
      return hasNoncommutativeCalculus(part, symbols) ? null : { kind: 'calculus', scope };
    }
    const matrix = part.kind === 'call' && part.name === 'rref' ? part.children[0] : part;
    // Row operations change a matrix, so they would falsify a formula around it.
    if (matrix && isReducible(matrix) && (matrix !== part || part === root)) {
      return { kind: 'rowReduction', scope, matrix };
    }
  }
  if (getChildren(root).some((side) => isNoncommutative(side, symbols))) return null;
  const selected = selection && getSelectedExpression(root, selection);
  const equation = readWrittenEquation(root, selected?.kind === 'symbol' ? selected.name : null);
  return equation && { kind: 'equation', scope: { path: '' }, equation };
}

/** The power, chain and constant multiple rules reorder factors, so they need commuting ones. */
function hasNoncommutativeCalculus(
  part: Expression,
  symbols: readonly SymbolDefinition[],
): boolean {
  return hasNode(
    part,
    (node) => readCalculusCall(node) !== null && isNoncommutative(node, symbols),
  );
}

function isReducible(node: Expression): boolean {
  return node.kind === 'matrix' && node.rowCount > 1 && node.rowCount <= MAX_ROW_COUNT;
}

/** The leftmost derivative or integral that can be worked out and contains no other. */
export function findCalculusPath(node: Expression, path: Path = ''): Path | null {
  if (isUndefinedFunction(node)) return null;
  for (const [index, child] of getChildren(node).entries()) {
    const innerPath = findCalculusPath(child, getChildPath(path, index));
    if (innerPath !== null) return innerPath;
  }
  return readCalculusCall(node) ? path : null;
}
