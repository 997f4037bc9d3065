import { lockSite } from '../sites/sites.js';
import { abandonSites, removeAbandonedSites } from '../sites/removal.js';
import { lockUser } from './users.js';

const siteIdsOf = (db, userId) =>
  db.selectFrom('memberships').select('siteId').where('userId', '=', userId);

const ownedAlone = (db, userId) =>
  db
    .selectFrom('memberships')
    .select('siteId')
    .where('siteId', 'in', siteIdsOf(db, userId).where('role', '=', 'owner'))
    .where('role', '=', 'owner')
    .groupBy('siteId')
    .having((eb) => eb.fn.countAll(), '=', 1);

const ids = async (query) => (await query.execute()).map(({ siteId }) => siteId);

/** Removes the user, their sessions, files and feedback, and the sites that only they own. */
export async function deleteAccount(context, userId) {
  const { db, clock, bus } = context;
  const { siteIds, formerMemberIds } = await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    // In one order, so that two owners who leave together neither deadlock nor count on each other.
    const siteIds = await ids(siteIdsOf(trx, userId).orderBy('siteId'));
    for (const siteId of siteIds) await lockSite(trx, siteId);
    const formerMemberIds = await abandonSites(
      trx,
      await ids(ownedAlone(trx, userId)),
      clock.now(),
    );
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return { siteIds, formerMemberIds };
  });
  bus.publish('sessions-ended', { userId });
  for (const id of formerMemberIds) bus.publish('memberships-changed', { userId: id });
  for (const siteId of siteIds) bus.siteChanged(siteId, 'members');
  await removeAbandonedSites(context);
}
