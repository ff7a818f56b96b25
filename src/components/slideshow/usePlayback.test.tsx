import { act, renderHook } from '@testing-library/react-native';
import { usePlayback } from './usePlayback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPlayback() {
  return renderHook(() => usePlayback(3, 1)).result;
}

/** React schedules each step's timer after it renders the step, so time advances a step at a time. */
function advanceSeconds(seconds: number) {
  for (let count = 0; count < seconds; count += 1) act(() => jest.advanceTimersByTime(1000));
}

it('shows the last step for its full time, then stops', () => {
  const playback = renderPlayback();

  advanceSeconds(2);
  expect(playback.current).toMatchObject({ stepIndex: 2, isPlaying: true });

  advanceSeconds(1);
  expect(playback.current).toMatchObject({ stepIndex: 2, isPlaying: false });
});

it('does not advance while it is paused', () => {
  const playback = renderPlayback();

  act(() => playback.current.togglePlaying());
  advanceSeconds(5);

  expect(playback.current.stepIndex).toBe(0);
});

it('plays again from the first step after the end', () => {
  const playback = renderPlayback();
  advanceSeconds(3);

  act(() => playback.current.togglePlaying());

  expect(playback.current).toMatchObject({ stepIndex: 0, isPlaying: true });
});

it('gives a step chosen by hand its full time', () => {
  const playback = renderPlayback();
  act(() => jest.advanceTimersByTime(900));

  act(() => playback.current.moveBy(1));
  act(() => jest.advanceTimersByTime(900));

  expect(playback.current.stepIndex).toBe(1);
});

it('does not move before the first step', () => {
  const playback = renderPlayback();

  act(() => playback.current.moveBy(-1));

  expect(playback.current.stepIndex).toBe(0);
});
