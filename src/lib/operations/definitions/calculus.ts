import { formatLabelText } from '../../edits/labelText';
import { createCall, createSymbol, createTuple } from '../../expression/builders';
import { bindConstants } from '../../expression/binders';
import type { Expression } from '../../expression/expression';
import { hasNode } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { getLiteralValue } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationInput,
  type OperationTarget,
} from '../operation';
import type { ParameterDefinition } from '../parameters';
import type { OperationPlan } from '../plan';
import { listSides, mapSides } from '../sides';
import { listRelations } from '../statements';
import { substituteExpression } from '../substitution';
import { getValueType } from '../valueType';
import { createUnusedName, createVariableParameter, listLikelyVariables } from '../variables';

const MAX_ORDER = 100;
const CONSTANT_NAMES = ['a', 'b', 'c', 'k', 'C'];
const CUSTOMARY_DEPENDENT_NAMES: ReadonlyMap<string, string[]> = new Map([
  ['x', ['y']],
  ['t', ['x', 'y', 'z']],
]);

function createField(
  name: string,
  label: string,
  initialValue: string,
  options: Partial<ParameterDefinition> = {},
): ParameterDefinition {
  return { name, label, kind: 'expression', getInitialValue: () => initialValue, ...options };
}

/** Calculus applies to a quantity, or to both sides of an equation. It does not keep an ordering. */
function isQuantityOrEquation(target: OperationTarget): boolean {
  const operand = getOperand(target);
  return (
    listRelations(operand).every(({ operators }) => operators.every((sign) => sign === '=')) &&
    listSides(operand).every((side) => getValueType(side, target.symbols) !== 'other')
  );
}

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

/** Wraps each side with `createForm`, and evaluates the result unless Unevaluated is on. */
function planCalculus(
  { target, evaluate }: OperationInput,
  label: string,
  variable: string,
  createForm: (side: Expression) => Expression,
): OperationPlan {
  const operand = getOperand(target);
  const dependentNames = listDependentNames(operand, variable);
  const createSideForm = (side: Expression): Expression =>
    createForm(
      dependentNames.reduce(
        (node, name) =>
          substituteExpression(node, createSymbol(name), {
            kind: 'undefinedCall',
            name,
            children: [createSymbol(variable)],
          }),
        side,
      ),
    );
  const constantNames = listFreeSymbols(operand).filter(
    (name) => name !== variable && !dependentNames.includes(name),
  );
  const hasConstants = isRelational(operand) && constantNames.length > 0;
  const description = {
    label,
    selection: getSelection(target),
    claimsEquivalence: false,
    note: hasConstants ? `Held constant: ${constantNames.join(', ')}` : undefined,
  };
  if (!evaluate) {
    const replacement = mapSides(operand, createSideForm);
    return { ...description, kind: 'written', replacement, isUnevaluated: true };
  }
  return {
    ...description,
    kind: 'transform',
    transform: 'evaluate',
    getSideTask(side) {
      const form = createSideForm(side);
      const isUnknownFunction = side.kind === 'symbol' && dependentNames.includes(side.name);
      return isUnknownFunction ? { written: form } : { operand: form };
    },
  };
}

const differentiate: OperationDefinition = {
  id: 'differentiate',
  label: 'Differentiate',
  section: 'calculus',
  parameters: [
    createVariableParameter('With respect to'),
    createField('order', 'Order', '1', { kind: 'integer' }),
  ],
  isApplicable: isQuantityOrEquation,
  createPlan(input) {
    const name = input.values.getVariable('variable');
    const order = input.values.getInteger('order', 1, MAX_ORDER);
    const variable = createSymbol(name);
    const isFirstOrder = getLiteralValue(order) === 1;
    const repetition = isFirstOrder ? '' : ` ${formatLabelText(order)} times`;
    return planCalculus(input, `Differentiate${repetition} with respect to ${name}`, name, (side) =>
      createCall('Derivative', [side, isFirstOrder ? variable : createTuple([variable, order])]),
    );
  },
};

const integrate: OperationDefinition = {
  id: 'integrate',
  label: 'Integrate',
  section: 'calculus',
  parameters: [
    createVariableParameter('With respect to'),
    createField('lower', 'From', '', { isOptional: true }),
    createField('upper', 'To', '', { isOptional: true }),
  ],
  isApplicable: isQuantityOrEquation,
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
    createVariableParameter('Variable'),
    createField('point', 'Approaches', '0'),
    createField('side', 'Side', 'both', { kind: 'choice', choices: LIMIT_SIDES }),
  ],
  isApplicable: isQuantityOrEquation,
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
    createVariableParameter('Variable'),
    createField('point', 'Around', '0'),
    createField('order', 'Up to order', '6', { kind: 'integer' }),
  ],
  isApplicable: isQuantityOrEquation,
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
    createField('lower', 'From', '1'),
    createField('upper', 'To', '', {
      getInitialValue: (target) => createUnusedName(['n', 'N'], [getLikelyIndex(target)]),
    }),
  ],
  isApplicable: isQuantityOrEquation,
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
