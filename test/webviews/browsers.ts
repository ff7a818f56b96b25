import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/browser';
import type { BrowserDriver } from '../support/pageEngine';

export const WEBKIT_DRIVER_PORT = 8097;

export interface Browser extends BrowserDriver {
  close(): Promise<unknown>;
}

export async function launchChromium(): Promise<Browser> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url),
    evaluate: (expression) => page.evaluate(expression),
    close: () => browser.close(),
  };
}

async function callWebDriver<Value>(method: string, path: string, body?: object): Promise<Value> {
  const url = `http://127.0.0.1:${WEBKIT_DRIVER_PORT}${path}`;
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${method} ${path}: ${value.error} ${value.message}`);
  return value;
}

/** Playwright cannot drive the system's WebKitGTK, so this speaks W3C WebDriver to it. */
export async function launchWebKit(): Promise<Browser> {
  const { sessionId } = await callWebDriver<{ sessionId: string }>('POST', '/session', {
    capabilities: { alwaysMatch: { timeouts: { script: 90_000 } } },
  });
  const session = `/session/${sessionId}`;
  return {
    goto: (url) => callWebDriver('POST', `${session}/url`, { url }),
    evaluate: (expression) =>
      callWebDriver('POST', `${session}/execute/sync`, {
        script: `return ${expression}`,
        args: [],
      }),
    close: () => callWebDriver('DELETE', session),
  };
}
