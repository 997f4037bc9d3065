import { SECOND_MS } from '../../domain/timing.js';
import { decodeBuckets, encodeSummary } from './rollups.js';
import { visitDays } from './totals.js';

const INTERVAL_MS = 2 * SECOND_MS;
const DAYS_PER_RUN = 100;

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
  jobs.every(INTERVAL_MS, 'Recutting day totals', async () => {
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
