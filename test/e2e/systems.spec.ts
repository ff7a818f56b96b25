import { expect, test, type Page } from '@playwright/test';
import { expectSource, startSession, submitOperation } from './support/app';
import { enterLines, expectVerdict, getCurrentLine } from './support/page';

async function expectCheckedLine(page: Page, label: string, source: string): Promise<void> {
  await expectSource(page, source);
  await expect(getCurrentLine(page)).toContainText(label);
  await expectVerdict(getCurrentLine(page), /^Checked/);
}

test('a 2×2 system is solved by elimination, with each line checked', async ({ page }) => {
  await startSession(page, 'x + 2y = 5, 3x + 7y = 17');
  await submitOperation(page, 'Equation', 'Add or subtract equations');
  await expectCheckedLine(page, 'Equation 2 − 3 × equation 1', 'x + 2*y = 5, y = 2');

  await submitOperation(page, 'Equation', 'Add or subtract equations');
  await expectCheckedLine(page, 'Equation 1 − 2 × equation 2', 'x = 1, y = 2');
  await expect(page.getByText('Solved', { exact: true })).toBeVisible();
});

test('a 3×3 system is solved by row operations, with each line checked', async ({ page }) => {
  await startSession(page, '[[0, 2, 2, 10], [1, 1, 0, 3], [3, 3, 1, 12]]');
  const addMultiple = 'Add a multiple of a row';
  const steps = [
    ['Add an augmented bar', 'Add an augmented bar', '[0, 2, 2, 10], [1, 1, 0, 3], [3, 3, 1, 12]'],
    ['Swap rows', 'R₁ ↔ R₂', '[1, 1, 0, 3], [0, 2, 2, 10], [3, 3, 1, 12]'],
    [addMultiple, 'R₃ − 3R₁', '[1, 1, 0, 3], [0, 2, 2, 10], [0, 0, 1, 3]'],
    ['Multiply a row', '(1/2)R₂', '[1, 1, 0, 3], [0, 1, 1, 5], [0, 0, 1, 3]'],
    [addMultiple, 'R₂ − R₃', '[1, 1, 0, 3], [0, 1, 0, 2], [0, 0, 1, 3]'],
    [addMultiple, 'R₁ − R₂', '[1, 0, 0, 1], [0, 1, 0, 2], [0, 0, 1, 3]'],
  ] as const;
  for (const [operation, label, rows] of steps) {
    await submitOperation(page, 'Matrix', operation);
    await expectCheckedLine(page, label, `Matrix([${rows}], bar=3)`);
  }
  await expect(page.getByText('Solved', { exact: true })).toBeVisible();
});

test('a slip in a typed row operation is flagged', async ({ page }) => {
  await startSession(page, 'Matrix([[1, 2, 5], [3, 1, 5]], bar=2)');
  await enterLines(page, '[[1, 2, 5], [0, -5, 10]]');
  await expectVerdict(getCurrentLine(page), /^Differs/);
});

test('a value is substituted back into an earlier line', async ({ page }) => {
  await startSession(page, 'x + 2y = 5, 3x + 7y = 17');
  await enterLines(page, 'y = 2');
  await expectVerdict(getCurrentLine(page), 'Follows from the system');
  await submitOperation(page, 'Equation', 'Substitute with an earlier line');
  await expectSource(page, 'x + 2*2 = 5');
  await expectVerdict(getCurrentLine(page), 'Follows from the system');
});
