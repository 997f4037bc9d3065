import assert from 'node:assert/strict';
import { test } from 'node:test';
import { granularityFor, rangeDays } from './chartRange.js';
import { DAY_MS } from './timing.js';

test('granularity is 5 minutes up to 2 days, hourly up to 31 and daily beyond', () => {
  const spans = [2 * DAY_MS, 2 * DAY_MS + 1, 31 * DAY_MS, 31 * DAY_MS + 1];
  assert.deepEqual(
    spans.map((span) => granularityFor(0, span)),
    ['5min', 'hour', 'hour', 'day'],
  );
});

test('a 25-hour day counts as one day', () => {
  const weekend = [Date.parse('2025-10-25T00:00+01:00'), Date.parse('2025-10-27T00:00Z')];
  assert.equal(rangeDays(...weekend, 'Europe/London'), 2);
  assert.equal(granularityFor(...weekend, 'Europe/London'), '5min');
});
