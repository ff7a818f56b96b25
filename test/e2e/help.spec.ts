import { expect, test } from '@playwright/test';
import { expectSource, getButton, getSheet, startSession } from './support/app';

test('Help leads to the licence of SymPy', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Help').tap();
  await getButton(page, 'Third-party licences').tap();

  await getButton(page, 'sympy').tap();

  await expect(getSheet(page)).toContainText('SymPy Development Team');
});

test('the dismissed tip does not return in another session', async ({ page }) => {
  await startSession(page, 'x');
  await getButton(page, 'Dismiss the tip').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, 'New session').tap();
  await page.keyboard.type('y\n');

  await expect(getButton(page, 'Transform')).toBeVisible();
  await expect(getButton(page, 'Dismiss the tip')).toBeHidden();
});

test('an example opens from Help at its first line, over another session', async ({ page }) => {
  await startSession(page, 'x');
  await getButton(page, 'Session options').tap();
  await getButton(page, 'Help').tap();

  await getButton(page, 'Example: Homework').tap();

  await expectSource(page, '2/3 + 5/8');
});
