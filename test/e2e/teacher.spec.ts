import { expect, test } from '@playwright/test';
import {
  applyTransform,
  chooseOperation,
  expectSource,
  getSheet,
  getSuggestion,
  startSession,
  submitOperation,
} from './support/app';
import { expectVerdict, getCurrentLine } from './support/page';

test('completing the square takes three taps, and each line is checked', async ({ page }) => {
  await startSession(page, 'x^2 + 6x + 5 = 0');

  for (const [label, expectedSource] of [
    ['Add 4 to both sides', 'x**2 + 6*x + 5 + 4 = 0 + 4'],
    ['Simplify', 'x**2 + 6*x + 9 = 4'],
    ['Factor', '(x + 3)**2 = 4'],
  ] as const) {
    await getSuggestion(page, label).tap();
    await expectSource(page, expectedSource);
    await expectVerdict(getCurrentLine(page), 'Checked');
  }
});

test('the quadratic formula is derived with ± and no typing', async ({ page }) => {
  const applyForm = async (label: string) => {
    await submitOperation(page, 'Equation', label);
    await expect(getSheet(page)).toBeHidden();
  };
  await startSession(page, 'ax^2 + bx + c = 0');

  await applyForm('Divide both sides');
  await applyTransform(page, 'Expand');
  await expectSource(page, 'x**2 + b*x/a + c/a = 0');
  await applyForm('Subtract from both sides');
  await applyTransform(page, 'Expand');
  await expectSource(page, 'x**2 + b*x/a = -c/a');
  await applyForm('Add to both sides');
  await applyTransform(page, 'Complete the square');
  await expectSource(page, '(x + b/(2*a))**2 = -c/a + (b/(2*a))**2');
  await chooseOperation(page, 'Equation', 'Square root of both sides');
  await expectSource(page, 'x + b/(2*a) = ±sqrt(-c/a + (b/(2*a))**2)');
  await applyTransform(page, 'Simplify the root');
  await expectSource(page, 'x + b/(2*a) = ±sqrt(b**2 - 4*a*c)/(2*a)');
  await applyForm('Solve');

  await expectSource(page, 'x = (-b ± sqrt(b**2 - 4*a*c))/(2*a)');
});
