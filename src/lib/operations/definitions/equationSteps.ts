/** The steps that change one equation by means of another, wherever that other one stands. */
import { areExpressionsEqual } from '../../expression/equality';
import { createProduct } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren, getNode, hasNode, type Path } from '../../expression/path';
import { hasPlusMinus } from '../../expression/plusMinus';
import { printSource } from '../../expression/printSource';
import { listFreeSymbols } from '../../expression/symbols';
import { isDerivativeByFunction, listFunctionVariables } from '../functionVariables';
import {
  addMultiple,
  divideLiterals,
  findCoefficient,
  formatCombination,
  negateFactor,
  printRatio,
  readFactor,
} from '../linearCombination';
import { createComparison, getLiteralValue, ZERO } from '../nodes';
import type { OperationInput, OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition } from '../parameters';
import type { TransformPlan, WrittenPlan } from '../plan';
import { listRestrictions } from '../restrictions';
import { addToSide, multiplySide } from '../sides';
import { isEquation } from '../statements';
import { substituteExpression } from '../substitution';
import { isNoncommutative } from '../valueType';
import { listLikelyVariables } from '../variables';
import { followWrittenOrder } from '../writtenOrder';

export interface EquationPair {
  /** The path of the equation that changes. */
  readonly path: Path;
  /** What the label calls that equation, in lower case. */
  readonly name: string;
  readonly other: Expression;
  readonly otherName: string;
}

/** Whether `node` equates two scalars, and has no ±. */
export function isPlainEquation(node: Expression, { symbols }: OperationTarget): boolean {
  const sides = getChildren(node);
  return (
    isEquation(node) &&
    sides.length === 2 &&
    !hasPlusMinus(node) &&
    !sides.some((side) => isNoncommutative(side, symbols))
  );
}

/** Whether one side of `equation` is a lone letter that occurs in `other`. */
export function isSolvedForUnknownOf(equation: Expression, other: Expression): boolean {
  const names = listFreeSymbols(other);
  return getChildren(equation).some((side) => side.kind === 'symbol' && names.includes(side.name));
}

/** `equation` with one side of `other` in place of its other side. Null if neither occurs. */
function substituteEquation(equation: Expression, other: Expression): Expression | null {
  const [left = ZERO, right = ZERO] = getChildren(other);
  const isNameOnRight = right.kind === 'symbol' && left.kind !== 'symbol';
  const [first, second] = isNameOnRight ? [right, left] : [left, right];
  const directions = [[first, second] as const, [second, first] as const];
  const results = directions
    .filter(([original]) => listLikelyVariables(original).length > 0)
    .map(([original, replacement]) => substituteExpression(equation, original, replacement));
  return results.find((result) => !areExpressionsEqual(result, equation)) ?? null;
}

export function planSubstitution(
  target: OperationTarget,
  { path, name, other, otherName }: EquationPair,
): WrittenPlan {
  const replacement = substituteEquation(getNode(target.root, path), other);
  if (!replacement) {
    throw new OperationError(
      `Neither side of ${otherName} appears in ${name}. Isolate an unknown in ${otherName} first`,
    );
  }
  const label = `Substitute ${otherName} into ${name}`;
  return { kind: 'written', label, selection: { path }, claimsEquivalence: true, replacement };
}

/** The texts of the factors of `equation` and `other` that eliminate an unknown, if any do. */
export function findEliminatingFactors(
  equation: Expression,
  other: Expression,
): readonly [factor: string, otherFactor: string] | null {
  const candidates = listLikelyVariables(equation).flatMap((name) => {
    const [own, others] = [findCoefficient(equation, name), findCoefficient(other, name)];
    if (!own || !others || [own, others].map(getLiteralValue).includes(0)) return [];
    // Whatever multiplies a function, as m does in mθ̈, is a parameter and not an unknown.
    if ([own, others].some((item) => listFunctionVariables(item).length > 0)) return [];
    const ratio = divideLiterals(negateFactor(own), others);
    if (ratio) return [[String(ratio[1]), String(ratio[0])] as const];
    const isUnit = Math.abs(getLiteralValue(others) ?? 0) === 1;
    return isUnit
      ? [['1', printRatio(negateFactor(own), others)] as const]
      : [[printSource(others), printSource(negateFactor(own))] as const];
  });
  const isSimplest = ([factor, otherFactor]: readonly [string, string]): boolean =>
    factor === '1' && Number.isInteger(Number(otherFactor));
  return candidates.find(isSimplest) ?? candidates[0] ?? null;
}

type FieldLayout = Pick<ParameterDefinition, 'label' | 'rowIndex'>;

/** The two fields that `planCombination` reads. With no suggestion, they subtract. */
export function createFactorParameters(
  layouts: readonly [FieldLayout, FieldLayout],
  suggestFactors: (target: OperationTarget) => readonly [string, string] | null | undefined,
): [ParameterDefinition, ParameterDefinition] {
  const createParameter = (name: string, index: 0 | 1): ParameterDefinition => ({
    ...layouts[index],
    name,
    kind: 'expression',
    getInitialValue: (target) => (suggestFactors(target) ?? (['1', '-1'] as const))[index],
  });
  return [createParameter('factor', 0), createParameter('otherFactor', 1)];
}

function scaleSide(side: Expression, factor: Expression): Expression {
  return getLiteralValue(factor) === 1 ? side : multiplySide(side, factor);
}

export function planCombination(
  { target, values }: OperationInput,
  { path, name, other, otherName }: EquationPair,
): TransformPlan {
  const factor = readFactor(values, 'factor', target);
  const otherFactor = readFactor(values, 'otherFactor', target);
  const multiples = [
    { factor, name },
    { factor: otherFactor, name: otherName },
  ];
  const label = formatCombination(multiples, ' × ');
  const equation = getNode(target.root, path);
  return {
    kind: 'transform',
    transform: 'collectLikeTerms',
    label: label.startsWith(name) ? label.charAt(0).toUpperCase() + label.slice(1) : label,
    selection: { path },
    claimsEquivalence: true,
    requiredConditions: [
      ...[factor, otherFactor].flatMap((item) => listRestrictions(item)),
      createComparison(factor, '!='),
    ],
    contradictionMessage: 'Multiplying by zero loses the equation',
    getSideTask(side, index) {
      const otherSide = getChildren(other)[index] ?? ZERO;
      // SymPy would merge d/dt(∂L/∂θ̇) into a second partial derivative.
      if ([side, otherSide].some((item) => hasNode(item, isDerivativeByFunction))) {
        return { written: addToSide(scaleSide(side, factor), scaleSide(otherSide, otherFactor)) };
      }
      return { operand: addMultiple(createProduct([factor, side]), otherFactor, otherSide) };
    },
    formatResult: (result) => followWrittenOrder(result, equation, target.symbols),
  };
}
