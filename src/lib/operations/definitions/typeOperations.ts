import { createSymbol } from '../../expression/builders';
import { getChildPath, getChildren } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { createList, removeGroups } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import { isEquation } from '../statements';
import { getValueType } from '../valueType';
import { createUnusedName, listLikelyVariables, listUsedNames } from '../variables';
import {
  defineTypeOperation,
  type TargetPredicate,
  type TypeOperationOptions,
} from './defineTypeOperation';

const isMatrix: TargetPredicate = (target) =>
  getValueType(getOperand(target), target.symbols) === 'matrix';

const isArray: TargetPredicate = (target) =>
  getValueType(getOperand(target), target.symbols) === 'array';

/** Narrows the selection from an equation such as `A = [[2, 1], [1, 2]]` to the matrix it names. */
function selectNamedMatrix(target: OperationTarget): OperationTarget {
  const operand = getOperand(target);
  const [name, value, ...others] = isEquation(operand) ? getChildren(operand) : [];
  if (name?.kind !== 'symbol' || !value || others.length > 0) return target;
  return { ...target, selection: { path: getChildPath(getSelection(target).path, 1) } };
}

function extendToNamedMatrix(operation: OperationDefinition): OperationDefinition {
  return {
    ...operation,
    isApplicable: (target) => operation.isApplicable(selectNamedMatrix(target)),
    createPlan: (input) =>
      operation.createPlan({ ...input, target: selectNamedMatrix(input.target) }),
  };
}

export const MATRIX_OPERATIONS = [
  defineTypeOperation('determinant', 'Determinant', isMatrix, {
    unevaluatedName: 'Determinant',
    notationName: 'det',
  }),
  defineTypeOperation('inverse', 'Inverse', isMatrix, { unevaluatedName: 'Inverse' }),
  defineTypeOperation('transpose', 'Transpose', isMatrix, { unevaluatedName: 'Transpose' }),
  defineTypeOperation('trace', 'Trace', isMatrix, { unevaluatedName: 'Trace' }),
  defineTypeOperation('rank', 'Rank', isMatrix, { notationName: 'rank' }),
  defineTypeOperation('rowReduce', 'Row reduce', isMatrix, {
    notationName: 'rref',
    keepsBar: true,
  }),
  defineTypeOperation('eigenvalues', 'Eigenvalues', isMatrix),
  defineTypeOperation('eigenvectors', 'Eigenvectors', isMatrix),
  defineTypeOperation('characteristicPolynomial', 'Characteristic polynomial', isMatrix, {
    getArguments: ({ target }) => ({
      variable: createSymbol(createUnusedName(['lambda', 't', 'mu'], listUsedNames(target))),
    }),
  }),
  defineTypeOperation('nullSpace', 'Null space', isMatrix),
  defineTypeOperation(
    'showEntries',
    'Show entries',
    (target) => isMatrix(target) && getOperand(target).kind !== 'matrix',
    { claimsEquivalence: true },
  ),
  defineTypeOperation('toArray', 'Convert to an array', isMatrix),
].map(extendToNamedMatrix);

function getShape(target: OperationTarget): readonly number[] {
  const operand = removeGroups(getOperand(target));
  return operand.kind === 'array' ? operand.shape : [];
}

/** The options of an operation whose only parameter is a list of whole numbers. */
function askForIntegers(
  name: string,
  label: string,
  getInitialValues: (shape: readonly number[]) => readonly number[],
): TypeOperationOptions {
  const getInitialValue = (target: OperationTarget): string =>
    getInitialValues(getShape(target)).join(', ');
  return {
    parameters: [{ name, label, kind: 'integers', getInitialValue }],
    getArguments: ({ values }) => ({ [name]: createList(values.getIntegers(name)) }),
  };
}

export const ARRAY_OPERATIONS = [
  defineTypeOperation(
    'permuteAxes',
    'Permute axes',
    isArray,
    askForIntegers('axes', 'New order of the axes, from 0', (shape) => [...shape.keys()].reverse()),
  ),
  defineTypeOperation(
    'contract',
    'Contract',
    isArray,
    askForIntegers('axes', 'Axes to sum over, from 0', () => [0, 1]),
  ),
  defineTypeOperation('tensorProduct', 'Tensor product', isArray, {
    parameters: [
      {
        name: 'other',
        label: 'With',
        kind: 'expression',
        getInitialValue: (target) => printSource(getOperand(target)),
      },
    ],
    getArguments: ({ values }) => ({ other: values.getExpression('other') }),
  }),
  defineTypeOperation(
    'reshape',
    'Reshape',
    isArray,
    askForIntegers('shape', 'New length of each axis', (shape) => shape),
  ),
  defineTypeOperation('differentiateArray', 'Differentiate', isArray, {
    parameters: [
      {
        name: 'variables',
        label: 'With respect to',
        kind: 'variables',
        getInitialValue: (target) => listLikelyVariables(getOperand(target)).join(', ') || 'x',
      },
    ],
    getArguments: ({ values }) => ({
      variables: createList(values.getVariables('variables').map(createSymbol)),
    }),
  }),
  defineTypeOperation('toMatrix', 'Convert to a matrix', isArray),
];

function isNumberMatching(pattern: RegExp): TargetPredicate {
  return (target) => pattern.test(printSource(removeGroups(getOperand(target))));
}

export const NUMBER_OPERATIONS = [
  defineTypeOperation('primeFactors', 'Prime factors', isNumberMatching(/^-?\d+$/), {
    claimsEquivalence: true,
  }),
  defineTypeOperation(
    'toFraction',
    'Write as a fraction',
    isNumberMatching(/^-?\d*\.\d+(e-?\d+)?$/),
    {
      claimsEquivalence: true,
    },
  ),
];
