import { expect, test, type Page } from '@playwright/test';
import { getBoxCenter } from '../../src/utils/geometry';
import { getButton, startSession } from './support/app';
import {
  dragTouch,
  expectNoSelection,
  expectSelection,
  getFormula,
  getStableBox,
  startTouch,
  tapFormulaPart,
} from './support/formula';

async function pinchOpen(page: Page): Promise<void> {
  const { x, y } = getBoxCenter(await getStableBox(getFormula(page)));
  const touch = await startTouch(page, { x: x - 30, y }, { x: x + 30, y });
  await touch.moveTo({ x: x - 110, y }, { x: x + 110, y });
  await touch.release();
}

test('a pinch zooms, and taps still reach their part', async ({ page }) => {
  await startSession(page, 'x**2 + y');
  const initialBox = await getStableBox(getFormula(page));
  await pinchOpen(page);
  expect((await getStableBox(getFormula(page))).width).toBeGreaterThan(1.5 * initialBox.width);
  await expectNoSelection(page);
  await tapFormulaPart(page, 'x**«2» + y');
  await expectSelection(page, 'x**«2» + y');
});

test('Reset zoom restores the size', async ({ page }) => {
  await startSession(page, 'x**2 + y');
  const initialBox = await getStableBox(getFormula(page));
  await pinchOpen(page);
  await getButton(page, 'Reset zoom').tap();
  await expect.poll(() => getFormula(page).boundingBox()).toEqual(initialBox);
});

test('panning reaches the end of a formula that does not fit', async ({ page }) => {
  const entries = '101, 102, 103, 104, 105, 106, 107, 108';
  await startSession(page, `Matrix([[${entries}, 109]])`);
  const { y } = getBoxCenter(await getStableBox(getFormula(page)));
  await dragTouch(page, { x: 360, y }, { x: 20, y });
  await tapFormulaPart(page, `Matrix([[${entries}, «109»]])`);
  await expectSelection(page, `Matrix([[${entries}, «109»]])`);
});
