import assert from 'node:assert/strict';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import WebSocket from 'ws';
import { MAX_MESSAGE_BYTES, MAX_REPORTS_PER_MESSAGE } from '../../domain/limits.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { apiClient } from '../../testing/apiClient.js';
import { startControlledSite } from '../../testing/controls.js';
import { connectGateway } from '../../testing/sockets.js';
import { iso } from '../../testing/watchedSite.js';

const charge = (socPct, ts) => ({ ts, points: [{ serial: 'B1', socPct }] });

/** The distinct charges that are stored for the last minute, oldest first. */
async function storedCharges({ server, owner, site }) {
  const now = server.clock.now();
  const range = `from=${iso(now - MINUTE_MS)}&to=${iso(now + SECOND_MS)}`;
  const { points } = await owner.get(`/sites/${site.id}/readings?metric=socPct&${range}`);
  return [...new Set(points.flatMap(({ min, max }) => (min === null ? [] : [min, max])))];
}

test('a malformed message is refused with its cause, and the socket stays usable', async (t) => {
  const scene = await startControlledSite(t);
  const { gateway } = scene;
  const tooMany = Array(MAX_REPORTS_PER_MESSAGE + 1).fill(charge(10));
  for (const [message, cause, seq] of [
    ['{"type":"reports",', /not valid JSON/],
    ['null', /type is hello, reports or result/],
    [{ type: 'reports', reports: [] }, /'seq'/],
    [{ type: 'reports', seq: 70, reports: tooMany }, /more than 1000/, 70],
    [{ type: 'hello', devices: [{ serial: 'X', kind: 'kettle' }] }, /devices\.0\.kind.*battery/],
  ]) {
    gateway.send(message);
    const refusal = await gateway.take('error');
    assert.match(refusal.error.message, cause);
    assert.equal(refusal.seq, seq);
  }
  assert.deepEqual((await gateway.report(charge(60))).rejected, []);
  assert.deepEqual(await storedCharges(scene), [60]);
});

test('a wrong key is refused with its cause, on the socket and over HTTP', async (t) => {
  const { server, owner, site, gateway } = await startControlledSite(t);
  await owner.post(`/sites/${site.id}/key`);
  assert.deepEqual(await gateway.closed, {
    code: 4401,
    reason: 'The gateway key has been replaced',
  });

  for (const key of ['', 'wrong', owner.token, site.gatewayKey]) {
    const headers = { authorization: `Bearer ${key}` };
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/gateway`, { headers });
    const [, response] = await once(socket, 'unexpected-response');
    const upgrade = { status: response.statusCode, body: await json(response) };
    const post = await apiClient(server.url, key).request('POST', '/gateway/reports', {});
    for (const { status, body } of [upgrade, post]) {
      assert.equal(status, 401);
      assert.match(body.error.message, /gateway key is missing or wrong/);
    }
  }
});

test('an unknown device is named, and the rest of its report is kept', async (t) => {
  const scene = await startControlledSite(t);
  const points = [{ serial: 'B9', socPct: 5 }, ...charge(60).points];
  const { rejected } = await scene.gateway.report({ points });
  assert.deepEqual(rejected, [
    { index: 0, reason: 'Unknown device "B9": list it in "devices" first' },
  ]);
  assert.deepEqual(await storedCharges(scene), [60]);
});

test('a bad ts is named, and the other reports of its message are kept', async (t) => {
  const scene = await startControlledSite(t);
  const inSeconds = (seconds) => iso(scene.server.clock.now() + seconds * SECOND_MS);
  const faults = [
    ['yesterday', /ISO 8601/],
    ['2026-03-01T10:00:00', /with an offset/],
    [1_700_000_000, /ISO 8601/],
    [undefined, /ts is required/],
    ['1970-01-01T00:00:10Z', /before 2015/],
    [inSeconds(3600), /ahead of the server's clock/],
  ];
  const { rejected } = await scene.gateway.report(
    ...faults.map(([ts]) => charge(5, ts)),
    charge(61, inSeconds(-5)),
    charge(60, inSeconds(-10)),
  );
  assert.equal(rejected.length, faults.length);
  for (const { index, reason } of rejected) assert.match(reason, faults[index][1]);
  assert.deepEqual(await storedCharges(scene), [60, 61]);
});

test('an oversized message closes the socket as too large, and loses nothing else', async (t) => {
  const scene = await startControlledSite(t);
  const { server, site, gateway } = scene;
  await gateway.report(charge(60));
  gateway.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  assert.equal((await gateway.closed).code, 1009);
  await connectGateway(server, site);
  assert.deepEqual(await storedCharges(scene), [60]);
});

test('the HTTP form names a malformed or oversized body', async (t) => {
  const { server, site } = await startControlledSite(t);
  const headers = {
    authorization: `Bearer ${site.gatewayKey}`,
    'content-type': 'application/json',
  };
  for (const [payload, status, cause] of [
    ['{"reports":', 422, /not valid JSON/],
    ['{}', 422, /'reports'/],
    [' '.repeat(MAX_MESSAGE_BYTES + 1), 413, /too large/],
  ]) {
    const request = { method: 'POST', url: '/gateway/reports', headers, payload };
    const reply = await server.app.inject(request);
    assert.equal(reply.statusCode, status);
    assert.match(reply.json().error.message, cause);
  }
});

test('a new connection replaces the old one', async (t) => {
  const { server, site, gateway } = await startControlledSite(t);
  const newer = await connectGateway(server, site);
  assert.equal((await gateway.closed).code, 4409);
  assert.deepEqual((await newer.report(charge(60))).rejected, []);
  assert.ok(server.context.ingest.gateways.send(site.id, { type: 'marker' }));
  await newer.take('marker');
});
