import { render, screen } from '@testing-library/react-native';
import type { StepVerdict } from '../../lib/derivation/model';
import { VerdictBadge } from './VerdictBadge';

it.each<[string, StepVerdict]>([
  ['Checked', { status: 'checked' }],
  ['Not checked', { status: 'undecided' }],
  ['Differs', { status: 'differs', counterexample: null }],
  ['Differs at x = −1', { status: 'differs', counterexample: 'x = -1' }],
  ['Differs at a = 1, b = 1', { status: 'differs', counterexample: 'a = 1, b = 1' }],
])('shows "%s"', (expected, verdict) => {
  render(<VerdictBadge verdict={verdict} />);
  expect(screen.getByText(expected)).toBeTruthy();
});

it('leaves out a point that is too long to show in full', () => {
  const counterexample = [...'abcdpqrs'].map((name) => `${name} = 1`).join(', ');
  render(<VerdictBadge verdict={{ status: 'differs', counterexample }} />);
  expect(screen.getByText('Differs')).toBeTruthy();
});

it.each<StepVerdict | null>([null, { status: 'unrelated' }])(
  'renders nothing for %j',
  (verdict) => {
    render(<VerdictBadge verdict={verdict} />);
    expect(screen.toJSON()).toBeNull();
  },
);
