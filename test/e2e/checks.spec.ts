import { expect, test, type Page } from '@playwright/test';
import { enterSource, expectSource, getButton, getSheet, startSession } from './support/app';
import { enterLines, expectVerdict, getCurrentLine, getLine, readPage } from './support/page';

async function openDifference(page: Page): Promise<void> {
  await startSession(page, '3x + 6 = 12');
  await enterLines(page, 'x + 3 = 9');
  await getButton(page, /^Differs/).tap();
}

test('a mistake stays marked, and the answer that follows it gets no check mark', async ({
  page,
}) => {
  await startSession(page, '3x + 6 = 12');
  await enterLines(page, 'x + 3 = 9', 'x = 6');
  await expectVerdict(getLine(page, 'x plus 3 equals 9'), /^Differs/);
  await expectVerdict(getCurrentLine(page), 'Follows a mistake');
});

test('a line that recovers from a mistake is checked', async ({ page }) => {
  await startSession(page, '(a + b)^2');
  await enterSource(page, 'a^2 + b^2');
  await expectVerdict(getCurrentLine(page), /^Differs/);
  await enterSource(page, 'a^2 + 2ab + b^2');
  await expectVerdict(getCurrentLine(page), 'Checked');
});

test('an answer that keeps a false root says which', async ({ page }) => {
  await startSession(page, 'sqrt(x + 2) = x');
  await enterLines(page, 'x + 2 = x^2', 'x = 2 or x = -1');
  await expectVerdict(getCurrentLine(page), 'x = −1 is a false root');
});

test('the sheet of a line that differs shows both lines at a point', async ({ page }) => {
  await openDifference(page);
  await expect(getSheet(page).getByLabel(/^With x equals/)).toBeVisible();
});

test('the sheet names a known mistake', async ({ page }) => {
  await startSession(page, '3(x - 2) = x + 8');
  await enterLines(page, '3x - 2 = x + 8');
  await getButton(page, /^Differs/).tap();
  await expect(getSheet(page).getByRole('heading')).toHaveText('Only one term was multiplied');
});

test('the correction is shown only on request', async ({ page }) => {
  await startSession(page, '3(x - 2) = x + 8');
  await enterLines(page, '3x - 2 = x + 8');
  await getButton(page, /^Differs/).tap();
  const correction = getSheet(page).getByRole('img', { name: '3 x minus 6 equals x plus 8' });
  await expect(correction).toBeHidden();
  await getButton(page, 'Show the correction').tap();
  await expect(correction).toBeVisible();
});

test('“I meant to change it” marks the line as changed', async ({ page }) => {
  await openDifference(page);
  await getButton(page, 'I meant to change it').tap();
  await expectVerdict(getCurrentLine(page), 'Changed');
});

test('“Replace the line above” keeps only the new line', async ({ page }) => {
  await openDifference(page);
  await getButton(page, 'Replace the line above').tap();
  await expectSource(page, 'x + 3 = 9');
  await expect.poll(() => readPage(page)).toEqual(['Problem 1', 'x plus 3 equals 9']);
});

test('“It’s a new problem” starts a problem at the line', async ({ page }) => {
  await openDifference(page);
  await getButton(page, 'It’s a new problem').tap();
  await expect
    .poll(() => readPage(page))
    .toEqual(['Problem 1', 'Line 1, 3 x plus 6 equals 12', 'Problem 2', 'x plus 3 equals 9']);
});
