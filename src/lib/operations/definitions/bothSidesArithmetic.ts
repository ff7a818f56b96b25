import { formatLabelText } from '../../edits/labelText';
import { createSumOfTerms, getSignedTerms, type SignedTerm } from '../../edits/operands';
import {
  createCall,
  createProduct,
  createRelation,
  getOppositeSign,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { listFreeSymbols } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { createComparison, getLiteralValue, ZERO } from '../nodes';
import { getOperand, type OperationDefinition, type OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import type { SignDependentPlan, WrittenPlan } from '../plan';
import { listRestrictions } from '../restrictions';
import { writeRealRoots } from '../rootReadings';
import {
  addToSide,
  divideSide,
  isOrdering,
  listSides,
  multiplySide,
  reverseRelationOperator,
  subtractFromSide,
} from '../sides';
import { findSquareCompletingTerm } from '../squareCompletion';
import { listRelations } from '../statements';
import type { ValueSign } from '../transformProtocol';
import { getValueType } from '../valueType';
import { listLikelyVariables } from '../variables';
import {
  getStatement,
  isInArithmeticStatement,
  isInStatement,
  mapRelationSides,
  planRelationStep,
} from './relationStep';

type SideOperation = (side: Expression, value: Expression) => Expression;

function getLeftSide(target: OperationTarget): Expression {
  return listSides(getStatement(target))[0] ?? ZERO;
}

function isConstant(node: Expression, target: OperationTarget): boolean {
  const [variable = ''] = listLikelyVariables(getLeftSide(target));
  return !listFreeSymbols(node).includes(variable);
}

function findConstantTerm(target: OperationTarget, sign: '+' | '-'): Expression | undefined {
  const terms = getSignedTerms(getLeftSide(target));
  return terms.find((term) => term.sign === sign && isConstant(term.term, target))?.term;
}

/** The constant factors of the left side's first term, with its sign. */
function findLeadingCoefficient(target: OperationTarget): Expression | undefined {
  const [firstTerm] = getSignedTerms(getLeftSide(target));
  if (!firstTerm) return undefined;
  const { sign, term } = firstTerm;
  const factors = term.kind === 'product' ? term.children : [];
  const constants = factors.filter((factor) => isConstant(factor, target));
  if (constants.length === 0 && sign === '+') return undefined;
  return createSumOfTerms([{ sign, term: createProduct(constants) }]);
}

function findDenominator(target: OperationTarget): Expression | undefined {
  const terms = listSides(getStatement(target)).flatMap(getSignedTerms);
  const quotient = terms.find(({ term }) => term.kind === 'quotient')?.term;
  return quotient && getChildren(quotient)[1];
}

/** A step with one value, which is prefilled with the selected part or else with `suggestValue`. */
function defineArithmeticStep(
  id: string,
  label: string,
  fieldLabel: string,
  suggestValue: (target: OperationTarget) => Expression | null | undefined,
  createPlan: (target: OperationTarget, value: Expression) => WrittenPlan | SignDependentPlan,
): OperationDefinition {
  function getInitialValue(target: OperationTarget): string {
    const operand = getOperand(target);
    const isPart = !isRelational(operand) && !listSides(target.root).includes(operand);
    const value = isPart ? operand : suggestValue(target);
    return value ? printSource(value) : '';
  }
  return {
    id,
    label,
    section: 'bothSides',
    parameters: [{ name: 'value', label: fieldLabel, kind: 'expression', getInitialValue }],
    isApplicable: isInArithmeticStatement,
    createPlan({ target, values }) {
      const value = values.getExpression('value');
      if (getValueType(value, target.symbols) === 'other') {
        throw new OperationError('Enter a number or an expression', 'value');
      }
      return { ...createPlan(target, value), finiteValue: value };
    },
  };
}

function isMatrix(node: Expression, { symbols }: OperationTarget): boolean {
  return getValueType(node, symbols) === 'matrix';
}

/** A letter may stand for a matrix that is not declared, but a number cannot. */
function checkAddend(target: OperationTarget, addend: Expression): void {
  const terms = [addend, ...listSides(getStatement(target))];
  const isNumber = (term: Expression): boolean =>
    !isMatrix(term, target) && listFreeSymbols(term).length === 0 && getLiteralValue(term) !== 0;
  if (terms.some((term) => isMatrix(term, target)) && terms.some(isNumber)) {
    throw new OperationError('A matrix and a number can’t be added', 'value');
  }
}

function planShift(
  target: OperationTarget,
  label: string,
  value: Expression,
  shiftSide: SideOperation,
): WrittenPlan {
  checkAddend(target, value);
  return planRelationStep(target, label, (relation) => ({
    result: mapRelationSides(relation, (side) => shiftSide(side, value)),
    conditions: listRestrictions(writeRealRoots(value, target.symbols)),
  }));
}

function isNegativeFactor(sign: ValueSign, factor: Expression): boolean {
  if (sign !== 'unknown') return sign === 'negative' || sign === 'nonpositive';
  throw new OperationError(
    `The sign of ${formatLabelText(factor)} is unknown, so the inequality might reverse. ` +
      'Declare the sign of its symbols in Symbols',
    'value',
  );
}

function planScaling(
  target: OperationTarget,
  verb: 'Multiply' | 'Divide',
  factor: Expression,
  scaleSide: SideOperation,
): SignDependentPlan {
  const isMatrixFactor = isMatrix(factor, target);
  const hasOrdering = listRelations(getStatement(target)).some(isOrdering);
  if (isMatrixFactor && hasOrdering) {
    throw new OperationError('Matrices have no order, so an inequality can’t hold one', 'value');
  }
  if (isMatrixFactor && verb === 'Divide') {
    throw new OperationError(
      'Nothing can be divided by a matrix; multiply by its inverse',
      'value',
    );
  }
  const label = `${verb} both sides by ${formatLabelText(factor)}`;
  const isNonzero = createComparison(isMatrixFactor ? createCall('det', [factor]) : factor, '!=');
  const zeroMessage =
    verb === 'Divide' ? 'Division by zero is undefined' : 'Multiplying by zero loses the equation';
  if (getLiteralValue(factor) === 0) throw new OperationError(zeroMessage, 'value');
  return {
    kind: 'signDependent',
    operands: hasOrdering ? [factor] : [],
    createWrittenPlan: (getSign) => ({
      ...planRelationStep(target, label, (relation) => ({
        result: mapRelationSides(
          relation,
          (side) => scaleSide(side, factor),
          isOrdering(relation) && isNegativeFactor(getSign(factor), factor),
        ),
        conditions: [...listRestrictions(writeRealRoots(factor, target.symbols)), isNonzero],
      })),
      contradictionMessage: zeroMessage,
    }),
  };
}

const swapSides: OperationDefinition = {
  id: 'swapSides',
  label: 'Swap sides',
  section: 'type',
  parameters: [],
  isApplicable: isInStatement,
  createPlan: ({ target }) =>
    planRelationStep(target, 'Swap sides', ({ operators, children }) => ({
      result: createRelation(
        operators.map(reverseRelationOperator).reverse(),
        [...children].reverse(),
      ),
    })),
};

function listNonzeroTerms(side: Expression): SignedTerm[] {
  return getLiteralValue(side) === 0 ? [] : getSignedTerms(side);
}

function hasInfiniteTerm(side: Expression): boolean {
  return getSignedTerms(side).some(({ term }) => term.kind === 'constant' && term.name === 'oo');
}

const moveLeft: OperationDefinition = {
  id: 'moveLeft',
  label: 'Move everything to the left',
  section: 'type',
  parameters: [],
  isApplicable: (target) =>
    isInArithmeticStatement(target) &&
    !listSides(getStatement(target)).some(hasInfiniteTerm) &&
    listRelations(getStatement(target)).every(({ children }) => children.length === 2),
  createPlan: ({ target }) =>
    planRelationStep(target, 'Move everything to the left', ({ operators, children }) => {
      const [leftTerms = [], rightTerms = []] = children.map(listNonzeroTerms);
      const movedTerms = rightTerms.map(({ sign, term }) => ({
        sign: getOppositeSign(sign),
        term,
      }));
      const left = createSumOfTerms([...leftTerms, ...movedTerms]);
      return { result: createRelation(operators, [left, ZERO]) };
    }),
};

export const REARRANGING_OPERATIONS = [swapSides, moveLeft];

export const BOTH_SIDES_ARITHMETIC_OPERATIONS = [
  defineArithmeticStep(
    'addToBothSides',
    'Add to both sides',
    'Add',
    (target) => findSquareCompletingTerm(getLeftSide(target)) ?? findConstantTerm(target, '-'),
    (target, value) =>
      planShift(target, `Add ${formatLabelText(value)} to both sides`, value, addToSide),
  ),
  defineArithmeticStep(
    'subtractFromBothSides',
    'Subtract from both sides',
    'Subtract',
    (target) => findConstantTerm(target, '+'),
    (target, value) =>
      planShift(
        target,
        `Subtract ${formatLabelText(value)} from both sides`,
        value,
        subtractFromSide,
      ),
  ),
  defineArithmeticStep(
    'multiplyBothSides',
    'Multiply both sides',
    'Multiply by',
    findDenominator,
    (target, value) => planScaling(target, 'Multiply', value, multiplySide),
  ),
  defineArithmeticStep(
    'divideBothSides',
    'Divide both sides',
    'Divide by',
    findLeadingCoefficient,
    (target, value) => planScaling(target, 'Divide', value, divideSide),
  ),
];
