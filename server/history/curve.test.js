import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOLD_MS } from '../../domain/energy.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { addHistorySite, reportAt, startHistorySite } from '../../testing/history.js';
import { isoTime } from '../http/isoTime.js';

const FROM = Date.UTC(2026, 0, 10, 23);

/** One bucket, worked out the slow and obvious way. */
function expectedPoint(readings, start, end) {
  const spans = readings
    .map(({ ts, value }, index) => {
      const next = readings[index + 1]?.ts;
      const until = next - ts <= HOLD_MS ? next : ts;
      return { ts, value, ms: Math.min(until, end) - Math.max(ts, start) };
    })
    .filter(({ ts, value, ms }) => value !== null && (ms > 0 || (ts >= start && ts < end)));
  if (spans.length === 0) return { ts: isoTime(start), min: null, mean: null, max: null };
  const total = (part) => spans.reduce((sum, span) => sum + part(span), 0);
  const values = spans.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const heldMs = total(({ ms }) => ms);
  const mean =
    heldMs > 0 ? total(({ ms, value }) => ms * value * 1000) / heldMs : (min + max) * 500;
  return { ts: isoTime(start), min, mean: Math.round(mean) / 1000, max };
}

test('the curve follows the readings across buckets, blocks, gaps and unknown values', async (t) => {
  const { server, owner } = await startHistorySite(t);
  const interval = fc.constantFrom(5000, 55_000, 4 * MINUTE_MS, HOLD_MS, HOLD_MS + 1);
  const steps = fc.array(fc.tuple(interval, fc.constantFrom(null, 40, 40, 41, 55)), {
    minLength: 40,
    maxLength: 60,
  });
  async function check(intervals, buckets) {
    const history = await addHistorySite(server, owner);
    let ts = FROM - 20 * MINUTE_MS;
    const readings = intervals.map(([ms, value]) => ({ ts: (ts += ms), value }));
    await history.send(readings.map((one) => reportAt(one.ts, { socPct: one.value, pvKw: 1 })));
    const range = { from: isoTime(FROM), to: isoTime(FROM + 3 * HOUR_MS) };
    const { points, bucketMs } = await history.readings({ ...range, metric: 'socPct', buckets });
    const starts = Array.from({ length: buckets }, (_, index) => FROM + index * bucketMs);
    const expected = starts.map((start) => expectedPoint(readings, start, start + bucketMs));
    assert.deepEqual(points, expected);
  }
  const property = fc.asyncProperty(steps, fc.constantFrom(1, 9, 180), check);
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
