import { readAsSource, readError } from '../../../../test/support/typedInput';

describe('pasted LaTeX', () => {
  it.each([
    [String.raw`\frac{-b \pm \sqrt{b^2-4ac}}{2a}`, '(-b ± sqrt(b**2 - 4*a*c))/(2*a)'],
    [String.raw`{\displaystyle x={\frac {-b}{2a}}.}`, 'x = (-b)/(2*a)'],
    [String.raw`x 2 + 1 {\displaystyle x^{2}+1}`, 'x**2 + 1'],
    [String.raw`$$e^{i\pi}+1=0$$`, 'e**(i*pi) + 1 = 0'],
    [String.raw`Solve \(x^2 = 1\) or $y=2$.`, 'x**2 = 1 or y = 2'],
    [String.raw`\[ \int_0^1 x\,\mathrm{d}x \]`, 'Integral(x, (x, 0, 1))'],
    [String.raw`\int\frac{dx}{1+x^2}`, 'Integral(1/(1 + x**2), x)'],
    [String.raw`\sum_{i=1}^n x_i^2`, 'Sum(x[i]**2, (i, 1, n))'],
    [String.raw`\lim\limits_{h \to 0^+} \frac{1}{h}`, 'Limit(1/h, h, 0, dir="+")'],
    [
      String.raw`\frac{\mathrm{d}^2f}{\mathrm{d}x^2} + f = 0`,
      'Derivative(f(x), (x, 2)) + f(x) = 0',
    ],
    [String.raw`\frac{d}{dx}\left[x^2\right]`, 'Derivative(x**2, x)'],
    [String.raw`\dot{f} = -kf`, 'Derivative(f(t), t) = -k*f(t)'],
    [String.raw`\left.x^2\right|_{x=2}`, 'Subs(x**2, x, 2)'],
    [String.raw`\sqrt[n]{x} + \sqrt\frac12`, 'root(x, n) + sqrt(1/2)'],
    [String.raw`\sin{\left(x \right)} y`, 'sin(x)*y'],
    [String.raw`\operatorname{y}(x + 1)`, 'Function("y")(x + 1)'],
    [
      String.raw`\operatorname{rank}\left(\begin{array}{c}1\end{array}\right)`,
      'rank(Matrix([[1]]))',
    ],
    [String.raw`\max\left\{a, b\right\}`, 'Max(a, b)'],
    [
      String.raw`\begin{cases}\sum_{k=1}^n k & n \ge 1\end{cases}`,
      'Piecewise((Sum(k, (k, 1, n)), n >= 1))',
    ],
    [String.raw`\begin{cases}x &\le 1 \\ y &= 2\end{cases}`, 'x <= 1, y = 2'],
    [String.raw`\operatorname{tr} A`, 'trace(A)'],
    [String.raw`\mathrm{ab} + mass\,`, 'ab + m*a*s*s'],
    [String.raw`v_\text{max} + x^2_1`, 'v_max + x_1**2'],
    [String.raw`30^\circ + 5%`, '30*pi/180 + 5/100'],
    [String.raw`{n \choose k} + {a \over b}`, 'binomial(n, k) + a/b'],
    [String.raw`\left|\left|x\right|-1\right|`, 'Abs(Abs(x) - 1)'],
    [String.raw`2\left\{x+1\right\}`, '2*(x + 1)'],
    [String.raw`\begin{pmatrix}1&2\\3&4\end{pmatrix}^T`, 'Matrix([[1, 2], [3, 4]]).T'],
    [String.raw`\left(\begin{array}{cc}1&2\\3&4\end{array}\right)`, 'Matrix([[1, 2], [3, 4]])'],
    [String.raw`\begin{vmatrix}a&b\\c&d\end{vmatrix}`, 'Determinant(Matrix([[a, b], [c, d]]))'],
    [
      String.raw`\begin{cases}x, & \text{if } x>0 \\ 0, & \text{otherwise.}\end{cases}`,
      'Piecewise((x, x > 0), (0, True))',
    ],
    [String.raw`\begin{cases}x+y=3\\x-y=1\end{cases}`, 'x + y = 3, x - y = 1'],
    [String.raw`\begin{aligned}x+y &= 3 \\ x-y &= 1\end{aligned}`, 'x + y = 3, x - y = 1'],
    [String.raw`\begin{align*}a &= b \\[2pt] &= c\end{align*}`, 'a = b = c'],
    [String.raw`x=1 \quad y=2`, 'x = 1, y = 2'],
    [String.raw`\{2n \mid n \in \mathbb{Z}\}`, 'ImageSet(Lambda(n, 2*n), Integers)'],
    [String.raw`\{x \in \mathbb{R} \mid \cos x = x\}`, 'ConditionSet(x, cos(x) = x, Reals)'],
    [String.raw`(a \land b) \lor \lnot c`, 'And(a, b) or Not(c)'],
    [String.raw`\frac{1}{2`, '1/2'],
    [String.raw`\frac{}{2}`, '□/2'],
  ])('reads %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [
      String.raw`x + \foo`,
      String.raw`Termwise can’t read the LaTeX command \foo`,
      String.raw`\foo`,
    ],
    [String.raw`\frac{a +}{b}`, 'Something is missing after “+”', '+'],
    [String.raw`\left( x`, 'This bracket is never closed', String.raw`\left`],
    [
      String.raw`\begin{pmatrix} 1`,
      String.raw`This \begin is missing its other half`,
      String.raw`\begin`,
    ],
    [
      String.raw`x \text{ is not zero}`,
      '“is not zero” is text, not mathematics',
      String.raw`\text`,
    ],
  ])('refuses %s at the LaTeX that is wrong', (input, message, markedText) => {
    expect(readError(input)).toMatchObject({ message, markedText });
  });
});
