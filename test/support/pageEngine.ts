import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { GENERATED_FILES } from '../../scripts/assets/paths';
import type { EngineRequest } from '../../src/services/engine/protocol';
import type { PageCommand, PageEvent } from '../../src/services/engine/transport';

/** Stands in for the object that react-native-webview injects, and queues the page's events. */
const BRIDGE_SCRIPT = `<script>
  const stream = new ReadableStream({
    start(controller) {
      window.ReactNativeWebView = { postMessage: (text) => controller.enqueue(JSON.parse(text)) };
    },
  });
  window.eventReader = stream.getReader();
</script>`;

/** The part of a browser automation API that driving the engine page needs. */
export interface BrowserDriver {
  goto(url: string): Promise<unknown>;
  /** Evaluates a JavaScript expression in the page and awaits its value. */
  evaluate(expression: string): Promise<unknown>;
}

export interface EnginePage {
  sendCommand(command: PageCommand): Promise<void>;
  run(request: EngineRequest): Promise<void>;
  readEvent(): Promise<PageEvent>;
}

interface EnginePageOptions {
  /** Where the page's copy is written. */
  readonly directory: string;
  /** Where react-native-webview dispatches messages: `window` on iOS, `document` on Android. */
  readonly messageTarget: 'window' | 'document';
  /** JavaScript that runs before the page's own. */
  readonly setupScript?: string;
}

/** Loads the shipped engine page from a file: URL, as the WebView does. */
export async function openEnginePage(
  driver: BrowserDriver,
  { directory, messageTarget, setupScript = '' }: EnginePageOptions,
): Promise<EnginePage> {
  const pageFile = path.join(directory, 'engine.html');
  const prefix = Buffer.from(`${BRIDGE_SCRIPT}<script>${setupScript}</script>`);
  writeFileSync(pageFile, Buffer.concat([prefix, readFileSync(GENERATED_FILES.enginePage)]));
  await driver.goto(pathToFileURL(pageFile).href);

  async function sendCommand(command: PageCommand): Promise<void> {
    const eventOptions = JSON.stringify({ data: JSON.stringify(command) });
    await driver.evaluate(
      `${messageTarget}.dispatchEvent(new MessageEvent('message', ${eventOptions}))`,
    );
  }

  return {
    sendCommand,
    run: ({ id, deadlineMs, ...request }) => sendCommand({ type: 'run', id, request, deadlineMs }),
    readEvent: () =>
      driver.evaluate('eventReader.read().then(({ value }) => value)') as Promise<PageEvent>,
  };
}
