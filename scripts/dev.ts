/** Starts Expo for a phone's development build, and the browser preview beside it. Neither needs the internet. */
import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { parseArgs } from 'node:util';
import { lanNetworkSync } from 'lan-network';
import appConfig from '../app.json';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '8082' },
  },
});

function startExpo(args: readonly string[], stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    env,
    stdio,
  });
}

// Expo shows its QR code and reads key commands only on a terminal, so the phone's server gets it.
const servers = [
  startExpo(['--dev-client', '--scheme', appConfig.expo.scheme, '--port', options.port], 'inherit'),
  startExpo(['dev', '--web', '--port', options['preview-port']], ['ignore', 'ignore', 'inherit']),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers).on('SIGTERM', stopServers);

console.log(
  `Phone:   http://${lanNetworkSync().address}:${options.port} (open it in the development build)`,
);
console.log(`Preview: http://localhost:${options['preview-port']}\n`);
