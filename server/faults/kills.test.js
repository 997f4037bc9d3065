import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { storedTimes } from '../../testing/installation.js';
import { resendingGateway } from '../../testing/resendingGateway.js';
import { startTestServer } from '../../testing/server.js';
import { freePort, startServingProcess } from '../../testing/servingProcess.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/open.js';

const onPostgres = { skip: !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };
const onSqlite = { skip: Boolean(process.env.TEST_DATABASE_URL) && 'it is for SQLite' };

const KILLS = 50;
const SITES = 6;
const [LOW_PCT, GOOD_PCT] = [18, 25];

// Not a multiple of a message's length, so that alerts turn at every place within one.
const RUN_LENGTH = 13;

const socPctAt = (index) => (Math.floor(index / RUN_LENGTH) % 2 ? LOW_PCT : GOOD_PCT);

/** A stopped server whose storage holds some sites. It comes back only to read the outcome. */
async function prepare(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const sites = [];
  while (sites.length < SITES) sites.push(await server.addSite(owner));
  await server.stop();
  server.env.PORT = '0';
  return { server, sites };
}

const serve = async (t, { env }) => startServingProcess(t, { ...env, PORT: await freePort() });

const allAcknowledged = (gateways, count) =>
  Promise.all(gateways.map((gateway) => gateway.acknowledged(count)));

const finishAll = (gateways) => Promise.all(gateways.map((gateway) => gateway.finish()));

function lowSpells(sent) {
  const spells = [];
  for (let start = RUN_LENGTH; start < sent.length; start += 2 * RUN_LENGTH) {
    spells.push({ raisedAt: sent[start].ts, clearedAt: sent[start + RUN_LENGTH]?.ts ?? null });
  }
  return spells;
}

async function assertNothingLostOrDoubled(t, server, gateways) {
  await server.restart();
  let [reportCount, alertCount] = [0, 0];
  for (const { site, sent, refusals } of gateways) {
    assert.deepEqual(refusals, []);
    assert.deepEqual(
      await storedTimes(server.context, site.id),
      sent.map(({ ts }) => ts),
    );
    const alerts = await server.context.db
      .selectFrom('alerts')
      .select(['raisedAt', 'clearedAt'])
      .where('siteId', '=', site.id)
      .orderBy('raisedAt')
      .execute();
    assert.ok(alerts.length > 0);
    assert.deepEqual(alerts, lowSpells(sent));
    reportCount += sent.length;
    alertCount += alerts.length;
  }
  t.diagnostic(`${reportCount} reports and ${alertCount} alerts, each stored once`);
}

test(
  `a SQLite server that is killed ${KILLS} times loses and doubles nothing`,
  onSqlite,
  async (t) => {
    const { server, sites } = await prepare(t);
    let url = null;
    const gateways = sites.map((site) => resendingGateway(t, site, () => url, socPctAt));

    for (const lifeMs of fc.sample(fc.noBias(fc.nat(600)), { seed: 1, numRuns: KILLS })) {
      const doomed = await serve(t, server);
      url = doomed.url;
      await gateways[0].acknowledged(1);
      await sleep(lifeMs);
      url = null;
      await doomed.kill('SIGKILL');
    }
    const last = await serve(t, server);
    url = last.url;
    await allAcknowledged(gateways, 10);
    await finishAll(gateways);
    assert.equal(await last.kill('SIGTERM'), 0, last.output);
    await assertNothingLostOrDoubled(t, server, gateways);
  },
);

test('SIGTERM under load seals what was acknowledged, and exits with 0', onSqlite, async (t) => {
  const { server, sites } = await prepare(t);
  let running = await serve(t, server);
  const gateways = sites.map((site) => resendingGateway(t, site, () => running.url, socPctAt));
  await allAcknowledged(gateways, 20);
  assert.equal(await running.kill('SIGTERM'), 0, running.output);
  assert.doesNotMatch(running.output, /ERROR/);

  const db = await openDatabase(readConfig(server.env));
  const journalled = await db.selectFrom('journal').select('seq').execute();
  await db.destroy();
  assert.deepEqual(journalled, []);

  running = await serve(t, server);
  await finishAll(gateways);
  await running.kill('SIGTERM');
  await assertNothingLostOrDoubled(t, server, gateways);
});

test('either of two servers can be killed or stopped under load', onPostgres, async (t) => {
  const { server, sites } = await prepare(t);
  const running = await Promise.all([serve(t, server), serve(t, server)]);
  const gateways = sites.map((site, index) => {
    const balance = (attempt) => running[(index + attempt) % running.length].url;
    return resendingGateway(t, site, balance, socPctAt);
  });

  for (const signal of ['SIGKILL', 'SIGKILL', 'SIGTERM']) {
    await allAcknowledged(gateways, 60);
    // The older one: after the first round, it holds every site.
    const doomed = running.shift();
    const code = await doomed.kill(signal);
    assert.equal(code, signal === 'SIGTERM' ? 0 : null, doomed.output);
    await allAcknowledged(gateways, 20);
    running.push(await serve(t, server));
  }
  await finishAll(gateways);
  for (const run of running) assert.equal(await run.kill('SIGTERM'), 0, run.output);
  await assertNothingLostOrDoubled(t, server, gateways);
});
