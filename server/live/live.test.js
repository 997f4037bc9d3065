import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/timing.js';
import { connectLive, openSocket, postReports } from '../../testing/sockets.js';
import { watchedSite } from '../../testing/watchedSite.js';

/** Sends this first message, and gives the close code once it is sure that nothing came back. */
async function refusalOf(url, message) {
  const live = await openSocket(url);
  live.send(message);
  const { code } = await live.closed;
  assert.deepEqual(live.messages, []);
  return code;
}

test('a socket is closed unless its first message holds a valid session', async (t) => {
  const { server, site } = await watchedSite(t, []);
  for (const [message, code] of [
    ['not json', 4408],
    ['null', 4408],
    [{ type: 'auth' }, 4408],
    [{ type: 'auth', token: 'wrong' }, 4401],
    [{ type: 'auth', token: site.gatewayKey }, 4401],
  ]) {
    assert.equal(await refusalOf(`${server.url}/live`, message), code);
  }
});

test("a site that is someone else's, or does not exist, is refused alike", async (t) => {
  const { server, site } = await watchedSite(t, []);
  const { token } = await server.signIn('stranger@example.com');
  for (const siteId of [site.id, randomUUID(), 'nonsense', '%00']) {
    const url = `${server.url}/live?siteId=${siteId}`;
    assert.equal(await refusalOf(url, { type: 'auth', token }), 4403, siteId);
  }
});

test("a socket hears only of its user's sites, and of new ones as they are added", async (t) => {
  const { server, owner, site, feed } = await watchedSite(t, []);
  const other = await server.signIn('other@example.com');
  const ownSite = await server.addSite(other);
  const live = await connectLive(server, other);
  await feed('socPct', [50]);
  await postReports(server, ownSite, [{ points: [{ serial: 'B1', socPct: 70 }] }]);
  assert.equal((await live.take('telemetry')).socPct, 70);
  assert.ok(!JSON.stringify(live.messages).includes(site.id));

  await owner.post(`/sites/${site.id}/members`, { email: other.user.email, role: 'viewer' });
  await live.take('changed', ({ what }) => what === 'sites');
  await feed('socPct', [51]);
  assert.equal((await live.take('telemetry')).socPct, 51);
});

test('signing out closes the sockets of that session, or of all of them', async (t) => {
  const { server, owner, feed } = await watchedSite(t, []);
  const [phone, tablet] = [await server.signIn(), await server.signIn()];
  const [onPhone, onTablet] = [await connectLive(server, phone), await connectLive(server, tablet)];
  await phone.post('/auth/signout');
  assert.equal((await onPhone.closed).code, 4401);
  await feed('socPct', [50]);
  await onTablet.take('telemetry');

  await owner.post('/auth/signout', { everywhere: true });
  assert.equal((await onTablet.closed).code, 4401);
});

test('a socket is closed when its session expires', async (t) => {
  const { server, owner } = await watchedSite(t, []);
  const live = await connectLive(server, owner);
  await server.skip(400 * DAY_MS);
  assert.equal((await live.closed).code, 4401);
});

test('a socket is closed when its membership ends, or its site is deleted', async (t) => {
  const { server, owner, site, feed } = await watchedSite(t, []);
  const viewer = await server.addMember(site, 'viewer');
  const sockets = [await connectLive(server, viewer), await connectLive(server, viewer, site.id)];
  const owners = await connectLive(server, owner);

  await owner.delete(`/sites/${site.id}/members/${viewer.user.id}`);
  for (const { closed } of sockets) assert.equal((await closed).code, 4403);
  await feed('socPct', [50]);
  await owners.take('telemetry');

  await owner.delete(`/sites/${site.id}`);
  assert.equal((await owners.closed).code, 4403);
});
