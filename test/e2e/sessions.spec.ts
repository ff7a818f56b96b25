import { expect, test, type Page } from '@playwright/test';
import { createDraft } from '../support/sessionFixtures';
import { createScalar } from '../support/symbolFixtures';
import { enterSource, expectSource, getButton, startSession } from './support/app';
import { createSeedRecord, launchWithRecords, readStoredSession } from './support/seeding';

const getCard = (page: Page, title: string) => getButton(page, new RegExp(`^${title}, `));

async function chooseAction(page: Page, title: string, action: string) {
  await getButton(page, `Actions for ${title}`).tap();
  await getButton(page, action).tap();
}

test('acceptance: a fresh install shows "No sessions yet"', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(getButton(page, 'New session')).toBeVisible();
});

test('acceptance: a deleted session leaves the list and the storage', async ({ page }) => {
  const draft = createDraft('x + 1', { addedSymbols: [createScalar('x', 'real')] });
  const record = createSeedRecord('Homework', [draft]);
  await launchWithRecords(page, [record]);

  await chooseAction(page, 'Homework', 'Delete');
  await getButton(page, 'Delete session').tap();

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect.poll(() => readStoredSession(page, record.session.id)).toBeNull();
});

test('cancelling the confirmation keeps the session', async ({ page }) => {
  await launchWithRecords(page, [createSeedRecord('Homework', ['x'])]);
  await chooseAction(page, 'Homework', 'Delete');

  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getCard(page, 'Homework')).toBeVisible();
});

test('an edited session is listed with its step count', async ({ page }) => {
  await startSession(page, 'x + 1');

  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'x + 1, Just now, 1 step')).toBeVisible();
});

test('an example opens as a session that can be edited', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Example: Completing the square').tap();
  await expectSource(page, 'x**2 + 6*x + 5 = 0');

  await getButton(page, 'Next line').tap();
  await enterSource(page, 'x^2 + 6x + 9 = 4');
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Completing the square, Just now, 9 steps')).toBeVisible();
});

test('a session is renamed', async ({ page }) => {
  await launchWithRecords(page, [createSeedRecord('Homework', ['x'])]);
  await chooseAction(page, 'Homework', 'Rename');

  await page.getByRole('textbox', { name: 'Title' }).fill('Week 3');
  await getButton(page, 'Save').tap();

  await expect(getCard(page, 'Week 3')).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await launchWithRecords(page, [createSeedRecord('Homework', ['x'])]);
  await getButton(page, 'Actions for Homework').tap();
  await expect(getButton(page, 'Duplicate')).toBeVisible();

  await page.getByTestId('overlay-backdrop').tap({ position: { x: 20, y: 20 } });

  await expect(getButton(page, 'Duplicate')).toBeHidden();
});

test('a duplicate has the same steps', async ({ page }) => {
  await launchWithRecords(page, [createSeedRecord('Homework', ['x', 'x + 1'])]);

  await chooseAction(page, 'Homework', 'Duplicate');
  await getButton(page, 'Copy of Homework, Just now, 2 steps').tap();

  await expectSource(page, 'x + 1');
});

test('a link to a deleted session leads back to the list', async ({ page }) => {
  await page.goto('/session/missing');
  await expect(page.getByText('This session no longer exists.')).toBeVisible();

  await getButton(page, 'Back to sessions').tap();

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a search for a formula opens its session at that line', async ({ page }) => {
  await launchWithRecords(page, [
    createSeedRecord('Homework', ['(x + 1)**2', 'x**2 + 2*x + 1'], ['y']),
    createSeedRecord('Limits', ['1/x']),
  ]);

  await page.getByRole('searchbox', { name: 'Search sessions' }).fill('x^2+2x');
  await expect(getCard(page, 'Limits')).toBeHidden();
  await getCard(page, 'Homework').tap();

  await expectSource(page, 'x**2 + 2*x + 1');
});
