import type { Definitions } from '../definitions/definition';
import type { SymbolDefinition } from '../derivation/model';
import { getStepExpression } from '../derivation/stepExpression';
import { listConditionNames, mergeSymbols } from '../derivation/stepSymbols';
import type { Document, Step } from '../document/document';
import { isDirectEdit, isEmptyStep } from '../document/step';
import { hasPlaceholder, listFreeSymbols } from '../expression/symbols';
import { createComparisonRequest } from './comparisonRequest';
import { findFunctionLineRole } from './functionLines';
import { judgeLine, NO_VERDICT, type References } from './judgeLine';
import type { ComparisonRequest, Comparisons, Line, Verdict } from './line';
import {
  deriveDefinitions,
  findContinuedLine,
  fitComparison,
  isDefinitionStep,
} from './lineDefinitions';
import { isRowReduction } from './rowReduction';
import { addSubstitution, isSideWorking } from './sideWorking';

/** What a line depends on, apart from its step and the comparisons. */
export interface LineInputs extends Pick<Document, 'angleUnit' | 'isPractice'> {
  readonly index: number;
  /** The line directly above in the problem, which may be empty. */
  readonly previous: Line | null;
  /** The symbols in force where the problem starts. */
  readonly initialSymbols: readonly SymbolDefinition[];
  readonly initialDefinitions: Definitions;
}

type Conditions = Pick<Line, 'conditions' | 'unconfirmedConditions'>;

const NONE: readonly string[] = [];
const NO_REFERENCES: References = { above: null, lastCorrectLine: null, origin: null };

function getReferences(previous: Line | null): References {
  if (!previous) return NO_REFERENCES;
  const { step, above, lastCorrectLine, origin, verdict, restsOnMistake } = previous;
  if (isEmptyStep(step) || previous.isSideWorking) return { above, lastCorrectLine, origin };
  const isNewOrigin = verdict?.status === 'none' || verdict?.status === 'changed';
  return {
    above: previous,
    lastCorrectLine: restsOnMistake ? lastCorrectLine : previous,
    origin: isNewOrigin && !restsOnMistake ? previous : origin,
  };
}

function deriveSymbols(step: Step, inherited: Line['symbols']): Line['symbols'] {
  if (step.addedSymbols.length + step.removedSymbolNames.length === 0) return inherited;
  const kept = inherited.filter(({ name }) => !step.removedSymbolNames.includes(name));
  return mergeSymbols(kept, step.addedSymbols);
}

/** Whether the user wrote `step` as the next form of the line above, which it may not be. */
function isClaim(step: Step): boolean {
  return isDirectEdit(step) && step.operation.claimsEquivalence;
}

/** A typed line goes on from the work above a run of definitions, if they supply its values. */
function findReferences(step: Step, previous: Line | null): References {
  const references = getReferences(previous);
  const { above } = references;
  const canContinue = isClaim(step) && !isDefinitionStep(step);
  const continued =
    canContinue && above && isDefinitionStep(above.step) && findContinuedLine(above);
  return continued ? getReferences(continued) : references;
}

/** A definition follows from nothing, and only an operation's result follows from a definition. */
function hasNoReference(step: Step, { above }: References): boolean {
  return (
    isDefinitionStep(step) || (isClaim(step) && above !== null && isDefinitionStep(above.step))
  );
}

/** Whether `step` is a stage in the editing of `above`: one of the two has a placeholder. */
function hasUnfilledPlaceholder(step: Step, above: Line): boolean {
  return [step, above.step].some((item) => {
    const expression = getStepExpression(item);
    return expression !== null && hasPlaceholder(expression);
  });
}

function doesRestOnMistake(step: Step, above: Line | null, verdict: Verdict | null): boolean {
  if (!above || !verdict) return false;
  switch (verdict.status) {
    case 'differs':
    case 'followsMistake':
      return true;
    case 'checked':
    case 'implied':
    case 'changed':
      return false;
    case 'undecided':
      return above.restsOnMistake;
    case 'none':
      return above.restsOnMistake && (!isClaim(step) || hasUnfilledPlaceholder(step, above));
  }
}

/** A condition is passed on while it mentions a free symbol of the formula. */
function filterInherited(conditions: readonly string[], step: Step, above: Line): string[] {
  const expression = conditions.length > 0 ? getStepExpression(step) : null;
  const freeNames = expression && !step.resetsConditions ? listFreeSymbols(expression) : [];
  return conditions.filter(
    (condition) =>
      !step.removedConditions.includes(condition) &&
      !step.addedConditions.includes(condition) &&
      (step.source === above.step.source ||
        listConditionNames(condition).some((name) => freeNames.includes(name))),
  );
}

/** The conditions that come from above. A typed line has them only if it follows. */
function getInheritedConditions(
  step: Step,
  { above, lastCorrectLine, origin }: References,
  verdict: Verdict | null,
): Conditions | null {
  if (!above || !isClaim(step)) return above;
  const status = verdict?.status ?? 'undecided';
  if (status === 'checked' || status === 'implied' || status === 'followsMistake') {
    return (
      [above, lastCorrectLine, origin].find((line) => line?.index === verdict?.referenceIndex) ??
      above
    );
  }
  const isUndetermined =
    status === 'undecided' || (status === 'none' && hasUnfilledPlaceholder(step, above));
  const unconfirmedConditions = [...above.conditions, ...above.unconfirmedConditions];
  return isUndetermined ? { conditions: NONE, unconfirmedConditions } : null;
}

function deriveConditions(step: Step, references: References, verdict: Verdict | null): Conditions {
  const { above } = references;
  const inherited = getInheritedConditions(step, references, verdict);
  const count = inherited
    ? inherited.conditions.length + inherited.unconfirmedConditions.length
    : 0;
  if (!above || !inherited || count === 0) {
    return { conditions: step.addedConditions, unconfirmedConditions: NONE };
  }
  return {
    conditions: [...filterInherited(inherited.conditions, step, above), ...step.addedConditions],
    unconfirmedConditions: filterInherited(inherited.unconfirmedConditions, step, above),
  };
}

export function deriveLine(step: Step, inputs: LineInputs, comparisons: Comparisons): Line {
  const { index, previous, initialSymbols, initialDefinitions, angleUnit, isPractice } = inputs;
  const references = findReferences(step, previous);
  const defined = deriveDefinitions(step, previous?.definitionsBelow ?? initialDefinitions);
  const { definitions } = defined;
  const symbols = deriveSymbols(step, previous?.symbols ?? initialSymbols);
  const substitutions = previous && references.origin !== previous ? previous.substitutions : NONE;
  const comparesRows = isRowReduction(step, references.above);
  const comparisonKeys: string[] = [];
  let missingComparison: ComparisonRequest | null = null;

  const verdict =
    isEmptyStep(step) || hasNoReference(step, references)
      ? NO_VERDICT
      : judgeLine(step, references, isPractice, (reference) => {
          const request = createComparisonRequest(
            reference.step.source,
            step.source,
            [...new Set([...reference.conditions, ...step.addedConditions, ...substitutions])],
            { symbols, definitions },
            angleUnit,
            comparesRows,
          );
          if (!request) return { status: 'undecided' };
          const result = comparisons.get(request.key);
          if (result) comparisonKeys.push(request.key);
          else missingComparison = request;
          return result && fitComparison(result, step, definitions);
        });

  // A line cannot be judged before it is known whether the line above rests on a mistake.
  const isWaiting = references.above?.verdict === null;
  const knownVerdict = isWaiting ? null : verdict;
  const { above, origin } = references;
  const isSideLine =
    above !== null &&
    knownVerdict?.status === 'none' &&
    ((isClaim(step) && isSideWorking(step, above.step)) ||
      (step.operation.claimsEquivalence &&
        findFunctionLineRole(step, origin ?? above) === 'auxiliary'));
  return {
    step,
    index,
    ...references,
    ...deriveConditions(step, references, verdict),
    substitutions: isSideLine ? addSubstitution(substitutions, step, above.step) : substitutions,
    isSideWorking: isSideLine,
    comparesRows,
    symbols,
    ...defined,
    verdict: knownVerdict,
    restsOnMistake: doesRestOnMistake(step, references.above, knownVerdict),
    comparisonKeys,
    missingComparison,
  };
}
