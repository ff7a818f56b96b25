import { test as baseTest } from '@playwright/test';
import { createEmulator, DEFAULT_VARIANT, VARIANTS } from './variants';

/**
 * Saves the current state in every variant, then returns the page to the default one.
 * `restoreState` runs in each variant, for a state that a change of window size ends.
 */
type CaptureState = (stateName: string, restoreState?: () => Promise<void>) => Promise<void>;

export const test = baseTest.extend<{ captureState: CaptureState }>({
  async captureState({ page }, provideFixture) {
    const emulateVariant = await createEmulator(page);
    await emulateVariant(DEFAULT_VARIANT);
    await provideFixture(async (stateName, restoreState) => {
      for (const variant of VARIANTS) {
        await emulateVariant(variant);
        if (restoreState) {
          await restoreState();
          await emulateVariant(variant);
        }
        const path = `screenshots/${variant.name}/${stateName}.png`;
        await page.screenshot({ path, scale: 'css' });
      }
      await emulateVariant(DEFAULT_VARIANT);
    });
  },
});
