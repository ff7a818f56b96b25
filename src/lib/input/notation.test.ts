import { readAsSource, requireParsed } from '../../../test/support/typedInput';
import { printSource } from '../expression/printSource';
import { parseInput, type InputOptions } from './parseInput';

function readWith(text: string, options: InputOptions, knownNames: string[] = []): string {
  return printSource(requireParsed(parseInput(text, new Set(knownNames), options)).expression);
}

describe('typed notation', () => {
  it.each([
    ['1/2 ÷ 3/4', '1/2/(3/4)'],
    ['6 ÷ 2/3', '6/(2/3)'],
    ['8/9 ÷ 2/3', '8/9/(2/3)'],
    ['3/4 divided by 1/2', '3/4/(1/2)'],
    [String.raw`1/2 \div 3/4`, '1/2/(3/4)'],
    ['6 ÷ 1 1/2', '6/(1 1/2)'],
    ['6 ÷ 2 × 3', '6/2*3'],
    ['8 ÷ 4 ÷ 2', '8/4/2'],
    ['x{1}/{2}', 'x*(1/2)'],
  ])('reads the division %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['6x10^8/3x10^4', '6*10**8/(3*10**4)'],
    ['6 × 10^8 ÷ 3 × 10^4', '6*10**8/(3*10**4)'],
    ['ln 2×10⁻⁵', 'log(2*10**(-5))'],
    ['6*10**8/3*10**4', '6*10**8/3*10**4'],
    ['1.6 e-19', '1.6e-19'],
    [String.raw`\frac{1.6e-19}{2}`, '1.6e-19/2'],
    ['2 e-1', '2*e - 1'],
    ['1,00,000', '100000'],
    [String.raw`12,\! 345,\! 678`, '12345678'],
    ['[1 200; 3 400]', 'Matrix([[1, 200], [3, 400]])'],
    ['sin0.5', 'sin(0.5)'],
    ['1 and 1/2', '1 1/2'],
    [String.raw`-3\frac{1}{2}`, '-3 1/2'],
    ['3{1}/{2}', '3 1/2'],
    ['0.3̅', '0.[3]'],
    ['0.1̅4̅', '0.[14]'],
    ['0.(3)', '0.[3]'],
    ['0.5(4)', '0.5*(4)'],
    [String.raw`0.1\overline{6}`, '0.1[6]'],
    [String.raw`0.\dot{1}4285\dot{7}`, '0.[142857]'],
    ['x ≈ 1.414', 'x = Approx("1.414", 4)'],
    [String.raw`\approx -0.050`, '-Approx("0.050", 2)'],
    ['sin 30^o', 'sin(30°)'],
    [String.raw`\sin(x+30)^\circ`, 'sin((x + 30)°)'],
    ['20% 5', '20%*5'],
    ['$^5C_2$', 'binomial(5, 2)'],
    ['negative 3', '-3'],
    ['10 choose 3', 'binomial(10, 3)'],
    ['x ≡ 2 (mod 5)', 'Mod(x, 5) = Mod(2, 5)'],
  ])('reads the numbers of %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [String.raw`\varphi + \phi`, 'varphi + phi'],
    ['φ + ϕ', 'varphi + phi'],
    ['φ', 'phi'],
    [String.raw`\hat{y}_i`, 'y_hat_i'],
    ['ŷ_i', 'y_hat_i'],
    [String.raw`\sum_{i=1}^n \hat{y}_i`, 'Sum(y_hat[i], (i, 1, n))'],
    [String.raw`R_{\mu\nu}`, 'R_mu_nu'],
    ['R_{μν}', 'R_mu_nu'],
    ['f^{-1}(x)', 'f_inv(x)'],
    ['g⁻¹(3)', 'g_inv(3)'],
    [String.raw`\mathbf{u} \times \mathbf{v}`, 'cross(u_bold, v_bold)'],
    [String.raw`q\vec v \times 2\vec B`, 'q*cross(v_vec, 2*B_vec)'],
    [String.raw`\vec a \cdot (\vec b + \vec c)`, 'dot(a_vec, b_vec + c_vec)'],
    [String.raw`\vec a \times 2`, 'a_vec*2'],
    [String.raw`\Re{z + w}`, 're(z + w)'],
  ])('reads the names of %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [
      "y'' + y = 0, y(pi/2) = 1, y'(0) = 0",
      `y''⟨x⟩ + y⟨x⟩ = 0, Function("y")(pi/2) = 1, y'(0) = 0`,
    ],
    ['ẍ = -x', 'x˙˙⟨t⟩ = -x⟨t⟩'],
    [String.raw`\dot{x}_1 = x_2`, 'x_1˙⟨t⟩ = x_2'],
    ["(x^2)'", "(x**2)'⟨x⟩"],
    ['Differentiate y = x^2', 'Derivative(x**2, x)'],
    ['integrate f(t) = 2t', 'Integral(2*t, t)'],
    ['{dy}/{dx}', 'Derivative(y⟨x⟩, x)'],
  ])('reads the derivatives of %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['x > 3 and x < 1', 'x > 3, x < 1'],
    ['x >= 3 and x <= 1', 'x >= 3, x <= 1'],
    ['(x ≥ 1 and 2x < x − 1) or (x < 1 and x > 0)', 'x >= 1, 2*x < x - 1 or x < 1, x > 0'],
    ['(x > 1 or x < 0) and x != 5', '(x > 1 or x < 0), x != 5'],
    ['Not(x > 0 and x < 1)', 'Not(And(x > 0, x < 1))'],
    ['x^2 = 4 => x = 2 or x = -2', 'Implies(x**2 = 4, x = 2 or x = -2)'],
    ['(0, 1/2) U (2, 3)', 'Union(Interval(0, 1/2, True, True), Interval(2, 3, True, True))'],
    ['{1} U {2}', 'Union(FiniteSet(1), FiniteSet(2))'],
    ['{x | x > 0}', 'ConditionSet(x, x > 0)'],
    [String.raw`\begin{cases}x &+ y &= 3 \\ x &- y &= 1\end{cases}`, 'x + y = 3, x - y = 1'],
    ['No real solutions', 'EmptySet'],
    ['x in all real numbers', 'Contains(x, Reals)'],
    ['x₁,₂ = ±1', 'x[1, 2] = ±1'],
    ['= 2x + 3', '2*x + 3'],
  ])('reads the statement %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it('reads a primed letter as the name that the formula already has', () => {
    expect(readWith('2ω′', {}, ['omega_prime'])).toBe('2*omega_prime');
  });

  it('reads a letter as the function that the formula already has', () => {
    const dependentVariables = new Map([['q', ['t']]]);
    expect(readWith("q' + q", { dependentVariables })).toBe("q'⟨t⟩ + q⟨t⟩");
  });
});

describe('input in degrees', () => {
  it.each([
    ['tan 45', 'tan(45°)'],
    ['cos(-22.5)', 'cos(-22.5°)'],
    ['sin(2x + 30)', 'sin(2*x + 30°)'],
    ['sin 30°', 'sin(30°)'],
    ['sin(pi/6)', 'sin(pi/6)'],
    ['sin(pi + 1)', 'sin(pi + 1)'],
    ['asin(1) + sinh(1)', 'asin(1) + sinh(1)'],
  ])('reads %s as %s', (input, expected) => {
    expect(readWith(input, { angleUnit: 'degrees' })).toBe(expected);
  });

  it('offers degrees for an angle that is arithmetic on numbers', () => {
    const { hints } = requireParsed(parseInput('sin(60/2)', new Set(), { angleUnit: 'degrees' }));
    expect(hints.map(({ alternativeText }) => alternativeText)).toEqual(['sin((60/2)°)']);
  });
});
