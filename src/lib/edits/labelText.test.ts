import { parseSource } from '../expression/parseSource';
import { formatLabelText } from './labelText';

describe('formatLabelText', () => {
  it.each([
    ['x**2 - 6*x', 'x² − 6x'],
    ['x**25', 'x^25'],
    ['2*3', '2·3'],
    ['x1*y', 'x1·y'],
    ['2*pi*sqrt(r)', '2π·√r'],
    ['sqrt(x + 1)', '√(x + 1)'],
    ['log(Abs(theta))', 'ln(|θ|)'],
    ['log(x, 2)', 'log(x, 2)'],
    ['e**x**2', 'e^(x²)'],
    ['Derivative(Function("y")(x), x)', 'dy/dx'],
    ['sqrt(x)**2', '(√x)²'],
    ['Symbol("i")**2', 'i²'],
    ['x != 0', 'x ≠ 0'],
    ['length + width + height + depth + radius', 'length + width + height + depth…'],
  ])('writes %s as %s', (source, expected) => {
    expect(formatLabelText(parseSource(source))).toBe(expected);
  });
});
