import { removeFile } from '../documents/files.js';
import { abandonSites, removeSites, runWhileCallerWaits } from '../sites/removal.js';
import { lockUser } from './users.js';

const siteIdsOf = (db, userId) =>
  db.selectFrom('memberships').select('siteId as id').where('userId', '=', userId);

const ownedAlone = (db, userId) =>
  db
    .selectFrom('memberships')
    .select('siteId as id')
    .where('siteId', 'in', siteIdsOf(db, userId).where('role', '=', 'owner'))
    .where('role', '=', 'owner')
    .groupBy('siteId')
    .having((eb) => eb.fn.countAll(), '=', 1);

const ownFiles = (db, userId) =>
  db
    .selectFrom('documents')
    .select('id')
    .where('userId', '=', userId)
    .unionAll(
      db
        .selectFrom('feedback')
        .select('fileId as id')
        .where('userId', '=', userId)
        .where('fileId', 'is not', null),
    );

// In one order, so that two owners who leave together neither deadlock nor count on each other.
// SQLite has one writer at a time, and no row locks.
const lockedSites = (trx, userId, { databaseUrl }) =>
  trx
    .selectFrom('sites')
    .select('id')
    .where('id', 'in', siteIdsOf(trx, userId))
    .$if(Boolean(databaseUrl), (sites) => sites.orderBy('id').forNoKeyUpdate());

const ids = async (query) => (await query.execute()).map(({ id }) => id);

async function* removeLeftovers(context, { ownSiteIds, fileIds }) {
  yield* removeSites(context, ownSiteIds);
  for (const fileId of fileIds) yield await removeFile(context.db, fileId);
}

/** Removes the user, their sessions, files and feedback, and the sites that only they own. */
export async function deleteAccount(context, userId) {
  const { config, db, clock, bus } = context;
  const deleted = await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const siteIds = await ids(lockedSites(trx, userId, config));
    const ownSiteIds = await ids(ownedAlone(trx, userId));
    const fileIds = await ids(ownFiles(trx, userId));
    const formerMemberIds = await abandonSites(trx, ownSiteIds, clock.now());
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return { siteIds, ownSiteIds, fileIds, formerMemberIds };
  });
  bus.publish('sessions-ended', { userId });
  for (const id of deleted.formerMemberIds) bus.publish('memberships-changed', { userId: id });
  const gone = new Set(deleted.ownSiteIds);
  for (const siteId of deleted.siteIds) if (!gone.has(siteId)) bus.siteChanged(siteId, 'members');
  await runWhileCallerWaits(context, removeLeftovers(context, deleted));
}
