import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setUp } from './setup.js';
import { EXPO_CLI, EXPO_ENV, fromRoot } from './shell.js';

const EXPO_PORT = '8081';

function lanAddress() {
  const external = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks come before those that containers and VPNs tend to add.
  return external.find((address) => address.startsWith('192.168.')) ?? external[0];
}

const host = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : lanAddress();
if (!host) {
  console.error(
    'This computer is on no network. Join the same Wi-Fi as the phone, then try again.',
  );
  process.exit(1);
}

setUp();
const { readConfig } = await import('../server/config.js');
const { startServer } = await import('../server/server.js');

const APP_RETURN_URLS = `exp://${host}:${EXPO_PORT}/--/signed-in ${process.env.APP_RETURN_URLS ?? ''}`;
const server = await startServer(readConfig({ ...process.env, HOST: host, APP_RETURN_URLS }));
console.log(`\nSolar Monitor is ready at ${server.url} (set HOST if the phone cannot reach it)`);
console.log('Scan the QR code below with Expo Go, on the same network.\n');

const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--go', '--port', EXPO_PORT], {
  cwd: fromRoot('app'),
  stdio: 'inherit',
  env: {
    ...process.env,
    ...EXPO_ENV,
    EXPO_PUBLIC_SERVER_URL: server.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [exitCode] = await once(expo, 'exit');
await server.stop();
process.exit(exitCode ?? 0);
