import { createDraft, createEquationDrafts } from '../../../../test/support/sessionFixtures';
import { createScalar } from '../../../../test/support/symbolFixtures';
import { openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const REAL_X = createScalar('x', 'real');
const ONE_MORE_STEP = {
  type: 'commitDrafts',
  drafts: [createDraft('x + 1', { operation: { name: 'expand', claimsEquivalence: true } })],
} as const;

function fillSession() {
  const editor = openEditor(...createEquationDrafts(998));
  const drafts = [createDraft('x', { addedConditions: ['x != 1'], addedSymbols: [REAL_X] })];
  editor.dispatch({ type: 'commitDrafts', drafts });
  return editor;
}

it('allows the 1,000th step', () => {
  expect(fillSession().listSources()).toHaveLength(1000);
});

it.each([ONE_MORE_STEP, { type: 'nextLine' }, { type: 'newProblem' }] as const)(
  'warns instead of adding the 1,001st step by $type',
  (action) => {
    const { dispatch, getState, listSources } = fillSession();
    dispatch(action);
    expect(getState().question?.kind).toBe('stepLimit');
    expect(listSources()).toHaveLength(1000);
  },
);

it('continues in a new session with the formula, conditions and symbols', () => {
  const { stores, dispatch, getState, listSources } = fillSession();
  dispatch(ONE_MORE_STEP);
  stores.sessions.getState().continueInNewSession();
  expect(listSources()).toEqual(['0', 'x', 'x + 1']);
  expect(getState().line).toMatchObject({ conditions: ['x != 1'], symbols: [REAL_X] });
});

it('keeps every step of the full session, and does not ask there again', async () => {
  const { stores, dispatch, getState, listSources } = fillSession();
  const sessionId = getState().session!.id;
  dispatch(ONE_MORE_STEP);
  stores.sessions.getState().continueInNewSession();
  await stores.sessions.getState().openSession(sessionId);
  expect(listSources()).toHaveLength(1000);
  expect(getState().question).toBeNull();
});
