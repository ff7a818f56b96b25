import { expect, test, type Page } from '@playwright/test';
import {
  applyTransform,
  chooseOperation,
  enterSource,
  expectSource,
  getButton,
  getSheet,
  getSourceField,
  startSession,
  submitOperation,
} from './support/app';
import { getKeypad, selectKeypadTab, tapKeys } from './support/keypad';
import { enterLines, expectVerdict, getCurrentLine, tapKeySequence } from './support/page';

async function tapUnit(page: Page, numeratorName: string, denominatorName: string): Promise<void> {
  await selectKeypadTab(page, 'Units');
  await tapKeys(page, numeratorName);
  await getKeypad(page).getByRole('switch', { name: 'Per' }).tap();
  await tapKeys(page, `Per ${denominatorName}`);
}

test('a speed from the keypad is converted by touch', async ({ page }) => {
  await startSession(page);
  await getButton(page, 'Next line').tap();
  await tapKeySequence(page, '72');
  await tapUnit(page, 'Kilometre', 'hour');
  await tapKeySequence(page, '✓');

  await chooseOperation(page, 'Transform', 'Convert to');
  await getSheet(page).getByRole('button', { name: 'm/s', exact: true }).tap();
  await getButton(page, 'Apply').tap();

  await expectSource(page, '20⟦m/s⟧');
});

test('a line with another dimension is flagged', async ({ page }) => {
  await startSession(page, '72 km/h');

  await enterLines(page, '20 m');

  await expectVerdict(getCurrentLine(page), /Differs/);
});

test('a projectile’s range is defined, evaluated and converted to feet', async ({ page }) => {
  await startSession(page, '1');
  await getButton(page, 'Session options').tap();
  await getButton(page, 'Definitions').tap();
  await enterSource(page, 'g := 9.81 m/s^2');
  await enterLines(page, 'R(v, θ) := v^2 sin(2θ)/g');
  await getButton(page, 'New problem').tap();
  await enterSource(page, 'R(72 km/h, 30°)');

  await applyTransform(page, 'Numeric value');
  await expect(getSourceField(page)).toHaveValue(/^Approx\("35\.3119\d+", 6\)⟦m⟧$/);
  await submitOperation(page, 'Transform', 'Convert to', { Unit: 'ft' });

  await expect(getSourceField(page)).toHaveValue(/^Approx\("115\.852\d+", 6\)⟦ft⟧$/);
});
