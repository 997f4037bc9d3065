import { HOLD_MS } from '../../domain/energy.js';
import { floorTo } from '../../domain/localTime.js';
import { HOUR_MS } from '../../domain/timing.js';
import { countBefore, EMPTY_BLOCK, encodeBlock, recordsBetween, withRecords } from './blocks.js';

const hourEnd = (ts) => floorTo(ts, HOUR_MS) + HOUR_MS;

/**
 * Some of a site's stored blocks, decoded only when needed, with new records laid over them.
 * A block answers for the time from its start to the next block's, or to the end of its hour.
 */
export class Timeline {
  #starts;
  #entries;
  #decode;

  /** `rows` are stored blocks in time order, and `decode` turns one into a block. */
  constructor(rows, decode) {
    this.#starts = rows.map((row) => row.startAt);
    this.#entries = rows.map((row) => ({ row, block: null, changed: false }));
    this.#decode = decode;
  }

  #blockAt(index) {
    const entry = this.#entries[index];
    return (entry.block ??= this.#decode(entry.row));
  }

  #endOf(index) {
    return Math.min(hourEnd(this.#starts[index]), this.#starts[index + 1] ?? Infinity);
  }

  /** The index of the first block that ends after `ts`. */
  #firstReaching(ts) {
    const after = countBefore(this.#starts, ts + 1);
    return after > 0 && this.#endOf(after - 1) > ts ? after - 1 : after;
  }

  #openBlockFor(ts) {
    const index = this.#firstReaching(ts);
    if (!(this.#starts[index] <= ts)) {
      this.#starts.splice(index, 0, floorTo(ts, HOUR_MS));
      this.#entries.splice(index, 0, { row: null, block: EMPTY_BLOCK, changed: false });
    }
    return index;
  }

  /** Adds sorted records. Gives `{ first, last }`, their times, for each block that changed. */
  add(records) {
    const changes = [];
    for (let done = 0; done < records.times.length;) {
      const first = records.times[done];
      const index = this.#openBlockFor(first);
      const added = recordsBetween(records, first, this.#endOf(index));
      const block = withRecords(this.#blockAt(index), added);
      done += added.times.length;
      if (block === this.#blockAt(index)) continue;
      Object.assign(this.#entries[index], { block, changed: true });
      changes.push({ first, last: records.times[done - 1] });
    }
    return changes;
  }

  /** The blocks that overlap the range, which excludes `to`. */
  *blocksBetween(from, to) {
    for (let index = this.#firstReaching(from); this.#starts[index] < to; index++) {
      yield this.#blockAt(index);
    }
  }

  /** The time of the last report before `ts`, if it is near enough to be held until then. */
  reportBefore(ts) {
    let index = countBefore(this.#starts, ts) - 1;
    for (; index >= 0 && this.#endOf(index) > ts - HOLD_MS; index--) {
      const { times } = this.#blockAt(index);
      const count = countBefore(times, ts);
      if (count > 0) return ts - times[count - 1] <= HOLD_MS ? times[count - 1] : null;
    }
    return null;
  }

  /** The time of the first report after `ts`, if one at `ts` would be held until then. */
  reportAfter(ts) {
    for (const { times } of this.blocksBetween(ts + 1, ts + HOLD_MS + 1)) {
      const count = countBefore(times, ts + 1);
      if (count < times.length) return times[count] - ts <= HOLD_MS ? times[count] : null;
    }
    return null;
  }

  /** The rows to store for the blocks that `add` changed. */
  changedRows() {
    return this.#entries.flatMap(({ block, changed }, index) =>
      changed ? encodeBlock(block, this.#starts[index]) : [],
    );
  }
}
