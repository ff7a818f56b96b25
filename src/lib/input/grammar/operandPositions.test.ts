import fc from 'fast-check';
import { expressionArbitrary } from '../../../../test/support/expressionArbitrary';
import { normalizeNotation } from '../../../../test/support/normalizeNotation';
import { requireParsed } from '../../../../test/support/typedInput';
import type { Expression } from '../../expression/expression';
import { mapChildren } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { listSymbolNames } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { parseInput } from '../parseInput';

/** Stands for the operand in a position. */
const HOLE = 'Z';

function splitLines(text: string): string[] {
  return text.trim().split(/\s*(?:\n|¦)\s*/);
}

/** Positions that any operand fills without brackets. */
const TEXT_POSITIONS = splitLines(`
  w = Z ¦ Z < w ¦ 0 < Z <= w ¦ w = Z, p = 1 ¦ w = 1 or p = Z ¦ w = Z and p > 0 ¦ w = 1 for p > Z
  w*(Z) ¦ w/(Z) ¦ w^(Z) ¦ w^{Z} ¦ (Z)^w ¦ (Z)! ¦ {Z}/{w} ¦ w ÷ (Z) ¦ √(Z) ¦ ⌊Z⌋ ¦ ‖w + (Z)‖ ¦ 2[w + (Z)]
  sin(Z) ¦ log_(Z) w ¦ Max(w, Z) ¦ f(Z) ¦ Sin[Z] ¦ (w, Z) ¦ {w, Z} ¦ [[w, Z], [Z, 1]] ¦ [w, Z; 1, 2]
  w in [Z, 1] ¦ w ∈ (0, Z] ¦ (0, Z) U (Z, 3) ¦ ∫_(Z)^1 w dw ¦ ∫ w (Z) dw ¦ ∑_{k=1}^{Z} k
  lim_{w->Z} w ¦ integrate w from 0 to Z ¦ w = integral from (Z) to 1 of w dw ¦ d/dw(Z)
  1. w = Z ¦ Solve for w: w = Z`);

const LATEX_POSITIONS = splitLines(String.raw`
  $w = Z$ ¦ \frac{Z}{w} ¦ \frac{w}{Z} ¦ {w \over Z} ¦ \sqrt{Z} ¦ \sqrt[{Z}]{w} ¦ $w^{Z}$ ¦ \binom{Z}{w}
  \left|Z\right| ¦ w\cdot\left(Z\right) ¦ \sin\left(Z\right) ¦ \int_{Z}^1 w\,dw ¦ \sum_{k=1}^{Z} k
  \lim_{w \to Z} w ¦ w \in [Z, 1] ¦ \{w, Z\} ¦ \begin{pmatrix} w & Z \\ Z & 1 \end{pmatrix}
  \begin{cases} Z & w > 0 \\ 1 & w < Z \end{cases} ¦ \begin{aligned} w &= Z \\ p &= 1 \end{aligned}`);

/** One operand in each notation. */
const TEXT_OPERANDS = splitLines(`
  1/2 ¦ -1/2 ¦ 1 1/2 ¦ 2½ ¦ 1 000 ¦ 0.(3) ¦ 1.6 e-19 ¦ 6x10^8/3x10^4 ¦ 1/2 ÷ 3/4 ¦ 30° ¦ 20% of 80
  2πr ¦ 4ac ¦ x₁² ¦ Δx ¦ ³√x ¦ |x - 1| ¦ 5! ¦ 7 mod 3 ¦ 10 choose 3 ¦ sin 2x ¦ sin^-1 x ¦ log_2 8
  f^-1(x) ¦ f'(2) ¦ y'' ¦ ẏ ¦ dy/dx ¦ ∂_x u ¦ d/dx x^2 ¦ ∫ dx/x ¦ ∫_0^1 x dx ¦ ∑_{n=1}^9 n
  lim x->0+ 1/x ¦ [x^3]_0^1 ¦ [1 2; 3 4] ¦ x squared plus 1 ¦ square root of 2 ¦ log base 2 of 8
  derivative of x^3 ¦ integrate x from 0 to 1 ¦ sum of n from n = 1 to 9 ¦ limit of 1/x as x -> oo
  np.sin(x) ¦ Log[2, x]`);

const LATEX_OPERANDS = splitLines(String.raw`
  \frac12 ¦ 2\frac{1}{2} ¦ 0.\overline{3} ¦ 1{,}000 ¦ 30^\circ ¦ 20\% ¦ 1/2 \div 3/4 ¦ \hat{y}_n
  \sqrt[3]{x} ¦ \left|x\right| ¦ \sin^2 x ¦ \max\{x, 1\} ¦ \dot{y} ¦ \frac{dy}{dx} ¦ {}^5C_2
  \int\frac{dx}{x} ¦ \sum_{n=1}^9 n ¦ \lim_{x \to 0^+} x ¦ \left.x^2\right|_{x=2}
  \vec a \cdot (\vec u \times \vec v)
  \begin{vmatrix} a & b \\ c & 1 \end{vmatrix} ¦ \begin{cases} x & x > 0 \\ 0 & \text{else} \end{cases}`);

function readTree(text: string, knownNames: readonly string[]): Expression {
  return requireParsed(parseInput(text, new Set(knownNames))).expression;
}

function fillHole(node: Expression, operand: Expression): Expression {
  const isHole = node.kind === 'symbol' && node.name === HOLE;
  return isHole ? operand : mapChildren(node, (child) => fillHole(child, operand));
}

function expectSameReading(position: string, operand: string, knownNames: string[] = []): void {
  const actual = readTree(position.replaceAll(HOLE, operand), knownNames);
  const expected = fillHole(readTree(position, []), readTree(operand, knownNames));
  expect(`${position}: ${printSource(normalizeNotation(actual))}`).toBe(
    `${position}: ${printSource(normalizeNotation(expected))}`,
  );
}

describe('an operand reads the same in every position', () => {
  it.each(TEXT_OPERANDS)('for the text %s', (operand) => {
    TEXT_POSITIONS.forEach((position) => expectSameReading(position, operand));
  });

  it.each(LATEX_OPERANDS)('for the LaTeX %s', (operand) => {
    LATEX_POSITIONS.forEach((position) => expectSameReading(position, operand));
  });

  it('for any generated operand', () => {
    const operandArbitrary = expressionArbitrary.filter(
      (tree) => !isRelational(tree) && tree.kind !== 'tuple' && tree.kind !== 'list',
    );
    fc.assert(
      fc.property(fc.constantFrom(...TEXT_POSITIONS), operandArbitrary, (position, tree) =>
        expectSameReading(position, printSource(tree), listSymbolNames(tree)),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
