import { expect, test, type Page } from '@playwright/test';
import { applyTransform, expectSource, getButton, getSheet, startSession } from './support/app';
import { selectFormulaPart } from './support/formula';

async function declarePositiveX(page: Page): Promise<void> {
  await getButton(page, 'Symbols').tap();
  await getButton(page, /^Edit x/).tap();
  await page.getByRole('checkbox', { name: 'positive' }).tap();
  await getButton(page, 'Save').tap();
}

test('acceptance: sqrt(x**2) simplifies to x once x is positive', async ({ page }) => {
  await startSession(page, 'sqrt(x**2)');
  await declarePositiveX(page);
  await getButton(page, 'Close').tap();

  await applyTransform(page, 'Simplify');

  await expectSource(page, 'x');
});

test('acceptance: a declared matrix has determinant, inverse and transpose', async ({ page }) => {
  await startSession(page, '2');
  await getButton(page, 'Symbols').tap();
  await getButton(page, 'Add symbol').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('A');
  await page.getByRole('radio', { name: 'Matrix' }).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByText('2 × 2 matrix')).toBeVisible();
  await getButton(page, 'Insert A').tap();
  await expectSource(page, '2*A');
  await expect(getSheet(page)).toBeHidden();

  await selectFormulaPart(page, '2*«A»');
  await getButton(page, 'Matrix').tap();

  for (const name of ['Determinant', 'Inverse', 'Transpose']) {
    await expect(getSheet(page).getByRole('button', { name, exact: true })).toBeVisible();
  }
});

test('a contradictory assumption is refused with the reason', async ({ page }) => {
  await startSession(page, 'x');
  await declarePositiveX(page);
  await getButton(page, /^Edit x/).tap();

  await page.getByRole('checkbox', { name: 'negative' }).tap();

  await expect(page.getByRole('alert')).toHaveText('A symbol can’t be both positive and negative');
});

test('deleting a symbol in use warns and keeps it as a plain symbol', async ({ page }) => {
  await startSession(page, 'x + 1');
  await declarePositiveX(page);

  await getButton(page, 'Delete x').tap();
  await expect(page.getByText('x is still in use')).toBeVisible();
  await getButton(page, 'Delete').tap();

  await expect(getButton(page, 'Edit x: no assumptions')).toBeVisible();
});
