import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../domain/timing.js';
import { hashSecret, newSecret } from '../secrets.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEW_AFTER_MS = DAY_MS;

export async function createSession(db, userId, now) {
  const token = newSecret('session');
  const expiresAt = now + SESSION_LIFETIME_MS;
  await db
    .insertInto('sessions')
    .values({ id: randomUUID(), tokenHash: hashSecret(token), userId, createdAt: now, expiresAt })
    .execute();
  return { token, expiresAt };
}

async function renew(db, user, now) {
  const expiresAt = now + SESSION_LIFETIME_MS;
  if (expiresAt - user.sessionExpiresAt < RENEW_AFTER_MS) return user;
  try {
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', user.sessionId).execute();
    return { ...user, sessionExpiresAt: expiresAt };
  } catch {
    // A full disk must not stop people from reading their alerts. The next use tries again.
    return user;
  }
}

/**
 * The user's row with `sessionId` and `sessionExpiresAt`, or undefined for a token not in force.
 * Using a session renews it, so only one that lies idle expires.
 */
export async function findSessionUser(db, token, now) {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.expiresAt as sessionExpiresAt'])
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return user && renew(db, user, now);
}

/** Revokes one session, or all of the user's when `sessionId` is left out. */
export async function endSessions({ db, bus }, { userId, sessionId }) {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (query) => query.where('id', '=', sessionId))
    .execute();
  bus.publish('sessions-ended', { userId, sessionId });
}

export async function removeExpiredSessions(db, now) {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}
