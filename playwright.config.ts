import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_OPTIONS } from './test/e2e/support/browser';

const EXPORT_PORT = 8099;

/** Set `PREVIEW_URL` to test a running preview instead of the export in `dev/dist`. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : { command: `tsx scripts/servePreview.ts ${EXPORT_PORT}`, port: EXPORT_PORT },
});
