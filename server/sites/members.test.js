import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { connectLive } from '../../testing/sockets.js';
import { documentForm } from '../../testing/uploads.js';
import { listMembers } from './members.js';

const memberRoute = (site, { user }) => `/sites/${site.id}/members/${user.id}`;

async function setUp(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  return { server, owner, site, members: `/sites/${site.id}/members` };
}

test('an owner adds, changes and removes a member', async (t) => {
  const { server, owner, site, members } = await setUp(t);
  const added = await owner.post(members, { email: 'Ada@Example.com', role: 'viewer' });
  const ada = await server.signIn('ada@example.com');
  assert.deepEqual(added, {
    userId: ada.user.id,
    email: ada.user.email,
    role: 'viewer',
    viewOnly: false,
  });
  const again = await owner.request('POST', members, { email: ada.user.email, role: 'owner' });
  assert.match(again.body.error.fields.email, /already a member/);

  await owner.patch(memberRoute(site, ada), { role: 'operator' });
  assert.equal((await ada.get('/sites'))[0].role, 'operator');

  const live = await connectLive(server, ada, site.id);
  await owner.delete(memberRoute(site, ada));
  assert.equal((await live.closed).code, 4403);
  assert.deepEqual(await ada.get('/sites'), []);
  assert.equal((await owner.request('DELETE', memberRoute(site, ada))).status, 404);
});

test('anyone may leave, except the only owner', async (t) => {
  const { server, owner, site } = await setUp(t);
  const viewer = await server.addMember(site, 'viewer');
  await viewer.delete(memberRoute(site, viewer));
  for (const [method, body] of [['DELETE'], ['PATCH', { role: 'operator' }]]) {
    const reply = await owner.request(method, memberRoute(site, owner), body);
    assert.match(reply.body.error.message, /needs an owner/);
  }
});

test('a view-only owner loses the controls, stays the owner and can switch back', async (t) => {
  const { server, owner, site } = await setUp(t);
  const upload = async () =>
    (await owner.request('POST', '/documents', documentForm({ siteId: site.id }))).status;
  await owner.patch(memberRoute(site, owner), { viewOnly: true });
  const { role, viewOnly } = await owner.get(`/sites/${site.id}`);
  assert.deepEqual([role, viewOnly, await upload()], ['owner', true, 403]);

  const partner = await server.addMember(site, 'owner', 'partner@example.com');
  const forced = await partner.request('PATCH', memberRoute(site, owner), { viewOnly: false });
  assert.equal(forced.status, 403);
  await owner.patch(memberRoute(site, owner), { viewOnly: false });
  assert.equal(await upload(), 201);

  await owner.patch(memberRoute(site, owner), { viewOnly: true });
  await partner.patch(memberRoute(site, owner), { role: 'operator' });
  assert.equal(await upload(), 201);
});

test('whatever two owners do at the same moment, the site keeps an owner', async (t) => {
  const server = await startTestServer(t);
  const moves = {
    leave: (site, self) => self.request('DELETE', memberRoute(site, self)),
    stepDown: (site, self) => self.request('PATCH', memberRoute(site, self), { role: 'viewer' }),
    remove: (site, self, other) => self.request('DELETE', memberRoute(site, other)),
    demote: (site, self, other) =>
      self.request('PATCH', memberRoute(site, other), { role: 'viewer' }),
    deleteAccount: (_site, self) => self.request('DELETE', '/me'),
  };
  for (const [firstName, first] of Object.entries(moves)) {
    for (const [secondName, second] of Object.entries(moves)) {
      const ada = await server.signIn('ada@example.com');
      const site = await server.addSite(ada);
      const bob = await server.addMember(site, 'owner', 'bob@example.com');
      const replies = await Promise.all([first(site, ada, bob), second(site, bob, ada)]);

      const { db } = server.context;
      const exists = await db
        .selectFrom('sites')
        .select('id')
        .where('id', '=', site.id)
        .executeTakeFirst();
      const hasOwner = (await listMembers(db, site.id)).some(({ role }) => role === 'owner');
      assert.equal(hasOwner, Boolean(exists), `${firstName} and ${secondName}`);
      assert.ok(
        replies.every(({ status }) => status < 500),
        `${firstName} and ${secondName}`,
      );
    }
  }
});
