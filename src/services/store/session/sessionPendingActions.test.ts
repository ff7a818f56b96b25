import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import {
  createDraft,
  createEquationDrafts,
  launchStore,
  listOpenSources,
  listTitles,
} from '../../../../test/support/sessionFixtures';
import { createScalar } from '../../../../test/support/symbolFixtures';

describe('an edit from an earlier step', () => {
  async function editEarlierStep() {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    const actions = store.getState();
    actions.createSession({ title: 'Proof', drafts: [createDraft('a'), createDraft('b')] });
    actions.undo();
    const result = actions.commitSteps([createDraft('c')]);
    return { storage, store, actions, result };
  }

  it('changes nothing until it is confirmed', async () => {
    const { store, result } = await editEarlierStep();

    expect(result).toEqual({ status: 'pending' });
    expect(store.getState().pendingCommit?.reason).toBe('truncation');
    expect(listOpenSources(store)).toEqual(['0', 'a', 'b']);
  });

  it('replaces the later steps when it is confirmed', async () => {
    const { store, actions } = await editEarlierStep();

    actions.confirmTruncation({ keepsCopy: false });

    expect(listOpenSources(store)).toEqual(['0', 'a', 'c']);
    expect(listTitles(store)).toEqual(['Proof']);
  });

  it('can keep the later steps in a copy', async () => {
    const { store, actions } = await editEarlierStep();

    actions.confirmTruncation({ keepsCopy: true });

    const copy = store.getState().summaries.find(({ title }) => title === 'Proof copy');
    await actions.openSession(copy!.id);
    expect(listOpenSources(store)).toEqual(['0', 'a', 'b']);
  });

  it('is dropped when another step is restored', async () => {
    const { store, actions } = await editEarlierStep();

    actions.redo();

    expect(store.getState().pendingCommit).toBeNull();
  });

  it('survives the app being killed after a backup', async () => {
    const { storage, actions } = await editEarlierStep();

    actions.backUpPendingCommit();
    await actions.flushWrites();

    const { summaries } = (await launchStore(storage)).getState();
    expect(summaries).toContainEqual(
      expect.objectContaining({ title: 'Proof recovered', currentSource: 'c' }),
    );
  });

  it('deletes its backup when it is answered', async () => {
    const { store, actions } = await editEarlierStep();
    actions.backUpPendingCommit();

    actions.confirmTruncation({ keepsCopy: false });

    expect(listTitles(store)).toEqual(['Proof']);
  });
});

describe('the step limit', () => {
  async function fillSession() {
    const store = await launchStore();
    const actions = store.getState();
    const id = actions.createSession({ title: 'Long', drafts: createEquationDrafts(998) });
    const lastResult = actions.commitSteps([
      createDraft('x', { addedConditions: ['x != 1'], addedSymbols: [createScalar('x', 'real')] }),
    ]);
    return { store, actions, id, lastResult };
  }

  it('allows the 1,000th step', async () => {
    const { store, lastResult } = await fillSession();

    expect(lastResult.status).toBe('committed');
    expect(listOpenSources(store)).toHaveLength(1000);
  });

  it('warns instead of adding the 1,001st step', async () => {
    const { store, actions } = await fillSession();

    actions.commitSteps([createDraft('x + 1')]);

    expect(store.getState().pendingCommit?.reason).toBe('stepLimit');
    expect(listOpenSources(store)).toHaveLength(1000);
  });

  it('continues in a new session with the formula, conditions and symbols', async () => {
    const { store, actions } = await fillSession();
    actions.commitSteps([createDraft('x + 1')]);

    actions.continueInNewSession();

    expect(listOpenSources(store)).toEqual(['0', 'x', 'x + 1']);
    expect(store.getState().open?.steps[2]).toMatchObject({
      conditions: ['x != 1'],
      symbols: [createScalar('x', 'real')],
    });
  });

  it('keeps every step of the full session', async () => {
    const { store, actions, id } = await fillSession();
    actions.commitSteps([createDraft('x + 1')]);
    actions.continueInNewSession();

    await actions.openSession(id);

    expect(listOpenSources(store)).toHaveLength(1000);
  });
});
