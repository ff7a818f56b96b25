import { expect, test } from '@playwright/test';
import {
  expectSource,
  expectStepNumber,
  getButton,
  getSourceField,
  startSession,
} from './support/app';
import {
  expectSelection,
  getFormula,
  longPressGap,
  startTouch,
  tapFormulaPart,
} from './support/formula';
import { getKeypad, selectKeypadTab, tapKeys, toggleKeyTouches } from './support/keypad';

/** Longer than the delay after which a held key repeats. */
const KEY_REPEAT_TIMEOUT_MS = 800;

test.describe('a hardware keyboard', () => {
  test('in x + y, tapping y and typing z shows x + z in the formula and the source', async ({
    page,
  }) => {
    await startSession(page, 'x + y');
    await tapFormulaPart(page, 'x + «y»');
    await page.keyboard.type('z');
    await expect(getFormula(page)).toHaveAccessibleName('x plus z');
    await expectSource(page, 'x + z');
    await expectStepNumber(page, 2);
  });

  test('types into a new session with no tap', async ({ page }) => {
    await startSession(page);
    await page.keyboard.type('x^2+2x+1');
    await page.keyboard.press('Enter');
    await expectSource(page, 'x**2 + 2*x + 1');
    await expect(getKeypad(page)).toBeHidden();
  });

  test('corrects with the arrows and Backspace', async ({ page }) => {
    await startSession(page);
    await page.keyboard.type('x+5+y');
    for (const key of ['ArrowLeft', 'ArrowLeft', 'Backspace', '7']) await page.keyboard.press(key);
    await expectSource(page, 'x + 7 + y');
  });

  test('cancels the typing with Escape', async ({ page }) => {
    await startSession(page, 'x + y');
    await tapFormulaPart(page, 'x + «y»');
    await page.keyboard.type('z');
    await expectStepNumber(page, 2);
    await page.keyboard.press('Escape');
    await expectSource(page, 'x + y');
    await expectStepNumber(page, 1);
  });

  test('moves the selection with the arrows before typing starts', async ({ page }) => {
    await startSession(page, 'x + y');
    await tapFormulaPart(page, '«x» + y');
    await page.keyboard.press('ArrowRight');
    await expectSelection(page, 'x + «y»');
  });

  test('widens the selection with Up', async ({ page }) => {
    await startSession(page, 'x + y**2');
    await tapFormulaPart(page, 'x + «y»**2');
    await page.keyboard.press('ArrowUp');
    await expectSelection(page, 'x + «y**2»');
  });

  test('deletes the selection with Backspace', async ({ page }) => {
    await startSession(page, 'x + y');
    await tapFormulaPart(page, 'x + «y»');
    await page.keyboard.press('Backspace');
    await expectSource(page, 'x');
  });

  test('goes on typing after a keypad key', async ({ page }) => {
    await startSession(page);
    await tapKeys(page, 'Square root');
    await page.keyboard.type('a+b');
    await expectSource(page, 'sqrt(a + b)');
  });
});

test.describe('the keypad', () => {
  test('is open in a new session', async ({ page }) => {
    await startSession(page);
    await tapKeys(page, 'x', 'Exponent', '2', 'Plus', '1', 'Fraction', 'x', 'Done');
    await expectSource(page, 'x**2 + 1/x');
    await expectStepNumber(page, 1);
  });

  test('opens from Type and adds the brackets that the selection needs', async ({ page }) => {
    await startSession(page, 'x*y');
    await tapFormulaPart(page, 'x*«y»');
    await getButton(page, 'Type').tap();
    await tapKeys(page, 'y', 'Plus', '1', 'Done');
    await expectSource(page, 'x*(y + 1)');
  });

  test('inserts at a caret', async ({ page }) => {
    await startSession(page, 'a + b');
    await longPressGap(page, 'a‸ + b');
    await tapKeys(page, 'Minus', '3');
    await expectSource(page, 'a - 3 + b');
  });

  test('fills the placeholders of a template with the arrow', async ({ page }) => {
    await startSession(page);
    await selectKeypadTab(page, 'Calculus');
    await tapKeys(page, 'Definite integral', 'x', 'Move right', '0', 'Move right');
    await selectKeypadTab(page, 'Calculus');
    await tapKeys(page, 'Infinity');
    await expectSource(page, 'Integral(x, (x, 0, oo))');
  });

  test('inserts a matrix of the chosen size', async ({ page }) => {
    await startSession(page);
    await selectKeypadTab(page, 'Matrix');
    await tapKeys(
      page,
      'Fewer rows',
      'More columns',
      'Insert 1 by 4 matrix',
      '5',
      'Move right',
      '6',
    );
    await expectSource(page, 'Matrix([[5, 6, □, □]])');
  });

  test('types Latin and Greek capitals', async ({ page }) => {
    await startSession(page);
    await selectKeypadTab(page, 'xyz');
    await page.getByRole('switch', { name: 'Shift' }).tap();
    await tapKeys(page, 'Capital Q', 'w');
    await selectKeypadTab(page, 'αβγ');
    await page.getByRole('switch', { name: 'Shift' }).tap();
    await tapKeys(page, 'Capital omega');
    await expectSource(page, 'Q*w*Omega');
  });

  test('repeats Backspace while it is held', async ({ page }) => {
    await startSession(page);
    await page.keyboard.type('123456');
    await expectSource(page, '123456');
    const box = (await getButton(page, 'Backspace').boundingBox())!;
    const touch = await startTouch(page, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
    await expectSource(page, '0');
    await touch.release();
  });

  test('types overlapping touches in the order that they began', async ({ page }) => {
    await startSession(page);
    await toggleKeyTouches(page, '1', '2', '2', '1');
    await tapKeys(page, '3');
    await expectSource(page, '123');
  });

  test('types each key once while overlapping touches alternate', async ({ page }) => {
    await startSession(page);
    await toggleKeyTouches(page, '1', '2', '1', '3', '2', '1', '3', '1');
    await tapKeys(page, '4');
    await expectSource(page, '12314');
  });

  test('does not repeat a held Backspace after a second touch types', async ({ page }) => {
    await startSession(page);
    await page.keyboard.type('123');
    await expectSource(page, '123');
    await toggleKeyTouches(page, 'Backspace', '9', '9');
    await page.waitForTimeout(KEY_REPEAT_TIMEOUT_MS);
    await expectSource(page, '129');
  });

  test('keeps the math row for the system keyboard', async ({ page }) => {
    await startSession(page);
    await selectKeypadTab(page, 'abc');
    await expect(getButton(page, '7')).toBeHidden();
    await page.keyboard.type('mass');
    await tapKeys(page, 'Fraction');
    await page.keyboard.type('volume');
    await expectSource(page, 'mass/volume');
  });

  for (const viewport of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    test(`leaves the formula and the source in view at ${viewport.width}×${viewport.height}`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      await startSession(page);
      await tapKeys(page, '1', 'Fraction', 'x');
      for (const element of [getFormula(page), getSourceField(page), getKeypad(page)]) {
        await expect(element).toBeInViewport({ ratio: 1 });
      }
    });
  }
});
