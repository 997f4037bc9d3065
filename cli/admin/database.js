import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/db/open.js';

/** Runs `work` on a database: by default the one that the server would find in the environment. */
export async function withDatabase(work, config = readConfig(process.env)) {
  const db = await openDatabase(config);
  try {
    return await work(db, config);
  } finally {
    await db.destroy();
  }
}
