import { SECOND_MS } from '../../domain/timing.js';
import { inBatches } from '../db/batches.js';
import { deleteInSteps } from '../db/deleteInSteps.js';
import { removeFile } from '../documents/files.js';
import { deleteHistory } from '../history/deletion.js';

// These share one wait for a group commit, and then hold up the next one by a write each.
const REMOVALS_AT_ONCE = 8;

// A request deletes for this long at most. A job takes over what is left, a little later.
const REQUEST_SHARE_MS = 5 * SECOND_MS;
const TAKE_OVER_MS = 6 * SECOND_MS;

const ALERTS = { table: 'alerts', key: ['id'], rowsPerStep: 100 };
const PUSHES = { table: 'pushes', key: ['id'], rowsPerStep: 100 };

/**
 * The first step of deleting sites: at the commit, no one can reach them any more. Gives the ids
 * of their former members. `removeSites` does the rest, now or after a restart.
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

/** Empties the large tables first, so that the last delete has little to cascade to. */
async function* emptySites(db, siteIds) {
  const sites = await db.selectFrom('sites').select('no').where('id', 'in', siteIds).execute();
  if (sites.length === 0) return;
  const siteNos = sites.map(({ no }) => no);
  yield* deleteHistory(db, siteNos);

  // What is still open stays to the end, since judging and the courier may yet write to it.
  const hasEnded = (column) => (eb) => eb('siteId', 'in', siteIds).and(column, 'is not', null);
  yield* deleteInSteps(db, ALERTS, hasEnded('clearedAt'));
  yield* deleteInSteps(db, PUSHES, (eb) => hasEnded('resolvedAt')(eb).and('kind', '!=', 'estop'));

  const documents = db.selectFrom('documents').select('id').where('siteId', 'in', siteIds);
  for (const { id } of await documents.execute()) {
    await db.deleteFrom('documents').where('id', '=', id).execute();
    await removeFile(db, id);
    yield;
  }
}

/** Deletes abandoned sites with all their data, and yields after each small step. */
export async function* removeSites({ db, ingest }, siteIds) {
  for (const batch of inBatches(siteIds, REMOVALS_AT_ONCE)) {
    yield* emptySites(db, batch);
    await Promise.all(batch.map((id) => ingest.removeSite(id)));
    yield;
  }
}

async function runSteps(steps, shouldStop) {
  while (!shouldStop() && !(await steps.next()).done);
}

/** Runs the steps of a deletion for as long as a request may wait for them. */
export function runWhileCallerWaits({ jobs }, steps) {
  const deadline = performance.now() + REQUEST_SHARE_MS;
  return runSteps(steps, () => jobs.isStopping || performance.now() > deadline);
}

/** Finishes the deletions that were too large for their request, or that a crash cut short. */
export function startFinishingRemovals(context) {
  const { db, clock, jobs } = context;
  jobs.every(TAKE_OVER_MS, 'Finishing deletions', async () => {
    const sites = await db
      .selectFrom('sites')
      .select('id')
      .where('abandonedAt', '<', clock.now() - TAKE_OVER_MS)
      .execute();
    const siteIds = sites.map(({ id }) => id);
    await runSteps(removeSites(context, siteIds), () => jobs.isStopping);
  });
}
