import { floorTo } from '../../domain/localTime.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/timing.js';
import { decodeBuckets, encodeSummary } from './rollups.js';
import { visitDays } from './totals.js';

const UPKEEP_INTERVAL_MS = 2 * SECOND_MS;
const SITES_PER_RUN = 200;
const BLOCKS_PER_RUN = 200;
const DAYS_PER_RUN = 100;

/** Deletes raw readings past the retention, a few sites and blocks a run. Rollups stay. */
export function startRetention({ config, db, clock, jobs }) {
  if (config.retentionDays === null) return;
  let afterSiteNo = 0;
  jobs.every(UPKEEP_INTERVAL_MS, 'Deleting old readings', async () => {
    const cutoff = floorTo(clock.now() - config.retentionDays * DAY_MS, HOUR_MS);
    const sites = await db
      .selectFrom('sites')
      .select('no')
      .where('no', '>', afterSiteNo)
      .orderBy('no')
      .limit(SITES_PER_RUN)
      .execute();
    const siteNos = sites.map(({ no }) => no);
    const deleted = siteNos.length > 0 ? await deleteBlocksBefore(db, siteNos, cutoff) : 0;
    if (deleted < BLOCKS_PER_RUN) afterSiteNo = siteNos[SITES_PER_RUN - 1] ?? 0;
  });
}

async function deleteBlocksBefore(db, siteNos, cutoff) {
  const oldest = db
    .selectFrom('blocks')
    .select(['siteNo', 'startAt'])
    .where('siteNo', 'in', siteNos)
    .where('startAt', '<', cutoff)
    .orderBy('siteNo')
    .orderBy('startAt')
    .limit(BLOCKS_PER_RUN);
  const { numDeletedRows } = await db
    .deleteFrom('blocks')
    .where((eb) => eb(eb.refTuple('siteNo', 'startAt'), 'in', oldest))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

async function recutSummaries(db, site, dayStarts) {
  const recut = [];
  await visitDays(db, site.no, dayStarts, (row) => {
    recut.push({ ...row, summary: encodeSummary(decodeBuckets(row), row.startAt, site.timezone) });
  });
  await db.transaction().execute(async (trx) => {
    for (const { startAt, buckets, summary } of recut) {
      await trx
        .updateTable('rollups')
        .set({ summary })
        .where('siteNo', '=', site.no)
        .where('startAt', '=', startAt)
        // If the day was sealed again meanwhile, it already has a newer summary.
        .where('buckets', '=', buckets)
        .execute();
    }
  });
}

/**
 * After a change of time zone, reads find summaries cut at the wrong midnights and fall back on
 * the buckets. They pass those days to the returned function, and this job makes them fast again.
 */
export function startRecutting({ db, jobs }) {
  const waiting = new Map();
  jobs.every(UPKEEP_INTERVAL_MS, 'Recutting day totals', async () => {
    if (waiting.size === 0) return;
    const [{ site, dayStarts }] = waiting.values();
    waiting.delete(site.no);
    const rest = dayStarts.slice(DAYS_PER_RUN);
    if (rest.length > 0) waiting.set(site.no, { site, dayStarts: rest });
    await recutSummaries(db, site, dayStarts.slice(0, DAYS_PER_RUN));
  });
  return (site, dayStarts) => {
    if (dayStarts.length > 0) waiting.set(site.no, { site, dayStarts });
  };
}
