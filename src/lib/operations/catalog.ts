import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasNode } from '../expression/path';
import { isRelational } from '../expression/validation';
import { BAR_OPERATIONS } from './definitions/augmentedBar';
import {
  BOTH_SIDES_ARITHMETIC_OPERATIONS,
  REARRANGING_OPERATIONS,
} from './definitions/bothSidesArithmetic';
import { applyToBothSides } from './definitions/bothSidesFunction';
import { BOTH_SIDES_POWER_OPERATIONS } from './definitions/bothSidesPowers';
import { CALCULUS_OPERATIONS } from './definitions/calculus';
import { convertUnit } from './definitions/convertUnit';
import { EARLIER_LINE_OPERATIONS } from './definitions/earlierLines';
import { eulerLagrange } from './definitions/eulerLagrange';
import { INTEGRAL_TRANSFORM_OPERATIONS } from './definitions/integralTransforms';
import { INTEGRAL_OPERATIONS } from './definitions/integrals';
import { renameOperation } from './definitions/rename';
import { REWRITE_OPERATIONS } from './definitions/rewrites';
import { ROW_OPERATIONS } from './definitions/rowOperations';
import { isolate, solve } from './definitions/solving';
import { substituteOperation } from './definitions/substitute';
import { SYSTEM_OPERATIONS } from './definitions/systems';
import {
  ARRAY_OPERATIONS,
  MATRIX_OPERATIONS,
  NUMBER_OPERATIONS,
} from './definitions/typeOperations';
import { SCALAR_FIELD_OPERATIONS, VECTOR_FIELD_OPERATIONS } from './definitions/vectorCalculus';
import { removeGroups } from './nodes';
import { getOperand, type OperationDefinition, type OperationTarget } from './operation';
import { listRelations } from './statements';
import { getValueType } from './valueType';

export type TypeMenuKind =
  | 'matrix'
  | 'array'
  | 'integral'
  | 'sum'
  | 'derivative'
  | 'limit'
  | 'equation'
  | 'inequality'
  | 'generic';

interface TypeMenu {
  readonly kind: TypeMenuKind;
  readonly title: string;
  readonly operations: readonly OperationDefinition[];
}

const TRANSFORMS = [
  convertUnit,
  ...REWRITE_OPERATIONS,
  ...CALCULUS_OPERATIONS,
  solve,
  substituteOperation,
  renameOperation,
  ...INTEGRAL_TRANSFORM_OPERATIONS,
];

const BOTH_SIDES_OPERATIONS = [
  ...BOTH_SIDES_ARITHMETIC_OPERATIONS,
  ...BOTH_SIDES_POWER_OPERATIONS,
  applyToBothSides,
];

export const OPERATIONS: readonly OperationDefinition[] = [
  ...TRANSFORMS,
  ...MATRIX_OPERATIONS,
  ...SCALAR_FIELD_OPERATIONS,
  ...VECTOR_FIELD_OPERATIONS,
  ...ARRAY_OPERATIONS,
  ...INTEGRAL_OPERATIONS,
  ...NUMBER_OPERATIONS,
  ...SYSTEM_OPERATIONS,
  ...EARLIER_LINE_OPERATIONS,
  ...ROW_OPERATIONS,
  ...BAR_OPERATIONS,
  ...REARRANGING_OPERATIONS,
  ...BOTH_SIDES_OPERATIONS,
  isolate,
  eulerLagrange,
];

export function getOperation(id: string): OperationDefinition {
  const operation = OPERATIONS.find((candidate) => candidate.id === id);
  if (!operation) throw new RangeError(`getOperation: no operation has the id "${id}"`);
  return operation;
}

const EVALUATIONS = ['convertUnit', 'evaluate', 'numericValue', 'significantDigits'].map(
  getOperation,
);
const RELATION_OPERATIONS = [
  solve,
  ...SYSTEM_OPERATIONS,
  ...EARLIER_LINE_OPERATIONS,
  convertUnit,
  ...REARRANGING_OPERATIONS,
  ...BOTH_SIDES_OPERATIONS,
];

const MATRIX_MENU = [...MATRIX_OPERATIONS, ...ROW_OPERATIONS, ...BAR_OPERATIONS];

const TYPE_MENUS: Record<TypeMenuKind, Omit<TypeMenu, 'kind'>> = {
  matrix: { title: 'Matrix', operations: [...VECTOR_FIELD_OPERATIONS, ...MATRIX_MENU] },
  array: { title: 'Array', operations: ARRAY_OPERATIONS },
  integral: { title: 'Integral', operations: [...EVALUATIONS, ...INTEGRAL_OPERATIONS] },
  sum: { title: 'Sum', operations: EVALUATIONS },
  derivative: { title: 'Derivative', operations: EVALUATIONS },
  limit: { title: 'Limit', operations: EVALUATIONS },
  equation: {
    title: 'Equation',
    operations: [...MATRIX_MENU, eulerLagrange, ...RELATION_OPERATIONS],
  },
  inequality: { title: 'Inequality', operations: RELATION_OPERATIONS },
  generic: {
    title: 'Expression',
    operations: [
      ...NUMBER_OPERATIONS,
      ...ROW_OPERATIONS,
      ...['simplify', 'expand', 'factor'].map(getOperation),
      ...EVALUATIONS,
      isolate,
      ...BOTH_SIDES_OPERATIONS,
      eulerLagrange,
      ...SCALAR_FIELD_OPERATIONS,
    ],
  },
};

const CALL_KINDS = new Map<string, TypeMenuKind>([
  ['Integral', 'integral'],
  ['integrate', 'integral'],
  ['Sum', 'sum'],
  ['summation', 'sum'],
  ['Product', 'sum'],
  ['product', 'sum'],
  ['Derivative', 'derivative'],
  ['diff', 'derivative'],
  ['Limit', 'limit'],
  ['limit', 'limit'],
]);

function getMenuKind(operand: Expression, target: OperationTarget): TypeMenuKind {
  if (isRelational(operand)) {
    const operators = listRelations(operand).flatMap((relation) => relation.operators);
    return operators.every((operator) => operator === '=') ? 'equation' : 'inequality';
  }
  if (operand.kind === 'nabla') return 'derivative';
  const callKind = operand.kind === 'call' ? CALL_KINDS.get(operand.name) : undefined;
  const valueType = getValueType(operand, target.symbols);
  return callKind ?? (valueType === 'matrix' || valueType === 'array' ? valueType : 'generic');
}

/** The operations of the Transform sheet that can apply to `target`. */
export function listTransforms(target: OperationTarget): OperationDefinition[] {
  // The derivative of a number is still in Search. The i of a sum's term is a constant until then.
  const hasLetter = hasNode(
    expandNotation(getOperand(target)),
    (node) =>
      node.kind === 'symbol' ||
      node.kind === 'placeholder' ||
      (node.kind === 'constant' && node.name === 'i'),
  );
  return TRANSFORMS.filter(
    (operation) =>
      operation.isApplicable(target) && (hasLetter || !CALCULUS_OPERATIONS.includes(operation)),
  );
}

/** What the toolbar shows after every edit. It tests no operation. */
export function getTypeMenuHeading(target: OperationTarget): Omit<TypeMenu, 'operations'> {
  const kind = getMenuKind(removeGroups(getOperand(target)), target);
  return { kind, title: TYPE_MENUS[kind].title };
}

export function getTypeMenu(target: OperationTarget): TypeMenu {
  const heading = getTypeMenuHeading(target);
  const { operations } = TYPE_MENUS[heading.kind];
  return { ...heading, operations: operations.filter((item) => item.isApplicable(target)) };
}
