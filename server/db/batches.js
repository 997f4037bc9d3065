// Both databases limit a statement to about 32,000 parameters.
const ROWS_PER_STATEMENT = 500;

/** Splits rows or ids into runs that are small enough for one statement each. */
export function* inBatches(items, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Inserts rows of one shape, replacing the other columns of those whose `key` columns exist. */
export async function upsert(db, table, key, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]).filter((column) => !key.includes(column));
  const fromNewRow = (eb) =>
    Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));
  for (const batch of inBatches(rows)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(fromNewRow))
      .execute();
  }
}
