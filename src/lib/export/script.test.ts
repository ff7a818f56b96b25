import {
  createAnnotatedDerivation,
  createSourceDerivation,
  type SourceStep,
} from '../../../test/support/derivationFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { generateScript } from './script';

function exportScript(...steps: (string | SourceStep)[]): string {
  return [...generateScript(createSourceDerivation('Title', steps))].join('');
}

describe('generateScript', () => {
  it('declares the symbols, assigns each step under its label and prints the last', () => {
    const script = exportScript(
      { source: '(x**2 - 1)/(x - 1) + a*y/2', addedSymbols: [createScalar('a', 'positive')] },
      { source: 'x + 1 + 1/2*a*y', label: 'Simplify', addedConditions: ['x != 1'] },
    );
    expect(script).toBe(`"""A derivation exported from Termwise. Running it needs SymPy."""

# Title

import sys
from contextlib import contextmanager

import sympy as sp


@contextmanager
def build_step(index):
    try:
        yield
    except Exception as error:
        print(f"SymPy can't build step {index}: {error}", file=sys.stderr)
        if index == 2:
            sys.exit(1)


x, y = sp.symbols("x y")
a = sp.Symbol("a", positive=True)

# Step 0: Start
with build_step(0):
    step_0 = sp.Integer(0)

# Step 1: Type
with build_step(1):
    step_1 = (x**2 - 1)/(x - 1) + a*y/2

# Step 2: Simplify
# Holds if x != 1
with build_step(2):
    step_2 = x + 1 + sp.Rational(1, 2)*a*y

print(step_2)
`);
  });

  it('declares a symbol again at the step that changes its assumptions', () => {
    const script = exportScript('x', {
      source: 'x',
      label: 'Assume',
      addedSymbols: [createScalar('x', 'real')],
    });
    expect(script).toContain('# Step 2: Assume\nx = sp.Symbol("x", real=True)\n');
  });

  it.each([
    ['x + □', 'it has a blank to fill in'],
    ['simplify("exit")', 'it has text that SymPy would run as code'],
    ['series(x, x, dir="x.y")', 'it has text that SymPy would run as code'],
    ['9**9**9', 'it is too large to compute'],
    ['(10**400)**10**6', 'it is too large to compute'],
  ])('lists %s as a comment', (source, reason) => {
    expect(exportScript(source, 'x')).toContain(`# Left out because ${reason}:\n# ${source}\n\n`);
  });

  it.each(['Limit(1/x, x, 0, dir="+")', 'factor(x, domain="QQ")'])(
    'keeps the option of %s',
    (source) => {
      expect(exportScript(source)).not.toContain('Left out');
    },
  );

  it('keeps a label with line breaks in one comment', () => {
    expect(exportScript({ source: '1', label: 'a\nexit()\rb\u0000' })).toContain(
      '# Step 1: a exit() b\n',
    );
  });
});

it('keeps the title of a problem and every line of a note in comments', () => {
  const derivation = createAnnotatedDerivation('Expand', 'First\nimport os');
  expect([...generateScript(derivation)].join('')).toContain('# Expand\n# First\n# import os\n');
});
