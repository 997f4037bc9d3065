import Database from 'better-sqlite3';
import { MAX_DEVICES_PER_SITE } from '../../domain/limits.js';

const CACHE_KB = 2000;
const FREE_PAGES_KEPT = 256;
// Far more commands than can be pending at once, since any pending one may be sent again.
const RESULTS_KEPT = 1000;
const RESULTS_REPEATED = 20;

// A report with no epoch came with its own time, which is then in `uptime`.
const SCHEMA = `
  create table if not exists reports (
    id integer primary key autoincrement, epoch integer, uptime integer not null, points text not null
  );
  create table if not exists epochs (
    id integer primary key autoincrement, bootId text not null, bootedAt integer, settled integer not null
  );
  create table if not exists devices (serial text primary key, description text not null, goneAfter integer);
  create table if not exists results (
    position integer primary key autoincrement, id text unique not null,
    kind text not null, payload text not null, error text
  );`;

const IS_RECENT_OR_IN_FORCE = `(
  position in (select position from results order by position desc limit ?)
  or position in (select max(position) from results where error is null group by kind))`;

/** Opens a spool's file for this process alone. The lock goes with the process, even on a kill. */
function openExclusively(file, waitMs) {
  const db = new Database(file, { timeout: waitMs });
  try {
    db.pragma('locking_mode = exclusive');
    db.pragma('auto_vacuum = incremental');
    db.pragma('journal_mode = wal');
    db.pragma('synchronous = full');
    db.pragma(`cache_size = -${CACHE_KB}`);
    db.exec(SCHEMA);
    return db;
  } catch (error) {
    db.close();
    const cause = error.code === 'SQLITE_BUSY' ? 'another gateway is using it' : error.message;
    throw new Error(`Cannot open the spool ${file}: ${cause}.`, { cause: error });
  }
}

/** What a gateway must not forget: unacknowledged reports, its devices, and its answers to commands. */
export function openSpool(file, { waitMs = 0 } = {}) {
  const db = openExclusively(file, waitMs);
  const statements = new Map();
  const sql = (text) => statements.get(text) ?? statements.set(text, db.prepare(text)).get(text);
  let waiting = sql('select count(*) from reports').pluck().get();

  return {
    get waiting() {
      return waiting;
    },

    /** The id of the oldest report that is waiting, or Infinity. */
    oldestId: () => sql('select min(id) from reports').pluck().get() ?? Infinity,

    transaction: (work) => db.transaction(work)(),

    append({ epoch, uptime }, points) {
      const insert = sql('insert into reports (epoch, uptime, points) values (?, ?, ?)');
      const { lastInsertRowid } = insert.run(epoch, uptime, JSON.stringify(points));
      waiting += 1;
      return lastInsertRowid;
    },

    /** Iterates over `{id, ts, points}`, oldest first. `points` is JSON; `ts` is null if unknowable. */
    from: (firstId, lastId = Infinity) =>
      sql(`select reports.id, points, uptime + iif(epoch is null, 0, bootedAt) as ts
           from reports left join epochs on epochs.id = epoch
           where reports.id between ? and ? order by reports.id`).iterate(firstId, lastId),

    remove(firstId, lastId) {
      // Not synced: if a power cut undoes it, the reports are sent again and the server ignores them.
      db.exec('pragma synchronous = normal');
      waiting -= sql('delete from reports where id between ? and ?').run(firstId, lastId).changes;
      db.exec('pragma synchronous = full');
      // Shrinking the file any sooner would move reports that are about to be deleted.
      if (waiting === 0 && sql('pragma freelist_count').pluck().get() > FREE_PAGES_KEPT) {
        db.exec('pragma incremental_vacuum');
      }
    },

    addEpoch({ bootId, bootedAt, settled }) {
      if (waiting === 0) sql('delete from epochs').run();
      const insert = sql('insert into epochs (bootId, bootedAt, settled) values (?, ?, ?)');
      return insert.run(bootId, bootedAt, Number(settled)).lastInsertRowid;
    },

    reviseBoot(bootId, bootedAt) {
      sql('update epochs set bootedAt = ? where bootId = ? and not settled').run(bootedAt, bootId);
    },

    unsettledEpochs: () => sql('select id, bootId, bootedAt from epochs where not settled').all(),

    /** Maps each epoch that has reports to `{firstUptime, lastUptime}`. It reads the whole spool. */
    epochSpans() {
      const spans = sql(`select epoch, min(uptime) as firstUptime, max(uptime) as lastUptime
                         from reports group by epoch`).all();
      return new Map(spans.map(({ epoch, ...span }) => [epoch, span]));
    },

    settleEpoch(id, bootedAt) {
      sql('update epochs set bootedAt = ?, settled = 1 where id = ?').run(bootedAt, id);
    },

    setDevices: db.transaction((devices) => {
      sql(`update devices set goneAfter = (select coalesce(max(id), 0) from reports)
           where goneAfter is null`).run();
      const upsert = sql(`insert into devices (serial, description) values (?, ?) on conflict
                          do update set description = excluded.description, goneAfter = null`);
      for (const device of devices) upsert.run(device.serial, JSON.stringify(device));
    }),

    /** The present devices, and those that have gone but still have reports waiting. */
    devices: () =>
      sql(`select description from devices
           where goneAfter is null or goneAfter >= (select min(id) from reports)
           order by goneAfter is not null, rowid limit ?`)
        .pluck()
        .all(MAX_DEVICES_PER_SITE)
        .map((description) => JSON.parse(description)),

    /** Keeps the latest answers, and always the newest success of each kind. */
    saveResult: db.transaction(({ id, kind, payload }, error) => {
      sql(`insert into results (id, kind, payload, error) values (?, ?, ?, ?)
           on conflict (id) do update set error = excluded.error`).run(
        id,
        kind,
        JSON.stringify(payload ?? null),
        error,
      );
      sql(`delete from results where not ${IS_RECENT_OR_IN_FORCE}`).run(RESULTS_KEPT);
    }),

    resultOf: (id) => sql('select id, error from results where id = ?').get(id),

    /** The last few answers and the newest success of each kind, oldest first. */
    results: () =>
      sql(`select id, kind, payload, error from results
           where ${IS_RECENT_OR_IN_FORCE} order by position`)
        .all(RESULTS_REPEATED)
        .map((result) => ({ ...result, payload: JSON.parse(result.payload) })),

    close: () => db.close(),
  };
}
