import { expect, type Locator, type Page } from '@playwright/test';
import { enterSource, getButton, getSheet } from './app';
import { tapKeys } from './keypad';

const KEY_NAMES: Readonly<Record<string, string>> = {
  '+': 'Plus',
  '-': 'Minus',
  '=': 'Equals sign',
  '/': 'Fraction',
  '(': 'Open bracket',
  ')': 'Close bracket',
  '²': 'Squared',
  '→': 'Move right',
  '⌫': 'Backspace',
  '↵': 'Next line',
  '✓': 'Done',
};

/** Taps one keypad key for each character of `keys`, such as `2x=14↵`. */
export async function tapKeySequence(page: Page, keys: string): Promise<void> {
  await tapKeys(page, ...[...keys].map((key) => KEY_NAMES[key] ?? key));
}

/** A line that is not current, by the start of its spoken formula. */
export function getLine(page: Page, spokenFormula: string): Locator {
  const name = new RegExp(`^Line \\d+, (.*, )?(equals )?${spokenFormula}(,|$)`);
  return page.getByTestId('line').and(page.getByRole('button', { name })).filter({ visible: true });
}

export function getCurrentLine(page: Page): Locator {
  return page.getByTestId('line').filter({ has: page.getByTestId('canvas'), visible: true });
}

export async function expectVerdict(line: Locator, name: string | RegExp): Promise<void> {
  await expect(line.getByTestId('verdict')).toHaveAccessibleName(name);
}

/** The accessible names of the mounted headings and lines, from the top of the page down. */
export async function readPage(page: Page): Promise<string[]> {
  const rows = page.getByTestId(/^(line|problem-heading)$/).filter({ visible: true });
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => (row.querySelector('[data-testid="formula"]') ?? row).ariaLabel ?? ''),
  );
}

/** Writes each of `lines` in the source field after Next line. */
export async function enterLines(page: Page, ...lines: string[]): Promise<void> {
  for (const line of lines) {
    await getButton(page, 'Next line').tap();
    await enterSource(page, line);
  }
}

export async function chooseLineOption(page: Page, name: string): Promise<void> {
  await getButton(page, 'Line options').tap();
  await getButton(page, name).tap();
}

/** Fills and saves the dialog for a note, a label or a problem's title. */
export async function saveText(page: Page, fieldName: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldName, exact: true }).fill(text);
  await getButton(page, 'Save').tap();
  await expect(getSheet(page)).toBeHidden();
}
