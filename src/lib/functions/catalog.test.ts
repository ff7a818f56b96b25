import { getCatalogFunction } from '../../../test/support/functionCalls';
import { loadFunctionCatalog } from './catalog';
import { COMMON_WORDS } from './commonWords';

const catalog = loadFunctionCatalog();
const names = catalog.map(({ name }) => name);

describe('the function catalog', () => {
  it('has functions, matrix methods and array methods', () => {
    expect(names).toEqual(expect.arrayContaining(['besselj', 'cholesky', 'tomatrix']));
  });

  it.each(['pprint', 'plot', 'lambdify', 'sympify', 'test', 'seterr', 'Basic'])(
    'leaves out %s',
    (name) => expect(names).not.toContain(name),
  );

  it('has no markup in a summary', () => {
    expect(catalog.filter(({ summary }) => /[\\`${}\n]|:\w+:|\]_/.test(summary))).toEqual([]);
  });

  it('has every function that has common words', () => {
    expect(Object.keys(COMMON_WORDS).filter((name) => !names.includes(name))).toEqual([]);
  });

  it('names the parameters of a function that SymPy declares with *args', () => {
    expect(getCatalogFunction('besselj').parameters.map(({ name }) => name)).toEqual(['nu', 'z']);
  });

  it.each([
    ['written', 'cross', 'Cross product'],
    ['from the summary', 'csch', 'Hyperbolic cosecant'],
    ['from the name', 'egyptian_fraction', 'Egyptian fraction'],
  ])('has a title that is %s', (_source, name, expected) => {
    expect(getCatalogFunction(name).title).toBe(expected);
  });
});
