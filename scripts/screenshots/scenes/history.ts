import {
  chooseOperation,
  enterSource,
  getButton,
  startSession,
} from '../../../test/e2e/support/app';
import { openRecord } from '../../../test/e2e/support/seeding';
import { createHomeworkRecord } from '../records';
import { test } from '../sceneTest';

test('History and Export', async ({ page, captureState }) => {
  await openRecord(page, createHomeworkRecord());
  await getButton(page, 'History').tap();
  await getButton(page, /^Step 5, .*Differs/).waitFor();
  await captureState('history');

  await getButton(page, 'Export').tap();
  await captureState('history-export');
});

test('a session with no steps', async ({ page, captureState }) => {
  await startSession(page);
  await getButton(page, 'History').tap();
  await page.getByText('No steps yet').waitFor();
  await captureState('history-empty');
});

test('a worked solution', async ({ page, captureState }) => {
  await startSession(page, '2x^2 + 3x - 4 = 0');
  await chooseOperation(page, 'Equation', 'Show steps');
  await getButton(page, 'Show all steps').tap();
  await captureState('editor-solution');

  await getButton(page, 'History').tap();
  await captureState('history-solution');
});

test('problems and notes in History', async ({ page, captureState }) => {
  await page.goto('/');
  await getButton(page, 'Example: Completing the square').waitFor();
  await captureState('sessions-examples');

  await getButton(page, 'Example: Completing the square').tap();
  await getButton(page, 'History').tap();
  await getButton(page, /^Step 1, /).waitFor();
  await captureState('history-notes');
});

test('editing an earlier line', async ({ page, captureState }) => {
  await openRecord(page, { ...createHomeworkRecord(), currentIndex: 2 });
  await enterSource(page, 'x^2 + 6x = 5');
  await getButton(page, 'Insert the result below').waitFor();
  await captureState('editor-earlier-line');
});
