import { parseSelection, printSelection } from '../../../test/support/markedSource';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { getSelectedExpression, replaceSelection } from './selection';

describe('getSelectedExpression', () => {
  it.each([
    ['a - «b» + c', 'b'],
    ['a «- b + c»', '-b + c'],
    ['a*«b*c»', 'b*c'],
  ])('reads %s as %s', (markedSource, expected) => {
    const { root, selection } = parseSelection(markedSource);
    expect(printSource(getSelectedExpression(root, selection))).toBe(expected);
  });
});

describe('replaceSelection', () => {
  it.each([
    ['x + «y»', 'z', 'x + «z»'],
    ['x*«y»', 'a + b', 'x*(«a + b»)'],
    ['x - «y»', 'a + b', 'x - («a + b»)'],
    ['«x»**2', '-3', '(«-3»)**2'],
    ['x**«2»', 'n + 1', 'x**(«n + 1»)'],
    ['x + «y»', 'a - b', 'x + «a - b»'],
    ['x + «y»', '-z', 'x «- z»'],
    ['x + «y»', '(a + b)', 'x + («a + b»)'],
    ['x + («a + b»)', 'c + d', 'x + («c + d»)'],
    ['2*«x»', 'a*b', '2*«a*b»'],
    ['«2»*x + 1', '-3', '«-3*x» + 1'],
    ['y - «2»*x', '-3', 'y - («-3*x»)'],
    ['«x**2 + 6*x» + 5', 'x*(x + 6)', '«x*(x + 6)» + 5'],
    ['a «- b + c»', 'd', 'a + «d»'],
    ['(«x»)*y', 'a + b', '(«a + b»)*y'],
  ])('in %s puts %s as %s', (markedSource, replacement, expected) => {
    const { root, selection } = parseSelection(markedSource);
    const result = replaceSelection(root, selection, parseSource(replacement));
    expect(printSelection(result.expression, result.selection)).toBe(expected);
  });
});
