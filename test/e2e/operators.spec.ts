import { expect, test } from '@playwright/test';
import { expectSource, expectStepNumber, getButton, startSession } from './support/app';
import { expectSelection, tapFormulaPart, tapOperator } from './support/formula';

test('acceptance: the operator popover turns a sum into a product', async ({ page }) => {
  await startSession(page, 'a + b');
  await tapOperator(page, 'a ‹+› b');
  await getButton(page, 'Multiply').tap();
  await expectSource(page, 'a*b');
});

test('a tap on a fraction bar selects the fraction and opens the popover', async ({ page }) => {
  await startSession(page, '1 + a/b');
  await tapOperator(page, '1 + a‹/›b');
  await expect(getButton(page, 'Multiply')).toBeVisible();
  await expectSelection(page, '1 + «a/b»');
});

test('a tap between two factors opens the invisible product', async ({ page }) => {
  await startSession(page, '2*x');
  await tapOperator(page, '2‹*›x');
  await getButton(page, 'Add').tap();
  await expectSource(page, '2 + x');
});

test('the operator of a power is reached from its exponent', async ({ page }) => {
  await startSession(page, 'x**2');
  await tapFormulaPart(page, 'x**«2»');
  await getButton(page, 'Operator').tap();
  await getButton(page, 'Divide').tap();
  await expectSource(page, 'x/2');
});

test('deleting an operator joins its operands', async ({ page }) => {
  await startSession(page, '2 + x');
  await tapOperator(page, '2 ‹+› x');
  await getButton(page, 'Delete operator').tap();
  await expectSource(page, '2*x');
});

test('an equation below the top level is refused', async ({ page }) => {
  await startSession(page, 'sin(a + b)');
  await tapOperator(page, 'sin(a ‹+› b)');
  await getButton(page, 'Equals').tap();
  await expect(page.getByRole('alert')).toContainText('An equation can only be at the top level');
  await expectStepNumber(page, 1);
});

test('a rotation closes the popover', async ({ page }) => {
  await startSession(page, 'a + b');
  await tapOperator(page, 'a ‹+› b');
  await expect(getButton(page, 'Multiply')).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Multiply')).toBeHidden();
});
