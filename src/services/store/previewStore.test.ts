import { createFakeEngine } from '../../../test/support/fakeEngine';
import { parseSource } from '../../lib/expression/parseSource';
import { BACKGROUND_DEADLINE_MS, MAX_BACKGROUND_ATTEMPT_COUNT } from '../engine/protocol';
import { createPreviewStore } from './previewStore';

function createSubject(source: string) {
  const target = { root: parseSource(source), selection: null, symbols: [], conditions: [] };
  return { target, evaluate: true };
}

describe('startPreviews', () => {
  it('stores the outcome of each transform by its id', async () => {
    const previews = createPreviewStore(createFakeEngine().engine);

    await previews.getState().startPreviews(createSubject('x**2 + 2*x + 1'));

    expect(previews.getState().outcomes.factor).toMatchObject({ status: 'changed' });
  });

  it('sends every request with the preview deadline', async () => {
    const { engine, commands } = createFakeEngine();

    await createPreviewStore(engine).getState().startPreviews(createSubject('x + x'));

    const deadlines = commands.map((command) => 'deadlineMs' in command && command.deadlineMs);
    expect(new Set(deadlines)).toEqual(new Set([BACKGROUND_DEADLINE_MS]));
  });

  it('fails a preview after its last attempt', async () => {
    jest.useFakeTimers();
    const { engine, commands } = createFakeEngine({
      cannedRequests: [{ op: 'applyTransform', args: { transform: 'expand' }, response: 'never' }],
    });

    void createPreviewStore(engine).getState().startPreviews(createSubject('x + x'));
    await jest.advanceTimersByTimeAsync(10 * BACKGROUND_DEADLINE_MS);
    jest.useRealTimers();

    expect(commands.filter((command) => JSON.stringify(command).includes('expand'))).toHaveLength(
      MAX_BACKGROUND_ATTEMPT_COUNT,
    );
  });

  it('keeps no outcome of the previous subject', async () => {
    const previews = createPreviewStore(createFakeEngine().engine);

    await Promise.all([
      previews.getState().startPreviews(createSubject('x**2 + 2*x + 1')),
      previews.getState().startPreviews(createSubject('2')),
    ]);

    expect(previews.getState().outcomes.factor).toBeUndefined();
  });
});
