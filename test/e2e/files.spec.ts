import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createExampleSnapshot, EXAMPLES } from '../../src/lib/document/examples';
import { createRecord } from '../../src/lib/document/sessionRecord';
import { readSessionFile } from '../../src/lib/sessionFile/readSessionFile';
import { encodeText, readVersion1Text, writeRecords } from '../support/sessionFiles';
import { CHANGE_CONTEXT, createDraft } from '../support/sessionFixtures';
import { enterSource, expectSource, getButton } from './support/app';
import { PHONE_OPTIONS } from './support/browser';
import { pickFile, sendFile } from './support/files';
import {
  createSeedRecord,
  launchWithRecords,
  openRecord,
  readStoredSession,
} from './support/seeding';

test('a backup opens in an empty app as the same sessions', async ({ page, browser, baseURL }) => {
  const records = [
    ...readSessionFile(encodeText(readVersion1Text())),
    ...EXAMPLES.map((example) =>
      createRecord(example.title, createExampleSnapshot(example, CHANGE_CONTEXT), CHANGE_CONTEXT),
    ),
  ];
  await launchWithRecords(page, records);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Back up all sessions').tap(),
  ]);
  await expect(page.getByText(/^Last backup: /)).toBeVisible();

  const emptyApp = await browser.newPage({ ...PHONE_OPTIONS, baseURL });
  await emptyApp.goto('/');
  await expect(emptyApp.getByText('No sessions yet')).toBeVisible();
  await pickFile(emptyApp, await readFile(await download.path()));

  await expect(emptyApp.getByText('Added 5 sessions.')).toBeVisible();
  for (const { session, document, currentIndex } of records) {
    const restored = await readStoredSession(emptyApp, session.id);
    expect(restored).toEqual(expect.objectContaining({ session, document, currentIndex }));
  }
  await emptyApp.close();
});

test('a false line from a file is marked, whatever its label says', async ({ page }) => {
  const operation = { name: 'expand', claimsEquivalence: true };
  const falseLine = createDraft('x**2 + 1', { label: 'Expand', operation });
  await page.goto('/');

  await pickFile(page, writeRecords([createSeedRecord('Lesson', ['(x + 1)**2', falseLine])]));

  await expect(getButton(page, /Differs/)).toBeVisible();
});

test('a file from another app opens beside the changed session that is open', async ({ page }) => {
  const record = createSeedRecord('Lesson', ['x + 1']);
  await openRecord(page, record);
  await enterSource(page, 'x + 2');

  await sendFile(page, writeRecords([record]));

  await expect(page.getByText(/opened as a copy/)).toBeVisible();
  await expectSource(page, 'x + 1');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^Copy from a file: Lesson, .* 1 step$/)).toBeVisible();
  await expect(getButton(page, /^Lesson, .* 2 steps$/)).toBeVisible();
});

test('a foreign file from another app is refused on the list', async ({ page }) => {
  await openRecord(page, createSeedRecord('Lesson', ['x + 1']));

  await sendFile(page, '%PDF-1.7');

  await expect(page.getByRole('alert')).toHaveText(/isn’t a Termwise session file/);
});
