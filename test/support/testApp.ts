import { randomUUID } from 'node:crypto';
import { createKeyboardService } from '../../src/services/keyboardService';
import type { Services } from '../../src/services/services';
import { createAppStores, type AppStores } from '../../src/services/store/appStores';
import { createFakeEngine } from './fakeEngine';
import { createFakeSharing } from './fakeSharing';
import { createMemoryStorage } from './memoryStorage';
import { createSeed, type LineFixture } from './sessionFixtures';

export interface TestApp {
  readonly services: Services;
  readonly stores: AppStores;
}

/** Creates the real stores on in-memory services. */
export function createTestApp(overrides: Partial<Services> = {}): TestApp {
  let clipboardText = '';
  const services: Services = {
    engine: overrides.engine ?? createFakeEngine().engine,
    storage: createMemoryStorage(),
    sharing: createFakeSharing(),
    incomingFiles: { pickFile: async () => null, subscribe: () => () => {} },
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text) => {
        clipboardText = text;
      },
    },
    haptics: { signalSelection: jest.fn(), signalCommit: jest.fn() },
    screenReader: { isEnabled: async () => false },
    keyboard: createKeyboardService(null),
    createId: randomUUID,
    ...overrides,
  };
  return { services, stores: createAppStores(services) };
}

/** Creates a test app on `storage`, and loads its list as the app does at launch. */
export async function launchTestApp(storage: Services['storage']): Promise<TestApp> {
  const app = createTestApp({ storage });
  await app.stores.sessions.getState().loadSessions();
  return app;
}

/** Creates a test app whose open session has a problem for each list of lines. */
export function openTestPage(problems: LineFixture[][], overrides?: Partial<Services>): TestApp {
  const app = createTestApp(overrides);
  app.stores.sessions.getState().createSession(createSeed('Session 1', ...problems));
  return app;
}

/** Creates a test app with an open session that has one step for each of `lines`. */
export function openTestSession(lines: LineFixture[], overrides?: Partial<Services>): TestApp {
  return openTestPage([lines], overrides);
}

/** Writes what `app` has queued, and launches another app on its storage, in the same session. */
export async function restartApp({ services, stores }: TestApp): Promise<TestApp> {
  await stores.sessions.getState().flushWrites();
  const app = { services, stores: createAppStores(services) };
  const sessionId = stores.editor.getState().session?.id;
  await app.stores.sessions.getState().loadSessions();
  if (sessionId) await app.stores.sessions.getState().openSession(sessionId);
  return app;
}

/** The source of every step of the open session, from "Start" on. */
export function listSources({ stores }: Pick<TestApp, 'stores'>): string[] {
  return stores.editor.getState().document.steps.map(({ source }) => source);
}

export function listTitles({ stores }: TestApp): string[] {
  return stores.sessions.getState().summaries.map(({ title }) => title);
}
