import type { Services } from '../../services/services';
import { createAppStores } from '../../services/store/appStores';
import type { AppContextValue } from './AppContext';

/** Call this before the first render, so that the database opens while React is rendering. */
export function launchApp(services: Services): AppContextValue {
  const stores = createAppStores(services);
  void stores.sessions.getState().loadSessions();
  return { services, stores };
}
