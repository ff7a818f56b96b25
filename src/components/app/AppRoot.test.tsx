import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { createIncomingFile, writeRecords } from '../../../test/support/sessionFiles';
import { CHANGE_CONTEXT, createSnapshot } from '../../../test/support/sessionFixtures';
import { createTestApp } from '../../../test/support/testApp';
import { createRecord } from '../../lib/document/sessionRecord';
import type { Services } from '../../services/services';
import { AppRoot } from './AppRoot';
import { launchApp } from './launchApp';

// Expo Router's testing library installs Reanimated's mock, which lacks `useReducedMotion`.
jest.dontMock('react-native-reanimated');

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await runTimers();
}

async function layOutView(testId: string) {
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
}

function renderApp(overrides?: Partial<Services>) {
  const { services } = createTestApp(overrides);
  render(<AppRoot app={launchApp(services)} routes={getMockContext('./app')} />);
}

async function openExample() {
  renderApp();
  await pressButton(/Example: Completing the square/i);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
});

it('draws the formula of a session opened from the list', async () => {
  await openExample();

  await layOutView('page-area');

  expect(screen.getByTestId('formula').findAllByType(Path)).not.toHaveLength(0);
});

it('goes from the Editor through History to the slideshow', async () => {
  await openExample();

  await pressButton('History');
  await pressButton('Play slideshow');
  await layOutView('slide');

  expect(screen.getByRole('img', { name: /^Step \d/ })).toBeTruthy();
});

it('opens the plot from the Transform sheet', async () => {
  await openExample();

  await pressButton('Transform');
  await pressButton('Plot');

  expect(screen.getByRole('heading', { name: 'Plot' })).toBeTruthy();
});

it('returns from the Editor to the list', async () => {
  await openExample();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Sessions' })).toBeTruthy();
});

it('opens the file that launched the app, above the list', async () => {
  const record = createRecord('Lesson', createSnapshot(['x + 1']), CHANGE_CONTEXT);
  renderApp({
    incomingFiles: {
      pickFile: async () => null,
      subscribe(listener) {
        listener(createIncomingFile(writeRecords([record])));
        return () => {};
      },
    },
  });
  await runTimers();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Lesson, / })).toBeTruthy();
});

it('presents Unevaluated as a switch', async () => {
  await openExample();

  fireEvent.press(screen.getByRole('switch', { name: 'Unevaluated', checked: false }));
  await runTimers();

  expect(screen.getByRole('switch', { name: 'Unevaluated' })).toBeChecked();
});
