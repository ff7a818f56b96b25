import { createRecord } from '../../../src/lib/document/sessionRecord';
import { getButton, startSession } from '../../../test/e2e/support/app';
import { openRecord } from '../../../test/e2e/support/seeding';
import { LONG_WORKSHEET_PROBLEMS } from '../../../test/fixtures/longWorksheet';
import { createPageDocument } from '../../../test/support/derivationFixtures';
import { CHANGE_CONTEXT } from '../../../test/support/sessionFixtures';
import { test } from '../sceneTest';

test('exporting several problems', async ({ page, captureState }) => {
  const document = createPageDocument(...LONG_WORKSHEET_PROBLEMS.slice(0, 4));
  await openRecord(page, createRecord('Homework 4', { document, currentIndex: 5 }, CHANGE_CONTEXT));
  await getButton(page, 'History').tap();
  await getButton(page, 'Export').tap();
  await captureState('export-problems');

  await getButton(page, 'Copy all steps').tap();
  await page.getByText(/^pdfLaTeX has no font/).scrollIntoViewIfNeeded();
  await captureState('export-latex-warning');
});

test('exporting a session with no lines', async ({ page, captureState }) => {
  await startSession(page);
  await getButton(page, 'History').tap();
  await getButton(page, 'Export').tap();
  await captureState('export-empty');
});
