import { sql } from 'kysely';

const PAGE_ROWS = 100;

// A row of these can hold a megabyte.
const BULKY_TABLES = ['fileChunks', 'journal'];
const BULKY_PAGE_ROWS = 10;

/** In the order of their creation, so that each comes after those that it refers to. */
async function listTables(source) {
  const { rows } = await sql`
    select name from sqlite_master
    where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*'
    order by rowid`.execute(source);
  return rows.map(({ name }) => name);
}

async function reserveEmpty(target, tables) {
  await sql`lock table ${sql.join(tables.map(sql.table))} in exclusive mode`.execute(target);
  for (const table of tables) {
    if (await target.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error(
        `The PostgreSQL database already has data, in "${table}". ` +
          'Use a new one, on which no server has run.',
      );
    }
  }
}

// SQLite stores a NUL in text, which PostgreSQL refuses.
const storable = (value) => (typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);

const toTargetRow = ({ sourceRowid, ...row }) =>
  Object.fromEntries(Object.entries(row).map(([column, value]) => [column, storable(value)]));

async function copyTable(source, target, table) {
  let copied = 0;
  for (let after = 0; ;) {
    const page = await source
      .selectFrom(table)
      .selectAll()
      .select('rowid as sourceRowid')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(BULKY_TABLES.includes(table) ? BULKY_PAGE_ROWS : PAGE_ROWS)
      .execute();
    if (page.length === 0) return copied;
    await target.insertInto(table).values(page.map(toTargetRow)).execute();
    copied += page.length;
    after = page.at(-1).sourceRowid;
  }
}

/**
 * Continues from the highest number ever used, whose row may be gone: checkpoints still name
 * trimmed journal rows, and the journal still names deleted sites.
 */
async function continueSequences(source, target) {
  const { rows } = await sql`
    select used.name as tableName, used.seq, columns.name as columnName
    from sqlite_sequence as used, pragma_table_info(used.name) as columns
    where columns.pk = 1 and used.seq > 0`.execute(source);
  for (const { tableName, columnName, seq } of rows) {
    const sequence = sql`pg_get_serial_sequence(quote_ident(${tableName}), ${columnName})`;
    await sql`select setval(${sequence}, ${seq})`.execute(target);
  }
}

/** Copies a SQLite database into an empty PostgreSQL one of the same schema, all or nothing. */
export function copyToPostgres(sqlite, postgres, onTableCopied) {
  return sqlite.transaction().execute((source) =>
    postgres.transaction().execute(async (target) => {
      const tables = await listTables(source);
      await reserveEmpty(target, tables);
      for (const table of tables) onTableCopied(table, await copyTable(source, target, table));
      await continueSequences(source, target);
    }),
  );
}
