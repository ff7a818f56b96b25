import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-quic'],
} satisfies LaunchOptions;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;
