import { heldUntil, HOLD_MS } from '../../domain/energy.js';
import { SECOND_MS } from '../../domain/timing.js';
import { isoTime } from '../http/isoTime.js';
import { columnKey } from './blocks.js';
import { Buckets, levelOf } from './buckets.js';
import { UNKNOWN } from './columns.js';
import { scanReadings } from './scan.js';

function addRows(buckets, keys, { block: { times, columns }, first, end }, afterLast) {
  for (const key of keys) {
    const values = columns.get(key);
    if (!values) continue;
    for (let row = first; row < end; row++) {
      if (values[row] === UNKNOWN) continue;
      const until = heldUntil(times[row], row + 1 < end ? times[row + 1] : afterLast);
      buckets.add(times[row], until, values[row]);
    }
  }
}

/** The lowest, mean and highest reading of these devices in at most `most` equal buckets. */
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

  const points = Array.from({ length: count }, (_, at) => ({
    ts: isoTime(from + at * bucketMs),
    ...levelOf(buckets.heldMs(at), buckets.sum(at), buckets.min(at), buckets.max(at)),
  }));
  return { from: isoTime(from), to: isoTime(to), bucketMs, points };
}
