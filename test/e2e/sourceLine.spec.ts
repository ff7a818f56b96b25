import { expect, test, type Page } from '@playwright/test';
import { lightColors } from '../../src/utils/palette';
import {
  enterSource,
  expectSource,
  expectStepNumber,
  getButton,
  getSourceField,
  startSession,
} from './support/app';
import { getFormula, tapFormulaPart } from './support/formula';
import { getKeypad, tapKeys } from './support/keypad';
import { getLine } from './support/page';

async function typeInSource(page: Page, text: string): Promise<void> {
  await getSourceField(page).tap();
  await page.keyboard.type(text);
}

test('acceptance: typing in the source field of a new session typesets the formula and records step 1', async ({
  page,
}) => {
  await startSession(page);
  await typeInSource(page, 'x**2 + 2*x + 1');
  await expect(getFormula(page)).toHaveAccessibleName('x squared plus 2 x plus 1');
  await expectStepNumber(page, 1);
  await expectSource(page, 'x**2 + 2*x + 1');
});

test('the field keeps the typed spelling until Enter', async ({ page }) => {
  await startSession(page);
  await typeInSource(page, '2x^2');
  await expectStepNumber(page, 1);
  await expectSource(page, '2x^2');
  await page.keyboard.press('Enter');
  await expectSource(page, '2*x**2');
  await expect(getKeypad(page)).toBeHidden();
});

test('leaving the field ends the run', async ({ page }) => {
  await startSession(page);
  await typeInSource(page, '2x');
  await getSourceField(page).blur();
  await expectSource(page, '2*x');
  await expect(getKeypad(page)).toBeHidden();
});

test('a parse error outlines the field, names its cause and position, and saves no step', async ({
  page,
}) => {
  await startSession(page, 'x');
  await getSourceField(page).fill('x + 1)');
  await expect(page.getByRole('alert')).toContainText('This closing bracket has no opening one');
  await expect(page.getByTestId('source-mark-removed')).toHaveText(')');
  const channels = lightColors.removed.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  await expect(page.getByTestId('source-box')).toHaveCSS(
    'border-color',
    `rgb(${channels.join(', ')})`,
  );
  await expectSource(page, 'x + 1)');
  await expectStepNumber(page, 1);
});

test('Undo waits until an invalid line is discarded', async ({ page }) => {
  await startSession(page, 'x');
  await enterSource(page, 'x +* 2');
  await getButton(page, 'Undo').tap();
  await expect(page.getByText('Correct or discard what you typed first')).toBeVisible();
  await expectSource(page, 'x +* 2');
  await getButton(page, 'Discard').tap();
  await getButton(page, 'Undo').tap();
  await expectSource(page, '0');
});

test('typing from an earlier step asks once, when the run ends', async ({ page }) => {
  await startSession(page, 'a');
  await enterSource(page, 'b');
  await getLine(page, 'a').tap();
  await getSourceField(page).fill('a+1');
  await expect(getFormula(page)).toHaveAccessibleName('a plus 1');
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await page.keyboard.press('Enter');
  await getButton(page, 'Cancel').tap();
  await expect(page.getByText('This change isn’t saved yet')).toBeVisible();
  await expectSource(page, 'a+1');
});

test('a hint switches to the other reading in one tap', async ({ page }) => {
  await startSession(page, '1/2x');
  await expectSource(page, '1/2*x');
  await page.getByTestId('reading-hint').getByRole('button').tap();
  await expectSource(page, '1/(2*x)');
  await expectStepNumber(page, 1);
});

test('the selected part is marked in the line', async ({ page }) => {
  await startSession(page, 'x + 42');
  await tapFormulaPart(page, 'x + «42»');
  await expect(page.getByTestId('source-mark-accent')).toHaveText('42');
});

test('keypad keys and keyboard keys mix at the cursor of the field', async ({ page }) => {
  await startSession(page, 'x + 1');
  await getSourceField(page).tap();
  await page.keyboard.press('Home');
  await tapKeys(page, 'Square root', '2', 'Close bracket');
  await page.keyboard.type('*');
  await expectSource(page, 'sqrt(2)*x + 1');
});

test('a line typed just before the app goes to the background is saved', async ({ page }) => {
  await page.clock.install();
  await startSession(page, 'x');
  await page.clock.pauseAt(Date.now() + 60_000);
  await getSourceField(page).fill('x + 5');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectStepNumber(page, 2);
});

test.describe('the clipboard', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  const writeClipboard = (page: Page, text: string) =>
    page.evaluate((value) => navigator.clipboard.writeText(value), text);

  test('Copy puts the source on the system clipboard', async ({ page }) => {
    await startSession(page, 'x^2 + 1');
    await getButton(page, 'Copy').tap();
    await expect(page.getByText('Copied x² + 1')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('x**2 + 1');
  });

  test('Paste puts the copied formula over the selection', async ({ page }) => {
    await startSession(page, 'a + b');
    await getButton(page, 'Copy').tap();
    await enterSource(page, 'x*y');
    await tapFormulaPart(page, 'x*«y»');
    await getButton(page, 'Paste').tap();
    await expectSource(page, 'x*(a + b)');
  });

  test('Paste reads LaTeX', async ({ page }) => {
    await startSession(page);
    await writeClipboard(page, '\\frac{x^{2}}{\\sqrt{y}}');
    await getButton(page, 'Paste').tap();
    await expectSource(page, 'x**2/sqrt(y)');
  });

  test('Paste explains text that is not a formula and keeps the formula', async ({ page }) => {
    await startSession(page, 'x');
    await writeClipboard(page, '1,5+2');
    await getButton(page, 'Paste').tap();
    await expect(page.getByRole('alert')).toContainText('Could not paste');
    await expectSource(page, 'x');
  });
});
