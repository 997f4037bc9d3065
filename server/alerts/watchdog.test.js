import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { HOT, iso, LOW, watchedSite } from '../../testing/watchedSite.js';

const states = (alerts) => alerts.map(({ state }) => state);
const socAt = (ms, socPct) => ({ ts: iso(ms), points: [{ serial: 'B1', socPct }] });

test('a gateway is offline after 5 minutes, once, until it reports live again', async (t) => {
  const { server, post, feed, alerts, watch } = await watchedSite(t, []);
  const live = await watch();
  await server.skip(10 * MINUTE_MS);
  assert.deepEqual(await alerts(), [], 'a site that was never live is not missed');

  await feed('socPct', [50]);
  await server.skip(4.5 * MINUTE_MS);
  assert.deepEqual(await alerts(), []);
  await server.skip(5 * MINUTE_MS);
  await post(socAt(server.clock.now() - 3 * MINUTE_MS, 50));
  assert.deepEqual(states(await alerts('GATEWAY_OFFLINE')), ['active']);

  await feed('socPct', [50]);
  assert.deepEqual(states(await alerts()), ['cleared']);
  await live.raised();
  const statuses = live.messages.filter(({ type }) => type === 'status');
  assert.deepEqual(
    statuses.map(({ status }) => status),
    ['online', 'offline', 'online'],
  );
});

test("the server's own downtime or sleep raises nothing", async (t) => {
  const { server, feed, alerts, view } = await watchedSite(t, [LOW]);
  await feed('socPct', [50, null]);
  await server.restart({ crash: true, downMs: HOUR_MS });
  await server.skip(4 * MINUTE_MS);
  await server.skip(8 * HOUR_MS);
  await server.skip(4 * MINUTE_MS);
  assert.deepEqual(await alerts(), []);
  assert.equal((await view()).status, 'offline');

  await server.skip(MINUTE_MS);
  assert.deepEqual(
    (await alerts()).map(({ code }) => code),
    ['GATEWAY_OFFLINE'],
  );
});

test('a watched sensor that goes quiet raises one warning, which clears when it is back', async (t) => {
  const { server, report, alerts } = await watchedSite(t, [LOW, HOT]);
  await report({ serial: 'B1', socPct: 50, tempC: 20, voltageV: 52 });
  for (let minute = 0; minute < 8; minute++) {
    await report({ serial: 'B1', socPct: 50, tempC: -127 });
    assert.equal((await alerts()).length, minute < 5 ? 0 : 1);
    await server.skip(MINUTE_MS);
  }
  await report({ serial: 'B1', socPct: 50, tempC: 21 });
  const [{ code, severity, summary, state }] = await alerts();
  assert.deepEqual([code, severity, state], ['SENSOR_SILENT', 'warning', 'cleared']);
  assert.equal(summary, 'Battery 1 has reported no temperature for 5 minutes');
});

test('backlog is recorded with its true times, and notifies only of what is still open', async (t) => {
  const { server, post, feed, alerts, watch } = await watchedSite(t, [LOW]);
  const live = await watch();
  const start = server.clock.now() - HOUR_MS;
  await post(...[15, 30, 12].map((value, index) => socAt(start + index * 5000, value)));
  const recorded = await alerts();
  assert.deepEqual(
    recorded.map(({ raisedAt }) => raisedAt),
    [iso(start), iso(start + 10_000)],
  );
  assert.deepEqual(await live.raised(), []);

  await feed('socPct', [13, 14]);
  assert.deepEqual(
    (await live.raised()).map(({ id }) => id),
    [recorded[1].id],
  );
});

test('a backlog alert that the next live report clears never notifies', async (t) => {
  const { server, post, feed, watch } = await watchedSite(t, [LOW]);
  const live = await watch();
  await post(socAt(server.clock.now() - HOUR_MS, 15));
  await feed('socPct', [40]);
  await server.skip(2 * MINUTE_MS);
  assert.deepEqual(await live.raised(), []);
});

test('with no live report, a backlog alert notifies after 60 s, across a restart too', async (t) => {
  const { server, post, watch } = await watchedSite(t, [LOW]);
  await post(socAt(server.clock.now() - HOUR_MS, 15));
  await server.restart({ crash: true });
  const live = await watch();
  await server.skip(MINUTE_MS / 2);
  assert.equal((await live.raised()).length, 0);
  await server.skip(2 * MINUTE_MS);
  assert.equal((await live.raised()).length, 1);
});

for (const [name, gainMs, warnings] of [
  ['never catch up are a clock fault', 0, 1],
  ['are catching up are only backlog', MINUTE_MS, 0],
]) {
  test(`late lone reports that ${name}`, async (t) => {
    const { server, post, alerts } = await watchedSite(t, []);
    for (let step = 0; step < 8; step++) {
      await post(socAt(server.clock.now() - HOUR_MS + step * gainMs, 50));
      await server.skip(MINUTE_MS / 2);
    }
    assert.equal((await alerts('GATEWAY_CLOCK')).length, warnings);
  });
}

test('a ts ahead of the clock delays no later reading, and a resend of it changes nothing', async (t) => {
  const { server, post, feed, alerts, view } = await watchedSite(t, [LOW]);
  const ahead = socAt(server.clock.now() + 110_000, 60);
  await post(ahead);
  await feed('socPct', [18]);
  await server.restart({ crash: true });
  await post(ahead);
  assert.deepEqual(states(await alerts()), ['active']);
  assert.equal((await view()).latest.socPct, 18);
});
