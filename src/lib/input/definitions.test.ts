import { readAsSource, requireParsed } from '../../../test/support/typedInput';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { speakExpression } from '../speech/speakExpression';
import { printLatex } from '../typeset/printLatex';
import { parseInput } from './parseInput';

const DEFINITIONS = [
  ['g := 9.81', 'g := 9.81'],
  ['f(x):=x^2+3x', 'f(x) := x**2 + 3*x'],
  ['p(t) : = 1', 'Function("p")(t) := 1'],
  ['KE ≔ m v^2/2', 'KE := m*v**2/2'],
  ['R(v0, θ) := v0^2 sin 2θ', 'Function("R")(v0, theta) := v0**2*sin(2*theta)'],
  ['gamma(v) := 1/v', 'Function("gamma")(v) := 1/v'],
  ['A := [[1,2],[3,4]]', 'A := Matrix([[1, 2], [3, 4]])'],
  ['f(x) \\coloneqq \\frac{1}{x}', 'f(x) := 1/x'],
  ['$R(a, b) := a b$', 'Function("R")(a, b) := a*b'],
];

it.each(DEFINITIONS)('reads %s', (text, source) => {
  expect(readAsSource(text)).toBe(source);
});

it.each(DEFINITIONS)('stores %s', (_text, source) => {
  expect(printSource(parseSource(source))).toBe(source);
});

it('pastes its own LaTeX back', () => {
  const source = 'Function("R")(v, theta) := v**2/g';
  expect(readAsSource(printLatex(parseSource(source)))).toBe(source);
});

it('speaks a definition', () => {
  expect(speakExpression(parseSource('g := 9.81'))).toBe('g is defined as 9.81');
});

it.each([
  ['a := 1, b := 2', 'Write each definition on a line of its own'],
  ['1 + (a := 2)', 'A definition needs a line of its own'],
  ['a := b = 2', 'Write a value after :=, not an equation'],
  ['e := 2', 'e already has a meaning'],
  ['sin(x) := x', 'sin already has a meaning'],
  ['2a := 4', 'Write a name before :='],
  ['f(2) := 4', 'Write a name before :='],
  ['f(x, x) := 4', 'Give each variable its own letter'],
])('refuses %s', (text, message) => {
  expect(parseInput(text, new Set())).toMatchObject({
    error: { message: expect.stringContaining(message) },
  });
});

it.each([
  ['R(x + 1)', 'Function("R")(x + 1)'],
  ["R'(x + 1)", 'Function("R")\'(x + 1)'],
  ['g(h + 1)', 'g*(h + 1)'],
])('reads %s where R is a defined function and g a defined value', (text, source) => {
  const symbols = [
    { name: 'R', kind: 'function', rows: null, cols: null },
    { name: 'g', kind: 'value', rows: null, cols: null },
  ];
  const { expression } = requireParsed(parseInput(text, new Set(['R', 'g']), { symbols }));
  expect(printSource(expression)).toBe(source);
});

it.each([
  ['g := 9.81 m/s^2', 'g := 9.81⟦m/s^2⟧'],
  ['v := 72 km/h', 'v := 72⟦km/h⟧'],
  ['k := 2 m/h', 'k := 2*m/h'],
])('reads %s where m and h are defined', (text, source) => {
  expect(readAsSource(text, ['m', 'h'])).toBe(source);
});
