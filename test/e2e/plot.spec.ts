import { expect, test, type Page } from '@playwright/test';
import { expectSource, getButton, getSheet, startSession } from './support/app';
import { recordEngineMessages } from './support/engineMessages';
import { dragTouch, getCenter, selectFormulaPart, startTouch } from './support/formula';
import { choosePlot, getPlot, openPlot } from './support/plot';

/** Selects a marked point with its button, and returns its position on the screen. */
async function selectPoint(page: Page, name: string) {
  await getButton(page, name).tap();
  return getCenter(page.getByTestId('trace-dot'));
}

async function getRootDistance(page: Page): Promise<number> {
  const left = await selectPoint(page, 'Root (−1, 0)');
  const right = await selectPoint(page, 'Root (1, 0)');
  return right.x - left.x;
}

async function dragCorner(page: Page, offset: number): Promise<void> {
  const { x, y } = (await getPlot(page).boundingBox())!;
  await dragTouch(page, { x: x + 40, y: y + 40 }, { x: x + 40 + offset, y: y + 40 + offset });
}

test('an equation shows both sides and where they meet', async ({ page }) => {
  await openPlot(page, 'x**2 = x + 2');
  await expect(page.getByTestId('plot-curve')).toHaveCount(2);
  await expect(getPlot(page)).toHaveAccessibleName(
    'Plot. Intersection (−1, 1), Intersection (2, 4).',
  );
});

test('a system with a vertical line marks its solution', async ({ page }) => {
  await openPlot(page, 'x = 2, y = x + 1');
  await expect(getButton(page, /^Intersection/)).toHaveText(['Intersection (2, 3)']);
});

test('a selection is plotted alone', async ({ page }) => {
  await startSession(page, '(x - 3)*(x + 5)');
  await selectFormulaPart(page, '(«x - 3»)*(x + 5)');
  await choosePlot(page);
  await expect(getPlot(page)).toHaveAccessibleName('Plot. Root (3, 0).');
});

test('Back returns to the formula, with the sheet closed', async ({ page }) => {
  await openPlot(page, 'x**2 - 1');
  await getButton(page, 'Back').tap();
  await expectSource(page, 'x**2 - 1');
  await expect(getSheet(page)).toBeHidden();
});

test('a formula without a variable has no Plot command', async ({ page }) => {
  await startSession(page, '2 + 3');
  await getButton(page, 'Transform').tap();
  await expect(getSheet(page)).toBeVisible();
  await expect(getButton(page, 'Plot')).toHaveCount(0);
});

test('a drag pans the plane', async ({ page }) => {
  await openPlot(page, 'x**2 - 1');
  const before = await selectPoint(page, 'Root (−1, 0)');
  await dragCorner(page, 100);
  const after = await getCenter(page.getByTestId('trace-dot'));
  expect(after.x - before.x).toBeGreaterThan(80);
  expect(after.y - before.y).toBeGreaterThan(80);
});

test('a pinch zooms', async ({ page }) => {
  await openPlot(page, 'x**2 - 1');
  const initialDistance = await getRootDistance(page);
  const { x, y } = await getCenter(getPlot(page));
  const touch = await startTouch(page, { x, y: y - 60 }, { x, y: y + 60 });
  await touch.moveTo({ x, y: y - 130 }, { x, y: y + 130 });
  await touch.release();
  expect(await getRootDistance(page)).toBeGreaterThan(1.4 * initialDistance);
});

test('Zoom out halves the scale, and Reset view restores it', async ({ page }) => {
  await openPlot(page, 'x**2 - 1');
  const initialDistance = await getRootDistance(page);
  await getButton(page, 'Zoom out').tap();
  expect(await getRootDistance(page)).toBeCloseTo(initialDistance / 2, 0);
  await getButton(page, 'Reset view').tap();
  expect(await getRootDistance(page)).toBeCloseTo(initialDistance, 0);
});

test('a tap on a curve shows its coordinates', async ({ page }) => {
  await openPlot(page, 'x + 1 = 3');
  const { x, y } = await selectPoint(page, 'Intersection (2, 3)');
  await page.touchscreen.tap(x - 120, y + 8);
  await expect(page.getByTestId('trace-readout')).toHaveText(/^\(−?[\d.]+, 3\)$/);
});

test('dragging the trace follows the curve and snaps to a marked point', async ({ page }) => {
  await openPlot(page, 'x**2 - 1');
  const end = await selectPoint(page, 'Minimum (0, −1)');
  const start = await selectPoint(page, 'Root (−1, 0)');
  await dragTouch(page, start, { x: end.x + 3, y: start.y });
  await expect(page.getByTestId('trace-readout')).toHaveText('Minimum(0, −1)');
});

test('a slider moves the curve', async ({ page }) => {
  await openPlot(page, 'x - a');
  const track = await getCenter(page.getByRole('slider', { name: 'Value of a' }));
  await dragTouch(page, { x: track.x + 12, y: track.y }, { x: track.x - 20, y: track.y });
  const value = page.getByTestId('slider-value-a');
  await expect(value).toHaveText(/^−/);
  await expect(getPlot(page)).toHaveAccessibleName(`Plot. Root (${await value.innerText()}, 0).`);
});

test('a derivative is evaluated once, and panning makes no engine request', async ({ page }) => {
  await startSession(page, 'Derivative(x**3/3 - x, x)');
  const countEngineMessages = await recordEngineMessages(page);
  await choosePlot(page);
  await expect(getButton(page, 'Root (1, 0)')).toBeVisible();
  const initialPath = await page.getByTestId('plot-curve').getAttribute('d');

  await dragCorner(page, 150);

  await expect(page.getByTestId('plot-curve')).not.toHaveAttribute('d', initialPath!);
  expect(await countEngineMessages()).toBe(1);
});
