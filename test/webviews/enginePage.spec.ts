import { mkdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  createFactorRequest,
  createLongRunningRequest,
  FACTOR_RESPONSE,
} from '../support/engineRequests';
import { type EnginePage, openEnginePage } from '../support/pageEngine';
import { type Browser, launchChromium, launchWebKit } from './browsers';

const WEB_VIEWS = [
  { name: 'Chromium, as on Android', launch: launchChromium, messageTarget: 'document' },
  { name: 'WebKitGTK, as on iOS', launch: launchWebKit, messageTarget: 'window' },
] as const;

async function expectFactorToWork(page: EnginePage) {
  await page.run(createFactorRequest());
  expect(await page.readEvent()).toMatchObject({ type: 'responded', response: FACTOR_RESPONSE });
}

for (const { name, launch, messageTarget } of WEB_VIEWS) {
  test.describe(name, () => {
    let browser: Browser;

    test.beforeEach(async () => {
      browser = await launch();
    });
    test.afterEach(() => browser.close());

    function openPage(setupScript?: string) {
      const directory = test.info().outputDir;
      mkdirSync(directory, { recursive: true });
      return openEnginePage(browser, { directory, messageTarget, setupScript });
    }

    async function openReadyPage(setupScript?: string) {
      const page = await openPage(setupScript);
      expect(await page.readEvent()).toEqual({ type: 'ready' });
      return page;
    }

    test('boots from a file: URL and factors', async () => {
      await expectFactorToWork(await openReadyPage());
    });

    test('boots without Uint8Array.fromBase64', async () => {
      await expectFactorToWork(await openReadyPage('delete Uint8Array.fromBase64'));
    });

    test('interrupts a background request at its deadline', async () => {
      const page = await openReadyPage();
      const request = createLongRunningRequest(100);
      await page.run(request);
      expect(await page.readEvent()).toEqual({ type: 'interrupted', id: request.id });
    });

    test('factors after a restart during a long-running computation', async () => {
      const page = await openReadyPage();
      await page.run(createLongRunningRequest());
      await page.sendCommand({ type: 'restartWorker' });
      expect(await page.readEvent()).toEqual({ type: 'ready' });
      await expectFactorToWork(page);
    });

    test('names Lockdown Mode when WebAssembly is missing', async () => {
      const page = await openPage('delete window.WebAssembly');
      expect(await page.readEvent()).toEqual({
        type: 'startFailed',
        cause: expect.stringContaining('Lockdown Mode'),
      });
    });

    test('refuses to fetch any URL', async () => {
      await openReadyPage();
      const outcome = `fetch('data:,text').then(() => 'fetched', () => 'refused')`;
      expect(await browser.evaluate(outcome)).toBe('refused');
    });
  });
}
