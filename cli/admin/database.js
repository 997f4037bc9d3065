import { existsSync } from 'node:fs';
import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/db/open.js';
import { sqliteFile } from '../../server/db/sqlite.js';

/** The SQLite file, which must exist. A wrong working folder is the usual reason that it does not. */
export function existingSqliteFile({ dataDir }) {
  const file = sqliteFile(dataDir);
  if (existsSync(file)) return file;
  throw new Error(`There is no database at ${file}. Set DATA_DIR as it is set for the server.`);
}

/** Runs `work` on a database: by default the one that the server would find in the environment. */
export async function withDatabase(work, config = readConfig(process.env)) {
  const file = sqliteFile(config.dataDir);
  if (!config.databaseUrl && !existsSync(file)) {
    console.error(`Starting a new database at ${file}. If the server has one, set DATA_DIR.`);
  }
  const db = await openDatabase(config);
  try {
    return await work(db, config);
  } finally {
    await db.destroy();
  }
}
