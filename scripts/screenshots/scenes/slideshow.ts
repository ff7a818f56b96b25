import type { Page } from '@playwright/test';
import type { SessionRecord } from '../../../src/lib/document/sessionRecord';
import { getButton } from '../../../test/e2e/support/app';
import { createSeedRecord, openRecord } from '../../../test/e2e/support/seeding';
import { createDraft } from '../../../test/support/sessionFixtures';
import { createHomeworkRecord, createOverflowRecord } from '../records';
import { test } from '../sceneTest';

/** Longer than a step's transition and the fading of its colours. */
const SLIDE_SETTLE_MS = 2500;

async function showSlide(page: Page, record: SessionRecord, stepNumber: number): Promise<void> {
  await openRecord(page, {
    ...record,
    session: { ...record.session, slideshowSecondsPerStep: 10 },
  });
  await getButton(page, 'History').tap();
  await getButton(page, 'Play slideshow').tap();
  await getButton(page, 'Pause').tap();
  for (let count = 1; count < stepNumber; count += 1) await getButton(page, 'Next step').tap();
  await page.waitForTimeout(SLIDE_SETTLE_MS);
}

function addNote(record: SessionRecord, note: string): SessionRecord {
  const steps = record.document.steps.map((step) => ({ ...step, note }));
  return { ...record, document: { ...record.document, steps } };
}

function createInverseRecord(): SessionRecord {
  const rows = [
    '[2/(a - 1), -1/(a - 1), 0]',
    '[-1/(a - 1), (a + 1)/(2*a - 2), -1/2]',
    '[0, -1/2, 1/2]',
  ];
  return createSeedRecord('Inverses', [
    'Matrix([[a/2, 1, 1], [1, 2, 2], [1, 2, 4]])',
    createDraft(`Matrix([${rows.join(', ')}])`, {
      label: 'Inverse',
      operation: { name: 'inverse', claimsEquivalence: false },
      addedConditions: ['a != 1'],
    }),
  ]);
}

test('a step of an equation', async ({ page, captureState }) => {
  await showSlide(page, createHomeworkRecord(), 3);
  await captureState('slideshow');
});

test('a 3×3 inverse with a note and a condition', async ({ page, captureState }) => {
  const note = 'The determinant is $2a - 2$, so the inverse exists unless $a = 1$.';
  await showSlide(page, addNote(createInverseRecord(), note), 2);
  await captureState('slideshow-matrix');
});

test('a step that does not fit', async ({ page, captureState }) => {
  const note = 'Each term keeps the denominator $x - 1$, and nothing cancels yet. '.repeat(8);
  await showSlide(page, addNote(createOverflowRecord(), note), 2);
  await captureState('slideshow-overflow');
});
