import { ownedBy, primaryKey, required } from '../columnTypes.js';

export async function up({ schema }, types) {
  // Nothing cascades into files: deleting a gigabyte in one statement would stall the server.
  await schema
    .createTable('files')
    .addColumn('id', 'text', primaryKey)
    .addColumn('uploadedBy', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('mime', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('attached', 'integer', required)
    .execute();
  await schema.createIndex('filesByUploader').on('files').column('uploadedBy').execute();

  await schema
    .createTable('fileChunks')
    .addColumn('fileId', 'text', ownedBy('files.id'))
    .addColumn('start', 'integer', required)
    .addColumn('bytes', types.bytes, required)
    .addPrimaryKeyConstraint('fileChunksKey', ['fileId', 'start'])
    .execute();

  // A document belongs to a site or to an account, and shares its id with its file.
  await schema
    .createTable('documents')
    .addColumn('id', 'text', (column) => primaryKey(column).references('files.id'))
    .addColumn('siteId', 'text', (column) => column.references('sites.id').onDelete('cascade'))
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('category', 'text', required)
    .addColumn('title', 'text', required)
    .execute();
  await schema.createIndex('documentsBySite').on('documents').column('siteId').execute();
  await schema.createIndex('documentsByUser').on('documents').column('userId').execute();

  await schema
    .createTable('feedback')
    .addColumn('no', ...types.serial)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('sender', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('calculatorInputs', 'text')
    .addColumn('fileId', 'text', (column) => column.references('files.id'))
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await schema.createIndex('feedbackByUser').on('feedback').columns(['userId', 'no']).execute();
  await schema.createIndex('feedbackByFile').on('feedback').column('fileId').execute();
}
