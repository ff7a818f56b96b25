import { createSnapshot } from '../../../test/support/sessionFixtures';
import {
  createSearchEntry,
  createSearchQuery,
  findMatch,
  listSearchableSteps,
} from './sessionSearch';
import { updateStep } from './stepChanges';

const NOTE = 'Voilà: Дискриминант\nisn’t negative';
const snapshot = createSnapshot(['x**2 + 6*x = 7', 'sqrt(x) + sin(theta) = 15']);
const titled = updateStep(snapshot, 1, { heading: { kind: 'problem', title: 'Exercise 3b' } });
const entry = createSearchEntry(
  listSearchableSteps(updateStep(titled, 2, { note: NOTE }).document.steps),
);
const searchFor = (text: string) => findMatch(createSearchQuery(text)!, 'Week 5 homework', entry);

it.each(['week', 'HOMEW', 'homework  week '])('finds %j in the title', (text) => {
  expect(searchFor(text)).toEqual({ kind: 'title' });
});

it.each(['x^2+6x', 'x**2 + 6*x', 'x² + 6x', '6x = 7', 'x^2 +', 'x^{2}'])(
  'finds the formula %j',
  (text) => {
    expect(searchFor(text)).toEqual({ kind: 'formula', stepIndex: 1, source: 'x**2 + 6*x = 7' });
  },
);

it.each(['√x', 'sqrt', 'sin θ'])('finds %j in a later line', (text) => {
  expect(searchFor(text)).toMatchObject({ kind: 'formula', stepIndex: 2 });
});

it.each(['voila', 'дискриминант', "isn't", 'homework negative'])('finds %j in a note', (text) => {
  expect(searchFor(text)).toMatchObject({ kind: 'text', stepIndex: 2 });
});

it('finds the title of a problem', () => {
  expect(searchFor('exercise 3b')).toEqual({ kind: 'text', stepIndex: 1, excerpt: 'Exercise 3b' });
});

it.each(['x^3', 'x = 5', 'week six', '0', '*', '.*', '%', '7 sqrt'])('does not find %j', (text) => {
  expect(searchFor(text)).toBeNull();
});

it('quotes a long note from just before the match', () => {
  const longEntry = createSearchEntry([['0', `${'so '.repeat(50)}the vertex is here`]]);

  expect(findMatch(createSearchQuery('vertex')!, '', longEntry)).toMatchObject({
    excerpt: '…so so so so the vertex is here',
  });
});

it('has no query for blank text', () => {
  expect(createSearchQuery(' ')).toBeNull();
});
