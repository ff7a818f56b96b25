import { findFalseRoot, type Reminder } from '../../lib/checks/comparison';
import {
  describeProvisos,
  describeReminder,
  explainDifference,
  formatSourceText,
} from '../../lib/checks/describeComparison';
import type { Verdict } from '../../lib/page/line';

/** What the margin and the verdict's sheet say. */
export interface VerdictText {
  readonly mark: 'check' | 'warning' | null;
  /** Beside the mark. Null leaves the mark alone. */
  readonly label: string | null;
  readonly title: string;
  readonly explanation: string;
}

const REMINDER_LABELS: Record<Reminder, string> = {
  constantOfIntegration: 'Remember + C',
  checkSolutions: 'Check the roots later',
  keepEquations: 'Part of the system',
};

function describeFollower({ status, result }: Verdict): VerdictText {
  const falseRoot = status === 'implied' && result ? findFalseRoot(result) : null;
  if (falseRoot !== null) {
    const root = formatSourceText(falseRoot);
    return {
      mark: 'warning',
      label: `${root} doesn’t work`,
      title: 'A false root',
      explanation: `Each step follows, but ${root} doesn’t solve the problem’s first line. Leave it out in your next line.`,
    };
  }
  const follower = result?.status === 'checked' || result?.status === 'implied' ? result : null;
  const provisos = follower && describeProvisos(follower.provisos);
  const reminder = follower?.reminder;
  const sentences = [
    provisos ? `This line follows, ${provisos}.` : 'This line follows.',
    reminder && `${describeReminder(reminder)}.`,
  ];
  return {
    mark: 'check',
    label: reminder ? REMINDER_LABELS[reminder] : provisos,
    title: 'Checked',
    explanation: sentences.filter(Boolean).join(' '),
  };
}

function createUnmarkedText(label: string, explanation: string): VerdictText {
  return { mark: null, label, title: label, explanation };
}

/** Null while the line is being checked, or if it claims nothing. */
export function getVerdictText(verdict: Verdict | null): VerdictText | null {
  if (!verdict) return null;
  switch (verdict.status) {
    case 'checked':
    case 'implied':
      return describeFollower(verdict);
    case 'differs': {
      const evidence = verdict.result?.status === 'differs' ? verdict.result.evidence : null;
      const [explanation = 'It doesn’t follow from the line above.'] = evidence
        ? explainDifference(evidence)
        : [];
      return { mark: 'warning', label: 'Differs', title: 'This line differs', explanation };
    }
    case 'followsMistake':
      return createUnmarkedText(
        'Follows a mistake',
        'This line agrees with the one above it, but an earlier line differs. Correct that line, and this one is checked again.',
      );
    case 'changed':
      return createUnmarkedText(
        'Changed',
        'This line changes the formula on purpose. Later lines are checked against it.',
      );
    case 'undecided':
      return createUnmarkedText(
        'Not checked',
        'Termwise could neither prove nor disprove that this line follows.',
      );
    case 'none':
      return null;
  }
}

export function speakVerdict(verdict: Verdict | null): string | null {
  const text = getVerdictText(verdict);
  if (text?.mark !== 'check') return text?.label ?? null;
  return text.label ? `Checked, ${text.label}` : 'Checked';
}
