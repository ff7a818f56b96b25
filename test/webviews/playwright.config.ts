import { defineConfig } from '@playwright/test';
import { WEBKIT_DRIVER_PORT } from './browsers';

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: {
    command: `WebKitWebDriver --host=127.0.0.1 --port=${WEBKIT_DRIVER_PORT}`,
    port: WEBKIT_DRIVER_PORT,
  },
});
