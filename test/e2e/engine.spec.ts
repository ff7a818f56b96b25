import { expect, test } from '@playwright/test';
import {
  applyTransform,
  enterSource,
  expectSource,
  expectStepNumber,
  getButton,
  startSession,
} from './support/app';

const LONG_RUNNING_SOURCE = 'Integral(sqrt(tan(x)**5 + x**3)*e**(x**2)*log(sin(x) + x)**3, x)';

test('acceptance: a session is created and factored with the network off', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  // The preview loads the app's own files over HTTP, which a phone has on disk.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await getButton(page, 'New session').tap();
  await enterSource(page, 'x**2 + 2*x + 1');
  await applyTransform(page, 'Factor');

  await expectSource(page, '(x + 1)**2');
});

test('no request goes to another origin', async ({ page, context, baseURL }) => {
  const hosts = new Set<string>();
  context.on('request', (request) => {
    if (request.url().startsWith('http')) hosts.add(new URL(request.url()).origin);
  });

  await startSession(page, 'x**2 + 2*x + 1');
  await applyTransform(page, 'Factor');
  await expectSource(page, '(x + 1)**2');

  expect([...hosts]).toEqual([baseURL]);
});

test('a factored session is there after a reload', async ({ page }) => {
  await startSession(page, '3*a*y + 3*b*y + 3*a*z + 3*b*z');
  await applyTransform(page, 'Factor');
  await expectSource(page, '3*(a + b)*(y + z)');
  await getButton(page, 'Back').tap();
  await expect(page.getByText('2 steps')).toBeVisible();

  await page.reload();
  await getButton(page, /, \d+ steps?$/).tap();

  await expectSource(page, '3*(a + b)*(y + z)');
});

test('after Cancel every step remains and the next Factor works', async ({ page }) => {
  await startSession(page, 'x**2 - 1');
  await enterSource(page, LONG_RUNNING_SOURCE);
  await applyTransform(page, 'Evaluate');

  await getButton(page, 'Cancel').tap();
  await expectStepNumber(page, 2);
  await enterSource(page, 'y**2 - 4');
  await applyTransform(page, 'Factor');

  await expectSource(page, '(y - 2)*(y + 2)');
  await expectStepNumber(page, 4);
});
