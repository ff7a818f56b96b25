import { expect } from '@playwright/test';
import { getButton } from '../../../test/e2e/support/app';
import { pickFile } from '../../../test/e2e/support/files';
import { createSeedRecord, launchWithRecords } from '../../../test/e2e/support/seeding';
import { readVersion1Text } from '../../../test/support/sessionFiles';
import { createHomeworkRecord, createOverflowRecord, LONG_TITLE } from '../records';
import { test } from '../sceneTest';

test('first launch and Help', async ({ page, captureState }) => {
  await page.goto('/');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureState('sessions-empty');

  await getButton(page, 'Help').tap();
  await captureState('help');

  await captureState('help-backup', () =>
    getButton(page, 'Back up all sessions').scrollIntoViewIfNeeded(),
  );

  await getButton(page, 'Third-party licences').tap();
  await captureState('help-licences');

  await getButton(page, 'sympy').tap();
  await captureState('help-licence');
});

test('the list and its dialogs', async ({ page, captureState }) => {
  await launchWithRecords(page, [
    createSeedRecord('Rotation', ['Matrix([[cos(theta), -sin(theta)], [sin(theta), cos(theta)]])']),
    createSeedRecord('Gaussian integral', ['Integral(e**(-x**2), (x, -oo, oo)) = sqrt(pi)']),
    createOverflowRecord(),
    createHomeworkRecord(),
  ]);
  const menuButton = getButton(page, `Actions for ${LONG_TITLE}`);
  await menuButton.waitFor();
  await captureState('sessions-list');

  await menuButton.tap();
  await captureState('sessions-menu');

  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE.repeat(2));
  await captureState('sessions-rename');

  await getButton(page, 'Cancel').tap();
  await menuButton.tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete session').waitFor();
  await captureState('sessions-delete');
});

test('files and search', async ({ page, captureState }) => {
  await page.goto('/');
  await pickFile(page, readVersion1Text().replace('"x = 5"', '"x = = 5"'));
  await page.getByRole('alert').waitFor();
  await captureState('sessions-file-refused');

  await pickFile(page, readVersion1Text());
  await page.getByText('Added 2 sessions.').waitFor();
  await captureState('sessions-file-added');

  await getButton(page, 'Back up all sessions').tap();
  await page.getByText(/^Last backup/).waitFor();
  await captureState('sessions-backup');

  await getButton(page, 'Dismiss').tap();
  const searchField = page.getByRole('searchbox', { name: 'Search sessions' });
  await searchField.fill('etape');
  await captureState('sessions-search');

  await searchField.fill('y^3');
  await captureState('sessions-search-empty');
});

test('the physics example', async ({ page, captureState }) => {
  await page.goto('/');
  await getButton(page, 'Example: Projectile').tap();
  await page.getByText('Solved').first().waitFor();
  await captureState('example-projectile');
});
