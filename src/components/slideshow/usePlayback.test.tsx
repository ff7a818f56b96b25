import { act, renderHookAsync } from '@testing-library/react-native';
import { usePlayback } from './usePlayback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderPlayback({ isScreenReaderEnabled = false } = {}) {
  const screenReader = { isEnabled: async () => isScreenReaderEnabled };
  const { result } = await renderHookAsync(() => usePlayback(3, 1, screenReader));
  return result;
}

/** React schedules each step's timer after it renders the step, so time advances a step at a time. */
function advanceSeconds(seconds: number) {
  for (let count = 0; count < seconds; count += 1) act(() => jest.advanceTimersByTime(1000));
}

it('shows the last step for its full time, then stops', async () => {
  const playback = await renderPlayback();

  advanceSeconds(2);
  expect(playback.current).toMatchObject({ stepIndex: 2, isPlaying: true });

  advanceSeconds(1);
  expect(playback.current).toMatchObject({ stepIndex: 2, isPlaying: false });
});

it('does not advance while it is paused', async () => {
  const playback = await renderPlayback();

  act(() => playback.current.togglePlaying());
  advanceSeconds(5);

  expect(playback.current.stepIndex).toBe(0);
});

it('stays on the first step while a screen reader is on', async () => {
  const playback = await renderPlayback({ isScreenReaderEnabled: true });

  advanceSeconds(5);

  expect(playback.current).toMatchObject({ stepIndex: 0, isPlaying: false });
});

it('plays on request while a screen reader is on', async () => {
  const playback = await renderPlayback({ isScreenReaderEnabled: true });

  act(() => playback.current.togglePlaying());
  advanceSeconds(1);

  expect(playback.current).toMatchObject({ stepIndex: 1, isPlaying: true });
});

it('plays again from the first step after the end', async () => {
  const playback = await renderPlayback();
  advanceSeconds(3);

  act(() => playback.current.togglePlaying());

  expect(playback.current).toMatchObject({ stepIndex: 0, isPlaying: true });
});

it('gives a step chosen by hand its full time', async () => {
  const playback = await renderPlayback();
  act(() => jest.advanceTimersByTime(900));

  act(() => playback.current.moveBy(1));
  act(() => jest.advanceTimersByTime(900));

  expect(playback.current.stepIndex).toBe(1);
});

it('does not move before the first step', async () => {
  const playback = await renderPlayback();

  act(() => playback.current.moveBy(-1));

  expect(playback.current.stepIndex).toBe(0);
});
