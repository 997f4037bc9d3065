import { lockDataFolder } from '../../server/cluster/SoloSeat.js';
import { copyToPostgres } from '../../server/db/copyToPostgres.js';
import { readConfig } from '../../server/config.js';
import { existingSqliteFile, withDatabase } from './database.js';

const printProgress = (table, rows) => console.error(`${table}: ${rows} rows`);

export async function moveToPostgres() {
  const config = readConfig(process.env);
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database');
  const file = existingSqliteFile(config);

  const lock = lockDataFolder(config.dataDir);
  try {
    const onSqlite = { ...config, databaseUrl: null };
    await withDatabase(
      (source) => withDatabase((target) => copyToPostgres(source, target, printProgress), config),
      onSqlite,
    );
  } finally {
    lock.close();
  }
  console.log(`Moved. Start every server with this DATABASE_URL. ${file} is no longer needed.`);
}
