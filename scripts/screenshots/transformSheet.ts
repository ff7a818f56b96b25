import { expect, type Page } from '@playwright/test';
import { getButton, getSheet } from '../../test/e2e/support/app';

/** Opens Transform twice, because it groups only the results that are ready when it opens. */
export async function openTransformWithResults(page: Page): Promise<void> {
  await getButton(page, 'Transform').tap();
  await expect(getSheet(page)).toBeVisible();
  await expect(getSheet(page).locator('[aria-busy="true"]')).toHaveCount(0);
  await getButton(page, 'Close').tap();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'Transform').tap();
}
