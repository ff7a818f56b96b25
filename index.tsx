import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from './src/components/app/AppRoot';
import { launchApp } from './src/components/app/launchApp';
import { WebViewEngineHost } from './src/components/engine/WebViewEngineHost';
import { cleanCache } from './src/services/cleanCache';
import { createHostedTransport } from './src/services/engine/hostedTransport';
import { createMathEngine } from './src/services/engine/mathEngine';
import { createDeviceServices } from './src/services/services';

cleanCache();

const { transport, link } = createHostedTransport();
const app = launchApp(createDeviceServices(createMathEngine(transport)));
const routes = require.context('./app');

function App(): ReactElement {
  return <AppRoot app={app} routes={routes} engineHost={<WebViewEngineHost link={link} />} />;
}

registerRootComponent(App);
