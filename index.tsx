import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from './src/components/app/AppRoot';
import { WebViewEngineHost } from './src/components/engine/WebViewEngineHost';
import { createHostedTransport } from './src/services/engine/hostedTransport';
import { createMathEngine } from './src/services/engine/mathEngine';
import { createDeviceServices } from './src/services/services';

const { transport, link } = createHostedTransport();
const services = createDeviceServices(createMathEngine(transport));
const routes = require.context('./app');

function App(): ReactElement {
  return (
    <AppRoot services={services} routes={routes} engineHost={<WebViewEngineHost link={link} />} />
  );
}

registerRootComponent(App);
