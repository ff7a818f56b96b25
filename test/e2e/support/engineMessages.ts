import { expect, type Page } from '@playwright/test';

const ENGINE_IDLE_MS = 3000;

/**
 * Waits until the Editor's background work has ended. Returns a function that counts the messages
 * sent to the engine's page since then.
 */
export async function recordEngineMessages(page: Page): Promise<() => Promise<number>> {
  await expect(page.getByTestId('suggestions').getByRole('button').first()).toBeVisible();
  const engineFrame = page.frames()[1]!;
  await engineFrame.evaluate(`{
    globalThis.messageTimes = [performance.now()];
    addEventListener('message', () => messageTimes.push(performance.now()));
  }`);
  const countMessages = () => engineFrame.evaluate<number>('messageTimes.length');
  const getIdleTime = () => engineFrame.evaluate<number>('performance.now() - messageTimes.at(-1)');
  await expect.poll(getIdleTime).toBeGreaterThan(ENGINE_IDLE_MS);
  const initialCount = await countMessages();
  return async () => (await countMessages()) - initialCount;
}
