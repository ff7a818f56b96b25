import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { SessionRecord, StepDraft } from '../../../src/lib/derivation/model';
import { appendSteps, createRecord } from '../../../src/lib/derivation/sessionRecord';
import {
  createSessionWrite,
  type SessionStorage,
} from '../../../src/services/storage/sessionStorage';
import { createDraft } from '../../support/sessionFixtures';
import { getButton, getSourceField } from './app';

declare global {
  /** The app's storage, which the preview's entry point exposes. */
  var previewStorage: SessionStorage;
}

/** A session whose steps follow "Start". A string stands for a typed step with that source. */
export function createSeedRecord(
  title: string,
  steps: readonly (string | StepDraft)[],
): SessionRecord {
  const context = { timestamp: new Date().toISOString(), createId: randomUUID };
  const drafts = steps.map((step) => (typeof step === 'string' ? createDraft(step) : step));
  return appendSteps(createRecord(title, context), drafts, context);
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
