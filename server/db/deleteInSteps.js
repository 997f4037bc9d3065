import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

/**
 * Deletes the rows that match `filter`, `rowsPerStep` at a time, and yields after each step. One
 * large delete would hold up every site's alerts. `key` lists the columns that name a row.
 */
export async function* deleteInSteps(db, { table, key, rowsPerStep }, filter) {
  const few = db.selectFrom(table).select(key).where(filter).limit(rowsPerStep);
  const deletion = db.deleteFrom(table).where(sql`(${sql.join(key.map(sql.ref))})`, 'in', few);
  while ((await deletion.executeTakeFirst()).numDeletedRows > 0) {
    await nextTurn();
    yield;
  }
}
