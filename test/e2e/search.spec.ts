import { expect, test, type Page } from '@playwright/test';
import { expectSource, expectStepNumber, getButton, getSheet, startSession } from './support/app';

async function chooseFunction(page: Page, query: string, name: string): Promise<void> {
  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill(query);
  // The function can also be among the suggestions, whose rows are recycled for the results.
  await expect(getSheet(page).getByText('Suggested', { exact: true })).toBeHidden();
  await getButton(page, new RegExp(`, ${name}:`)).tap();
}

test('acceptance: integrate builds an integral sign while Unevaluated is on', async ({ page }) => {
  await startSession(page, 'x');

  await page.getByRole('switch', { name: 'Unevaluated' }).tap();
  await chooseFunction(page, 'integrate', 'integrate');
  await getButton(page, 'Run').tap();

  await expectSource(page, 'Integral(x, x)');
});

test('acceptance: integrate computes while Unevaluated is off', async ({ page }) => {
  await startSession(page, 'x');

  await chooseFunction(page, 'integrate', 'integrate');
  await getButton(page, 'Run').tap();

  await expectSource(page, 'x**2/2');
});

test('Enter chooses the best match for a common word', async ({ page }) => {
  await startSession(page, 't^3');

  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill('derivative');
  await page.getByRole('searchbox').press('Enter');
  await getButton(page, 'Run').tap();

  await expectSource(page, '3*t**2');
});

test('the form asks for the other arguments', async ({ page }) => {
  await startSession(page, '5');

  await chooseFunction(page, 'choose', 'binomial');
  await getSheet(page).getByRole('textbox', { name: 'k' }).fill('2');
  await getButton(page, 'Run').tap();

  await expectSource(page, '10');
});

test('a refusal stays in the form and adds no step', async ({ page }) => {
  await startSession(page, '2.5');

  await chooseFunction(page, 'isprime', 'isprime');
  await getButton(page, 'Run').tap();

  await expect(getSheet(page).getByText(/isprime needs whole numbers/)).toBeVisible();
  await getButton(page, 'Close').tap();
  await expectStepNumber(page, 1);
});

test('initial conditions are typed as equations', async ({ page }) => {
  await startSession(page, "q'' + q = 0");

  await chooseFunction(page, 'differential equation', 'dsolve');
  await getSheet(page)
    .getByRole('textbox', { name: 'Initial conditions' })
    .fill("q(0) = 1, q'(0) = 0");
  await getButton(page, 'Run').tap();

  await expectSource(page, 'q⟨t⟩ = cos(t)');
});
