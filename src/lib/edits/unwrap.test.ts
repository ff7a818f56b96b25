import { parseSelection, printEditResult } from '../../../test/support/markedSource';
import { canUnwrapSelection, unwrapSelection } from './unwrap';

describe('unwrapSelection', () => {
  it.each([
    ['«sin(x)» + 1', '«x» + 1'],
    ['2*«sqrt(a + b)»', '2*(«a + b»)'],
    ['«f(x)»', '«x»'],
    ['«(a*b)» + c', '«a*b» + c'],
    ['«A.T»', '«A»'],
  ])('turns %s into %s', (markedSource, expected) => {
    const { root, selection } = parseSelection(markedSource);
    expect(printEditResult(unwrapSelection(root, selection))).toBe(expected);
  });
});

describe('canUnwrapSelection', () => {
  it.each(['«x»', '«x + y»', '«x**2»', '«log(x, 2)»', 'x = «-5»', 'x = 3 «- 5»'])(
    'is false for %s',
    (markedSource) => {
      const { root, selection } = parseSelection(markedSource);
      expect(canUnwrapSelection(root, selection)).toBe(false);
    },
  );
});
