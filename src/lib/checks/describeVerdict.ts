import type { StepVerdict } from '../derivation/model';
import { parseStoredSource } from '../derivation/stepExpression';
import { formatLabelText } from '../edits/labelText';

const MAX_POINT_LENGTH = 40;

/** The badge's text, or null for a step that has no verdict. */
export function describeVerdict(verdict: StepVerdict): string | null {
  switch (verdict.status) {
    case 'checked':
      return 'Checked';
    case 'differs':
      return describeDifference(verdict.counterexample);
    case 'undecided':
      return 'Not checked';
    case 'unrelated':
      return null;
  }
}

/** A point that does not fit a badge is left out, because part of one would mislead. */
function describeDifference(counterexample: string | null): string {
  const point = counterexample === null ? null : parseStoredSource(counterexample);
  if (!point) return 'Differs';
  const assignments = point.kind === 'system' ? point.children : [point];
  const text = assignments.map((assignment) => formatLabelText(assignment)).join(', ');
  return text.length > MAX_POINT_LENGTH || text.includes('…') ? 'Differs' : `Differs at ${text}`;
}
