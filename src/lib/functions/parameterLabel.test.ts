import { formatParameterLabel } from './parameterLabel';

it.each([
  ['expr', 'Expression'],
  ['power_exp', 'Power exponent'],
  ['new variable', 'New variable'],
  ['x0', 'x0'],
  ['nu', 'nu'],
])('labels %s as %s', (name, expected) => {
  expect(formatParameterLabel(name)).toBe(expected);
});
