import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { startTestServer } from '../../testing/server.js';
import { startServingProcess } from '../../testing/servingProcess.js';
import { connectGateway, connectLive, postReports } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';
import { iso } from '../../testing/watchedSite.js';
import { sqliteFile } from '../db/sqlite.js';

const onLinux = { skip: process.platform !== 'linux' && 'prlimit needs Linux' };

const charge = (socPct) => ({ ts: iso(Date.now()), points: [{ serial: 'B1', socPct }] });

/** The real program with one site, whose battery has last reported 25%. */
async function servedSite(t, { logToFile } = {}) {
  const setup = await startTestServer(t, { sqlite: true, env: { LOG_LEVEL: 'info' } });
  const owner = await setup.signIn();
  const site = await setup.addSite(owner);
  await setup.stop();
  const log = logToFile && (await open(path.join(setup.env.DATA_DIR, 'server.log'), 'a'));
  const server = await startServingProcess(t, setup.env, { logFile: log?.fd });
  await log?.close();
  const gateway = await connectGateway(server, site);
  const live = await connectLive(server, owner);
  await gateway.report(charge(25));
  return { server, owner, site, gateway, live, dataDir: setup.env.DATA_DIR };
}

/** Sends a low reading while nothing can be written, and gives it for sending again. */
async function assertRefuses({ server, owner, site, gateway, live }) {
  const low = charge(18);
  gateway.send({ type: 'reports', seq: 2, reports: [low] });
  assert.equal((await gateway.closed).code, 1013);
  assert.equal((await live.closed).code, 1013);
  assert.ok(!gateway.messages.some(({ seq }) => seq === 2));
  assert.ok(!live.messages.some(({ type, socPct }) => type === 'alert' || socPct === 18));
  assert.equal(await server.health(), 503);
  await assert.rejects(postReports(server, site, [low]), /503/);
  assert.deepEqual(await owner.get(`/sites/${site.id}/alerts`), []);
  return low;
}

async function assertRecovers({ server, owner, site }, low) {
  const latestCharge = async () => (await owner.get(`/sites/${site.id}`)).latest.socPct;
  await waitFor(async () => (await server.health()) === 200);
  assert.equal(await latestCharge(), 25);
  assert.deepEqual((await (await connectGateway(server, site)).report(low)).rejected, []);
  assert.equal(await latestCharge(), 18);
  const alerts = await owner.get(`/sites/${site.id}/alerts`);
  assert.deepEqual(
    alerts.map(({ code, value }) => [code, value]),
    [['SOC_LOW', 18]],
  );
}

function lockFromOutside(t, dataDir) {
  const otherProgram = new Database(sqliteFile(dataDir));
  t.after(() => otherProgram.close());
  otherProgram.exec('begin immediate');
  return () => otherProgram.exec('rollback');
}

/** With a limit of 0, the system refuses the process every write to a file. */
const limitFileSize = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

test('a locked database acknowledges nothing, and recovers without a restart', async (t) => {
  const scene = await servedSite(t);
  const unlock = lockFromOutside(t, scene.dataDir);
  const low = await assertRefuses(scene);
  await waitFor(() => /cannot be written \(database is locked\)/.test(scene.server.output));
  unlock();
  await assertRecovers(scene, low);
  await waitFor(() => /The database works again/.test(scene.server.output));
});

test('a short lock only delays the acknowledgement, and reads go on meanwhile', async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const owner = await server.signIn();
  const gateway = await connectGateway(server, await server.addSite(owner));
  // The lock is held in the server's own process, so a wait that blocked would never see it go.
  const unlock = lockFromOutside(t, server.env.DATA_DIR);
  const acknowledged = gateway.report(charge(25));
  await sleep(100);
  assert.equal((await server.context.db.selectFrom('sites').select('id').execute()).length, 1);
  unlock();
  assert.deepEqual((await acknowledged).rejected, []);
});

test('a full disk acknowledges nothing, and recovers without a restart', onLinux, async (t) => {
  const scene = await servedSite(t);
  limitFileSize(scene.server, 0);
  const low = await assertRefuses(scene);
  await waitFor(() => /cannot be written \(.*disk/.test(scene.server.output));
  limitFileSize(scene.server, 'unlimited');
  await assertRecovers(scene, low);
});

test('a log on the same full disk does not end the server', onLinux, async (t) => {
  const scene = await servedSite(t, { logToFile: true });
  limitFileSize(scene.server, 0);
  const low = await assertRefuses(scene);
  for (let logged = 0; logged < 3; logged++) {
    await assert.rejects(scene.owner.patch('/me', { displayName: 'Unsaved' }), /503/);
  }
  limitFileSize(scene.server, 'unlimited');
  await assertRecovers(scene, low);
});
