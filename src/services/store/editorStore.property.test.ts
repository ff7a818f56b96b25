import fc from 'fast-check';
import { openTestPage } from '../../../test/support/testApp';
import {
  answerQuestion,
  createPicker,
  getTarget,
  PAGE_ACTIONS,
} from '../../../test/support/userActions';
import { createComparison } from '../../../test/support/verdictFixtures';
import type { Line } from '../../lib/page/line';
import { createPage, type Page } from '../../lib/page/page';
import type { AppStores } from './appStores';

const OPTIONS = { seed: 20270113, numRuns: 40 };
const seedsArbitrary = fc.array(fc.noBias(fc.nat()), { minLength: 10, maxLength: 40 });
const STATUSES = ['checked', 'checked', 'implied', 'differs', 'undecided', 'none'] as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openPage(): AppStores {
  return openTestPage([['x**2/x = 1', 'x = 1'], ['y + y']]).stores;
}

/** One random action, then an arbitrary result for one missing comparison of each problem. */
async function applyRandomAction(stores: AppStores, seed: number): Promise<void> {
  const pick = createPicker(seed);
  await pick(PAGE_ACTIONS)(stores, pick, getTarget(stores)!);
  answerQuestion(stores, pick);
  const { page, dispatch } = stores.editor.getState();
  const result = createComparison(pick(STATUSES));
  for (const problem of page.problems) {
    const key = page.findMissingComparison(problem)?.key;
    if (key) dispatch({ type: 'addComparison', key, result });
  }
}

function describeLine({ above, lastCorrectLine, origin, ...fields }: Line) {
  return { ...fields, references: [above, lastCorrectLine, origin].map((line) => line?.index) };
}

function describePage(page: Page) {
  return {
    problems: page.problems.map((problem) => ({ ...problem, isSolved: page.isSolved(problem) })),
    lines: page.document.steps.map((_, index) => describeLine(page.getLine(index))),
  };
}

it('returns to the first document when every change is undone, and to the last when redone', () =>
  fc.assert(
    fc.asyncProperty(seedsArbitrary, async (seeds) => {
      const stores = openPage();
      const { getState } = stores.editor;
      const first = getState().document;
      for (const seed of seeds) await applyRandomAction(stores, seed);
      const { document: last, undoStack, dispatch } = getState();

      undoStack.forEach(() => dispatch({ type: 'undo' }));
      expect(getState().document).toEqual(first);
      undoStack.forEach(() => dispatch({ type: 'redo' }));
      expect(getState().document).toEqual(last);
    }),
    OPTIONS,
  ));

it('derives after every change what a copy of the document gives from scratch', () =>
  fc.assert(
    fc.asyncProperty(seedsArbitrary, async (seeds) => {
      const stores = openPage();
      for (const seed of seeds) {
        await applyRandomAction(stores, seed);
        const { page, document, comparisons } = stores.editor.getState();
        const freshPage = createPage(JSON.parse(JSON.stringify(document)), comparisons);
        expect(describePage(page)).toEqual(describePage(freshPage));
      }
    }),
    OPTIONS,
  ));
