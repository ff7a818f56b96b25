import { expect, test } from '@playwright/test';
import { getBoxCenter } from '../../src/utils/geometry';
import { expectSource, expectStepNumber, getButton, startSession } from './support/app';
import {
  dragTouch,
  expectNoSelection,
  expectSelection,
  getStableBox,
  locatePart,
  longPressGap,
  selectFormulaPart,
  tapFormulaPart,
} from './support/formula';

test('acceptance: typing replaces the tapped term', async ({ page }) => {
  await startSession(page, 'x + y');
  await tapFormulaPart(page, 'x + «y»');
  await expectSelection(page, 'x + «y»');
  await page.keyboard.type('z');
  await expectSource(page, 'x + z');
  await expect(page.getByTestId('formula')).toHaveAccessibleName('x plus z');
  await expectStepNumber(page, 2);
});

test('each further tap on the same point widens the selection', async ({ page }) => {
  await startSession(page, 'x**2 + 6*x = 7');
  const { x, y } = await locatePart(page, 'x**«2» + 6*x = 7');
  for (const expected of ['x**«2» + 6*x = 7', '«x**2» + 6*x = 7', '«x**2 + 6*x» = 7']) {
    await page.touchscreen.tap(x, y);
    await expectSelection(page, expected);
  }
});

test('a near miss selects the nearest part', async ({ page }) => {
  await startSession(page, 'y + x**2');
  const { x, y } = await locatePart(page, 'y + x**«2»');
  await page.touchscreen.tap(x + 14, y - 18);
  await expectSelection(page, 'y + x**«2»');
});

test('a tap on empty canvas clears the selection', async ({ page }) => {
  await startSession(page, 'x + y');
  await selectFormulaPart(page, 'x + «y»');
  const { x, y } = await locatePart(page, '«x» + y');
  await page.touchscreen.tap(x + 220, y);
  await expectNoSelection(page);
});

test('a handle extends the selection over adjacent terms', async ({ page }) => {
  await startSession(page, 'x**2 + 6*x + 5');
  await selectFormulaPart(page, '«x**2» + 6*x + 5');
  const handle = getBoxCenter(await getStableBox(page.getByTestId('selection-handle-end')));
  const { x } = await locatePart(page, 'x**2 + 6*«x» + 5');
  await dragTouch(page, handle, { x, y: handle.y });
  await expectSelection(page, '«x**2 + 6*x» + 5');
});

test('Extend takes in a term without dragging', async ({ page }) => {
  await startSession(page, 'a - b + c');
  await tapFormulaPart(page, 'a - b + «c»');
  await getButton(page, 'Extend left').tap();
  await expectSelection(page, 'a «- b + c»');
});

test('a long-press places a caret, and input is inserted there', async ({ page }) => {
  await startSession(page, 'a + b');
  await longPressGap(page, 'a‸ + b');
  await expect(page.getByTestId('caret')).toBeVisible();
  await page.keyboard.type('c');
  await expectSource(page, 'a + c + b');
});

test('a long-press inside the selection places a caret', async ({ page }) => {
  await startSession(page, 'a + b = c');
  await selectFormulaPart(page, '«a + b» = c');
  await longPressGap(page, 'a‸ + b = c');
  await expect(page.getByTestId('caret')).toBeVisible();
});

test('with the keypad open, a tap moves typing to another part', async ({ page }) => {
  await startSession(page, 'x + y');
  await tapFormulaPart(page, 'x + «y»');
  await getButton(page, 'Type').tap();
  await getButton(page, '7').tap();
  await tapFormulaPart(page, '«x» + 7');
  await getButton(page, '8').tap();
  await expectSource(page, '8 + 7');
});

test('Unwrap replaces a function by its argument', async ({ page }) => {
  await startSession(page, '2*sin(a + b)');
  await tapFormulaPart(page, '2*«sin(a + b)»');
  await getButton(page, 'Unwrap').tap();
  await expectSource(page, '2*(a + b)');
  await expect(getButton(page, 'Unwrap')).toBeHidden();
});

test('Delete leaves a placeholder for a required part', async ({ page }) => {
  await startSession(page, 'x**2 + 1');
  await tapFormulaPart(page, 'x**«2» + 1');
  await getButton(page, 'Delete').tap();
  await expectSource(page, 'x**□ + 1');
});

test('a copied part is pasted over another', async ({ page }) => {
  await startSession(page, 'sqrt(x) + y');
  await tapFormulaPart(page, '«sqrt(x)» + y');
  await getButton(page, 'Copy selection').tap();
  await tapFormulaPart(page, 'sqrt(x) + «y»');
  await getButton(page, 'Paste here').tap();
  await expectSource(page, 'sqrt(x) + sqrt(x)');
});

test('rows and columns are added and removed at the selected entry', async ({ page }) => {
  await startSession(page, 'Matrix([[1, 2], [3, 4]])');
  await tapFormulaPart(page, 'Matrix([[«1», 2], [3, 4]])');
  await getButton(page, 'Add row').tap();
  await expectSource(page, 'Matrix([[1, 2], [□, □], [3, 4]])');
  await getButton(page, 'Remove column').tap();
  await expectSource(page, 'Matrix([[2], [□], [4]])');
});

test('the fullest selection bar fits a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startSession(page, 'sin(x) + 1 = y');
  await tapFormulaPart(page, '«sin(x)» + 1 = y');
  const buttons = page.getByRole('toolbar', { name: 'Selection' }).getByRole('button');
  await expect(buttons).toHaveCount(7);
  for (const button of await buttons.all()) await expect(button).toBeInViewport({ ratio: 1 });
});

test('repeated taps on one spot of Widen end at the whole formula', async ({ page }) => {
  await startSession(page, 'sqrt(x + 1) = 2');
  await tapFormulaPart(page, 'sqrt(«x» + 1) = 2');
  const { x, y, width, height } = await getStableBox(getButton(page, 'Widen'));

  for (const markedSource of ['sqrt(«x + 1») = 2', '«sqrt(x + 1)» = 2', '«sqrt(x + 1) = 2»']) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expectSelection(page, markedSource);
  }

  await expect(getButton(page, 'Widen')).toBeDisabled();
});
