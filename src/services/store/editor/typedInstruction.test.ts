import { openEditor } from '../../../../test/support/typingFixtures';
import { getProblemAt } from '../../../lib/document/problems';

function getTitleAfter(...texts: string[]): string | null {
  const { getState, changeSource, submit } = openEditor();
  for (const text of texts) {
    changeSource(text);
    submit();
  }
  return getProblemAt(getState().document, 1).title;
}

it('makes the instruction of a first line the title of its problem', () => {
  expect(getTitleAfter('Solve for y: 3x + 2y = 8')).toBe('Solve for $y$');
});

it('takes no title from a later line', () => {
  expect(getTitleAfter('x^2 - 1', 'Factorise x^2 - 4')).toBeNull();
});
