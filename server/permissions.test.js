import assert from 'node:assert/strict';
import { test } from 'node:test';
import { call, setScene } from '../testing/apiScene.js';
import { startTestServer } from '../testing/server.js';
import { documentForm } from '../testing/uploads.js';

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

// Every route, with who may call it. A third part describes the request, as for `call`.
const TABLE = [
  ['GET /health', ANYONE],
  ['POST /gateway/reports', sessionIsNoHelp(401)],

  ['POST /auth/start', ANYONE],
  ['GET /auth/sign-in/:ticket', sessionIsNoHelp(410)],
  ['POST /auth/sign-in/:ticket', sessionIsNoHelp(410)],
  ['POST /auth/token', sessionIsNoHelp(401)],
  ['POST /auth/signout', ACCOUNTS],
  ['GET /me', ACCOUNTS],
  ['PATCH /me', ACCOUNTS],
  ['DELETE /me', ACCOUNTS],

  ['GET /sites', ACCOUNTS],
  ['POST /sites', ACCOUNTS],
  ['GET /sites/:id', MEMBERS],
  ['PATCH /sites/:id', OWNERS],
  ['DELETE /sites/:id', OWNERS],
  ['POST /sites/:id/key', OWNERS],
  ['GET /sites/:id/members', MEMBERS],
  ['POST /sites/:id/members', OWNERS],
  ['PATCH /sites/:id/members/:userId', OWNERS],
  ['DELETE /sites/:id/members/:userId', OWNERS],

  ['GET /sites/:id/devices', MEMBERS],
  ['DELETE /devices/:id', OPERATORS],

  ['GET /sites/:id/rules', MEMBERS],
  ['POST /sites/:id/rules', OPERATORS],
  ['POST /sites/:id/rules/preview', MEMBERS],
  ['PUT /rules/:id', OPERATORS],
  ['DELETE /rules/:id', OPERATORS],
  ['GET /alerts', ACCOUNTS],
  ['GET /sites/:id/alerts', MEMBERS],
  ['GET /alerts/:id', MEMBERS],
  ['POST /alerts/:id/ack', OPERATORS],

  ['GET /sites/:id/telemetry', MEMBERS],
  ['GET /sites/:id/readings', MEMBERS],
  ['GET /sites/:id/reports', MEMBERS],
  ['GET /sites/:id/time-to-go', MEMBERS],

  ['GET /sites/:id/schedule', MEMBERS],
  ['PUT /sites/:id/schedule', OPERATORS],
  ['GET /sites/:id/generator', MEMBERS],
  ['PUT /sites/:id/generator', OPERATORS],
  ['GET /devices/:id/estop', MEMBERS],
  ['POST /devices/:id/estop', OPERATORS],
  ['GET /pushes/:id', MEMBERS],

  ['GET /documents', ACCOUNTS],
  ['GET /documents', MEMBERS, ({ ids }) => ({ query: `siteId=${ids.sites}` })],
  ['POST /documents', ACCOUNTS],
  ['POST /documents', OPERATORS, ({ ids }) => ({ body: documentForm({ siteId: ids.sites }) })],
  ['GET /documents/:id', MEMBERS],
  ['GET /documents/:id', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],
  ['GET /documents/:id/file', MEMBERS],
  ['GET /documents/:id/file', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],
  ['DELETE /documents/:id', OPERATORS],
  ['DELETE /documents/:id', ITS_AUTHOR, ({ ownDocumentId }) => ({ id: ownDocumentId })],

  ['GET /feedback', ACCOUNTS],
  ['POST /feedback', ACCOUNTS],
  ['GET /feedback/:id/screenshot', ITS_AUTHOR],
];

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
        const { status, body } = await call(scene, scene.callers[caller], route, describe);
        const said = `${caller} got ${status} ${JSON.stringify(body)}`;
        assert.equal(status < 300 ? OK : status, expected[index], said);
        if (caller === 'otherAccount') assert.ok(!said.includes(scene.ids.sites), said);
        if (status < 300 && !route.startsWith('GET')) scene = null;
      }
    });
  }
});
