import { readAsSource, requireParsed } from '../../../test/support/typedInput';
import { createSymbol } from '../expression/builders';
import { listNodes } from '../expression/path';
import { printSource } from '../expression/printSource';
import { parseInput, parsePartialInput } from './parseInput';

describe('parseInput', () => {
  it.each([
    ['x^2+2x+1', 'x**2 + 2*x + 1'],
    ['2(x+3)', '2*(x + 3)'],
    ['y(y+4)', 'y*(y + 4)'],
    ['(a+b)(a-b)', '(a + b)*(a - b)'],
    ['7 + b + a', '7 + b + a'],
    ['10/4', '10/4'],
    ['2+2=4', '2 + 2 = 4'],
    ['b^2-4ac', 'b**2 - 4*a*c'],
    ['ax^2+bx+c=0', 'a*x**2 + b*x + c = 0'],
    ['mass*velocity', 'mass*velocity'],
    ['E = mc^2', 'E = m*c**2'],
    ['I^2 R', 'I**2*R'],
    ['gamma + 2*lambda', 'gamma + 2*lambda'],
    ['gamma(5)', 'gamma(5)'],
    ['rN(1-N/K)', 'r*N*(1 - N/K)'],
    ['-RTlnK', '-R*T*log(K)'],
    ['x=2, x=3', 'x = 2 or x = 3'],
    ['x>2, x<-2', 'x > 2 or x < -2'],
    ['x>-2, x<2', 'x > -2, x < 2'],
    ['x^2 2^x', 'x**2*2**x'],
    ['N(pi)', 'N(pi)'],
    ['N(t) = 2t', 'Function("N")(t) = 2*t'],
    ['x(t) = Acos(ωt)', 'Function("x")(t) = A*cos(omega*t)'],
    ['-b+-sqrt(d)', '-b ± sqrt(d)'],
    ['3+-2', '3 + (-2)'],
    ['∫0^1 x dx', 'Integral(x, (x, 0, 1))'],
    ['mgsin(θ) + Bcos(ωt)', 'm*g*sin(theta) + B*cos(omega*t)'],
    ['x² − 3×y ÷ 2', 'x**2 - 3*y/2'],
    ['√x + ½', 'sqrt(x) + 1/2'],
    ['2πθ', '2*pi*theta'],
    ['a·b ≤ ∞', 'a*b <= oo'],
    ['1<x<3', '1 < x < 3'],
    ['x == 2', 'x = 2'],
    ['Eq(x, 2)', 'x = 2'],
    ['sin x cos x', 'sin(x)*cos(x)'],
    ['sin 2x', 'sin(2*x)'],
    ['sin^2(3y)', 'sin(3*y)**2'],
    ['sin^-1(x)', 'asin(x)'],
    ['Sin(x)', 'sin(x)'],
    ['cosec(2y)', 'csc(2*y)'],
    ['arctan x', 'atan(x)'],
    ['ln x', 'log(x)'],
    ['log10(x)', 'log(x, 10)'],
    ['e^(i pi)', 'e**(i*pi)'],
    ['|y-7|+1', 'Abs(y - 7) + 1'],
    ['5!', 'factorial(5)'],
    ['1/4y', '1/4*y'],
    ['f(x)+1', 'f(x) + 1'],
    ['(x^2+6x+9)-9', '(x**2 + 6*x + 9) - 9'],
    ['1e-3 + 2e', '1e-3 + 2*e'],
    ['sinx', 'sin(x)'],
    ['1/sqrt(LC)', '1/sqrt(L*C)'],
    ['08 + y', '8 + y'],
    ['.5x', '0.5*x'],
    ['-2^2^3', '-2**2**3'],
    ['(-3)^4', '(-3)**4'],
    ['y - (-6)', 'y - (-6)'],
    ['y/(1/5)', 'y/(1/5)'],
    ['sqrt(x+1', 'sqrt(x + 1)'],
    ['2[x+1]', '2*(x + 1)'],
    ['  x\u00a0+\t1\r\n', 'x + 1'],
    ['x_1 + x2', 'x_1 + x2'],
    ['[[1,2],[3,4]]', 'Matrix([[1, 2], [3, 4]])'],
    ['x+y=3, x-y=1', 'x + y = 3, x - y = 1'],
    ['x = -3 ± 2', 'x = -3 ± 2'],
    ['d/dx(x^2)', 'Derivative(x**2, x)'],
    ['∫ x^2 dx', 'Integral(x**2, x)'],
    ['Sum(i^2, (i, 1, n))', 'Sum(i**2, (i, 1, n))'],
  ])('reads %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['x\u00a0+\u202f1', 'x + 1'],
    ['\ufeff2\u200bx', '2*x'],
    ['a\u2062b', 'a*b'],
    ['sin\u2061(x)', 'sin(x)'],
    ['𝑥²＋２𝜋', 'x**2 + 2*pi'],
    ['x – 1', 'x - 1'],
    ['х + 1', 'x + 1'],
    ['6.02×10²³', '6.02*10**23'],
    ['x₁+x₂', 'x_1 + x_2'],
    ['ε₀µ₀', 'epsilon_0*mu_0'],
    ['Δy/Δx', 'Delta_y/Delta_x'],
    ['³√x', 'root(x, 3)'],
    ['Aᵀ', 'A.T'],
    ['⌊x⌋', 'floor(x)'],
    ['Limit(1/x, x, 0, dir=‘+’)', 'Limit(1/x, x, 0, dir="+")'],
  ])('reads the pasted characters of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['1,234,567.5', '1234567.5'],
    ['1 000 000', '1000000'],
    ['1_000', '1000'],
    ['sqrt(10,000)', 'sqrt(10000)'],
    ['max(1,200)', 'Max(1, 200)'],
    ['x+y=3,2x-y=1', 'x + y = 3, 2*x - y = 1'],
    ['1½x', '(1 1/2)*x'],
    ['3x10^8', '3*10**8'],
    ['sin 30°', 'sin(30°)'],
    ['sin(30deg)', 'sin(30°)'],
    ['20% of 80', '20%*80'],
    ['7 % 3', 'Mod(7, 3)'],
  ])('reads the numbers of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['m_1v_1', 'm_1*v_1'],
    ['v_{max}', 'v_max'],
    ['2pir', '2*pi*r'],
    ['distance/time', 'distance/time'],
    ['cost*n', 'cost*n'],
    ['sint+cost', 'sin(t) + cos(t)'],
    ['constructor+toString', 'constructor + toString'],
    ['valueOf(x)', 'valueOf(x)'],
    ['2xy(x+y)', '2*x*y*(x + y)'],
    ['mg(h+1)', 'm*g*(h + 1)'],
    ['γ(x-v t)', 'gamma*(x - v*t)'],
    ['u(x,t)', 'Function("u")(x, t)'],
    ['a_{n+1} = 2a_n', 'a[n + 1,] = 2*a[n]'],
    ['np.sin(x)+math.pi*sp.E', 'sin(x) + pi*e'],
  ])('reads the names of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['log_2(x)', 'log(x, 2)'],
    ['log₂8', 'log(8, 2)'],
    ['log2x', 'log(2*x)'],
    ['sin²x+cos²x', 'sin(x)**2 + cos(x)**2'],
    ['cos⁻¹(0.5)', 'acos(0.5)'],
    ['xsinxcosx', 'x*sin(x)*cos(x)'],
    ['sin x(1+y)', 'sin(x)*(1 + y)'],
    ['ln|x|+1', 'log(Abs(x)) + 1'],
    ['2sqrt3', '2*sqrt(3)'],
    ['Sqrt[x]', 'sqrt(x)'],
    ['pow(x,2)', 'x**2'],
    ['nCr(5,2)', 'binomial(5, 2)'],
    ['A.det()', 'det(A)'],
    ['solve(x+y=1,y=2)', 'solve(x + y = 1, y = 2)'],
    ['series(sin(x), x, n=6)', 'series(sin(x), x, n=6)'],
  ])('reads the functions of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['||x|-1|', 'Abs(Abs(x) - 1)'],
    ['|x||y|', 'Abs(x)*Abs(y)'],
    ['|2|x|-1|', 'Abs(2*Abs(x) - 1)'],
    ['{a+b}/{c}', '(a + b)/c'],
    ['x^{2}', 'x**2'],
    ['2{x+[y-1]}', '2*(x + (y - 1))'],
    ['x[x+1]', 'x*(x + 1)'],
    ['A[0,1]', 'A[0, 1]'],
    ['{1,2}', 'FiniteSet(1, 2)'],
    ['[1 2; 3 -4]', 'Matrix([[1, 2], [3, -4]])'],
    ['[[1 2]\n [3 4]]', 'Matrix([[1, 2], [3, 4]])'],
    ['det([[a,b],[c,d]])', 'det(Matrix([[a, b], [c, d]]))'],
    [
      'x∈[0,1)∪(2,3)',
      'Contains(x, Union(Interval(0, 1, False, True), Interval(2, 3, True, True)))',
    ],
  ])('reads the brackets of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['lim x->0 sin x/x', 'Limit(sin(x)/x, x, 0)'],
    ['lim_{x→0⁺} 1/x', 'Limit(1/x, x, 0, dir="+")'],
    ['lim x->0- 1/x', 'Limit(1/x, x, 0, dir="-")'],
    ['lim x->2 x^2+3x', 'Limit(x**2 + 3*x, x, 2)'],
    ['limit(1/x, x->oo)', 'limit(1/x, x, oo)'],
    ['∫₀¹ x² dx + 1', 'Integral(x**2, (x, 0, 1)) + 1'],
    ['∫_0^2pi sin θ dθ', 'Integral(sin(theta), (theta, 0, 2*pi))'],
    ['∫ x dx/(1+x^2) + 2', 'Integral(x/(1 + x**2), x) + 2'],
    ['∬ xy dxdy', 'Integral(Integral(x*y, x), y)'],
    ['∫ λ domega', 'Integral(lambda, omega)'],
    ['integrate x^2', 'Integral(x**2, x)'],
    ['sum(i^2,i,1,n)', 'Sum(i**2, (i, 1, n))'],
    ['∑_{i=1}^{n} x_i', 'Sum(x[i], (i, 1, n))'],
    ['d²/dx² sin x', 'Derivative(sin(x), (x, 2))'],
    ['d/dx (x+1)/(x-1)', 'Derivative((x + 1)/(x - 1), x)'],
    ['dy/dx = 2y', 'Derivative(y⟨x⟩, x) = 2*y⟨x⟩'],
    ['∂f/∂t + ∂(f^2)/∂x', 'Derivative(f⟨t, x⟩, t) + Derivative(f⟨t, x⟩**2, x)'],
    ['∂²f/∂x∂y', 'Derivative(f⟨x, y⟩, x, y)'],
    ['f’’(x)', "f''(x)"],
    ["f'(2)", "f'(2)"],
  ])('reads the calculus of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['2+2=', '2 + 2'],
    ['x+1.', 'x + 1'],
    ['=A1+2', 'A1 + 2'],
    ['1. x+2=3', 'x + 2 = 3'],
    ['Solve 2x+3=7 for x', '2*x + 3 = 7'],
    ['Solve for x: -2x=4', '-2*x = 4'],
    ['Factor x^2-1', 'x**2 - 1'],
    ['y = 1/x for x > 0', 'y = 1/x, x > 0'],
    ['x+y=3\n-x+y=1', 'x + y = 3, -x + y = 1'],
    ['x +\n 1', 'x + 1'],
    ['x>0 and x<1', 'x > 0, x < 1'],
    ['x=0 or (x=2,y=1)', 'x = 0 or x = 2, y = 1'],
    ['x = 1, 2', 'x = 1 or x = 2'],
    ['(x=1,y=2) or (x=2,y=1)', 'x = 1, y = 2 or x = 2, y = 1'],
  ])('reads the sentence %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['square root of 16', 'sqrt(16)'],
    ['x squared plus 2 times x equals 3', 'x**2 + 2*x = 3'],
    ['10 divided by 2 to the power of 3', '10/2**3'],
    ['3/4 of 20', '3/4*20'],
    ['log base 2 of 8', 'log(8, 2)'],
    ['derivative of x^2 + 3x', 'Derivative(x**2 + 3*x, x)'],
    ['differentiate a t^2 with respect to t', 'Derivative(a*t**2, t)'],
    ['integral of x^2 dx', 'Integral(x**2, x)'],
    ['limit as x approaches 0 of sin(x)/x', 'Limit(sin(x)/x, x, 0)'],
    ['x in [0,1]', 'Contains(x, Interval(0, 1))'],
    ['a) Find x if 2x=10', '2*x = 10'],
    ['5x = 9 solve for x', '5*x = 9'],
  ])('reads the words of %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['sin-1(x) + tg x', 'asin(x) + tan(x)'],
    ['d2f/dx2', 'Derivative(f⟨x⟩, (x, 2))'],
    ['d/di i^2', 'Derivative(i**2, i)'],
    ['|x|=>2', 'Abs(x) >= 2'],
    ['2x=4 => x=2', 'Implies(2*x = 4, x = 2)'],
    ['x<1 || x>3', 'x < 1 or x > 3'],
    ['(0,1]U[2,3]', 'Union(Interval(0, 1, True, False), Interval(2, 3))'],
    ['x¹⁄² + x̄', 'x**(1/2) + x_bar'],
    ['£20*hcf(4,6)', '20*gcd(4, 6)'],
    ['[[1,2],3]', '[[1, 2], 3]'],
  ])('reads the shorthand %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it('keeps a known name that is also an operator word', () => {
    expect(readAsSource('2 times 3', ['times'])).toBe('2*times*3');
  });

  it('keeps a known name whole', () => {
    expect(readAsSource('2ax', ['ax'])).toBe('2*ax');
  });

  it('reads a subscript as the known name that is typeset that way', () => {
    expect(readAsSource('x₂', ['x2'])).toBe('x2');
  });

  it('reads i as a variable when it is bound at the destination', () => {
    expect(
      requireParsed(parseInput('i', new Set(), { boundNames: new Set(['i']) })).expression,
    ).toEqual(createSymbol('i'));
  });

  it('reports the offsets of nodes in the typed text', () => {
    const text = '2θ − 𝑥';
    const { expression, spans } = requireParsed(parseInput(text, new Set()));
    const texts = listNodes(expression).map((node) =>
      text.slice(spans.get(node)?.start, spans.get(node)?.end),
    );
    expect(texts).toEqual(['2θ − 𝑥', '2θ', '2', 'θ', '𝑥']);
  });
});

describe('parsePartialInput', () => {
  it.each([
    ['x^', 'x**□'],
    ['2+', '2 + □'],
    ['x=', 'x = □'],
    ['sin(', 'sin(□)'],
    ['√', 'sqrt(□)'],
    ['{}/{}', '□/□'],
    ['∫_0', 'Integral(□, (x, 0, □))'],
    ['Limit(x', 'Limit(x, □, □)'],
  ])('completes %j as %s', (input, expected) => {
    expect(printSource(requireParsed(parsePartialInput(input, new Set())).expression)).toBe(
      expected,
    );
  });
});
