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

/** A decoder that reports a damaged row to `onDamage` and gives `fallback()` in its place. */
const tolerant = (decode, fallback, onDamage) => (row) => {
  try {
    return decode(row);
  } catch (error) {
    if (!(error instanceof DamagedHistoryError)) throw error;
    onDamage(error, row);
    return fallback();
  }
};

const openTimeline = (rows, onDamage) =>
  new Timeline(
    rows,
    tolerant(decodeBlock, () => EMPTY_BLOCK, onDamage),
  );

/**
 * Lays sorted records over what is stored, in memory. Gives the timeline, and the rollups that
 * changed by the start of their day. A damaged row counts as empty once `onDamage` returns.
 */
export function applyRecords({ site, records }, neighbours, onDamage) {
  const timeline = openTimeline(neighbours.blocks.get(site.no), onDamage);
  const storedDays = new Map(neighbours.rollups.get(site.no).map((row) => [row.startAt, row]));
  const decodeDay = tolerant(decodeBuckets, emptyRollup, onDamage);
  const rollups = new Map();
  const rollupOf = (dayStart) => {
    if (!rollups.has(dayStart)) {
      const row = storedDays.get(dayStart);
      rollups.set(dayStart, row ? decodeDay(row) : emptyRollup());
    }
    return rollups.get(dayStart);
  };

  const plan = planTotals(site.devices);
  for (const range of affectedRanges(timeline, timeline.add(records))) {
    rollUp(timeline, plan, range, rollupOf);
  }
  return { timeline, rollups };
}

const rollupRow = (site, startAt, rollup) => ({
  siteNo: site.no,
  startAt,
  summary: encodeSummary(rollup, startAt, site.timezone),
  buckets: encodeBuckets(rollup),
});

async function rebuildRollup(trx, site, dayStart, onDamage) {
  const day = { from: dayStart, to: dayStart + DAY_MS };
  const hours = { siteNo: site.no, from: day.from - HOUR_MS, to: day.to + HOUR_MS };
  const rows = (await loadRanges(trx, 'blocks', 'readings', [hours])).get(site.no);
  const rollup = emptyRollup();
  rollUp(openTimeline(rows, onDamage), planTotals(site.devices), day, () => rollup);
  await upsert(trx, 'rollups', KEY, [rollupRow(site, dayStart, rollup)]);
}

/**
 * Moves records into blocks and rollups. Each batch is `{ site, records }`, at most one for a site.
 * Records may be late, unordered or already sealed. Only one server may seal a site at a time.
 *
 * Damage is logged and written over, or the site's journal would grow for ever. A damaged rollup
 * is rebuilt from the blocks.
 */
export async function sealRecords(trx, batches, log = console) {
  const additions = batches
    .filter(({ records }) => records.length > 0)
    .map(({ site, records }) => ({ site, records: sortRecords(records) }));
  const neighbours = await loadNeighbours(trx, additions);
  const blockRows = [];
  const rollupRows = [];
  const rebuilds = [];
  for (const addition of additions) {
    const { site } = addition;
    const onDamage = (error, row) => {
      log.error(`Site ${site.id}: ${error.message}. Sealing goes on without them.`);
      if (row.buckets) rebuilds.push(() => rebuildRollup(trx, site, row.startAt, onDamage));
    };
    const { timeline, rollups } = applyRecords(addition, neighbours, onDamage);
    for (const row of timeline.changedRows()) blockRows.push({ siteNo: site.no, ...row });
    for (const [dayStart, rollup] of rollups) rollupRows.push(rollupRow(site, dayStart, rollup));
  }
  await upsert(trx, 'blocks', KEY, blockRows);
  await upsert(trx, 'rollups', KEY, rollupRows);
  for (const rebuild of rebuilds) await rebuild();
}
