import { sql } from 'kysely';
import { newAlertRow } from '../alerts/alerts.js';
import { newestPush, pendingPushes } from './pushes.js';

// Each function here runs inside a transaction, and gives the alert events to publish after it.

const CAUSE_PREFIX = 'estop:';

const causeOf = (push) => CAUSE_PREFIX + push.id;

async function describeStop(trx, { deviceId, sentByName, state, error }) {
  const { name } = await trx
    .selectFrom('devices')
    .select('name')
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return {
    pending: `${sentByName} asked to stop ${name}`,
    applied: `${sentByName} stopped ${name}`,
    failed: `${sentByName} asked to stop ${name}, but it failed: ${error}`,
    timeout: `${sentByName} asked to stop ${name}, but the gateway did not answer`,
  }[state];
}

/** Moves a device to `stopState` if it is in one of the states `from`, and says whether it was. */
async function moveDevice(trx, deviceId, from, stopState) {
  const { numUpdatedRows } = await trx
    .updateTable('devices')
    .set({ stopState })
    .where('id', '=', deviceId)
    .where('stopState', 'in', from)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

const markStopped = (trx, deviceId) =>
  moveDevice(trx, deviceId, ['running', 'stopping', 'failed'], 'stopped');

const stopAlerts = (trx, { siteId, deviceId }) =>
  trx
    .updateTable('alerts')
    .where((eb) => eb.and({ siteId, deviceId }))
    // A literal, or SQLite would not use the partial index. A device may send this code too.
    .where('code', '=', sql.lit('ESTOP'))
    .where('cause', 'like', `${CAUSE_PREFIX}%`)
    .returning('id');

const clearing = (alerts, now, clearReason = 'recovered') =>
  alerts.set({ clearedAt: now, clearReason }).where('clearedAt', 'is', null);

const eventsFor = async (event, alerts) =>
  (await alerts.execute()).map(({ id }) => ({ event, id }));

async function isNewestAttempt(trx, { id, siteId, deviceId }) {
  return (await newestPush(trx, { siteId, deviceId })).id === id;
}

export async function beginStop(trx, push) {
  await moveDevice(trx, push.deviceId, ['running', 'failed'], 'stopping');
  const alert = newAlertRow({
    siteId: push.siteId,
    cause: causeOf(push),
    deviceId: push.deviceId,
    source: 'device_alarm',
    code: 'ESTOP',
    summary: await describeStop(trx, push),
    severity: 'critical',
    raisedAt: push.sentAt,
    recordedAt: push.sentAt,
    notifiedAt: push.sentAt,
  });
  await trx.insertInto('alerts').values(alert).execute();
  return [{ event: 'raised', id: alert.id }];
}

export async function endStop(trx, push) {
  const changes = { summary: await describeStop(trx, push) };
  if (push.state === 'applied') {
    await markStopped(trx, push.deviceId);
  } else {
    if (await isNewestAttempt(trx, push))
      await moveDevice(trx, push.deviceId, ['stopping'], 'failed');
    // Whoever acknowledged the request has not yet seen that it failed.
    Object.assign(changes, { ackAt: null, ackBy: null });
  }
  return eventsFor(
    'updated',
    stopAlerts(trx, push).set(changes).where('cause', '=', causeOf(push)),
  );
}

/** Follows a live report's `running`. Gives null if that changes nothing. */
export async function followRunning(trx, device, running, now) {
  if (!running) return (await markStopped(trx, device.deviceId)) ? [] : null;
  // A device still runs while its stop is under way or has failed, which is no recovery.
  if (!(await moveDevice(trx, device.deviceId, ['stopped'], 'running'))) return null;

  let alerts = clearing(stopAlerts(trx, device), now);
  const pending = pendingPushes(trx).where((eb) => eb.and(device));
  for (const push of await pending.execute()) {
    alerts = alerts.where('cause', '!=', causeOf(push));
    await moveDevice(trx, device.deviceId, ['running'], 'stopping');
  }
  return eventsFor('cleared', alerts);
}

export const closeStopsOfRetired = (trx, device, now) =>
  eventsFor('cleared', clearing(stopAlerts(trx, device), now, 'device_retired'));

export const isStopAlert = (alert) => alert.cause.startsWith(CAUSE_PREFIX);

/** Closes a failed stop once someone has acknowledged it. Gives null for any other stop. */
export async function closeFailedStop(trx, { siteId, cause }, now) {
  const push = await newestPush(trx, { siteId, id: cause.slice(CAUSE_PREFIX.length) });
  if (push.state !== 'failed' && push.state !== 'timeout') return null;

  const alert = stopAlerts(trx, push).where('cause', '=', cause).where('ackAt', 'is not', null);
  const events = await eventsFor('cleared', clearing(alert, now));
  if (events.length === 0) return null;
  if (await isNewestAttempt(trx, push)) await moveDevice(trx, push.deviceId, ['failed'], 'running');
  return events;
}
