import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { floorTo } from '../../domain/localTime.js';
import { inBatches } from '../db/batches.js';

/** The whole steps within `reachMs` of any of the ascending `times`, as `{ from, to }` runs. */
export function rangesAround(times, reachMs, stepMs) {
  const ranges = [];
  let range = null;
  for (let index = 0; index < times.length; index++) {
    const ts = times[index];
    if (range && ts + reachMs < range.to) continue;
    const from = floorTo(ts - reachMs, stepMs);
    if (!range || from > range.to) ranges.push((range = { from, to: from }));
    range.to = floorTo(ts + reachMs, stepMs) + stepMs;
  }
  return ranges;
}

/**
 * Reads `column` of the blocks or rollups in many `{ siteNo, from, to }` ranges at once. Gives a
 * map from each site's number to its rows, in time order.
 */
export async function loadRanges(db, table, column, ranges) {
  const bySite = new Map(ranges.map(({ siteNo }) => [siteNo, []]));
  for (const batch of inBatches(ranges)) {
    const wanted = batch.map(
      ({ siteNo, from, to }) =>
        sql`(cast(${siteNo} as bigint), cast(${from} as bigint), cast(${to} as bigint))`,
    );
    // A cross join makes SQLite start from the ranges and look each up in the key.
    const { rows } = await sql`
      with wanted (site, since, before) as (values ${sql.join(wanted)})
      select "siteNo", "startAt", ${sql.ref(column)} from wanted cross join ${sql.table(table)}
      where "siteNo" = site and "startAt" >= since and "startAt" < before`.execute(db);
    for (const row of rows) bySite.get(row.siteNo).push(row);
  }
  for (const rows of bySite.values()) rows.sort((a, b) => a.startAt - b.startAt);
  return bySite;
}

/**
 * Reads `column` of a site's blocks or rollups in pages of `{ rows, from, to }` that together
 * cover the range. Other work gets its turn between pages, so no read delays an alert.
 */
export async function* pagesOf(db, table, column, { siteNo, from, to }, pageRows) {
  for (;;) {
    const rows = await db
      .selectFrom(table)
      .select(['startAt', column])
      .where('siteNo', '=', siteNo)
      .where('startAt', '>=', from)
      .where('startAt', '<', to)
      .orderBy('startAt')
      .limit(pageRows + 1)
      .execute();
    const next = rows.length > pageRows ? rows.pop().startAt : to;
    yield { rows, from, to: next };
    if (next === to) return;
    from = next;
    await nextTurn();
  }
}
