import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { localDate, periodEdges, startOfLocalDate } from './localTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './timing.js';

const hoursBetween = (edges) => edges.slice(1).map((end, at) => (end - edges[at]) / HOUR_MS);

function edgesOfDate(unit, date, timezone) {
  const start = startOfLocalDate(date, timezone);
  const [, end] = periodEdges('day', start, start + 1, timezone);
  return periodEdges(unit, start, end, timezone);
}

test('days are as long as daylight saving makes them', () => {
  for (const [date, timezone, hours] of [
    ['2025-03-30', 'Europe/London', 23],
    ['2025-10-26', 'Europe/London', 25],
    ['2025-03-09', 'America/Havana', 23],
    ['2025-11-02', 'America/Havana', 25],
    ['2025-04-05', 'America/Santiago', 25],
    ['2025-09-28', 'Pacific/Chatham', 23],
  ]) {
    assert.deepEqual(hoursBetween(edgesOfDate('day', date, timezone)), [hours]);
    assert.deepEqual(hoursBetween(edgesOfDate('hour', date, timezone)), Array(hours).fill(1));
  }
});

test('hours stay on the hour where clocks move by 30 minutes', () => {
  const timezone = 'Australia/Lord_Howe';
  for (const date of ['2025-04-06', '2025-10-05']) {
    const edges = edgesOfDate('hour', date, timezone);
    assert.ok(edges.every((edge) => moment.tz(edge, timezone).minutes() === 0));
    for (let ts = edges[0]; ts < edges.at(-1); ts += 10 * MINUTE_MS) {
      const expected = edges.findLast((edge) => edge <= ts);
      assert.equal(periodEdges('hour', ts, ts + 1, timezone)[0], expected);
    }
  }
});

test('in every zone, periods cover the range and start where the local calendar turns', () => {
  const lengths = { day: 10, month: 7, year: 4 };
  const property = fc.property(
    fc.constantFrom(...moment.tz.names()),
    fc.constantFrom(...Object.keys(lengths)),
    fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) }),
    (timezone, unit, from) => {
      const to = from + 366 * DAY_MS;
      const edges = periodEdges(unit, from, to, timezone);
      const label = (ts) => localDate(ts, timezone).slice(0, lengths[unit]);
      assert.ok(edges[0] <= from && from < edges[1] && edges.at(-2) < to && to <= edges.at(-1));
      assert.equal(localDate(from, timezone), moment.tz(from, timezone).format('YYYY-MM-DD'));
      edges.slice(1).forEach((end, at) => {
        assert.equal(label(end - 1), label(edges[at]));
        assert.notEqual(label(end), label(end - 1));
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
