import { createDraft, launchStore, listOpenSources } from '../../../test/support/sessionFixtures';
import { createEditResult, refuseEdit } from '../../lib/edits/editResult';
import { parseSource } from '../../lib/expression/parseSource';
import { createEditorStore } from './editorStore';
import { getCurrentStep } from './sessionStore';

async function openEditor(...sources: string[]) {
  const sessions = await launchStore();
  const editor = createEditorStore(sessions);
  sessions.getState().createSession();
  for (const source of sources) sessions.getState().commitSteps([createDraft(source)]);
  return { sessions, editor };
}

function createEdit(source: string) {
  return createEditResult({ expression: parseSource(source), selection: { path: '1' } }, 'Edit');
}

describe('editorStore', () => {
  it('selects the 0 of a new session', async () => {
    const { editor } = await openEditor();
    expect(editor.getState().selection).toEqual({ path: '' });
  });

  it('commits an edit as one step and selects its result', async () => {
    const { sessions, editor } = await openEditor('x + y');
    editor.getState().applyEdit(createEdit('x + z'));
    expect(listOpenSources(sessions)).toEqual(['0', 'x + y', 'x + z']);
    expect(editor.getState().selection).toEqual({ path: '1' });
  });

  it('adds no step for an edit that changes nothing', async () => {
    const { sessions, editor } = await openEditor('x + y');
    expect(editor.getState().applyEdit(createEdit('x + y'))).toBe(false);
    expect(listOpenSources(sessions)).toEqual(['0', 'x + y']);
  });

  it('shows the reason for a refused edit', async () => {
    const { editor } = await openEditor('x + y');
    editor.getState().applyEdit(refuseEdit('Not allowed'));
    expect(editor.getState().notice).toEqual({ tone: 'error', message: 'Not allowed' });
  });

  it('keeps the selection while an edit awaits the truncation confirmation', async () => {
    const { sessions, editor } = await openEditor('x', 'y');
    sessions.getState().undo();
    editor.getState().select({ path: '' });
    editor.getState().applyEdit(createEdit('x + z'));
    expect(editor.getState().selection).toEqual({ path: '' });
  });

  it('clears the selection when the step changes elsewhere', async () => {
    const { sessions, editor } = await openEditor('x', 'x + y');
    editor.getState().select({ path: '1' });
    sessions.getState().undo();
    expect(editor.getState()).toMatchObject({ expression: parseSource('x'), selection: null });
  });

  it('keeps the selection when the current step gets its verdict', async () => {
    const { sessions, editor } = await openEditor('x + y');
    editor.getState().select({ path: '1' });
    sessions
      .getState()
      .setStepVerdict(getCurrentStep(sessions.getState())!.id, { status: 'checked' });
    expect(editor.getState().selection).toEqual({ path: '1' });
  });

  it('replaces the selection by a caret', async () => {
    const { editor } = await openEditor('x + y');
    editor.getState().select({ path: '1' });
    editor.getState().setCaret({ path: '', index: 1 });
    expect(editor.getState()).toMatchObject({ selection: null, caret: { path: '', index: 1 } });
  });

  it('does not animate a direct edit', async () => {
    const { editor } = await openEditor('x + y');
    editor.getState().applyEdit(createEdit('x + z'));
    expect(editor.getState().isChangeAnimated).toBe(false);
  });

  it('animates the redo of a direct edit', async () => {
    const { sessions, editor } = await openEditor('x + y');
    editor.getState().applyEdit(createEdit('x + z'));
    sessions.getState().undo();
    sessions.getState().redo();
    expect(editor.getState().isChangeAnimated).toBe(true);
  });

  it('animates a transform', async () => {
    const { sessions, editor } = await openEditor('x + x');
    const operation = { name: 'simplify', claimsEquivalence: true };
    sessions.getState().commitSteps([{ ...createDraft('2*x'), operation }]);
    expect(editor.getState().isChangeAnimated).toBe(true);
  });

  it('deletes the selection', async () => {
    const { sessions, editor } = await openEditor('x + y');
    editor.getState().select({ path: '1' });
    editor.getState().deleteSelection();
    expect(listOpenSources(sessions)?.at(-1)).toBe('x');
  });
});
