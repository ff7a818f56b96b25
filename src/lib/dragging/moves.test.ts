import { parseCaret, parseSelection, printEditResult } from '../../../test/support/markedSource';
import { createMatrixSymbol, createScalar } from '../../../test/support/symbolFixtures';
import { listDropTargets, listMoves, moveSelection } from './moves';

const SYMBOLS = [
  createScalar('p', 'positive'),
  createMatrixSymbol('A', 2, 2),
  createMatrixSymbol('B', 2, 2),
];

function dropSelection(markedSource: string, markedTarget: string) {
  const { root, selection } = parseSelection(markedSource);
  return moveSelection(root, selection, parseCaret(markedTarget).caret, SYMBOLS);
}

describe('moveSelection', () => {
  it.each([
    ['«a» - b + c', 'a - b + c‸', '-b + c + «a»'],
    ['a - «b» + c', '‸a - b + c', '«-b» + a + c'],
    ['«a + b» + c', 'a + b + c‸', 'c + «a + b»'],
    ['x*«2»', '‸x*2', '«2»*x'],
    ['A*«2»', '‸A*2', '«2»*A'],
    ['x + «5» = 3', 'x + 5 = 3‸', 'x = 3 «- 5»'],
    ['x - «5» = 3', 'x - 5 = ‸3', 'x = «5» + 3'],
    ['x + «5» = 0', 'x + 5 = 0‸', 'x = «-5»'],
    ['x = «a + b»', 'x‸ = a + b', 'x «- a - b» = 0'],
    ['x ± «2» < 5', 'x ± 2 < 5‸', 'x < 5 «∓ 2»'],
    ['«2»*x = 6', '2*x = 6‸', 'x = «6/2»'],
    ['-«2»*x = 6', '-2*x = 6‸', '-x = «6/2»'],
    ['x/«3» = 2', 'x/3 = 2‸', 'x = «3*2»'],
    ['«2»/x = 4', '2/x = 4‸', '1/x = «4/2»'],
    ['«p»*x < 1', 'p*x < 1‸', 'x < «1/p»'],
    ['x*(«-2») <= 6', 'x*(-2) <= 6‸', 'x >= «6/(-2)»'],
    ['x + «1» = 0 or x = 2', 'x + 1 = 0‸ or x = 2', 'x = «-1» or x = 2'],
  ])('drops %s at %s as %s', (markedSource, markedTarget, expected) => {
    expect(printEditResult(dropSelection(markedSource, markedTarget)!)).toBe(expected);
  });

  it.each([
    ['«A»*B', 'A*B‸', 'A and B don’t commute'],
    ['«A»*B = B', 'A*B = B‸', 'You can’t divide by A'],
    ['«a»*x < 1', 'a*x < 1‸', 'The sign of a is unknown'],
    ['«0»*x = 1', '0*x = 1‸', 'You can’t divide by zero'],
    ['«2»*x + 1 = 5', '2*x + 1 = 5‸', 'Only a term, or a factor of the whole side'],
    ['(«□ + y»)*x = 1', '(□ + y)*x = 1‸', 'Fill in every □ first'],
    ['x + «oo» = 5', 'x + oo = 5‸', 'Only a finite value'],
  ])('refuses to drop %s at %s', (markedSource, markedTarget, reason) => {
    expect(printEditResult(dropSelection(markedSource, markedTarget)!)).toContain(reason);
  });

  it('changes nothing in a gap beside the selection', () => {
    expect(dropSelection('a + «b» + c', 'a‸ + b + c')).toBeNull();
  });

  it('states that a divisor which might be zero is not', () => {
    expect(dropSelection('«a»*x = 1', 'a*x = 1‸')).toMatchObject({ addedConditions: ['a != 0'] });
  });

  it('states no condition for a divisor that is known not to be zero', () => {
    expect(dropSelection('«p»*x = 1', 'p*x = 1‸')).toMatchObject({ addedConditions: undefined });
  });
});

describe('listDropTargets', () => {
  it.each(['x**«2»', '«x + 1 = 2»', '«x» < y < z'])('is empty for %s', (markedSource) => {
    const { root, selection } = parseSelection(markedSource);
    expect(listDropTargets(root, selection)).toEqual([]);
  });
});

describe('listMoves', () => {
  it.each([
    ['x + «5» = 3', ['Move 5 to the right', 'Move 5 before x']],
    ['0 = a - «b» + c', ['Move −b to the left', 'Move −b after c', 'Move −b before a']],
    ['«a»*x < 1', ['Move a after x']],
  ])('offers the allowed moves of %s', (markedSource, expectedLabels) => {
    const { root, selection } = parseSelection(markedSource);
    expect(listMoves(root, selection, SYMBOLS).map(({ label }) => label)).toEqual(expectedLabels);
  });
});
