import { listOpenSources, listTitles } from '../../../../test/support/sessionFixtures';
import {
  advanceToSync,
  getPreviewSource,
  openEditor,
} from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('typing from an earlier step', () => {
  function typeFromEarlierStep() {
    const editor = openEditor('a', 'b');
    editor.getSession().undo();
    editor.getTyping().changeSourceText('a + 1');
    advanceToSync();
    return editor;
  }

  it('only previews until the run ends', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    expect(getPreviewSource(getTyping())).toBe('a + 1');
    expect(getSession().pendingCommit).toBeNull();
  });

  it('ends the run once the truncation is confirmed', () => {
    const { sessionStore, getSession, getTyping } = typeFromEarlierStep();
    getTyping().submitTyping();
    getSession().confirmTruncation({ keepsCopy: false });
    expect(listOpenSources(sessionStore)).toEqual(['0', 'a', 'a + 1']);
    expect(getTyping()).toMatchObject({ mode: 'off', run: null, preview: null });
  });

  it('carries typing from the formula into the source field without asking', () => {
    const { getSession, getTyping, pressKeys } = openEditor('a', 'b');
    getSession().undo();
    pressKeys('+ 1');
    getTyping().startSourceTyping();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
    expect(getSession().pendingCommit).toBeNull();
  });

  it('keeps the text if the confirmation is cancelled', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    getTyping().submitTyping();
    getSession().cancelPendingCommit();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
  });

  it('keeps the text if the confirmation is cancelled after the Editor was left', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    getTyping().leaveEditor();
    getTyping().enterEditor();
    getSession().cancelPendingCommit();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
  });

  it.each(['saveForBackground', 'leaveEditor'] as const)(
    'backs the text up on %s and keeps the later steps',
    (action) => {
      const { sessionStore, getSession, getTyping } = typeFromEarlierStep();
      getTyping()[action]();
      expect(listOpenSources(sessionStore)).toEqual(['0', 'a', 'b']);
      expect(listTitles(sessionStore)).toHaveLength(2);
      expect(getSession().summaries.map(({ currentSource }) => currentSource)).toContain('a + 1');
    },
  );
});
