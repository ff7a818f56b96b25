import { expect, type Locator, type Page } from '@playwright/test';
import { getBoxCenter, type Point } from '../../../src/utils/geometry';
import { chooseOperation, getSheet, startSession } from './app';
import { getStableBox } from './formula';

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

export async function getCenter(locator: Locator): Promise<Point> {
  return getBoxCenter(await getStableBox(locator));
}
