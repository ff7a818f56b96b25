import { parseSelection, printEditResult } from '../../../test/support/markedSource';
import { addMatrixLine, findMatrixEntry, removeMatrixLine, type MatrixAxis } from './matrixEdits';

function editMatrix(edit: typeof addMatrixLine, markedSource: string, axis: MatrixAxis) {
  const { root, selection } = parseSelection(markedSource);
  return printEditResult(edit(root, findMatrixEntry(root, selection)!, axis));
}

describe('addMatrixLine', () => {
  it.each<[string, MatrixAxis, string]>([
    ['Matrix([[1, «2»], [3, 4]])', 'row', 'Matrix([[1, 2], [«□», □], [3, 4]])'],
    ['Matrix([[1, 2], [x**«3», 4]])', 'column', 'Matrix([[1, «□», 2], [x**3, □, 4]])'],
    ['«Matrix([[1, 2], [3, 4]])»', 'row', 'Matrix([[1, 2], [3, 4], [«□», □]])'],
  ])('at %s adds a %s', (markedSource, axis, expected) => {
    expect(editMatrix(addMatrixLine, markedSource, axis)).toBe(expected);
  });
});

describe('removeMatrixLine', () => {
  it.each<[string, MatrixAxis, string]>([
    ['Matrix([[1, «2»], [3, 4]])', 'row', 'Matrix([[3, «4»]])'],
    ['Matrix([[1, 2], [3, «4»]])', 'column', 'Matrix([[1], [«3»]])'],
    ['Matrix([[«1», 2]])', 'row', 'A matrix needs at least one row'],
  ])('at %s removes the %s', (markedSource, axis, expected) => {
    expect(editMatrix(removeMatrixLine, markedSource, axis)).toBe(expected);
  });
});

describe('findMatrixEntry', () => {
  it('returns null outside a matrix', () => {
    const { root, selection } = parseSelection('«2»*Matrix([[1, 2]])');
    expect(findMatrixEntry(root, selection)).toBeNull();
  });
});
