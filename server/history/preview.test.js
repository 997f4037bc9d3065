import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, REPORT_INTERVAL_MS } from '../../domain/timing.js';
import { addHistorySite, reportAt, startHistorySite } from '../../testing/history.js';
import { BATTERY, INVERTER } from '../../testing/sockets.js';
import { isoTime } from '../http/isoTime.js';

const LOW = { metric: 'socPct', comparator: 'below', value: 20 };

const described = (episodes) =>
  episodes
    .map(({ raisedAt, deviceId, clearedAt }) => `${raisedAt} ${deviceId} ${clearedAt}`)
    .sort();

test('the preview equals the alerts that the rule raised', async (t) => {
  const { server, owner } = await startHistorySite(t);
  const devices = [BATTERY, { ...BATTERY, serial: 'B2' }, INVERTER];
  const value = fc.constantFrom(null, 0, 28, 29.999, 30, 30.001, 31.999, 32, 60, 85, 100, 2500);
  const point = fc.record({ socPct: value, tempC: value });
  const step = fc.tuple(fc.constantFrom(5000, MINUTE_MS, HOUR_MS), point, point, point);
  const rules = fc.record({
    metric: fc.constantFrom('socPct', 'tempC'),
    comparator: fc.constantFrom('above', 'below'),
    value: fc.constant(30),
    deviceKind: fc.constantFrom(null, 'battery', 'inverter'),
    forSeconds: fc.constantFrom(0, 10, 120),
  });
  const check = async (rule, steps) => {
    const history = await addHistorySite(server, owner);
    const saved = await owner.post(history.route('rules'), rule);
    let ts = server.clock.now() - 6 * DAY_MS;
    const first = { socPct: 30, tempC: 30 };
    const reports = [[0, first, first, first], ...steps].map(([intervalMs, ...points]) => ({
      ts: isoTime((ts += intervalMs)),
      points: points.map((values, at) => ({ serial: devices[at].serial, ...values })),
    }));
    await history.send(reports.slice(0, 20), devices);
    await history.seal();
    await history.send(reports.slice(20), devices);

    const alerts = await owner.get(history.route('alerts', { state: 'all', limit: 1000 }));
    const raised = alerts.filter(({ ruleId }) => ruleId === saved.id);
    const { count, episodes } = await history.preview(rule);
    assert.deepEqual(described(episodes), described(raised));
    assert.equal(count, raised.length);
  };
  const steps = fc.array(step, { minLength: 30, maxLength: 60 });
  await fc.assert(fc.asyncProperty(rules, steps, check), { seed: 1, numRuns: 25 });
});

test('a viewer previews the last 7 days, and gets the full count with the newest 500', async (t) => {
  const { server, site, route, send } = await startHistorySite(t);
  const now = server.clock.now();
  const flapping = Array.from({ length: 1202 }, (_, at) =>
    reportAt(now - DAY_MS + at * REPORT_INTERVAL_MS, { socPct: at % 2 ? 45 : 55 }),
  );
  await send([reportAt(now - 8 * DAY_MS, { socPct: 45 }), ...flapping]);
  const viewer = await server.addMember(site, 'viewer');
  const preview = await viewer.post(route('rules/preview'), { ...LOW, value: 50 });
  assert.deepEqual([preview.count, preview.episodes.length], [601, 500]);
  assert.equal(preview.episodes.at(-1).raisedAt, flapping.at(-1).ts);
  assert.equal(preview.episodes.at(-1).clearedAt, null);
  assert.equal(Date.parse(preview.to) - Date.parse(preview.from), 7 * DAY_MS);
});

test('time to go follows the live trend, and ends when the site goes quiet', async (t) => {
  const { server, owner, route, send } = await startHistorySite(t);
  const timeToGo = async () => (await owner.get(route('time-to-go'))).timeToGo;
  assert.equal(await timeToGo(), null);
  const now = server.clock.now();
  await send(
    Array.from({ length: 21 }, (_, at) =>
      reportAt(now - (20 - at) * MINUTE_MS, { socPct: 60 - at / 2, batteryKw: -3 }),
    ),
  );
  assert.deepEqual(await timeToGo(), { target: 'threshold', socPct: 20, minutes: 60 });
  await server.skip(MINUTE_MS);
  assert.equal(await timeToGo(), null);
});
