import {
  applyTransform,
  chooseOperation,
  expectSource,
  getButton,
  startSession,
} from '../../../test/e2e/support/app';
import { getKeypad, selectKeypadTab, tapKeys } from '../../../test/e2e/support/keypad';
import { test } from '../sceneTest';

test('the Units page of the keypad', async ({ page, captureState }) => {
  await startSession(page);
  await getButton(page, 'Next line').tap();
  await tapKeys(page, '9', '8');
  await selectKeypadTab(page, 'Units');
  await tapKeys(page, 'Metre');
  await getKeypad(page).getByRole('switch', { name: 'Per' }).tap();
  await tapKeys(page, 'Per second', 'Unit squared');
  await captureState('keypad-units');

  await tapKeys(page, 'More units', 'Physical constants', 'Boltzmann constant');
  await captureState('keypad-constants');
});

test('a result with units, and its conversion', async ({ page, captureState }) => {
  await startSession(page, '470 µF * 10 kΩ * (30 °C - 20 °C) / (2 K) * 72 km/h');
  await applyTransform(page, 'Evaluate');
  await expectSource(page, '0.47⟦km⟧');
  await captureState('units-result');

  await chooseOperation(page, 'Transform', 'Convert to');
  await captureState('sheet-convert');
});
