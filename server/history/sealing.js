import { planTotals } from '../../domain/siteTotals.js';
import { DAY_MS, HOUR_MS } from '../../domain/timing.js';
import { upsert } from '../db/batches.js';
import { decodeBlock, EMPTY_BLOCK, sortRecords } from './blocks.js';
import { DamagedHistoryError } from './envelope.js';
import { decodeBuckets, emptyRollup, encodeBuckets, encodeSummary } from './rollups.js';
import { affectedRanges, BUCKET_REACH_MS, REPORT_REACH_MS, rollUp } from './rollUp.js';
import { loadRanges, rangesAround } from './storedRows.js';
import { Timeline } from './timeline.js';

const KEY = ['siteNo', 'startAt'];

/** Reads all the stored rows that adding each `{ site, records }` can need, in two queries. */
export async function loadNeighbours(db, additions) {
  const around = (reachMs, stepMs) =>
    additions.flatMap(({ site, records }) =>
      rangesAround(records.times, reachMs, stepMs).map((range) => ({ siteNo: site.no, ...range })),
    );
  return {
    blocks: await loadRanges(db, 'blocks', 'readings', around(REPORT_REACH_MS, HOUR_MS)),
    rollups: await loadRanges(db, 'rollups', 'buckets', around(BUCKET_REACH_MS, DAY_MS)),
  };
}

/**
 * Lays sorted records over what is stored, in memory. Gives the timeline, and the rollups that
 * changed by the start of their day. A damaged row counts as empty once `onDamage` returns.
 */
export function applyRecords({ site, records }, neighbours, onDamage) {
  const decodeOr = (decode, row, fallback) => {
    try {
      return decode(row);
    } catch (error) {
      if (!(error instanceof DamagedHistoryError)) throw error;
      onDamage(error);
      return fallback();
    }
  };
  const timeline = new Timeline(neighbours.blocks.get(site.no), (row) =>
    decodeOr(decodeBlock, row, () => EMPTY_BLOCK),
  );
  const storedDays = new Map(neighbours.rollups.get(site.no).map((row) => [row.startAt, row]));
  const rollups = new Map();
  const rollupOf = (dayStart) => {
    if (!rollups.has(dayStart)) {
      const row = storedDays.get(dayStart);
      rollups.set(dayStart, row ? decodeOr(decodeBuckets, row, emptyRollup) : emptyRollup());
    }
    return rollups.get(dayStart);
  };

  const plan = planTotals(site.devices);
  for (const range of affectedRanges(timeline, timeline.add(records))) {
    rollUp(timeline, plan, range, rollupOf);
  }
  return { timeline, rollups };
}

/**
 * Moves records into blocks and rollups. Each batch is `{ site, records }`, at most one for a site.
 * Records may be late, unordered or already sealed. Only one server may seal a site at a time.
 *
 * Damage is logged and written over, since failing here would stop every site's ingest.
 */
export async function sealRecords(trx, batches, log = console) {
  const additions = batches
    .filter(({ records }) => records.length > 0)
    .map(({ site, records }) => ({ site, records: sortRecords(records) }));
  const neighbours = await loadNeighbours(trx, additions);
  const blockRows = [];
  const rollupRows = [];
  for (const addition of additions) {
    const { id, no: siteNo, timezone } = addition.site;
    const logDamage = ({ message }) => log.error(`Site ${id}: ${message}. Sealing without them.`);
    const { timeline, rollups } = applyRecords(addition, neighbours, logDamage);
    for (const row of timeline.changedRows()) blockRows.push({ siteNo, ...row });
    for (const [startAt, rollup] of rollups) {
      const summary = encodeSummary(rollup, startAt, timezone);
      rollupRows.push({ siteNo, startAt, summary, buckets: encodeBuckets(rollup) });
    }
  }
  await upsert(trx, 'blocks', KEY, blockRows);
  await upsert(trx, 'rollups', KEY, rollupRows);
}
