import { expect, test } from '@playwright/test';
import { expectSource, getButton, getSourceField, startSession } from './support/app';

test('a pasted numbered list becomes separate problems', async ({ page }) => {
  await startSession(page);
  await getSourceField(page).fill('1. Solve 2x = 4\n2. 1/2 ÷ 3/4 (2 marks)\n3. sin 30° + 20%');
  await getButton(page, 'Make 3 problems').tap();
  await expectSource(page, '2*x = 4');
  await expect(page.getByTestId('problem-heading').filter({ visible: true })).toHaveCount(3);
});
