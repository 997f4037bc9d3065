import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { startServerFrom } from '../cli/serve.js';
import { setUp } from './setup.js';
import { EXPO_CLI, EXPO_ENV, exitWith, fromRoot } from './shell.js';

const USUAL_EXPO_PORT = 8081;

function lanAddress() {
  const external = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks come before those that containers and VPNs tend to add.
  return external.find((address) => address.startsWith('192.168.')) ?? external[0];
}

async function freePort(wanted) {
  const listener = createServer().listen(wanted);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return String(port);
}

const host = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : lanAddress();
if (!host) {
  exitWith(new Error('This computer is on no network. Join the same Wi-Fi as the phone.'));
}

setUp();

// Chosen here, because sign-in returns only to an address that the server was told of.
const expoPort = await freePort(USUAL_EXPO_PORT).catch(() => freePort(0));
const APP_RETURN_URLS = `exp://${host}:${expoPort}/--/signed-in ${process.env.APP_RETURN_URLS ?? ''}`;
const server = await startServerFrom({ ...process.env, HOST: host, APP_RETURN_URLS }).catch(
  exitWith,
);
console.log(`\nSolar Monitor is ready at ${server.url} (set HOST if the phone cannot reach it)`);
console.log(
  'Scan the QR code below with Expo Go, on the same network.\nWithout SMTP_URL, the sign-in code is printed here.\n',
);

const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--go', '--port', expoPort], {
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
