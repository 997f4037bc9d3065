import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { countRows } from '../../testing/countRows.js';
import { addHistorySite, reportAt, startHistorySite } from '../../testing/history.js';
import { isoTime } from '../http/isoTime.js';
import { archiveDay } from './archiving.js';
import { unwrap, wrap } from './envelope.js';
import { loadRanges } from './storedRows.js';

const START = Date.UTC(2026, 0, 10);
const RANGE = { from: isoTime(START + 90 * MINUTE_MS), to: isoTime(START + 4 * DAY_MS) };

const readingsAt = (index) => ({
  socPct: 10 + (index % 37),
  pvKw: (index % 11) / 4,
  tempC: index % 500 < 200 ? undefined : 20 + (index % 5),
});

const reportsFrom = (first, count, stepMs) =>
  Array.from({ length: count }, (_, index) => reportAt(first + index * stepMs, readingsAt(index)));

// Three days, with a column that comes and goes, and an hour so busy that it takes two blocks.
const REPORTS = [
  ...reportsFrom(START, 1200, 3 * MINUTE_MS),
  ...reportsFrom(START + 5 * HOUR_MS + 1, 1500, 2 * SECOND_MS),
];

const views = async (history) => ({
  curve: await history.readings({ ...RANGE, metric: 'tempC' }),
  chart: await history.chart(RANGE),
  alerts: (
    await history.preview({ ...RANGE, metric: 'socPct', comparator: 'below', value: 20 })
  ).episodes.map(({ raisedAt, clearedAt }) => [raisedAt, clearedAt]),
});

async function startWithReports(t) {
  const history = await startHistorySite(t, {}, { env: { LOG_LEVEL: 'silent' } });
  await history.send(REPORTS);
  await history.seal();
  return history;
}

const runUpkeep = ({ server }) => server.skip(2 * HOUR_MS);

test('days that have ended are archived, and read the same as before', async (t) => {
  const history = await startWithReports(t);
  const before = await views(history);
  await runUpkeep(history);
  assert.equal(await countRows(history.server, 'blocks'), 0);
  assert.equal(await countRows(history.server, 'archives'), 3);
  assert.deepEqual(await views(history), before);
});

test('late and repeated reports join an archived day as they would any other', async (t) => {
  const archived = await startWithReports(t);
  await runUpkeep(archived);
  const plain = await addHistorySite(archived.server, archived.owner);
  const late = [
    ...reportsFrom(START + 5.9 * HOUR_MS + 2, 700, SECOND_MS),
    ...reportsFrom(START + DAY_MS - MINUTE_MS + 3, 10, 20 * SECOND_MS),
    reportAt(START + 30 * HOUR_MS, { socPct: 99, pvKw: 99 }),
  ];
  await plain.send([...REPORTS, ...late]);
  await archived.send(late);
  const expected = await views(plain);

  assert.deepEqual(await views(archived), expected);
  await archived.seal();
  assert.deepEqual(await views(archived), expected);
  await runUpkeep(archived);
  assert.equal(await countRows(archived.server, 'blocks'), 0);
  assert.deepEqual(await views(archived), expected);
});

test('a block that changes while its day is being packed is kept', async (t) => {
  const { server, site } = await startWithReports(t);
  const { db } = server.context;
  const day = { siteNo: site.no, from: START, to: START + DAY_MS };
  const load = async () => (await loadRanges(db, 'blocks', 'readings', [day])).get(site.no);
  const { readings } = (await load())[1];

  // A handle of the test's own, so that the server's transactions are not intercepted.
  const overtaken = db.withoutPlugins();
  overtaken.transaction = () => ({
    async execute(work) {
      await db.updateTable('blocks').set({ readings }).where('startAt', '=', START).execute();
      return db.transaction().execute(work);
    },
  });
  await archiveDay(overtaken, site.no, START);
  assert.equal(await countRows(server, 'archives'), 0);

  await Promise.all([archiveDay(db, site.no, START), archiveDay(db, site.no, START)]);
  assert.equal(await countRows(server, 'archives'), 1);
  assert.deepEqual((await load())[0].readings, wrap(unwrap(readings, 1e6)));
});

test('a damaged archive gives a clear error, stops no sealing and is not overwritten', async (t) => {
  const history = await startWithReports(t);
  const { db } = history.server.context;
  await runUpkeep(history);
  const readings = Buffer.from('not what was stored');
  await db.updateTable('archives').set({ readings }).where('startAt', '=', START).execute();
  const route = history.route('readings', { ...RANGE, metric: 'socPct' });
  const { status, body } = await history.owner.request('GET', route);
  assert.equal(status, 500);
  assert.match(body.error.message, /readings from 2026-01-10T01:00:00.000Z are damaged/);

  await history.send([1, 2 * DAY_MS + 1].map((ms) => reportAt(START + ms, { socPct: 1 })));
  await history.seal();
  await runUpkeep(history);
  const [first] = await db.selectFrom('archives').selectAll().orderBy('startAt').execute();
  assert.deepEqual(first.readings, readings);
  assert.equal(await countRows(history.server, 'blocks'), 1);
});
