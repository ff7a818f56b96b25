import { expect, test } from '@playwright/test';
import {
  applyTransform,
  chooseOperation,
  expectSource,
  expectStepNumber,
  getButton,
  getSheet,
  getSuggestion,
  startSession,
  submitOperation,
} from './support/app';
import { selectFormulaPart } from './support/formula';

test('acceptance: Integrate builds an integral sign while Unevaluated is on', async ({ page }) => {
  await startSession(page, 'x');

  await page.getByRole('switch', { name: 'Unevaluated' }).tap();
  await submitOperation(page, 'Transform', 'Integrate');

  await expectSource(page, 'Integral(x, x)');
});

test('acceptance: Integrate computes while Unevaluated is off', async ({ page }) => {
  await startSession(page, 'x');

  await submitOperation(page, 'Transform', 'Integrate');

  await expectSource(page, 'x**2/2');
});

test('the Transform sheet previews each result', async ({ page }) => {
  await startSession(page, '(3x+5)/(x^2+4x+3)');

  await getButton(page, 'Transform').tap();

  await expect(
    getSheet(page).getByRole('button', { name: /^Partial fractions: .*x plus 3/ }),
  ).toBeVisible();
});

test('a transform of the selection leaves the rest as written', async ({ page }) => {
  await startSession(page, 'x**2 + 6*x + 9 = -5 + 9');
  await selectFormulaPart(page, '«x**2 + 6*x + 9» = -5 + 9');

  await getSuggestion(page, 'Factor').tap();

  await expectSource(page, '(x + 3)**2 = -5 + 9');
});

test('a refusal shows a banner and adds no step', async ({ page }) => {
  await startSession(page, '[[1,2],[2,4]]');

  await chooseOperation(page, 'Matrix', 'Inverse');

  await expect(page.getByRole('alert')).toContainText('its determinant is 0');
  await expectStepNumber(page, 1);
});

test('an invalid parameter keeps the form open with its text', async ({ page }) => {
  await startSession(page, 'x = 1');

  await submitOperation(page, 'Equation', 'Add to both sides', { Add: '2 +* 3' });

  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  await expect(getSheet(page).getByRole('textbox')).toHaveValue('2 +* 3');
});

test('complex solutions are one tap away from "no real solution"', async ({ page }) => {
  await startSession(page, 'x^2 + 1 = 0');
  await submitOperation(page, 'Transform', 'Solve');
  await expectSource(page, 'EmptySet');

  await getButton(page, /complex/).tap();

  await expectSource(page, 'x = -i or x = i');
  await expectStepNumber(page, 2);
});

test('Isolate solves for a compound term', async ({ page }) => {
  await startSession(page, '2*sin(x) + 1 = y');
  await selectFormulaPart(page, '2*«sin(x)» + 1 = y');

  await getButton(page, 'Isolate').tap();

  await expectSource(page, 'sin(x) = (y - 1)/2');
});

test('a cancelled factor becomes a visible condition', async ({ page }) => {
  await startSession(page, '(x^2-1)/(x-1)');

  await applyTransform(page, 'Simplify');

  await expect(getButton(page, /^Remove the condition x/)).toBeVisible();
});

test('Substitute takes several values, typed on the keypad', async ({ page }) => {
  await startSession(page, 'v = u + a*t');
  await chooseOperation(page, 'Transform', 'Substitute');

  await page.getByRole('button', { name: '3', exact: true }).tap();
  await getSheet(page).getByRole('textbox', { name: 'With', exact: true }).nth(1).fill('5');
  await getButton(page, 'Apply').tap();

  await expectSource(page, 'v = 5 + 3*a');
});

test('the principal root is one tap away from the real one', async ({ page }) => {
  await startSession(page, 'x^(2/3) = 4');
  await submitOperation(page, 'Transform', 'Solve');
  await expectSource(page, 'x = -8 or x = 8');

  await getButton(page, 'Use principal roots').tap();

  await expectSource(page, 'x = 8');
  await expect(page.getByText('Solve for x, with principal roots').first()).toBeVisible();
});

test('a form offers the numeric value of an equation with no closed form', async ({ page }) => {
  await startSession(page, 'cos(x) = x');
  await submitOperation(page, 'Transform', 'Solve');

  await getButton(page, 'Numeric value').tap();

  await expectSource(page, 'x = Approx("0.739085133215161", 6)');
});

test('a double tap on Apply adds one step, and presses nothing behind the sheet', async ({
  page,
}) => {
  await startSession(page, 'x - 3 = 1');
  await chooseOperation(page, 'Equation', 'Add to both sides');

  await getButton(page, 'Apply').dblclick({ delay: 60 });

  await expectSource(page, 'x - 3 + 3 = 1 + 3');
  await expect(getSheet(page)).toBeHidden();
  await expectStepNumber(page, 2);
});

test('the keypad leaves the active field in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startSession(page, 's = u*t + a*t^2/2');
  await chooseOperation(page, 'Transform', 'Substitute');
  const field = getSheet(page).getByRole('textbox', { name: 'With', exact: true }).nth(2);

  await field.fill('3/2');

  await expect(field).toBeInViewport({ ratio: 0.9 });
});
