import { parseInput } from '../input/parseInput';
import { findFunctionProblem } from './functionProblem';

function describeProblem(text: string): string | null {
  const result = parseInput(text, new Set());
  if (!result.ok) throw new Error(result.error.message);
  const problem = findFunctionProblem(result.expression);
  return problem && `${problem.kind} for ${problem.names.join(', ')} in ${problem.variable}`;
}

it.each([
  ["q'' + q = 0, q(0) = 1, q'(0) = 0", 'differential for q in t'],
  ["y'' + y = 0, y(0) = 0, y(L) = 0", 'differential for y in x'],
  ["q' = x", 'differential for q in x'],
  ['dN/dt = -k N, N(0) = 5', 'differential for N in t'],
  ["x' = y, y' = -x", 'differential for x, y in t'],
  ["y' = f(x), x > 0", 'differential for y in x'],
  ['a_{n+1} = 2a_n, a_0 = 1', 'recurrence for a in n'],
  ['a(n+1) = 2a(n), a(0) = 1', 'recurrence for a in n'],
])('reads %s as a %s', (text, expected) => {
  expect(describeProblem(text)).toBe(expected);
});

it.each([
  'x^2 = 4',
  "y' + y",
  "f'(2) = k",
  "f(x) = x^2, f'(x) = 0",
  "f'(x) = g'(x)",
  '∂u/∂t = ∂u/∂x',
  'a(n+1) = a(n-1) + 2a',
  'sum_{k=1}^5 (a_{k+1} - a_k) = 3',
])('finds no problem in %s', (text) => {
  expect(describeProblem(text)).toBeNull();
});
