import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../domain/timing.js';
import { SLOT, STRATEGY } from '../testing/controls.js';
import { startTestServer } from '../testing/server.js';
import { connectGateway } from '../testing/sockets.js';
import { documentForm, formOf, PNG_BYTES } from '../testing/uploads.js';

const OK = 'succeeds';
const CALLERS = ['owner', 'viewOnlyOwner', 'operator', 'viewer', 'otherAccount', 'nobody'];

// What each of CALLERS gets, in that order.
const ANYONE = [OK, OK, OK, OK, OK, OK];
const ACCOUNTS = [OK, OK, OK, OK, OK, 401];
const MEMBERS = [OK, OK, OK, OK, 404, 401];
const OPERATORS = [OK, 403, OK, 403, 404, 401];
const OWNERS = [OK, OK, 403, 403, 404, 401];
const ITS_AUTHOR = [OK, 404, 404, 404, 404, 401];
const sessionIsNoHelp = (status) => CALLERS.map(() => status);

const RULE = { metric: 'socPct', comparator: 'below', value: 30 };
const lastHour = () =>
  `from=${new Date(Date.now() - HOUR_MS).toISOString()}&to=${new Date().toISOString()}`;

/**
 * Every route, with who may call it. The optional third part gives the request's `body`, `query`
 * and `id`. Left out, `:id` is the scene's row of the kind that the path starts with.
 */
const TABLE = [
  ['GET /health', ANYONE],
  ['POST /gateway/reports', sessionIsNoHelp(401), () => ({ body: { reports: [] } })],

  ['POST /auth/start', ANYONE, () => ({ body: { email: `${randomUUID()}@example.com` } })],
  ['GET /auth/sign-in/:ticket', sessionIsNoHelp(410)],
  ['POST /auth/sign-in/:ticket', sessionIsNoHelp(410), () => ({ body: { code: '123456' } })],
  ['POST /auth/token', sessionIsNoHelp(401), () => ({ body: { grant: 'unknown' } })],
  ['POST /auth/signout', ACCOUNTS],
  ['GET /me', ACCOUNTS],
  ['PATCH /me', ACCOUNTS, () => ({ body: { units: 'W' } })],
  ['DELETE /me', ACCOUNTS],

  ['GET /sites', ACCOUNTS],
  ['POST /sites', ACCOUNTS, () => ({ body: { name: 'New', gatewaySerial: 'GW-2' } })],
  ['GET /sites/:id', MEMBERS],
  ['PATCH /sites/:id', OWNERS, () => ({ body: { name: 'Renamed' } })],
  ['DELETE /sites/:id', OWNERS],
  ['POST /sites/:id/key', OWNERS],
  ['GET /sites/:id/members', MEMBERS],
  [
    'POST /sites/:id/members',
    OWNERS,
    () => ({ body: { email: 'new@example.com', role: 'owner' } }),
  ],
  ['PATCH /sites/:id/members/:userId', OWNERS, () => ({ body: { role: 'owner' } })],
  ['DELETE /sites/:id/members/:userId', OWNERS],

  ['GET /sites/:id/devices', MEMBERS],
  ['DELETE /devices/:id', OPERATORS, ({ offlineDeviceId }) => ({ id: offlineDeviceId })],

  ['GET /sites/:id/rules', MEMBERS],
  ['POST /sites/:id/rules', OPERATORS, () => ({ body: RULE })],
  ['POST /sites/:id/rules/preview', MEMBERS, () => ({ body: RULE })],
  ['PUT /rules/:id', OPERATORS, () => ({ body: RULE })],
  ['DELETE /rules/:id', OPERATORS],
  ['GET /alerts', ACCOUNTS],
  ['GET /sites/:id/alerts', MEMBERS],
  ['GET /alerts/:id', MEMBERS],
  ['POST /alerts/:id/ack', OPERATORS],

  ['GET /sites/:id/telemetry', MEMBERS, () => ({ query: lastHour() })],
  ['GET /sites/:id/readings', MEMBERS, () => ({ query: `metric=socPct&${lastHour()}` })],
  ['GET /sites/:id/reports', MEMBERS, () => ({ query: 'period=day' })],
  ['GET /sites/:id/time-to-go', MEMBERS],

  ['GET /sites/:id/schedule', MEMBERS],
  ['PUT /sites/:id/schedule', OPERATORS, () => ({ body: { slots: [SLOT] } })],
  ['GET /sites/:id/generator', MEMBERS],
  ['PUT /sites/:id/generator', OPERATORS, () => ({ body: STRATEGY })],
  ['GET /devices/:id/estop', MEMBERS],
  ['POST /devices/:id/estop', OPERATORS],
  ['GET /pushes/:id', MEMBERS],

  ['GET /documents', ACCOUNTS],
  ['GET /documents', MEMBERS, ({ ids }) => ({ query: `siteId=${ids.sites}` })],
  ['POST /documents', ACCOUNTS, () => ({ body: documentForm() })],
  ['POST /documents', OPERATORS, ({ ids }) => ({ body: documentForm({ siteId: ids.sites }) })],
  ['GET /documents/:id', MEMBERS],
  ['GET /documents/:id', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],
  ['GET /documents/:id/file', MEMBERS],
  ['GET /documents/:id/file', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],
  ['DELETE /documents/:id', OPERATORS],
  ['DELETE /documents/:id', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],

  ['GET /feedback', ACCOUNTS],
  ['POST /feedback', ACCOUNTS, () => ({ body: { body: 'Hello' } })],
  ['GET /feedback/:id/screenshot', ITS_AUTHOR],
];

async function gatherCallers(server) {
  const address = () => `${randomUUID()}@example.com`;
  const owner = await server.signIn(address());
  const site = await server.addSite(owner);
  const member = (role) => server.addMember(site, role, address());
  const callers = {
    owner,
    viewOnlyOwner: await member('owner'),
    operator: await member('operator'),
    viewer: await member('viewer'),
    otherAccount: await server.signIn(address()),
    nobody: server.anonymous,
  };
  const { viewOnlyOwner, otherAccount } = callers;
  await viewOnlyOwner.patch(`/sites/${site.id}/members/${viewOnlyOwner.user.id}`, {
    viewOnly: true,
  });
  // Owning some other site must count for nothing here.
  await server.addSite(otherAccount);
  return { site, callers, userId: (await member('viewer')).user.id };
}

/** A site with one of everything, and a caller of each kind. */
async function setScene(server) {
  const { site, callers, userId } = await gatherCallers(server);
  const { owner } = callers;
  const gateway = await connectGateway(server, site);
  await gateway.report({ points: [{ serial: 'B1', socPct: 10 }] });
  const list = (what) => owner.get(`/sites/${site.id}/${what}`);
  const devices = await list('devices');
  const ids = {
    sites: site.id,
    devices: devices.find(({ serial }) => serial === 'B1').id,
    rules: (await list('rules'))[0].id,
    alerts: (await list('alerts'))[0].id,
    pushes: (await owner.put(`/sites/${site.id}/schedule`, { slots: [] })).id,
    documents: (await owner.post('/documents', documentForm({ siteId: site.id }))).id,
    feedback: (await owner.post('/feedback', formOf({ body: 'Hi', screenshot: PNG_BYTES }))).id,
  };
  const offlineDeviceId = devices.find(({ serial }) => serial === 'I1').id;
  const ownDocumentId = (await owner.post('/documents', documentForm())).id;
  return { callers, ids, userId, offlineDeviceId, ownDocumentId };
}

function call(scene, caller, route, describe) {
  const [method, pattern] = route.split(' ');
  const { body, query = '', id = scene.ids[pattern.split('/')[1]] } = describe?.(scene) ?? {};
  const path = pattern.replace(':id', id).replace(':userId', scene.userId).replace(':ticket', 'x');
  return scene.callers[caller].request(method, `${path}?${query}`, body);
}

test('the table names every route of the API, and no others', async (t) => {
  const { context } = await startTestServer(t);
  assert.deepEqual(
    [...new Set(TABLE.map(([route]) => route))].sort(),
    context.routes.map(({ method, url }) => `${method} ${url}`).sort(),
  );
});

test('every route admits exactly the callers that the table says', async (t) => {
  t.mock.method(console, 'log', () => {});
  const server = await startTestServer(t);
  for (const [route, expected, describe] of TABLE) {
    await t.test(route, async () => {
      let scene;
      for (const [index, caller] of CALLERS.entries()) {
        scene ??= await setScene(server);
        const { status, body } = await call(scene, caller, route, describe);
        const said = `${caller} got ${status} ${JSON.stringify(body)}`;
        assert.equal(status < 300 ? OK : status, expected[index], said);
        if (caller === 'otherAccount') assert.ok(!said.includes(scene.ids.sites), said);
        if (status < 300 && !route.startsWith('GET')) scene = null;
      }
    });
  }
});
