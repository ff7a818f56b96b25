import type { Locator, Page } from '@playwright/test';

export function getKeypad(page: Page): Locator {
  return page.getByTestId('keypad');
}

/** Taps keypad keys by their accessible names. */
export async function tapKeys(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getKeypad(page).getByRole('button', { name, exact: true }).tap();
}

export async function selectKeypadTab(page: Page, title: string): Promise<void> {
  await getKeypad(page).getByRole('tab', { name: title }).tap();
}
