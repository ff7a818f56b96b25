import { createTarget } from '../../../test/support/operationCases';
import type { ValueType } from '../operations/valueType';
import { loadFunctionCatalog } from './catalog';
import { createSearchIndex, searchFunctions } from './searchFunctions';
import { listSuggestedFunctions } from './suggestedFunctions';

const catalog = loadFunctionCatalog();
const index = createSearchIndex(catalog);

function searchNames(query: string, operandType: ValueType = 'scalar'): string[] {
  return searchFunctions(index, query, operandType).map(({ name }) => name);
}

describe('searchFunctions', () => {
  it.each([
    ['factor', 'factor'],
    ['int', 'integrate'],
    ['derivative', 'diff'],
    ['deriv', 'diff'],
    ['  Partial Fractions ', 'apart'],
    ['prime factors', 'factorint'],
    ['eigenvalues', 'eigenvals'],
    ['laplace', 'laplace_transform'],
    ['qr decomposition', 'QRdecomposition'],
    ['the square root', 'sqrt'],
    ['Gröbner', 'groebner'],
    ['sin(', 'sin'],
    ['Integral', 'Integral'],
    ['cholesky', 'cholesky'],
    ['unit vector', 'normalized'],
  ])('ranks first, for "%s", %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it('ranks a match in the name above a match in the summary', () => {
    const names = searchNames('bessel');

    expect(names.indexOf('besselk')).toBeLessThan(names.indexOf('jn'));
  });

  it('ranks matrix methods lower unless a matrix is selected', () => {
    expect(searchNames('no', 'matrix').indexOf('norm')).toBeLessThan(
      searchNames('no', 'scalar').indexOf('norm'),
    );
  });

  it.each(['qqzz', '.*', '∫∫'])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('listSuggestedFunctions', () => {
  it.each([
    ['360', 'factorint'],
    ['x + «360»', 'factorint'],
    ['x**2 - 1', 'roots'],
    ['sin(x)/x', 'diff'],
    ['Matrix([[1, 2], [3, 4]])', 'diagonalize'],
    ['Derivative(f(x), x) = f(x)', 'dsolve'],
  ])('starts, for %s, with %s', (source, expected) => {
    expect(listSuggestedFunctions(catalog, createTarget(source))[0]?.name).toBe(expected);
  });
});
