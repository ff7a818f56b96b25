import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '../src/components/app/AppRoot';
import { launchApp } from '../src/components/app/launchApp';
import { createHostedTransport } from '../src/services/engine/hostedTransport';
import { createMathEngine } from '../src/services/engine/mathEngine';
import { createKeyboardService } from '../src/services/keyboardService';
import { createDeviceServices } from '../src/services/services';
import { browserFileService } from './browserFileService';
import { browserHardwareKeys } from './browserHardwareKeys';
import { downloadShareService } from './downloadShareService';
import { emulateNativeTouch } from './emulateNativeTouch';
import { startIframeEngineHost } from './iframeEngineHost';

const WORKER_START_DELAY_MS = 20;
/** A browser has no file system to set space aside in. */
const NO_DISK_RESERVE = { allocate() {}, release() {} };

const { transport, link } = createHostedTransport();
const services = {
  ...createDeviceServices(createMathEngine(transport), NO_DISK_RESERVE),
  sharing: downloadShareService,
  incomingFiles: browserFileService,
  keyboard: createKeyboardService(browserHardwareKeys),
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  screenReader: { isEnabled: async () => false },
};

// End-to-end tests and benchmarks write large sessions through this.
Object.assign(globalThis, { previewStorage: services.storage });

emulateNativeTouch();
startIframeEngineHost(link);
const app = launchApp(services);
const routes = require.context('../app');

function Preview(): ReactElement {
  return <AppRoot app={app} routes={routes} />;
}

// A browser starts SQLite's worker only once this thread is idle, so the first render waits.
setTimeout(() => registerRootComponent(Preview), WORKER_START_DELAY_MS);
