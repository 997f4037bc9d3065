import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { floorTo } from '../../domain/localTime.js';
import { DAY_MS } from '../../domain/timing.js';
import { inBatches } from '../db/batches.js';
import { archivedBlocks, newestBlocks } from './archive.js';

const BLOCKS_PER_PAGE = 24;
const ARCHIVES_PER_PAGE = 2;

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

// A cross join makes SQLite start from the ranges and look each up in the key.
const selectWanted = (table, column, reachMs = 0) => sql`
  select "siteNo", "startAt", ${sql.ref(column)}, since, before, ${sql.lit(table)} as source
  from wanted cross join ${sql.table(table)}
  where "siteNo" = site and "startAt" >= since - ${sql.lit(reachMs)} and "startAt" < before`;

const startingBetween = (rows, from, to) =>
  rows.filter(({ startAt }) => startAt >= from && startAt < to);

/**
 * Reads `column` of the blocks or rollups in many `{ siteNo, from, to }` ranges at once. Gives a
 * map from each site's number to its rows, in time order. Blocks include the archived ones.
 */
export async function loadRanges(db, table, column, ranges) {
  const selects = [selectWanted(table, column)];
  // One statement, so that a day which is archived meanwhile is seen in one table or the other.
  if (table === 'blocks') selects.push(selectWanted('archives', column, DAY_MS - 1));
  const found = new Map(ranges.map(({ siteNo }) => [siteNo, { archived: [], stored: [] }]));
  for (const batch of inBatches(ranges)) {
    const wanted = batch.map(
      ({ siteNo, from, to }) =>
        sql`(cast(${siteNo} as bigint), cast(${from} as bigint), cast(${to} as bigint))`,
    );
    const { rows } = await sql`
      with wanted (site, since, before) as (values ${sql.join(wanted)})
      ${sql.join(selects, sql` union all `)}`.execute(db);
    for (const row of rows) {
      const { archived, stored } = found.get(row.siteNo);
      if (row.source === table) stored.push(row);
      else archived.push(...startingBetween(archivedBlocks(row), row.since, row.before));
    }
  }
  return new Map(
    [...found].map(([siteNo, { archived, stored }]) => [siteNo, newestBlocks(archived, stored)]),
  );
}

/**
 * Reads `column` of a site's rows of one table in pages of `{ rows, from, to }` that together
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

/** Like `pagesOf`, for blocks with the archived ones, of which only the columns in `keys` are read. */
export async function* pagesOfBlocks(db, range, keys) {
  // Blocks come first: one that is archived meanwhile is then seen twice, and not missed.
  for await (const page of pagesOf(db, 'blocks', 'readings', range, BLOCKS_PER_PAGE)) {
    const days = { siteNo: range.siteNo, from: floorTo(page.from, DAY_MS), to: page.to };
    for await (const part of pagesOf(db, 'archives', 'readings', days, ARCHIVES_PER_PAGE)) {
      const [from, to] = [Math.max(page.from, part.from), part.to];
      const archived = part.rows.flatMap((archive) => archivedBlocks(archive, keys));
      yield { rows: startingBetween(newestBlocks(archived, page.rows), from, to), from, to };
    }
  }
}

/**
 * A site's day totals as `{ startAt, summary }`, in no order. They travel as one text, because
 * making a row for each took the driver a third of a year's chart. A summary is base64, so only
 * damage could put a comma in it.
 */
export async function loadSummaries(db, { siteNo, from, to }) {
  const { joined } = await db
    .selectFrom('rollups')
    .select(sql`string_agg("startAt" || ',' || replace(summary, ',', ''), ',')`.as('joined'))
    .where('siteNo', '=', siteNo)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .executeTakeFirst();
  const parts = joined?.split(',') ?? [];
  const rows = [];
  for (let at = 0; at < parts.length; at += 2) {
    rows.push({ startAt: Number(parts[at]), summary: parts[at + 1] });
  }
  return rows;
}
