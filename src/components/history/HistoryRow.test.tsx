import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import type { Step } from '../../lib/document/document';
import type { Line } from '../../lib/page/line';
import { HistoryRow } from './HistoryRow';

/** A screen reader gets the row's name alone, so what the row shows counts as hidden. */
const SHOWN = { includeHiddenElements: true };

function renderLastRow(
  sources: string[],
  fields: Partial<Line> = {},
  stepFields: Partial<Step> = {},
) {
  const app = openTestSession(sources);
  const { line } = app.stores.editor.getState();
  renderWithServices(
    <HistoryRow
      line={{ ...line, ...fields, step: { ...line.step, ...stepFields } }}
      stepNumber={line.index}
      heading="1. Simplify"
      isCurrent
      width={358}
      onPress={() => {}}
    />,
    app,
  );
}

it('shows the problem’s title and the note', () => {
  renderLastRow(['x'], {}, { note: 'Start here' });

  expect(screen.getByText('1. Simplify')).toBeTruthy();
  expect(screen.getByText('Start here', SHOWN)).toBeTruthy();
});

it('speaks the label, formula, conditions and verdict', () => {
  renderLastRow(['x + 1'], {
    conditions: ['x > 0'],
    verdict: { status: 'checked', result: null, referenceIndex: 0 },
  });

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Step 1, Edit, x plus 1, where x is greater than 0, Checked',
  );
});

it('shows the previous formula if the step removed a part of it', () => {
  renderLastRow(['a + b', 'a + c']);

  expect(screen.getByLabelText('a plus b', SHOWN)).toBeTruthy();
});

it('omits the previous formula if the step only added to it', () => {
  renderLastRow(['a + b', 'a + b + c']);

  expect(screen.queryByLabelText('a plus b', SHOWN)).toBeNull();
});

it('shows a message for a step that cannot be read', () => {
  renderLastRow(['x'], {}, { source: 'x +* ?' });

  expect(screen.getByText(/^This step can’t be read/, SHOWN)).toBeTruthy();
});
