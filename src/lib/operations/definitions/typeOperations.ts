import { getFactors } from '../../edits/operands';
import { createCall, createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren, hasNode } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { listFreeSymbols, listSymbolNames } from '../../expression/symbols';
import { createList, isCallOf, removeGroups } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationInput,
  type OperationTarget,
} from '../operation';
import type { ParameterDefinition } from '../parameters';
import { getValueType } from '../valueType';
import { createUnusedName, listLikelyVariables, listUsedNames } from '../variables';

interface TypeOperationOptions {
  readonly parameters?: readonly ParameterDefinition[];
  readonly claimsEquivalence?: boolean;
  readonly getArguments?: (input: OperationInput) => Record<string, Expression>;
  /** The call that Unevaluated writes in place of the result. */
  readonly unevaluatedName?: string;
}

type TargetPredicate = (target: OperationTarget) => boolean;

/** An operation whose Python function is registered as `id`. */
function defineTypeOperation(
  id: string,
  label: string,
  isApplicable: TargetPredicate,
  {
    parameters = [],
    claimsEquivalence = false,
    getArguments,
    unevaluatedName,
  }: TypeOperationOptions = {},
): OperationDefinition {
  return {
    id,
    label,
    section: 'type',
    parameters,
    isApplicable,
    createPlan(input) {
      const description = { label, selection: getSelection(input.target), claimsEquivalence };
      if (input.evaluate || unevaluatedName === undefined) {
        return {
          ...description,
          kind: 'transform',
          transform: id,
          parameters: getArguments?.(input),
        };
      }
      const replacement = createCall(unevaluatedName, [getOperand(input.target)]);
      return { ...description, kind: 'written', replacement, isUnevaluated: true };
    },
  };
}

const isMatrix: TargetPredicate = (target) =>
  getValueType(getOperand(target), target.symbols) === 'matrix';

const isArray: TargetPredicate = (target) =>
  getValueType(getOperand(target), target.symbols) === 'array';

export const MATRIX_OPERATIONS = [
  defineTypeOperation('determinant', 'Determinant', isMatrix, { unevaluatedName: 'Determinant' }),
  defineTypeOperation('inverse', 'Inverse', isMatrix, { unevaluatedName: 'Inverse' }),
  defineTypeOperation('transpose', 'Transpose', isMatrix, { unevaluatedName: 'Transpose' }),
  defineTypeOperation('trace', 'Trace', isMatrix, { unevaluatedName: 'Trace' }),
  defineTypeOperation('rank', 'Rank', isMatrix),
  defineTypeOperation('rowReduce', 'Row reduce', isMatrix),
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
];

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

const isIntegral: TargetPredicate = (target) =>
  isCallOf(removeGroups(getOperand(target)), ['Integral']);

/** The parts of the selected integrand, outermost first, that depend on the integral's variable. */
function listIntegrandParts(
  target: OperationTarget,
  getParts: (node: Expression) => readonly Expression[],
): Expression[] {
  const [integrand, limits] = getChildren(removeGroups(getOperand(target)));
  if (!integrand || !limits) return [];
  const [variable = 'x'] = listSymbolNames(limits);
  return getParts(integrand)
    .map(removeGroups)
    .filter((part) => listFreeSymbols(part).includes(variable));
}

/** The LIATE rule: logarithms, inverse functions, algebraic, trigonometric, exponential. */
function getPartRank(factor: Expression): number {
  if (hasNode(factor, (node) => isCallOf(node, ['log']))) return 0;
  if (isCallOf(factor, ['asin', 'acos', 'atan'])) return 1;
  if (factor.kind === 'power' && listFreeSymbols(factor.children[1]).length > 0) return 4;
  return factor.kind === 'call' ? 3 : 2;
}

function suggestPart(target: OperationTarget): string {
  const factors = listIntegrandParts(target, (integrand) =>
    getFactors(integrand.kind === 'quotient' ? integrand.children[0] : integrand),
  );
  const [part] = factors.sort((first, second) => getPartRank(first) - getPartRank(second));
  return part ? printSource(part) : '';
}

/** Arguments, bases, exponents and denominators that are more than a lone symbol. */
function listInnerFunctions(node: Expression): Expression[] {
  const children = getChildren(node);
  const isComposition = node.kind === 'call' || node.kind === 'power';
  const ownParts = isComposition ? children : node.kind === 'quotient' ? children.slice(1) : [];
  const compoundParts = ownParts.filter((part) => part.kind !== 'symbol');
  return [...children.flatMap(listInnerFunctions), ...compoundParts];
}

function suggestInnerFunction(target: OperationTarget): string {
  const parts = listIntegrandParts(target, listInnerFunctions);
  const part = parts.find(({ kind }) => kind === 'sum') ?? parts[0];
  return part ? printSource(part) : '';
}

export const INTEGRAL_OPERATIONS = [
  defineTypeOperation('integrateByParts', 'Integrate by parts', isIntegral, {
    parameters: [
      {
        name: 'part',
        label: 'u, the part to differentiate',
        kind: 'expression',
        getInitialValue: suggestPart,
      },
    ],
    getArguments: ({ values }) => ({ part: values.getExpression('part') }),
  }),
  defineTypeOperation('changeVariable', 'Change of variable', isIntegral, {
    parameters: [
      {
        name: 'variable',
        label: 'New variable',
        kind: 'variable',
        getInitialValue: (target) => createUnusedName(['u', 'v', 'w'], listUsedNames(target)),
      },
      {
        name: 'inner',
        label: 'Stands for',
        kind: 'expression',
        getInitialValue: suggestInnerFunction,
      },
    ],
    getArguments: ({ values }) => ({
      inner: values.getExpression('inner'),
      new_variable: createSymbol(values.getVariable('variable')),
    }),
  }),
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
