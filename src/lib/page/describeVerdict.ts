import { findFalseRoot, type LineComparison } from '../checks/comparison';
import { describeProvisos, formatSourceText } from '../checks/describeComparison';
import type { Verdict } from './line';

const MAX_POINT_LENGTH = 40;

/** A point that does not fit a badge is left out, because part of one would mislead. */
function formatPoint(source: string | null): string | null {
  const text = source === null ? null : formatSourceText(source);
  return text !== null && text.length <= MAX_POINT_LENGTH && !text.includes('…') ? text : null;
}

function describeChecked(result: LineComparison | null): string {
  if (result?.status !== 'checked') return 'Checked';
  const provisos = describeProvisos(result.provisos);
  const text = provisos === null ? 'Checked' : `Checked ${provisos}`;
  if (result.reminder === 'particularSolution') return `${text}, but not general`;
  return result.reminder === 'constantOfIntegration' ? `${text}, but remember + C` : text;
}

function describeImplied(result: LineComparison | null): string {
  const falseRoot = formatPoint(result && findFalseRoot(result));
  if (falseRoot !== null) return `${falseRoot} is a false root`;
  const reminder = result?.status === 'implied' ? result.reminder : null;
  if (reminder === 'applyConditions') return 'Now use the conditions';
  return reminder === 'keepEquations' ? 'Follows from the system' : 'Check the roots later';
}

/** The verdict in a few words, or null for a step that makes something new. */
export function describeVerdict({ status, result }: Verdict): string | null {
  switch (status) {
    case 'checked':
      return describeChecked(result);
    case 'implied':
      return describeImplied(result);
    case 'differs': {
      const point = formatPoint(result?.status === 'differs' ? result.evidence.point : null);
      return point === null ? 'Differs' : `Differs at ${point}`;
    }
    case 'followsMistake':
      return 'Follows a mistake';
    case 'changed':
      return 'Changed';
    case 'undecided':
      return 'Not checked';
    case 'none':
      return null;
  }
}
