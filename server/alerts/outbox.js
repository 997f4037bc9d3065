import { MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { inBatches } from '../db/batches.js';
import { alertEmail } from './alertEmail.js';
import { publishAlerts, selectAlerts } from './alerts.js';

const EMAIL_AFTER_MS = 2 * MINUTE_MS;
const CHECK_INTERVAL_MS = 5 * SECOND_MS;
const FIRST_RETRY_MS = 30 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

// While one server sends, no other may. If it dies meanwhile, the message falls due again.
const SENDING_LEASE_MS = 3 * MINUTE_MS;

const stillWaiting = (query) => query.where('clearedAt', 'is', null).where('ackAt', 'is', null);

async function queueOverdueAlerts(db, now) {
  const overdue = await db
    .selectFrom('alerts')
    .select('id')
    .$call(stillWaiting)
    .where('severity', '=', 'critical')
    .where('emailQueuedAt', 'is', null)
    .where('notifiedAt', '<=', now - EMAIL_AFTER_MS)
    .execute();
  for (const ids of inBatches(overdue.map(({ id }) => id))) {
    await db.transaction().execute(async (trx) => {
      const claimed = await trx
        .updateTable('alerts')
        .set({ emailQueuedAt: now })
        .where('id', 'in', ids)
        .where('emailQueuedAt', 'is', null)
        .returning('id')
        .execute();
      if (claimed.length === 0) return;
      const recipients = trx
        .selectFrom('alerts')
        .innerJoin('memberships', 'memberships.siteId', 'alerts.siteId')
        .select((eb) => ['alerts.id', 'userId', eb.lit(0).as('attempts'), 'emailQueuedAt'])
        .where(
          'alerts.id',
          'in',
          claimed.map(({ id }) => id),
        );
      const columns = ['alertId', 'userId', 'attempts', 'dueAt'];
      await trx.insertInto('outbox').columns(columns).expression(recipients).execute();
    });
  }
}

/** The leased alerts that this person should still hear of, now that it is time to send. */
function alertsToSend(db, userId, leasedUntil) {
  return selectAlerts(db)
    .innerJoin('outbox', 'outbox.alertId', 'alerts.id')
    .innerJoin('users as recipient', 'recipient.id', 'outbox.userId')
    .innerJoin('memberships', (join) =>
      join.onRef('memberships.siteId', '=', 'alerts.siteId').on('memberships.userId', '=', userId),
    )
    .select(['sites.timezone', 'recipient.email', 'attempts'])
    .where('outbox.userId', '=', userId)
    .where('dueAt', '=', leasedUntil)
    .where('recipient.notifyCritical', '=', 1)
    .$call(stillWaiting)
    .orderBy('raisedAt')
    .execute();
}

async function markEmailed(context, alerts) {
  const ids = alerts.filter(({ emailedAt }) => emailedAt === null).map(({ id }) => id);
  for (const batch of inBatches(ids)) {
    const emailedAt = context.clock.now();
    await context.db.updateTable('alerts').set({ emailedAt }).where('id', 'in', batch).execute();
  }
  await publishAlerts(
    context,
    ids.map((id) => ({ event: 'updated', id })),
  );
}

async function sendTo(context, userId) {
  const { db, clock, mailer, config, log } = context;
  const now = clock.now();
  const leasedUntil = now + SENDING_LEASE_MS;
  const lease = await db
    .updateTable('outbox')
    .set((eb) => ({ dueAt: leasedUntil, attempts: eb('attempts', '+', 1) }))
    .where('userId', '=', userId)
    .where('dueAt', '<=', now)
    .executeTakeFirst();
  if (lease.numUpdatedRows === 0n) return;

  const leased = (query) => query.where('userId', '=', userId).where('dueAt', '=', leasedUntil);
  const alerts = await alertsToSend(db, userId, leasedUntil);
  if (alerts.length > 0) {
    const [{ email, attempts }] = alerts;
    try {
      await mailer.send({ to: email, ...alertEmail(alerts, config.publicUrl) });
    } catch (error) {
      log.warn(`An alert e-mail was not sent, and will be tried again: ${error.message}`);
      const dueAt = clock.now() + Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
      await db.updateTable('outbox').set({ dueAt }).$call(leased).execute();
      return;
    }
  }
  await db.deleteFrom('outbox').$call(leased).execute();
  await markEmailed(context, alerts);
}

/** E-mails each critical alert that nobody has acknowledged in time, once to each member. */
export function emailOverdueAlerts(context) {
  const { db, clock, jobs } = context;
  jobs.every(CHECK_INTERVAL_MS, 'E-mailing alerts', async () => {
    await queueOverdueAlerts(db, clock.now());
    const due = db
      .selectFrom('outbox')
      .select('userId')
      .distinct()
      .where('dueAt', '<=', clock.now());
    for (const { userId } of await due.execute()) {
      if (!jobs.isStopping) await sendTo(context, userId);
    }
  });
}
