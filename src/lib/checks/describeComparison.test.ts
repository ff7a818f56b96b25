import { describeProvisos, explainDifference } from './describeComparison';

it('introduces inequalities with "for"', () => {
  const provisos = ['x > 0', 'y > 0'].map((source) => ({ kind: 'condition', source }) as const);
  expect(describeProvisos(provisos)).toBe('for x > 0, y > 0');
});

it('introduces an excluded value with "where"', () => {
  expect(describeProvisos([{ kind: 'condition', source: 'x != 0' }])).toBe('where x ≠ 0');
});

it('names the precision of a rounded answer', () => {
  expect(describeProvisos([{ kind: 'decimalPlaces', count: 1 }])).toBe('to 1 decimal place');
});

it('names a lost solution and shows both lines at it', () => {
  const sentences = explainDifference({
    change: 'lostSolution',
    point: 'x = -2',
    previousValue: '4 = 4',
    nextValue: '-2 = 2',
    wrongPart: null,
  });
  expect(sentences).toEqual([
    'A solution was lost: x = −2 satisfies the line above, but not this one.',
    'At x = −2, the line above gives 4 = 4, and this line gives −2 = 2.',
  ]);
});
