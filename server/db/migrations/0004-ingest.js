import { ownedBy, required } from '../columnTypes.js';

export async function up({ schema }, types) {
  await schema
    .createTable('servers')
    .addColumn('no', ...types.serial)
    .addColumn('startedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('journal')
    .addColumn('seq', ...types.serial)
    .addColumn('serverNo', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('records', types.bytes, required)
    .execute();

  await schema
    .createTable('checkpoints')
    .addColumn('siteId', 'text', (column) => ownedBy('sites.id')(column).primaryKey())
    .addColumn('serverNo', 'bigint')
    .addColumn('sealedSeq', 'bigint', required)
    .addColumn('stateSeq', 'bigint', required)
    .addColumn('state', 'text')
    .execute();
  await schema.createIndex('checkpointsByServer').on('checkpoints').column('serverNo').execute();
}
