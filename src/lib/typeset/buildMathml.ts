import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';
import { formatApproximation } from '../expression/rounding';
import { isRelational } from '../expression/validation';
import { createText, withPath, type MathmlNode } from './mathml';
import { buildOperand, isConstant, type Notation, type Operand } from './notation';
import { buildGroup, buildSequence } from './notations/brackets';
import { buildCall, buildKeyword, buildUndefinedCall } from './notations/call';
import { buildConstant, buildPlaceholder, buildString } from './notations/constant';
import { buildQuotient } from './notations/fraction';
import { buildArray, buildIndex, buildMatrix, buildTranspose } from './notations/matrix';
import { buildSymbol } from './notations/name';
import { buildMixedNumber, buildNumber, buildRepeatingDecimal } from './notations/number';
import { buildPower } from './notations/power';
import { buildDependentVariable, buildPrimedCall, buildPrimedGroup } from './notations/prime';
import { buildProduct } from './notations/product';
import { buildQuantity } from './notations/quantity';
import {
  buildDefinition,
  buildDisjunction,
  buildRelation,
  buildSystem,
  buildValue,
} from './notations/relation';
import { buildDegrees, buildPercent } from './notations/scaled';
import { buildSum } from './notations/sum';
import { buildTypedRow, buildTypedSign } from './notations/typedRow';
import { buildNabla } from './notations/vector';

/** Returns a notation to use in place of the operand's own, or null to keep that one. */
export type NotationOverride = (operand: Operand) => Notation | null;

/** Builds the textbook notation of `expression`, with each element marked by its node's path. */
export function buildMathml(expression: Expression, override?: NotationOverride): MathmlNode {
  const root = createOperand(expression, '', override);
  if (isConstant(root, 'EmptySet')) return withPath(createText('no solution'), root.path);
  const isStatement = isRelational(expression) || expression.kind === 'definition';
  return isStatement ? buildOperand(root) : buildValue(root);
}

function createOperand(expression: Expression, path: Path, override?: NotationOverride): Operand {
  const operand: Operand = {
    expression,
    path,
    children: getChildren(expression).map((child, index) =>
      createOperand(child, getChildPath(path, index), override),
    ),
    buildNotation: () => override?.(operand) ?? buildNotation(operand),
  };
  return operand;
}

function buildNotation(operand: Operand): Notation {
  const { expression } = operand;
  switch (expression.kind) {
    case 'number':
      return buildNumber(expression.text);
    case 'mixedNumber':
      return buildMixedNumber(expression);
    case 'repeatingDecimal':
      return buildRepeatingDecimal(expression);
    case 'approximation':
      return buildNumber(formatApproximation(expression));
    case 'dependentVariable':
      return buildDependentVariable(expression);
    case 'symbol':
      return buildSymbol(expression.name);
    case 'constant':
      return buildConstant(expression.name);
    case 'placeholder':
      return buildPlaceholder();
    case 'string':
      return buildString(expression.value);
    case 'group':
      return buildGroup(operand);
    case 'sum':
      return buildSum(operand, expression.signs);
    case 'product':
      return buildProduct(operand);
    case 'quotient':
      return buildQuotient(operand);
    case 'power':
      return buildPower(operand);
    case 'relation':
      return buildRelation(operand, expression.operators);
    case 'disjunction':
      return buildDisjunction(operand);
    case 'system':
      return buildSystem(operand);
    case 'definition':
      return buildDefinition(operand);
    case 'call':
      return buildCall(operand, expression.name);
    case 'undefinedCall':
      return buildUndefinedCall(operand, expression.name);
    case 'keyword':
      return buildKeyword(operand, expression.name);
    case 'tuple':
    case 'list':
      return buildSequence(operand, expression.kind);
    case 'matrix':
      return buildMatrix(operand, expression.columnCount);
    case 'array':
      return buildArray(operand, expression.shape);
    case 'transpose':
      return buildTranspose(operand);
    case 'index':
      return buildIndex(operand);
    case 'typedRow':
      return buildTypedRow(operand);
    case 'typedSign':
      return buildTypedSign(expression.text);
    case 'degrees':
      return buildDegrees(operand);
    case 'percent':
      return buildPercent(operand);
    case 'quantity':
      return buildQuantity(operand, expression.unit);
    case 'primedCall':
      return buildPrimedCall(operand, expression);
    case 'nabla':
      return buildNabla(operand, expression.operator);
    case 'primedGroup':
      return buildPrimedGroup(operand, expression.order);
  }
}
