import { TEST_FRAME } from '../../../test/support/plotFixtures';
import { getAxisTicks } from './ticks';

describe('getAxisTicks', () => {
  it('labels round numbers', () => {
    expect(getAxisTicks(TEST_FRAME).x.major).toEqual([-4, -2, 0, 2, 4]);
  });

  it('leaves more space for longer labels', () => {
    const frame = { ...TEST_FRAME, scale: { x: 50, y: 50 } };
    const distantFrame = { ...frame, center: { x: 1234567, y: 0 } };
    expect(getAxisTicks(distantFrame).x.major.length).toBeLessThan(
      getAxisTicks(frame).x.major.length,
    );
  });
});
