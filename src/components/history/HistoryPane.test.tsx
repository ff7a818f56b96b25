import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { HistoryPane } from './HistoryPane';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const getPlayButton = () => screen.getByRole('button', { name: 'Play slideshow' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens the slideshow of the open session', () => {
  const { stores } = renderWithServices(<HistoryPane />, openTestSession(['x']));

  fireEvent.press(getPlayButton());

  const sessionId = stores.editor.getState().session?.id;
  expect(router.navigate).toHaveBeenCalledWith(`/session/${sessionId}/slideshow`);
});

it('disables the slideshow of a session that has only its start step', () => {
  renderWithServices(<HistoryPane />, openTestSession([]));

  expect(getPlayButton()).toBeDisabled();
});
