import { ownedBy, required } from '../columnTypes.js';

export async function up({ schema }, types) {
  await schema
    .createTable('archives')
    .addColumn('siteNo', 'bigint', ownedBy('sites.no'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('readings', types.bytes, required)
    .addPrimaryKeyConstraint('archivesKey', ['siteNo', 'startAt'])
    .execute();
}
