import { describeVerdict } from '../../lib/checks/describeVerdict';
import type { Step } from '../../lib/derivation/model';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { speakExpression } from '../../lib/speech/speakExpression';
import { speakCondition } from './StepConditions';
import { UNREADABLE_STEP_MESSAGE } from './UnreadableStep';

/** What a screen reader says for a whole step. */
export function describeStep(step: Step): string {
  const expression = getStepExpression(step);
  return [
    `Step ${step.index}`,
    step.label,
    expression ? speakExpression(expression) : UNREADABLE_STEP_MESSAGE,
    ...step.conditions.map((condition) => `where ${speakCondition(condition)}`),
    step.verdict && describeVerdict(step.verdict),
  ]
    .filter(Boolean)
    .join(', ');
}
