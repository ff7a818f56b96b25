import { randomUUID } from 'node:crypto';
import { createKeyboardService } from '../../src/services/keyboardService';
import type { Services } from '../../src/services/services';
import { createAppStores, type AppStores } from '../../src/services/store/appStores';
import { createFakeEngine } from './fakeEngine';
import { createMemoryStorage } from './memoryStorage';
import { createDraft } from './sessionFixtures';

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
    sharing: { shareFile: jest.fn(async () => {}) },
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

/** Creates a test app with an open session that has one step for each of `sources`. */
export function openTestSession(sources: string[], overrides?: Partial<Services>): TestApp {
  const app = createTestApp(overrides);
  app.stores.sessions.getState().createSession();
  app.stores.sessions.getState().commitSteps(sources.map((source) => createDraft(source)));
  return app;
}
