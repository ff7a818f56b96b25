import { createTarget } from '../../../test/support/operationCases';
import { printSource } from '../expression/printSource';
import { writeRealRoots } from './rootReadings';

const SYMBOLS = { p: 'positive', z: 'complex', A: 'matrix' } as const;

describe('writeRealRoots', () => {
  it.each([
    ['x**(1/3)', 'cbrt(x)'],
    ['(x - 1)**(2/3) = 4', 'cbrt(x - 1)**2 = 4'],
    ['x**(-3/5)', '1/root(x, 5)**3'],
    ['(-8)**(2/6)', 'cbrt(-8)'],
  ])('writes %s as %s', (source, expected) => {
    const { root, symbols } = createTarget(source);
    expect(printSource(writeRealRoots(root, symbols))).toBe(expected);
  });

  it.each(['x**(1/2)', 'x**(6/3)', 'x**0.2', '8**(1/3)', 'p**(1/3)', 'z**(1/3)', 'A**(1/3)'])(
    'leaves %s, which has one reading',
    (source) => {
      const { root, symbols } = createTarget(source, { symbols: SYMBOLS });
      expect(writeRealRoots(root, symbols)).toBe(root);
    },
  );
});
