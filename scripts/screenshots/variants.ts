import type { Page } from '@playwright/test';
import { applyFontScale } from './fontScale';

interface Device {
  readonly viewport: { readonly width: number; readonly height: number };
  readonly insets: { top?: number; bottom?: number; left?: number; right?: number };
  readonly fontScale: number;
}

export interface Variant extends Device {
  readonly name: string;
  readonly colorScheme: 'light' | 'dark';
}

const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

const TABLET: Device = {
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, bottom: 20 },
  fontScale: 1,
};

const DEVICES: Record<string, Device> = {
  phone: PHONE,
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 }, fontScale: 1 },
  landscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
    fontScale: 1,
  },
  tablet: TABLET,
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
  // Android's largest setting, and between iOS's second and third accessibility sizes.
  'large-text': { ...PHONE, fontScale: 2 },
};

/** Layout takes a few frames, and a screen's transitions take up to 250 ms. */
const SETTLE_DURATION_MS = 350;

export const DEFAULT_VARIANT: Variant = { ...PHONE, name: 'phone-light', colorScheme: 'light' };

export const VARIANTS: readonly Variant[] = Object.entries(DEVICES)
  .flatMap(([deviceName, device]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      ...device,
      name: `${deviceName}-${colorScheme}`,
      colorScheme,
    })),
  )
  .filter(({ name }) => new RegExp(process.env.VARIANTS ?? '').test(name));

/** Returns a function that changes the device under the running app, with no reload. */
export async function createEmulator(page: Page): Promise<(variant: Variant) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ viewport, insets, fontScale, colorScheme }) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (await page.evaluate(applyFontScale, fontScale)) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
  };
}
