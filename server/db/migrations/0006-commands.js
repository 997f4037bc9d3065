import { sql } from 'kysely';
import { ownedBy, primaryKey, required } from '../columnTypes.js';

export async function up({ schema }) {
  await schema
    .createTable('pushes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    // The order in which a site's commands were accepted, and so the order of their delivery.
    .addColumn('turn', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('deviceId', 'text')
    .addColumn('payload', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('error', 'text')
    .addColumn('sentByName', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('resolvedAt', 'bigint')
    .addUniqueConstraint('pushesByTurn', ['siteId', 'turn'])
    .execute();
  await schema
    .createIndex('pendingPushes')
    .on('pushes')
    .column('siteId')
    .where(sql.ref('resolvedAt'), 'is', null)
    .execute();
}
