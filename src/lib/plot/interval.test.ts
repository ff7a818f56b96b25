import { getRoundStep } from './interval';

describe('getRoundStep', () => {
  it.each([
    [1, 1],
    [1.1, 2],
    [0.03, 0.05],
    [600, 1000],
  ])('rounds %d up to %d', (minimumStep, expected) => {
    expect(getRoundStep(minimumStep)).toBe(expected);
  });
});
