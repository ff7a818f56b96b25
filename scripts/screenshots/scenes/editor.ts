import { expect } from '@playwright/test';
import {
  enterSource,
  getButton,
  getSheet,
  getSourceField,
  getSuggestion,
  startSession,
} from '../../../test/e2e/support/app';
import { selectFormulaPart, tapOperator } from '../../../test/e2e/support/formula';
import { selectKeypadTab } from '../../../test/e2e/support/keypad';
import { expectVerdict, getCurrentLine } from '../../../test/e2e/support/page';
import { openRecord } from '../../../test/e2e/support/seeding';
import { createHomeworkRecord, createOverflowRecord } from '../records';
import { test } from '../sceneTest';

const KEYPAD_TABS = {
  functions: 'f(x)',
  calculus: 'Calculus',
  matrix: 'Matrix',
  latin: 'xyz',
  greek: 'αβγ',
  system: 'abc',
};

test('the keypad', async ({ page, captureState }) => {
  await startSession(page);
  await captureState('keypad-numbers');
  for (const [name, title] of Object.entries(KEYPAD_TABS)) {
    await selectKeypadTab(page, title);
    await captureState(`keypad-${name}`);
  }
});

test('the source line', async ({ page, captureState }) => {
  await startSession(page, '(3x + 5)/(x^2 + 4x + 3)');
  await captureState('editor-tip');

  await page.getByRole('switch', { name: 'Unevaluated' }).tap();
  await captureState('editor-unevaluated');

  await page.getByRole('switch', { name: 'Unevaluated' }).tap();
  await getSourceField(page).fill('1/2x + 1');
  await page.getByTestId('reading-hint').waitFor();
  await captureState('editor-hint');

  await enterSource(
    page,
    '(3x + 5)/(x^2 + 4x + 3) + (2x - 1)/(x^2 - 9) + sqrt(x^2 + 1) + */ sin(x) - cos(2x) + ln(x + 4)',
  );
  await getButton(page, 'Discard').waitFor();
  await captureState('editor-parse-error');
});

test('touch editing', async ({ page, captureState }) => {
  await openRecord(page, { ...createHomeworkRecord(), currentIndex: 3 });
  await getButton(page, 'Dismiss the tip').tap();
  await expectVerdict(getCurrentLine(page), 'Checked');
  await captureState('editor-step');

  await selectFormulaPart(page, '«x**2 + 6*x + 9» = -5 + 9');
  await getSuggestion(page, 'Factor').waitFor();
  await captureState('editor-selection');

  async function openOperatorPopover(): Promise<void> {
    await page.keyboard.press('Escape');
    await expect(getSheet(page)).toBeHidden();
    await tapOperator(page, 'x**2 + 6*x + 9 = -5 ‹+› 9');
  }
  await captureState('editor-operator', openOperatorPopover);

  await openOperatorPopover();
  await getButton(page, 'Multiply').tap();
  await getButton(page, 'Correct this line').waitFor();
  await captureState('editor-earlier-line');
});

test('content that does not fit', async ({ page, captureState }) => {
  await openRecord(page, createOverflowRecord());
  await getButton(page, 'Dismiss the tip').tap();
  await captureState('editor-overflow');

  await getButton(page, 'History').tap();
  await captureState('history-overflow');

  await getButton(page, 'Back').tap();
  await getButton(page, 'New problem').tap();
  await enterSource(page, 'Matrix([[1, 2, 3], [4, 5, 6], [7, 8, 10]])');
  await selectFormulaPart(page, 'Matrix([[1, 2, 3], [4, «5», 6], [7, 8, 10]])');
  await captureState('editor-matrix');
});
