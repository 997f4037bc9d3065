import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRows } from '../../testing/countRows.js';
import { PROGRAM, runNode } from '../../testing/gatewayProcess.js';
import { describeInstallation, fillInstallation } from '../../testing/installation.js';
import { createStorage, startTestServer } from '../../testing/server.js';
import { postReports } from '../../testing/sockets.js';

const onPostgres = { skip: !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

async function move(t, env) {
  const run = runNode(t, [PROGRAM, 'admin', 'move-to-postgres'], env);
  return { code: await run.exited, output: run.output };
}

async function assertRefused(t, env, message) {
  const { code, output } = await move(t, env);
  assert.match(output, message);
  assert.equal(code, 1);
}

/** Moves a stopped SQLite server's data, and starts that server again on PostgreSQL. */
async function moveServer(t, server) {
  const target = await createStorage();
  t.after(target.remove);
  server.env.DATABASE_URL = target.env.DATABASE_URL;
  const { code, output } = await move(t, server.env);
  assert.equal(code, 0, output);
  server.env.DATA_DIR = target.env.DATA_DIR;
  await server.restart();
}

const reportCharge = (server, site, socPct) =>
  postReports(server, site, [{ points: [{ serial: 'B1', socPct }] }]);

test('an installation moves whole, with its unsealed journal', onPostgres, async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const site = await fillInstallation(server, { documentBytes: 1_000_000 });
  // More than one page of journal rows.
  for (let count = 0; count < 110; count++) await reportCharge(server, site, 17);
  const before = await describeInstallation(server);
  await server.stop({ crash: true });

  await moveServer(t, server);
  assert.deepEqual(await describeInstallation(server), before);
  await reportCharge(server, site, 16);
  assert.deepEqual((await describeInstallation(server)).alerts, before.alerts);
});

test('numbers that were used before the move are not used again', onPostgres, async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const site = await fillInstallation(server);
  const owner = await server.signIn();
  const deleted = await server.addSite(owner);
  await server.context.ingest.removeSite(deleted.id);
  const { readings } = await describeInstallation(server);
  await server.stop();

  await moveServer(t, server);
  assert.ok((await server.addSite(owner)).no > deleted.no);
  await reportCharge(server, site, 16);
  await server.restart({ crash: true });
  assert.equal((await describeInstallation(server)).readings.count, readings.count + 1);
});

test('the move refuses a target that has data, and leaves it as it was', onPostgres, async (t) => {
  const source = await startTestServer(t, { sqlite: true });
  await source.signIn();
  await source.stop();
  const target = await startTestServer(t);
  const env = { ...source.env, DATABASE_URL: target.env.DATABASE_URL };
  await assertRefused(t, env, /already has data/);
  assert.equal(await countRows(target, 'users'), 0);
});

test('the move refuses a running server, a missing source and a missing target', async (t) => {
  const { env } = await startTestServer(t, { sqlite: true });
  const unused = { ...env, DATABASE_URL: 'postgres://solar.invalid/solar' };
  await assertRefused(t, unused, /already using the data/);
  await assertRefused(t, { ...unused, DATA_DIR: `${env.DATA_DIR}/none` }, /There is no database/);
  await assertRefused(t, env, /Set DATABASE_URL/);
});
