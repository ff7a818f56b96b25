import { formatLabelText } from '../../edits/labelText';
import { isSingleTermSum } from '../../edits/operands';
import {
  createCall,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../expression/builders';
import type { Expression, RelationNode } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { hasPlusMinus } from '../../expression/plusMinus';
import { listFreeSymbols } from '../../expression/symbols';
import { createComparison, getLiteralValue, removeGroups } from '../nodes';
import type { OperationDefinition, OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import type { SignDependentPlan, WrittenPlan } from '../plan';
import { createRealPower, findOddFraction } from '../rootReadings';
import { isOrdering, listSides } from '../sides';
import { isEquation, listRelations } from '../statements';
import type { ValueSign } from '../transformProtocol';
import { getValueType } from '../valueType';
import {
  getStatement,
  hasNoncommutativeSide,
  isInArithmeticStatement,
  isInScalarStatement,
  mapRelationSides,
  planRelationStep,
  type RelationStep,
} from './relationStep';

type SignLookup = (operand: Expression) => ValueSign;

const NONNEGATIVE_SIGNS: readonly ValueSign[] = ['positive', 'zero', 'nonnegative'];
const NONPOSITIVE_SIGNS: readonly ValueSign[] = ['negative', 'zero', 'nonpositive'];

const UNKNOWN_SIGNS_MESSAGE =
  'This keeps an inequality true only if the signs of both sides are known and the same';

function planWithSideSigns(
  target: OperationTarget,
  label: string,
  sides: readonly Expression[],
  rewriteRelation: (relation: RelationNode, getSign: SignLookup) => RelationStep,
): SignDependentPlan {
  return {
    kind: 'signDependent',
    operands: sides,
    createWrittenPlan: (getSign) => ({
      ...planRelationStep(target, label, (relation) => rewriteRelation(relation, getSign)),
      contradictionMessage: 'With the signs that these sides have, this step would be false',
    }),
  };
}

function hasSigns(
  { children }: RelationNode,
  getSign: SignLookup,
  signs: readonly ValueSign[],
): boolean {
  return children.every((side) => signs.includes(getSign(side)));
}

/** Equal even powers imply equal sides only if the sides have the same sign. */
function listSameSignConditions({ children }: RelationNode, getSign: SignLookup): Expression[] {
  // In `x = ±a`, the ± already covers both signs.
  const signedSides = children.filter(hasPlusMinus);
  const coversBothSigns = (side: Expression): boolean =>
    isSingleTermSum(side) && !getChildren(side).some(hasPlusMinus);
  if (signedSides.length === 1 && signedSides.every(coversBothSigns)) return [];
  if (children.some((side) => getSign(side) === 'zero')) return [];
  for (const [signs, operator] of [
    [NONNEGATIVE_SIGNS, '>='],
    [NONPOSITIVE_SIGNS, '<='],
  ] as const) {
    const otherSides = children.filter((side) => !signs.includes(getSign(side)));
    if (otherSides.length < children.length) {
      return otherSides.map((side) => createComparison(side, operator));
    }
  }
  return children
    .slice(1)
    .map((side, index) => createComparison(createProduct([children[index] ?? side, side]), '>='));
}

function raiseRelation(
  relation: RelationNode,
  exponent: Expression,
  value: number,
  getSign: SignLookup,
): RelationStep {
  // With a real root, a power is odd or even as its numerator is.
  const fraction = findOddFraction(exponent);
  const numerator = fraction?.numerator ?? value;
  const isOdd = Math.abs(numerator % 2) === 1;
  const isEven = numerator % 2 === 0;
  const needsRealRoot = fraction && !hasSigns(relation, getSign, NONNEGATIVE_SIGNS);
  const raiseSide = (side: Expression): Expression =>
    needsRealRoot ? createRealPower(side, fraction) : createPower(side, exponent);
  const nonzeroConditions =
    value < 0 ? relation.children.map((side) => createComparison(side, '!=')) : [];

  if (!isOrdering(relation)) {
    const signConditions = isEven
      ? listSameSignConditions(relation, getSign)
      : relation.children.flatMap((side) => (isOdd ? [] : [createComparison(side, '>=')]));
    const conditions = [...signConditions, ...nonzeroConditions];
    return { result: mapRelationSides(relation, raiseSide), conditions };
  }
  const isIncreasingEverywhere = isOdd && value > 0;
  const isNonnegative = hasSigns(relation, getSign, NONNEGATIVE_SIGNS);
  const isNonpositive = (isOdd || isEven) && hasSigns(relation, getSign, NONPOSITIVE_SIGNS);
  if (!isIncreasingEverywhere && !isNonnegative && !isNonpositive) {
    throw new OperationError(UNKNOWN_SIGNS_MESSAGE);
  }
  const isReversed = isEven && !isNonnegative ? value > 0 : value < 0;
  return {
    result: mapRelationSides(relation, raiseSide, isReversed),
    conditions: nonzeroConditions,
  };
}

/** Different matrices can have equal powers, so only the inverse gives an equivalent equation. */
function planMatrixPower(
  target: OperationTarget,
  label: string,
  exponent: Expression,
  value: number,
): WrittenPlan {
  if (!Number.isInteger(value)) {
    throw new OperationError('A matrix can have many roots, so enter a whole number', 'exponent');
  }
  const isReversible = Math.abs(value) === 1;
  const plan = planRelationStep(target, label, (relation) => {
    if (!isEquation(relation)) {
      throw new OperationError('For matrices, this keeps only an equation true');
    }
    const matrices = relation.children.filter(
      (side) => getValueType(side, target.symbols) === 'matrix',
    );
    return {
      result: mapRelationSides(relation, (side) => createPower(side, exponent)),
      conditions:
        value < 0 ? matrices.map((side) => createComparison(createCall('det', [side]), '!=')) : [],
    };
  });
  return {
    ...plan,
    claimsEquivalence: isReversible,
    note: isReversible ? undefined : 'This can add solutions, so check them in the original',
    contradictionMessage: 'A side has no inverse, because its determinant is 0',
  };
}

const raiseBothSides: OperationDefinition = {
  id: 'raiseBothSides',
  label: 'Raise both sides to a power',
  section: 'bothSides',
  parameters: [
    { name: 'exponent', label: 'Power', kind: 'expression', getInitialValue: () => '2' },
  ],
  isApplicable: isInArithmeticStatement,
  createPlan({ target, values }) {
    const exponent = values.getExpression('exponent');
    const value = getLiteralValue(exponent);
    if (!value || !Number.isFinite(value)) {
      throw new OperationError('Enter a number other than 0', 'exponent');
    }
    const label =
      value === 2
        ? 'Square both sides'
        : `Raise both sides to the power ${formatLabelText(exponent)}`;
    if (hasNoncommutativeSide(target)) return planMatrixPower(target, label, exponent, value);
    return planWithSideSigns(target, label, listSides(getStatement(target)), (relation, getSign) =>
      raiseRelation(relation, exponent, value, getSign),
    );
  },
};

function findWrittenBase(node: Expression): Expression | null {
  if (node.kind === 'number') {
    const root = Math.sqrt(Number(node.text));
    return /^\d{1,15}$/.test(node.text) && Number.isInteger(root) ? createNumber(root) : null;
  }
  if (node.kind === 'power') {
    const exponent = getLiteralValue(node.children[1]);
    if (exponent === null || exponent <= 0 || exponent % 2 !== 0) return null;
    const base = removeGroups(node.children[0]);
    return exponent === 2 ? base : createPower(base, createNumber(exponent / 2));
  }
  if (node.kind !== 'group' && node.kind !== 'product' && node.kind !== 'quotient') return null;
  const bases = getChildren(node).map(findWrittenBase);
  if (!bases.every((base) => base !== null)) return null;
  const [numerator, denominator] = bases;
  const isQuotient = node.kind === 'quotient' && numerator && denominator;
  return isQuotient ? createQuotient(numerator, denominator) : createProduct(bases);
}

/** The expression that `side` is visibly the square of: `2*x` for `4*x**2`. Null for a number. */
export function findSquaredBase(side: Expression): Expression | null {
  return listFreeSymbols(side).length > 0 ? findWrittenBase(side) : null;
}

function createSquareRoot(side: Expression): Expression {
  return createCall('sqrt', [removeGroups(side)]);
}

function takeSquareRoot(
  relation: RelationNode,
  getSign: SignLookup,
  root: Expression,
): RelationStep {
  const [left, right] = relation.children;
  const isSingleEquation = relation.operators.join() === '=';
  const [leftBase, rightBase] = relation.children.map(findSquaredBase);
  if (isSingleEquation && left && right && (leftBase || rightBase)) {
    const fixedSide = leftBase ?? rightBase ?? left;
    const magnitude = leftBase ? (rightBase ?? createSquareRoot(right)) : createSquareRoot(left);
    // A second ± would be correlated with the first, and lose two of the four combinations.
    if (!hasPlusMinus(root) && listRelations(root).length === 1) {
      return { result: createComparison(fixedSide, '=', createSum(['±'], [magnitude])) };
    }
    const children = [magnitude, createNegation(magnitude)].map((side) =>
      createComparison(fixedSide, '=', side),
    );
    return { result: { kind: 'disjunction', children } };
  }
  if (isOrdering(relation) && !hasSigns(relation, getSign, NONNEGATIVE_SIGNS)) {
    throw new OperationError('This keeps an inequality true only if neither side can be negative');
  }
  const result = mapRelationSides(relation, (side) => {
    const base = findSquaredBase(side);
    return base ? createCall('Abs', [base]) : createSquareRoot(side);
  });
  const sides = isSingleEquation ? relation.children.slice(-1) : relation.children;
  return { result, conditions: sides.map((side) => createComparison(side, '>=')) };
}

const squareRootOfBothSides: OperationDefinition = {
  id: 'squareRootOfBothSides',
  label: 'Square root of both sides',
  section: 'bothSides',
  parameters: [],
  isApplicable: isInScalarStatement,
  createPlan({ target }) {
    const sides = listRelations(getStatement(target)).filter(isOrdering).flatMap(listSides);
    return planWithSideSigns(target, 'Square root of both sides', sides, (relation, getSign) =>
      takeSquareRoot(relation, getSign, target.root),
    );
  },
};

export const BOTH_SIDES_POWER_OPERATIONS = [raiseBothSides, squareRootOfBothSides];
