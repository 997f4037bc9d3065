import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_DEVICES_PER_SITE } from '../../domain/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { scratchFolder } from '../../testing/gatewayProcess.js';
import { startScriptedServer } from '../../testing/scriptedServer.js';
import { waitFor } from '../../testing/waitFor.js';
import { startGateway } from '../gateway.js';
import { retryDelayMs } from './connection.js';

const BATTERY = { serial: 'B1', kind: 'battery' };
const charge = (socPct) => [{ serial: 'B1', socPct }];

function start(t, server, { timing, ...options } = {}) {
  const [carriedOut, warnings] = [[], []];
  const source = {
    commands: ['schedule', 'estop'],
    carryOut({ id, payload }) {
      if (payload.refuse) throw new Error(payload.refuse);
      carriedOut.push(id);
    },
    start({ uplink }) {
      uplink.setDevices([BATTERY]);
      return () => {};
    },
  };
  const gateway = startGateway(source, {
    server: server.url,
    key: 'key',
    log: { info() {}, warn: (text) => warnings.push(text) },
    timing: { firstRetryMs: 10, longestRetryMs: 50, ...timing },
    ...options,
  });
  t.after(gateway.stop);
  return Object.assign(gateway, { carriedOut, warnings });
}

async function command(server, id, fields) {
  const answered = server.ofType('result').length;
  const expiresAt = new Date(server.now() + MINUTE_MS);
  server.send({ type: 'command', id, kind: 'estop', payload: {}, expiresAt, ...fields });
  return waitFor(() => server.ofType('result')[answered]);
}

test('retries spread out, and grow to 30 s at most', () => {
  for (const [failures, most] of [1, 2, 4, 8, 16, 30, 30].entries()) {
    const delays = Array.from({ length: 50 }, () => retryDelayMs(failures) / 1000);
    assert.ok(delays.every((delay) => delay >= most / 2 && delay <= most));
    assert.ok(new Set(delays).size > 1);
  }
});

test('a half-open socket is replaced, and what it swallowed is sent again unchanged', async (t) => {
  const server = await startScriptedServer(t, { autoPong: false });
  const acknowledge = server.onReports;
  server.onReports = () => (server.onReports = acknowledge);
  const gateway = start(t, server, { timing: { pingEveryMs: 50, silenceMs: 500 } });
  gateway.uplink.report(charge(50));
  await waitFor(() => gateway.waiting === 0);
  assert.deepEqual(server.reports()[0], server.reports()[1]);
  assert.match(gateway.warnings[0], /stopped answering/);
});

test('a server that answers pings but never acknowledges gets a new connection', async (t) => {
  const server = await startScriptedServer(t);
  server.onReports = () => {};
  const gateway = start(t, server, { timing: { answerWithinMs: 300 } });
  gateway.uplink.report(charge(50));
  await waitFor(() => server.sockets.length > 1);
  assert.equal(gateway.waiting, 1);
});

test('a backlog goes oldest first, and names a device that has since gone', async (t) => {
  const server = await startScriptedServer(t);
  const gateway = start(t, server);
  const numbers = Array.from({ length: 2500 }, (_, index) => index);
  for (const number of numbers) gateway.uplink.report(charge(number));
  gateway.uplink.setDevices([]);
  await waitFor(() => gateway.waiting === 0);
  const sent = server.reports().map(({ points }) => points[0].socPct);
  assert.deepEqual(sent, numbers);
  assert.equal(new Set(server.reports().map(({ ts }) => ts)).size, 2500);
  assert.deepEqual(server.ofType('hello')[0].devices, [BATTERY]);

  server.sockets[0].close(1012);
  assert.deepEqual((await waitFor(() => server.ofType('hello')[1])).devices, []);
});

test('what is not accepted is logged and kept, and blocks nothing', async (t) => {
  const server = await startScriptedServer(t);
  const spoolFile = path.join(scratchFolder(t), 'site.spool');
  const gateway = start(t, server, { spoolFile });
  const answers = [
    { type: 'ack', rejected: [{ index: 0, reason: 'unknown device' }] },
    { type: 'error', error: { message: 'malformed' } },
    { type: 'ack', rejected: [] },
  ];
  server.onReports = ({ seq }) => server.send({ seq, ...answers.shift() });
  gateway.uplink.reportDated([
    { ts: 0, points: charge(0) },
    { ts: Date.now() + HOUR_MS, points: charge(1) },
  ]);
  for (const socPct of [2, 3, 4]) {
    gateway.uplink.report(charge(socPct));
    await waitFor(() => gateway.waiting === 0);
  }
  const kept = readFileSync(`${spoolFile}.rejected.jsonl`, 'utf8').trim().split('\n');
  assert.deepEqual(
    kept.map((line) => JSON.parse(line)).map(({ reason, points }) => [points[0].socPct, reason]),
    ['its time is before 2015', 'its time is in the future', 'unknown device', 'malformed'].map(
      (reason, socPct) => [socPct, reason],
    ),
  );
  assert.equal(server.reports().length, 3);
  assert.equal(gateway.warnings.length, 4);
});

test('a spool serves one gateway and one key, and one left behind is pointed out', async (t) => {
  const server = await startScriptedServer(t);
  const spoolFolder = scratchFolder(t);
  const first = start(t, server, { spoolFolder });
  assert.throws(() => start(t, server, { spoolFolder }), /another gateway is using it/);
  first.uplink.report(charge(50));
  await first.stop();
  const [leftBehind] = readdirSync(spoolFolder);

  const second = start(t, server, { spoolFolder, key: 'new key' });
  assert.equal(second.waiting, 0);
  assert.match(second.warnings[0], new RegExp(`^1 report.*${leftBehind}.*--spool`));
  await second.stop();
  start(t, server, { spoolFile: path.join(spoolFolder, leftBehind), key: 'new key' });
  await waitFor(() => server.reports().length === 1);
});

test("a command expires by the server's clock, not the gateway's", async (t) => {
  for (const aheadMs of [HOUR_MS, -HOUR_MS]) {
    const server = await startScriptedServer(t);
    server.now = () => Date.now() + aheadMs;
    const gateway = start(t, server);
    await once(gateway.uplink, 'welcome');
    const late = await command(server, 'late', { expiresAt: new Date(server.now() - MINUTE_MS) });
    assert.match(late.error, /expired/);
    assert.equal((await command(server, 'undated', { expiresAt: undefined })).ok, false);
    assert.equal((await command(server, 'in time')).ok, true);
    assert.deepEqual(gateway.carriedOut, ['in time']);
    assert.match(gateway.warnings[0], /clock is \d+ s (behind|ahead of)/);
  }
});

test('answers outlive a restart: each hello repeats them, and no command runs twice', async (t) => {
  const server = await startScriptedServer(t);
  const spoolFolder = scratchFolder(t);
  const first = start(t, server, { spoolFolder });
  await once(first.uplink, 'welcome');
  await command(server, 'plan', { kind: 'schedule' });
  for (let count = 0; count < 30; count++) {
    await command(server, `bad ${count}`, { kind: 'schedule', payload: { refuse: 'No.' } });
  }
  await command(server, 'stop');
  await first.stop();

  const second = start(t, server, { spoolFolder });
  await once(second.uplink, 'welcome');
  const { results } = server.ofType('hello').at(-1);
  assert.deepEqual(results[0], { id: 'plan', ok: true });
  assert.deepEqual(results.at(-2), { id: 'bad 29', ok: false, error: 'No.' });
  assert.deepEqual(await command(server, 'stop'), { type: 'result', id: 'stop', ok: true });
  assert.deepEqual(second.carriedOut, []);
});

test('a burst of stops whose answers were lost is not carried out again', async (t) => {
  const server = await startScriptedServer(t);
  const gateway = start(t, server);
  await once(gateway.uplink, 'welcome');
  const ids = Array.from({ length: MAX_DEVICES_PER_SITE }, (_, index) => `stop ${index}`);
  for (const id of [...ids, ...ids]) assert.equal((await command(server, id)).ok, true);
  assert.deepEqual(gateway.carriedOut, ids);
});
