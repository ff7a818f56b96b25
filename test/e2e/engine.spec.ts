import { expect, test } from '@playwright/test';
import { RUNAWAY_SOURCE } from '../support/engineRequests';
import {
  applyTransform,
  enterSource,
  expectSource,
  expectStepNumber,
  getButton,
  startSession,
} from './support/app';

const ENGINE_PAGE_URL = /engine\..*html/;

test('runs a transform that was requested while the engine was loading', async ({ page }) => {
  let releaseEnginePage: () => void;
  const release = new Promise<void>((resolve) => (releaseEnginePage = resolve));
  await page.route(ENGINE_PAGE_URL, (route) => release.then(() => route.continue()));
  await startSession(page, 'x**2 + 2*x + 1');
  await applyTransform(page, 'Factor');
  await expect(page.getByText('Loading math engine…')).toBeVisible();
  releaseEnginePage!();
  await expectSource(page, '(x + 1)**2');
});

test('factors after Retry when the engine failed to start', async ({ page }) => {
  await page.route(ENGINE_PAGE_URL, (route) => route.abort(), { times: 1 });
  await startSession(page, 'x**2 + 2*x + 1');
  await getButton(page, 'Retry').tap();
  await applyTransform(page, 'Factor');
  await expectSource(page, '(x + 1)**2');
});

test.describe('after a runaway computation is cancelled', () => {
  test.beforeEach(async ({ page }) => {
    await startSession(page, RUNAWAY_SOURCE);
    await expect(page.getByText('Loading math engine…')).toBeHidden();
    await applyTransform(page, 'Expand');
    await getButton(page, 'Cancel').tap();
    await expect(getButton(page, 'Cancel')).toBeHidden();
  });

  test('keeps the current step', async ({ page }) => {
    await expectSource(page, RUNAWAY_SOURCE);
    await expectStepNumber(page, 1);
  });

  test('factors the next formula', async ({ page }) => {
    await enterSource(page, 'x**2 + 2*x + 1');
    await applyTransform(page, 'Factor');
    await expectSource(page, '(x + 1)**2');
  });
});
