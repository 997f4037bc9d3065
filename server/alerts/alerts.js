import { randomUUID } from 'node:crypto';
import { alertTitle } from '../../domain/alertText.js';
import { inBatches } from '../db/batches.js';
import { isoTime } from '../http/isoTime.js';

// The columns that judging writes. Acknowledging and e-mailing write the others.
const BLANK_ROW = {
  id: null,
  siteId: null,
  cause: null,
  deviceId: null,
  ruleId: null,
  source: 'device_alarm',
  code: null,
  summary: null,
  severity: null,
  metric: null,
  comparator: null,
  threshold: null,
  value: null,
  worstValue: null,
  worstAt: null,
  raisedAt: null,
  recordedAt: null,
  notifiedAt: null,
  clearedAt: null,
  clearReason: null,
};

export const JUDGED_COLUMNS = Object.keys(BLANK_ROW);

const TIMES = ['worstAt', 'raisedAt', 'notifiedAt', 'ackAt', 'emailedAt', 'clearedAt'];

/** `cause` names what the alert is about. A site has at most one open alert for each. */
export const newAlertRow = (fields) => ({ ...BLANK_ROW, id: randomUUID(), ...fields });

export const selectAlerts = (db) =>
  db
    .selectFrom('alerts')
    .innerJoin('sites', 'sites.id', 'alerts.siteId')
    .leftJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('users', 'users.id', 'alerts.ackBy')
    .selectAll('alerts')
    .select([
      'sites.name as siteName',
      'devices.name as deviceName',
      'users.displayName as ackByName',
    ]);

function stateOf({ clearedAt, ackAt }) {
  if (clearedAt !== null) return 'cleared';
  return ackAt === null ? 'active' : 'acknowledged';
}

/** A row from `selectAlerts`, as the API gives it. */
export function alertView({ cause, recordedAt, emailQueuedAt, ...alert }) {
  alert.title = alertTitle(alert.code);
  alert.message = `${alert.siteName}: ${alert.summary}`;
  alert.state = stateOf(alert);
  for (const time of TIMES) alert[time] = isoTime(alert[time]);
  return alert;
}

export const findAlert = async (db, id) =>
  alertView(await selectAlerts(db).where('alerts.id', '=', id).executeTakeFirstOrThrow());

/** Tells live sockets of committed changes, each `{ event, id }`, in order. */
export async function publishAlerts({ db, bus }, changes) {
  for (const batch of inBatches(changes)) {
    const ids = batch.map(({ id }) => id);
    const rows = await selectAlerts(db).where('alerts.id', 'in', ids).execute();
    const alerts = new Map(rows.map((row) => [row.id, alertView(row)]));
    for (const { event, id } of batch) {
      const alert = alerts.get(id);
      if (alert) bus.tellSite(alert.siteId, { type: 'alert', event, alert });
    }
  }
}

/** For each of the user's sites that has open alerts, or for one: `{ unread, open }` by site id. */
export async function unreadAndOpenCounts(db, userId, siteId) {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('alerts', 'alerts.siteId', 'memberships.siteId')
    .select(({ fn }) => [
      'memberships.siteId',
      fn.countAll().as('open'),
      fn.count('ackAt').as('acknowledged'),
    ])
    .where('userId', '=', userId)
    .where('clearedAt', 'is', null)
    .$if(Boolean(siteId), (query) => query.where('memberships.siteId', '=', siteId))
    .groupBy('memberships.siteId')
    .execute();
  return new Map(
    rows.map((row) => [row.siteId, { unread: row.open - row.acknowledged, open: row.open }]),
  );
}
