import { getButton } from '../../../test/e2e/support/app';
import { openPlot } from '../../../test/e2e/support/plot';
import { test } from '../sceneTest';

test('a plot with a slider and a traced point', async ({ page, captureState }) => {
  await openPlot(page, 'x^2 = a x + 2');
  await getButton(page, /^Intersection \(2/).tap();
  await captureState('plot');
});
