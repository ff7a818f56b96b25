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
import { listFreeSymbols } from '../../expression/symbols';
import { getOperand, type OperationDefinition, type OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import { listSides } from '../sides';
import { listRelations } from '../statements';
import { getValueType } from '../valueType';
import { planCalculus } from './planCalculus';

interface IntegralTransform {
  readonly id: string;
  readonly label: string;
  /** The transform is offered for a formula in one of these variables. */
  readonly sourceNames: readonly string[];
  readonly resultName: string;
  createForm(body: Expression, source: Expression, result: Expression): Expression;
}

/** SymPy's Fourier kernel is e^(−2πikt), and the textbook's is e^(−iωt). */
function divideByTwoPi(node: Expression): Expression {
  return createQuotient(node, createProduct([createNumber(2), createConstant('pi')]));
}

const TRANSFORMS: readonly IntegralTransform[] = [
  {
    id: 'laplaceTransform',
    label: 'Laplace transform',
    sourceNames: ['t'],
    resultName: 's',
    createForm: (...args) => createCall('LaplaceTransform', args),
  },
  {
    id: 'inverseLaplaceTransform',
    label: 'Inverse Laplace transform',
    sourceNames: ['s'],
    resultName: 't',
    createForm: (...args) => createCall('inverse_laplace_transform', args),
  },
  {
    id: 'fourierTransform',
    label: 'Fourier transform',
    sourceNames: ['t'],
    resultName: 'omega',
    createForm: (body, source, result) =>
      createCall('fourier_transform', [body, source, divideByTwoPi(result)]),
  },
  {
    id: 'inverseFourierTransform',
    label: 'Inverse Fourier transform',
    sourceNames: ['omega', 'w', 'k'],
    resultName: 't',
    createForm: (body, source, result) =>
      divideByTwoPi(createCall('inverse_fourier_transform', [body, source, divideByTwoPi(result)])),
  },
];

function listOperandNames(target: OperationTarget): readonly string[] {
  return listFreeSymbols(expandNotation(getOperand(target)));
}

function isScalarOrEquation(target: OperationTarget): boolean {
  const operand = getOperand(target);
  return (
    listRelations(operand).every(({ operators }) => operators.every((sign) => sign === '=')) &&
    listSides(operand).every((side) => getValueType(side, target.symbols) === 'scalar')
  );
}

function defineOperation(transform: IntegralTransform): OperationDefinition {
  const { id, label, sourceNames, resultName, createForm } = transform;
  const findSourceName = (target: OperationTarget): string | undefined =>
    sourceNames.find((name) => listOperandNames(target).includes(name));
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
        getInitialValue: (target) => findSourceName(target) ?? '',
      },
      {
        name: 'result',
        label: 'To',
        kind: 'variable',
        rowIndex: 0,
        getInitialValue: () => resultName,
      },
    ],
    isApplicable: (target) => findSourceName(target) !== undefined && isScalarOrEquation(target),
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
