import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import type { Verdict } from '../../lib/page/line';
import { SlideCaption } from './SlideText';

function renderCaption(status: Verdict['status']) {
  const app = openTestSession(['2*x = 4', 'x = 3']);
  const line = {
    ...app.stores.editor.getState().line,
    verdict: { status, result: null, referenceIndex: 1 },
  };
  renderWithServices(<SlideCaption line={line} stage={{ width: 358, height: 560 }} />, app);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['differs', 'Differs'],
  ['followsMistake', 'Follows a mistake'],
] as const)('marks a slide whose verdict is %s', (status, expected) => {
  renderCaption(status);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('leaves a correct slide unmarked', () => {
  renderCaption('checked');

  expect(screen.queryByTestId('verdict')).toBeNull();
});
