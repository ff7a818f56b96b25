import type { Difference, Mistake } from '../checks/comparison';
import type { Line, Verdict } from './line';
import type { FormulaHighlight } from '../typeset/highlights';

const NO_HIGHLIGHTS: readonly FormulaHighlight[] = [];

/** The evidence against a line that differs. */
export function getEvidence(verdict: Verdict | null): Difference | null {
  return verdict?.status === 'differs' && verdict.result?.status === 'differs'
    ? verdict.result.evidence
    : null;
}

/** The known mistake that reproduces a line that differs. */
export function getMistake(verdict: Verdict | null): Mistake | undefined {
  return verdict?.result?.status === 'differs' ? verdict.result.mistake : undefined;
}

/** Marks the wrong part of a line that differs, if that part is known. */
export function listMistakeHighlights({ verdict }: Line): readonly FormulaHighlight[] {
  const wrongPart = getEvidence(verdict)?.wrongPart;
  return wrongPart ? [{ region: { path: wrongPart.path }, tone: 'mistake' }] : NO_HIGHLIGHTS;
}
