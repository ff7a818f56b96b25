/**
 * Usage: npm run screenshots -- [scene file] [--grep title]. Writes
 * screenshots/<variant>/<state>.png from the export in dev/dist, or from PREVIEW_URL.
 * VARIANTS is a regular expression that selects variants by name, such as `landscape|phone-dark`.
 */
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export default defineConfig({
  ...endToEndConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: path.join(PROJECT_ROOT, 'test-results/screenshots'),
  workers: 1,
  timeout: 600_000,
  webServer: endToEndConfig.webServer && { ...endToEndConfig.webServer, cwd: PROJECT_ROOT },
});
