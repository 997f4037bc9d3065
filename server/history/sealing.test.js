import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { periodEdges } from '../../domain/localTime.js';
import { FIELDS } from '../../domain/readings.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { toRecords } from '../../testing/records.js';
import { startTestServer } from '../../testing/server.js';
import { sortRecords } from './blocks.js';
import { readChart } from './charts.js';
import { readCurve } from './curve.js';
import { readReports } from './reports.js';
import { sealRecords } from './sealing.js';

const HOLD_MS = 15 * MINUTE_MS;
const ZONES = ['UTC', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/St_Johns'];
const START = Date.UTC(2025, 9, 25, 22);

const DEVICES = [
  { slot: 0, kind: 'battery', capacityKwh: 10, reports: ['socPct', 'tempC', 'batteryKw'] },
  { slot: 1, kind: 'battery', capacityKwh: 30, reports: ['socPct', 'tempC', 'batteryKw'] },
  { slot: 2, kind: 'inverter', reports: FIELDS },
];

// The contract's rules, written out naively over a plain list of reports.
const known = (values) => values.filter((value) => value !== null);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const ifAny = (values, combine) => (known(values).length ? combine(known(values)) : null);
const atLeastZero = (value, sign = 1) => (value === null ? null : Math.max(0, sign * value));

const MODEL = {
  pvKw: ([, , inverter]) => atLeastZero(inverter.pvKw),
  importKw: ([, , inverter]) => atLeastZero(inverter.gridKw),
  exportKw: ([, , inverter]) => atLeastZero(inverter.gridKw, -1),
  batteryKw: ([a, b]) => ifAny([a.batteryKw, b.batteryKw], sum),
  tempC: ([a, b]) => ifAny([a.tempC, b.tempC], (values) => Math.max(...values)),
  socPct: ([a, b]) =>
    a.socPct === null || b.socPct === null ? (a.socPct ?? b.socPct) : (a.socPct + 3 * b.socPct) / 4,
};

function modelSpan(arrivals, valueOf, from, to) {
  const firsts = new Map(arrivals.toReversed().map((report) => [report.ts, report]));
  const reports = [...firsts.values()].sort((a, b) => a.ts - b.ts);
  const pieces = reports.flatMap(({ ts, points }, at) => {
    const until = reports[at + 1]?.ts - ts <= HOLD_MS ? reports[at + 1].ts : ts;
    const ms = Math.max(0, Math.min(until, to) - Math.max(ts, from));
    const value = valueOf(points);
    return value !== null && (ms > 0 || (ts >= from && ts < to)) ? [{ ms, value }] : [];
  });
  const values = pieces.map(({ value }) => value);
  const ms = sum(pieces.map((piece) => piece.ms));
  const integral = sum(pieces.map((piece) => piece.ms * piece.value));
  const min = ifAny(values, () => Math.min(...values));
  const max = ifAny(values, () => Math.max(...values));
  const mean = ms > 0 ? integral / ms : null;
  const level = mean ?? ifAny(values, () => (min + max) / 2);
  return { ms, mean, level, min, max, kwh: ifAny(values, () => integral / HOUR_MS) };
}

function assertNear(actual, expected, what, tolerance = 0.00051) {
  const isNear = actual !== null && expected !== null && Math.abs(actual - expected) <= tolerance;
  assert.ok(isNear || actual === expected, `${what} is ${actual}, not ${expected}`);
}

async function assertAsModel(source, arrivals) {
  const range = { from: START - HOUR_MS, to: Math.max(...arrivals.map(({ ts }) => ts)) + HOUR_MS };
  const { timezone } = source.site;
  for (const granularity of ['5min', 'hour', 'day']) {
    const edges = periodEdges(granularity, range.from, range.to, timezone);
    JSON.parse(await readChart(source, { ...range, granularity })).points.forEach((point, at) => {
      const model = (name) => modelSpan(arrivals, MODEL[name], edges[at], edges[at + 1]);
      for (const name of ['pvKw', 'importKw', 'exportKw', 'batteryKw']) {
        assertNear(point[name], model(name).mean, `${name} at ${point.ts}`);
      }
      const [soc, temperature] = [model('socPct'), model('tempC')];
      assertNear(point.socPct, soc.level, `socPct at ${point.ts}`, 0.0011);
      assertNear(point.socMinPct, soc.min, `socMinPct at ${point.ts}`);
      assertNear(point.tempC, temperature.level, `tempC at ${point.ts}`);
      assertNear(point.tempMaxC, temperature.max, `tempMaxC at ${point.ts}`);
    });
  }

  const days = periodEdges('day', range.from, range.to, timezone);
  (await readReports(source, { ...range, period: 'day', now: Infinity })).forEach((report, at) => {
    const model = (valueOf) => modelSpan(arrivals, valueOf, days[at], days[at + 1]);
    assertNear(report.pvKwh, model(MODEL.pvKw).kwh, 'pvKwh');
    assertNear(report.exportKwh, model(MODEL.exportKw).kwh, 'exportKwh');
    const coveragePct = (100 * model(() => 1).ms) / (days[at + 1] - days[at]);
    assertNear(report.coveragePct, coveragePct, 'coveragePct', 0.0051);
  });

  const inside = { from: START + 7 * MINUTE_MS, to: range.to, metric: 'tempC', buckets: 50 };
  const { points, bucketMs } = JSON.parse(await readCurve(source, [DEVICES[0]], inside));
  for (const { ts, min, mean } of points) {
    const model = modelSpan(arrivals, ([a]) => a.tempC, Date.parse(ts), Date.parse(ts) + bucketMs);
    assertNear(min, model.min, `the curve's min at ${ts}`);
    assertNear(mean, model.level, `the curve's mean at ${ts}`);
  }
}

const reading = (min, max) =>
  fc.option(fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000));
const battery = fc.record({
  socPct: reading(0, 100),
  tempC: reading(-20, 60),
  batteryKw: reading(-5, 5),
});
const inverter = fc.record({ pvKw: reading(-1, 9), gridKw: reading(-9, 9), socPct: reading(0, 9) });
const interval = fc.oneof(
  fc.constantFrom(0, 1, 5000, 5 * MINUTE_MS, HOLD_MS, HOLD_MS + 1, HOUR_MS),
  fc.integer({ min: 1, max: 20 * MINUTE_MS }),
);

/** Reports in any order, some twice and some sharing a time, cut into batches. */
const deliveries = fc
  .array(fc.tuple(interval, fc.tuple(battery, battery, inverter)), { minLength: 1, size: 'medium' })
  .map((steps) => {
    let ts = START;
    return steps.map(([intervalMs, points]) => ({ ts: (ts += intervalMs), points }));
  })
  .chain((reports) => {
    const twice = [...reports, ...reports];
    const shuffled = fc.shuffledSubarray(twice, { minLength: reports.length });
    return fc.tuple(fc.oneof(fc.constant(reports), shuffled), fc.integer({ min: 1, max: 30 }));
  })
  .map(([arrivals, size]) =>
    Array.from({ length: Math.ceil(arrivals.length / size) }, (_, at) =>
      arrivals.slice(at * size, (at + 1) * size),
    ),
  );

async function openStore(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const { db } = server.context;
  return {
    addSite: async (timezone) => ({
      ...(await server.addSite(owner, { timezone })),
      devices: DEVICES,
    }),
    seal: (sites, batches) =>
      db.transaction().execute(async (trx) => {
        for (const batch of batches) {
          await sealRecords(
            trx,
            sites.map((site) => ({ site, records: toRecords(batch) })),
          );
        }
      }),
    source: (site, unsealed) => ({
      db,
      site,
      tail: sortRecords(toRecords(unsealed)),
      onMisfits() {},
    }),
    stored: (table, column, site) =>
      db
        .selectFrom(table)
        .select(['startAt', column])
        .where('siteNo', '=', site.no)
        .orderBy('startAt')
        .execute(),
  };
}

test('history equals a naive model, whatever the order, batches, repeats, tail and zones', async (t) => {
  const store = await openStore(t);
  const zone = fc.constantFrom(...ZONES);
  const check = async (batches, sealedIn, readIn, unsealedCount, overlap) => {
    const site = await store.addSite(sealedIn);
    const sealedCount = Math.max(0, batches.length - unsealedCount);
    await store.seal([site], batches.slice(0, sealedCount + overlap));
    const source = store.source({ ...site, timezone: readIn }, batches.slice(sealedCount).flat());
    await assertAsModel(source, batches.flat());
  };
  const property = fc.asyncProperty(deliveries, zone, zone, fc.nat(3), fc.nat(1), check);
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('rollups are the same to the byte, sealed at once or in pieces beside other sites', async (t) => {
  const store = await openStore(t);
  const property = fc.asyncProperty(deliveries, async (batches) => {
    const [whole, ...pieced] = await Promise.all(ZONES.slice(0, 3).map(store.addSite));
    await store.seal([whole], [batches.flat()]);
    await store.seal(pieced, batches);
    const expected = await store.stored('rollups', 'buckets', whole);
    for (const site of pieced) {
      assert.deepEqual(await store.stored('rollups', 'buckets', site), expected);
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 30 });
});

test('reports that are frequent enough to split their hours add up the same', async (t) => {
  const store = await openStore(t);
  const points = fc.sample(fc.tuple(battery, battery, inverter), { seed: 3, numRuns: 5000 });
  const reports = points.map((values, at) => ({ ts: START + at * 900, points: values }));
  const interleaved = [2, 0, 3, 1].map((part) => reports.filter((_, at) => at % 4 === part));
  const site = await store.addSite('Asia/Kathmandu');
  await store.seal([site], interleaved.slice(0, 3));
  assert.ok((await store.stored('blocks', 'readings', site)).length > 2);
  await assertAsModel(store.source(site, interleaved[3]), reports);
  await store.seal([site], interleaved);
  await assertAsModel(store.source(site, []), reports);
});
