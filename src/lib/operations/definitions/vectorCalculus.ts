import type { Expression } from '../../expression/expression';
import { findMatrixShape } from '../../expression/matrixShape';
import { COORDINATES } from '../../expression/nabla';
import { listFreeSymbols } from '../../expression/symbols';
import {
  createCurl,
  createDivergence,
  createGradient,
  createHessian,
  createJacobian,
  createLaplacian,
  listComponents,
} from '../../expression/vectorCalculus';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import { getValueType } from '../valueType';
import { listLikelyVariables } from '../variables';

const MAX_VARIABLE_COUNT = 10;

/** The number of components of the operand, or 0 if it is not a row or a column. */
function getVectorLength(target: OperationTarget): number {
  const shape = findMatrixShape(getOperand(target), target.symbols) ?? [0, 0];
  return shape.includes(1) ? Math.max(...shape) : 0;
}

function isScalarField(target: OperationTarget): boolean {
  const operand = getOperand(target);
  return getValueType(operand, target.symbols) === 'scalar' && listFreeSymbols(operand).length > 1;
}

function isVectorField(target: OperationTarget): boolean {
  return getVectorLength(target) > 1 && listFreeSymbols(getOperand(target)).length > 0;
}

/** The coordinates if the operand has any, and otherwise its own letters. */
function listInitialVariables(target: OperationTarget, minCount: number): readonly string[] {
  const names = listLikelyVariables(getOperand(target));
  if (!names.some((name) => COORDINATES.includes(name))) return names.slice(0, MAX_VARIABLE_COUNT);
  return COORDINATES.slice(0, Math.max(minCount, names.includes('z') ? 3 : 2));
}

function defineFieldOperation(
  id: string,
  label: string,
  isApplicable: (target: OperationTarget) => boolean,
  createForm: (target: OperationTarget, variables: readonly string[]) => Expression,
): OperationDefinition {
  return {
    id,
    label,
    section: 'type',
    parameters: [
      {
        name: 'variables',
        label: 'With respect to',
        kind: 'variables',
        getInitialValue: (target) =>
          listInitialVariables(target, getVectorLength(target)).join(', '),
      },
    ],
    isApplicable,
    createPlan({ target, values, evaluate }) {
      const variables = values.getVariables('variables');
      if (variables.length > MAX_VARIABLE_COUNT) {
        throw new OperationError(`Enter at most ${MAX_VARIABLE_COUNT} variables`, 'variables');
      }
      const form = createForm(target, variables);
      const description = {
        label,
        selection: getSelection(target),
        claimsEquivalence: false,
        valueChange: {},
      };
      return evaluate
        ? {
            ...description,
            kind: 'transform',
            transform: 'evaluate',
            getSideTask: () => ({ operand: form }),
          }
        : { ...description, kind: 'written', replacement: form, isUnevaluated: true };
    },
  };
}

function listOperandComponents(target: OperationTarget): readonly Expression[] {
  return listComponents(getOperand(target), getVectorLength(target));
}

/** The components of the operand. Throws unless there is one variable for each. */
function listMatchedComponents(
  target: OperationTarget,
  variables: readonly string[],
): readonly Expression[] {
  const length = getVectorLength(target);
  if (variables.length === length) return listOperandComponents(target);
  throw new OperationError(`Enter ${length} variables, one for each component`, 'variables');
}

export const SCALAR_FIELD_OPERATIONS = [
  defineFieldOperation('gradient', 'Gradient', isScalarField, (target, variables) =>
    createGradient(getOperand(target), variables),
  ),
  defineFieldOperation('laplacian', 'Laplacian', isScalarField, (target, variables) =>
    createLaplacian(getOperand(target), variables),
  ),
  defineFieldOperation('hessian', 'Hessian', isScalarField, (target, variables) =>
    createHessian(getOperand(target), variables),
  ),
];

export const VECTOR_FIELD_OPERATIONS = [
  defineFieldOperation('divergence', 'Divergence', isVectorField, (target, variables) =>
    createDivergence(listMatchedComponents(target, variables), variables),
  ),
  defineFieldOperation(
    'curl',
    'Curl',
    (target) => isVectorField(target) && getVectorLength(target) <= COORDINATES.length,
    (target, variables) => createCurl(listMatchedComponents(target, variables), variables),
  ),
  defineFieldOperation('jacobian', 'Jacobian', isVectorField, (target, variables) =>
    createJacobian(listOperandComponents(target), variables),
  ),
];
