/** Substitution and elimination with an equation from an earlier line of the page. */
import { formatLabelText } from '../../edits/labelText';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression } from '../../expression/expression';
import { parseSource } from '../../expression/parseSource';
import { getChildren, hasNode } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { listFreeSymbols } from '../../expression/symbols';
import { isDerivativeByFunction } from '../functionVariables';
import type {
  EarlierEquation,
  OperationDefinition,
  OperationInput,
  OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition } from '../parameters';
import type { StepDescription } from '../plan';
import { expandSource } from '../resolveTarget';
import { findEnclosingStatement, listRelations } from '../statements';
import {
  createFactorParameters,
  findEliminatingFactors,
  isPlainEquation,
  isSolvedForUnknownOf,
  planCombination,
  planSubstitution,
  type EquationPair,
} from './equationSteps';
import { getStatement } from './relationStep';

/** The earlier equations that share a letter with the current one, by their source. */
function findCandidates(target: OperationTarget): Map<string, EarlierEquation> {
  const candidates = new Map<string, EarlierEquation>();
  const current = getStatement(target);
  if (!isPlainEquation(current, target)) return candidates;
  const names = listFreeSymbols(current);
  const ownRelations = listRelations(target.root);
  for (const item of target.listEarlierEquations?.() ?? []) {
    const isUsable =
      isPlainEquation(item.equation, target) &&
      listFreeSymbols(item.equation).some((name) => names.includes(name)) &&
      !ownRelations.some((relation) => areExpressionsEqual(relation, item.equation));
    const source = printSource(item.equation);
    if (isUsable && !candidates.get(source)?.isPremise) candidates.set(source, item);
  }
  return candidates;
}

/** Whether `equation` gives the ∂L/∂θ that goes with the d/dt(∂L/∂θ̇) of `current`. */
function isOtherLagrangeTerm(equation: Expression, current: Expression): boolean {
  const [side = equation] = getChildren(equation);
  return (
    isDerivativeByFunction(side) &&
    hasNode(current, isDerivativeByFunction) &&
    !hasNode(current, (node) => areExpressionsEqual(node, side))
  );
}

/** The nearest equation with another unknown: any other is likely an earlier form of this one. */
function suggestCandidate(target: OperationTarget): Expression | undefined {
  const equations = [...findCandidates(target).values()].map(({ equation }) => equation);
  const current = getStatement(target);
  const names = listFreeSymbols(current).sort().join();
  return (
    equations.find((item) => isOtherLagrangeTerm(item, current)) ??
    equations.find((item) => listFreeSymbols(item).sort().join() !== names) ??
    equations[0]
  );
}

const EQUATION_PARAMETER: ParameterDefinition = {
  name: 'equation',
  label: 'Earlier equation',
  kind: 'choice',
  listSuggestions: (target) => [...findCandidates(target).keys()],
  getInitialValue(target) {
    const equation = suggestCandidate(target);
    return equation ? printSource(equation) : '';
  },
};

/** The text of `equation` for a label, or `fallback` if it has no short one. */
function nameEquation(
  equation: Expression,
  fallback: string,
  formatText: (text: string) => string,
): string {
  const text = formatLabelText(equation);
  return text.endsWith('…') ? fallback : formatText(text);
}

/** The step follows from the problem, and is checked against it, only if the equation is a premise. */
function readEarlierEquation(
  { target, values }: OperationInput,
  formatText = (text: string): string => text,
): {
  pair: EquationPair;
  description: Required<Pick<StepDescription, 'claimsEquivalence' | 'requiredConditions'>>;
} {
  const source = values.getText('equation');
  const earlier = findCandidates(target).get(source);
  if (!earlier) {
    throw new OperationError('Choose another equation that shares a letter with this one');
  }
  const resolveSource = (text: string): Expression =>
    parseSource(expandSource(text, target.definitions ?? []));
  return {
    pair: {
      path: findEnclosingStatement(target)?.path ?? '',
      name: nameEquation(getStatement(target), 'the line above', formatText),
      other: resolveSource(source),
      otherName: nameEquation(earlier.equation, 'an earlier line', formatText),
    },
    description: {
      claimsEquivalence: earlier.isPremise,
      requiredConditions: earlier.conditions
        .map(resolveSource)
        .filter((condition) => condition.kind !== 'call'),
    },
  };
}

const hasCandidate = (target: OperationTarget): boolean => findCandidates(target).size > 0;

const substituteEarlierEquation: OperationDefinition = {
  id: 'substituteEarlierEquation',
  label: 'Substitute with an earlier line',
  section: 'type',
  parameters: [EQUATION_PARAMETER],
  isApplicable: hasCandidate,
  createPlan(input) {
    const { target } = input;
    const { pair, description } = readEarlierEquation(input);
    const current = getStatement(target);
    const isValue = getChildren(current).some((side) => listFreeSymbols(side).length === 0);
    // `x = 2` goes into the earlier equation, as in back-substitution.
    const goesBack =
      current === target.root &&
      isSolvedForUnknownOf(current, pair.other) &&
      (isValue || !isSolvedForUnknownOf(pair.other, current));
    const reversed = { path: '', name: pair.otherName, other: current, otherName: pair.name };
    const plan = goesBack
      ? planSubstitution({ ...target, root: pair.other }, reversed)
      : planSubstitution(target, pair);
    return { ...plan, ...description };
  },
};

const combineEarlierEquation: OperationDefinition = {
  id: 'combineEarlierEquation',
  label: 'Add or subtract an earlier line',
  section: 'type',
  parameters: [
    EQUATION_PARAMETER,
    ...createFactorParameters(
      [
        { label: 'This equation times', rowIndex: 1 },
        { label: 'Plus that one times', rowIndex: 1 },
      ],
      (target) => {
        const other = suggestCandidate(target);
        return other && findEliminatingFactors(getStatement(target), other);
      },
    ),
  ],
  isApplicable: hasCandidate,
  createPlan(input) {
    const { pair, description } = readEarlierEquation(input, (text) => `(${text})`);
    const plan = planCombination(input, pair);
    const requiredConditions = [
      ...(plan.requiredConditions ?? []),
      ...description.requiredConditions,
    ];
    return { ...plan, ...description, requiredConditions };
  },
};

export const EARLIER_LINE_OPERATIONS = [combineEarlierEquation, substituteEarlierEquation];
