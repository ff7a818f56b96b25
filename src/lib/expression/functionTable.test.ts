import { FUNCTION_TABLE } from './functionTable';
import { findFunction, isFunctionName } from './names';

it('defines only functions that source can call', () => {
  expect([...FUNCTION_TABLE.keys()].filter((name) => !isFunctionName(name))).toEqual([]);
});

it('gives each spelling to one function', () => {
  const spellings = [...FUNCTION_TABLE.values()].flatMap(({ words = [], aliases = [] }) => [
    ...words,
    ...aliases,
  ]);
  expect(spellings).toHaveLength(new Set(spellings).size);
});

it.each([
  ['ArcSin', 'asin'],
  ['nCr', 'binomial'],
  ['Floor', 'floor'],
  ['speed', undefined],
])('finds the function that %s names: %s', (word, expected) => {
  expect(findFunction(word)).toBe(expected);
});
