import { ownedBy, primaryKey, required } from '../columnTypes.js';

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('notifyCritical', 'integer', required)
    .addColumn('notifyWarning', 'integer', required)
    .addColumn('units', 'text', required)
    // Set for someone who was added to a site and has not signed in yet.
    .addColumn('invited', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('signIns')
    .addColumn('ticketHash', 'text', primaryKey)
    .addColumn('email', 'text', required)
    .addColumn('client', 'text', required)
    .addColumn('returnTo', 'text', required)
    .addColumn('codeChallenge', 'text')
    .addColumn('codeHash', 'text')
    .addColumn('guesses', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('signInsByEmail').on('signIns').column('email').execute();
  await schema.createIndex('signInsByClient').on('signIns').column('client').execute();

  await schema
    .createTable('grants')
    .addColumn('grantHash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('codeChallenge', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
