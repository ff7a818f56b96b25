import { readAsSource } from '../../../test/support/typedInput';

describe('input from other places', () => {
  it.each([
    ['x=+-2', 'x = ±2'],
    ['x > = 5', 'x >= 5'],
    ['(2+3) x 4', '(2 + 3)*4'],
    ['2 x (1 - x)', '2*x*(1 - x)'],
    ['2x = 4 -> x = 2', 'Implies(2*x = 4, x = 2)'],
    ['y = lim x->0 x = 0', 'y = Limit(x, x, 0) = 0'],
    ['x ∈ {3}', 'Contains(x, FiniteSet(3))'],
    ['{1} ∪ {2}', 'Union(FiniteSet(1), FiniteSet(2))'],
    ['C ∩ {A ∪ B}', 'Intersection(C, Union(A, B))'],
    ['ℝ - {0}', 'Reals - FiniteSet(0)'],
    ['2|x', '2*Abs(x)'],
  ])('reads the phone typing %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['expand (x+1)(x+2)', '(x + 1)*(x + 2)'],
    ['simplify (x^2-1)/(x-1)', '(x**2 - 1)/(x - 1)'],
    ['expand (x+1)', 'expand(x + 1)'],
    ['graph y=x^2', 'y = x**2'],
    ['What’s the derivative of x^2?', 'Derivative(x**2, x)'],
    ['second derivative of t^3', 'Derivative(t**3, (t, 2))'],
    ['sin of x + arc tan x', 'sin(x) + atan(x)'],
    ['2 root 3 is less than x', '2*sqrt(3) < x'],
    ['integrate x^2 + 1 from 0 to pi/2', 'Integral(x**2 + 1, (x, 0, pi/2))'],
    ['integral from -1 to 1 of x dx', 'Integral(x, (x, -1, 1))'],
    ['integrate x y from y=0 to 1', 'Integral(x*y, (y, 0, 1))'],
    ['find the sum of k + 1 from k=1 to n', 'Sum(k + 1, (k, 1, n))'],
    ['sum 1/n^2, n=1 to infinity', 'Sum(1/n**2, (n, 1, oo))'],
    ['limit of 1/x as x approaches 0+', 'Limit(1/x, x, 0, dir="+")'],
  ])('reads the exercise %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['∑_(k=1)^n▒k', 'Sum(k, (k, 1, n))'],
    ['∫_0^1▒〖x^2 dx〗', 'Integral(x**2, (x, 0, 1))'],
    ['lim┬(n→∞)\u2061〖1/n〗', 'Limit(1/n, n, oo)'],
    ['√(3&x+1)', 'root(x + 1, 3)'],
  ])('reads Word’s %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['Integrate[Sin[x]^2,{x,0,Pi}]', 'integrate(sin(x)**2, (x, 0, pi))'],
    ['Limit[1/x,x->0]', 'Limit(1/x, x, 0)'],
    ['Det[{{1,2},{3,4}}]', 'det(Matrix([[1, 2], [3, 4]]))'],
    ['Det[[1,2],[3,4]]', 'det(Matrix([[1, 2], [3, 4]]))'],
    ['Det[1 2; 3 4]', 'det(Matrix([[1, 2], [3, 4]]))'],
    ['2nCr(5,2)', '2*binomial(5, 2)'],
    ['Log[2, 8]', 'log(8, 2)'],
    ['ArcTan[x, y]', 'atan2(y, x)'],
    ['Floor[x] + Area[1]', 'floor(x) + Area[1]'],
    ['x.^2.*y./z', 'x**2*y/z'],
    ['nchoosek(5,2)', 'binomial(5, 2)'],
    ['np.maximum(a,b)', 'Max(a, b)'],
  ])('reads the code %j as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it('reads a spaced x as the variable if the formula has one', () => {
    expect(readAsSource('2 x (3 + 4)', ['x'])).toBe('2*x*(3 + 4)');
  });

  it('reads a variable named mod at the start of a bracket', () => {
    expect(readAsSource('sin(sin(mod))', ['mod'])).toBe('sin(sin(mod))');
  });

  it('reads variables named like the words of a range', () => {
    const source = 'Sum(as, (k, 1, to))';
    expect(readAsSource(source, ['as', 'to'])).toBe(source);
  });

  it('reads square brackets after a known name as an entry', () => {
    expect(readAsSource('Max[1, 2]', ['Max'])).toBe('Max[1, 2]');
  });

  it.each([
    [String.raw`y=x^{2}\left\{0<x<3\right\}`, 'y = x**2, 0 < x < 3'],
    [String.raw`\left\{x<0:-x,x\right\}`, 'Piecewise((-x, x < 0), (x, True))'],
    [String.raw`A \cup \{x>0\}`, 'Union(A, FiniteSet(x > 0))'],
  ])('reads Desmos’ %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [String.raw`\{3\}`, 'FiniteSet(3)'],
    [String.raw`\mathbb{R} - \lbrace 0 \rbrace`, 'Reals - FiniteSet(0)'],
    [String.raw`\frac{1,200}{3}`, '1200/3'],
    [String.raw`\max(1{,}200, 3)`, 'Max(1200, 3)'],
    ['1{,}000{,}000', '1000000'],
    [String.raw`\\frac{1}{2}`, '1/2'],
    [String.raw`x=1\\y=2`, 'x = 1, y = 2'],
    [String.raw`[ x = \frac{1}{2} ]`, 'x = 1/2'],
    [String.raw`[ \alpha ; \beta ]`, 'Matrix([[alpha], [beta]])'],
    [String.raw`[ a + \pi] [b + c ]`, '(a + pi)*(b + c)'],
    [String.raw`[ \pi, 2 ]`, '[pi, 2]'],
    ['```latex\n\\frac{1}{2}\n```', '1/2'],
    [String.raw`<math>\sqrt(x+1)</math>`, 'sqrt(x + 1)'],
    [String.raw`Solve for x: \frac{x}{2} = 3`, 'x/2 = 3'],
    [String.raw`x = 2 \quad \text{(divide by 2)}`, 'x = 2'],
    [String.raw`\text{Var}(X) + \mathbb{E}[X]`, 'Function("Var")(X) + Function("E")(X)'],
    [String.raw`\int_{x=0}^{1} x \dd x`, 'Integral(x, (x, 0, 1))'],
  ])('reads the LaTeX %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });
});

it.each([
  ['x^{2}_{1} + x^{2}_{2}', 'x_1**2 + x_2**2'],
  ['v²₀', 'v_0**2'],
  ['a^{n+1}_k', 'a_k**(n + 1)'],
])('gives the subscript after the exponent of %s to its base', (input, expected) => {
  expect(readAsSource(input)).toBe(expected);
});
