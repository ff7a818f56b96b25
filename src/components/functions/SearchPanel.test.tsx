import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeEngine, createTransformResponse } from '../../../test/support/fakeEngine';
import { createTarget } from '../../../test/support/operationCases';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { SearchPanel } from './SearchPanel';

// With no layout, FlashList would mount a row for every function.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

async function renderPanel(query: string) {
  const cannedRequests = [{ op: 'runFunction', response: createTransformResponse('10') }];
  const app = openTestSession(['5'], { engine: createFakeEngine({ cannedRequests }).engine });
  const onClose = jest.fn();
  renderWithServices(<SearchPanel target={createTarget('5')} onClose={onClose} />, app);
  await screen.findByText('Suggested');
  fireEvent.changeText(screen.getByLabelText('Search functions'), query);
  return { app, onClose };
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SearchPanel', () => {
  it('says what to try when nothing matches', async () => {
    await renderPanel('qqzz');

    expect(screen.getByText('No function matches')).toBeOnTheScreen();
  });

  it('runs the chosen function and adds a step', async () => {
    const { app, onClose } = await renderPanel('choose');

    pressButton(/, binomial:/);
    fireEvent.changeText(screen.getByLabelText('k'), '2');
    pressButton('Run');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(app.stores.editor.getState().line.step.source).toBe('10');
  });

  it('shows the advanced options only on request', async () => {
    await renderPanel('factor');
    pressButton(/, factor:/);
    expect(screen.queryByLabelText('Modulus')).toBeNull();

    pressButton('More options');

    expect(screen.getByLabelText('Modulus')).toBeOnTheScreen();
  });

  it('keeps the query after going back from a form', async () => {
    await renderPanel('choose');

    pressButton(/, binomial:/);
    pressButton('Back');

    expect(screen.getByLabelText('Search functions')).toHaveDisplayValue('choose');
  });
});
