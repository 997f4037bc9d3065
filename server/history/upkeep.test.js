import assert from 'node:assert/strict';
import { test } from 'node:test';
import { floorTo, localDate } from '../../domain/localTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { reportAt, startHistorySite, steadyReports } from '../../testing/history.js';
import { isoTime } from '../http/isoTime.js';
import { BUCKET_MS, decodeSummary } from './rollups.js';

const DAY = { from: '2026-01-10T00:00Z', to: '2026-01-11T00:00Z' };
const NOON = Date.UTC(2026, 0, 10, 12);
const READINGS = { pvKw: 1, socPct: 50 };

const storedRows = ({ server }, table) =>
  server.context.db.selectFrom(table).selectAll().orderBy('startAt').execute();

const pvByDay = async (history, from, to) =>
  (await history.reports(from, to)).map(({ pvKwh }) => pvKwh);

async function startSealedDay(t) {
  const history = await startHistorySite(t, {}, { env: { LOG_LEVEL: 'silent' } });
  await history.send(steadyReports(DAY.from, '2026-01-10T20:00Z', READINGS));
  await history.seal();
  return history;
}

const spoil = ({ server }, table, column, startAt) =>
  server.context.db
    .updateTable(table)
    .set({ [column]: column === 'summary' ? 'AAAA' : Buffer.from('not what was stored') })
    .where('startAt', '=', startAt)
    .execute();

test('reports follow a change of time zone at once, and their summaries follow later', async (t) => {
  const history = await startSealedDay(t);
  await history.owner.patch(`/sites/${history.site.id}`, { timezone: 'Asia/Kathmandu' });
  assert.deepEqual(await pvByDay(history, '2026-01-10', '2026-01-11'), [18.25, 1.75]);
  await history.server.skip(0);
  const [, firstPieceEnd] = decodeSummary((await storedRows(history, 'rollups'))[0]);
  assert.equal(
    Date.parse(DAY.from) + firstPieceEnd * BUCKET_MS,
    Date.parse('2026-01-11T00:00+05:45'),
  );
  assert.deepEqual(await pvByDay(history, '2026-01-10', '2026-01-11'), [18.25, 1.75]);
});

test('without a retention nothing is deleted, and deleting the site removes it all', async (t) => {
  const history = await startSealedDay(t);
  const before = await history.readings({ ...DAY, metric: 'socPct' });
  await history.server.skip(20 * DAY_MS);
  assert.deepEqual(await history.readings({ ...DAY, metric: 'socPct' }), before);
  await history.owner.delete(`/sites/${history.site.id}`);
  for (const table of ['archives', 'blocks', 'rollups']) {
    assert.deepEqual(await storedRows(history, table), []);
  }
});

test('a retention deletes old raw readings, and keeps totals', async (t) => {
  const history = await startHistorySite(t, {}, { env: { RETENTION_DAYS: '20' } });
  const { server } = history;
  const today = floorTo(server.clock.now(), DAY_MS);
  const start = today - 12 * DAY_MS;
  const reports = steadyReports(isoTime(start), isoTime(today), READINGS, 10 * MINUTE_MS);
  await history.send(reports);
  await history.seal();

  await server.skip(today + 19 * DAY_MS + MINUTE_MS - server.clock.now());
  await server.skip(0);
  const kept = (await storedRows(history, 'archives')).map(({ startAt }) => startAt);
  assert.deepEqual(kept, [today - DAY_MS, today]);
  assert.deepEqual(await storedRows(history, 'blocks'), []);
  const firstDay = { from: isoTime(start), to: isoTime(start + DAY_MS) };
  const { points } = await history.readings({ ...firstDay, metric: 'socPct' });
  assert.ok(points.every(({ mean }) => mean === null));
  assert.ok((await history.chart(firstDay)).every(({ socPct }) => socPct === 50));

  // A resend finds none of its neighbours, and must not thin out the totals that they made.
  await history.send([...reports.slice(30, 40), reportAt(start + 9.01 * HOUR_MS, READINGS)]);
  await history.seal();
  const date = localDate(start, 'UTC');
  assert.deepEqual(await pvByDay(history, date, date), [24]);
});

test('a damaged block gives a clear error, spares charts, and does not stop sealing', async (t) => {
  const history = await startSealedDay(t);
  const readings = history.route('readings', { ...DAY, metric: 'socPct' });
  await spoil(history, 'blocks', 'readings', NOON);
  const { status, body } = await history.owner.request('GET', readings);
  assert.equal(status, 500);
  assert.match(body.error.message, /readings from 2026-01-10T12:00:00.000Z are damaged/);
  assert.equal((await history.chart(DAY))[150].pvKw, 1);

  t.mock.method(console, 'error', () => {});
  await history.send([reportAt(NOON + 31 * MINUTE_MS, READINGS)]);
  await history.seal();
  assert.equal((await history.owner.request('GET', readings)).status, 200);
  assert.deepEqual(await pvByDay(history, '2026-01-10'), [20]);
});

test('a damaged summary is rebuilt from buckets, and damaged buckets from blocks', async (t) => {
  const history = await startSealedDay(t);
  const before = await storedRows(history, 'rollups');
  await spoil(history, 'rollups', 'summary', Date.parse(DAY.from));
  assert.deepEqual(await pvByDay(history, '2026-01-10'), [20]);
  await history.server.skip(0);
  assert.deepEqual(await storedRows(history, 'rollups'), before);

  t.mock.method(console, 'error', () => {});
  await spoil(history, 'rollups', 'buckets', Date.parse(DAY.from));
  await history.send([reportAt(NOON + MINUTE_MS, READINGS)]);
  await history.seal();
  assert.deepEqual(await storedRows(history, 'rollups'), before);
});
