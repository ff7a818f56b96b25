import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { parseSource } from '../../lib/expression/parseSource';
import { TransformPanel } from './TransformPanel';

const TARGET = { root: parseSource('x + 1'), selection: null, symbols: [], conditions: [] };

function renderPanel(isPractice = false) {
  const app = openTestSession(['x + 1']);
  app.stores.editor.getState().dispatch({ type: 'setPractice', isPractice });
  const { stores } = renderWithServices(
    <TransformPanel target={TARGET} onChoose={jest.fn()} onRun={jest.fn()} onClose={jest.fn()} />,
    app,
  );
  return function deliverUnchangedOutcome() {
    const outcomes = { expand: { status: 'unchanged', note: 'Nothing changed' } } as const;
    act(() => stores.previews.setState({ subject: { target: TARGET, evaluate: true }, outcomes }));
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('TransformPanel', () => {
  it('leaves out a transform that is known to change nothing when the sheet opens', () => {
    const deliverUnchangedOutcome = renderPanel();

    deliverUnchangedOutcome();

    expect(screen.queryByRole('button', { name: /^Expand/ })).toBeNull();
  });

  it('gives no outcome away in Practice', () => {
    const deliverUnchangedOutcome = renderPanel(true);

    deliverUnchangedOutcome();

    expect(screen.getByRole('button', { name: 'Expand' })).toBeOnTheScreen();
  });

  it('shows the previews in Practice on request', () => {
    renderPanel(true);

    fireEvent.press(screen.getByRole('button', { name: 'Show results' }));

    expect(screen.getByRole('button', { name: 'Simplify' })).toBeBusy();
  });

  it('keeps a row in position when its outcome arrives after the sheet has opened', () => {
    const deliverUnchangedOutcome = renderPanel();
    act(() => jest.advanceTimersByTime(1000));

    deliverUnchangedOutcome();

    expect(screen.getByRole('button', { name: 'Expand: No change' })).toBeOnTheScreen();
  });
});
