import { expect, test, type Locator, type Page } from '@playwright/test';
import {
  chooseOperation,
  expectSource,
  expectStepNumber,
  getButton,
  getSuggestion,
  startSession,
} from './support/app';
import { enterLines, expectVerdict, getCurrentLine, tapKeySequence } from './support/page';

function getCard(page: Page): Locator {
  return page.getByTestId('walkthrough');
}

test.describe('Show steps', () => {
  test('reveals one step at a time, and then the rest', async ({ page }) => {
    await startSession(page, '3(x - 2) = x + 8');
    await chooseOperation(page, 'Equation', 'Show steps');
    await expectSource(page, '3*x - 6 = x + 8');
    await getButton(page, 'Next step').tap();
    await expectStepNumber(page, 3);
    await getButton(page, 'Show all steps').tap();
    await expectSource(page, 'x = 7');
    await expect(getCard(page)).toBeHidden();
  });

  test('replaces the steps of a quadratic with those of another method', async ({ page }) => {
    await startSession(page, 'x^2 + 6x + 5 = 0');
    await chooseOperation(page, 'Equation', 'Show steps');
    await expect(getCurrentLine(page).getByLabel(/^Factor the left side/)).toBeVisible();
    await page.getByRole('radio', { name: 'Completing the square' }).tap();
    await expectSource(page, 'x**2 + 6*x = -5');
    await expectStepNumber(page, 2);
  });

  test('integrates by parts', async ({ page }) => {
    await startSession(page, 'Integral(x e^x, x)');
    await chooseOperation(page, 'Integral', 'Show steps');
    await expectSource(page, 'x*e**x - Integral(e**x, x)');
  });

  test('offers the result if there are no steps', async ({ page }) => {
    await startSession(page, 'Integral(sqrt(sin(x)), (x, 0, pi/2))');
    await chooseOperation(page, 'Integral', 'Show steps');
    await expect(page.getByText('No step-by-step method was found for this')).toBeVisible();
    await getButton(page, 'Show the answer').tap();
    await expectSource(page, 'sqrt(pi)*gamma(3/4)/(2*gamma(5/4))');
  });
});

test.describe('a hint', () => {
  test('says what to do without changing the page, and then shows that step', async ({ page }) => {
    await startSession(page, '3(x - 2) = x + 8');
    await getButton(page, 'Hint').tap();
    await expect(getCard(page)).toContainText(/Expand|Multiply/);
    await expectStepNumber(page, 1);
    await getButton(page, 'Show this step').tap();
    await expectSource(page, '3*x - 6 = x + 8');
    await expect(getCard(page)).toBeHidden();
  });

  test('starts from the last correct line', async ({ page }) => {
    await startSession(page, '3(x - 2) = x + 8');
    await enterLines(page, '3x - 2 = x + 8', '2x = 10');
    await getButton(page, 'Hint').tap();
    await expect(getCard(page)).toContainText('From your last correct line');
    await getButton(page, 'Show this step').tap();
    await expectSource(page, '3*x - 6 = x + 8');
    await expectVerdict(getCurrentLine(page), 'Checked');
  });

  test('stays in view while the student writes the step', async ({ page }) => {
    await startSession(page, 'x^2 - x - 2 = 0');
    await getButton(page, 'Hint').tap();
    await expect(getCard(page)).toContainText('Factor the left side');
    await getButton(page, 'Next line').tap();
    await tapKeySequence(page, '(x-2)');
    await expect(getCurrentLine(page)).toContainText('Factor the left side');
  });
});

test('Practice hides the answer until the student has solved the problem', async ({ page }) => {
  await startSession(page, '2x + 6 = 20');
  await getSuggestion(page, 'Solve for x').waitFor();
  await getButton(page, 'Session options').tap();
  await page.getByRole('switch', { name: 'Practice' }).tap();
  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Show suggestions')).toBeVisible();
  await expect(getSuggestion(page, 'Solve for x')).toBeHidden();
  await enterLines(page, '2x = 14', 'x = 7');
  await expect(getButton(page, 'Problem 1, solved')).toBeVisible();
});
