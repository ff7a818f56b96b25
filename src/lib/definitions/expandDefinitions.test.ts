import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { readDefinition } from './definition';
import { findDefinitionError } from './definitionErrors';
import { expandDefinitions } from './expandDefinitions';

const define = (sources: string[]) => sources.map((source) => readDefinition(parseSource(source))!);

it.each([
  [['a := x + 1'], '2*a', '2*(x + 1)'],
  [['b := a + 1', 'a := 2'], 'b', '2 + 1'],
  [['f(x, y) := x - y'], 'f(y, x)', 'y - x'],
  [['x := 5', 'f(x) := x**2'], 'f(2) + x', '2**2 + 5'],
  [['f(x) := x**2'], "f'(3)", 'Subs(Derivative(x**2, x), x, 3)'],
  [['f(x) := x**2'], 'f⟨t⟩', 't**2'],
  [['k := 3'], 'Sum(k, (k, 1, k))', 'Sum(k, (k, 1, 3))'],
  [['f(x) := Integral(x*t, (t, 0, x))'], 'f(t)', 'Integral(t*t_1, (t_1, 0, t))'],
  [['y := x**2'], 'Integral(y, x)', 'Integral(x**2, x)'],
  [['t := 2'], "y'⟨t⟩ = t", "y'⟨t⟩ = t"],
])('with %j, expands %s to %s', (definitions, source, expected) => {
  expect(printSource(expandDefinitions(parseSource(source), define(definitions)))).toBe(expected);
});

const DOUBLINGS = Array.from(
  { length: 40 },
  (_, index) => `a_${index + 1} := a_${index}*a_${index}`,
);

it.each([
  [[], 'a := a + 1', 'a is defined with itself'],
  [[], 'f(n) := n*f(n - 1)', 'f is defined with itself'],
  [['a := b', 'b := c'], 'c := 2*a', 'c needs a, which is defined with c'],
  [['f(x) := x'], 'f(1, 2)', 'f is defined with one argument, and has 2 here'],
  [['a := k'], 'Sum(a, (k, 1, 3))', 'a is defined with k, which is also the variable here'],
  [['y := x**2'], 'f(x) := y + 1', 'Define it as y(x)'],
  [DOUBLINGS, 'a_40', 'too large'],
])('names the cause of refusal %#', (definitions, source, message) => {
  expect(findDefinitionError(parseSource(source), define(definitions))).toContain(message);
});
