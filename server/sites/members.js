import { MAX_MEMBERS_PER_SITE } from '../../domain/schemas/site.js';
import { findOrCreateUser } from '../accounts/users.js';
import { requireSite } from '../http/access.js';
import { HttpError, invalidField, notFound } from '../http/errors.js';
import { lockSite } from './sites.js';

/** Leaves out display names, or adding an address would tell whether it has an account. */
export async function listMembers(db, siteId) {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'email', 'role', 'viewOnly'])
    .where('siteId', '=', siteId)
    .orderBy('email')
    .execute();
  return members.map((member) => ({ ...member, viewOnly: Boolean(member.viewOnly) }));
}

// The actor's role is checked again under the lock, since another owner may just have changed it.
async function lockMembers(trx, { siteId, actorId }, role) {
  await lockSite(trx, siteId);
  await requireSite(trx, actorId, siteId, role);
  return listMembers(trx, siteId);
}

function pick(members, userId) {
  const member = members.find((each) => each.userId === userId);
  if (!member) throw notFound('member');
  return member;
}

function requireAnotherOwner(members, { userId }) {
  if (!members.some((each) => each.role === 'owner' && each.userId !== userId)) {
    throw new HttpError(422, 'A site needs an owner. Make someone else an owner first.');
  }
}

const isMembership = (siteId, userId) => (eb) => eb.and({ siteId, userId });

export async function addMember(trx, acting, { email, role }, now) {
  const user = await findOrCreateUser(trx, email, now, { invited: true });
  const members = await lockMembers(trx, acting, 'owner');
  if (members.some(({ userId }) => userId === user.id)) {
    throw invalidField('email', 'That address is already a member of this site');
  }
  if (members.length >= MAX_MEMBERS_PER_SITE) {
    throw invalidField('email', `A site can have at most ${MAX_MEMBERS_PER_SITE} members`);
  }
  await trx
    .insertInto('memberships')
    .values({ userId: user.id, siteId: acting.siteId, role, viewOnly: 0 })
    .execute();
  return { userId: user.id, email: user.email, role, viewOnly: false };
}

export async function changeMember(trx, acting, userId, changes) {
  const members = await lockMembers(trx, acting, 'owner');
  const member = pick(members, userId);
  if (changes.viewOnly !== undefined && userId !== acting.actorId) {
    throw new HttpError(403, 'View-only is each owner’s own choice. Change the role instead.');
  }
  const { role = member.role } = changes;
  if (role !== 'owner') requireAnotherOwner(members, member);
  // Only an owner could switch it off again.
  const viewOnly = role === 'owner' && (changes.viewOnly ?? member.viewOnly);
  await trx
    .updateTable('memberships')
    .set({ role, viewOnly: Number(viewOnly) })
    .where(isMembership(acting.siteId, userId))
    .execute();
  return { ...member, role, viewOnly };
}

/** Owners remove anyone, and anyone may leave. */
export async function removeMember(trx, acting, userId) {
  const members = await lockMembers(trx, acting, userId === acting.actorId ? 'viewer' : 'owner');
  requireAnotherOwner(members, pick(members, userId));
  await trx.deleteFrom('memberships').where(isMembership(acting.siteId, userId)).execute();
}
