import { sql } from 'kysely';
import { ownedBy, primaryKey, required } from '../columnTypes.js';

export async function up({ schema }) {
  await schema
    .createTable('rules')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    .addColumn('position', 'integer', required)
    .addColumn('metric', 'text', required)
    .addColumn('comparator', 'text', required)
    .addColumn('value', 'double precision', required)
    .addColumn('severity', 'text', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('deviceKind', 'text')
    .addColumn('forSeconds', 'integer', required)
    .execute();
  await schema.createIndex('rulesBySite').on('rules').column('siteId').execute();

  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    .addColumn('cause', 'text', required)
    .addColumn('deviceId', 'text')
    .addColumn('ruleId', 'text')
    .addColumn('source', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('severity', 'text', required)
    .addColumn('metric', 'text')
    .addColumn('comparator', 'text')
    .addColumn('threshold', 'double precision')
    .addColumn('value', 'double precision')
    .addColumn('worstValue', 'double precision')
    .addColumn('worstAt', 'bigint')
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('notifiedAt', 'bigint')
    .addColumn('clearedAt', 'bigint')
    .addColumn('clearReason', 'text')
    .addColumn('ackAt', 'bigint')
    .addColumn('ackBy', 'text')
    .addColumn('emailQueuedAt', 'bigint')
    .addColumn('emailedAt', 'bigint')
    .execute();
  await schema
    .createIndex('alertsByTime')
    .on('alerts')
    .columns(['siteId', 'raisedAt', 'id'])
    .execute();
  await schema
    .createIndex('openAlerts')
    .on('alerts')
    .columns(['siteId', 'ackAt'])
    .where(sql.ref('clearedAt'), 'is', null)
    .execute();

  await schema
    .createTable('outbox')
    .addColumn('alertId', 'text', ownedBy('alerts.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('outboxKey', ['alertId', 'userId'])
    .execute();
}
