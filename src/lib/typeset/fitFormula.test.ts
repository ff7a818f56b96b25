import { parseSource } from '../expression/parseSource';
import { fitFormula } from './fitFormula';

const OPTIONS = { width: 300, maxFontSize: 34, minFontSize: 22 };

function fitSource(source: string) {
  return fitFormula(parseSource(source), OPTIONS);
}

it('draws a short formula at maxFontSize', () => {
  expect(fitSource('x + 1').fontSize).toBe(34);
});

it('shrinks a longer formula to the width', () => {
  const { layout, fontSize } = fitSource('a + b + c + d + x + y + z');
  expect(layout.width * fontSize).toBeCloseTo(300);
});

it('wraps at minFontSize once shrinking is not enough', () => {
  expect(fitSource('x + '.repeat(20) + '1')).toMatchObject({
    fontSize: 22,
    layout: { isWrapped: true },
  });
});

it('overflows the width if the formula has nowhere to wrap', () => {
  const { layout, fontSize } = fitSource(`Matrix([[${'10, '.repeat(12)}1]])`);
  expect(fontSize).toBe(22);
  expect(layout.width * fontSize).toBeGreaterThan(300);
});
