import { expect, test, type Page } from '@playwright/test';
import {
  enterSource,
  expectSource,
  expectStepNumber,
  getButton,
  startSession,
} from './support/app';
import { recordEngineMessages } from './support/engineMessages';
import {
  dragTouch,
  expectNoSelection,
  getCenter,
  locateCaret,
  locatePart,
  selectFormulaPart,
  startTouch,
} from './support/formula';
import { expectVerdict, getCurrentLine } from './support/page';

/** Selects the marked part and drags it to the marked gap, without releasing it. */
async function startDrag(page: Page, markedSource: string, markedTarget: string) {
  await selectFormulaPart(page, markedSource);
  const target = await locateCaret(page, markedTarget);
  const touch = await startTouch(page, await locatePart(page, markedSource));
  await touch.moveTo(target);
  return touch;
}

test('a term dragged across the equals sign changes its sign in one step', async ({ page }) => {
  await startSession(page, 'x + 5 = 3');
  const touch = await startDrag(page, 'x + «5» = 3', 'x + 5 = 3‸');
  await touch.release();
  await expectSource(page, 'x = 3 - 5');
  await expectStepNumber(page, 2);
  await expect(getCurrentLine(page).getByLabel(/^Move 5 to the right/)).toBeVisible();
});

test('a term drags without being selected, and nothing stays selected', async ({ page }) => {
  await startSession(page, '2*x + 5 = 3');
  const target = await locateCaret(page, '2*x + 5 = 3‸');
  await dragTouch(page, await locatePart(page, '«2»*x + 5 = 3'), target);
  await expectSource(page, '5 = 3 - 2*x');
  await expectNoSelection(page);
});

test('a term is reordered within its sum', async ({ page }) => {
  await startSession(page, '5 + 6*x + x**2');
  const touch = await startDrag(page, '5 + 6*x + «x**2»', '‸5 + 6*x + x**2');
  await touch.release();
  await expectSource(page, 'x**2 + 5 + 6*x');
});

test('the drop position, the result and its condition show before the release', async ({
  page,
}) => {
  await startSession(page, 'a*x = b');
  await startDrag(page, '«a»*x = b', 'a*x = b‸');
  await expect(page.getByTestId('caret')).toBeVisible();
  await expect(page.getByTestId('drop-preview')).toHaveText('Move a to the right, if a ≠ 0');
  await expectStepNumber(page, 1);
});

test('an invalid move is refused with its reason', async ({ page }) => {
  await startSession(page, 'a*x < b');
  const touch = await startDrag(page, '«a»*x < b', 'a*x < b‸');
  await touch.release();
  await expect(page.getByRole('alert')).toContainText('The sign of a is unknown');
  await expectSource(page, 'a*x < b');
});

test('a drop far from the formula changes nothing', async ({ page }) => {
  await startSession(page, 'x + 5 = 3');
  const touch = await startDrag(page, 'x + «5» = 3', 'x + 5 = 3‸');
  await touch.moveTo({ x: 300, y: 640 });
  await expect(page.getByTestId('drop-preview')).toBeHidden();
  await touch.release();
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeVisible();
  await expectSource(page, 'x + 5 = 3');
});

test('a part that is held first can still be dragged', async ({ page }) => {
  await startSession(page, 'x + 5 = 3');
  await selectFormulaPart(page, 'x + «5» = 3');
  const target = await locateCaret(page, 'x + 5 = 3‸');
  const touch = await startTouch(page, await locatePart(page, 'x + «5» = 3'));
  await page.waitForTimeout(700);
  await touch.moveTo(target);
  await touch.release();
  await expectSource(page, 'x = 3 - 5');
});

test('dragging makes no engine request until the release', async ({ page }) => {
  await startSession(page, '(x + 1)**2 + 5 = 3');
  await selectFormulaPart(page, '«(x + 1)**2» + 5 = 3');
  const countEngineMessages = await recordEngineMessages(page);
  const leftTarget = await locateCaret(page, '(x + 1)**2 + 5‸ = 3');
  const rightTarget = await locateCaret(page, '(x + 1)**2 + 5 = 3‸');

  const touch = await startTouch(page, await locatePart(page, '«(x + 1)**2» + 5 = 3'));
  await touch.moveTo(leftTarget);
  await touch.moveTo(rightTarget);

  await expect(page.getByTestId('drop-preview')).toContainText('to the right');
  expect(await countEngineMessages()).toBe(0);
  await touch.release();
  await expect.poll(countEngineMessages).toBeGreaterThan(0);
});

const SYSTEM = 'y = 2*x, x + y = 9';

test('an equation that is pulled sideways onto another is substituted into it', async ({
  page,
}) => {
  await startSession(page, SYSTEM);
  const start = await locatePart(page, '«y» = 2*x, x + y = 9');
  const target = await locatePart(page, 'y = 2*x, x + «y» = 9');

  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: target.x });
  await touch.moveTo(target);
  await expect(page.getByTestId('drop-outline')).toBeVisible();
  await expect(page.getByTestId('drop-preview')).toHaveText(
    'Substitute equation 1 into equation 2',
  );
  await touch.release();

  await expectSource(page, 'y = 2*x, x + 2*x = 9');
  await expectVerdict(getCurrentLine(page), /^Checked/);
});

test('a selected equation drags straight down onto another', async ({ page }) => {
  await startSession(page, SYSTEM);
  await selectFormulaPart(page, '«y = 2*x», x + y = 9');
  const start = await locatePart(page, '«y» = 2*x, x + y = 9');

  await dragTouch(page, start, await locatePart(page, 'y = 2*x, «x» + y = 9'));

  await expectSource(page, 'y = 2*x, x + 2*x = 9');
});

test('an earlier line is dragged onto the current one', async ({ page }) => {
  await startSession(page, 'v = a*t');
  await getButton(page, 'New problem').tap();
  await enterSource(page, 'p = m*v');
  const target = await locatePart(page, 'p = m*«v»');
  const start = await getCenter(page.getByTestId('draggable-line'));

  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: start.x + 40 });
  await touch.moveTo(target);
  await expect(page.getByTestId('drop-outline')).toBeVisible();
  await touch.release();

  await expectSource(page, 'p = m*(a*t)');
});
