import { createCall, createConstant, createNumber, createPower } from '../../expression/builders';
import type { Expression, RelationNode } from '../../expression/expression';
import { parseSource } from '../../expression/parseSource';
import { hasNode } from '../../expression/path';
import { createComparison, getLiteralValue, hasCallOf, isCallOf, removeGroups } from '../nodes';
import type { OperationDefinition, OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import { listOwnRestrictions } from '../restrictions';
import { isOrdering } from '../sides';
import {
  getStatement,
  isInScalarStatement,
  mapRelationSides,
  planRelationStep,
  type RelationStep,
} from './relationStep';

interface ApplicableFunction {
  readonly value: string;
  readonly label: string;
  apply(side: Expression): Expression;
  readonly isDecreasing?: boolean;
  /** The interval on which a periodic function is one-to-one: the range of its inverse. */
  readonly principalInterval?: readonly [lower: string, upper: string];
}

const TEN = createNumber(10);

function defineCall(name: string, options: Partial<ApplicableFunction> = {}): ApplicableFunction {
  return { value: name, label: name, apply: (side) => createCall(name, [side]), ...options };
}

const FUNCTIONS: readonly ApplicableFunction[] = [
  defineCall('log', { label: 'ln' }),
  { value: 'exp', label: 'exp', apply: (side) => createPower(createConstant('e'), side) },
  { value: 'log10', label: 'log₁₀', apply: (side) => createCall('log', [side, TEN]) },
  { value: 'exp10', label: '10ˣ', apply: (side) => createPower(TEN, side) },
  defineCall('cbrt', { label: '∛' }),
  defineCall('sin', { principalInterval: ['-pi/2', 'pi/2'] }),
  defineCall('cos', { principalInterval: ['0', 'pi'], isDecreasing: true }),
  defineCall('tan', { principalInterval: ['-pi/2', 'pi/2'] }),
  defineCall('asin', { label: 'arcsin' }),
  defineCall('acos', { label: 'arccos', isDecreasing: true }),
  defineCall('atan', { label: 'arctan' }),
];

function listSideConditions(side: Expression, definition: ApplicableFunction): Expression[] {
  const restrictions = listOwnRestrictions(definition.apply(side));
  const interval = definition.principalInterval;
  if (!interval) return restrictions;
  if (isCallOf(side, [`a${definition.value}`])) return [];
  return [
    ...restrictions,
    createComparison(side, '>=', parseSource(interval[0])),
    createComparison(side, '<=', parseSource(interval[1])),
  ];
}

function applyToRelation(relation: RelationNode, definition: ApplicableFunction): RelationStep {
  const isReversed = isOrdering(relation) && definition.isDecreasing;
  return {
    result: mapRelationSides(relation, (side) => definition.apply(removeGroups(side)), isReversed),
    conditions: relation.children.flatMap((side) =>
      listSideConditions(removeGroups(side), definition),
    ),
  };
}

/** The function that undoes one in the statement, or the logarithm. */
function suggestFunction(target: OperationTarget): string {
  const isCommonLogarithm = (node: Expression): boolean =>
    node.kind === 'call' &&
    node.name === 'log' &&
    node.children.slice(1).some((base) => getLiteralValue(base) === 10);
  if (hasNode(getStatement(target), isCommonLogarithm)) return 'exp10';
  const inverses = { log: 'exp', asin: 'sin', acos: 'cos', atan: 'tan' };
  const entry = Object.entries(inverses).find(([name]) => hasCallOf(getStatement(target), [name]));
  return entry?.[1] ?? 'log';
}

export const applyToBothSides: OperationDefinition = {
  id: 'applyToBothSides',
  label: 'Apply a function to both sides',
  section: 'bothSides',
  parameters: [
    {
      name: 'function',
      label: 'Function',
      kind: 'choice',
      choices: FUNCTIONS,
      getInitialValue: suggestFunction,
    },
  ],
  isApplicable: isInScalarStatement,
  createPlan({ target, values }) {
    const definition = FUNCTIONS.find(({ value }) => value === values.getText('function'));
    if (!definition) throw new OperationError('Choose a function', 'function');
    const { label, principalInterval } = definition;
    return {
      ...planRelationStep(target, `Apply ${label} to both sides`, (relation) =>
        applyToRelation(relation, definition),
      ),
      contradictionMessage: principalInterval
        ? `A side is outside the interval where ${label} can be undone, so this step would add solutions`
        : `${label} is undefined for one of the sides`,
    };
  },
};
