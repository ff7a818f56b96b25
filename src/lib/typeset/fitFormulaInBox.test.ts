import { parseSource } from '../expression/parseSource';
import { fitFormulaInBox } from './fitFormulaInBox';

const BOX = { width: 300, height: 60, maxFontSize: 30, minFontSize: 20 };

it('keeps the largest size for a formula that fits', () => {
  expect(fitFormulaInBox(parseSource('x + 1'), BOX).fontSize).toBe(30);
});

it.each([
  ['a tall matrix', `Matrix([${Array(10).fill('[1]').join(', ')}])`],
  ['a wide matrix', `Matrix([[${Array(40).fill('1').join(', ')}]])`],
  ['a long sum', Array(100).fill('x**2').join(' + ')],
])('fits %s inside the box', (_description, source) => {
  const { layout, fontSize } = fitFormulaInBox(parseSource(source), BOX);

  expect(Math.round(layout.width * fontSize)).toBeLessThanOrEqual(BOX.width);
  expect(Math.round(layout.height * fontSize)).toBeLessThanOrEqual(BOX.height);
});
