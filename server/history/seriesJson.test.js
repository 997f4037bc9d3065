import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isoTime } from '../http/isoTime.js';
import { seriesJson } from './seriesJson.js';

test('a series is written exactly as JSON.stringify would write it', async () => {
  const value = fc.oneof(
    fc.double({ min: -1e14, max: 1e14 }),
    fc.integer({ min: -2000, max: 2000 }).map((tens) => tens * 10),
    fc.constantFrom(
      NaN,
      Infinity,
      -Infinity,
      -0,
      -0.4,
      999.5,
      1e4,
      2 ** 31 - 1,
      2 ** 31,
      -(2 ** 31),
    ),
  );
  const rows = fc.array(fc.tuple(fc.integer({ min: -1e9, max: Date.UTC(3000, 0) }), value, value));
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), rows, async (title, table) => {
    const times = table.map(([ts]) => ts);
    const values = table.flatMap((row) => row.slice(1));
    const points = table.map(([ts, low, high]) => ({
      ts: isoTime(ts),
      low: Math.round(low) / 1000,
      high: Math.round(high) / 1000,
    }));
    const written = await seriesJson({ title }, times, ['low', 'high'], values);
    assert.equal(String(written), JSON.stringify({ title, points }));
  });
  const long = Array.from({ length: 1500 }, (_, index) => [index, index + 1, -index]);
  await fc.assert(property, { seed: 1, numRuns: 1000, examples: [['long', long]] });
});
