const [HELD, SUM, MIN, MAX, WIDTH] = [0, 1, 2, 3, 4];

/** Gathers one quantity into equal spans of time: its extremes, and its integral over time. */
export class Buckets {
  constructor(from, bucketMs, count) {
    this.from = from;
    this.bucketMs = bucketMs;
    this.count = count;
    this.cells = new Float64Array(count * WIDTH);
    for (let at = 0; at < this.cells.length; at += WIDTH) {
      this.cells[at + MIN] = Infinity;
      this.cells[at + MAX] = -Infinity;
    }
  }

  /** Counts a value read at `ts` that lasts until `until`. Parts outside the buckets are dropped. */
  add(ts, until, value) {
    const { cells, bucketMs } = this;
    const end = until - this.from;
    let start = ts - this.from;
    if (start < 0) {
      if (end <= 0) return;
      start = 0;
    }
    for (let bucket = Math.floor(start / bucketMs); bucket < this.count; bucket++) {
      const stop = Math.min(end, (bucket + 1) * bucketMs);
      const at = bucket * WIDTH;
      cells[at + HELD] += stop - start;
      cells[at + SUM] += (stop - start) * value;
      if (value < cells[at + MIN]) cells[at + MIN] = value;
      if (value > cells[at + MAX]) cells[at + MAX] = value;
      if (stop === end) return;
      start = stop;
    }
  }

  /** Counts readings that all lie within one bucket, if there is such a bucket. */
  merge(bucket, heldMs, sum, min, max) {
    if (bucket < 0 || bucket >= this.count) return;
    const { cells } = this;
    const at = bucket * WIDTH;
    cells[at + HELD] += heldMs;
    cells[at + SUM] += sum;
    cells[at + MIN] = Math.min(cells[at + MIN], min);
    cells[at + MAX] = Math.max(cells[at + MAX], max);
  }

  heldMs(bucket) {
    return this.cells[bucket * WIDTH + HELD];
  }

  sum(bucket) {
    return this.cells[bucket * WIDTH + SUM];
  }

  min(bucket) {
    return this.cells[bucket * WIDTH + MIN];
  }

  max(bucket) {
    return this.cells[bucket * WIDTH + MAX];
  }
}

/**
 * The mean of SOC or temperature, or NaN. A reading that a gap follows has no duration, but it may
 * be the dip that raised an alert, so it still shows.
 */
export const meanLevel = (heldMs, sum, min, max) => (heldMs > 0 ? sum / heldMs : (min + max) / 2);
