import path from 'node:path';
import Database from 'better-sqlite3';
import { upsert } from '../db/batches.js';
import { Seat } from './Seat.js';

const SERVER_NO = 1;

/** Holds a file lock, which the system lets go of however the process ends. */
export function lockDataFolder(dataDir) {
  const lock = new Database(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return lock;
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another server is already using the data in ${dataDir}`, { cause: error });
  }
}

/** The only server on a SQLite database. Each start inherits all that the last one left. */
export class SoloSeat extends Seat {
  static async take({ db, config, clock }) {
    const seat = new SoloSeat(db, SERVER_NO);
    seat.lock = lockDataFolder(config.dataDir);
    // With this row, a PostgreSQL server takes the sites over after the data is moved there.
    // Writing it also finds a disk that is still full, before any site is loaded in vain.
    await upsert(db, 'servers', ['no'], [{ no: SERVER_NO, startedAt: clock.now() }]).catch(
      (error) => {
        seat.leave();
        throw error;
      },
    );
    return seat;
  }

  hasOrphans() {
    return false;
  }

  claimOrphans() {
    return this.siteIdsWhere('=');
  }

  leave() {
    this.lock.close();
  }
}
