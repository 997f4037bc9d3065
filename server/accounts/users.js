import { randomUUID } from 'node:crypto';
import { MAX_DISPLAY_NAME } from '../../domain/schemas/account.js';
import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';

/** Inside a transaction it also locks the user's row, as `lockUser` does. */
export function findOrCreateUser(db, address, now, { invited = false } = {}) {
  const email = address.trim().toLowerCase();
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName: email.split('@')[0].slice(0, MAX_DISPLAY_NAME),
      notifyCritical: 1,
      notifyWarning: 1,
      units: 'kW',
      invited: Number(invited),
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet(invited ? { email } : { invited: 0 }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Makes other transactions about this account wait, on every server. Take it before any site's
 * lock. An update that changes nothing is the one row lock that both databases understand.
 */
export async function lockUser(trx, userId) {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new HttpError(401, 'This account has been deleted');
}

const isOnASite = (eb) =>
  eb.exists(eb.selectFrom('memberships').select('siteId').whereRef('userId', '=', 'users.id'));

/** Whether this address may sign in. Without mail, reading the console is the proof. */
export async function isAdmitted({ config, db, mailer }, email) {
  if (!mailer || config.openSignup) return true;
  const anyUser = db.selectFrom('users').select('id').limit(1);
  const known = anyUser
    .where('email', '=', email)
    .where((eb) => eb.or([eb('invited', '=', 0), isOnASite(eb)]));
  const [user, someone] = await Promise.all([known.executeTakeFirst(), anyUser.executeTakeFirst()]);
  return Boolean(user) || !someone;
}

/** Forgets the addresses of people who were taken off their sites before they ever signed in. */
export async function removeLapsedInvitations(db) {
  await db
    .deleteFrom('users')
    .where('invited', '=', 1)
    .where((eb) => eb.not(isOnASite(eb)))
    .execute();
}

export const presentUser = (user, { mailer }) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  notifyCritical: Boolean(user.notifyCritical),
  notifyWarning: Boolean(user.notifyWarning),
  units: user.units,
  createdAt: isoTime(user.createdAt),
  emailAlerts: Boolean(mailer),
});
