import { randomUUID } from 'node:crypto';
import { COMMAND_KINDS } from '../../domain/commands.js';
import { insertDefaultRules } from '../alerts/rules.js';
import { hashSecret, newSecret } from '../secrets.js';

const DEFAULTS = { type: 'residential', timezone: 'UTC', tariffPerKwh: null, currency: null };

/** Adds a site with its owner and the default rules. Call it inside a transaction. */
export async function createSite(trx, ownerId, fields, now) {
  const gatewayKey = newSecret('gateway');
  const site = await trx
    .insertInto('sites')
    .values({
      ...DEFAULTS,
      ...fields,
      id: randomUUID(),
      gatewayKeyHash: hashSecret(gatewayKey),
      commands: JSON.stringify(COMMAND_KINDS),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const membership = { userId: ownerId, siteId: site.id, role: 'owner', viewOnly: 0 };
  await trx.insertInto('memberships').values(membership).execute();
  await insertDefaultRules(trx, site.id);
  return { site: { ...site, role: 'owner', viewOnly: 0 }, gatewayKey };
}
