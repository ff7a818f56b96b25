import { createSnapshot } from '../../../test/support/sessionFixtures';
import type { Snapshot } from '../document/document';
import { updateStep } from '../document/stepChanges';
import { createPage } from './page';
import { listPageRows } from './pageRows';

function printRows({ document, currentIndex }: Snapshot, expandedStepIds: string[] = []): string {
  const rows = listPageRows(
    createPage(document, new Map()),
    currentIndex,
    new Set(expandedStepIds),
  );
  const texts = rows.map((row) => {
    if (row.kind === 'heading') return `#${row.problem.number}`;
    if (row.kind === 'collapsed') return `(${row.lineCount})`;
    const source = document.steps[row.index]!.source;
    return row.kind === 'currentLine' ? `[${source}]` : source;
  });
  return texts.join(' ');
}

/** Every line after the first is a change on purpose. */
const CHANGES = [2, 3, 4, 5, 6].reduce(
  (snapshot, index) => updateStep(snapshot, index, { isIntentionalChange: true }),
  createSnapshot(['a', 'b', 'c', 'd', 'f', 'g']),
);

it('lists each problem under its heading, without Start', () => {
  expect(printRows(createSnapshot(['a', 'b'], ['c']))).toBe('#1 a b #2 [c]');
});

it('shows Start in a blank session', () => {
  expect(printRows(createSnapshot([]))).toBe('#1 [0]');
});

it('shows Start while it is current', () => {
  expect(printRows({ ...createSnapshot(['a']), currentIndex: 0 })).toBe('[0] #1 a');
});

it('collapses a run of changes, except the line above the current one', () => {
  expect(printRows(CHANGES)).toBe('#1 a (3) f [g]');
});

it('shows a run that the user has expanded', () => {
  expect(printRows(CHANGES, [CHANGES.document.steps[2]!.id])).toBe('#1 a b c d f [g]');
});

it('never collapses a line with a note', () => {
  expect(printRows(updateStep(CHANGES, 2, { note: 'Why' }))).toBe('#1 a b (2) f [g]');
});
