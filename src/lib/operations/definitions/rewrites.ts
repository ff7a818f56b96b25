import { getSignedTerms } from '../../edits/operands';
import type { Expression } from '../../expression/expression';
import {
  getChildPath,
  getChildren,
  getNode,
  hasNode,
  listPaths,
  type Path,
} from '../../expression/path';
import { hasPlusMinus } from '../../expression/plusMinus';
import { listSymbolNames } from '../../expression/symbols';
import { createSymbol } from '../../expression/builders';
import { CIRCULAR_NAMES } from '../angles';
import { getLiteralValue, hasCallOf, isCallOf, removeGroups } from '../nodes';
import { getOperand, getSelection, type OperationDefinition } from '../operation';
import { listSides } from '../sides';
import { createVariableParameter } from '../variables';
import { NUMERIC_OPERATIONS } from './numericValue';

const ROOT_NAMES = ['sqrt', 'cbrt', 'root'];
const HYPERBOLIC_NAMES = ['sinh', 'cosh', 'tanh', 'coth', 'sech', 'csch'];

type SidePredicate = (side: Expression) => boolean;

const isAnySide: SidePredicate = () => true;
const hasSymbol: SidePredicate = (side) => listSymbolNames(side).length > 0;
const hasLogarithm: SidePredicate = (side) => hasCallOf(side, ['log']);
const hasCircularFunction: SidePredicate = (side) => hasCallOf(side, CIRCULAR_NAMES);

const hasImaginaryUnit: SidePredicate = (side) =>
  hasNode(side, (node) => node.kind === 'constant' && node.name === 'i');

const hasTrigonometry: SidePredicate = (side) =>
  hasCallOf(side, [...CIRCULAR_NAMES, ...HYPERBOLIC_NAMES]);

const hasPower: SidePredicate = (side) =>
  hasNode(side, (node) => node.kind === 'power' || isCallOf(node, [...ROOT_NAMES, 'exp']));

const hasFraction: SidePredicate = (side) =>
  hasNode(
    side,
    (node) =>
      node.kind === 'quotient' ||
      (node.kind === 'power' && (getLiteralValue(node.children[1]) ?? 0) < 0),
  );

const hasFractionInSum: SidePredicate = (side) =>
  hasNode(side, (node) => node.kind === 'sum' && node.children.length > 1 && hasFraction(node));

const isSingleFraction: SidePredicate = (side) =>
  getSignedTerms(side).length === 1 && hasFraction(side);

const hasIrrationalDenominator: SidePredicate = (side) =>
  hasNode(
    side,
    (node) =>
      node.kind === 'quotient' &&
      (hasCallOf(node.children[1], ROOT_NAMES) || hasImaginaryUnit(node.children[1])),
  );

const hasCombinablePowers: SidePredicate = (side) =>
  hasNode(side, (node) => {
    if (node.kind === 'power' || isCallOf(node, ROOT_NAMES)) {
      return getChildren(node).slice(0, 1).some(hasPower);
    }
    if (node.kind !== 'product' && node.kind !== 'quotient') return false;
    return node.children.filter((part) => part.kind === 'symbol' || hasPower(part)).length > 1;
  });

const hasExpandablePower: SidePredicate = (side) =>
  hasNode(side, (node) => {
    const [first, last = first] = getChildren(node).map(removeGroups);
    const isPower = node.kind === 'power';
    const hasCompoundBase = first?.kind === 'product' || first?.kind === 'quotient';
    const hasSumExponent = last !== undefined && getSignedTerms(last).length > 1;
    return (
      ((isPower || isCallOf(node, ROOT_NAMES)) && hasCompoundBase) ||
      ((isPower || isCallOf(node, ['exp'])) && hasSumExponent)
    );
  });

const hasCircularForm: SidePredicate = (side) =>
  hasCircularFunction(side) || (hasPower(side) && hasImaginaryUnit(side));

/**
 * A value-preserving transform with no parameters, whose Python function is registered as `id`.
 * Sides that fail `isRelevant` stay as written.
 */
function defineRewrite(
  id: string,
  label: string,
  isRelevant: SidePredicate = isAnySide,
): OperationDefinition {
  return {
    id,
    label,
    section: 'rewrite',
    parameters: [],
    isApplicable: (target) => listSides(getOperand(target)).some(isRelevant),
    createPlan: ({ target }) => ({
      kind: 'transform',
      transform: id,
      label,
      selection: getSelection(target),
      claimsEquivalence: true,
      getSideTask: (side) => (isRelevant(side) ? { operand: side } : { written: side }),
    }),
  };
}

const collect: OperationDefinition = {
  id: 'collect',
  label: 'Collect',
  section: 'rewrite',
  parameters: [createVariableParameter('Collect the powers of')],
  isApplicable: (target) => hasSymbol(getOperand(target)),
  createPlan: ({ target, values }) => ({
    kind: 'transform',
    transform: 'collect',
    label: 'Collect',
    selection: getSelection(target),
    claimsEquivalence: true,
    parameters: { variable: createSymbol(values.getVariable('variable')) },
  }),
};

/** The path of the square root after the formula's only ±, which can absorb a factor's sign. */
function findSignedRoot(root: Expression): Path | null {
  if (!hasPlusMinus(root)) return null;
  const termPaths = listPaths(root).flatMap((path) => {
    const node = getNode(root, path);
    const signs = node.kind === 'sum' ? node.signs : [];
    return signs.flatMap((sign, index) => ('±∓'.includes(sign) ? [getChildPath(path, index)] : []));
  });
  const [path] = termPaths;
  const isOnlyRoot = path !== undefined && termPaths.length === 1;
  return isOnlyRoot && isCallOf(getNode(root, path), ['sqrt']) ? path : null;
}

const simplifyRoot: OperationDefinition = {
  id: 'simplifyRoot',
  label: 'Simplify the root',
  section: 'rewrite',
  parameters: [],
  isApplicable: (target) =>
    findSignedRoot(target.root)?.startsWith(getSelection(target).path) ?? false,
  createPlan: ({ target }) => ({
    kind: 'transform',
    transform: 'simplifyRoot',
    label: 'Simplify the root',
    selection: { path: findSignedRoot(target.root) ?? '' },
    claimsEquivalence: true,
  }),
};

/** In a session in radians, this is how 30° becomes π/6. */
const evaluate: OperationDefinition = {
  ...defineRewrite('evaluate', 'Evaluate'),
  createPlan: ({ target }) => ({
    kind: 'transform',
    transform: 'evaluate',
    label: 'Evaluate',
    selection: getSelection(target),
    claimsEquivalence: true,
    convertsDegrees: target.angleUnit !== 'degrees',
  }),
};

const factor: OperationDefinition = {
  ...defineRewrite('factor', 'Factor'),
  isApplicable: (target) => hasSymbol(getOperand(target)) || hasPower(getOperand(target)),
};

export const REWRITE_OPERATIONS: readonly OperationDefinition[] = [
  defineRewrite('simplify', 'Simplify'),
  defineRewrite('expand', 'Expand'),
  factor,
  simplifyRoot,
  defineRewrite('partialFractions', 'Partial fractions', hasFraction),
  defineRewrite('commonDenominator', 'Common denominator', hasFractionInSum),
  defineRewrite('reduceFraction', 'Reduce fraction', isSingleFraction),
  defineRewrite('completeSquare', 'Complete the square', hasSymbol),
  defineRewrite('nestedForm', 'Nested form', hasSymbol),
  defineRewrite('rationalize', 'Rationalize', hasIrrationalDenominator),
  defineRewrite('trigSimplify', 'Trig simplify', hasTrigonometry),
  defineRewrite('trigExpand', 'Trig expand', hasTrigonometry),
  defineRewrite('rewriteAsExp', 'Rewrite as exp', hasTrigonometry),
  defineRewrite('rewriteAsSin', 'Rewrite as sin', hasCircularForm),
  defineRewrite('rewriteAsCos', 'Rewrite as cos', hasCircularForm),
  defineRewrite('rewriteAsTan', 'Rewrite as tan', hasCircularFunction),
  defineRewrite('expandLogarithms', 'Expand logarithms', hasLogarithm),
  defineRewrite('combineLogarithms', 'Combine logarithms', hasLogarithm),
  defineRewrite('expandPowers', 'Expand powers', hasExpandablePower),
  defineRewrite('combinePowers', 'Combine powers', hasCombinablePowers),
  evaluate,
  ...NUMERIC_OPERATIONS,
  collect,
];
