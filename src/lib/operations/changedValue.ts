import type { SymbolDefinition } from '../derivation/model';
import { getSelectedExpression, type Selection } from '../edits/selection';
import { createRelation } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildIndex, getNode, getParentPath } from '../expression/path';
import { isRelational } from '../expression/validation';
import { createComparison } from './nodes';
import type { OperationTarget } from './operation';
import { findEnclosingStatement, isEquation } from './statements';
import { getValueType } from './valueType';

/** Describes an operation whose result does not equal its operand, as a determinant does not. */
export interface ValueChange {
  /** Writes the operation without computing it: `det(A)`. Absent if it has no notation. */
  writeOperation?(operand: Expression): Expression;
  /** Whether the operation gives the same result on `side`, which equals the operand. */
  acceptsEqualSide?(side: Expression): boolean;
}

interface Placement {
  readonly selection: Selection;
  readonly replacement: Expression;
  readonly note?: string;
  readonly addedSymbols?: readonly SymbolDefinition[];
}

const OWN_LINE_NOTE =
  'The result has a line of its own, because it doesn’t equal the selected part';

/** The equation of the formula that has `selection` as one whole side, or null. */
export function findEquationOfSide(
  target: OperationTarget,
  selection: Selection,
): Selection | null {
  const statement = findEnclosingStatement({ ...target, selection });
  const isSide = !selection.range && statement?.path === getParentPath(selection.path);
  return isSide && isEquation(getNode(target.root, statement.path)) ? statement : null;
}

/** Whether a function of matrices can take `side`, which equals a matrix. */
export function isMatrixOrName(side: Expression, { symbols }: OperationTarget): boolean {
  return side.kind === 'symbol' || getValueType(side, symbols) === 'matrix';
}

/** `det(A)` has a meaning only if the `A` of `A = [[2, 1], [1, 2]]` is declared as a matrix. */
function declareMatrixNames(
  { symbols }: OperationTarget,
  sides: readonly Expression[],
  value: Expression,
): SymbolDefinition[] {
  if (value.kind !== 'matrix') return [];
  return sides.flatMap((side) =>
    side.kind === 'symbol' && getValueType(side, symbols) !== 'matrix'
      ? {
          name: side.name,
          kind: 'matrix',
          assumptions: [],
          rows: value.rowCount,
          cols: value.columnCount,
        }
      : [],
  );
}

function placeInEquation(
  target: OperationTarget,
  { selection, replacement }: Placement,
  { writeOperation, acceptsEqualSide }: ValueChange,
): Placement | null {
  const equationSelection = findEquationOfSide(target, selection);
  const equation = equationSelection && getNode(target.root, equationSelection.path);
  if (equation?.kind !== 'relation' || !equationSelection) return null;
  const sideIndex = getChildIndex(selection.path);
  const otherSides = equation.children.filter((_, index) => index !== sideIndex);
  if (!writeOperation || !acceptsEqualSide || !otherSides.every(acceptsEqualSide)) return null;
  const sides = equation.children.map((side, index) =>
    index === sideIndex ? replacement : writeOperation(side),
  );
  return {
    selection: equationSelection,
    replacement: createRelation(equation.operators, sides),
    addedSymbols: declareMatrixNames(target, otherSides, getNode(target.root, selection.path)),
  };
}

/**
 * Where the result of `change` goes, so that it leaves no false relation. On one side of an
 * equation, the other sides get the same operation: `det(A) = 3`. On any other part of a relation,
 * the result replaces the whole formula: `Derivative(x**2, x) = 2*x`.
 */
export function placeChangedValue(
  target: OperationTarget,
  placement: Placement,
  change: ValueChange,
): Placement {
  const { selection, replacement, note } = placement;
  const operand = getSelectedExpression(target.root, selection);
  if (!isRelational(target.root) || isRelational(operand)) return placement;

  const isQuantity = getValueType(replacement, target.symbols) !== 'other';
  const inEquation = isQuantity ? placeInEquation(target, placement, change) : null;
  if (inEquation) return inEquation;

  const written = isQuantity ? change.writeOperation?.(operand) : undefined;
  const isComputed = written && !areExpressionsEqual(written, replacement);
  return {
    selection: { path: '' },
    replacement: isComputed ? createComparison(written, '=', replacement) : replacement,
    note: note ?? OWN_LINE_NOTE,
  };
}
