import { expect, test } from '@playwright/test';
import {
  chooseOperation,
  expectSource,
  expectStepNumber,
  getButton,
  startSession,
} from './support/app';

test('adds the steps of a quadratic equation to the history', async ({ page }) => {
  await startSession(page, 'x^2 + 6x + 5 = 0');
  await chooseOperation(page, 'Equation', 'Show steps');
  await expectSource(page, 'x = -1 or x = -5');
  await expectStepNumber(page, 4);
  await getButton(page, 'Read the steps').tap();
  await expect(page.getByText('Factor the left side')).toBeVisible();
});

test('integrates by parts', async ({ page }) => {
  await startSession(page, 'Integral(x e^x, x)');
  await chooseOperation(page, 'Integral', 'Show steps');
  await expectSource(page, 'x*e**x - e**x + C');
  await getButton(page, 'Undo').tap();
  await expectSource(page, 'x*e**x - e**x');
});

test('offers the result if there are no steps', async ({ page }) => {
  await startSession(page, 'Integral(sqrt(sin(x)), (x, 0, pi/2))');
  await chooseOperation(page, 'Integral', 'Show steps');
  await expect(page.getByText('No step-by-step method was found for this')).toBeVisible();
  await getButton(page, 'Show the answer').tap();
  await expectSource(page, 'sqrt(pi)*gamma(3/4)/(2*gamma(5/4))');
});
