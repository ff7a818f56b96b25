import { createTarget } from '../../../test/support/operationCases';
import { canShowSteps, findProblem } from './findProblem';

it.each([
  ['1 + Derivative(x**2, x)', 'calculus'],
  ['integrate(x, (x, 0, 1))', 'calculus'],
  ['y = diff(x**3, x, 2)', 'calculus'],
  ['2*(x + 1) < x/3', 'equation'],
  ['(x - 1)*(x + 2) = 4', 'equation'],
  ['Matrix([[1, 2], [3, 4]])', 'rowReduction'],
])('classifies %s', (source, expected) => {
  expect(findProblem(createTarget(source))?.kind).toBe(expected);
});

it.each(['x**2 + 1', 'x = 2', 'x**3 = 8', 'x**2 < 4', '1/x = 2', 'Derivative(f(x), x)', '2*x = □'])(
  'offers no steps for %s',
  (source) => {
    expect(canShowSteps(createTarget(source))).toBe(false);
  },
);

it('uses the whole formula if the selection holds no problem', () => {
  const target = createTarget('Integral(«x**2», x)');
  expect(findProblem(target)?.scope).toEqual({ path: '' });
});

it('solves for the selected variable', () => {
  const target = createTarget('«a»*x = 1');
  expect(findProblem(target)).toMatchObject({ equation: { unknown: 'a' } });
});

it('does not row reduce a matrix that is part of a formula', () => {
  expect(canShowSteps(createTarget('2*«Matrix([[1, 2], [3, 4]])»'))).toBe(false);
});

it('offers no steps for the derivative of a matrix power', () => {
  const symbols = { A: 'matrix', B: 'matrix' } as const;
  expect(canShowSteps(createTarget('Derivative((A + x*B)**2, x)', { symbols }))).toBe(false);
});
