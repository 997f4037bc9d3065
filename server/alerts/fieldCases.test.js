import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { BATTERY } from '../../testing/sockets.js';
import { HOT, iso, LOW, watchedSite } from '../../testing/watchedSite.js';

const FROST = { ...HOT, comparator: 'below', value: 0 };
const FULL = { ...LOW, comparator: 'above', value: 95 };

// Each episode is the index of the reading that raises it and of the one that clears it.
const SEQUENCES = [
  ['1: SOC drops to 0 for one poll', LOW, [64, 0, 64], []],
  ['1: a real drop alerts at once', LOW, [64, 18], [[1, null]]],
  ['1: SOC leaps to 100 for one poll', FULL, [64, 100, 64], []],
  ['1: a leap to 100 clears nothing', LOW, [15, 100, 15], [[0, null]]],
  ['1: 0 within 10 of the last reading is believed', { ...LOW, value: 5 }, [10, 0], [[1, null]]],
  ['2: a second 0 is believed', LOW, [37, 0, 0], [[2, null]]],
  ['2: an unknown between two zeros hides nothing', LOW, [37, 0, null, 0], [[3, null]]],
  ['3: an impossible value is not clamped', LOW, [15, 2500, -1, 15], [[0, null]]],
  ['4: a failed read is not 0', LOW, [84, null, 84], []],
  ['5: frost read as unsigned', HOT, [3, 6552.1, 150.1, 3], []],
  ['6: real frost', FROST, [1, -3.8], [[1, null]]],
  ['6: an open probe is not frost', FROST, [1, -40, -127], []],
  ["8: a probe's power-on value", HOT, [24, 85, 24], []],
  ['8: a second 85 is believed', HOT, [24, 85, 85], [[2, null]]],
  ['10: already bad at the start', LOW, [12], [[0, null]]],
  ['10: a first reading of 0 is believed', LOW, [0], [[0, null]]],
  [
    '13: flapping',
    LOW,
    [...Array(50).fill([19.8, 20.4]).flat(), 21.9, 22, 19.9],
    [
      [0, 101],
      [102, null],
    ],
  ],
];

for (const [name, rule, values, episodes] of SEQUENCES) {
  test(`field case ${name}`, async (t) => {
    const { feed, alerts } = await watchedSite(t, [rule]);
    const times = await feed(rule.metric, values);
    assert.deepEqual(
      (await alerts()).map(({ raisedAt, clearedAt }) => [raisedAt, clearedAt]),
      episodes.map((episode) => episode.map((index) => times[index] ?? null)),
    );
  });
}

test('field case 4: an unknown SOC is null in the live view', async (t) => {
  const { feed, view } = await watchedSite(t, [LOW]);
  await feed('socPct', [84, null]);
  assert.equal((await view()).latest.socPct, null);
});

test('field case 7: one dead probe does not lose the report', async (t) => {
  const { report, alerts, view } = await watchedSite(t, [LOW]);
  await report({ serial: 'B1', tempC: -127, socPct: 18 }, { serial: 'I1', pvKw: 2 });
  const [alert] = await alerts();
  assert.equal(alert.message, 'Test Farm: Battery 1 charge is 18%, below 20%');
  const { pvKw, tempC } = (await view()).latest;
  assert.deepEqual({ pvKw, tempC }, { pvKw: 2, tempC: null });
});

for (const crash of [false, true]) {
  test(`field case 9: a ${crash ? 'crash' : 'restart'} forgets nothing`, async (t) => {
    const { server, owner, feed, alerts, watch } = await watchedSite(t, [LOW]);
    await feed('socPct', [18]);
    const [{ id }] = await alerts();
    await owner.post(`/alerts/${id}/ack`);
    await server.restart({ crash });
    const live = await watch();
    await feed('socPct', [19]);
    assert.deepEqual(
      (await alerts()).map((one) => [one.id, one.state]),
      [[id, 'acknowledged']],
    );
    assert.deepEqual(await live.raised(), []);
  });
}

test('field case 11: silence is not recovery', async (t) => {
  const { server, feed, alerts } = await watchedSite(t, [LOW]);
  await feed('socPct', [5]);
  await server.skip(30 * MINUTE_MS);
  assert.deepEqual(
    (await alerts()).map(({ code, state, severity }) => [code, state, severity]),
    [
      ['SOC_LOW', 'active', 'critical'],
      ['GATEWAY_OFFLINE', 'active', 'critical'],
    ],
  );
});

test('field case 12: a flood is one alert and one notification', async (t) => {
  const { server, post, alerts, watch } = await watchedSite(t, [HOT]);
  const live = await watch();
  for (let minute = 0; minute < 60; minute++) {
    const start = server.clock.now();
    server.clock.skip(MINUTE_MS);
    const points = [{ serial: 'B1', tempC: 55 }];
    await post(...Array.from({ length: 12 }, (_, n) => ({ ts: iso(start + n * 5000), points })));
  }
  assert.equal((await alerts()).length, 1);
  assert.equal((await live.raised()).length, 1);
});

test('field case 14: a repeated device alarm is one alert with its first time', async (t) => {
  const { server, report, alerts } = await watchedSite(t, []);
  const alarms = [{ code: 'CELL', message: 'Cell imbalance', severity: 'warning' }];
  const first = await report({ serial: 'B1', alarms });
  for (let repeat = 0; repeat < 3; repeat++) {
    await report({ serial: 'B1' });
    await server.skip(5 * MINUTE_MS);
    await report({ serial: 'B1', alarms });
  }
  const last = await report({ serial: 'B1', alarms: [] });
  const [alert, ...others] = await alerts('CELL');
  assert.deepEqual(others, []);
  assert.deepEqual([alert.source, alert.raisedAt, alert.clearedAt], ['device_alarm', first, last]);
  assert.equal(alert.message, 'Test Farm: Battery 1: Cell imbalance');
});

test('a device alarm that turns critical notifies again, once, even if it was acknowledged', async (t) => {
  const { owner, report, alerts, watch } = await watchedSite(t, []);
  const live = await watch();
  const alarm = (severity) => report({ serial: 'B1', alarms: [{ code: 'CELL', severity }] });
  await alarm('warning');
  await owner.post(`/alerts/${(await alerts())[0].id}/ack`);
  for (const severity of ['critical', 'warning', 'critical']) await alarm(severity);

  assert.deepEqual(
    (await alerts()).map(({ severity, state, clearReason }) => [severity, state, clearReason]),
    [
      ['warning', 'cleared', 'escalated'],
      ['critical', 'active', null],
    ],
  );
  assert.deepEqual(
    (await live.raised()).map(({ severity }) => severity),
    ['warning', 'critical'],
  );
});

test('field case 15: one pack does not hide behind the mean', async (t) => {
  const devices = [BATTERY, { ...BATTERY, serial: 'B2', capacityKwh: 20 }];
  const { report, alerts, view } = await watchedSite(t, [LOW], { devices });
  await report({ serial: 'B1', socPct: 100 }, { serial: 'B2', socPct: 4 });
  const whole = (await view()).latest;
  assert.deepEqual([whole.socPct, whole.partial], [36, false]);

  await report({ serial: 'B1', socPct: 100 }, { serial: 'B2', socPct: null });
  assert.equal((await view()).latest.partial, true);
  assert.deepEqual(
    (await alerts()).map((one) => [one.deviceName, one.state]),
    [['Battery 2', 'active']],
  );
});

test('field case 16: late data does not replace the live value', async (t) => {
  const { server, post, feed, alerts, view, watch } = await watchedSite(t, [LOW]);
  await feed('socPct', [60]);
  const live = await watch();
  const late = { ts: iso(server.clock.now() - HOUR_MS), points: [{ serial: 'B1', socPct: 15 }] };
  assert.deepEqual([await post(late), await post(late)], [{ rejected: [] }, { rejected: [] }]);
  assert.equal((await view()).latest.socPct, 60);
  assert.deepEqual([await alerts(), await live.raised()], [[], []]);
  assert.ok(!live.messages.some(({ type }) => type === 'telemetry'));
});

test("field case 17: the gateway's clock is wrong", async (t) => {
  const { server, post, feed, alerts, watch } = await watchedSite(t, [LOW]);
  const live = await watch();
  const before = server.clock.now();
  for (const ts of ['1970-01-01T00:00:05Z', '1970-01-01T00:00:10Z', '2099-01-01T00:00:00Z']) {
    await post({ ts, points: [{ serial: 'B1', socPct: 18 }] });
  }
  assert.deepEqual(
    (await live.raised()).map(({ code }) => code),
    ['SOC_LOW', 'GATEWAY_CLOCK'],
  );
  assert.ok(Date.parse((await alerts('SOC_LOW'))[0].raisedAt) >= before);

  await feed('socPct', [18]);
  assert.deepEqual(
    (await alerts('GATEWAY_CLOCK')).map(({ state }) => state),
    ['cleared'],
  );
});
