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
    [String.raw`\int\frac{d^3}{dx^2\,dx}x^5\,dx`, 'Integral(Derivative(x**5, (x, 2), x), x)'],
    [String.raw`\frac{da}{db + c}`, 'd*a/(d*b + c)'],
    [
      String.raw`[y \in [0, 1), O(x; x \to 0)]`,
      '[Contains(y, Interval(0, 1, False, True)), O(x, (x, 0))]',
    ],
    [String.raw`\sum_{i=1}^n x_i^2`, 'Sum(x[i]**2, (i, 1, n))'],
    [String.raw`\lim\limits_{h \to 0^+} \frac{1}{h}`, 'Limit(1/h, h, 0, dir="+")'],
    [
      String.raw`\frac{\mathrm{d}^2f}{\mathrm{d}x^2} + f = 0`,
      'Derivative(f⟨x⟩, (x, 2)) + f⟨x⟩ = 0',
    ],
    [String.raw`\frac{d}{dx}\left[x^2\right]`, 'Derivative(x**2, x)'],
    [String.raw`\dot{f} = -kf`, 'f˙⟨t⟩ = -k*f⟨t⟩'],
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
    [String.raw`30^\circ + 5%`, '30° + 5%'],
    [String.raw`{n \choose k} + {a \over b}`, 'binomial(n, k) + a/b'],
    [String.raw`2\left( a + 1 \over b \right)^2`, '2*((a + 1)/b)**2'],
    [String.raw`\{ \left| a \over b \right|, 1 \}`, 'FiniteSet(Abs(a/b), 1)'],
    [String.raw`y = x\left\{ \left( x < 3 \right) \right\}`, 'y = x, x < 3'],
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
    [String.raw`\begin{align*}&f\bigl(1, \\ &\quad -2\bigr) = 3\end{align*}`, 'f(1, -2) = 3'],
    [String.raw`\begin{align*}a &< b \\ &\quad + c < 5\end{align*}`, 'a < b + c < 5'],
    [
      String.raw`\begin{align*}&\quad x + y = 1 \\ &\quad -x + y = 3\end{align*}`,
      'x + y = 1, -x + y = 3',
    ],
    [String.raw`y = \resizebox{9em}{!}{\ensuremath{\displaystyle x + 1}}`, 'y = x + 1'],
    [String.raw`x=1 \quad y=2`, 'x = 1, y = 2'],
    [String.raw`\{2n \mid n \in \mathbb{Z}\}`, 'ImageSet(Lambda(n, 2*n), Integers)'],
    [String.raw`\{x \in \mathbb{R} \mid \cos x = x\}`, 'ConditionSet(x, cos(x) = x, Reals)'],
    [String.raw`\{x \in [0, 1] \mid x^2 > x\}`, 'ConditionSet(x, x**2 > x, Interval(0, 1))'],
    [
      String.raw`\left\{x^2 \middle\vert x \in \left(0, 1\right)\right\}`,
      'ImageSet(Lambda(x, x**2), Interval(0, 1, True, True))',
    ],
    [
      String.raw`\{2x : x \in [0, 1] \cup [2, 3]\}`,
      'ImageSet(Lambda(x, 2*x), Union(Interval(0, 1), Interval(2, 3)))',
    ],
    [String.raw`(a \land b) \lor \lnot c`, 'And(a, b) or Not(c)'],
    [String.raw`\frac{1}{2`, '1/2'],
    [String.raw`\frac{}{2}`, '□/2'],
    ['\\frac{1}{2} % a comment\n + x', '1/2 + x'],
    [String.raw`\begin {pmatrix} x ^ 2 \end {pmatrix}`, 'Matrix([[x**2]])'],
  ])('reads %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [String.raw`{\displaystyle \Psi (x,t)}`, 'Function("Psi")(x, t)'],
    [String.raw`\int x\operatorname {d} x`, 'Integral(x, x)'],
    [String.raw`\operatorname {E} [X^{2}] + \min\{a, b\}`, 'Function("E")(X**2) + Min(a, b)'],
    [String.raw`\Re z^2 + \operatorname{tr} AB + \arg 0.5`, 're(z**2) + trace(A*B) + arg(0.5)'],
    [String.raw`\cos\frac{1}{2}(A+B) + \sin 3\sqrt{x}`, 'cos(1/2*(A + B)) + sin(3*sqrt(x))'],
    [String.raw`a\equiv b{\pmod {m}}`, 'Mod(a, m) = Mod(b, m)'],
    [String.raw`2\,{}^{5}C_{2}`, '2*binomial(5, 2)'],
    [
      String.raw`\sum _{k\geq 0}x^{k} + \sum _{0\leq k\leq n}k`,
      'Sum(x**k, (k, 0, oo)) + Sum(k, (k, 0, n))',
    ],
    [String.raw`\sum_{k=1}^{n} a_{2k}`, 'Sum(a[2*k,], (k, 1, n))'],
    [String.raw`\underset{x\to 0}{\lim} x`, 'Limit(x, x, 0)'],
    [String.raw`\left[ x^3 \right]_{0}^{1}`, 'Subs(x**3, x, 1) - Subs(x**3, x, 0)'],
    [String.raw`\left. x^3 \right|_0^2`, 'Subs(x**3, x, 2) - Subs(x**3, x, 0)'],
    [String.raw`\frac{df}{dx}\bigg|_{x=1}`, 'Subs(Derivative(f⟨x⟩, x), x, 1)'],
    [String.raw`6.022\,140\,76 - \$5`, '6.02214076 - 5'],
    [String.raw`6 \div 2\frac{1}{2}`, '6/(2 1/2)'],
    [String.raw`{\displaystyle y[n]=x[n]+x[n-1]}`, 'y[n] = x[n] + x[n - 1,]'],
    [String.raw`\Delta\theta + \theta_{\max} + mv_{0x}`, 'Delta_theta + theta_max + m*v_0x'],
    [String.raw`\|x\|_{2}`, 'norm(x, 2)'],
    [String.raw`\frac{\cancel{2}x}{\cancel{2}} \stackrel{?}{=} \underbrace{x}_{a}`, '2*x/2 = x'],
    [String.raw`\begin{bmatrix} 1 & 2 \end{bmatrix}_{1 \times 2}`, 'Matrix([[1, 2]])'],
    [String.raw`A \cup B = B \cup A`, 'Union(A, B) = Union(B, A)'],
    [String.raw`p \land q`, 'And(p, q)'],
    [String.raw`x>0 \land x<1`, 'x > 0, x < 1'],
    [String.raw`x \not= 2, x \notin \R`, 'x != 2, Not(Contains(x, Reals))'],
    [String.raw`x \in \left]0, 1\right[`, 'Contains(x, Interval(0, 1, True, True))'],
    [String.raw`D = \left[0, 1\right]`, 'D = [0, 1]'],
    [String.raw`\{x : |x| < 1\}`, 'ConditionSet(x, Abs(x) < 1)'],
    [String.raw`\{x \,|\, x \in A, x > 0\}`, 'ConditionSet(x, And(Contains(x, A), x > 0))'],
    [String.raw`\begin{cases} x = 5 & (1) \\ y = 1 \quad \text{(2)} \end{cases}`, 'x = 5, y = 1'],
    [
      String.raw`\begin{cases} 1, \quad x>0 \\ 0, \text{elsewhere} \end{cases}`,
      'Piecewise((1, x > 0), (0, True))',
    ],
    [String.raw`\begin{cases} 1 & \text{if $x>0$} \end{cases}`, 'Piecewise((1, x > 0))'],
    [String.raw`\begin{align*} &a \\* &+ b \\*[2pt] &+ c \end{align*}`, 'a + b + c'],
    [String.raw`\therefore x = 2 \quad (1)`, 'x = 2'],
  ])('reads the textbook notation %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [String.raw`**Step 1:** $2x = 4$`, '2*x = 4'],
    [String.raw`I get a value of $x = 2$`, 'x = 2'],
    [String.raw`- \( x^2 - 1 \)`, 'x**2 - 1'],
    [String.raw`Solve $x = 2y$ for $\theta$.`, 'x = 2*y'],
    ['\\item[2.] Divide by 2\n\\[ x = a \\]\nfor $a \\ne 0$; $x$ positive', 'x = a, a != 0'],
    [String.raw`So, y = $x^2$.`, 'y = x**2'],
    [String.raw`\(x\) - \(y\)`, 'x - y'],
    [String.raw`Either $x = 1$, or else $x = 2$.`, 'x = 1 or x = 2'],
  ])('reads the sentence %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [String.raw`2x &= 4 \tag*{Add $\frac{1}{2}$ to row (2)} \\`, '2*x = 4'],
    [String.raw`\intertext{Half of $b$, squared:} x &= 2`, 'x = 2'],
    [
      String.raw`\begin{align*} x &= 1 \\ \intertext{so $y$ is} y &= 2 \end{align*}`,
      'x = 1, y = 2',
    ],
    [String.raw`\begin{align*} x &= 1 \intertext{and so} y &= 2 \end{align*}`, 'x = 1, y = 2'],
  ])('drops the annotation of %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    [
      String.raw`x + \foo`,
      String.raw`Termwise can’t read the LaTeX command \foo`,
      String.raw`\foo`,
    ],
    [String.raw`\frac{a +}{b}`, 'Something is missing after “+”', '+'],
    [String.raw`\frac{1}{2}}`, 'This closing bracket has no opening one', '}'],
    [
      String.raw`\begin{pmatrix} 1 \end{bmatrix}`,
      String.raw`This \end is missing its other half`,
      String.raw`\end`,
    ],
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
