import { readAsSource, readError, requireParsed } from '../../../test/support/typedInput';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { parseInput } from './parseInput';

function listAlternatives(text: string, knownNames: string[] = []): string[] {
  const { hints } = requireParsed(parseInput(text, new Set(knownNames)));
  return hints.map(({ alternativeText }) => readAsSource(alternativeText, knownNames));
}

it.each([
  ['72 km/h', '72⟦km/h⟧'],
  ['9.81 m/s² · 2 kg', '9.81⟦m/s^2⟧*2⟦kg⟧'],
  ['2 kg m s^-2', '2⟦kg*m/s^2⟧'],
  ['4186 J/(kg·°C)', '4186⟦J/(kg*°C)⟧'],
  ['3×10^8 m/s', '3*10**8⟦m/s⟧'],
  ['100 m / 5 min', '100⟦m⟧/5⟦min⟧'],
  ['1/2 kg', '(1/2)⟦kg⟧'],
  ['√2 km', 'sqrt(2)⟦km⟧'],
  ['(3 + 4i) kΩ * 2 mA', '(3 + 4*i)⟦kΩ⟧*2⟦mA⟧'],
  ['e^(-6 min/(4 h))', 'e**(-6⟦min⟧/(4⟦h⟧))'],
  ['2 in * 3 in', '2⟦in⟧*3⟦in⟧'],
  ['250 N * 12 m', '250⟦N⟧*12⟦m⟧'],
  ['12 V / 4 Ω', '12⟦V⟧/4⟦Ω⟧'],
  ['300 K/500 K', '300⟦K⟧/500⟦K⟧'],
  ['15 Ω', '15⟦Ω⟧'],
  ['2.7 g/cm3', '2.7⟦g/cm^3⟧'],
  ['5min', '5⟦min⟧'],
  ['2 sec + 3 hours', '2⟦s⟧ + 3⟦h⟧'],
  ['470 µF', '470⟦μF⟧'],
  ['20°C', '20⟦°C⟧'],
  ['-5 ℃', '(-5)⟦°C⟧'],
  ['2 kg g', '2⟦kg⟧*g'],
  [String.raw`9.81\,\mathrm{m/s^2}`, '9.81⟦m/s^2⟧'],
  [String.raw`5 \text{ m} + 2\,\text{km}`, '5⟦m⟧ + 2⟦km⟧'],
  [String.raw`3\,\frac{\mathrm{m}}{\mathrm{s}}`, '3⟦m/s⟧'],
  [String.raw`\SI{4.7}{k\Omega}`, '4.7⟦kΩ⟧'],
  [String.raw`20^\circ C`, '20⟦°C⟧'],
])('reads %s as the quantity %s', (text, expected) => {
  expect(readAsSource(text)).toBe(expected);
});

it.each([
  ['2 m', '2*m'],
  ['2 m * 3 m', '2*m*3*m'],
  ['2 A + 3 C', '2*A + 3*C'],
  ['2 Ω v', '2*Omega*v'],
  ['5 m2', '5*m2'],
  ['2 mg sin θ', '2*m*g*sin(theta)'],
  ['2 ab + 2 cd', '2*a*b + 2*c*d'],
  ['π r^2 h/V', 'pi*r**2*h/V'],
  ['∫ 2 ds', 'Integral(2, s)'],
  ['2 sec x', '2*sec(x)'],
  ['2 min(a, b)', '2*Min(a, b)'],
  [String.raw`2\Omega`, '2*Omega'],
])('finds no unit in %s', (text, expected) => {
  expect(readAsSource(text)).toBe(expected);
});

it('keeps a name of the problem as a variable', () => {
  expect(readAsSource('2 m * 3 kg', ['m'])).toBe('2*m*3⟦kg⟧');
});

it('reads a lone letter as a unit in a problem that has units', () => {
  const { expression } = requireParsed(parseInput('40 m', new Set(), { hasUnits: true }));

  expect(printSource(expression)).toBe('40⟦m⟧');
});

it.each([
  ['2 m', '2⟦m⟧'],
  ['5kg', '5⟦kg⟧'],
  ['250 N * 12 m', '250*N*12*m'],
  ['2 mg sin θ', '2⟦mg⟧*sin(theta)'],
  ['F = 2 mg', 'F = 2*m*g'],
  ['1/50 Hz', '1/(50⟦Hz⟧)'],
])('offers to read %s as %s', (text, expected) => {
  expect(listAlternatives(text)).toContain(expected);
});

it.each([
  ['5 ft 3 in', 'Put + or × between these two quantities'],
  ['5⟦furlong⟧', 'Termwise doesn’t know the unit “furlong”'],
])('refuses %s', (text, message) => {
  expect(readError(text).message).toBe(message);
});

it.each(['1/2⟦kg⟧', '(2⟦m⟧)**2', '2**(3⟦m⟧)', '10**8⟦m/s⟧', '(x + 1)⟦s^-1⟧', '(-5)⟦°C⟧'])(
  'reads the source %s the same when it is stored and when it is typed',
  (source) => {
    expect([printSource(parseSource(source)), readAsSource(source)]).toEqual([source, source]);
  },
);

it('offers no unit for a letter that another factor follows', () => {
  expect(listAlternatives('2 m v^2')).toEqual([]);
});
