import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/timing.js';
import { countRows } from '../../testing/countRows.js';
import { startSmtpServer } from '../../testing/smtpServer.js';
import { HOT, LOW, watchedSite } from '../../testing/watchedSite.js';

const OWNER = 'owner@example.com';

/** A site whose battery has just raised a critical alert, on a server that can send e-mail. */
async function lowBattery(t) {
  const smtp = await startSmtpServer(t);
  const watched = await watchedSite(t, [LOW, HOT], { env: { SMTP_URL: smtp.url } });
  await watched.feed('socPct', [25, 19]);
  const [alert] = await watched.alerts();

  /** The gateway reports all the while, so that it raises no alert by being offline. */
  async function wait(minutes, readings = { socPct: 19 }) {
    for (let minute = 0; minute < minutes; minute++) {
      await watched.report({ serial: 'B1', ...readings });
      await watched.server.skip(MINUTE_MS);
    }
  }
  const recipients = () => smtp.messages.flatMap(({ to }) => to).sort();
  return { ...watched, smtp, alert, wait, recipients };
}

test('an unacknowledged critical alert is e-mailed once, to members who want it', async (t) => {
  const { server, site, owner, smtp, alert, wait, recipients } = await lowBattery(t);
  await server.addMember(site, 'viewer');
  await (await server.addMember(site, 'operator')).patch('/me', { notifyCritical: false });
  await server.addSite(await server.signIn('stranger@example.com'));

  await wait(1);
  assert.deepEqual(recipients(), []);
  await wait(1);
  assert.deepEqual(recipients(), [OWNER, 'viewer@example.com']);
  assert.equal(smtp.messages[0].subject, `Critical: ${alert.message}`);
  assert.ok((await owner.get(`/alerts/${alert.id}`)).emailedAt);

  await server.restart({ crash: true });
  await wait(5);
  assert.equal(smtp.messages.length, 2);
  assert.equal(await countRows(server, 'outbox'), 0);
});

test('an acknowledged alert is not e-mailed', async (t) => {
  const { owner, alert, wait, recipients } = await lowBattery(t);
  await wait(1);
  await owner.post(`/alerts/${alert.id}/ack`);
  await wait(3);
  assert.deepEqual(recipients(), []);
});

test('neither a warning nor an alert that has cleared is e-mailed', async (t) => {
  const { alerts, wait, recipients } = await lowBattery(t);
  await wait(1, { socPct: 40, tempC: 55 });
  await wait(4, { socPct: 40, tempC: 55 });
  assert.deepEqual(
    (await alerts()).map(({ severity, state }) => `${severity} ${state}`),
    ['critical cleared', 'warning active'],
  );
  assert.deepEqual(recipients(), []);
});

test('an e-mail that falls due while the server is down is sent after it starts', async (t) => {
  const { server, wait, recipients } = await lowBattery(t);
  await server.restart({ crash: true, downMs: 3 * MINUTE_MS });
  await wait(1);
  assert.deepEqual(recipients(), [OWNER]);
});

test('an e-mail waits for the SMTP server to come back, even over a restart', async (t) => {
  const { server, owner, smtp, alert, wait, recipients } = await lowBattery(t);
  smtp.down = true;
  await wait(3);
  assert.equal(await countRows(server, 'outbox'), 1);
  assert.equal((await owner.get(`/alerts/${alert.id}`)).emailedAt, null);

  await server.restart({ crash: true });
  smtp.down = false;
  await wait(5);
  assert.deepEqual(recipients(), [OWNER]);
});

test('a waiting e-mail is dropped if the alert is acknowledged meanwhile', async (t) => {
  const { server, owner, smtp, alert, wait, recipients } = await lowBattery(t);
  smtp.down = true;
  await wait(3);
  await owner.post(`/alerts/${alert.id}/ack`);
  smtp.down = false;
  await wait(5);
  assert.deepEqual(recipients(), []);
  assert.equal(await countRows(server, 'outbox'), 0);
});
