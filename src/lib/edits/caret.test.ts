import {
  parseCaret,
  parseSelection,
  printCaret,
  printSelection,
} from '../../../test/support/markedSource';
import { parseSource } from '../expression/parseSource';
import { getCaretAfter, insertAtCaret, prefixCaretInput } from './caret';

describe('insertAtCaret', () => {
  it.each([
    ['a‸ + b', 'c', 'a + «c» + b'],
    ['a‸ - b', 'c', 'a + «c» - b'],
    ['‸-a + b', 'c', '«c» - a + b'],
    ['a + b‸', 'c + d', 'a + b + «c + d»'],
    ['2‸*x', 'y', '2*«y»*x'],
    ['2‸*x', 'a + b', '2*(«a + b»)*x'],
    ['sin(‸x)', '2', 'sin(«2»*x)'],
    ['a‸ + b', '-c', '«a - c» + b'],
    ['a - 2*x‸ + b', '**2', 'a «- 2*x**2» + b'],
    ['a + b‸', '*(c + d)', 'a + «b*(c + d)»'],
    ['x**2‸ = 4', '+1', '«x**2 + 1» = 4'],
    ['x + 1‸', '= 3', '«x + 1 = 3»'],
    ['‸x + 1', '2*□', '«2*x» + 1'],
    ['a‸ + b', 'x**□', 'a + «x**□» + b'],
  ])('at %s inserts %s as %s', (markedSource, text, expected) => {
    const { root, caret } = parseCaret(markedSource);
    const result = insertAtCaret(root, caret, parseSource(prefixCaretInput(caret, text)));
    expect(printSelection(result.expression, result.selection)).toBe(expected);
  });
});

describe('prefixCaretInput', () => {
  it('keeps a minus sign as a sign when nothing is left of the caret', () => {
    expect(prefixCaretInput(parseCaret('‸x + 1').caret, '-2')).toBe('-2');
  });
});

describe('getCaretAfter', () => {
  it.each([
    ['«a» + b', 'a‸ + b'],
    ['sin(«x»)', 'sin(x‸)'],
    ['«x = a + b»', 'x = a + b‸'],
  ])('puts the caret after %s', (markedSource, expected) => {
    const { root, selection } = parseSelection(markedSource);
    expect(printCaret(root, getCaretAfter(root, selection))).toBe(expected);
  });
});
