import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { parseSource } from '../../lib/expression/parseSource';
import { listTransforms } from '../../lib/operations/catalog';
import { TransformPanel } from './TransformPanel';

const TARGET = { root: parseSource('x + 1 = 3'), selection: null, symbols: [], conditions: [] };
const TRANSFORM_IDS = listTransforms(TARGET).map(({ id }) => id);
const UNCHANGED = { status: 'unchanged', note: 'Nothing changed' } as const;

function renderPanel(isPractice = false) {
  const app = openTestSession(['x + 1 = 3']);
  app.stores.editor.getState().dispatch({ type: 'setPractice', isPractice });
  const { stores } = renderWithServices(
    <TransformPanel target={TARGET} onChoose={jest.fn()} onRun={jest.fn()} onClose={jest.fn()} />,
    app,
  );
  return function deliverUnchangedOutcomes(operationIds = ['expand']) {
    const outcomes = Object.fromEntries(operationIds.map((id) => [id, UNCHANGED]));
    act(() => stores.previews.setState({ subject: { target: TARGET, evaluate: true }, outcomes }));
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('TransformPanel', () => {
  it('leaves out a transform that is known to change nothing when the sheet opens', () => {
    const deliverUnchangedOutcomes = renderPanel();

    deliverUnchangedOutcomes();

    expect(screen.queryByRole('button', { name: /^Expand/ })).toBeNull();
  });

  it('gives no outcome away in Practice', () => {
    const deliverUnchangedOutcomes = renderPanel(true);

    deliverUnchangedOutcomes();

    expect(screen.getByRole('button', { name: 'Expand' })).toBeOnTheScreen();
  });

  it('shows the previews in Practice on request', () => {
    renderPanel(true);

    fireEvent.press(screen.getByRole('button', { name: 'Show results' }));

    expect(screen.getByRole('button', { name: 'Simplify' })).toBeBusy();
  });

  it('keeps a row in position while other outcomes are still to come', () => {
    const deliverUnchangedOutcomes = renderPanel();
    act(() => jest.advanceTimersByTime(1000));

    deliverUnchangedOutcomes();

    expect(screen.getByRole('button', { name: 'Expand: No change' })).toBeOnTheScreen();
  });

  it('removes the rows that change nothing when the last outcome arrives', () => {
    const deliverUnchangedOutcomes = renderPanel();
    act(() => jest.advanceTimersByTime(1000));

    deliverUnchangedOutcomes(TRANSFORM_IDS);

    expect(screen.queryByRole('button', { name: /No change/ })).toBeNull();
  });

  it('takes no tap just after its rows have moved', () => {
    const deliverUnchangedOutcomes = renderPanel();
    act(() => jest.advanceTimersByTime(1000));

    deliverUnchangedOutcomes(TRANSFORM_IDS);
    expect(screen.getByTestId('transform-results')).toHaveStyle({ pointerEvents: 'none' });

    act(() => jest.advanceTimersByTime(400));
    expect(screen.getByTestId('transform-results')).not.toHaveStyle({ pointerEvents: 'none' });
  });

  it('moves no row once the user has touched one', () => {
    const deliverUnchangedOutcomes = renderPanel();
    act(() => jest.advanceTimersByTime(1000));
    fireEvent(screen.getByTestId('transform-results'), 'touchStart');

    deliverUnchangedOutcomes(TRANSFORM_IDS);

    expect(screen.getByRole('button', { name: 'Expand: No change' })).toBeOnTheScreen();
  });

  it('lists Solve above the results of an equation', () => {
    renderPanel();

    const [firstCommand] = screen.getAllByRole('button', { name: /^(Solve|Simplify)/ });
    expect(firstCommand).toHaveAccessibleName(/^Solve/);
  });
});
