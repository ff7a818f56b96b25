import { ALL_KEYS, parseKeys } from '../../../test/support/typingFixtures';
import { parseSource } from '../expression/parseSource';
import { getNode } from '../expression/path';
import { printSource } from '../expression/printSource';
import {
  applyKey,
  createRun,
  readRun,
  type AcceptedReading,
  type RefusedReading,
  type TypingRun,
} from './typingRun';
import { WHOLE_FORMULA, type TypingTarget } from './typingTarget';

const createSelectionTarget = (path: string): TypingTarget => ({
  kind: 'selection',
  selection: { path },
});
const setCaret = (index: number): TypingTarget => ({ kind: 'caret', caret: { path: '', index } });

function pressKeys(keys: string, source = '□', target = WHOLE_FORMULA): TypingRun {
  return parseKeys(keys).reduce(applyKey, createRun(parseSource(source), target, []));
}

function readAccepted(run: TypingRun): AcceptedReading {
  const reading = readRun(run);
  if (!reading.ok) throw new Error(`"${run.buffer.text}" was refused: ${reading.error.message}`);
  return reading;
}

const getSource = (run: TypingRun): string => printSource(readAccepted(run).draft.expression);

describe('keypad keys in an empty formula', () => {
  it.each([
    ['x ^ 2 + 2 x + 1', 'x**2 + 2*x + 1'],
    ['x Squared − 4 = 0', 'x**2 - 4 = 0'],
    ['e ^ 2 x', 'e**(2*x)'],
    ['e ^ − x ^ 2', printSource(parseSource('e**-x**2'))],
    ['x ^ 2 → y', 'x**2*y'],
    ['2 ^ ( n + 1 )', '2**(n + 1)'],
    ['1 / x + 1', '1/(x + 1)'],
    ['1 / x → + 1', '1/x + 1'],
    ['1 / 2 x', '1/(2*x)'],
    ['1 + 2 x / 3', '1 + 2*x/3'],
    ['( x + 1 ) / ( x − 1 )', '(x + 1)/(x - 1)'],
    ['/ x + 1 → 2', '(x + 1)/2'],
    ['x / 2 ← ← + 1', '(x + 1)/2'],
    ['1 / x = 2', '1/x = 2'],
    ['1 / 2 Squared', '1/2**2'],
    ['1 / 2 → Squared', '(1/2)**2'],
    ['1 / 2 / 3', '1/(2/3)'],
    ['√ x + 1 → + 2', 'sqrt(x + 1) + 2'],
    ['√ x = 2', 'sqrt(x) = 2'],
    ['2 ( x + 3 ) Squared', '2*(x + 3)**2'],
    ['( 1 / 2 ) x', '(1/2)*x'],
    ['sin x ) cos x', 'sin(x)*cos(x)'],
    ['x sin x', 'x*sin(x)'],
    ['2 pi r', '2*pi*r'],
    ['2 e − 3', '2*e - 3'],
    ['x 2', 'x*2'],
    ['a b c d', 'a*b*c*d'],
    ['1 . 5 x', '1.5*x'],
    ['x Subscript 1 2 y', 'x_12*y'],
    ['5 !', 'factorial(5)'],
    ['5 ! = x', 'factorial(5) = x'],
    ['x ≠ 2', 'x != 2'],
    ['gamma ( x + 1', 'gamma*(x + 1)'],
    ['Absolute_value x − 1 → < 2', 'Abs(x - 1) < 2'],
    ['x + y = 3 , x − y = 1', 'x + y = 3, x - y = 1'],
    ['∫ x Squared', 'Integral(x**2, x)'],
    ['∫ t → t → + 1', 'Integral(t, t) + 1'],
    ['Definite_integral x → 0 → Infinity → = 1', 'Integral(x, (x, 0, oo)) = 1'],
    ['Summation 1 / n → → 1 → 9', 'Sum(1/n, (n, 1, 9))'],
    ['Two-sided_limit x → 0', 'Limit(x, x, 0)'],
    ['log 8 → 2', 'log(8, 2)'],
    ['2×2 1 → 2 → 3 → 4 → Transposed', 'Matrix([[1, 2], [3, 4]]).T'],
    ['3 0 °', '30°'],
    ['2 0 % 5 0', '20%*50'],
    ['2 Fraction_after_a_whole_number 1 → 3 → + 1', '2 1/3 + 1'],
    ['y Prime Prime + y', "y''⟨x⟩ + y⟨x⟩"],
    ['x Dot_derivative', 'x˙⟨t⟩'],
    ['phi + Variant_phi', 'phi + varphi'],
    ['2 x 3', '2*x*3'],
    ['3 + − 2', '3 + (-2)'],
    ['x < = 2', 'x <= 2'],
    ['2 ^ 3 × 2 ^ 4', '2**3*2**4'],
    ['1 / ( x + 1 ) + 2', '1/(x + 1) + 2'],
    ['( 1 + √ 5 ) / 2', '(1 + sqrt(5))/2'],
    ['√ ( ( a + b ) × 2 ) + 1', 'sqrt((a + b)*2) + 1'],
    ['( − b ± √ ( b Squared − 4 a c ) ) / ( 2 a )', '(-b ± sqrt(b**2 - 4*a*c))/(2*a)'],
    ['x + 1 ← ← ← ( → ) 2', '(x)*2 + 1'],
    ['1 , 0 0 0', '1000'],
    ['1 , 0 0 0 / 4', '1000/4'],
    ['1 / 1 , 0 0 0', '1/1000'],
    ['x = 1 / 2 , y = √ 3 , a = 1', 'x = 1/2, y = sqrt(3), a = 1'],
    ['2×2 1 , 1 / 2 , x ^ 2 , 4', 'Matrix([[1, 1/2], [x**2, 4]])'],
    ['log 8 , 2', 'log(8, 2)'],
    ['∫ t Squared', 'Integral(t**2, t)'],
    ['∫ a t + x', 'Integral(a*t + x, x)'],
    ['∫ e ^ theta', 'Integral(e**theta, theta)'],
    ['∫ t → u ← ← y', 'Integral(y, u)'],
    ['Two-sided_limit 1 / n → → Infinity', 'Limit(1/n, n, oo)'],
    ['Summation x ^ k → → → 0 → 9', 'Sum(x**k, (k, 0, 9))'],
    ['Summation i → 1 → n', 'Sum(i, (i, 1, n))'],
    ['Piecewise x → x > 0 → 0', 'Piecewise((x, x > 0), (0, True))'],
  ])('reads %s as %s', (keys, expectedSource) => {
    expect(getSource(pressKeys(keys))).toBe(expectedSource);
  });

  it.each(
    ALL_KEYS.filter(
      ({ label }) =>
        ![
          'Close bracket',
          'Subscript',
          'Decimal point',
          'Comma',
          'Dot derivative',
          'Vector arrow',
        ].includes(label),
    ),
  )('accepts $label as the first key', ({ command }) => {
    const run = applyKey(createRun(parseSource('□'), WHOLE_FORMULA, []), command);
    expect(readRun(run)).toMatchObject({ ok: true });
  });
});

describe('Backspace', () => {
  it.each([
    ['1 2 3 ⌫', '12'],
    ['2 pi ⌫', '2'],
    ['x + ⌫', 'x'],
    ['3 x + × ⌫ 2', '3*x + 2'],
    ['1 / 2 → ) ⌫', '1/2'],
    ['x sin ⌫', 'x'],
    ['x ^ ⌫', 'x'],
    ['x Squared ⌫', 'x**□'],
    ['x + 1 / ⌫', 'x + 1'],
    ['√ x ⌫', 'sqrt(□)'],
    ['√ x + 1 ← ← ← ⌫', 'x + 1'],
    ['2 Definite_integral ⌫', '2'],
    ['2×2 1 → ⌫ ⌫', 'Matrix([[□, □], [□, □]])'],
    ['2×2 → 7 ← ← ⌫', 'Matrix([[□, 7], [□, □]])'],
    ['2×2 → 7 ← ← ⌫ ⌫', '□'],
  ])('leaves of %s only %s', (keys, expectedSource) => {
    expect(getSource(pressKeys(keys))).toBe(expectedSource);
  });
});

describe('keys in an existing formula', () => {
  it.each([
    ['x + y', createSelectionTarget('1'), 'z', 'x + z'],
    ['x*y', createSelectionTarget('1'), 'a + b', 'x*(a + b)'],
    ['x - y', createSelectionTarget('1'), 'a + b', 'x - (a + b)'],
    ['x + 1', WHOLE_FORMULA, '√', 'sqrt(x + 1)'],
    ['x + 1', WHOLE_FORMULA, 'Squared', '(x + 1)**2'],
    ['x + 1', WHOLE_FORMULA, '/ 2', '(x + 1)/2'],
    ['x + y', createSelectionTarget('1'), '√ 2', 'x + sqrt(2)'],
    ['x**2', createSelectionTarget('1'), '3 → + 1', 'x**3 + 1'],
    ['x + y', createSelectionTarget('1'), '⌫', 'x + □'],
    ['x + y', createSelectionTarget('1'), '⌫ ⌫', 'x'],
    ['Matrix([[□, □]])', createSelectionTarget('0'), '1 → 2', 'Matrix([[1, 2]])'],
    ['Sum(n, (i, 1, n))', createSelectionTarget('0'), 'i', 'Sum(i, (i, 1, n))'],
    ['a + b', setCaret(1), '3', 'a + 3 + b'],
    ['a + b', setCaret(1), '− 3', 'a - 3 + b'],
    ['a + b', setCaret(1), '^ 2', 'a**2 + b'],
    ['a + b', setCaret(1), '!', 'factorial(a) + b'],
    ['2*(a + b)', setCaret(2), 'Squared', '2*(a + b)**2'],
    ['a/b', setCaret(1), 'Squared', '(a/b)**2'],
    ['2*(a + b)', setCaret(2), '← + 1', '2*(a + b + 1)'],
    ['Sum(i, (i, 1, n))', createSelectionTarget('0'), '→ ⌫ k', 'Sum(k, (i, 1, n))'],
    ['5*x - 7', setCaret(1), '/ 2', '5*x/2 - 7'],
    ['5*x - 7', setCaret(1), '× 2', '5*x*2 - 7'],
    ['5*x - 7', setCaret(2), '+ 1', '5*x - 7 + 1'],
    ['5*x - 7', { kind: 'caret', caret: { path: '1', index: 1 } } as const, '+ 1', '5*x - 7 + 1'],
    ['5*x - 7', createSelectionTarget('1'), '→ + 1', '5*x - 7 + 1'],
    ['5*x - 7', createSelectionTarget('1'), '√ → → + 1', '5*x - sqrt(7) + 1'],
    ["y'⟨t⟩ = 2", createSelectionTarget('1'), 'y', "y'⟨t⟩ = y⟨t⟩"],
    ["y'⟨t⟩ = y⟨t⟩", WHOLE_FORMULA, '→ Prime Prime', "y'⟨t⟩ = y''⟨t⟩"],
    ["y'⟨t⟩ = y⟨t⟩", WHOLE_FORMULA, '→ ⌫ 2', "y'⟨t⟩ = 2"],
    ['x + 1 1/2', WHOLE_FORMULA, '→ ⌫ 3', 'x + 1 1/3'],
    ['x + 1 1/2', WHOLE_FORMULA, '→ Squared', 'x + (1 1/2)**2'],
    ['x + Approx("1.4142", 2)', WHOLE_FORMULA, '→ ⌫ 3', 'x + 3'],
    ['a + 25', setCaret(2), '⌫', 'a + 2'],
  ])('in %s at %j reads %s as %s', (source, target, keys, expectedSource) => {
    expect(getSource(pressKeys(keys, source, target))).toBe(expectedSource);
  });

  it('applies a ! from a keyboard to the operand before the caret', () => {
    const run = createRun(parseSource('a + b'), setCaret(1), []);
    expect(getSource(applyKey(run, { kind: 'text', text: '!' }))).toBe('factorial(a) + b');
  });

  it('binds an i that is typed over the index of a sum', () => {
    const run = pressKeys('i', 'Sum(i**2, (n, 1, 5))', createSelectionTarget('1.0'));
    expect(readAccepted(run).draft.expression).toEqual(parseSource('Sum(i**2, (i, 1, 5))'));
  });

  it('refuses input that cannot continue the operand before the caret', () => {
    const run = createRun(parseSource('2'), setCaret(1), []);
    expect(readRun(applyKey(run, { kind: 'text', text: '□.T' }))).toMatchObject({ ok: false });
  });

  it('refuses an equation below the top level', () => {
    expect(readRun(pressKeys('a = b', 'x*y', createSelectionTarget('1')))).toMatchObject({
      error: { message: 'An equation can only be at the top level' },
    });
  });

  it.each([
    ['x + y', createSelectionTarget('1'), 'z', 'Replace y with z'],
    ['x + □', createSelectionTarget('1'), '2', 'Fill in 2'],
    ['a + b', setCaret(1), '− 3', 'Insert −3'],
    ['x + y', createSelectionTarget('0'), '→ → → ⌫ z', 'Replace y with z'],
    ['x + y', WHOLE_FORMULA, 'a', 'New formula'],
    ['x + y', WHOLE_FORMULA, '→ + 1', 'Insert 1'],
    ['x + y', WHOLE_FORMULA, '→ = 1', 'Edit formula'],
  ])('labels %s at %j after %s "%s"', (source, target, keys, expectedLabel) => {
    expect(readAccepted(pressKeys(keys, source, target)).draft.label).toBe(expectedLabel);
  });
});

describe('the preview', () => {
  it('shows terms that are typed at a caret in their sum, with the cursor', () => {
    const { expression, cursor } = readAccepted(pressKeys('− 3', 'a + b', setCaret(1))).preview;
    expect([printSource(expression), cursor]).toEqual(['a - 3 + b', { path: '1', side: 'after' }]);
  });

  it('shows a cursor and no selection after typing over a part', () => {
    expect(readAccepted(pressKeys('z', 'x + y', createSelectionTarget('1'))).preview).toMatchObject(
      {
        selection: null,
        cursor: { path: '1', side: 'after' },
      },
    );
  });

  it.each([
    ['x ^ 2', 'after', '2'],
    ['x ^ 2 →', 'after', 'x**2'],
    ['1 / x →', 'after', '1/x'],
    ['√ x ←', 'before', 'x'],
    ['√ x →', 'after', 'sqrt(x)'],
    ['2 ( x + 1 )', 'after', 'x + 1'],
    ['2 ( x + 1 ← ← ←', 'before', 'x'],
    ['2 ^ ( n + 1 )', 'after', '2**(n + 1)'],
    ['1 / ( x + 1 )', 'after', 'x + 1'],
    ['1 / 2 → x Squared )', 'after', ')'],
    ['x ^ 2 )', 'after', ')'],
    ['3 x + × 2', 'after', '2'],
    ['3 x + × 2 ←', 'after', '*'],
    ['3 + − 2 ← ←', 'before', '-2'],
    ['a + b ←', 'before', 'b'],
  ])('draws the cursor of %s %s %s', (keys, expectedSide, expectedSource) => {
    const { expression, cursor } = readRun(pressKeys(keys)).preview!;
    expect(cursor?.side).toBe(expectedSide);
    expect(printSource(getNode(expression, cursor?.path ?? ''))).toBe(expectedSource);
  });

  it.each([
    ['x ^', '1'],
    ['x +', '1'],
    ['2×2 → →', '2'],
    ['Definite_integral x →', '1.0'],
    ['Definite_integral x → →', '1.1'],
  ])('selects the placeholder that follows %s', (keys, expectedPath) => {
    expect(readAccepted(pressKeys(keys)).preview.selection).toEqual({ path: expectedPath });
  });
});

describe('in degrees', () => {
  const typeInDegrees = (keys: string, source = '□') =>
    getSource(
      parseKeys(keys).reduce(
        applyKey,
        createRun(parseSource(source), WHOLE_FORMULA, [], 'degrees'),
      ),
    );

  it('gives a typed angle its sign', () => {
    expect(typeInDegrees('sin 3 0')).toBe('sin(30°)');
  });

  it('keeps an angle in radians that the formula already has', () => {
    expect(typeInDegrees('→ + 1', 'sin(2)')).toBe('sin(2) + 1');
  });
});

describe('a fault', () => {
  it.each([
    ['1 / 2 → x Squared )', ')', '1/2 x**2)'],
    ['3 x + × 2', '*', '3x+ *2'],
    ['2 × × 3', '*', '2* *3'],
    ['√ × 2', '*', 'sqrt(*2)'],
  ])('of %s is marked at %s, and reads %s', (keys, expectedSign, expectedText) => {
    const reading = readRun(pressKeys(keys)) as RefusedReading;
    const { expression, fault } = reading.preview!;
    const { text, start, end } = reading.error;
    expect([printSource(getNode(expression, fault!.path)), text.slice(start, end), text]).toEqual([
      expectedSign,
      expectedSign,
      expectedText,
    ]);
  });

  it('is drawn in its place in the formula', () => {
    const { preview } = readRun(pressKeys('2 )', 'x/y + 1', createSelectionTarget('0.1')));
    expect(preview?.fault).toEqual({ path: '0.1.1' });
  });

  it('includes LaTeX that is typed beside a fraction from the keypad', () => {
    const run = applyKey(pressKeys('1 / x + 1 → +'), { kind: 'text', text: '\\pi' });
    expect(readRun(run).ok).toBe(false);
  });
});

describe('a paste', () => {
  it.each([
    ['1 / x + 1 → +', '\\frac{a}{b}', '1/(x + 1) + a/b'],
    ['2 ×', 'a + b', '2*(a + b)'],
    ['2', 'a + b', '2*(a + b)'],
    ['2', '3', '2*3'],
    ['2', '1/2', '2*(1/2)'],
    ['x −', 'a + b', 'x - (a + b)'],
    ['x +', 'a + b', 'x + a + b'],
    ['x', '+ 1', 'x + 1'],
    ['Squared', '2a', '(2*a)**2'],
    ['1 /', 'a + b', '1/(a + b)'],
    ['x =', '\\mathrm{ab}', 'x = ab'],
  ])('after %s of %s gives %s', (keys, text, expectedSource) => {
    expect(getSource(applyKey(pressKeys(keys), { kind: 'paste', text }))).toBe(expectedSource);
  });

  it('that is no formula is removed by one Backspace', () => {
    const run = applyKey(pressKeys('x + 1'), { kind: 'paste', text: '\\unknown{a}' });
    expect(getSource(applyKey(run, { kind: 'backspace' }))).toBe('x + 1');
  });
});
