import { expect, test, type Locator, type Page } from '@playwright/test';
import { enterSource, expectStepNumber, getButton, startSession } from './support/app';

function getBadge(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('marks a correct hand edit as checked', async ({ page }) => {
  await startSession(page, '(x + 3)^2 = -5 + 9');
  await enterSource(page, '(x + 3)^2 = 4');
  await expect(getBadge(page, 'Checked')).toBeVisible();
});

test('shows where a mistaken edit differs, in the Editor and in History', async ({ page }) => {
  await startSession(page, '(x + 3)^2 = -5 + 9');
  await enterSource(page, '(x + 3)^2 = 14');
  await expect(getBadge(page, 'Differs at x = −1')).toBeVisible();
  await getButton(page, 'History').tap();
  await expect(getButton(page, 'Play slideshow')).toBeVisible();
  await expect(getBadge(page, 'Differs at x = −1')).toBeVisible();
});

test('gives no verdict on an unrelated formula', async ({ page }) => {
  await startSession(page, 'x^2 - 1');
  await enterSource(page, 'sin(t) + sin(t)');
  await expectStepNumber(page, 2);
  await enterSource(page, '2 sin(t)');
  await expect(getBadge(page, 'Checked')).toBeVisible();
  await getButton(page, 'History').tap();
  await expect(getButton(page, 'Play slideshow')).toBeVisible();
  await expect(getBadge(page, /^(Checked|Not checked|Differs.*)$/)).toHaveCount(1);
});
