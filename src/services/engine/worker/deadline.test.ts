import { createDeadlineBuffer } from './deadline';

const SIGINT = 2;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds no signal before the deadline', () => {
  const buffer = createDeadlineBuffer(100);
  jest.advanceTimersByTime(99);
  expect(buffer[0]).toBe(0);
});

it('signals at the first poll after the deadline', () => {
  const buffer = createDeadlineBuffer(100);
  jest.advanceTimersByTime(100);
  expect(buffer[0]).toBe(SIGINT);
});

it('repeats the signal after an interval for cleanup code', () => {
  const buffer = createDeadlineBuffer(0);
  const signals = [buffer[0], buffer[0]];
  jest.advanceTimersByTime(20);
  expect([...signals, buffer[0]]).toEqual([SIGINT, 0, SIGINT]);
});
