import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

const TICK_SPACING = 42;
const MARK_SPACING = 4;

const isKnown = (value) => typeof value === 'number';

/** The lowest and highest value of a series at one point: its bucket's range, or else its mean. */
const lowOf = (series, point) => point[series.minKey] ?? point[series.key];
const highOf = (series, point) => point[series.maxKey] ?? point[series.key];

/**
 * Gives the server's points `start`, `end` and `at` in ms. A point stands for the bucket up to the
 * next one, and is drawn at that bucket's middle.
 */
export function placeBuckets(points, from, to) {
  const starts = points.map((point) => Date.parse(point.ts));
  return points.map((point, index) => {
    const start = Math.max(starts[index], from);
    const end = Math.min(starts[index + 1] ?? to, to);
    return { ...point, start, end, at: (start + end) / 2 };
  });
}

/** `{ low, high }` of one series, or null when it has no known value. */
export function extentOf(series, points) {
  const known = points.filter((point) => isKnown(point[series.key]));
  if (known.length === 0) return null;
  return {
    low: Math.min(...known.map((point) => lowOf(series, point))),
    high: Math.max(...known.map((point) => highOf(series, point))),
  };
}

/**
 * A vertical scale with round ends that holds all of `values`. `minSpan` keeps sensor noise on a
 * steady reading from filling the chart.
 */
export function valueScale({ values, minSpan, top, bottom }) {
  const low = values.length > 0 ? Math.min(...values) : 0;
  const high = Math.max(low + minSpan, ...values);
  const count = Math.max(2, Math.round((bottom - top) / TICK_SPACING));
  const y = scaleLinear([low, high], [bottom, top]).nice(count);
  return { y, ticks: y.ticks(count) };
}

/** Those of `labels`, each with a `value`, that lie at least `gap` from every earlier one kept. */
export function spacedOut(labels, y, gap) {
  const kept = [];
  for (const label of labels) {
    if (kept.every(({ value }) => Math.abs(y(value) - y(label.value)) >= gap)) kept.push(label);
  }
  return kept;
}

export const timeScale = ({ from, to, left, right }) =>
  scaleLinear([from, to], [left, right]).clamp(true);

/**
 * SVG paths for one series. Unknown points break the line, so a point between two gaps would
 * vanish: those come back in `lone`, to be drawn as dots.
 */
export function seriesShapes(series, buckets, x, y) {
  const isDefined = (point) => isKnown(point?.[series.key]);
  const atTime = (point) => x(point.at);
  const atMean = (point) => y(point[series.key]);
  const atLow = (point) => y(series.minKey ? lowOf(series, point) : 0);
  const atHigh = (point) => y(highOf(series, point));
  return {
    line: line(atTime, atMean).defined(isDefined).digits(1)(buckets),
    band: area(atTime, atLow, atHigh).defined(isDefined).digits(1)(buckets),
    lone: buckets
      .filter(
        (point, index) =>
          isDefined(point) && !isDefined(buckets[index - 1]) && !isDefined(buckets[index + 1]),
      )
      .map((point) => ({ x: atTime(point), y: atMean(point) })),
  };
}

/** Marks as `{ spot, cx, cy, color }`, without those that another of their colour would cover. */
export function placeMarks(marks, x, y) {
  const bySpot = new Map();
  for (const { ts, value, color } of marks) {
    const [cx, cy] = [x(ts), y(value)];
    const spot = [Math.round(cx / MARK_SPACING), Math.round(cy / MARK_SPACING), color].join();
    bySpot.set(spot, { spot, cx, cy, color });
  }
  return [...bySpot.values()];
}

/** The index of the bucket that holds `ts`, or of the nearest one when none does. */
export function bucketIndexAt(buckets, ts) {
  const index = buckets.findIndex((bucket) => ts < bucket.end);
  return index === -1 ? buckets.length - 1 : index;
}

/** How many times the readings stop and then start again. */
export function countGaps(series, points) {
  const known = points.map((point) => series.some(({ key }) => isKnown(point[key])));
  const runs = known.filter((isSet, index) => isSet && !known[index - 1]).length;
  return Math.max(0, runs - 1);
}
