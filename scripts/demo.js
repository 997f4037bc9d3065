import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerFrom } from '../cli/serve.js';
import { setUp } from './setup.js';
import { exitWith } from './shell.js';

setUp();
const { createSignInLink } = await import('../server/accounts/grants.js');
const { findOrCreateUser } = await import('../server/accounts/users.js');
const { DEMO_SITES, startDemoSite } = await import('./demoSites.js');

const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'solar-monitor-demo-'));
process.on('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

// Only the address is taken from the environment, so a real database or mail server is never used.
const { HOST, PORT } = process.env;
const server = await startServerFrom({ HOST, PORT, DATA_DIR }).catch(exitWith);
const { db } = server.context;
const user = await findOrCreateUser(db, 'demo@example.com', Date.now());

console.log(`\n▸ Simulating ${DEMO_SITES.length} sites with five weeks of history`);
await Promise.all(DEMO_SITES.map((demo, index) => startDemoSite(server, user.id, demo, index + 1)));

console.log(
  '\nThe demo is ready. All its data is simulated, and is deleted when you press Ctrl+C.',
);
console.log(
  `Sign in once with this link:\n\n  ${await createSignInLink(db, user.id, server.url, Date.now())}\n`,
);
