import type { Locator, Page } from '@playwright/test';
import { getCenter } from './formula';

export function getKeypad(page: Page): Locator {
  return page.getByTestId('keypad');
}

/** Taps keypad keys by their accessible names. */
export async function tapKeys(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getKeypad(page).getByRole('button', { name, exact: true }).tap();
}

/** Gives each key its own touch. The first occurrence of a name starts it, and the next ends it. */
export async function toggleKeyTouches(page: Page, ...names: string[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const heldNames = new Set<string>();
  for (const name of names) {
    const center = await getCenter(getKeypad(page).getByRole('button', { name, exact: true }));
    const isRelease = heldNames.delete(name);
    if (!isRelease) heldNames.add(name);
    await session.send('Input.dispatchTouchEvent', {
      type: isRelease ? 'touchEnd' : 'touchStart',
      touchPoints: [{ ...center, id: names.indexOf(name) }],
    });
  }
  await session.detach();
}

export async function selectKeypadTab(page: Page, title: string): Promise<void> {
  await getKeypad(page).getByRole('tab', { name: title }).tap();
}
