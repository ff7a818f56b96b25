import { expect, type Locator, type Page } from '@playwright/test';
import { chooseOperation, getSheet, startSession } from './app';

export function getPlot(page: Page): Locator {
  return page.getByTestId('plot');
}

export async function choosePlot(page: Page): Promise<void> {
  await chooseOperation(page, 'Transform', 'Plot');
  await expect(getSheet(page)).toBeHidden();
}

export async function openPlot(page: Page, source: string): Promise<void> {
  await startSession(page, source);
  await choosePlot(page);
  await expect(getPlot(page)).toBeVisible();
}
