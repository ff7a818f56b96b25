import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listDerivativeSteps } from './derivativeSteps';

function listLines(operand: string): string[] | undefined {
  return listDerivativeSteps(parseSource(`Derivative(${operand}, x)`))?.map(
    ({ label, expression }) => `${label}: ${printSource(expression).replaceAll('Derivative', 'D')}`,
  );
}

it.each([
  ['7 - x**2', 'Sum rule: D(7, x) - D(x**2, x)'],
  ['3*x**2', 'Constant multiple rule: 3*D(x**2, x)'],
  ['x**(1/2)', 'Power rule: 1/2*x**(-1/2)'],
  ['x**n', 'Power rule: n*x**(n - 1)'],
  ['x*sin(x)', 'Product rule: D(x, x)*sin(x) + x*D(sin(x), x)'],
  ['sin(x)/x', 'Quotient rule: (D(sin(x), x)*x - sin(x)*D(x, x))/x**2'],
  ['cos(2*x)', 'Chain rule with the inner function 2x: -sin(2*x)*D(2*x, x)'],
  ['4/x**2', 'Write the fraction with a negative power: D(4*x**(-2), x)'],
  ['y**2', 'The derivative of a constant is 0: 0'],
])('starts the derivative of %s with one rule', (operand, expected) => {
  expect(listLines(operand)?.[0]).toBe(expected);
});

it('applies one rule to every term that needs it', () => {
  expect(listLines('x**3 + x**2')?.[1]).toBe('Power rule: 3*x**2 + 2*x');
});

it('keeps the derivative of an undefined function', () => {
  expect(listLines('2*f(x)')).toEqual(['Constant multiple rule: 2*D(f(x), x)']);
});

it('returns null if a part has no rule', () => {
  expect(listDerivativeSteps(parseSource('Derivative(x + gamma(x), x)'))).toBeNull();
});
