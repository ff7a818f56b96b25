import { formatCount } from '../../utils/formatCount';
import { formatLabelText } from '../edits/labelText';
import { parseSource } from '../expression/parseSource';
import type { Difference, Proviso, Reminder } from './comparison';

const REMINDERS: Record<Reminder, string> = {
  constantOfIntegration: 'Remember + C',
  checkSolutions: 'This can add solutions, so check your answers in the first line',
  keepEquations: 'This follows from the system, but is only part of it',
  applyConditions: 'It solves the equation. Use the conditions to find its constants',
  particularSolution: 'It is a solution, but the general solution has more arbitrary constants',
};

/** Canonical source as plain text: `x = −1, y = 2`. */
export function formatSourceText(source: string): string {
  const node = parseSource(source);
  const parts = node.kind === 'system' ? node.children : [node];
  return parts.map((part) => formatLabelText(part)).join(', ');
}

function describeProviso(proviso: Proviso): string[] {
  switch (proviso.kind) {
    case 'condition':
      return [];
    case 'principalRoots':
      return ['with principal roots'];
    case 'decimalPlaces':
      return proviso.count === 0
        ? ['to the nearest whole number']
        : [`to ${formatCount(proviso.count, 'decimal place')}`];
    case 'significantFigures':
      return [`to ${formatCount(proviso.count, 'significant figure')}`];
  }
}

/** The words that follow a check mark: "for x > 0, y > 0". Null if there is no proviso. */
export function describeProvisos(provisos: readonly Proviso[]): string | null {
  const sources = provisos.flatMap((item) => (item.kind === 'condition' ? [item.source] : []));
  const preposition = sources.some((source) => /[<>]/.test(source)) ? 'for' : 'where';
  const conditions = `${preposition} ${sources.map(formatSourceText).join(', ')}`;
  const phrases = [
    ...(sources.length > 0 ? [conditions] : []),
    ...provisos.flatMap(describeProviso),
  ];
  return phrases.length > 0 ? phrases.join(', ') : null;
}

export function describeReminder(reminder: Reminder): string {
  return REMINDERS[reminder];
}

function describeChange({ change, point, message }: Difference): string {
  const solution = point === null ? null : formatSourceText(point);
  switch (change) {
    case 'value':
      return 'This line has a different value from the line above.';
    case 'dimension':
      return `The units don’t match. ${message}`;
    case 'rows':
      return `No row operations lead to this matrix. ${message}`;
    case 'derivative':
      return 'Differentiating the two lines gives different results.';
    case 'noValue':
      return 'Only one of the two lines has a value.';
    case 'lostSolution':
      return solution === null
        ? 'The line above is true, and this line is not.'
        : `A solution was lost: ${solution} satisfies the line above, but not this one.`;
    case 'gainedSolution':
      return solution === null
        ? 'This line is true, and the line above is not.'
        : `A solution was gained: ${solution} satisfies this line, but not the line above.`;
    case 'equation':
      return 'This doesn’t follow from the line above, although it has the same real solutions.';
    case 'notSolution':
      return 'Put into the equation, this gives two different sides.';
    case 'unmetCondition':
      return 'This solves the equation, but doesn’t meet one of its conditions.';
  }
}

function describeValues({ change, point, previousValue, nextValue }: Difference): string[] {
  if (previousValue === null && nextValue === null) return [];
  if (previousValue !== null && (change === 'notSolution' || change === 'unmetCondition')) {
    const position = point === null ? 'Here' : `At ${formatSourceText(point)},`;
    const subject = change === 'notSolution' ? 'equation' : 'condition';
    return [`${position} the ${subject} reads ${formatSourceText(previousValue)}.`];
  }
  const describeValue = (value: string | null): string =>
    value === null ? 'has no value' : `gives ${formatSourceText(value)}`;
  const subject = change === 'derivative' ? 'the derivative of ' : '';
  const values =
    `${subject}the line above ${describeValue(previousValue)}, ` +
    `and ${subject}this line ${describeValue(nextValue)}.`;
  return [point === null ? `Here ${values}` : `At ${formatSourceText(point)}, ${values}`];
}

/** What went wrong, then both values at the point. It never gives the correction away. */
export function explainDifference(difference: Difference): string[] {
  return [describeChange(difference), ...describeValues(difference)];
}
