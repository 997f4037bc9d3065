import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, SqliteDriver } from 'kysely';

export const LOCK_WAIT_MS = 2000;
const LOCK_RETRY_MS = 5;

/** Hands SQLite's one connection out in turn, and waits for other programs without blocking. */
export class SqliteQueueDriver extends SqliteDriver {
  #database;
  #lastTurn = Promise.resolve();
  #endTurn;

  constructor(database) {
    super({ database });
    this.#database = database;
  }

  // Kysely's own lock wakes every waiter at each release, which is quadratic when a fleet connects.
  async acquireConnection() {
    const turnBefore = this.#lastTurn;
    let endTurn;
    this.#lastTurn = new Promise((resolve) => (endTurn = resolve));
    await turnBefore;
    this.#endTurn = endTurn;
    const connection = await super.acquireConnection();
    return { executeQuery: (query) => this.#executeWhenUnlocked(connection, query) };
  }

  async releaseConnection() {
    await super.releaseConnection();
    this.#endTurn();
  }

  /** Waits a while for another program's write lock, and lets reads use the connection meanwhile. */
  async #executeWhenUnlocked(connection, query) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        const mayRetry = /^SQLITE_BUSY/.test(error.code) && !this.#database.inTransaction;
        if (!mayRetry || performance.now() > deadline) throw error;
      }
      await this.releaseConnection();
      await sleep(LOCK_RETRY_MS);
      await this.acquireConnection();
    }
  }

  // A deferred transaction that reads first fails at once if an admin command writes meanwhile.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }
}
