import { fieldsOfMask } from '../ingest/records.js';

/** Every device that the site has had, retired ones too, each with the fields it `reports`. */
export async function listDevices(db, siteId) {
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('slot')
    .execute();
  return rows.map(({ fieldMask, ...row }) => ({ ...row, reports: fieldsOfMask(fieldMask) }));
}

/** Whether a device is `online`, when it was `lastSeen`, and its `latest` readings. */
export function presenceOf(ingest, { id, siteId, kind }) {
  const own = ingest.devicePresence(siteId, id);
  // A gateway measures nothing itself: every report shows that it is there.
  return kind === 'gateway' ? { ...ingest.presence(siteId), latest: own.latest } : own;
}
