import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/timing.js';
import { countRows } from '../../testing/countRows.js';
import { startTestServer } from '../../testing/server.js';
import { connectGateway, connectLive } from '../../testing/sockets.js';
import { documentForm, formOf, PNG_BYTES } from '../../testing/uploads.js';

const statusOfMe = async (client) => (await client.request('GET', '/me')).status;

test('the profile takes the fields that are sent, and keeps the rest', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signIn('ada@example.com');
  const before = await user.get('/me');
  assert.deepEqual(await user.patch('/me', { email: 'other@example.com' }), before);

  await user.patch('/me', { displayName: ' Ada L. ', notifyWarning: false });
  const expected = { ...before, displayName: 'Ada L.', notifyWarning: false, units: 'W' };
  assert.deepEqual(await user.patch('/me', { units: 'W' }), expected);
  await server.restart();
  assert.deepEqual(await user.get('/me'), expected);

  for (const displayName of [' ', null, 'x'.repeat(41)]) {
    const { body } = await user.request('PATCH', '/me', { displayName });
    assert.match(body.error.fields.displayName, /Display name/);
  }
});

test('a session in use lives on, and an idle one expires', async (t) => {
  const server = await startTestServer(t);
  const [used, idle] = [await server.signIn(), await server.signIn()];
  await server.skip(60 * DAY_MS);
  await used.get('/me');
  server.clock.skip(60 * DAY_MS);
  assert.deepEqual([await statusOfMe(used), await statusOfMe(idle)], [200, 401]);
});

test('signing out ends one session and its socket, or all of them', async (t) => {
  const server = await startTestServer(t);
  const [phone, tablet, laptop] = await Promise.all([1, 2, 3].map(() => server.signIn()));
  const other = await server.signIn('other@example.com');
  const live = await connectLive(server, phone);
  await phone.post('/auth/signout');
  assert.equal((await live.closed).code, 4401);
  assert.deepEqual([await statusOfMe(phone), await statusOfMe(tablet)], [401, 200]);

  await tablet.post('/auth/signout', { everywhere: true });
  assert.deepEqual([await statusOfMe(laptop), await statusOfMe(other)], [401, 200]);
});

test('deleting an account removes what is only its own, and closes its sockets', async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const [alone, shared] = [await server.addSite(owner), await server.addSite(owner)];
  const viewer = await server.addMember(alone, 'viewer');
  const partner = await server.addMember(shared, 'owner', 'partner@example.com');
  const kept = await owner.post('/documents', documentForm({ siteId: shared.id }));
  await owner.post('/documents', documentForm({ siteId: alone.id }));
  await owner.post('/documents', documentForm());
  await owner.post('/feedback', formOf({ body: 'Look', screenshot: PNG_BYTES }));
  const sockets = [
    await connectLive(server, owner),
    await connectLive(server, viewer, alone.id),
    await connectGateway(server, alone),
  ];

  await owner.delete('/me');

  const closes = await Promise.all(sockets.map(({ closed }) => closed));
  assert.deepEqual(
    closes.map(({ code }) => code),
    [4401, 4403, 4401],
  );
  assert.equal(await statusOfMe(owner), 401);
  assert.deepEqual(await viewer.get('/sites'), []);
  assert.deepEqual(await partner.get(`/documents?siteId=${shared.id}`), [kept]);
  const left = { users: 2, sessions: 2, sites: 1, files: 1, fileChunks: 1, feedback: 0 };
  for (const [table, count] of Object.entries(left)) {
    assert.equal(await countRows(server, table), count, table);
  }
});

test('two owners who delete their accounts together leave no site behind', async (t) => {
  const server = await startTestServer(t);
  for (let round = 0; round < 10; round += 1) {
    const first = await server.signIn('first@example.com');
    const second = await server.addMember(await server.addSite(first), 'owner');
    await Promise.all([first.delete('/me'), second.delete('/me')]);
    assert.equal(await countRows(server, 'sites'), 0);
  }
});
