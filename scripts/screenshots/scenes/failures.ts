import { expect, type Route } from '@playwright/test';
import {
  applyTransform,
  enterSource,
  getButton,
  startSession,
} from '../../../test/e2e/support/app';
import { createSeedRecord, openRecord } from '../../../test/e2e/support/seeding';
import { createEquationDrafts } from '../../../test/support/sessionFixtures';
import { test } from '../sceneTest';

const ENGINE_PAGE_URL = /engine.*\.html/;
const LONG_RUNNING_SOURCE = 'Integral(sqrt(tan(x)**5 + x**3)*e**(x**2)*log(sin(x) + x)**3, x)';

test('slow and unreadable storage', async ({ page, captureState }) => {
  // The list is read at launch, so its replacement must be installed as the storage is exposed.
  await page.addInitScript(`Object.defineProperty(globalThis, 'previewStorage', {
    set(storage) {
      storage.listSessions = () => new Promise((_, reject) => (globalThis.rejectList = reject));
    },
  })`);
  await page.goto('/');
  await page.getByLabel('Loading sessions').waitFor();
  await captureState('failure-list-loading');

  await page.evaluate(`rejectList(new Error('disk I/O error'))`);
  await getButton(page, 'Try again').waitFor();
  await captureState('failure-list');

  await page.goto('/session/missing');
  await getButton(page, 'Back to sessions').waitFor();
  await captureState('failure-missing-session');
});

test('an engine that does not start, and a full device', async ({ page, captureState }) => {
  const engineRoute = new Promise<Route>((resolve) => void page.route(ENGINE_PAGE_URL, resolve));
  await startSession(page, 'x^2 + 2x + 1');
  await getButton(page, 'Dismiss the tip').tap();
  await captureState('failure-engine-loading');

  await getButton(page, 'Transform').tap();
  await captureState('sheet-transform-loading');

  await getButton(page, 'Close').tap();
  await (await engineRoute).abort();
  await getButton(page, 'Retry').waitFor();
  await captureState('failure-engine');

  await page.evaluate(() => {
    previewStorage.applyWrites = () => Promise.reject(new Error('database or disk is full'));
  });
  await enterSource(page, 'x^2 - 1');
  await expect(page.getByText('Could not save').filter({ visible: true })).toBeVisible();
  await captureState('failure-save');
});

test('a computation that does not end', async ({ page, captureState }) => {
  await startSession(page, LONG_RUNNING_SOURCE);
  await getButton(page, 'Dismiss the tip').tap();
  await applyTransform(page, 'Evaluate');
  await getButton(page, 'Cancel').waitFor();
  await captureState('failure-busy');

  await page.getByText('Computation took too long').waitFor({ timeout: 60_000 });
  await captureState('failure-timeout');
});

test('a full session', async ({ page, captureState }) => {
  await openRecord(page, createSeedRecord('Drills', createEquationDrafts(999)));
  await enterSource(page, 'x = 1');
  await getButton(page, 'Continue in a new session').waitFor();
  await captureState('failure-step-limit');
});
