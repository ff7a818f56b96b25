import { getStepExpression } from '../../lib/derivation/stepExpression';
import { speakMathText } from '../../lib/mathText/mathText';
import { describeVerdict } from '../../lib/page/describeVerdict';
import type { Line } from '../../lib/page/line';
import { getRemark, getStepLabel } from '../../lib/page/lineText';
import { speakExpression } from '../../lib/speech/speakExpression';
import { speakCondition } from './StepConditions';
import { UNREADABLE_STEP_MESSAGE } from './UnreadableStep';

/** What a screen reader says for a whole step. */
export function describeStep(line: Line, stepNumber: number): string {
  const { step, conditions, verdict } = line;
  const remark = getRemark(line);
  const expression = getStepExpression(step);
  return [
    `Step ${stepNumber}`,
    step.note && speakMathText(step.note),
    speakMathText(getStepLabel(step)),
    expression ? speakExpression(expression) : UNREADABLE_STEP_MESSAGE,
    ...conditions.map((condition) => `where ${speakCondition(condition)}`),
    remark && speakMathText(remark),
    verdict && describeVerdict(verdict),
  ]
    .filter(Boolean)
    .join(', ');
}
