import assert from 'node:assert/strict';
import { test } from 'node:test';
import { floorTo, localDate } from '../../domain/localTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, REPORT_INTERVAL_MS } from '../../domain/timing.js';
import { reportAt, startHistorySite, steadyReports } from '../../testing/history.js';
import { BATTERY } from '../../testing/sockets.js';
import { isoTime } from '../http/isoTime.js';

const NOON = Date.UTC(2026, 0, 10, 12);
const NOON_BUCKET = { from: isoTime(NOON), to: isoTime(NOON + 5 * MINUTE_MS) };

const chargeReports = (values) =>
  values.map((socPct, at) => reportAt(NOON + at * REPORT_INTERVAL_MS, { socPct }));

const pick = (object, ...keys) => keys.map((key) => object[key]);

async function unsealedAndSealed(history, check) {
  await check();
  await history.seal();
  await check();
}

for (const [name, values, expected] of [
  ['Field case 1: SOC 0 for one poll makes no dip in the chart', [64, 0, 64], [64, 64, 64]],
  ['Field case 4: a failed read does not pull the mean down', [84, null, 84], [84, 84, 84]],
  ['a real dip of one reading stays visible', [64, 18, 64, 64, 64], [18, 52.5, 64]],
]) {
  test(name, async (t) => {
    const history = await startHistorySite(t);
    await history.send(chargeReports(values));
    await unsealedAndSealed(history, async () => {
      const [point] = await history.chart(NOON_BUCKET);
      assert.deepEqual(pick(point, 'socMinPct', 'socPct', 'socMaxPct'), expected);
      const { points } = await history.readings({ ...NOON_BUCKET, metric: 'socPct', buckets: 1 });
      assert.deepEqual(pick(points[0], 'min', 'mean', 'max'), expected);
    });
  });
}

test('Field case 16: late data that is sent twice is in history once', async (t) => {
  const history = await startHistorySite(t);
  const now = history.server.clock.now();
  const late = floorTo(now - HOUR_MS, 5 * MINUTE_MS);
  const range = { from: isoTime(late), to: isoTime(now + 1) };
  await history.send([reportAt(now, { socPct: 60 })]);
  await history.send([reportAt(late, { socPct: 15 })]);
  await unsealedAndSealed(history, async () => {
    await history.send([reportAt(late, { socPct: 99 })]);
    const shown = (await history.chart(range)).filter(({ socPct }) => socPct !== null);
    assert.deepEqual(
      shown.map(({ socMaxPct }) => socMaxPct),
      [15, 60],
    );
  });
});

test('Field case 18: days of daylight saving have 23 and 25 hours', async (t) => {
  const history = await startHistorySite(t, { timezone: 'Europe/London' });
  for (const [date, from, to, hours] of [
    ['2025-03-30', '2025-03-30T00:00Z', '2025-03-31T00:00+01:00', 23],
    ['2025-10-26', '2025-10-26T00:00+01:00', '2025-10-27T00:00Z', 25],
  ]) {
    await history.send(steadyReports(from, to, { pvKw: 1 }));
    await unsealedAndSealed(history, async () => {
      const [report] = await history.reports(date);
      assert.deepEqual(pick(report, 'periodStart', 'pvKwh', 'coveragePct'), [date, hours, 100]);
      const points = await history.chart({ from, to, granularity: 'hour' });
      assert.deepEqual(
        points.map(({ pvKw }) => pvKw),
        Array(hours).fill(1),
      );
    });
  }
});

for (const [timezone, offset] of [
  ['Australia/Adelaide', '+09:30'],
  ['Asia/Kathmandu', '+05:45'],
]) {
  test(`Field case 19: days and hours start on the site's clock in ${timezone}`, async (t) => {
    const history = await startHistorySite(t, { timezone });
    const [from, to] = [`2026-07-14T00:00${offset}`, `2026-07-14T00:30${offset}`];
    await history.send(steadyReports(from, to, { pvKw: 2 }));
    await unsealedAndSealed(history, async () => {
      const days = await history.reports('2026-07-13', '2026-07-14');
      assert.deepEqual([days[0].pvKwh, days[1].pvKwh], [null, 1]);
      const [hour] = await history.chart({ from, to, granularity: 'hour' });
      assert.deepEqual(pick(hour, 'ts', 'pvKw'), [isoTime(Date.parse(from)), 2]);
    });
  });
}

test('Field case 20: a long silence has no energy and breaks the line', async (t) => {
  const history = await startHistorySite(t);
  await history.send(steadyReports('2026-01-10T00:00Z', '2026-01-10T01:00Z', { loadKw: 0.7 }));
  await history.send(steadyReports('2026-01-13T09:00Z', '2026-01-13T10:00Z', { loadKw: 0.7 }));
  await unsealedAndSealed(history, async () => {
    const days = await history.reports('2026-01-10', '2026-01-13');
    assert.deepEqual(
      days.flatMap((day) => pick(day, 'loadKwh', 'coveragePct')),
      [0.7, 4.17, null, 0, null, 0, 0.7, 4.17],
    );
    const points = await history.chart({ from: '2026-01-10T00:00Z', to: '2026-01-13T10:00Z' });
    assert.deepEqual(
      points.map(({ loadKw }) => loadKw),
      [0.7, ...Array(80).fill(null), 0.7],
    );
  });
});

test('Field case 21: standby draw is no yield, and an unreported flow is null', async (t) => {
  const history = await startHistorySite(t);
  await history.send(steadyReports('2026-01-10T00:00Z', '2026-01-10T10:00Z', { pvKw: -0.12 }));
  const [report] = await history.reports('2026-01-10');
  assert.deepEqual(pick(report, 'pvKwh', 'genKwh', 'selfConsumptionPct'), [0, null, 0]);
});

test('Field case 22: exporting more than PV made gives no negative figures', async (t) => {
  const history = await startHistorySite(t, { tariffPerKwh: 0.3 });
  const readings = { pvKw: 2, gridKw: -5 };
  await history.send(steadyReports('2026-01-10T00:00Z', '2026-01-10T01:00Z', readings));
  const [report] = await history.reports('2026-01-10');
  const figures = pick(report, 'exportKwh', 'importKwh', 'selfConsumptionPct', 'savings');
  assert.deepEqual(figures, [5, 0, 0, 0]);
});

test('months and years are whole, and savings appear once there is a tariff', async (t) => {
  const history = await startHistorySite(t, { timezone: 'America/Los_Angeles' });
  const readings = { pvKw: 4, gridKw: -1 };
  await history.send(steadyReports('2025-12-31T22:00-08:00', '2026-01-01T03:00-08:00', readings));
  await history.seal();
  const read = async (period) =>
    (await history.reports('2025-12-15', '2026-01-20', period)).flatMap((report) =>
      pick(report, 'periodStart', 'pvKwh', 'selfConsumptionPct', 'savings'),
    );
  assert.deepEqual(await read('month'), ['2025-12-01', 8, 75, null, '2026-01-01', 12, 75, null]);
  await history.owner.patch(`/sites/${history.site.id}`, { tariffPerKwh: 0.5, currency: 'USD' });
  assert.deepEqual(await read('year'), ['2025-01-01', 8, 75, 3, '2026-01-01', 12, 75, 4.5]);
});

test("the default report is today's, and covers the part of the day that has passed", async (t) => {
  const { server, owner, route, send } = await startHistorySite(t);
  const midnight = floorTo(server.clock.now(), DAY_MS) + DAY_MS;
  await server.skip(midnight + 10 * HOUR_MS - server.clock.now());
  await send(steadyReports(isoTime(midnight), isoTime(midnight + 10 * HOUR_MS), { pvKw: 1 }));
  const [today, ...others] = await owner.get(route('reports'));
  const expected = [localDate(midnight, 'UTC'), 10, true];
  assert.deepEqual([pick(today, 'periodStart', 'pvKwh', 'inProgress'), others], [expected, []]);
  assert.ok(today.coveragePct > 99);
});

test('site SOC is weighted by capacity, and a retired pack keeps its history', async (t) => {
  const history = await startHistorySite(t);
  const { owner, site } = history;
  const points = [
    { serial: 'B1', socPct: 100 },
    { serial: 'B2', socPct: 4 },
  ];
  const packs = [BATTERY, { ...BATTERY, serial: 'B2', capacityKwh: 20 }];
  await history.send([{ ts: isoTime(NOON), points }], packs);
  const low = (await owner.get(`/sites/${site.id}/devices`)).find(({ serial }) => serial === 'B2');
  await owner.delete(`/devices/${low.id}`);
  await unsealedAndSealed(history, async () => {
    assert.equal((await history.chart(NOON_BUCKET))[0].socPct, 36);
    const lowest = async (query) =>
      (await history.readings({ ...NOON_BUCKET, metric: 'socPct', ...query })).points[0].min;
    assert.deepEqual([await lowest(), await lowest({ deviceId: low.id })], [100, 4]);
    const rule = { metric: 'socPct', comparator: 'below', value: 20, ...NOON_BUCKET };
    assert.equal((await history.preview(rule)).count, 0);
  });
});
