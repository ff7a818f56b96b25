import { parseSelection, printSelection } from '../../../test/support/markedSource';
import { findDraggedPart } from './draggedPart';

it.each([
  ['«2»*x + 5 = 3', '«2*x» + 5 = 3'],
  ['«2»*x = 6', '«2»*x = 6'],
  ['-«2»*x = 6', '-«2»*x = 6'],
  ['x/«3» = 2', 'x/«3» = 2'],
  ['«2»*x/3 = 2', '«2»*x/3 = 2'],
  ['x**«2» = 4', '«x**2» = 4'],
  ['(«a» + b)*c', '(«a + b»)*c'],
  ['sin(a + «b»)', 'sin(a + «b»)'],
])('picks up from %s the part %s', (markedSource, expected) => {
  const { root, selection } = parseSelection(markedSource);
  expect(printSelection(root, findDraggedPart(root, selection.path))).toBe(expected);
});

it('picks up nothing where nothing can move', () => {
  const { root, selection } = parseSelection('sin(«x»)');
  expect(findDraggedPart(root, selection.path)).toBeNull();
});
