import { JUDGED_COLUMNS } from '../alerts/alerts.js';
import { ruleView } from '../alerts/rules.js';
import { isStopAlert } from '../commands/stops.js';
import { inBatches } from '../db/batches.js';
import { Site } from './Site.js';

async function bySite(query, siteIds) {
  const groups = new Map(siteIds.map((id) => [id, []]));
  for (const row of await query.where('siteId', 'in', siteIds).execute()) {
    groups.get(row.siteId).push(row);
  }
  return groups;
}

/** What the database holds on each of these sites that still exists. */
export async function readSites(db, siteIds) {
  const stored = [];
  for (const ids of inBatches(siteIds)) {
    const rows = await db
      .selectFrom('sites')
      .innerJoin('checkpoints', 'checkpoints.siteId', 'sites.id')
      .select(['id', 'no', 'timezone', 'gatewayKeyHash', 'commands'])
      .select(['sealedSeq', 'stateSeq', 'state'])
      .where('id', 'in', ids)
      .execute();
    const devices = await bySite(db.selectFrom('devices').selectAll(), ids);
    const rules = await bySite(db.selectFrom('rules').selectAll(), ids);
    const open = db.selectFrom('alerts').select(JUDGED_COLUMNS).where('clearedAt', 'is', null);
    const alerts = await bySite(open, ids);
    for (const { sealedSeq, stateSeq, state, ...row } of rows) {
      stored.push({
        row,
        checkpoint: { sealedSeq, stateSeq, state },
        devices: devices.get(row.id),
        rules: rules.get(row.id).map(ruleView),
        // Emergency stops raise and clear their own alerts. Judging only counts them.
        alerts: alerts.get(row.id).filter((alert) => !isStopAlert(alert)),
        openStopAlerts: alerts.get(row.id).filter(isStopAlert).length,
      });
    }
  }
  return stored;
}

/** A site as it was at its last checkpoint. */
export function restoreSite({ row, checkpoint, devices, rules, alerts, openStopAlerts }, commits) {
  const site = new Site(row, devices, alerts, commits);
  Object.assign(site, { rules, openStopAlerts, sealedSeq: checkpoint.sealedSeq });
  if (checkpoint.state) site.restore(checkpoint.state);
  return site;
}
