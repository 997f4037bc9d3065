import { ownedBy, primaryKey, required } from '../columnTypes.js';

export async function up({ schema }, types) {
  await schema
    .createTable('sites')
    // Stored readings name their site by this number, which is never reused.
    .addColumn('no', ...types.serial)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('tariffPerKwh', 'double precision')
    .addColumn('currency', 'text')
    .addColumn('gatewaySerial', 'text', required)
    .addColumn('gatewayKeyHash', 'text', (column) => column.notNull().unique())
    .addColumn('commands', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    // Set when its deletion begins, so that a crash cannot leave the site behind.
    .addColumn('abandonedAt', 'bigint')
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    .addColumn('role', 'text', required)
    .addColumn('viewOnly', 'integer', required)
    .addPrimaryKeyConstraint('membershipsKey', ['userId', 'siteId'])
    .execute();
  await schema.createIndex('membershipsBySite').on('memberships').column('siteId').execute();

  await schema
    .createTable('devices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    .addColumn('slot', 'integer', required)
    .addColumn('serial', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('model', 'text')
    .addColumn('firmwareVersion', 'text')
    .addColumn('capacityKwh', 'double precision')
    .addColumn('ratedKw', 'double precision')
    .addColumn('fieldMask', 'integer', required)
    .addColumn('stopState', 'text', (column) => column.notNull().defaultTo('running'))
    .addColumn('retiredAt', 'bigint')
    .addUniqueConstraint('devicesBySlot', ['siteId', 'slot'])
    .execute();
}
