import { heldUntil, HOLD_MS, SERIES, seriesValue } from '../../domain/energy.js';
import { floorTo } from '../../domain/localTime.js';
import { DAY_MS } from '../../domain/timing.js';
import { countBefore } from './blocks.js';
import { Buckets } from './buckets.js';
import { BUCKET_MS, BUCKETS_PER_DAY, COVERED_MS, LAYOUT, REPORTED } from './rollups.js';
import { siteFigures } from './siteFigures.js';

/** How far from a report the buckets that it changes can lie. */
export const BUCKET_REACH_MS = HOLD_MS + BUCKET_MS;

/** How far from a report the other reports that fill those buckets can lie. */
export const REPORT_REACH_MS = BUCKET_REACH_MS + HOLD_MS;

const SERIES_LAYOUTS = SERIES.map(({ name }) => LAYOUT[name]);

/** The runs of whole buckets, `{ from, to }`, that the changes of `timeline.add` affect. */
export function affectedRanges(timeline, changes) {
  const ranges = [];
  for (const { first, last } of changes) {
    const from = floorTo(timeline.reportBefore(first) ?? first, BUCKET_MS);
    const to = floorTo(timeline.reportAfter(last) ?? last, BUCKET_MS) + BUCKET_MS;
    if (ranges.at(-1)?.to >= from) ranges.at(-1).to = to;
    else ranges.push({ from, to });
  }
  return ranges;
}

function addSeries(buckets, series, times, untils, figures) {
  for (let row = 0; row < figures.length; row++) {
    if (Number.isNaN(figures[row])) continue;
    buckets.add(times[row], untils[row], seriesValue(series, figures[row]));
  }
}

function gather(timeline, plan, from, to) {
  const newBuckets = () => new Buckets(from, BUCKET_MS, (to - from) / BUCKET_MS);
  const coverage = newBuckets();
  const bySeries = SERIES.map(newBuckets);
  const since = timeline.reportBefore(from + 1) ?? from;
  for (const block of timeline.blocksBetween(since, to)) {
    const [first, end] = [countBefore(block.times, since), countBefore(block.times, to)];
    if (first === end) continue;
    const times = block.times.subarray(first, end);
    const afterLast = timeline.reportAfter(times.at(-1)) ?? Infinity;
    const untils = new Float64Array(times.length);
    for (let row = 0; row < times.length; row++) {
      untils[row] = heldUntil(times[row], row + 1 < times.length ? times[row + 1] : afterLast);
      coverage.add(times[row], untils[row], 0);
    }
    for (const planned of plan) {
      let figures;
      SERIES.forEach((series, index) => {
        if (series.field !== planned.field) return;
        figures ??= siteFigures(planned, block, first, end);
        addSeries(bySeries[index], series, times, untils, figures);
      });
    }
  }
  return { coverage, bySeries };
}

function storeBucket(rollup, place, { coverage, bySeries }, bucket) {
  const at = (measure) => measure * BUCKETS_PER_DAY + place;
  // More reports never cover less. If these do, the bucket's readings were deleted for their age.
  const coveredMs = coverage.heldMs(bucket);
  const hasReports = coverage.min(bucket) === 0;
  if (!hasReports || coveredMs < rollup[at(COVERED_MS)]) return;

  let reported = 0;
  SERIES_LAYOUTS.forEach(({ bit, heldMs, sum, min, max }, index) => {
    const buckets = bySeries[index];
    if (buckets.min(bucket) <= buckets.max(bucket)) reported |= bit;
    rollup[at(heldMs)] = buckets.heldMs(bucket);
    rollup[at(sum)] = buckets.sum(bucket);
    if (min === null) return;
    rollup[at(min)] = Math.round(buckets.min(bucket));
    rollup[at(max)] = Math.round(buckets.max(bucket));
  });
  rollup[at(COVERED_MS)] = coveredMs;
  rollup[at(REPORTED)] = reported;
}

/**
 * Works out a run of buckets afresh from the reports, so neither their order nor a resend matters.
 * `plan` comes from `planTotals`, and `rollupOf(dayStart)` gives the rollup to write to.
 */
export function rollUp(timeline, plan, { from, to }, rollupOf) {
  const gathered = gather(timeline, plan, from, to);
  for (let ts = from, bucket = 0; ts < to; ts += BUCKET_MS, bucket++) {
    const dayStart = floorTo(ts, DAY_MS);
    storeBucket(rollupOf(dayStart), (ts - dayStart) / BUCKET_MS, gathered, bucket);
  }
}
