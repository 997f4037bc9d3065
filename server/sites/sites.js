import { MAX_SITES_PER_ACCOUNT } from '../../domain/limits.js';
import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';

const NO_ALERTS = { unread: 0, open: 0 };

const SHOWN_COLUMNS = [
  'id',
  'name',
  'type',
  'timezone',
  'tariffPerKwh',
  'currency',
  'gatewaySerial',
  'commands',
  'role',
  'viewOnly',
];

/** The user's sites in the order that they were added, each with `role` and `viewOnly`. */
export const listSites = (db, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('sites', 'sites.id', 'memberships.siteId')
    .select(SHOWN_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('no')
    .execute();

export function presentSite(site, { online, lastSeen, latest }, alerts = NO_ALERTS) {
  const statusWhenOnline = alerts.open > 0 ? 'alarm' : 'online';
  return {
    id: site.id,
    name: site.name,
    type: site.type,
    timezone: site.timezone,
    tariffPerKwh: site.tariffPerKwh,
    currency: site.currency,
    gatewaySerial: site.gatewaySerial,
    status: online ? statusWhenOnline : 'offline',
    lastSeen: isoTime(lastSeen),
    role: site.role,
    viewOnly: Boolean(site.viewOnly),
    unreadAlerts: alerts.unread,
    commands: JSON.parse(site.commands),
    latest,
  };
}

/** Throws if the user may not own one more site. Hold the user's lock while calling it. */
export async function requireRoomForSite(trx, userId) {
  const { count } = await trx
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('role', '=', 'owner')
    .executeTakeFirst();
  if (count >= MAX_SITES_PER_ACCOUNT) {
    const limit = MAX_SITES_PER_ACCOUNT.toLocaleString('en');
    throw new HttpError(422, `An account can own at most ${limit} sites`);
  }
}

/** Makes other changes to this site's lists wait, on every server, until the transaction ends. */
export async function lockSite(trx, siteId) {
  await trx
    .updateTable('sites')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', siteId)
    .execute();
}
