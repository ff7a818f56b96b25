import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeEngine } from '../../../test/support/fakeEngine';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { EngineStatus } from './EngineStatus';

const ENDLESS_TASK = { label: 'Factor', run: () => new Promise<never>(() => {}) };

function renderStatus(options?: Parameters<typeof createFakeEngine>[0]) {
  const fake = createFakeEngine(options);
  const { stores } = renderWithServices(
    <EngineStatus />,
    openTestSession(['x'], { engine: fake.engine }),
  );
  return { ...fake, ...stores };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('EngineStatus', () => {
  it('shows the loading line until the engine is ready', () => {
    const { emitEvent } = renderStatus({ startsAutomatically: false });
    expect(screen.getByText('Loading math engine…')).toBeVisible();

    act(() => emitEvent({ type: 'ready' }));

    expect(screen.queryByText('Loading math engine…')).toBeNull();
  });

  it('offers Cancel only after two seconds', () => {
    const { algebra } = renderStatus();
    act(() => void algebra.getState().runTask(ENDLESS_TASK));

    act(() => jest.advanceTimersByTime(1999));
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeVisible();
  });

  it('confirms a cancellation', () => {
    const { algebra, editor } = renderStatus();
    act(() => void algebra.getState().runTask(ENDLESS_TASK));
    act(() => jest.advanceTimersByTime(2000));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(editor.getState().notice?.message).toMatch(/^Factor was cancelled/);
  });

  it('reloads the engine from the failed state', () => {
    const { emitEvent, commands } = renderStatus({ startsAutomatically: false });
    act(() => emitEvent({ type: 'startFailed', cause: 'WebAssembly is unavailable.' }));

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(commands).toEqual([{ type: 'reloadPage' }]);
  });
});
