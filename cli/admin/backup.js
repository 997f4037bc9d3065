import { existsSync, statSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { readConfig } from '../../server/config.js';
import { existingSqliteFile } from './database.js';

const ON_POSTGRES =
  'PostgreSQL has its own tool, and its dump holds everything, documents included:\n' +
  '  pg_dump --format=custom --file=solar-monitor.dump "$DATABASE_URL"';

function targetFile(given, dataDir) {
  const name = `solar-monitor-${new Date().toISOString().replace(/[:.]/g, '-')}.db`;
  if (!given) return path.join(dataDir, 'backups', name);
  const isFolder =
    /[/\\]$/.test(given) ||
    !path.extname(given) ||
    statSync(given, { throwIfNoEntry: false })?.isDirectory();
  return path.resolve(given, isFolder ? name : '');
}

function withSqlite(file, work) {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

async function syncToDisk(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

// One read transaction: writers carry on, and unlike the backup API it never has to start over.
async function copyDatabase(source, copy) {
  await writeFile(copy, '', { mode: 0o600 });
  withSqlite(source, (database) => database.prepare('vacuum into ?').run(copy));
  const verdict = withSqlite(copy, (database) => database.pragma('quick_check', { simple: true }));
  if (verdict !== 'ok') throw new Error(`The copy is damaged: ${verdict}`);
  await syncToDisk(copy);
}

export async function backUp(given) {
  const config = readConfig(process.env);
  if (config.databaseUrl) throw new Error(ON_POSTGRES);
  const source = existingSqliteFile(config);
  const target = targetFile(given, config.dataDir);
  if (existsSync(target)) throw new Error(`${target} already exists`);

  console.error(`Copying ${source} ...`);
  await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
  // A copy that was cut short must never look like a backup.
  const partial = `${target}.partial`;
  try {
    await copyDatabase(source, partial);
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
  console.error(`To restore, put this file in an empty DATA_DIR as ${path.basename(source)}:`);
  console.log(target);
}
