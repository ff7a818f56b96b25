/** From a Lagrangian to its equations of motion, d/dt(∂L/∂q̇) − ∂L/∂q = 0. */
import { createSumOfTerms, getSignedTerms, type SignedTerm } from '../../edits/operands';
import { createCall, createSum, createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { createColumn } from '../../expression/vectorCalculus';
import { getFunction, listFunctionVariables } from '../functionVariables';
import { createComparison } from '../nodes';
import type { OperationDefinition, OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import { listSides } from '../sides';
import { isEquation } from '../statements';
import { getValueType } from '../valueType';
import { followWrittenOrder } from '../writtenOrder';

/** The velocities q̇ of `root`, if it is a Lagrangian: an expression, or `L = …`. */
function listVelocities({ root, symbols }: OperationTarget): Expression[] {
  const [head, value = root] = isEquation(root) ? getChildren(root) : [];
  const isFormula = head ? head.kind === 'symbol' : !isRelational(root);
  if (!isFormula || getValueType(value, symbols) !== 'scalar') return [];
  const variables = listFunctionVariables(value);
  if (variables.some(({ order }) => order > 1)) return [];
  return variables.filter(({ order }) => order === 1).map(({ node }) => node);
}

function getTime(velocities: readonly Expression[]): Expression {
  const [name, otherName] = new Set(velocities.map(getFunction).flatMap(listFreeSymbols));
  if (name === undefined || otherName !== undefined) {
    throw new OperationError('Every coordinate must depend on the same variable, such as t');
  }
  return createSymbol(name);
}

function createLeftSide(
  lagrangian: Expression,
  velocity: Expression,
  time: Expression,
): Expression {
  const momentum = createCall('Derivative', [lagrangian, velocity]);
  const force = createCall('Derivative', [lagrangian, getFunction(velocity)]);
  return createSum(['+', '-'], [createCall('Derivative', [momentum, time]), force]);
}

function hasAcceleration({ term }: SignedTerm): boolean {
  return listFunctionVariables(term).some(({ order }) => order === 2);
}

function putAccelerationsFirst(side: Expression): Expression {
  const terms = getSignedTerms(side);
  const others = terms.filter((term) => !hasAcceleration(term));
  return createSumOfTerms([...terms.filter(hasAcceleration), ...others]);
}

/** `result` ends in the column of left sides. */
function createEquations(result: Expression): Expression {
  const leftSides = getChildren(listSides(result).at(-1) ?? result);
  const equations = leftSides.map((side) => createComparison(putAccelerationsFirst(side), '='));
  const [first] = equations;
  return first && equations.length === 1 ? first : { kind: 'system', children: equations };
}

export const eulerLagrange: OperationDefinition = {
  id: 'eulerLagrange',
  label: 'Euler–Lagrange equation',
  section: 'type',
  parameters: [],
  isApplicable: (target) => listVelocities(target).length > 0,
  createPlan({ target }) {
    const velocities = listVelocities(target);
    const time = getTime(velocities);
    const lastIndex = listSides(target.root).length - 1;
    return {
      kind: 'transform',
      transform: 'expandDerivatives',
      label: `Euler–Lagrange equation${velocities.length > 1 ? 's' : ''}`,
      selection: { path: '' },
      claimsEquivalence: false,
      getSideTask: (side, index) =>
        index === lastIndex
          ? { operand: createColumn(velocities.map((item) => createLeftSide(side, item, time))) }
          : { written: side },
      formatResult: (result) =>
        createEquations(followWrittenOrder(result, target.root, target.symbols)),
    };
  },
};
