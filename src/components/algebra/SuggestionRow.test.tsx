import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTarget } from '../../../test/support/operationCases';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { createDraft } from '../../../test/support/sessionFixtures';
import { openTestSession } from '../../../test/support/testApp';
import { SuggestionRow } from './SuggestionRow';

function renderPracticeRow(): void {
  const target = createTarget('x**2 - 1');
  const app = openTestSession(['x**2 - 1']);
  app.stores.editor.getState().dispatch({ type: 'setPractice', isPractice: true });
  renderWithServices(<SuggestionRow target={target} />, app);
  const draft = createDraft('(x - 1)*(x + 1)', { label: 'Factor' });
  const factor = {
    status: 'changed',
    draft,
    replacement: draft.expression,
    selection: null,
  } as const;
  act(() =>
    app.stores.previews.setState({ subject: { target, evaluate: true }, outcomes: { factor } }),
  );
}

describe('SuggestionRow in Practice', () => {
  it('hides the suggestions', () => {
    renderPracticeRow();

    expect(screen.queryByText('Factor')).toBeNull();
  });

  it('shows them on request', () => {
    renderPracticeRow();

    fireEvent.press(screen.getByRole('button', { name: 'Show suggestions' }));

    expect(screen.getByText('Factor')).toBeOnTheScreen();
  });
});
