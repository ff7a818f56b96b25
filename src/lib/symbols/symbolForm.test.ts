import {
  createPlainSymbol,
  createSymbolForm,
  parseSymbolForm,
  type SymbolForm,
} from './symbolForm';

function parseFields(fields: Partial<SymbolForm>, declaredNames: string[] = []) {
  return parseSymbolForm({ ...createSymbolForm(createPlainSymbol('x')), ...fields }, declaredNames);
}

describe('parseSymbolForm', () => {
  it.each([
    [' mass ', 'mass'],
    ['θ', 'theta'],
    ['x₁', 'x_1'],
    ['lambda', 'lambda'],
  ])('reads the name %j as %s', (name, expectedName) => {
    expect(parseFields({ name })).toMatchObject({ definition: { name: expectedName } });
  });

  it.each([
    ['', 'Enter a name'],
    ['2x', 'A name must start with a letter'],
    ['_x', 'A name must start with a letter'],
    ['a b', 'A name can only have letters, digits and underscores'],
    ['sin', 'sin is a reserved word; choose another name'],
    ['π', 'pi is a reserved word; choose another name'],
    ['x'.repeat(41), 'A name can have at most 40 characters'],
  ])('refuses the name %j', (name, expectedError) => {
    expect(parseFields({ name })).toMatchObject({ errors: { name: expectedError } });
  });

  it('refuses a name that is already declared', () => {
    expect(parseFields({}, ['x'])).toMatchObject({ errors: { name: 'x is already declared' } });
  });

  it.each(['0', '101', '2.5', '-1', ''])('refuses %j rows', (rows) => {
    expect(parseFields({ kind: 'matrix', rows })).toMatchObject({
      errors: { rows: 'Rows must be between 1 and 100' },
    });
  });

  it('gives a matrix its shape and no assumptions', () => {
    expect(parseFields({ kind: 'matrix', rows: '1', cols: '100' })).toEqual({
      ok: true,
      definition: { name: 'x', kind: 'matrix', assumptions: [], rows: 1, cols: 100 },
    });
  });
});
