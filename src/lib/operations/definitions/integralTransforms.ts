import {
  createCall,
  createConstant,
  createNumber,
  createProduct,
  createQuotient,
  createSymbol,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { expandNotation } from '../../expression/notation';
import { hasNode } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { getLiteralValue } from '../nodes';
import { getOperand, type OperationDefinition, type OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import { isValueOrEquation, planCalculus } from './planCalculus';

interface IntegralTransform {
  readonly id: string;
  readonly label: string;
  /** The variables in which the transform is offered, likeliest first, each with its result's. */
  readonly resultNames: Readonly<Record<string, string>>;
  /** False if the shape of `operand` rules the transform out. */
  canExist?(operand: Expression, variable: string): boolean;
  createForm(body: Expression, source: Expression, result: Expression): Expression;
}

/** SymPy's Fourier kernel is e^(−2πikt), and the textbook's is e^(−iωt). */
function divideByTwoPi(node: Expression): Expression {
  return createQuotient(node, createProduct([createNumber(2), createConstant('pi')]));
}

/** Whether `variable` is in a call, a denominator or an exponent. A polynomial never tends to 0. */
function canDecay(operand: Expression, variable: string): boolean {
  const hasVariable = (node: Expression): boolean => listFreeSymbols(node).includes(variable);
  return hasNode(operand, (node) => {
    if (node.kind === 'quotient') return hasVariable(node.children[1]);
    if (node.kind !== 'power') return node.kind === 'call' && hasVariable(node);
    const exponent = getLiteralValue(node.children[1]);
    return (exponent === null || exponent < 0) && hasVariable(node);
  });
}

const TRANSFORMS: readonly IntegralTransform[] = [
  {
    id: 'laplaceTransform',
    label: 'Laplace transform',
    resultNames: { t: 's' },
    createForm: (...args) => createCall('LaplaceTransform', args),
  },
  {
    id: 'inverseLaplaceTransform',
    label: 'Inverse Laplace transform',
    resultNames: { s: 't' },
    createForm: (...args) => createCall('inverse_laplace_transform', args),
  },
  {
    id: 'fourierTransform',
    label: 'Fourier transform',
    resultNames: { t: 'omega', x: 'k', y: 'k', z: 'k', tau: 'omega' },
    canExist: canDecay,
    createForm: (body, source, result) =>
      createCall('fourier_transform', [body, source, divideByTwoPi(result)]),
  },
  {
    id: 'inverseFourierTransform',
    label: 'Inverse Fourier transform',
    resultNames: { omega: 't', w: 't', k: 'x' },
    canExist: canDecay,
    createForm: (body, source, result) =>
      divideByTwoPi(createCall('inverse_fourier_transform', [body, source, divideByTwoPi(result)])),
  },
];

function listOperandNames(target: OperationTarget): readonly string[] {
  return listFreeSymbols(expandNotation(getOperand(target)));
}

function defineOperation(transform: IntegralTransform): OperationDefinition {
  const { id, label, resultNames, canExist = () => true, createForm } = transform;
  function findNames(target: OperationTarget): [source: string, result: string] | undefined {
    const operand = expandNotation(getOperand(target));
    const names = listFreeSymbols(operand);
    return Object.entries(resultNames).find(
      ([name]) => names.includes(name) && canExist(operand, name),
    );
  }
  return {
    id,
    label,
    section: 'calculus',
    parameters: [
      {
        name: 'variable',
        label: 'From',
        kind: 'variable',
        rowIndex: 0,
        getInitialValue: (target) => findNames(target)?.[0] ?? '',
      },
      {
        name: 'result',
        label: 'To',
        kind: 'variable',
        rowIndex: 0,
        getInitialValue: (target) => findNames(target)?.[1] ?? '',
      },
    ],
    isApplicable: (target) =>
      findNames(target) !== undefined && isValueOrEquation(target, ['scalar']),
    createPlan(input) {
      const source = input.values.getVariable('variable');
      const result = input.values.getVariable('result');
      if (result === source || listOperandNames(input.target).includes(result)) {
        throw new OperationError('Choose a variable that the formula doesn’t use', 'result');
      }
      return planCalculus(input, label, source, (side) =>
        createForm(side, createSymbol(source), createSymbol(result)),
      );
    },
  };
}

export const INTEGRAL_TRANSFORM_OPERATIONS = TRANSFORMS.map(defineOperation);
