import { parseSource } from '../expression/parseSource';
import { OperationError } from '../operations/operationError';
import { readCodeFunction } from './codeFunction';

it.each([
  ['x + 1', 'f', []],
  ['y = x + 1', 'y', []],
  ['g(t, x) = x + 1', 'g', ['t', 'x']],
  ['g(t, x) := x + 1', 'g', ['t', 'x']],
])('reads the signature of %s', (source, name, parameterNames) => {
  expect(readCodeFunction(parseSource(source))).toEqual({
    name,
    parameterNames,
    body: parseSource('x + 1'),
  });
});

it.each(['x**2 = 4', 'y < x', 'y = 1 = x', 'f(2) = 3', 'y = ±x', 'x + □'])(
  'refuses %s',
  (source) => {
    expect(() => readCodeFunction(parseSource(source))).toThrow(OperationError);
  },
);
