import { inBatches } from '../db/batches.js';
import { removeUnusedFiles } from '../documents/files.js';

// Each removal waits for a group commit, so a fleet would take minutes one site at a time.
const REMOVALS_AT_ONCE = 25;

/**
 * The first step of deleting sites: at the commit, no one can reach them any more. Gives the ids
 * of their former members. `removeAbandonedSites` does the rest, now or after a restart.
 */
export async function abandonSites(trx, siteIds, now) {
  const userIds = new Set();
  for (const batch of inBatches(siteIds)) {
    await trx.updateTable('sites').set({ abandonedAt: now }).where('id', 'in', batch).execute();
    const members = await trx
      .deleteFrom('memberships')
      .where('siteId', 'in', batch)
      .returning('userId')
      .execute();
    for (const { userId } of members) userIds.add(userId);
  }
  return [...userIds];
}

export async function removeAbandonedSites({ db, clock, ingest }) {
  const sites = await db
    .selectFrom('sites')
    .select('id')
    .where('abandonedAt', 'is not', null)
    .execute();
  for (const batch of inBatches(sites, REMOVALS_AT_ONCE)) {
    await Promise.all(batch.map(({ id }) => ingest.removeSite(id)));
  }
  await removeUnusedFiles(db, clock.now());
}
