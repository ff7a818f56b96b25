import type { Snapshot } from '../../lib/document/document';
import { getProblemAt, listProblems } from '../../lib/document/problems';
import { getLineNumber, getStep } from '../../lib/document/step';
import { getProblemName } from '../page/problemName';

const TRIGONOMETRIC_CALL_PATTERN = /\ba?(?:sin|cos|tan|sec|csc|cot)\(/;

/** Where the current line is, and the settings that affect it: "Problem 2 · Practice". */
export function getEditorSubtitle({ document, currentIndex }: Snapshot): string {
  const position =
    listProblems(document).length > 1
      ? getProblemName(getProblemAt(document, currentIndex))
      : `Step ${getLineNumber(document, currentIndex)}`;
  const hasAngle = TRIGONOMETRIC_CALL_PATTERN.test(getStep(document, currentIndex).source);
  const angleUnit = document.angleUnit === 'degrees' ? 'Degrees' : hasAngle && 'Radians';
  return [position, angleUnit, document.isPractice && 'Practice'].filter(Boolean).join(' · ');
}
