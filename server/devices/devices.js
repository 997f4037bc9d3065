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
