/** Substitution by dragging one equation onto another. */
import { findMinimum } from '../../utils/findMinimum';
import { getDistanceToBox, uniteBoxes, type Box } from '../../utils/geometry';
import { refuseEdit, type AcceptedEdit, type RefusedEdit } from '../edits/editResult';
import type { Expression } from '../expression/expression';
import { getChildPath, splitPath, type Path } from '../expression/path';
import { printSource } from '../expression/printSource';
import { getOperation } from '../operations/catalog';
import type { OperationCall, OperationTarget } from '../operations/operation';
import { OperationError } from '../operations/operationError';
import { createParameterValues } from '../operations/parameters';
import { isEquation } from '../operations/statements';
import type { FormulaLayout } from '../typeset/layout';
import { getRegionBoxes } from '../typeset/regions';

export interface DrawnEquation {
  readonly path: Path;
  readonly equation: Expression;
  /** In em. */
  readonly box: Box;
}

/** An equation of the current line's system, or one of an earlier line. */
export type DraggedEquation =
  | { readonly kind: 'system'; readonly path: Path }
  | { readonly kind: 'earlier'; readonly equation: Expression };

/** What a drop would write, or why it is refused. */
export type DropResult = Omit<AcceptedEdit, 'operation'> | RefusedEdit;

/** `root` if it is an equation, or else the equations of its system. */
export function listDrawnEquations(root: Expression, layout: FormulaLayout): DrawnEquation[] {
  const parts =
    root.kind === 'system'
      ? root.children.map((equation, index) => ({ equation, path: getChildPath('', index) }))
      : [{ equation: root, path: '' }];
  return parts
    .filter(({ equation }) => isEquation(equation))
    .map((part) => ({ ...part, box: getRegionBoxes(layout, part).reduce(uniteBoxes) }));
}

/** The equations of a system are stacked, so `y`, in em, decides. */
export function findNearestEquation(
  equations: readonly DrawnEquation[],
  y: number,
): DrawnEquation | undefined {
  return findMinimum(equations, ({ box }) => getDistanceToBox({ x: box.x, y }, box));
}

/** The path of the equation of a system that contains the node at `path`, if there is one. */
export function findSystemEquationPath(root: Expression, path: Path): Path | null {
  const [index] = splitPath(path);
  const part = root.kind === 'system' && index !== undefined && root.children[index];
  return part && isEquation(part) ? getChildPath('', index) : null;
}

function formatEquationNumber(path: Path): string {
  return String((splitPath(path)[0] ?? 0) + 1);
}

/** The call that substitutes `dragged` into the equation at `path`, which must be selected. */
export function createDropCall(dragged: DraggedEquation, path: Path): OperationCall {
  const label = 'Substitute';
  if (dragged.kind === 'earlier') {
    const parameters = { equation: printSource(dragged.equation) };
    return { label, operationId: 'substituteEarlierEquation', parameters };
  }
  const parameters = {
    index: formatEquationNumber(path),
    otherIndex: formatEquationNumber(dragged.path),
  };
  return { label, operationId: 'substituteEquation', parameters };
}

/** The equation that `call` would write. A substitution is written out, so it needs no engine. */
export function previewDrop(target: OperationTarget, call: OperationCall): DropResult {
  const values = createParameterValues(call.parameters, target);
  try {
    const plan = getOperation(call.operationId).createPlan({ target, values, evaluate: true });
    if (plan.kind !== 'written') {
      throw new TypeError(`previewDrop: the plan of ${call.operationId} is "${plan.kind}"`);
    }
    return { ok: true, expression: plan.replacement, selection: null, label: plan.label };
  } catch (error) {
    if (error instanceof OperationError) return refuseEdit(error.message);
    throw error;
  }
}
