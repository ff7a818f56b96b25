import {
  createDeadlineBuffer,
  MAX_DEADLINE_EXTENSION_MS,
  REFERENCE_POLLS_PER_MS,
} from './deadline';

const DEADLINE_MS = 100;

/** Polls `pollsPerMs` times in each millisecond. Returns the time until the first signal. */
function pollUntilSignal(buffer: Int32Array, pollsPerMs: number): number {
  const startTime = performance.now();
  for (;;) {
    jest.advanceTimersByTime(1);
    for (let index = 0; index < pollsPerMs; index += 1) {
      if (buffer[0] !== 0) return performance.now() - startTime;
    }
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('signals at the deadline on a fast CPU', () => {
  const buffer = createDeadlineBuffer(DEADLINE_MS);
  expect(pollUntilSignal(buffer, 2 * REFERENCE_POLLS_PER_MS)).toBe(DEADLINE_MS);
});

it('signals after the same amount of work on a slow CPU', () => {
  const buffer = createDeadlineBuffer(DEADLINE_MS);
  expect(pollUntilSignal(buffer, REFERENCE_POLLS_PER_MS / 5)).toBe(5 * DEADLINE_MS);
});

it('limits the extension for a computation that rarely polls', () => {
  const buffer = createDeadlineBuffer(DEADLINE_MS);
  expect(pollUntilSignal(buffer, 1)).toBe(DEADLINE_MS + MAX_DEADLINE_EXTENSION_MS);
});

it('repeats the signal after an interval', () => {
  const buffer = createDeadlineBuffer(DEADLINE_MS);
  pollUntilSignal(buffer, REFERENCE_POLLS_PER_MS);
  expect(pollUntilSignal(buffer, REFERENCE_POLLS_PER_MS)).toBe(20);
});
