import { expect, type Page } from '@playwright/test';
import { createRecord, type SessionRecord } from '../../../src/lib/document/sessionRecord';
import {
  createSessionWrite,
  type SessionStorage,
} from '../../../src/services/storage/sessionStorage';
import { CHANGE_CONTEXT, createSnapshot, type LineFixture } from '../../support/sessionFixtures';
import { getButton, getSourceField } from './app';

declare global {
  /** The app's storage, which the preview's entry point exposes. */
  var previewStorage: SessionStorage;
}

/** A session with a problem for each list of lines. A string stands for a typed line. */
export function createSeedRecord(
  title: string,
  ...problems: (readonly LineFixture[])[]
): SessionRecord {
  const context = { ...CHANGE_CONTEXT, timestamp: new Date().toISOString() };
  return createRecord(title, createSnapshot(...problems), context);
}

/** Writes `records` to the database of a fresh install, then relaunches the app. */
export async function launchWithRecords(
  page: Page,
  records: readonly SessionRecord[],
): Promise<void> {
  await page.goto('/');
  await getButton(page, 'New session').waitFor();
  const writesJson = JSON.stringify(records.map((record) => createSessionWrite(null, record)));
  await page.evaluate((json) => previewStorage.applyWrites(JSON.parse(json)), writesJson);
  await page.reload();
}

export function readStoredSession(page: Page, sessionId: string): Promise<SessionRecord | null> {
  return page.evaluate((id) => previewStorage.readSession(id), sessionId);
}

/** Launches the app with `record` as its only session, and opens it in the Editor. */
export async function openRecord(page: Page, record: SessionRecord): Promise<void> {
  await launchWithRecords(page, [record]);
  await getButton(page, /, [\d,]+ steps?$/).tap();
  await expect(getSourceField(page)).toBeVisible();
}
