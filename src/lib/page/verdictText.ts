import { findFalseRoot } from '../checks/comparison';
import {
  describeProvisos,
  describeReminder,
  explainDifference,
  formatSourceText,
} from '../checks/describeComparison';
import { describeVerdict } from './describeVerdict';
import type { Verdict } from './line';
import { getEvidence, getMistake } from './mistakeHighlights';

/** What the margin and the verdict's sheet say. */
export interface VerdictText {
  readonly mark: 'check' | 'warning' | null;
  /** Beside the mark. Empty leaves the mark alone. */
  readonly label: string;
  readonly title: string;
  readonly explanation: string;
}

const EXPLANATIONS = {
  differs: 'It doesn’t follow from the line above.',
  followsMistake:
    'This line agrees with the one above it, but an earlier line differs. Correct that line, and this one is checked again.',
  changed: 'This line changes the formula on purpose. Later lines are checked against it.',
  undecided: 'Termwise could neither prove nor disprove that this line follows.',
};

function describeFollower({ status, result }: Verdict, summary: string): VerdictText {
  const falseRoot = status === 'implied' && result ? findFalseRoot(result) : null;
  if (falseRoot !== null) {
    const root = formatSourceText(falseRoot);
    const explanation = `Each step follows, but ${root} doesn’t solve the problem’s first line. Leave it out of your next line.`;
    return { mark: 'warning', label: summary, title: 'A false root', explanation };
  }
  const follower = result?.status === 'checked' || result?.status === 'implied' ? result : null;
  const provisos = follower && describeProvisos(follower.provisos);
  const sentences = [
    provisos ? `This line follows, ${provisos}.` : 'This line follows.',
    follower?.reminder && `${describeReminder(follower.reminder)}.`,
  ];
  return {
    mark: 'check',
    // The mark stands for the word.
    label: summary.replace(/^Checked(, but)? ?/, ''),
    title: 'Checked',
    explanation: sentences.filter(Boolean).join(' '),
  };
}

/** Null while the line is being checked, or if it claims nothing. */
export function getVerdictText(verdict: Verdict | null): VerdictText | null {
  const summary = verdict && describeVerdict(verdict);
  if (!summary || verdict.status === 'none') return null;
  const { status } = verdict;
  if (status === 'checked' || status === 'implied') return describeFollower(verdict, summary);
  if (status !== 'differs') {
    return { mark: null, label: summary, title: summary, explanation: EXPLANATIONS[status] };
  }
  const mistake = getMistake(verdict);
  const warning = { mark: 'warning', label: 'Differs' } as const;
  if (mistake) return { ...warning, title: mistake.title, explanation: mistake.sentence };
  const evidence = getEvidence(verdict);
  const [explanation = EXPLANATIONS.differs] = evidence ? explainDifference(evidence) : [];
  return { ...warning, title: 'This line differs', explanation };
}
