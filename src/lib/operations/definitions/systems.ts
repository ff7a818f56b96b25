/** Substitution and elimination among the equations of a system. */
import type { Expression } from '../../expression/expression';
import { getChildPath, getChildren, splitPath } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { readIndex } from '../linearCombination';
import { ZERO } from '../nodes';
import {
  getSelection,
  type OperationDefinition,
  type OperationInput,
  type OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition } from '../parameters';
import {
  createFactorParameters,
  findEliminatingFactors,
  isPlainEquation,
  isSolvedForUnknownOf,
  planCombination,
  planSubstitution,
  type EquationPair,
} from './equationSteps';

interface IndexedPair {
  readonly index: number;
  readonly otherIndex: number;
  readonly equation: Expression;
  readonly other: Expression;
}

type PairFinder = (target: OperationTarget) => IndexedPair | undefined;

/** Every ordered pair of equations. Those that change the selected one, or a later one, are first. */
function listPairs(target: OperationTarget): IndexedPair[] {
  const equations = (target.root.kind === 'system' ? target.root.children : [])
    .map((equation, index) => ({ equation, index }))
    .filter(({ equation }) => isPlainEquation(equation, target));
  const [selectedIndex] = splitPath(getSelection(target).path);
  const getRank = ({ index, otherIndex }: IndexedPair): number =>
    (index === selectedIndex ? 0 : 2) + (index > otherIndex ? 0 : 1);
  return equations
    .flatMap((changed) =>
      equations
        .filter((used) => used !== changed)
        .map((used) => ({ ...changed, otherIndex: used.index, other: used.equation })),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}

function hasEquationPair(target: OperationTarget): boolean {
  const parts = target.root.kind === 'system' ? target.root.children : [];
  return parts.filter((part) => isPlainEquation(part, target)).length >= 2;
}

const findSubstitutionPair: PairFinder = (target) => {
  const pairs = listPairs(target);
  return pairs.find(({ equation, other }) => isSolvedForUnknownOf(other, equation)) ?? pairs[0];
};

/** Prefers a pair whose second equation brings in no unknown that the first is already rid of. */
const findEliminationPair: PairFinder = (target) => {
  const pairs = listPairs(target);
  const eliminates = ({ equation, other }: IndexedPair): boolean =>
    listFreeSymbols(other).every((name) => listFreeSymbols(equation).includes(name)) &&
    findEliminatingFactors(equation, other) !== null;
  return pairs.find(eliminates) ?? pairs[0];
};

function createNumberParameter(
  name: 'index' | 'otherIndex',
  label: string,
  rowIndex: number,
  findPair: PairFinder,
): ParameterDefinition {
  const getInitialValue = (target: OperationTarget): string =>
    String((findPair(target)?.[name] ?? 0) + 1);
  return { name, label, kind: 'integer', rowIndex, getInitialValue };
}

const [FACTOR_PARAMETER, OTHER_FACTOR_PARAMETER] = createFactorParameters(
  [
    { label: 'Multiplied by', rowIndex: 0 },
    { label: 'Times', rowIndex: 1 },
  ],
  (target) => {
    const pair = findEliminationPair(target);
    return pair && findEliminatingFactors(pair.equation, pair.other);
  },
);

function createSystemPair(system: Expression, index: number, otherIndex: number): EquationPair {
  return {
    path: getChildPath('', index),
    name: `equation ${index + 1}`,
    other: getChildren(system)[otherIndex] ?? ZERO,
    otherName: `equation ${otherIndex + 1}`,
  };
}

function readEquationIndex({ target, values }: OperationInput, name: string): number {
  const parts = getChildren(target.root);
  const index = readIndex(values, name, parts.length);
  if (isPlainEquation(parts[index] ?? ZERO, target)) return index;
  throw new OperationError('Choose an equation with two sides and no ±', name);
}

function readPair(input: OperationInput): EquationPair {
  const index = readEquationIndex(input, 'index');
  const otherIndex = readEquationIndex(input, 'otherIndex');
  if (index === otherIndex) throw new OperationError('Choose another equation', 'otherIndex');
  return createSystemPair(input.target.root, index, otherIndex);
}

export const SYSTEM_OPERATIONS: readonly OperationDefinition[] = [
  {
    id: 'combineEquations',
    label: 'Add or subtract equations',
    section: 'type',
    parameters: [
      createNumberParameter('index', 'Change equation', 0, findEliminationPair),
      FACTOR_PARAMETER,
      createNumberParameter('otherIndex', 'Add equation', 1, findEliminationPair),
      OTHER_FACTOR_PARAMETER,
    ],
    isApplicable: hasEquationPair,
    createPlan: (input) => planCombination(input, readPair(input)),
  },
  {
    id: 'substituteEquation',
    label: 'Substitute an equation',
    section: 'type',
    parameters: [
      createNumberParameter('otherIndex', 'Substitute equation', 0, findSubstitutionPair),
      createNumberParameter('index', 'Into equation', 0, findSubstitutionPair),
    ],
    isApplicable: hasEquationPair,
    createPlan: (input) => planSubstitution(input.target, readPair(input)),
  },
];
