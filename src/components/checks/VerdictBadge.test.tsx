import { render, screen } from '@testing-library/react-native';
import type { LineComparison } from '../../lib/checks/comparison';
import type { VerdictStatus } from '../../lib/page/line';
import { VerdictBadge } from './VerdictBadge';

const CHECKED = { status: 'checked', provisos: [], reminder: null } as const;
const IMPLIED = {
  ...CHECKED,
  status: 'implied',
  reminder: 'checkSolutions',
  falseRoot: null,
} as const;

function renderBadge(status: VerdictStatus, result: LineComparison | null = null): void {
  render(<VerdictBadge verdict={{ status, result, referenceIndex: 1 }} onPress={jest.fn()} />);
}

it.each<[string, VerdictStatus, LineComparison | null]>([
  ['Checked', 'checked', CHECKED],
  [
    'Checked where x ≠ 0',
    'checked',
    { ...CHECKED, provisos: [{ kind: 'condition', source: 'x != 0' }] },
  ],
  ['Check the roots later', 'implied', IMPLIED],
  ['x = −1 is a false root', 'implied', { ...IMPLIED, falseRoot: 'x = -1' }],
  ['Differs', 'differs', null],
  ['Follows a mistake', 'followsMistake', CHECKED],
  ['Changed', 'changed', null],
  ['Not checked', 'undecided', null],
])('is named "%s"', (expected, status, result) => {
  renderBadge(status, result);
  expect(screen.getByTestId('verdict')).toHaveAccessibleName(expected);
});

it('does not write out a reminder that the line above has', () => {
  const verdict = { status: 'implied', result: IMPLIED, referenceIndex: 1 } as const;
  render(<VerdictBadge verdict={verdict} verdictAbove={verdict} />);
  expect(screen.queryByText('Check the roots later')).toBeNull();
});

it('renders nothing for a line that claims nothing', () => {
  renderBadge('none');
  expect(screen.toJSON()).toBeNull();
});
