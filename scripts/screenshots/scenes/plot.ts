import { getButton, startSession } from '../../../test/e2e/support/app';
import { choosePlot, openPlot } from '../../../test/e2e/support/plot';
import { test } from '../sceneTest';

test('a plot with a slider and a traced point', async ({ page, captureState }) => {
  await openPlot(page, 'x^2 = a x + 2');
  await getButton(page, /^Intersection \(2/).tap();
  await captureState('plot');
});

test('a plot with several curves and sliders', async ({ page, captureState }) => {
  await openPlot(page, '[a sin(b x + theta), cos(x), x^2/4 - 1]');
  await captureState('plot-overflow');
});

test('a region of the plane', async ({ page, captureState }) => {
  await openPlot(page, 'x^2 + y^2 <= 9, 2x + 3y < 6');
  await captureState('plot-region');
});

test('a curve with a hole', async ({ page, captureState }) => {
  await openPlot(page, '(x^2 - 1)/(x - 1)');
  await captureState('plot-hole');
});

test('a formula that cannot be plotted', async ({ page, captureState }) => {
  await startSession(page, 'besselj(0, x)');
  await choosePlot(page);
  await page.getByText('Can’t plot this').waitFor();
  await captureState('plot-refused');
});
