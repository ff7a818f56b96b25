import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { createDraft } from '../../../test/support/sessionFixtures';
import { createTestApp, openTestSession, type TestApp } from '../../../test/support/testApp';
import { NewerDatabaseError } from '../../services/storage/sessionStorage';
import { SessionsScreen } from './SessionsScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useNavigation: () => ({ isFocused: () => true }),
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

async function renderScreen(app: TestApp) {
  await app.stores.sessions.getState().loadSessions();
  const rendered = renderWithServices(<SessionsScreen />, app);
  await act(app.stores.sessions.getState().flushWrites);
  return rendered;
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('opens a new session from the empty state', async () => {
  const { stores } = await renderScreen(createTestApp());

  await pressButton('New session');

  expect(router.push).toHaveBeenCalledWith(`/session/${stores.editor.getState().session?.id}`);
});

it('updates the last-edited time while the list is shown', async () => {
  await renderScreen(openTestSession(['x']));

  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

  expect(screen.getByText('3 minutes ago · 1 step')).toBeTruthy();
});

it('keeps the Rename dialog open for an empty title', async () => {
  await renderScreen(openTestSession(['x']));
  await pressButton('Actions for Session 1');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter a title')).toBeTruthy();
});

it('lists a new step only after it is stored', async () => {
  const storage = createMemoryStorage();
  const { stores } = await renderScreen(openTestSession(['x'], { storage }));
  jest
    .spyOn(storage, 'applyWrites')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500)));

  await act(async () =>
    stores.editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft('y')] }),
  );
  expect(screen.queryByText(/2 steps/)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText(/2 steps/)).toBeTruthy();
});

it('lists an unsaved session under the save error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = Object.assign(createMemoryStorage(), { isFull: true });

  await renderScreen(openTestSession(['x'], { storage }));

  expect(await screen.findByText('Could not save; free some space')).toBeTruthy();
  expect(screen.getByText('Session 1')).toBeTruthy();
});

it('finds a note that could not be saved yet', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = openTestSession(['x'], {
    storage: Object.assign(createMemoryStorage(), { isFull: true }),
  });
  const { line, dispatch } = app.stores.editor.getState();
  dispatch({ type: 'setNote', stepId: line.step.id, text: 'Find the vertex' });
  await renderScreen(app);

  await fireEventAsync.changeText(screen.getByLabelText('Search sessions'), 'VERTEX');

  expect(await screen.findByText('Find the vertex')).toBeTruthy();
});

it('says so if only titles could be searched', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const readSearchableSteps = () => Promise.reject(new Error('disk I/O error'));
  await renderScreen(
    openTestSession(['x'], { storage: { ...createMemoryStorage(), readSearchableSteps } }),
  );

  await fireEventAsync.changeText(screen.getByLabelText('Search sessions'), 'session');

  expect(await screen.findByText(/^Only titles were searched/)).toBeTruthy();
  expect(screen.getByText('Session 1')).toBeTruthy();
});

it('offers no new session in a database from a newer version', async () => {
  const listSessions = () => Promise.reject(new NewerDatabaseError(2, 1));
  const storage = { ...createMemoryStorage(), listSessions };

  await renderScreen(createTestApp({ storage }));

  expect(await screen.findByText(/newer version of Termwise/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'New session' })).toBeNull();
});
