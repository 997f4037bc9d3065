import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS, REPORT_INTERVAL_MS } from '../domain/timing.js';
import { columnKey, decodeBlock } from '../server/history/blocks.js';
import { runGateway, runNode, scratchFolder } from '../testing/gatewayProcess.js';
import { startTestServer } from '../testing/server.js';
import { waitFor } from '../testing/waitFor.js';
import { startSimulator } from './simulate.js';

const OUTAGE_GATEWAY = fileURLToPath(new URL('../testing/outageGateway.js', import.meta.url));

async function setUp(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const latestWhere = (matches) =>
    waitFor(async () => {
      const { latest } = await owner.get(`/sites/${site.id}`);
      return latest && matches(latest) && latest;
    });
  return { server, owner, site, latestWhere };
}

test('a day of outage, with kills while spooling and sending, stores each report once', async (t) => {
  const { server, site } = await setUp(t);
  const total = DAY_MS / REPORT_INTERVAL_MS;
  const dayEndedAt = Date.now();
  const shared = { server: server.url, key: site.gatewayKey, spoolFolder: scratchFolder(t) };
  const run = (part) =>
    runNode(t, [OUTAGE_GATEWAY, JSON.stringify({ ...shared, dayEndedAt, ...part })]);

  await server.stop();
  for (const from of [0, total / 2]) {
    const gateway = run({ from, to: from + total / 2 });
    await waitFor(() => gateway.output.includes('Spooled.'), { timeoutMs: 300_000 });
    await gateway.kill('SIGKILL');
  }
  await server.restart();
  await run({ dieAtWaiting: total / 2 }).exited;
  await server.restart({ crash: true });
  await run({ dieAtWaiting: 0 }).exited;
  await server.restart();

  const rows = await server.context.db
    .selectFrom('blocks')
    .selectAll()
    .orderBy('startAt')
    .execute();
  const blocks = rows.map((row) => decodeBlock(row));
  const key = columnKey({ slot: 0 }, 'loadKw');
  const loads = blocks.flatMap(({ columns }) => [...columns.get(key)].map((load) => load / 1000));
  assert.deepEqual(loads, [...Array(total).keys()]);
  const times = blocks.flatMap((block) => [...block.times]);
  assert.ok(times.every((ts, number) => ts === times[0] + number * REPORT_INTERVAL_MS));
  assert.equal(Math.abs(Math.round((dayEndedAt - DAY_MS - times[0]) / 120_000)), 0);
});

test('gateway simulate brings a site online, and ends cleanly on a signal', async (t) => {
  const { server, owner, site, latestWhere } = await setUp(t);
  const gateway = runGateway(t, server, site, ['simulate', '--scenario', 'overheat']);
  const latest = await latestWhere(({ tempC }) => tempC > 43);
  assert.equal(latest.partial, false);
  assert.equal((await owner.get(`/sites/${site.id}/devices`)).length, 4);
  assert.equal(await gateway.kill('SIGTERM'), 0);
});

test('the simulator obeys a schedule, keeps it through a restart, and stops', async (t) => {
  const { server, owner, site, latestWhere } = await setUp(t);
  const options = { server: server.url, key: site.gatewayKey, spoolFolder: scratchFolder(t) };
  const first = startSimulator({ ...options, intervalMs: 50 });
  t.after(first.stop);
  await latestWhere(() => true);
  const days = [1, 2, 3, 4, 5, 6, 7];
  const slot = { days, start: '00:00', end: '24:00', mode: 'charge', powerKw: 10 };
  await owner.put(`/sites/${site.id}/schedule`, { slots: [{ ...slot, targetSocPct: 100 }] });
  await latestWhere(({ batteryKw }) => batteryKw === 10);
  await first.stop();

  const restartedAt = Date.now();
  t.after(startSimulator({ ...options, intervalMs: 50 }).stop);
  const { batteryKw } = await latestWhere(({ ts }) => Date.parse(ts) > restartedAt + 500);
  assert.equal(batteryKw, 10);

  const devices = await owner.get(`/sites/${site.id}/devices`);
  await owner.post(`/devices/${devices.find(({ kind }) => kind === 'battery').id}/estop`);
  await latestWhere((latest) => latest.batteryKw === 0);
});

test('a missing, wrong or replaced key ends the gateway with the cause', async (t) => {
  const { server, owner, site, latestWhere } = await setUp(t);
  const withKey = (gatewayKey) => runGateway(t, server, { gatewayKey }, ['simulate']);
  const [missing, wrong, replaced] = ['', 'wrong', site.gatewayKey].map(withKey);
  await latestWhere(() => true);
  await owner.post(`/sites/${site.id}/key`);
  assert.deepEqual(await Promise.all([missing.exited, wrong.exited, replaced.exited]), [1, 1, 1]);
  assert.match(missing.output, /Set GATEWAY_KEY/);
  assert.match(wrong.output, /refused this gateway key/);
  assert.match(replaced.output, /key was replaced/);
});

test('the curl example in the docs feeds a site', async (t) => {
  const { server, site, latestWhere } = await setUp(t);
  const page = readFileSync(new URL('../docs/gateway-protocol.md', import.meta.url), 'utf8');
  const [, example] = page.match(/```sh\n(curl [^`]+)```/);
  const env = { PATH: process.env.PATH, SERVER: server.url, GATEWAY_KEY: site.gatewayKey };
  const { stdout } = await promisify(exec)(example, { env });
  assert.deepEqual(JSON.parse(stdout), { rejected: [] });
  const { socPct, pvKw } = await latestWhere(() => true);
  assert.deepEqual([socPct, pvKw], [54, 3.1]);
});
