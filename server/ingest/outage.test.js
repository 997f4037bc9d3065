import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { startTestServer } from '../../testing/server.js';
import { connectGateway, connectLive, postReports } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';
import { iso } from '../../testing/watchedSite.js';
import { sqliteFile } from '../db/sqlite.js';

test('a locked database acknowledges nothing, and recovers without a restart', async (t) => {
  const server = await startTestServer(t, { sqlite: true, env: { LOG_LEVEL: 'silent' } });
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const gateway = await connectGateway(server, site);
  const live = await connectLive(server, owner);
  const health = async () => (await server.anonymous.request('GET', '/health')).status;
  const latestCharge = async () => (await owner.get(`/sites/${site.id}`)).latest.socPct;
  await gateway.report({ points: [{ serial: 'B1', socPct: 25 }] });
  assert.equal(await health(), 200);

  const otherProgram = new Database(sqliteFile(server.env.DATA_DIR));
  t.after(() => otherProgram.close());
  otherProgram.exec('begin immediate');
  server.clock.skip(5000);
  const low = { ts: iso(server.clock.now()), points: [{ serial: 'B1', socPct: 9 }] };
  gateway.send({ type: 'reports', seq: 2, reports: [low] });

  assert.equal((await gateway.closed).code, 1013);
  assert.equal((await live.closed).code, 1013);
  assert.ok(!gateway.messages.some(({ seq }) => seq === 2));
  assert.ok(!live.messages.some(({ type, socPct }) => type === 'alert' || socPct === 9));
  assert.equal(await health(), 503);
  await assert.rejects(postReports(server, site, [low]), /503/);

  otherProgram.exec('rollback');
  await waitFor(async () => (await health()) === 200);
  assert.equal(await latestCharge(), 25);
  assert.deepEqual((await (await connectGateway(server, site)).report(low)).rejected, []);
  assert.equal(await latestCharge(), 9);
  const alerts = await owner.get(`/sites/${site.id}/alerts`);
  assert.ok(alerts.length > 0, 'the report that was sent again is judged');
  assert.equal(new Set(alerts.map(({ ruleId }) => ruleId)).size, alerts.length);
});
