import { ownedBy, required } from '../columnTypes.js';

export async function up({ schema }, types) {
  await schema
    .createTable('blocks')
    .addColumn('siteNo', 'bigint', ownedBy('sites.no'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('readings', types.bytes, required)
    .addPrimaryKeyConstraint('blocksKey', ['siteNo', 'startAt'])
    .execute();

  await schema
    .createTable('rollups')
    .addColumn('siteNo', 'bigint', ownedBy('sites.no'))
    .addColumn('startAt', 'bigint', required)
    // Before the large column, so that SQLite can read it without following overflow pages.
    .addColumn('summary', 'text', required)
    .addColumn('buckets', types.bytes, required)
    .addPrimaryKeyConstraint('rollupsKey', ['siteNo', 'startAt'])
    .execute();
}
