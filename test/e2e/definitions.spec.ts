import { expect, test } from '@playwright/test';
import {
  applyTransform,
  enterSource,
  expectSource,
  getButton,
  getSheet,
  startSession,
} from './support/app';
import { selectKeypadTab, tapKeys } from './support/keypad';
import { chooseLineOption, enterLines, getLine, tapKeySequence } from './support/page';

test('a function from the Definitions section is evaluated in a problem', async ({ page }) => {
  await startSession(page, '1');
  await getButton(page, 'Session options').tap();
  await getButton(page, 'Definitions').tap();
  await selectKeypadTab(page, 'Latin letters');
  await tapKeys(page, 'p');
  await selectKeypadTab(page, 'Numbers');
  await tapKeySequence(page, '(x)');
  await selectKeypadTab(page, 'Latin letters');
  await tapKeys(page, 'Is defined as');
  await selectKeypadTab(page, 'Numbers');
  await tapKeySequence(page, 'x²+3x✓');
  await getButton(page, 'New problem').tap();
  await enterSource(page, 'p(2)');

  await applyTransform(page, 'Evaluate');

  await expectSource(page, '10');
});

test('a result from an old definition is recomputed', async ({ page }) => {
  await startSession(page, 'a = 2');
  await chooseLineOption(page, 'Use as a definition');
  await enterLines(page, '5a');
  await applyTransform(page, 'Evaluate');
  await expectSource(page, '10');
  await getLine(page, 'a is defined as 2').tap();
  await chooseLineOption(page, 'Correct this line');
  await enterSource(page, 'a := 3');

  await getButton(page, 'Recompute').tap();

  await expectSource(page, '15');
});

test('Symbols lists the definitions, and inserts a call', async ({ page }) => {
  await startSession(page, 'R(t) := 2t');
  await enterLines(page, '3');
  await getButton(page, 'Symbols').tap();
  await expect(getSheet(page).getByLabel('R of t is defined as 2 t')).toBeVisible();

  await getButton(page, 'Insert R').tap();
  await tapKeySequence(page, '4✓');

  await expectSource(page, '3*Function("R")(4)');
});

test('a circular definition is refused with its cause', async ({ page }) => {
  await startSession(page, 'a := b + 1');

  await enterLines(page, 'b := 2a');

  await expect(page.getByRole('alert').first()).toContainText('b needs a, which is defined with b');
});
