import { createSourceDerivation, type SourceStep } from '../../../test/support/derivationFixtures';
import { createMatrixSymbol, createScalar } from '../../../test/support/symbolFixtures';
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

import sympy as sp

x, y = sp.symbols("x y")
a = sp.Symbol("a", positive=True)

# Step 0: Start
step_0 = sp.Integer(0)

# Step 1: Type
step_1 = (x**2 - 1)/(x - 1) + a*y/2

# Step 2: Simplify
# Holds if x != 1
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
    expect(script).toContain('# Step 2: Assume\nx = sp.Symbol("x", real=True)\nstep_2 = x');
  });

  it.each([
    ['x + □', 'it has a blank to fill in'],
    ['A*A', 'its matrix shapes don’t fit'],
    ['A + 1', 'its matrix shapes don’t fit'],
    ['det(A)', 'its matrix shapes don’t fit'],
    ['Matrix([[0.1, 0.2], [0.3, 0.6]])**(-1)', 'it inverts a matrix that has no inverse'],
    ['9**9**9', 'it is too large to compute'],
    ['Integral(x, 2)', 'it has a number where a variable belongs'],
  ])('lists %s as a comment', (source, reason) => {
    const script = exportScript({ source, addedSymbols: [createMatrixSymbol('A', 2, 3)] });
    expect(script).toContain(`# Left out because ${reason}:\n# ${source}\n\nprint(step_0)`);
  });

  it('continues past an earlier call that SymPy may reject', () => {
    expect(exportScript('totient(x, 2)', 'x')).toContain(
      'try:\n    step_1 = sp.totient(x, 2)\nexcept Exception as error:',
    );
  });

  it('keeps a label with line breaks in one comment', () => {
    expect(exportScript({ source: '1', label: 'a\nexit()\rb\u0000' })).toContain(
      '# Step 1: a exit() b\n',
    );
  });
});
