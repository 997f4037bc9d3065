import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { apiClient } from '../testing/apiClient.js';
import { fromRoot, ROOT } from './shell.js';

// Installs the packed tarball outside the checkout, and has a gateway raise an alert on it.

const SQLITE_ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const folder = mkdtempSync(path.join(tmpdir(), 'solar-monitor-package-'));
const inFolder = (file) => path.join(folder, file);
const program = inFolder('node_modules/.bin/solar-monitor');
const env = { PATH: process.env.PATH, DATA_DIR: inFolder('data'), PORT: '0' };
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim();
const solarMonitor = (args, extra) =>
  execFileSync(program, args, { cwd: folder, env: { ...env, ...extra }, encoding: 'utf8' }).trim();

console.log('\n▸ The packed tarball, installed outside the checkout');
const tarball = npm(ROOT, 'pack', '--silent', '--pack-destination', folder).split('\n').at(-1);
writeFileSync(inFolder('package.json'), '{}');
npm(folder, 'install', '--ignore-scripts', '--engine-strict', '--loglevel=error', `./${tarball}`);
// The checkout has already compiled SQLite, which takes minutes.
cpSync(fromRoot(SQLITE_ADDON), inFolder(SQLITE_ADDON));
assert.ok(!existsSync(inFolder('node_modules/expo')), 'the package must not pull in Expo');

const server = spawn(program, ['serve'], {
  cwd: folder,
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
try {
  let output = '';
  while (!/ready at \S+\n/.test(output)) {
    output += await once(server.stdout, 'data', { signal: AbortSignal.timeout(60_000) });
  }
  const [, url] = /ready at (\S+)/.exec(output);
  assert.match(await apiClient(url).get('/'), /<div id="root">/);

  const owner = apiClient(url, solarMonitor(['admin', 'token', '--email', 'owner@example.com']));
  const site = await owner.post('/sites', { name: 'Packed', gatewaySerial: 'GW-1' });
  writeFileSync(inFolder('low.csv'), 'ts,socPct\n2025-01-01T00:00:00Z,12\n');
  solarMonitor(['gateway', 'replay', 'low.csv', '--server', url], { GATEWAY_KEY: site.gatewayKey });
  const alerts = await owner.get(`/sites/${site.id}/alerts`);
  assert.deepEqual(
    alerts.map(({ code }) => code),
    ['SOC_LOW'],
  );
  console.log('It serves the API and the web app, and its gateway raises an alert.');
} finally {
  server.kill('SIGKILL');
  rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
}
