import { expect, test, type Page } from '@playwright/test';
import { lightColors } from '../../src/utils/palette';
import { createEquationDrafts } from '../support/sessionFixtures';
import {
  applyTransform,
  enterSource,
  expectSource,
  expectStepNumber,
  getButton,
  startSession,
} from './support/app';
import { createSeedRecord, openRecord } from './support/seeding';

const getRow = (page: Page, stepIndex: number) =>
  getButton(page, new RegExp(`^Step ${stepIndex}, `));

test('acceptance: Factor shows its removed part in red and its added part in green', async ({
  page,
}) => {
  await startSession(page, 'x**2 + 2*x + 1');
  await applyTransform(page, 'Factor');
  await expectSource(page, '(x + 1)**2');

  await getButton(page, 'History').tap();

  const [previousFormula, formula] = [0, 1].map((index) =>
    getRow(page, 2).getByRole('img', { name: /x/ }).nth(index),
  );
  await expect(previousFormula!.locator(`path[fill="${lightColors.removed}"]`)).toBeVisible();
  await expect(formula!.locator(`path[fill="${lightColors.added}"]`)).toBeVisible();
});

test('tapping a step restores it in the Editor', async ({ page }) => {
  await openRecord(page, createSeedRecord('Proof', ['a', 'b', 'c']));
  await getButton(page, 'History').tap();

  await getRow(page, 1).tap();

  await expectSource(page, 'a');
});

test('an edit from a restored step discards the later steps after a confirmation', async ({
  page,
}) => {
  await openRecord(page, { ...createSeedRecord('Proof', ['a', 'b', 'c']), currentIndex: 1 });
  await enterSource(page, 'z');

  await getButton(page, 'Discard 2 later lines').tap();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Proof, Just now, 2 steps')).toBeVisible();
});

for (const currentIndex of [500, 999]) {
  test(`a 1,000-step history opens at step ${currentIndex}`, async ({ page }) => {
    const record = createSeedRecord('Long', createEquationDrafts(999));
    await openRecord(page, { ...record, currentIndex });

    await getButton(page, 'History').tap();

    await expect(getRow(page, currentIndex)).toBeInViewport({ ratio: 0.9 });
    expect(await getButton(page, /^Step \d+, /).count()).toBeLessThan(30);
  });
}

test('a full session continues in a new one', async ({ page }) => {
  await openRecord(page, createSeedRecord('Long', createEquationDrafts(999)));
  await enterSource(page, 'x = 1');

  await getButton(page, 'Continue in a new session').tap();

  await expectStepNumber(page, 2);
  await expectSource(page, 'x = 1');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Long, Just now, 999 steps')).toBeVisible();
});
