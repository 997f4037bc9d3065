import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqlite.js';

async function dialectFor({ databaseUrl, dataDir }) {
  if (!databaseUrl) return sqliteDialect(dataDir);
  const { postgresDialect } = await import('./postgres.js');
  return postgresDialect(databaseUrl);
}

/** Connects to the configured database and brings its schema up to date. */
export async function openDatabase(config) {
  const db = new Kysely({ dialect: await dialectFor(config) });
  try {
    await migrate(db, config.databaseUrl ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
