import { setImmediate as nextTurn } from 'node:timers/promises';
import { floorTo } from '../../domain/localTime.js';
import { DAY_MS } from '../../domain/timing.js';
import { inBatches } from '../db/batches.js';
import { countBefore, recordsBetween } from './blocks.js';
import { DamagedHistoryError } from './envelope.js';
import {
  addMeasures,
  BUCKET_MS,
  bucketsBefore,
  BUCKETS_PER_DAY,
  decodeBuckets,
  decodeSummary,
  emptyTotals,
  MEASURES,
  PIECE_HEADER,
  PIECE_LENGTH,
} from './rollups.js';
import { BUCKET_REACH_MS } from './rollUp.js';
import { applyRecords, loadNeighbours } from './sealing.js';
import { loadRanges, loadSummaries, pagesOf } from './storedRows.js';

const SUMMARIES_PER_TURN_MS = 400 * DAY_MS;
const ROLLUPS_PER_TURN = 16;

/** Totals for each span between ascending `edges`. What lies outside them is dropped. */
class SpanTotals {
  constructor(edges) {
    this.edges = Float64Array.from(edges);
    this.spans = edges.length - 1;
    this.totals = emptyTotals(this.spans);
  }

  #spanAt(ts) {
    return countBefore(this.edges, ts + 1) - 1;
  }

  addRollup(dayStart, rollup) {
    for (let span = Math.max(0, this.#spanAt(dayStart)); span < this.spans; span++) {
      const first = bucketsBefore(this.edges[span], dayStart);
      if (first === BUCKETS_PER_DAY) return;
      const end = bucketsBefore(this.edges[span + 1], dayStart);
      addMeasures(this.totals, span * MEASURES, rollup, BUCKETS_PER_DAY, first, end);
    }
  }

  /** Adds a day by its summary, unless an edge falls inside one of its pieces. */
  addPieces(dayStart, pieces) {
    const firstSpan = this.#spanAt(dayStart);
    for (let at = 0, span = firstSpan; at < pieces.length; at += PIECE_LENGTH) {
      const end = dayStart + pieces[at + 1] * BUCKET_MS;
      if (this.edges[span + 1] < end) return false;
      if (this.edges[span + 1] === end) span++;
    }
    for (
      let at = 0, span = firstSpan;
      at < pieces.length && span < this.spans;
      at += PIECE_LENGTH
    ) {
      const first = at + PIECE_HEADER;
      if (span >= 0) addMeasures(this.totals, span * MEASURES, pieces, 1, first, first + 1);
      if (this.edges[span + 1] === dayStart + pieces[at + 1] * BUCKET_MS) span++;
    }
    return true;
  }
}

// A damaged summary is no loss, as the day's buckets hold the same.
function addSummary(spanTotals, row) {
  try {
    return spanTotals.addPieces(row.startAt, decodeSummary(row));
  } catch (error) {
    if (error instanceof DamagedHistoryError) return false;
    throw error;
  }
}

/** The rollups that the unsealed tail changes, as sealing will write them. */
async function unsealedRollups({ db, site, tail }, from, to) {
  const records = recordsBetween(tail, from - BUCKET_REACH_MS, to + BUCKET_REACH_MS);
  if (records.times.length === 0) return new Map();
  const addition = { site, records };
  const neighbours = await loadNeighbours(db, [addition]);
  const rethrow = (error) => {
    throw error;
  };
  return applyRecords(addition, neighbours, rethrow).rollups;
}

/** Calls `visit` with the stored 5-minute buckets of each of these days, a few days at a turn. */
export async function visitDays(db, siteNo, dayStarts, visit) {
  for (const batch of inBatches(dayStarts, ROLLUPS_PER_TURN)) {
    const ranges = batch.map((from) => ({ siteNo, from, to: from + DAY_MS }));
    (await loadRanges(db, 'rollups', 'buckets', ranges)).get(siteNo).forEach(visit);
    await nextTurn();
  }
}

/**
 * Totals for the spans between `edges`, MEASURES numbers each. `source` is what `withHistory`
 * gives. With `wholeDays`, every edge is a local midnight and the days' summaries do the work.
 */
export async function readTotals(source, edges, { wholeDays }) {
  const { db, site } = source;
  const range = { siteNo: site.no, from: floorTo(edges[0], DAY_MS), to: edges.at(-1) };
  const spanTotals = new SpanTotals(edges);
  const addStored = (row) => spanTotals.addRollup(row.startAt, decodeBuckets(row));

  const unsealed = await unsealedRollups(source, edges[0], range.to);
  for (const [dayStart, rollup] of unsealed) spanTotals.addRollup(dayStart, rollup);
  const onlySealed = (rows) => rows.filter((row) => !unsealed.has(row.startAt));

  if (!wholeDays) {
    for await (const { rows } of pagesOf(db, 'rollups', 'buckets', range, ROLLUPS_PER_TURN)) {
      onlySealed(rows).forEach(addStored);
    }
    return spanTotals.totals;
  }

  const misfits = [];
  for (let { from } = range; from < range.to; from += SUMMARIES_PER_TURN_MS) {
    if (from > range.from) await nextTurn();
    const to = Math.min(range.to, from + SUMMARIES_PER_TURN_MS);
    const rows = await loadSummaries(db, { ...range, from, to });
    for (const row of onlySealed(rows)) if (!addSummary(spanTotals, row)) misfits.push(row.startAt);
  }
  await visitDays(db, site.no, misfits, addStored);
  source.onMisfits(misfits);
  return spanTotals.totals;
}
