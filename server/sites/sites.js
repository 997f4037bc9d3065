import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_SITES_PER_ACCOUNT } from '../../domain/limits.js';
import { unreadAndOpenCounts } from '../alerts/alerts.js';
import { inBatches } from '../db/batches.js';
import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';

const SITES_PER_TURN = 250;
const [OPENING, COMMA, CLOSING] = ['[', ',', ']'].map((text) => Buffer.from(text));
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

const listSites = (db, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('sites', 'sites.id', 'memberships.siteId')
    .select(SHOWN_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('no')
    .execute();

/**
 * The JSON of the user's sites, in the order that they were added. It is written a few sites at a
 * turn, so that a large fleet's list delays no alert.
 */
export async function siteListJson({ db, ingest }, userId) {
  const sites = await listSites(db, userId);
  const alerts = await unreadAndOpenCounts(db, userId);
  const present = (site) => presentSite(site, ingest.presence(site.id), alerts.get(site.id));
  const pieces = [];
  for (const batch of inBatches(sites, SITES_PER_TURN)) {
    if (pieces.length > 0) await nextTurn();
    const items = Buffer.from(JSON.stringify(batch.map(present))).subarray(1, -1);
    pieces.push(...(pieces.length > 0 ? [COMMA, items] : [items]));
  }
  return Buffer.concat([OPENING, ...pieces, CLOSING]);
}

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
    lastSeen: latest?.receivedAt ?? isoTime(lastSeen),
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
