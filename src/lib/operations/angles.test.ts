import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listAngleNames, markAngleNumbers } from './angles';

describe('listAngleNames', () => {
  it.each([
    ['cos(2*x) = a', ['x']],
    ['theta = asin(b)', ['theta']],
    ['sin(pi*t) = 0', []],
    ['sin(30°) = x/10', []],
  ])('of %s', (source, expected) => {
    expect(listAngleNames(parseSource(source))).toEqual(expected);
  });
});

describe('markAngleNumbers', () => {
  it.each([
    ['x = 60 or x = 300', 'x = 60° or x = 300°'],
    ['2*x + 30 = 180 - 60', '2*x + 30° = 180° - 60°'],
    ['x = ±60 + 360*n', 'x = ±60° + 360°*n'],
    ['x = 180 - asin(1/3)', 'x = 180° - asin(1/3)'],
  ])('reads %s as %s', (source, expected) => {
    expect(printSource(markAngleNumbers(parseSource(source), ['x']))).toBe(expected);
  });

  it.each(['cos(x) = 1', 'x = 60°', 'x = pi/3 + 1', 'y = 60', 'x = 0'])('leaves %s', (source) => {
    const statement = parseSource(source);
    expect(markAngleNumbers(statement, ['x'])).toBe(statement);
  });
});
