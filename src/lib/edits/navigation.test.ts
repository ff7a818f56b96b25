import { parseSelection, printSelection } from '../../../test/support/markedSource';
import type { Expression } from '../expression/expression';
import { extendSelection } from './extendSelection';
import {
  getChildSelection,
  getNextSelection,
  getParentSelection,
  getPreviousSelection,
  getTappedSelection,
} from './navigation';
import type { Selection } from './selection';

type Navigation = (root: Expression, selection: Selection) => Selection | null;

const NAVIGATIONS = {
  parent: getParentSelection,
  child: getChildSelection,
  next: getNextSelection,
  previous: getPreviousSelection,
  'extend left': (root, selection) => extendSelection(root, selection, 'start'),
  'extend right': (root, selection) => extendSelection(root, selection, 'end'),
} satisfies Record<string, Navigation>;

describe('selection navigation', () => {
  it.each<[keyof typeof NAVIGATIONS, string, string | null]>([
    ['parent', 'x**«2» + 1', '«x**2» + 1'],
    ['parent', '«a + b» + c', '«a + b + c»'],
    ['parent', 'Integral(x, (x, «0», 1))', '«Integral(x, (x, 0, 1))»'],
    ['parent', '«x + 1»', null],
    ['child', '«x**2 + 1»', '«x**2» + 1'],
    ['child', 'a + «b + c»', 'a + «b» + c'],
    ['child', '«x» + 1', null],
    ['next', '«x**2» + 1', 'x**2 + «1»'],
    ['next', 'x**«2» + 1', 'x**2 + «1»'],
    ['next', 'Integral(«y», (x, 0, 1))', 'Integral(y, («x», 0, 1))'],
    ['next', '«a + b» + c', 'a + b + «c»'],
    ['next', 'x + «1»', null],
    ['previous', 'a + «b»*c', '«a» + b*c'],
    ['previous', '«a» + b', null],
    ['extend right', '«x**2» + 6*x + 5', '«x**2 + 6*x» + 5'],
    ['extend right', '«a + b» + c', '«a + b + c»'],
    ['extend left', 'a - b + «c»', 'a «- b + c»'],
    ['extend left', 'a*b*«c»', 'a*«b*c»'],
    ['extend left', '«a» + b', null],
    ['extend right', '«x»**2', null],
  ])('%s from %s gives %s', (name, markedSource, expected) => {
    const { root, selection } = parseSelection(markedSource);
    const result = NAVIGATIONS[name](root, selection);
    expect(result && printSelection(root, result)).toBe(expected);
  });
});

describe('getTappedSelection', () => {
  const EXPONENT_PATH = '0.1';

  it.each([
    ['selects a node outside the selection', 'x**2 + «1»', '1', 'x**«2» + 1'],
    ['widens when the selected node is tapped', 'x**«2» + 1', null, '«x**2» + 1'],
    ['keeps widening while the same node is tapped', '«x**2» + 1', EXPONENT_PATH, '«x**2 + 1»'],
    ['starts again after the whole formula', '«x**2 + 1»', EXPONENT_PATH, 'x**«2» + 1'],
    ['narrows to another node inside the selection', '«x**2» + 1', '0.0', 'x**«2» + 1'],
  ])('%s', (_, markedSource, previousTapPath, expected) => {
    const { root, selection } = parseSelection(markedSource);
    const result = getTappedSelection(root, selection, EXPONENT_PATH, previousTapPath);
    expect(printSelection(root, result)).toBe(expected);
  });
});
