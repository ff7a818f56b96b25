import { parseSource } from '../../lib/expression/parseSource';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import { fitPreviousFormula, getColumnBox, getStackedBox, prefersColumns } from './slideLayout';

const LANDSCAPE_STAGE = { width: 718, height: 290 };
const PORTRAIT_STAGE = { width: 358, height: 560 };
const EQUATION = parseSource('x**2 + 6*x + 9 = -5 + 9');
const INVERSE = parseSource('Matrix([[1/a, -1/a, 0], [-1/a, 2/a, -1/2], [0, -1/2, 1/2]])');

describe('prefersColumns', () => {
  it('puts the text beside a matrix on a wide stage', () => {
    expect(prefersColumns(INVERSE, LANDSCAPE_STAGE)).toBe(true);
  });

  it('puts the text under an equation', () => {
    expect(prefersColumns(EQUATION, LANDSCAPE_STAGE)).toBe(false);
  });

  it('puts the text under a matrix on a tall stage', () => {
    expect(prefersColumns(INVERSE, PORTRAIT_STAGE)).toBe(false);
  });
});

it('sets a 3×3 inverse at 34 pt or more on a phone in landscape', () => {
  const { fontSize } = fitFormulaInBox(INVERSE, getColumnBox(LANDSCAPE_STAGE));

  expect(fontSize).toBeGreaterThanOrEqual(34);
});

it('leaves the formula more than half of the stage under a long note', () => {
  expect(getStackedBox(PORTRAIT_STAGE, 2000).height).toBeGreaterThan(PORTRAIT_STAGE.height / 2);
});

describe('fitPreviousFormula', () => {
  const formula = fitFormulaInBox(EQUATION, getStackedBox(PORTRAIT_STAGE, 0));

  it('sets the previous formula smaller than the current one', () => {
    const fitted = fitPreviousFormula(EQUATION, formula, PORTRAIT_STAGE, 400);

    expect(fitted?.fontSize).toBeLessThan(formula.fontSize);
  });

  it('returns null if the free height would make it illegible', () => {
    expect(fitPreviousFormula(INVERSE, formula, PORTRAIT_STAGE, 100)).toBeNull();
  });
});
