import { parseSelection, printEditResult } from '../../../test/support/markedSource';
import { deleteSelection } from './deleteSelection';

describe('deleteSelection', () => {
  it.each([
    ['a - «b» + c', 'a + c'],
    ['«a» - b', '-b'],
    ['«x**2 + 6*x» + 5', '5'],
    ['2*«x»*y', '2*y'],
    ['c*(a + «b»)', 'c*a'],
    ['x + («a» - b)', 'x + (-b)'],
    ['x**«2»', 'x**«□»'],
    ['«a»/b', '«□»/b'],
    ['x = «1»', 'x = «□»'],
    ['«x + y»', '«□»'],
    ['Matrix([[«1», 2]])', 'Matrix([[«□», 2]])'],
    ['x**«□»', '«x»'],
    ['«□»/b', '«b»'],
    ['x = «□»', '«x»'],
    ['1 + sqrt(«□»)', '1 + «□»'],
    ['Matrix([[«□», 2]])', 'Matrix([[«□», 2]])'],
    ['«x = 1» or x = 2', 'x = 2'],
    ['x = 1, «y = 2», z = 3', 'x = 1, z = 3'],
  ])('turns %s into %s', (markedSource, expected) => {
    const { root, selection } = parseSelection(markedSource);
    expect(printEditResult(deleteSelection(root, selection))).toBe(expected);
  });

  it('names the deleted part in the label', () => {
    const { root, selection } = parseSelection('«x**2 + 6*x» + 5');
    expect(deleteSelection(root, selection)).toMatchObject({ label: 'Delete x² + 6x' });
  });
});
