import { parseOperator, printEditResult } from '../../../test/support/markedSource';
import { changeOperator, deleteOperator } from './changeOperator';
import type { Operator } from './operators';

describe('changeOperator', () => {
  it.each<[string, Operator, string]>([
    ['a ‹+› b', '*', 'a*b'],
    ['a ‹+› b', '-', 'a - b'],
    ['a ‹+› b + c', '*', 'a*b + c'],
    ['a - b ‹+› c', '/', 'a - b/c'],
    ['a*b ‹+› c*d', '/', 'a*b/c*d'],
    ['a*b ‹+› c*d', '^', 'a*b**c*d'],
    ['x**2 ‹+› y', '^', 'x**2**y'],
    ['2‹*›x', '+', '2 + x'],
    ['a - b‹*›c', '+', 'a - b + c'],
    ['-a‹*›b', '+', '-a + b'],
    ['(a*b)‹*›c', '^', '(a*b)**c'],
    ['(a + b)‹*›c', '/', '(a + b)/c'],
    ['a‹*›b/c', '+', '(a + b)/c'],
    ['(a ‹+› b)/c', '*', 'a*b/c'],
    ['a‹/›(b*c)', '*', 'a*b*c'],
    ['a‹/›(b*c)', '^', 'a**(b*c)'],
    ['1 - 2*x‹**›3*y', '+', '1 - 2*x + 3*y'],
    ['‹-›x + y', '+', 'x + y'],
    ['a + b ‹-› c + d', '=', 'a + b = c + d'],
    ['2‹*›x', '=', '2 = x'],
    ['a + b ‹=› c + d', '*', 'a + b*c + d'],
    ['a ‹=› -b', '-', 'a - (-b)'],
    ['a ‹<› b < c', '+', 'a + b < c'],
    ['x ‹=› 1', '<=', 'x <= 1'],
  ])('turns %s with %s into %s', (markedSource, operator, expected) => {
    const { root, position } = parseOperator(markedSource);
    expect(printEditResult(changeOperator(root, position, operator))).toBe(expected);
  });

  it.each(['sin(a ‹+› b)', 'c*(a ‹+› b)', 'a ‹+› b = c'])('refuses = in %s', (markedSource) => {
    const { root, position } = parseOperator(markedSource);
    expect(changeOperator(root, position, '=')).toEqual({
      ok: false,
      message: 'An equation can only be at the top level',
    });
  });

  it('names both operators in the label', () => {
    const { root, position } = parseOperator('a ‹+› b');
    expect(changeOperator(root, position, '*')).toMatchObject({ label: 'Change + to ·' });
  });
});

describe('deleteOperator', () => {
  it.each([
    ['a ‹+› b', 'a*b'],
    ['2 ‹-› x + 1', '2*x + 1'],
    ['x‹**›2', 'x*2'],
    ['‹-›x', 'x'],
    ['2 ‹+› 3', 'Two numbers need an operator between them'],
    ['x*2 ‹+› 3*y', 'Two numbers need an operator between them'],
    ['2‹*›3', 'Two numbers need an operator between them'],
    ['2‹*›(3 + x)', '2*(3 + x)'],
    ['x + 2 ‹=› 3', 'Two numbers need an operator between them'],
  ])('turns %s into %s', (markedSource, expected) => {
    const { root, position } = parseOperator(markedSource);
    expect(printEditResult(deleteOperator(root, position))).toBe(expected);
  });
});
