import { isIntegral, listBinderVariables } from '../../expression/binders';
import { createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren, getNode, hasNode } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { findEquationOfSide } from '../changedValue';
import { isDerivativeByFunction } from '../functionVariables';
import { getOperand, getSelection, type OperationInput, type OperationTarget } from '../operation';
import type { OperationPlan, StepDescription } from '../plan';
import { addToSide, listSides, mapSides } from '../sides';
import { isEquation, listRelations } from '../statements';
import { substituteExpression } from '../substitution';
import { getValueType, type ValueType } from '../valueType';
import { createUnusedName, listUsedNames } from '../variables';

const CONSTANT_NAMES = ['a', 'b', 'c', 'k', 'C'];
const CUSTOMARY_DEPENDENT_NAMES: ReadonlyMap<string, string[]> = new Map([
  ['x', ['y']],
  ['t', ['x', 'y', 'z']],
]);

/**
 * The symbols of an equation that depend on `variable`, so that their derivatives are not 0: a lone
 * side, as in `z = x*y`, or else the customary ones, as y is in `x**2 + y**2 = 25`.
 */
function listDependentNames(operand: Expression, variable: string): string[] {
  if (!isRelational(operand)) return [];
  const isolatedNames = listSides(operand).flatMap((side) =>
    side.kind === 'symbol' && side.name !== variable ? [side.name] : [],
  );
  const customaryNames = CUSTOMARY_DEPENDENT_NAMES.get(variable) ?? [];
  const isCurve = listFreeSymbols(operand).some((name) => customaryNames.includes(name));
  // In `x**2 + y**2 = c`, the lone `c` is a constant.
  const isConstantSide = isCurve && isolatedNames.every((name) => CONSTANT_NAMES.includes(name));
  return isConstantSide ? customaryNames : isolatedNames;
}

function markDependentNames(
  side: Expression,
  names: readonly string[],
  createFunction: (name: string) => Expression,
): Expression {
  return names.reduce(
    (node, name) => substituteExpression(node, createSymbol(name), createFunction(name)),
    side,
  );
}

function isUnknownFunction(node: Expression): boolean {
  return ['undefinedCall', 'dependentVariable', 'primedCall'].includes(node.kind);
}

/** `f(x)`, or the ∂L/∂θ̇ of a Lagrangian, whose derivative is clearer without the chain rule. */
function isUnknownQuantity(side: Expression): boolean {
  const [body = side] = isDerivativeByFunction(side) ? getChildren(side) : [];
  return body.kind === 'undefinedCall';
}

function isFunctionName(side: Expression, variable: string): boolean {
  return isUnknownFunction(side) || (side.kind === 'symbol' && side.name !== variable);
}

/** Widens the selection from the formula of `y = x**2` to the equation, so that y changes too. */
function selectDefiningEquation(target: OperationTarget, variable: string): OperationTarget {
  const equation = findEquationOfSide(target, getSelection(target));
  const sides = equation ? getChildren(getNode(target.root, equation.path)) : [];
  return sides.some((side) => isFunctionName(side, variable))
    ? { ...target, selection: equation }
    : target;
}

function describeAssumptions(
  equation: Expression,
  variable: string,
  dependentNames: readonly string[],
): Pick<StepDescription, 'note' | 'remark'> {
  const names = listFreeSymbols(equation);
  const constantNames = names.filter((name) => name !== variable && !dependentNames.includes(name));
  const hasFunction =
    dependentNames.some((name) => names.includes(name)) || hasNode(equation, isUnknownFunction);
  return {
    remark: hasFunction
      ? undefined
      : `This follows only if the equation holds for every ${variable}`,
    note: constantNames.length > 0 ? `Held constant: ${constantNames.join(', ')}` : undefined,
  };
}

/** Antiderivatives of equal sides differ by a constant, unless one stays an unevaluated integral. */
function addIntegrationConstant(target: OperationTarget, equation: Expression): Expression {
  const sides = listSides(equation);
  if (sides.length !== 2 || sides.some((side) => hasNode(side, isIntegral))) return equation;
  const constant = createSymbol(createUnusedName(['C'], listUsedNames(target)));
  return mapSides(equation, (side, index) => (index === 1 ? addToSide(side, constant) : side));
}

/** Calculus applies to values of `valueTypes`, or to both sides of an equation of them. */
export function isValueOrEquation(
  target: OperationTarget,
  valueTypes: readonly ValueType[],
): boolean {
  const operand = getOperand(target);
  return (
    listRelations(operand).every(isEquation) &&
    listSides(operand).every((side) => valueTypes.includes(getValueType(side, target.symbols)))
  );
}

function isIndefiniteIntegral(node: Expression): boolean {
  return isIntegral(node) && listBinderVariables(node).every(({ staysFree }) => staysFree);
}

/**
 * Wraps each side with `createForm`, and evaluates the result unless Unevaluated is on.
 *
 * @param createFunction Writes a name that depends on `variable`, such as the y of `y = x**2`.
 */
export function planCalculus(
  input: OperationInput,
  label: string,
  variable: string,
  createForm: (side: Expression) => Expression,
  createFunction = (name: string): Expression => ({
    kind: 'dependentVariable',
    name,
    variables: [variable],
    mark: null,
  }),
): OperationPlan {
  const target = selectDefiningEquation(input.target, variable);
  const operand = getOperand(target);
  const dependentNames = listDependentNames(operand, variable);
  const createSideForm = (side: Expression): Expression =>
    createForm(markDependentNames(side, dependentNames, createFunction));
  const description = {
    label,
    selection: getSelection(target),
    claimsEquivalence: false,
    valueChange: { writeOperation: createForm },
    ...(isRelational(operand) && describeAssumptions(operand, variable, dependentNames)),
  };
  if (!input.evaluate) {
    const replacement = mapSides(operand, createSideForm);
    return { ...description, kind: 'written', replacement, isUnevaluated: true };
  }
  const needsConstant = isIndefiniteIntegral(createForm(createSymbol(variable)));
  return {
    ...description,
    kind: 'transform',
    transform: 'evaluate',
    getSideTask(side) {
      const form = createSideForm(side);
      const isDependentName = side.kind === 'symbol' && dependentNames.includes(side.name);
      const isFunction = isRelational(operand) && isUnknownQuantity(side);
      const isUnknown =
        isFunction || isDependentName || (side.kind === 'dependentVariable' && !side.mark);
      return isUnknown ? { written: form } : { operand: form };
    },
    formatResult: (result) => (needsConstant ? addIntegrationConstant(target, result) : result),
  };
}
