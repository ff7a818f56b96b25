import { formatLabelText } from '../../edits/labelText';
import { createCall, createSymbol, createTuple } from '../../expression/builders';
import { bindConstants } from '../../expression/binders';
import type { Expression } from '../../expression/expression';
import { hasNode } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { createFunctionOfFunctions, findFunctionVariable } from '../functionVariables';
import { getLiteralValue } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import type { ParameterDefinition } from '../parameters';
import { createUnusedName, createVariableParameter, listLikelyVariables } from '../variables';
import { isValueOrEquation, planCalculus } from './planCalculus';

const MAX_ORDER = 100;

function createField(
  name: string,
  label: string,
  initialValue: string,
  options: Partial<ParameterDefinition> = {},
): ParameterDefinition {
  return { name, label, kind: 'expression', getInitialValue: () => initialValue, ...options };
}

function isCalculusOperand(target: OperationTarget): boolean {
  return isValueOrEquation(target, ['scalar', 'matrix', 'array']);
}

const differentiate: OperationDefinition = {
  id: 'differentiate',
  label: 'Differentiate',
  section: 'calculus',
  parameters: [
    createVariableParameter('With respect to'),
    createField('order', 'Order', '1', { kind: 'integer' }),
  ],
  isApplicable: isCalculusOperand,
  createPlan(input) {
    const { target, values } = input;
    const byFunction = findFunctionVariable(values.getExpression('variable'), target.root);
    const name = byFunction?.name ?? values.getVariable('variable');
    const order = values.getInteger('order', 1, MAX_ORDER);
    const variable = byFunction?.node ?? createSymbol(name);
    const isFirstOrder = getLiteralValue(order) === 1;
    const repetition = isFirstOrder ? '' : ` ${formatLabelText(order)} times`;
    const label = `Differentiate${repetition} with respect to ${formatLabelText(variable)}`;
    const createForm = (side: Expression): Expression =>
      createCall('Derivative', [side, isFirstOrder ? variable : createTuple([variable, order])]);
    if (!byFunction) return planCalculus(input, label, name, createForm);
    return planCalculus(input, label, name, createForm, (dependentName) =>
      createFunctionOfFunctions(dependentName, byFunction, target.root),
    );
  },
};

const integrate: OperationDefinition = {
  id: 'integrate',
  label: 'Integrate',
  section: 'calculus',
  parameters: [
    createVariableParameter('With respect to'),
    createField('lower', 'From', '', { isOptional: true, rowIndex: 1 }),
    createField('upper', 'To', '', { isOptional: true, rowIndex: 1 }),
  ],
  isApplicable: isCalculusOperand,
  createPlan(input) {
    const { values } = input;
    const name = values.getVariable('variable');
    const variable = createSymbol(name);
    if (values.isBlank('lower') && values.isBlank('upper')) {
      return planCalculus(input, `Integrate with respect to ${name}`, name, (side) =>
        createCall('Integral', [side, variable]),
      );
    }
    const [lower, upper] = [values.getExpression('lower'), values.getExpression('upper')];
    const label = `Integrate from ${name} = ${formatLabelText(lower)} to ${formatLabelText(upper)}`;
    return planCalculus(input, label, name, (side) =>
      createCall('Integral', [side, createTuple([variable, lower, upper])]),
    );
  },
};

const LIMIT_SIDES = [
  { value: 'both', label: 'Both' },
  { value: '-', label: 'Left' },
  { value: '+', label: 'Right' },
];

const limit: OperationDefinition = {
  id: 'limit',
  label: 'Limit',
  section: 'calculus',
  parameters: [
    { ...createVariableParameter('Variable'), rowIndex: 0 },
    createField('point', 'Approaches', '0', { rowIndex: 0 }),
    createField('side', 'Side', 'both', { kind: 'choice', choices: LIMIT_SIDES }),
  ],
  isApplicable: isCalculusOperand,
  createPlan(input) {
    const name = input.values.getVariable('variable');
    const point = input.values.getExpression('point');
    const direction = input.values.getText('side');
    const options: Expression[] =
      direction === 'both'
        ? []
        : [{ kind: 'keyword', name: 'dir', children: [{ kind: 'string', value: direction }] }];
    const superscript = { '-': '⁻', '+': '⁺' }[direction] ?? '';
    const label = `Limit as ${name} → ${formatLabelText(point)}${superscript}`;
    return planCalculus(input, label, name, (side) =>
      createCall('Limit', [side, createSymbol(name), point, ...options]),
    );
  },
};

const series: OperationDefinition = {
  id: 'series',
  label: 'Series',
  section: 'calculus',
  parameters: [
    { ...createVariableParameter('Variable'), rowIndex: 0 },
    createField('point', 'Around', '0', { rowIndex: 0 }),
    createField('order', 'Up to order', '6', { kind: 'integer' }),
  ],
  isApplicable: isCalculusOperand,
  createPlan({ target, values }) {
    const name = values.getVariable('variable');
    const point = values.getExpression('point');
    const order = values.getInteger('order', 1, MAX_ORDER);
    return {
      kind: 'transform',
      transform: 'series',
      label: `Series around ${name} = ${formatLabelText(point)}`,
      selection: getSelection(target),
      claimsEquivalence: false,
      parameters: { variable: createSymbol(name), point, order },
      getSideTask: (side) =>
        listFreeSymbols(side).includes(name) ? { operand: side } : { written: side },
    };
  },
};

function getLikelyIndex(target: OperationTarget): string {
  const operand = getOperand(target);
  const names = listLikelyVariables(operand);
  const hasLetterI = hasNode(operand, (node) => node.kind === 'constant' && node.name === 'i');
  const conventionalName = ['k', 'j', 'n', 'm'].find((name) => names.includes(name));
  return conventionalName ?? (hasLetterI ? 'i' : names[0]) ?? 'k';
}

const sum: OperationDefinition = {
  id: 'sum',
  label: 'Sum',
  section: 'calculus',
  parameters: [
    { ...createVariableParameter('Index'), getInitialValue: getLikelyIndex },
    createField('lower', 'From', '1', { rowIndex: 1 }),
    createField('upper', 'To', '', {
      rowIndex: 1,
      getInitialValue: (target) => createUnusedName(['n', 'N'], [getLikelyIndex(target)]),
    }),
  ],
  isApplicable: isCalculusOperand,
  createPlan(input) {
    const { values } = input;
    const name = values.getText('variable') === 'i' ? 'i' : values.getVariable('variable');
    const [lower, upper] = [values.getExpression('lower'), values.getExpression('upper')];
    const label = `Sum from ${name} = ${formatLabelText(lower)} to ${formatLabelText(upper)}`;
    return planCalculus(input, label, name, (side) =>
      createCall('Sum', [
        bindConstants(side, [name]),
        createTuple([createSymbol(name), lower, upper]),
      ]),
    );
  },
};

export const CALCULUS_OPERATIONS = [differentiate, integrate, limit, series, sum];
