import { createSumOfTerms, getSignedTerms, isSingleTermSum } from '../../edits/operands';
import {
  createApproximation,
  createConstant,
  createNumber,
  createProduct,
  createQuotient,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { mapChildren } from '../../expression/path';
import { addDegreeSigns, hasSymbolicAngle, isAngle } from '../angles';
import {
  DEFAULT_DIGIT_COUNT,
  getKnownDigitCount,
  markApproximations,
  MAX_DIGIT_COUNT,
  STORED_DIGIT_COUNT,
} from '../approximations';
import { getLiteralValue } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import type { TransformPlan } from '../plan';
import { listSides, mapSides } from '../sides';
import { followWrittenOrder } from '../writtenOrder';

/** The number of degrees in each term of `angle`. */
function countDegrees(angle: Expression): Expression {
  return createSumOfTerms(
    getSignedTerms(angle).map(({ sign, term }) => ({
      sign,
      term: createQuotient(createProduct([createNumber(180), term]), createConstant('pi')),
    })),
  );
}

/** In a session in degrees, the value of an angle is a number of degrees. */
function planNumericValue(
  target: OperationTarget,
  label: string,
  digitCount: number,
): TransformPlan {
  const selection = getSelection(target);
  const operand = getOperand(target);
  const isInDegrees = (side: Expression): boolean =>
    target.angleUnit === 'degrees' && isAngle(side) && !hasSymbolicAngle(side);
  const areInDegrees = listSides(operand).map(isInDegrees);
  const shownCount = Math.min(digitCount, getKnownDigitCount(operand));
  return {
    kind: 'transform',
    transform: 'numericValue',
    label,
    selection,
    claimsEquivalence: false,
    parameters: shownCount > STORED_DIGIT_COUNT ? { digit_count: createNumber(shownCount) } : {},
    note: shownCount < digitCount ? `Only ${shownCount} digits of this value are known` : undefined,
    getSideTask: (side) => ({ operand: isInDegrees(side) ? countDegrees(side) : side }),
    formatResult(result) {
      const signed = mapSides(result, (side, index) =>
        areInDegrees[index % areInDegrees.length] && !isAngle(side) ? addDegreeSigns(side) : side,
      );
      const ordered = followWrittenOrder(signed, operand, target.symbols);
      return markApproximations(ordered, operand, shownCount);
    },
  };
}

/** Numeric value leaves a whole number exact, but 123456 to two significant digits is 1.2 × 10⁵. */
function roundInteger(side: Expression, digitCount: number): Expression {
  if (isSingleTermSum(side) || side.kind === 'quantity')
    return mapChildren(side, (term) => roundInteger(term, digitCount));
  const isLong = side.kind === 'number' && side.text.replace(/0+$/, '').length > digitCount;
  return isLong && /^\d+$/.test(side.text) ? createApproximation(side.text, digitCount) : side;
}

const numericValue: OperationDefinition = {
  id: 'numericValue',
  label: 'Numeric value',
  section: 'rewrite',
  parameters: [],
  isApplicable: () => true,
  createPlan: ({ target }) => planNumericValue(target, 'Numeric value', DEFAULT_DIGIT_COUNT),
};

const significantDigits: OperationDefinition = {
  ...numericValue,
  id: 'significantDigits',
  label: 'Significant digits',
  parameters: [
    { name: 'digits', label: 'Significant digits', kind: 'integer', getInitialValue: () => '3' },
  ],
  createPlan({ target, values }) {
    const digitCount = getLiteralValue(values.getInteger('digits', 1, MAX_DIGIT_COUNT)) ?? 1;
    const label = `Numeric value to ${digitCount} significant ${digitCount === 1 ? 'digit' : 'digits'}`;
    const plan = planNumericValue(target, label, digitCount);
    return {
      ...plan,
      formatResult: (result) =>
        mapSides(plan.formatResult?.(result) ?? result, (side) => roundInteger(side, digitCount)),
    };
  },
};

export const NUMERIC_OPERATIONS = [numericValue, significantDigits];
