import { setImmediate as nextTurn } from 'node:timers/promises';

/** The tables of a site's history, each with how many rows can be deleted in a few milliseconds. */
export const HISTORY_TABLES = { archives: 20, blocks: 200, rollups: 100 };

/** Deletes these sites' rows that start before a time, and yields after each few. */
export async function* deleteHistory(db, table, siteNos, before = Number.MAX_SAFE_INTEGER) {
  const few = db
    .selectFrom(table)
    .select(['siteNo', 'startAt'])
    .where('siteNo', 'in', siteNos)
    .where('startAt', '<', before)
    .limit(HISTORY_TABLES[table]);
  const deletion = db
    .deleteFrom(table)
    .where((eb) => eb(eb.refTuple('siteNo', 'startAt'), 'in', few));
  while ((await deletion.executeTakeFirst()).numDeletedRows > 0) {
    await nextTurn();
    yield;
  }
}
