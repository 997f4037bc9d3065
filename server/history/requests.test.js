import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startHistorySite } from '../../testing/history.js';

const LOW = { metric: 'socPct', comparator: 'below', value: 20 };
const from = '2026-01-01T00:00:00Z';

test('a reversed, oversized or malformed range gets a 422 that names the cause', async (t) => {
  const { owner, route } = await startHistorySite(t);
  async function assertRefused(name, query, cause) {
    const { status, body } = await (name === 'rules/preview'
      ? owner.request('POST', route(name), { ...LOW, ...query })
      : owner.request('GET', route(name, { metric: 'socPct', ...query })));
    assert.equal(status, 422, `${name} ${JSON.stringify(query)}`);
    assert.match(body.error.message, cause);
    assert.ok(Object.values(body.error.fields).includes(body.error.message));
  }
  for (const name of ['telemetry', 'readings', 'rules/preview']) {
    await assertRefused(name, { from, to: '2025-12-31T00:00:00Z' }, /from must be before to/);
    await assertRefused(name, { from, to: '2027-01-02T00:00:01Z' }, /at most 366 days/);
    for (const to of ['soon', '', '2026-02-30T00:00:00Z', '2026-01-02T00:00:00', '1767225600']) {
      await assertRefused(name, { from, to }, /to must be an ISO 8601 time with an offset/);
    }
  }
  const long = { from, to: '2026-03-01T00:00:00Z' };
  await assertRefused('telemetry', { ...long, granularity: '5min' }, /5min.*at most 31 days/);
  await assertRefused('telemetry', { granularity: 'week' }, /granularity must be one of/);
  await assertRefused('readings', { buckets: 1e6 }, /buckets must be from 1 to 2000/);
  await assertRefused('readings', { metric: 'pvKw' }, /metric must be one of/);
  await assertRefused('rules/preview', { value: 101 }, /Threshold must be from 0 to 100/);
  await assertRefused('reports', { from: '2026-01-02', to: '2026-01-01' }, /not be after to/);
  await assertRefused('reports', { from: '2024-01-01', to: '2025-01-01' }, /at most 366 days/);
  await assertRefused('reports', { period: 'year', from: '1970-01-01' }, /year reports may span/);
  await assertRefused('reports', { from: '2026-02-30' }, /from must be a date/);
  await assertRefused('reports', { period: 'week' }, /period must be one of/);
});

test('granularity follows the range, and every bucket is present', async (t) => {
  const { owner, route, site } = await startHistorySite(t);
  for (const [to, granularity, count] of [
    ['2026-01-03T00:00:00Z', '5min', 576],
    ['2026-02-01T00:00:00Z', 'hour', 744],
    ['2027-01-02T00:00:00Z', 'day', 366],
  ]) {
    const chart = await owner.get(route('telemetry', { from, to }));
    assert.deepEqual([chart.granularity, chart.points.length], [granularity, count]);
    const { ts, ...values } = chart.points[0];
    assert.deepEqual([Date.parse(ts), ...new Set(Object.values(values))], [Date.parse(from), null]);
  }
  const unescaped = `/sites/${site.id}/telemetry?from=${from}&to=2026-01-01T02:00:00+01:00`;
  assert.equal((await owner.get(unescaped)).points.length, 12);
});

test("another account's site and another site's device are not found", async (t) => {
  const { server, owner, route } = await startHistorySite(t);
  const stranger = await server.signIn('stranger@example.com');
  for (const name of ['telemetry', 'reports', 'readings', 'time-to-go']) {
    assert.equal((await stranger.request('GET', route(name))).status, 404);
  }
  assert.equal((await stranger.request('POST', route('rules/preview'), LOW)).status, 404);
  const elsewhere = route('readings', { metric: 'socPct', deviceId: crypto.randomUUID() });
  assert.equal((await owner.request('GET', elsewhere)).status, 404);
});

test('no query gives a 500', async (t) => {
  const { owner, route } = await startHistorySite(t, { timezone: 'Africa/Monrovia' });
  const edgeCases = fc.constantFrom(
    ...['', 'null', '0', '1', 'day', 'hour', 'year', 'socPct', '1970-01-01', '2999-12-31'],
    ...['1970-01-01T00:00+23:59', '1970-01-02T00:00Z', '2999-12-31T24:00Z', '2026-01-01T25:00Z'],
  );
  const key = fc.constantFrom('from', 'to', 'granularity', 'period', 'buckets', 'deviceKind');
  const query = fc.array(fc.tuple(key, fc.oneof(edgeCases, edgeCases, fc.string())), {
    maxLength: 3,
  });
  const name = fc.constantFrom('telemetry', 'reports', 'readings');
  const property = fc.asyncProperty(name, query, async (routeName, pairs) => {
    const address = route(routeName, [['metric', 'tempC'], ...pairs]);
    assert.ok([200, 422].includes((await owner.request('GET', address)).status));
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
