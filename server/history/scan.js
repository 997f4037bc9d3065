import { setImmediate as nextTurn } from 'node:timers/promises';
import { floorTo } from '../../domain/localTime.js';
import { HOUR_MS } from '../../domain/timing.js';
import { columnKey, countBefore, decodeBlock, recordsBetween } from './blocks.js';
import { pagesOfBlocks } from './storedRows.js';
import { Timeline } from './timeline.js';

const VALUES_PER_TURN = 100_000;

/**
 * Gives a site's readings of one field in time order, sealed or not, as `{ block, first, end }`:
 * the rows of each block that lie in the range, which excludes `to`.
 */
export async function* scanReadings({ db, site, tail }, devices, field, from, to) {
  if (devices.length === 0) return;
  const keys = new Set(devices.map((device) => columnKey(device, field)));
  const range = { siteNo: site.no, from: floorTo(from, HOUR_MS), to };
  let values = 0;
  for await (const page of pagesOfBlocks(db, range, keys)) {
    const timeline = new Timeline(page.rows, (row) => decodeBlock(row, keys));
    timeline.add(recordsBetween(tail, page.from, page.to));
    for (const block of timeline.blocksBetween(from, to)) {
      const [first, end] = [countBefore(block.times, from), countBefore(block.times, to)];
      if (first < end) yield { block, first, end };
      values += block.times.length * devices.length;
      if (values < VALUES_PER_TURN) continue;
      values = 0;
      await nextTurn();
    }
  }
}
