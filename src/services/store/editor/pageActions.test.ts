import { createDraft, type LineFixture } from '../../../../test/support/sessionFixtures';
import { openTestPage, restartApp } from '../../../../test/support/testApp';
import {
  advanceToSync,
  enterEditor,
  openEditor,
  type TestEditor,
} from '../../../../test/support/typingFixtures';
import { TIMED_OUT } from '../../../lib/page/line';
import { getRemark } from '../../../lib/page/lineText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openPage = (...problems: LineFixture[][]) => enterEditor(openTestPage(problems));

/** The sources of each problem. */
function listProblems({ getState }: TestEditor): string[][] {
  const { page, document } = getState();
  return page.problems.map(({ startIndex, endIndex }) =>
    document.steps.slice(startIndex, endIndex).map(({ source }) => source),
  );
}

describe('Next line', () => {
  it('ends one line and opens another in one action', () => {
    const editor = openEditor();
    for (const text of ['2x=4', 'x=2']) {
      editor.typeText(text);
      editor.dispatch({ type: 'nextLine' });
    }
    expect(listProblems(editor)).toEqual([['2*x = 4', 'x = 2', '□']]);
  });

  it('inserts below an earlier line without asking', () => {
    const editor = openEditor('a', 'c');
    editor.goToStep(1);
    editor.dispatch({ type: 'nextLine' });
    editor.typeText('b');
    editor.submit();
    expect(listProblems(editor)).toEqual([['a', 'b', 'c']]);
  });

  it('adds one empty line for two taps', () => {
    const editor = openEditor('a');
    editor.dispatch({ type: 'nextLine' });
    editor.dispatch({ type: 'nextLine' });
    expect(listProblems(editor)).toEqual([['a', '□']]);
  });

  it('leaves neither a line nor something to undo if nothing is typed', () => {
    const editor = openEditor('a');
    editor.dispatch({ type: 'nextLine' });
    editor.dispatch({ type: 'closeKeyboard' });
    expect(editor.getState()).toMatchObject({ canUndo: false, line: { step: { source: 'a' } } });
    expect(listProblems(editor)).toEqual([['a']]);
  });

  it.each(['typeText', 'changeSource'] as const)('accepts a leading = from %s', (method) => {
    const editor = openEditor('1 + 2');
    editor.dispatch({ type: 'nextLine' });
    editor[method]('= 3');
    editor.submit();
    expect(listProblems(editor)).toEqual([['1 + 2', '3']]);
  });

  it('accepts a line that repeats the one above', () => {
    const editor = openEditor('a');
    editor.dispatch({ type: 'nextLine' });
    editor.typeText('a');
    editor.submit();
    expect(listProblems(editor)).toEqual([['a', 'a']]);
  });

  it('reads a name of the line above as one symbol', () => {
    const editor = openEditor('ax + 1');
    editor.dispatch({ type: 'nextLine' });
    editor.typeText('1+ax');
    editor.submit();
    expect(editor.getLastStep()?.source).toBe('1 + ax');
  });

  it('is taken back, with its pauses, by one Undo', () => {
    const editor = openEditor('a');
    editor.dispatch({ type: 'nextLine' });
    for (const text of ['b', '+c']) {
      editor.typeText(text);
      advanceToSync();
    }
    editor.dispatch({ type: 'undo' });
    expect(listProblems(editor)).toEqual([['a']]);
  });
});

describe('New problem', () => {
  it('starts at the end of the page, with its title', () => {
    const editor = openPage(['a'], ['b']);
    editor.goToStep(1);
    editor.dispatch({ type: 'newProblem', title: ' Factor ' });
    editor.typeText('c');
    editor.submit();
    expect(listProblems(editor)).toEqual([['a'], ['b'], ['c']]);
    expect(editor.getState().page.problems[2]?.title).toBe('Factor');
  });

  it('adds one problem for two taps', () => {
    const editor = openEditor('a');
    editor.dispatch({ type: 'newProblem' });
    editor.dispatch({ type: 'newProblem' });
    expect(listProblems(editor)).toEqual([['a'], ['□']]);
  });

  it('gives the title of a blank page to its first line', () => {
    const editor = openEditor();
    editor.dispatch({ type: 'newProblem', title: 'Factor' });
    editor.typeText('a');
    editor.submit();
    expect(editor.getState().page.problems).toMatchObject([{ title: 'Factor', startIndex: 1 }]);
  });
});

describe('a change of structure', () => {
  it.each([
    [
      { type: 'deleteLine' },
      2,
      [
        ['a', 'c'],
        ['d', 'e'],
      ],
    ],
    [{ type: 'deleteLine' }, 4, [['a', 'b', 'c'], ['e']]],
    [
      { type: 'deleteLine' },
      0,
      [
        ['a', 'b', 'c'],
        ['d', 'e'],
      ],
    ],
    [{ type: 'replaceLineAbove' }, 5, [['a', 'b', 'c'], ['e']]],
    [
      { type: 'replaceLineAbove' },
      4,
      [
        ['a', 'b', 'c'],
        ['d', 'e'],
      ],
    ],
    [{ type: 'startProblemAt' }, 2, [['a'], ['b', 'c'], ['d', 'e']]],
    [{ type: 'joinProblem' }, 5, [['a', 'b', 'c', 'd', 'e']]],
    [{ type: 'useInNewProblem' }, 2, [['a', 'b', 'c'], ['d', 'e'], ['b']]],
    [{ type: 'deleteProblem' }, 2, [['d', 'e']]],
    [
      { type: 'moveProblem', offset: 1 },
      2,
      [
        ['d', 'e'],
        ['a', 'b', 'c'],
      ],
    ],
    [
      { type: 'moveProblem', offset: -1 },
      2,
      [
        ['a', 'b', 'c'],
        ['d', 'e'],
      ],
    ],
  ] as const)('%j at step %i gives %j', (action, index, expectedProblems) => {
    const editor = openPage(['a', 'b', 'c'], ['d', 'e']);
    editor.dispatch({ ...action, stepId: editor.getStepId(index) });
    expect(listProblems(editor)).toEqual(expectedProblems);
  });

  it('keeps the current line current when its problem moves', () => {
    const { dispatch, getState, getStepId } = openPage(['a', 'b'], ['c']);
    dispatch({ type: 'moveProblem', stepId: getStepId(3), offset: -1 });
    expect(getState().line).toMatchObject({ index: 1, step: { source: 'c' } });
  });

  it('leaves a blank page when the only problem is deleted', () => {
    const { dispatch, getState, getStepId } = openEditor('a', 'b');
    dispatch({ type: 'deleteProblem', stepId: getStepId(1) });
    expect(getState().line.step.label).toBe('Start');
  });

  it('keeps a condition for the results that were computed under it', () => {
    const operation = { name: 'simplify', claimsEquivalence: true };
    const reduced = createDraft('x + x', { operation, addedConditions: ['x != 0'] });
    const { dispatch, getState, getStepId } = openEditor(
      'x + x**2/x',
      reduced,
      createDraft('2*x', { operation }),
    );
    dispatch({ type: 'deleteLine', stepId: getStepId(2) });
    expect(getState().line.conditions).toEqual(['x != 0']);
  });
});

describe('Correct this line', () => {
  function correctMiddleLine() {
    const editor = openEditor('a', 'b', 'c');
    editor.dispatch({ type: 'setNote', stepId: editor.getStepId(2), text: 'Expand' });
    editor.goToStep(2);
    editor.dispatch({ type: 'correctLine' });
    editor.typeText('+1');
    advanceToSync();
    return editor;
  }

  it('changes the line in place, and keeps its note and the later lines', () => {
    const editor = correctMiddleLine();
    editor.submit();
    expect(listProblems(editor)).toEqual([['a', 'b + 1', 'c']]);
    expect(editor.getState().line.step.note).toBe('Expand');
  });

  it('has the next line checked again', () => {
    const { submit, getState } = correctMiddleLine();
    submit();
    expect(getState().page.getLine(3)).toMatchObject({
      verdict: null,
      above: { step: { source: 'b + 1' } },
    });
  });

  it('is reverted by Discard', () => {
    const editor = correctMiddleLine();
    editor.dispatch({ type: 'discardTyping' });
    expect(listProblems(editor)).toEqual([['a', 'b', 'c']]);
  });
});

it('drops what could be redone when a new change is made', () => {
  const { dispatch, getState, getStepId } = openEditor('a');
  dispatch({ type: 'setNote', stepId: getStepId(1), text: 'First' });
  dispatch({ type: 'undo' });
  dispatch({ type: 'setLabel', stepId: getStepId(1), text: 'Given' });
  expect(getState().canRedo).toBe(false);
});

it('drops the cached comparisons that no line needs when the session closes', async () => {
  const { dispatch, getState, stores, services } = openEditor('a', 'b');
  const { session, line } = getState();
  const usedKey = line.missingComparison!.key;
  for (const key of [usedKey, 'unused'])
    dispatch({ type: 'addComparison', key, result: { status: 'undecided' } });
  stores.sessions.getState().createSession();
  await stores.sessions.getState().flushWrites();
  expect([...(await services.storage.readSession(session!.id))!.comparisons.keys()]).toEqual([
    usedKey,
  ]);
});

it('does not store that a comparison ran out of time', async () => {
  const editor = openEditor('a', 'b');
  const { key } = editor.getState().line.missingComparison!;
  editor.dispatch({ type: 'addComparison', key, result: TIMED_OUT });
  expect((await restartApp(editor)).stores.editor.getState().line.verdict).toBeNull();
});

it('says that a derivative is not of the line above, once that line is corrected', () => {
  const editor = openEditor('x**2');
  const operation = { name: 'differentiate', claimsEquivalence: false };
  editor.dispatch({ type: 'commitDrafts', drafts: [createDraft('2*x', { operation })] });
  expect(getRemark(editor.getState().line)).toBeNull();
  editor.goToStep(1);
  editor.dispatch({ type: 'correctLine' });
  editor.changeSource('x^3');
  editor.submit();
  expect(getRemark(editor.getState().page.getLine(2))).toMatch(
    /from \$x\*\*2\$, not from the line above/,
  );
});
