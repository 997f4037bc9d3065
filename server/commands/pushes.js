import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../domain/timing.js';
import { isoTime } from '../http/isoTime.js';

const PUSH_LIFETIME_MS = MINUTE_MS;

export const pushView = ({ turn, ...row }) => ({
  ...row,
  payload: JSON.parse(row.payload),
  sentAt: isoTime(row.sentAt),
  expiresAt: isoTime(row.expiresAt),
  resolvedAt: isoTime(row.resolvedAt),
});

/**
 * Adds a pending push at the end of its site's line. Two servers that pick the same turn collide
 * on its unique key and the loser picks again, so turns become visible strictly in order.
 */
export async function insertPush(db, { payload, ...fields }, now) {
  for (;;) {
    const { last } = await db
      .selectFrom('pushes')
      .select((eb) => eb.fn.max('turn').as('last'))
      .where('siteId', '=', fields.siteId)
      .executeTakeFirstOrThrow();
    const push = await db
      .insertInto('pushes')
      .values({
        ...fields,
        id: randomUUID(),
        turn: (last ?? 0) + 1,
        payload: JSON.stringify(payload),
        state: 'pending',
        sentAt: now,
        expiresAt: now + PUSH_LIFETIME_MS,
      })
      .onConflict((conflict) => conflict.columns(['siteId', 'turn']).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (push) return push;
  }
}

/** The site's newest push whose columns equal `filter`, or undefined. */
export const newestPush = (db, filter) =>
  db
    .selectFrom('pushes')
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy('turn', 'desc')
    .limit(1)
    .executeTakeFirst();

export const pendingPushes = (db) =>
  db.selectFrom('pushes').selectAll().where('resolvedAt', 'is', null);

/** In turn. They are few, and sorting them in SQL would make SQLite walk the site's whole line. */
export async function pendingPushesOf(db, siteId) {
  const pushes = await pendingPushes(db).where('siteId', '=', siteId).execute();
  return pushes.sort((a, b) => a.turn - b.turn);
}

/**
 * Ends a push and returns it, or returns undefined if it had already ended. Only a success
 * overrules an earlier ending, because the site then does run the command.
 */
export function endPush(db, { siteId, id }, { state, error = null }, now) {
  return db
    .updateTable('pushes')
    .set({ state, error, resolvedAt: now })
    .where('id', '=', id)
    .where('siteId', '=', siteId)
    .where('state', ...(state === 'applied' ? ['!=', 'applied'] : ['=', 'pending']))
    .returningAll()
    .executeTakeFirst();
}

/** Ends the unanswered plans that an applied one has made pointless, and returns them. */
export async function endReplacedPlans(db, { siteId, kind, turn }, now) {
  const outcome = { state: 'failed', error: 'A newer save replaced this one' };
  const ended = [];
  for (const push of await pendingPushesOf(db, siteId)) {
    if (push.kind === kind && push.turn < turn) ended.push(await endPush(db, push, outcome, now));
  }
  return ended.filter(Boolean);
}
