import { expect, type Locator, type Page } from '@playwright/test';

/** Screens below the top of the navigation stack stay in the document, hence `visible`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getSourceField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Source', exact: true });
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function expectSource(page: Page, source: string): Promise<void> {
  await expect(getSourceField(page)).toHaveValue(source);
}

export async function expectStepNumber(page: Page, stepNumber: number): Promise<void> {
  const subtitle = page.getByText(new RegExp(`^Step ${stepNumber}( · |$)`));
  await expect(subtitle.filter({ visible: true })).toBeVisible();
}

/** Replaces the text of the source line and commits it with Enter. */
export async function enterSource(page: Page, text: string): Promise<void> {
  // A sheet holds the focus until it has closed.
  await expect(getSheet(page)).toBeHidden();
  await getSourceField(page).fill(text);
  await getSourceField(page).press('Enter');
}

/** Launches the app and opens a new session, with `source` as step 1 if it is given. */
export async function startSession(page: Page, source?: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'New session').tap();
  await expectSource(page, '0');
  if (source !== undefined) await enterSource(page, source);
}

/** Opens a toolbar sheet and taps the operation whose name starts with `label`. */
export async function chooseOperation(page: Page, sheetName: string, label: string): Promise<void> {
  await getButton(page, sheetName).tap();
  await getSheet(page)
    .getByRole('button', { name: new RegExp(`^${label}(…|:|$)`) })
    .tap();
}

export async function applyTransform(page: Page, label: string): Promise<void> {
  await chooseOperation(page, 'Transform', label);
  await expect(getSheet(page)).toBeHidden();
}

/** Opens an operation's form, fills the `fields` by label, and applies it. */
export async function submitOperation(
  page: Page,
  sheetName: string,
  label: string,
  fields: Record<string, string> = {},
): Promise<void> {
  await chooseOperation(page, sheetName, label);
  for (const [name, text] of Object.entries(fields)) {
    await getSheet(page).getByRole('textbox', { name, exact: true }).fill(text);
  }
  await getButton(page, 'Apply').tap();
}

export function getSuggestion(page: Page, label: string): Locator {
  return page.getByTestId('suggestions').getByRole('button', { name: new RegExp(`^${label}:`) });
}
