import { readAsSource, requireParsed } from '../../../test/support/typedInput';
import { parseInput } from './parseInput';

function listHints(text: string, knownNames: string[] = []) {
  return requireParsed(parseInput(text, new Set(knownNames))).hints;
}

describe('reading hints', () => {
  it.each([
    ['ax+ax^2', 'Read ax as a·x', 'ax + ax**2'],
    ['1/2x', 'Read the denominator as 2', '1/(2*x)'],
    ['6÷2(1+2)', 'Read the denominator as 2', '6/(2*(1 + 2))'],
    ['e^2x', 'Read the exponent as 2', 'e**(2*x)'],
    ['√2x', 'Read the root as 2', 'sqrt(2*x)'],
    ['E^x', 'Read E as a variable', 'e**x'],
    ['2+3I', 'Read I as a variable', '2 + 3*i'],
    ['2+3j', 'Read j as a variable', '2 + 3*i'],
    ['x ∈ R', 'Read R as a variable', 'Contains(x, Reals)'],
    ['x^1/2', 'Read the exponent as 1', 'x**(1/2)'],
    ['y^(4)', 'Read y^(4) as a power', "y''''⟨x⟩"],
    ["y^(5) = y'", 'Read y^(5) as a derivative', "y⟨x⟩**5 = y'⟨x⟩"],
    ['A^T B', 'Read ^T as a power', 'A.T*B'],
    ['5 x (3+2)', 'Read x as a multiplication sign', '5*x*(3 + 2)'],
    ['log x', 'Read log as the natural logarithm', 'log(x, 10)'],
    ['f(x+1)', 'Read f(…) as a function', 'f*(x + 1)'],
    ['y(x)', 'Read y(…) as a product', 'Function("y")(x)'],
    ['sin pi/2', 'Read sin as applying to pi alone', 'sin(pi/2)'],
    ['asinx', 'Read asin as an inverse function', 'a*sin(x)'],
    ['Asin(x)', 'Read Asin as A·sin', 'asin(x)'],
    ['floor x', 'Read floor as a variable', 'floor(x)'],
    ['1,500', 'Read 1,500 as 1500', '1.500'],
    ['2e+1', 'Read 2e+1 as scientific notation', '2*e + 1'],
    ['5!=120', 'Read != as ≠', 'factorial(5) = 120'],
    ['2. x', 'Read 2. as an exercise’s number', '2*x'],
    ['2 x 3', 'Read x as a multiplication sign', '2*x*3'],
    ['5C2', 'Read as 5 times C2', 'binomial(5, 2)'],
    ['5P2', 'Read as 5 times P2', 'FallingFactorial(5, 2)'],
    ['x2+5x', 'Read x2 as one name', 'x**2 + 5*x'],
    ['3x4', 'Read x4 as one name', '3*4'],
    ['sin2(x)', 'Read 2 as a factor inside sin', 'sin(x)**2'],
    ['(a) x', 'Read (a) as an exercise’s label', '(a)*x'],
    ['D[Sin[x], {x, 2}]', 'Read D[…] as an entry', 'Derivative(sin(x), (x, 2))'],
    ['{{1,x^{2}},{3,4}}', 'Read as a set of sets', 'Matrix([[1, x**2], [3, 4]])'],
    ['(f - g)(x + 1)', 'Read (f - g)(…) as a product', '(f(x + 1) - g(x + 1))'],
    ['6x10^8/3x10^4', 'Read 3x10^4 as one number', '6*10**8/3*10**4'],
    ['6/3*10^4', 'Read 3 apart from its power of 10', '6/(3*10**4)'],
    ['1.6 e-19', 'Read 1.6 e-19 as scientific notation', '1.6*e - 19'],
    ['(2) 3x=12', 'Read (2) as an exercise’s label', '(2)*3*x = 12'],
    ['x + y = 3 (1)', 'Read the last bracket as an equation’s number', 'x + y = 3*(1)'],
    ['(x+1(x-1)', 'Closed the open bracket at the end', '(x + 1)*(x - 1)'],
    ['sqrt(x+1', 'Closed the open bracket at the end', 'sqrt(x) + 1'],
    ['x<-2, x>2', 'Read these as alternatives, with “or”', 'x < -2, x > 2'],
    ['x=2 and x=3', 'Read these as alternatives, with “or”', 'x = 2, x = 3'],
    ['ω′ = 2ω', 'Read ω′ as a derivative', 'omega_prime = 2*omega'],
    [String.raw`\omega' = 2\omega`, 'Read \\omega′ as a derivative', 'omega_prime = 2*omega'],
    [String.raw`\log x`, 'Read log as the natural logarithm', 'log(x, 10)'],
    ['tan 45', 'Read 45 in radians', 'tan(45°)'],
    ['sin(x+30)°', 'Read ° as applying to the function’s value', 'sin((x + 30)°)'],
    ['2½', 'Read 2 1/2 as 2 + 1/2', '2*(1/2)'],
    ['lim x->0 x+x', 'Read lim as covering every term with x', '(Limit(x, x, 0)) + x'],
  ])('on %j say "%s" and offer %s', (input, message, alternative) => {
    const hints = listHints(input).map((hint) => [
      hint.message,
      readAsSource(hint.alternativeText),
    ]);
    expect(hints).toEqual([[message, alternative]]);
  });

  it.each([
    'x^2+2x+1',
    '1/(2x)',
    'ln x',
    'x(x+1)',
    'sinx',
    '∫ x dx',
    'x^2/3',
    'A**T',
    'y**(4)',
    'D[0, 1]',
    '{{1}, {2, 3}}',
    '(a + b)(x)',
    '(f + g)(x',
    '∂_{xy} u',
    'sin(x',
    'sin 2',
    "y' = y",
  ])('are absent for %j', (input) => {
    expect(listHints(input)).toEqual([]);
  });

  it('offer ln for In', () => {
    expect(listHints('In(x)')[0]?.alternativeText).toBe('ln(x)');
  });

  it('are absent for a name that the formula already uses', () => {
    expect(listHints('2E', ['E'])).toEqual([]);
  });
});
