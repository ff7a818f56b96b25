import { readAsSource, requireParsed } from '../../../../test/support/typedInput';
import { parseInput } from '../parseInput';

it.each([
  ['δ(t - 2)', 'DiracDelta(t - 2)'],
  [String.raw`\delta(t)`, 'DiracDelta(t)'],
  ['δ(1 + x)', 'delta*(1 + x)'],
])('reads %s as %s', (text, expected) => {
  expect(readAsSource(text)).toBe(expected);
});

it('keeps δ as a factor if the problem has that variable', () => {
  expect(readAsSource('δ(t - 2)', ['delta'])).toBe('delta*(t - 2)');
});

it('offers to read u(t - 2) as the unit step', () => {
  const { hints } = requireParsed(parseInput('3u(t - 2)', new Set()));

  expect(hints.map(({ alternativeText }) => readAsSource(alternativeText))).toEqual([
    '3*Heaviside(t - 2)',
  ]);
});
