import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { parseInput } from '../input/parseInput';
import { printLatex } from './printLatex';

// LaTeX derives from the MathML that the app draws, so these cases also specify the notation.
const tex = String.raw;

function expectLatex(source: string, expected: string) {
  expect(printLatex(parseSource(source))).toBe(expected);
}

describe('textbook notation', () => {
  it.each([
    ['x**2 + 6*x + 9 = -5', 'x^2 + 6x + 9 = -5'],
    ['(-b ± sqrt(b**2 - 4*a*c))/(2*a)', tex`\frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`],
    ['x_1**2 + theta0 + v_max', tex`x_1^2 + \theta_0 + v_{\mathrm{max}}`],
    ['root(x, n) + cbrt(2)', tex`\sqrt[n]{x} + \sqrt[3]{2}`],
    ['1 < x <= 3', tex`1 < x \le 3`],
    ['1.5e-7', tex`1.5 \times 10^{-7}`],
    ['Float("-1.5", 3)', '-1.5'],
    ['sin(x)**2 + sin(x)*cos(x)', tex`\sin^2 x + \sin x\cos x`],
    ['log(Abs(x)) + log(x, 2) + exp(2*x)', tex`\ln\left|x\right| + \log_2 x + e^{2x}`],
    ['factorial(n - 1) + binomial(n, k)', tex`(n - 1)! + \binom{n}{k}`],
    ['floor(x) + conjugate(z)', tex`\lfloor x\rfloor + \overline{z}`],
    ['Integral(x + 1, (x, 0, oo))', tex`\int_0^{\infty}(x + 1)\,dx`],
    ['Integral(x*y, x, y)', tex`\int\int xy\,dx\,dy`],
    ['Sum(k, (k, 1, n))', tex`\sum_{k = 1}^n k`],
    ['Limit(1/x, x, 0, dir="+")', tex`\lim_{x \to 0^{+}}\frac{1}{x}`],
    ['Derivative(y, (x, 2))', tex`\frac{d^2}{dx^2}y`],
    ['Derivative(f(x, y), x, y)', tex`\frac{\partial^2}{\partial y\,\partial x}f(x, y)`],
    ['Subs(x + 1, x, 2)', tex`\left.(x + 1)\right|_{x = 2}`],
    ['Matrix([[1, 2], [3, 4]])', tex`\begin{bmatrix} 1 & 2 \\ 3 & 4 \end{bmatrix}`],
    ['det(Matrix([[a, b], [c, d]]))', tex`\begin{vmatrix} a & b \\ c & d \end{vmatrix}`],
    ['Inverse(A) + A.T + Trace(A)', tex`A^{-1} + A^{\mathrm{T}} + \operatorname{tr}A`],
    [
      'Piecewise((x, x > 0), (0, True))',
      tex`\begin{cases} x & \text{if }x > 0 \\ 0 & \text{otherwise} \end{cases}`,
    ],
    ['x + y = 3, x = 1', tex`\begin{cases} x + y = 3 \\ x = 1 \end{cases}`],
    ['x = -5 or x = 1', tex`x = -5 \quad\text{or}\quad x = 1`],
    ['Union(Interval(-oo, 1), Interval(2, 3, True))', tex`(-\infty, 1] \cup (2, 3]`],
    ['ImageSet(Lambda(n, 2*n), Integers)', tex`\{2n \mid n \in \mathbb{Z}\}`],
    ['ConditionSet(x, x > 0, Reals)', tex`\{x \in \mathbb{R} \mid x > 0\}`],
    ['Or(And(a, b), Not(c))', tex`(a \land b) \lor \lnot c`],
    ['Dict((x, 1))', tex`\{x: 1\}`],
    ['x + Order(x**3)', 'x + O(x^3)'],
    ['EmptySet', tex`\text{no solution}`],
    ['FiniteSet(EmptySet)', tex`\{\emptyset\}`],
    ['erf(x)', tex`\operatorname{erf}(x)`],
    ['e**(x**2)', 'e^{x^2}'],
    ['(a*b) + c', '(a b) + c'],
  ])('prints %s as %s', expectLatex);
});

describe('brackets and dots that the meaning needs', () => {
  it.each([
    ['y - (-6)', 'y - (-6)'],
    ['(-3)**4', '(-3)^4'],
    ['(a**b)**c', '(a^b)^c'],
    ['(1/2)**2', tex`\left(\frac{1}{2}\right)^2`],
    ['sin(x)**(-1)', tex`(\sin x)^{-1}`],
    ['factorial(factorial(n))', '(n!)!'],
    ['2*3', tex`2 \cdot 3`],
    ['x*2**n', tex`x \cdot 2^n`],
    ['2*(1/2)', tex`2 \cdot \frac{1}{2}`],
    ['2*cbrt(x)', tex`2 \cdot \sqrt[3]{x}`],
    ['sin(x)*y', tex`\sin(x) \cdot y`],
    ['mass*g', tex`\mathrm{mass} \cdot g`],
    ['f*(x + 1)', tex`f \cdot (x + 1)`],
    ['f**2*(x + 1)', tex`f^2 \cdot (x + 1)`],
    ['y*(x)**2', tex`y \cdot (x)^2`],
    ['Limit(x, x, 0) + x', tex`\left(\lim_{x \to 0}x\right) + x`],
    ['Limit(x, x, a**2, dir="-")', tex`\lim_{x \to {a^2}^{-}}x`],
    ['Limit(x, x, y_hat**2, dir="-")', tex`\lim_{x \to {\hat{y}^2{}}^{-}}x`],
    [
      'root(x, Piecewise((2, True)))',
      tex`\sqrt[{{\begin{cases} 2 & \text{otherwise} \end{cases}}}]{x}`,
    ],
    ['Sum(Limit(x, t, 0), (k, 1, n)) - t', tex`\sum_{k = 1}^n\left(\lim_{t \to 0}x\right) - t`],
    ['A[0] + A_0', 'A[0] + A_0'],
    ['d*x', tex`d \cdot x`],
    ['Abs(a)*b*Abs(c)', tex`\left|a\right| \cdot b\left|c\right|`],
    ['Sum(k, (k, 1, n))*x', tex`\left(\sum_{k = 1}^n k\right)x`],
    [
      'Derivative(f(x), x)*Derivative(g(x), x)',
      tex`\left(\frac{d}{dx}f(x)\right)\left(\frac{d}{dx}g(x)\right)`,
    ],
  ])('prints %s as %s', expectLatex);
});

describe('marks that tell two meanings of one notation apart', () => {
  it.each([
    ['Interval(0, 1)', tex`\mathinner{[0, 1]}`],
    ['Interval(0, 1, True, True)', tex`\mathinner{(0, 1)}`],
    ['Contains(x, Interval(0, 1))', tex`x \in [0, 1]`],
    ['Array([1, 2])', tex`\operatorname{Array}([1, 2])`],
    ['Array([[1, 2]])', tex`\operatorname{Array}\begin{bmatrix} 1 & 2 \end{bmatrix}`],
    ['pi*v[k] + A[0, 1]', tex`\pi v[k] + A_{0, 1}`],
    ['a[n + 1,]', tex`a\mathopen{[}n + 1\mathclose{]}`],
    ['Function("theta")(2*t)', tex`\operatorname{\theta}(2t)`],
    ['Symbol("i") + i', tex`\mathnormal{i} + i`],
    ['Sum(i, (i, 1, n))', tex`\sum_{i = 1}^n i`],
    ['A**T', tex`A^{\mathnormal{T}}`],
    ['pi*s*i*n', tex`\pi s i n`],
    ['[[1, 2], [3]]', '([[1, 2], [3]])'],
    ['factor(x, deep=True)', tex`\operatorname{factor}(x, \text{deep=}\text{True})`],
  ])('prints %s as %s', expectLatex);
});

describe('pasting the LaTeX back', () => {
  it.each([
    'x = (-b ± sqrt(b**2 - 4*a*c))/(2*a)',
    'm*a*s*s + p*i',
    '2*mass*x_1 + Delta*x + v_max',
    'sin(x)*y - cos(x + 1)**2 + log(x, 2) + log(Abs(x))',
    'factorial(n)*binomial(n, k)',
    'Integral(e**(-x**2), (x, 0, oo))',
    'Sum(k, (k, 1, n)) + Sum(k**2, (k, 1, n))',
    'Limit(sin(x)/x, x, 0, dir="+")',
    'Derivative(y, x) + Derivative(f(x), (x, 2))',
    'Function("y")(x + 1) + y*(x + 1)',
    'Matrix([[1/2, a], [3, 4]])**(-1) + A.T + A[0, 1]',
    'Piecewise((x, x > 0), (0, True))',
    'x = 1, y = 2 or x = 2, y = 1',
    'ImageSet(Lambda(n, 2*n*pi), Integers)',
    'besselj(0, x) + LambertW(x) + EulerGamma',
    'EmptySet',
    'Interval(0, 1/2, True, True)',
    'Array([1, 2]) + Array([[1, 2]])',
    'Matrix([[Matrix([[1]]), Matrix([[2]])]])',
    'Sum(x_k + x[k], (k, 1, n))',
    'Integral(1**x, x) + Integral(x, (x, 1))',
    'Abs(Matrix([[1], [2]])) + N(x)',
    'Subs(x*y, (x, y), (y, 2))',
    'Equivalent(p, q, r)',
    '□, □',
    'Derivative(f(x)**2, f(x))',
    'Dict()',
    'pi*y*(x)**2 + f**2*(x + 1)',
  ])('gives %s', (source) => {
    const expression = parseSource(source);
    const result = parseInput(printLatex(expression), new Set());
    expect(result.ok ? printSource(result.expression) : result.error).toBe(printSource(expression));
  });
});
