import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { COLUMN_TYPES } from './columnTypes.js';

const FOLDER = new URL('./migrations/', import.meta.url);

async function loadMigrations(types) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: (db) => up(db, types) };
  }
  return migrations;
}

export async function migrate(db, dialectName) {
  const provider = { getMigrations: () => loadMigrations(COLUMN_TYPES[dialectName]) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
