import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const LOCK_WAIT_MS = 2000;
const LOCK_RETRY_MS = 5;
const MAX_CACHED_STATEMENTS = 500;

export const sqliteFile = (dataDir) => path.join(dataDir, 'solar-monitor.db');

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
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

class WriteFirstDriver extends SqliteDriver {
  constructor(database) {
    super({ database });
    this.database = database;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return { executeQuery: (query) => this.#executeWhenUnlocked(connection, query) };
  }

  /** Waits a while for another program's write lock, and lets reads use the connection meanwhile. */
  async #executeWhenUnlocked(connection, query) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        const mayRetry = /^SQLITE_BUSY/.test(error.code) && !this.database.inTransaction;
        if (!mayRetry || performance.now() > deadline) throw error;
      }
      await super.releaseConnection();
      await sleep(LOCK_RETRY_MS);
      await super.acquireConnection();
    }
  }

  // A deferred transaction that reads first fails at once if an admin command writes meanwhile.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
  async rollbackTransaction(connection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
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
  dialect.createDriver = () => new WriteFirstDriver(database);
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  return dialect;
}
