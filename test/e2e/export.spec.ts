import { execFileSync } from 'node:child_process';
import { expect, test, type Page } from '@playwright/test';
import { applyTransform, expectSource, getButton, startSession } from './support/app';
import { createSeedRecord, openRecord } from './support/seeding';

async function chooseExport(page: Page, option: string) {
  await getButton(page, 'History').tap();
  await getButton(page, 'Export').tap();
  await getButton(page, option).tap();
}

/** The preview downloads the file that a phone passes to the share sheet. */
async function exportFile(page: Page, option: string) {
  const downloadEvent = page.waitForEvent('download');
  await chooseExport(page, option);
  const download = await downloadEvent;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

const runScript = (filePath: string) =>
  execFileSync('.venv/bin/python', [filePath], { encoding: 'utf8' }).trim();

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('acceptance: the exported script prints the last step', async ({ page }) => {
  await startSession(page, 'x**2 + 2*x + 1');
  await applyTransform(page, 'Factor');
  await expectSource(page, '(x + 1)**2');

  const filePath = await exportFile(page, 'Script (.py)');

  expect(runScript(filePath)).toBe('(x + 1)**2');
});

test('a script runs when its title is a module that SymPy imports', async ({ page }) => {
  await openRecord(page, createSeedRecord('fractions', ['1/3 + 1/6', '1/2']));

  const filePath = await exportFile(page, 'Script (.py)');

  expect(runScript(filePath)).toBe('1/2');
});

test('the exported web page opens offline with its title as text', async ({ page, context }) => {
  const title = '</title><b>"Roots" & more';
  await openRecord(page, createSeedRecord(title, ['x + x', '2*x']));
  const filePath = await exportFile(page, 'Web page (.html)');
  await context.setOffline(true);

  await page.goto(`file://${filePath}`);

  await expect(page).toHaveTitle(title);
  await expect(page.getByRole('img').last()).toBeVisible();
});

test('the web page shows the colours of changes only in its view of them', async ({ page }) => {
  await openRecord(page, createSeedRecord('Sums', ['x + y = 1', 'x + z = 1']));
  await page.goto(`file://${await exportFile(page, 'Web page (.html)')}`);
  const addedPart = page.locator('g.added').last();
  await expect(addedPart).toHaveCSS('color', 'rgb(23, 24, 28)');

  await page.getByText('Changes').tap();

  await expect(addedPart).toHaveCSS('color', 'rgb(15, 112, 56)');
  await expect(page.locator('g.removed')).toBeVisible();
});

test('the PDF lines up the equals signs of a problem', async ({ page }) => {
  await openRecord(page, createSeedRecord('Linear', ['3*(x - 2) = 9', '3*x - 6 = 9', 'x = 5']));

  await chooseExport(page, 'PDF');

  // The preview prints from a frame. Each line ends in its sign and one digit.
  const formulas = page.frameLocator('iframe[title="Linear-steps.pdf"]').locator('.formula svg');
  await expect(formulas).toHaveCount(3);
  const positions = await formulas.evaluateAll((elements) =>
    elements.map((svg) => [...svg.querySelectorAll('use')].at(-2)!.getBoundingClientRect().x),
  );
  expect(Math.max(...positions) - Math.min(...positions)).toBeLessThan(0.5);
});

test('the current formula is copied as LaTeX', async ({ page }) => {
  await openRecord(page, createSeedRecord('Halves', ['a/b']));

  await chooseExport(page, 'Copy the current formula');

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('\\frac{a}{b}');
});

test('all steps are copied as LaTeX', async ({ page }) => {
  await openRecord(page, createSeedRecord('Halves', ['a/b', 'sqrt(c)']));

  await chooseExport(page, 'Copy all steps');

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await readClipboard(page)).toMatch(/\\frac\{a\}\{b\}[^]*\\sqrt\{c\}/);
});

test('the current formula is copied as a NumPy function', async ({ page }) => {
  await startSession(page, 'y = a sin x');

  await chooseExport(page, 'Copy as NumPy');

  await expect(page.getByText('Copied as a NumPy function')).toBeVisible();
  expect(await readClipboard(page)).toContain('def y(a, x):\n    return a*numpy.sin(x)');
});
