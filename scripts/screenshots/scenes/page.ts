import type { Page } from '@playwright/test';
import { chooseOperation, getButton, startSession } from '../../../test/e2e/support/app';
import { locateCaret, locatePart, startTouch } from '../../../test/e2e/support/formula';
import {
  chooseLineOption,
  enterLines,
  expectVerdict,
  getCurrentLine,
  saveText,
  tapKeySequence,
} from '../../../test/e2e/support/page';
import { createSeedRecord, openRecord } from '../../../test/e2e/support/seeding';
import { createDraft } from '../../../test/support/sessionFixtures';
import { test } from '../sceneTest';

async function nameProblem(page: Page, problemName: string, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${problemName}`)).tap();
  await getButton(page, 'Add a title').tap();
  await saveText(page, 'Problem title', title);
}

test('homework', async ({ page, captureState }) => {
  const fractions = ['2/3 + 5/8', '16/24 + 15/24', '31/24'];
  const equations = ['3*(x - 2) = x + 8', '3*x - 2 = x + 8'];
  await openRecord(page, createSeedRecord('Homework 4', fractions, equations));
  await getButton(page, 'Dismiss the tip').tap();
  await nameProblem(page, 'Problem 1', 'Simplify');
  await nameProblem(page, 'Problem 2', 'Solve for $x$');
  await expectVerdict(getCurrentLine(page), /^Differs/);
  await getButton(page, 'Next line').tap();
  await tapKeySequence(page, '2x=1');
  await captureState('page-typing');

  await tapKeySequence(page, '0↵x=5✓');
  await expectVerdict(getCurrentLine(page), 'Follows a mistake');
  await captureState('page-mistake');

  await getButton(page, /^Differs/).tap();
  await captureState('page-verdict');

  await getButton(page, 'Show the correction').tap();
  await captureState('page-correction');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Hint').tap();
  await page.getByTestId('walkthrough').waitFor();
  await captureState('page-hint-after-mistake');

  await getButton(page, /^Problem 2/).tap();
  await captureState('page-problem-options');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Session options').tap();
  await captureState('page-session-options');
});

test('a lesson', async ({ page, captureState }) => {
  const operation = { name: 'bothSides', claimsEquivalence: true };
  const lines = [
    'a*x**2 + b*x + c = 0',
    createDraft('x**2 + b/a*x + c/a = 0', {
      label: 'Divide both sides by $a$',
      operation,
      addedConditions: ['a != 0'],
    }),
    createDraft('x**2 + b/a*x = -c/a', { label: 'Move $c/a$ to the right', operation }),
    createDraft('x**2 + b/a*x + (b/(2*a))**2 = -c/a + (b/(2*a))**2', {
      label: 'Add $(b/(2*a))**2$ to both sides',
      operation,
    }),
  ];
  await openRecord(page, createSeedRecord('Quadratics', lines));
  await getButton(page, 'Dismiss the tip').tap();
  await getButton(page, 'Line options').tap();
  await captureState('page-line-options');

  await getButton(page, 'Close').tap();
  await chooseLineOption(page, 'Add a note');
  const note = 'Half the coefficient of $x$, squared, is $b^2/(4a^2)$. It completes the square.';
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await captureState('page-note-dialog');

  await getButton(page, 'Save').tap();
  await expectVerdict(getCurrentLine(page), /^Checked/);
  await captureState('page-lesson');
});

test('a false root', async ({ page, captureState }) => {
  await startSession(page, 'sqrt(x + 2) = x');
  await enterLines(page, 'x + 2 = x^2', 'x^2 - x - 2 = 0');
  await getButton(page, 'Hint').tap();
  await page.getByTestId('walkthrough').waitFor();
  await captureState('page-hint');

  await enterLines(page, 'x = 2 or x = -1');
  await expectVerdict(getCurrentLine(page), /false root/);
  await captureState('page-false-root');
});

test('worked steps', async ({ page, captureState }) => {
  await startSession(page, 'x^2 + 6x + 5 = 0');
  await chooseOperation(page, 'Equation', 'Show steps');
  await page.getByRole('radio', { name: 'Completing the square' }).tap();
  await page.getByRole('radio', { name: 'Completing the square', checked: true }).waitFor();
  await getButton(page, 'Next step').tap();
  await captureState('page-steps');
});

test('a drag', async ({ page, captureState }) => {
  await startSession(page, '2*x + 5 = 3');
  await captureState('page-drag', async () => {
    const target = await locateCaret(page, '2*x + 5 = 3‸');
    const touch = await startTouch(page, await locatePart(page, '2*x + «5» = 3'));
    await touch.moveTo(target);
  });
});
