import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/db/open.js';

/** Runs `work` on the database that the environment names, as the server would find it. */
export async function withDatabase(work) {
  const config = readConfig(process.env);
  const db = await openDatabase(config);
  try {
    return await work(db, config);
  } finally {
    await db.destroy();
  }
}
