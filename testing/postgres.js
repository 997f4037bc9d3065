import { randomBytes } from 'node:crypto';
import pg from 'pg';

async function administer(statement, values) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `solar_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
