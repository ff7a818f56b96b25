import { createDraft } from '../../../../test/support/sessionFixtures';
import { listTitles, openTestPage, restartApp } from '../../../../test/support/testApp';
import {
  advanceToSync,
  enterEditor,
  getPreviewSource,
} from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SOURCES = ['0', 'a', 'b', 'c', 'z'];

function openAtEarlierLine() {
  const editor = enterEditor(openTestPage([['a', 'b', 'c'], ['z']]));
  editor.goToStep(2);
  return editor;
}

function typeInEarlierLine() {
  const editor = openAtEarlierLine();
  editor.changeSource('b + 1');
  advanceToSync();
  return editor;
}

function transformEarlierLine() {
  const editor = openAtEarlierLine();
  const operation = { name: 'expand', claimsEquivalence: true };
  editor.dispatch({ type: 'commitDrafts', drafts: [createDraft('b + 1', { operation })] });
  return editor;
}

function submitInEarlierLine() {
  const editor = typeInEarlierLine();
  editor.submit();
  return editor;
}

describe.each([
  ['typing in', submitInEarlierLine],
  ['an operation on', transformEarlierLine],
])('%s an earlier line', (_description, editEarlierLine) => {
  it('asks, and changes nothing until it has an answer', () => {
    const { getState, listSources } = editEarlierLine();
    expect(getState().question?.kind).toBe('earlierLine');
    expect(listSources()).toEqual(SOURCES);
  });

  it.each([
    ['insertBelow', ['0', 'a', 'b', 'b + 1', 'c', 'z']],
    ['correctLine', ['0', 'a', 'b + 1', 'c', 'z']],
    ['discardRest', ['0', 'a', 'b', 'b + 1', 'z']],
  ] as const)(
    'does what the answer %s says, in its own problem only',
    (answer, expectedSources) => {
      const { dispatch, getState, listSources } = editEarlierLine();
      dispatch({ type: 'answerEarlierLine', answer });
      expect(listSources()).toEqual(expectedSources);
      expect(getState()).toMatchObject({ typing: null, line: { step: { source: 'b + 1' } } });
    },
  );

  it('is taken back by one Undo', () => {
    const { dispatch, listSources } = editEarlierLine();
    dispatch({ type: 'answerEarlierLine', answer: 'discardRest' });
    dispatch({ type: 'undo' });
    expect(listSources()).toEqual(SOURCES);
  });

  it('can still be answered after a restart', async () => {
    const { submit, dispatch, listSources } = enterEditor(await restartApp(editEarlierLine()));
    submit();
    dispatch({ type: 'answerEarlierLine', answer: 'correctLine' });
    expect(listSources()).toEqual(['0', 'a', 'b + 1', 'c', 'z']);
  });

  it('makes no other session when it is cancelled and the page is left', () => {
    const editor = editEarlierLine();
    editor.dispatch({ type: 'cancelQuestion' });
    editor.dispatch({ type: 'leavePage' });
    expect(listTitles(editor)).toEqual(['Session 1']);
  });
});

it('only previews typing in an earlier line until the run ends', () => {
  const { getState } = typeInEarlierLine();
  expect(getPreviewSource(getState())).toBe('b + 1');
  expect(getState().question).toBeNull();
});

it('carries typing from the formula into the source field without asking', () => {
  const { dispatch, getState, pressKeys } = openAtEarlierLine();
  pressKeys('+ 1');
  dispatch({ type: 'startSourceTyping' });
  expect(getState()).toMatchObject({
    question: null,
    typing: { run: { buffer: { text: 'b + 1' } } },
  });
});

it('keeps the text after Cancel, also across a visit to the list', () => {
  const { dispatch, getState } = submitInEarlierLine();
  dispatch({ type: 'cancelQuestion' });
  dispatch({ type: 'leavePage' });
  dispatch({ type: 'enterPage' });
  expect(getState()).toMatchObject({
    question: null,
    typing: { run: { buffer: { text: 'b + 1' } } },
  });
});

it('adds to the last line of a problem without asking, although another problem follows', () => {
  const { goToStep, changeSource, submit, listSources } = openAtEarlierLine();
  goToStep(3);
  changeSource('c + 1');
  submit();
  expect(listSources()).toEqual(['0', 'a', 'b', 'c', 'c + 1', 'z']);
});
