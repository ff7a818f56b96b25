import {
  createDraft,
  createSnapshot,
  type LineFixture,
} from '../../../test/support/sessionFixtures';
import { collectComparisons } from '../../../test/support/verdictFixtures';
import type { LineComparison } from '../checks/comparison';
import type { Document } from '../document/document';
import { updateStep } from '../document/stepChanges';
import { PARTIAL_EDIT } from '../edits/editResult';
import { createPage, type Page } from './page';

/** The results of the checker by "previous -> next". Any other pair differs. */
type Results = Record<string, LineComparison['status']>;

const SIMPLIFY = { name: 'simplify', claimsEquivalence: true };
const DIFFERENTIATE = { name: 'differentiate', claimsEquivalence: false };

function checkDocument(document: Document, results: Results): Page {
  const comparisons = collectComparisons(
    document,
    ({ previousSource, nextSource }) => results[`${previousSource} -> ${nextSource}`] ?? 'differs',
  );
  return createPage(document, comparisons);
}

function checkLines(lines: LineFixture[], results: Results = {}): Page {
  return checkDocument(createSnapshot(lines).document, results);
}

/** The status of each line after the first. */
function listStatuses(page: Page) {
  return page.document.steps.map((_, index) => page.getLine(index).verdict?.status).slice(2);
}

const getLastLine = (page: Page) => page.getLine(page.document.steps.length - 1);
const isSolved = (page: Page) => page.isSolved(page.problems[0]!);

describe('verdicts', () => {
  it('gives no check mark to a line that follows a mistake', () => {
    const page = checkLines(['3*x + 6 = 12', 'x + 3 = 9', 'x = 6'], {
      'x + 3 = 9 -> x = 6': 'checked',
    });
    expect(listStatuses(page)).toEqual(['differs', 'followsMistake']);
  });

  it('checks a line that recovers from a mistake', () => {
    const page = checkLines(['(a + b)**2', 'a**2 + b**2', 'a**2 + 2*a*b + b**2'], {
      '(a + b)**2 -> a**2 + 2*a*b + b**2': 'checked',
    });
    expect(listStatuses(page)).toEqual(['differs', 'checked']);
  });

  it('compares with the first line if the last correct one does not settle it', () => {
    const page = checkLines(['a', 'b', 'c', 'd'], { 'a -> b': 'checked', 'a -> d': 'checked' });
    expect(getLastLine(page).verdict).toMatchObject({ status: 'checked', referenceIndex: 1 });
  });

  it('remembers a mistake across an undecided line', () => {
    const page = checkLines(['a', 'b', 'c', 'd'], { 'b -> c': 'undecided', 'c -> d': 'checked' });
    expect(listStatuses(page)).toEqual(['differs', 'undecided', 'followsMistake']);
  });

  it('remembers a mistake across an operation that makes something new', () => {
    const lines = ['a', 'b', createDraft('c', { operation: DIFFERENTIATE }), 'd'];
    const page = checkLines(lines, { 'c -> d': 'checked' });
    expect(listStatuses(page)).toEqual(['differs', 'none', 'followsMistake']);
  });

  it('does not compare the first line of a problem with the problem above', () => {
    const page = checkDocument(createSnapshot(['a', 'b'], ['c', 'd']).document, {
      'c -> d': 'checked',
    });
    expect(listStatuses(page)).toEqual(['differs', 'none', 'checked']);
  });

  it('withholds every verdict below a line that is not yet checked', () => {
    const lines = ['a', 'b', createDraft('c', { operation: DIFFERENTIATE })];
    const page = createPage(createSnapshot(lines).document, new Map());
    expect(listStatuses(page)).toEqual([undefined, undefined]);
  });
});

describe('a change on purpose', () => {
  const LINES = ['a', createDraft('b', { operation: PARTIAL_EDIT }), 'c'];

  it('is how an edit of one part is taken, and later lines are judged from it', () => {
    expect(listStatuses(checkLines(LINES, { 'b -> c': 'checked' }))).toEqual([
      'changed',
      'checked',
    ]);
  });

  it('is not assumed in Practice', () => {
    const page = checkDocument({ ...createSnapshot(LINES).document, isPractice: true }, {});
    expect(listStatuses(page)[0]).toBe('differs');
  });

  it('is not assumed for an edit of a wrong line', () => {
    expect(listStatuses(checkLines(['z', ...LINES]))[1]).toBe('differs');
  });

  it('can be declared for a whole line', () => {
    const { document } = updateStep(createSnapshot(['a', 'b', 'c']), 2, {
      isIntentionalChange: true,
    });
    expect(listStatuses(checkDocument(document, { 'b -> c': 'checked' }))).toEqual([
      'changed',
      'checked',
    ]);
  });
});

describe('after squaring both sides', () => {
  const LINES = ['sqrt(x + 2) = x', 'x + 2 = x**2', 'x**2 - x - 2 = 0', 'x = 2 or x = -1'];
  const RESULTS: Results = {
    'sqrt(x + 2) = x -> x + 2 = x**2': 'implied',
    'x + 2 = x**2 -> x**2 - x - 2 = 0': 'checked',
    'x**2 - x - 2 = 0 -> x = 2 or x = -1': 'checked',
    'sqrt(x + 2) = x -> x = 2': 'checked',
  };

  it('passes the reminder on', () => {
    expect(listStatuses(checkLines(LINES, RESULTS))).toEqual(['implied', 'implied', 'implied']);
  });

  it('compares an answer with the first line, which finds its false root', () => {
    const { verdict } = getLastLine(checkLines(LINES, RESULTS));
    expect(verdict).toMatchObject({ referenceIndex: 1, result: { status: 'differs' } });
  });

  it('is not Solved while the false root stays', () => {
    expect(isSolved(checkLines(LINES, RESULTS))).toBe(false);
  });

  it('checks the line that drops the false root, and is then Solved', () => {
    const page = checkLines([...LINES, 'x = 2'], RESULTS);
    expect(getLastLine(page).verdict?.status).toBe('checked');
    expect(isSolved(page)).toBe(true);
  });
});

describe('Solved', () => {
  it('needs a finished answer', () => {
    expect(
      isSolved(checkLines(['2*x + 2 = 6', '2*x = 4'], { '2*x + 2 = 6 -> 2*x = 4': 'checked' })),
    ).toBe(false);
  });

  it('stays when the answer is substituted back', () => {
    const lines = ['2*x + 2 = 6', 'x = 2', '2*2 + 2 = 6'];
    expect(
      isSolved(
        checkLines(lines, {
          '2*x + 2 = 6 -> x = 2': 'checked',
          'x = 2 -> 2*2 + 2 = 6': 'none',
          '2*x + 2 = 6 -> 2*2 + 2 = 6': 'none',
        }),
      ),
    ).toBe(true);
  });

  it('needs more than the question', () => {
    expect(isSolved(checkLines(['x = 2'], { 'x = 2 -> x = 2': 'checked' }))).toBe(false);
  });

  it('is refused to an answer that lost a root to a condition', () => {
    const divided = createDraft('x = 1', { operation: SIMPLIFY, addedConditions: ['x != 0'] });
    const { document } = createSnapshot(['x**2 = x', divided]);
    const comparisons = collectComparisons(document, ({ conditions }) =>
      conditions.length > 0 ? 'checked' : 'differs',
    );
    expect(isSolved(createPage(document, comparisons))).toBe(false);
  });
});

describe('the conditions above a typed line', () => {
  const REDUCED = createDraft('x', { operation: SIMPLIFY, addedConditions: ['x != 0'] });
  const LINES = ['x**2/x', REDUCED, '1*x'];

  it.each([
    ['checked', ['x != 0'], []],
    ['differs', [], []],
    ['none', [], []],
    ['undecided', [], ['x != 0']],
  ] as const)('are settled by the verdict %s', (status, conditions, unconfirmedConditions) => {
    const page = checkLines(LINES, { 'x**2/x -> x': 'checked', 'x -> 1*x': status });
    expect(getLastLine(page)).toMatchObject({ conditions, unconfirmedConditions });
  });

  it('are unconfirmed until the verdict arrives', () => {
    const page = createPage(createSnapshot(LINES).document, new Map());
    expect(getLastLine(page)).toMatchObject({ conditions: [], unconfirmedConditions: ['x != 0'] });
  });

  it('come back with a line that recovers from a mistake', () => {
    const page = checkLines(['x**2/x', REDUCED, '2*x', '1*x'], {
      'x**2/x -> x': 'checked',
      'x -> 1*x': 'checked',
    });
    expect(getLastLine(page).conditions).toEqual(['x != 0']);
  });

  it('never cross into another problem', () => {
    const { document } = createSnapshot(
      ['x**2/x', REDUCED],
      [createDraft('x + 1', { operation: SIMPLIFY })],
    );
    expect(getLastLine(checkDocument(document, {})).conditions).toEqual([]);
  });
});

it('keeps the identity of the lines above a change', () => {
  const snapshot = createSnapshot(['a', 'b', 'c']);
  const page = createPage(snapshot.document, new Map());
  const line = page.getLine(2);
  const { document } = updateStep(snapshot, 3, { note: 'Why?' });
  expect(createPage(document, new Map(), page.lineCache).getLine(2)).toBe(line);
});

it('derives no line of another problem', () => {
  const { document } = createSnapshot(['a', 'b'], ['c']);
  const page = createPage(document, new Map());
  page.getLine(3);
  expect(document.steps.map((step) => page.lineCache.has(step))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});
