import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LOCK_WAIT_MS, SqliteQueueDriver } from './SqliteQueueDriver.js';

const MAX_CACHED_STATEMENTS = 500;
const ALTERS_TABLE = /^\s*(alter|drop) table/i;

export const sqliteFile = (dataDir) => path.join(dataDir, 'solar-monitor.db');

/** Building rows here takes some 40% less time than having better-sqlite3 build them. */
function withFastRows(statement) {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  function toRow(values) {
    const row = {};
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function connect(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir), { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  // SQLite's own wait for a lock would freeze the whole process. From here on, the driver waits.
  database.pragma('busy_timeout = 0');

  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      if (statements.has(text)) return statements.get(text);
      // A migration can change the columns that a cached statement gives.
      if (statements.size >= MAX_CACHED_STATEMENTS || ALTERS_TABLE.test(text)) statements.clear();
      statements.set(text, withFastRows(database.prepare(text)));
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

// Makes Kysely migrate in one transaction, so that a power cut leaves no half-made schema.
class AtomicMigrationsAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(dataDir) {
  const database = connect(dataDir);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new SqliteQueueDriver(database);
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  return dialect;
}
