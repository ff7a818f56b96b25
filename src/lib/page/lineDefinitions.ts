import type { LineComparison } from '../checks/comparison';
import {
  addDefinition,
  listUsedDefinitions,
  readDefinition,
  type Definitions,
} from '../definitions/definition';
import { findDefinitionError } from '../definitions/definitionErrors';
import { DefinitionError, tryExpansion } from '../definitions/expandDefinitions';
import { findSharedPath } from '../definitions/writtenForm';
import { findExpressionWithText, getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import type { Line } from './line';

type LineDefinitions = Pick<Line, 'definitions' | 'definitionsBelow' | 'definitionError'>;

export function isDefinitionStep(step: Step): boolean {
  return findExpressionWithText(step, ':=')?.kind === 'definition';
}

/** A definition that has an error defines nothing. */
export function deriveDefinitions(step: Step, definitions: Definitions): LineDefinitions {
  const isAffected = definitions.length > 0 || isDefinitionStep(step);
  const formula = isAffected ? getStepExpression(step) : null;
  const definitionError = formula && findDefinitionError(formula, definitions);
  const definition = formula && !definitionError ? readDefinition(formula) : null;
  const definitionsBelow = definition ? addDefinition(definitions, definition) : definitions;
  return { definitions, definitionsBelow, definitionError };
}

/**
 * The line before the run of definitions that ends with `last`, if they give values to names in
 * it. The next line then goes on from that one. Otherwise it starts something new.
 */
export function findContinuedLine(last: Line): Line | null {
  let line: Line | null = last;
  while (line && isDefinitionStep(line.step)) line = line.above;
  const formula = line && getStepExpression(line.step);
  if (!line || !formula) return null;
  const { definitions } = line;
  const used = listUsedDefinitions(formula, last.definitionsBelow);
  return used.some((definition) => !definitions.includes(definition)) ? line : null;
}

/** Drops the wrong part of `result` if it lies inside a definition's value, and not in `step`. */
export function fitComparison(
  result: LineComparison,
  step: Step,
  definitions: Definitions,
): LineComparison {
  if (result.status !== 'differs' || !result.evidence.wrongPart) return result;
  const formula = getStepExpression(step);
  const expanded = formula && tryExpansion(formula, definitions);
  if (!formula || !expanded || expanded === formula) return result;
  const { path } = result.evidence.wrongPart;
  const isWritten =
    !(expanded instanceof DefinitionError) && findSharedPath(formula, expanded, path) === path;
  return isWritten ? result : { ...result, evidence: { ...result.evidence, wrongPart: null } };
}
