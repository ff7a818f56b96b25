import {
  applyTransform,
  enterSource,
  getButton,
  startSession,
} from '../../../test/e2e/support/app';
import { selectKeypadTab } from '../../../test/e2e/support/keypad';
import { chooseLineOption, enterLines, getLine } from '../../../test/e2e/support/page';
import { test } from '../sceneTest';

test('definitions', async ({ page, captureState }) => {
  await startSession(page, 'R(20, 30°)');
  await getButton(page, 'Dismiss the tip').tap();
  await getButton(page, 'Session options').tap();
  await getButton(page, 'Definitions').tap();
  await selectKeypadTab(page, 'Latin letters');
  await captureState('definitions-keypad');

  await enterSource(page, 'g := 9.81');
  await enterLines(page, 'R(v, θ) := (v^2 sin 2θ)/g');
  await getLine(page, 'R of .*degrees.*').tap();
  await applyTransform(page, 'Numeric value');
  await page.getByText('Numeric value', { exact: true }).waitFor();
  await captureState('definitions-page');

  await getButton(page, 'Symbols').tap();
  await captureState('definitions-symbols');

  await getButton(page, 'Close').tap();
  await getLine(page, 'g is defined as 9.81').tap();
  await chooseLineOption(page, 'Correct this line');
  await enterSource(page, 'g := 1.62');
  await getButton(page, 'Recompute').waitFor();
  await captureState('definitions-outdated');

  await getLine(page, 'Numeric value.*').tap();
  await captureState('definitions-outdated-current');
});
