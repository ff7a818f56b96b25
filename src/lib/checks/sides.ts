import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isEquation } from '../operations/statements';

/** The sides of `a = b` or `a = b = c`, and an empty list for any other formula. */
export function listEquationSides(node: Expression): readonly Expression[] {
  return isEquation(node) ? getChildren(node) : [];
}

/** Whether the value of `node` depends on no variable. */
export function isConstantValue(node: Expression): boolean {
  return listFreeSymbols(node).length === 0;
}
