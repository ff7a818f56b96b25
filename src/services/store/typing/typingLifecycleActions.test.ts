import { listOpenSources } from '../../../../test/support/sessionFixtures';
import { openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves at once for the background and goes on with the run', () => {
  const { sessionStore, getTyping } = openEditor();
  getTyping().changeSourceText('x + 1');
  getTyping().saveForBackground();
  expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
  expect(getTyping().mode).toBe('source');
});

it('saves at once when the user leaves the Editor', () => {
  const { sessionStore, getTyping } = openEditor();
  getTyping().changeSourceText('x + 1');
  getTyping().leaveEditor();
  expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
});
