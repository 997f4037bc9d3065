import { heldUntil, HOLD_MS } from '../../domain/energy.js';
import { SECOND_MS } from '../../domain/timing.js';
import { isoTime } from '../http/isoTime.js';
import { columnKey } from './blocks.js';
import { Buckets, meanLevel } from './buckets.js';
import { UNKNOWN } from './columns.js';
import { scanReadings } from './scan.js';
import { seriesJson } from './seriesJson.js';

export const CURVE_FIELDS = ['min', 'mean', 'max'];

/** Readings of one bucket are summed here first, as adding each to it took most of the time. */
function addColumn(buckets, values, { block: { times }, first, end }, afterLast) {
  const { from, bucketMs } = buckets;
  for (let row = first; row < end; row++) {
    const bucket = Math.floor((times[row] - from) / bucketMs);
    const bucketEnd = from + (bucket + 1) * bucketMs;
    let heldMs = 0;
    let sum = 0;
    let min = Infinity;
    let max = -Infinity;
    for (; row + 1 < end && times[row + 1] < bucketEnd; row++) {
      const value = values[row];
      if (value === UNKNOWN) continue;
      const ms = heldUntil(times[row], times[row + 1]) - times[row];
      heldMs += ms;
      sum += ms * value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    buckets.merge(bucket, heldMs, sum, min, max);
    // The bucket's last reading may hold into the next ones.
    const until = heldUntil(times[row], row + 1 < end ? times[row + 1] : afterLast);
    if (values[row] !== UNKNOWN) buckets.add(times[row], until, values[row]);
  }
}

function addRows(buckets, keys, rows, afterLast) {
  for (const key of keys) {
    const values = rows.block.columns.get(key);
    if (values) addColumn(buckets, values, rows, afterLast);
  }
}

/** The JSON of these devices' lowest, mean and highest reading, in equal buckets. */
export async function readCurve(source, devices, { metric, from, to, buckets: most }) {
  const bucketMs = Math.ceil((to - from) / most / SECOND_MS) * SECOND_MS;
  const count = Math.ceil((to - from) / bucketMs);
  const buckets = new Buckets(from, bucketMs, count);
  const keys = devices.map((device) => columnKey(device, metric));

  // How long a block's last report holds is known only from the next block.
  let waiting = null;
  const until = from + count * bucketMs + HOLD_MS;
  for await (const rows of scanReadings(source, devices, metric, from - HOLD_MS, until)) {
    if (waiting) addRows(buckets, keys, waiting, rows.block.times[rows.first]);
    waiting = rows;
  }
  if (waiting) addRows(buckets, keys, waiting, Infinity);

  const times = Array.from({ length: count }, (_, at) => from + at * bucketMs);
  const values = times.flatMap((_, at) => {
    const [min, max] = [buckets.min(at), buckets.max(at)];
    return [min, meanLevel(buckets.heldMs(at), buckets.sum(at), min, max), max];
  });
  const head = { from: isoTime(from), to: isoTime(to), bucketMs };
  return seriesJson(head, times, CURVE_FIELDS, Float64Array.from(values));
}
