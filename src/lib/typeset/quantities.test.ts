import { readAsSource } from '../../../test/support/typedInput';
import { parseSource } from '../expression/parseSource';
import { speakExpression } from '../speech/speakExpression';
import { printLatex } from './printLatex';

it('prints a unit upright, after a thin space', () => {
  expect(printLatex(parseSource('9.81⟦m/s^2⟧'))).toBe(String.raw`9.81\,\mathrm{m}/\mathrm{s}^2`);
});

it.each([
  '2⟦m⟧*x',
  '4186⟦J/(kg*°C)⟧',
  '(-5)⟦°C⟧',
  '470⟦μF⟧*10⟦kΩ⟧/4⟦Ω⟧',
  '(3⟦m/s⟧)**2',
  '(1/3)⟦s^-1⟧',
  'sqrt(2)⟦N*m⟧',
  '2⟦m⟧*3⟦s⟧',
])('pastes the LaTeX of %s back', (source) => {
  expect(readAsSource(printLatex(parseSource(source)))).toBe(source);
});

it.each([
  ['9.81⟦m/s^2⟧', '9.81 metres per second squared'],
  ['1⟦ft⟧', '1 foot'],
  ['2⟦kN*m⟧', '2 kilonewton metres'],
])('speaks %s as "%s"', (source, expected) => {
  expect(speakExpression(parseSource(source))).toBe(expected);
});
