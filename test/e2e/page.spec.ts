import { expect, test, type Locator, type Page } from '@playwright/test';
import { createEquationDrafts } from '../support/sessionFixtures';
import {
  chooseOperation,
  enterSource,
  expectSource,
  getButton,
  getSheet,
  getSourceField,
  startSession,
} from './support/app';
import {
  dragTouch,
  expectNoSelection,
  getCenter,
  getFormula,
  getStableBox,
  tapFormulaPart,
} from './support/formula';
import { getKeypad } from './support/keypad';
import {
  chooseLineOption,
  getCurrentLine,
  getLine,
  readPage,
  saveText,
  tapKeySequence,
} from './support/page';
import { createSeedRecord, openRecord, readStoredSession } from './support/seeding';

const DOUBLE_TAP_INTERVAL_MS = 300;

async function expectPage(page: Page, rows: (string | RegExp)[]): Promise<void> {
  const expected = rows.map((row) => (row instanceof RegExp ? expect.stringMatching(row) : row));
  await expect.poll(() => readPage(page)).toEqual(expected);
}

/** Stops the page's clock between the taps, so that a slow machine does not separate them. */
async function doubleTap(page: Page, button: Locator, firstResult: Locator): Promise<void> {
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  const { x, y } = await getCenter(button);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.touchscreen.tap(x, y);
  await firstResult.waitFor({ state: 'attached' });
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
}

test('a sheet of three problems is written by touch and keypad, and survives a restart', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await startSession(page);
  await tapKeySequence(page, '3(x-2)=x+8↵3x-6=x+9↵2x=14↵x=7');
  await getButton(page, 'New problem').tap();
  await tapKeySequence(page, '2/3→+5/8↵31/24');
  await getButton(page, 'New problem').tap();
  await tapKeySequence(page, '(x+1)²↵x²+2x+1✓');

  await getLine(page, '3 x minus 6 equals x plus 9')
    .getByRole('button', { name: /^Differs/ })
    .tap();
  await getButton(page, 'Correct this line').tap();
  await tapKeySequence(page, '⌫8✓');
  await chooseLineOption(page, 'Add a note');
  await saveText(page, 'Note', 'Multiply both terms by $3$');
  await getLine(page, 'x squared plus 2 x plus 1').tap();

  const expectedRows = [
    'Problem 1, solved',
    /^Line 1, 3 .* equals x plus 8$/,
    'Line 2, Multiply both terms by 3, 3 x minus 6 equals x plus 8, Checked',
    'Line 3, 2 x equals 14, Checked',
    'Line 4, x equals 7, Checked',
    'Problem 2, solved',
    /^Line 1, /,
    /^Line 2, equals .*31.*24.*, Checked$/,
    /^Problem 3/,
    /^Line 1, .* squared$/,
    'x squared plus 2 x plus 1',
  ];
  await expectPage(page, expectedRows);
  const sessionId = page.url().split('/').at(-1)!;
  await expect.poll(async () => (await readStoredSession(page, sessionId))?.currentIndex).toBe(8);
  await page.reload();
  await expectPage(page, expectedRows);
});

test('an edit of an earlier line can be inserted below it', async ({ page }) => {
  await openRecord(page, createSeedRecord('Page', ['2*x + 2 = 6', 'x = 2']));
  await getLine(page, '2 x plus 2 equals 6').tap();
  await enterSource(page, '2x = 4');
  await getButton(page, /^Insert/).tap();
  await expectPage(page, [/^Problem 1/, /^Line 1/, '2 x equals 4', 'Line 3, x equals 2, Checked']);
});

test('Undo brings back a deleted line, and Redo deletes it again', async ({ page }) => {
  await openRecord(page, createSeedRecord('Page', ['a', 'a + 0']));
  await chooseLineOption(page, 'Delete this line');
  await expectSource(page, 'a');
  await getButton(page, 'Undo').tap();
  await expectSource(page, 'a + 0');
  await getButton(page, 'Redo').tap();
  await expectSource(page, 'a');
});

test('a line takes the label that the user gives it', async ({ page }) => {
  await openRecord(page, createSeedRecord('Page', ['a']));
  await chooseLineOption(page, 'Change the label');
  await saveText(page, 'Label', 'Given');
  await expect(getCurrentLine(page).getByText('Given')).toBeVisible();
});

test('a tap outside the note’s dialog keeps the note', async ({ page }) => {
  await openRecord(page, createSeedRecord('Page', ['a']));
  await chooseLineOption(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Half a thought');
  await page.getByTestId('overlay-backdrop').tap({ position: { x: 10, y: 10 } });
  await expect(getCurrentLine(page).getByText('Half a thought')).toBeVisible();
});

test.describe('a problem', () => {
  test.beforeEach(async ({ page }) => {
    await openRecord(page, createSeedRecord('Page', ['a'], ['b']));
    await getButton(page, 'Problem 2').tap();
  });

  test('takes a title', async ({ page }) => {
    await getButton(page, 'Add a title').tap();
    await saveText(page, 'Problem title', 'Solve for $x$');
    await expectPage(page, ['Problem 1', 'Line 1, a', 'Problem 2, Solve for x', 'b']);
  });

  test('moves up', async ({ page }) => {
    await getButton(page, 'Move up').tap();
    await expectPage(page, ['Problem 1', 'b', 'Problem 2', 'Line 1, a']);
  });

  test('is deleted whole', async ({ page }) => {
    await getButton(page, 'Delete this problem').tap();
    await expectPage(page, ['Problem 1', 'a']);
  });
});

test('the header shows the session’s settings', async ({ page }) => {
  await startSession(page, 'x');
  await getButton(page, 'Session options').tap();
  await page.getByRole('radio', { name: 'Degrees' }).tap();
  await page.getByRole('switch', { name: 'Practice' }).tap();
  await getButton(page, 'Close').tap();
  await expect(page.getByText('Step 1 · Degrees · Practice')).toBeVisible();
});

test('a vertical swipe on the current formula scrolls the page', async ({ page }) => {
  await openRecord(page, createSeedRecord('Page', createEquationDrafts(40)));
  const source = await getSourceField(page).inputValue();
  const start = await getCenter(getFormula(page));
  await dragTouch(page, start, { x: start.x + 10, y: start.y + 120 });
  await expect
    .poll(async () => (await getFormula(page).boundingBox())?.y ?? Infinity)
    .toBeGreaterThan(start.y + 50);
  await expectSource(page, source);
});

test('the formula stays in position when it is selected at the end of a long page', async ({
  page,
}) => {
  await openRecord(page, createSeedRecord('Page', [...createEquationDrafts(40), 'x + y']));
  await expectNoSelection(page);
  const box = await getStableBox(getFormula(page));
  await tapFormulaPart(page, 'x + «y»');
  await expect(getButton(page, 'Widen')).toBeInViewport({ ratio: 1 });
  expect(await getStableBox(getFormula(page))).toEqual(box);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`the typed line and the one above stay in view at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await startSession(page);
    await tapKeySequence(page, '1↵2↵3↵4↵x/2↵1/x');
    await expect(getFormula(page)).toBeInViewport({ ratio: 1 });
    await expect(getLine(page, 'x over 2')).toBeInViewport({ ratio: 0.99 });
  });
}

test.describe('a double tap', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await startSession(page, 'x + 5 = 7');
  });

  test('on New session presses no key', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await doubleTap(page, getButton(page, 'New session'), getKeypad(page));
    await expectSource(page, '0');
  });

  test('on Apply opens nothing under the sheet', async ({ page }) => {
    await chooseOperation(page, 'Equation', 'Subtract from both sides');
    await doubleTap(page, getButton(page, 'Apply'), page.getByText('Step 2'));
    await expect(getSheet(page)).toBeHidden();
  });
});
