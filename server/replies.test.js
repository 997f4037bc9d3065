import assert from 'node:assert/strict';
import { test } from 'node:test';
import Ajv from 'ajv';
import { MINUTE_MS } from '../domain/timing.js';
import { apiClient } from '../testing/apiClient.js';
import { call, setScene } from '../testing/apiScene.js';
import { answer, pushReaches, SLOT, STRATEGY } from '../testing/controls.js';
import { reportAt } from '../testing/history.js';
import { startTestServer } from '../testing/server.js';
import { ERROR } from './http/shapes.js';

const ajv = new Ajv({
  allowUnionTypes: true,
  formats: {
    uuid: /^[0-9a-f-]{36}$/,
    date: /^\d{4}-\d\d-\d\d$/,
    'date-time': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/,
  },
});

// Clients should expect new fields, but one that the server already sends must be declared.
const closed = (shape) =>
  JSON.parse(JSON.stringify(shape), (_key, node) =>
    node?.properties ? { ...node, additionalProperties: false } : node,
  );

function assertFits(shape, { headers, body }) {
  if (shape === null) return assert.equal(body, '');
  const [type] = headers.get('content-type').split(';');
  if (shape.content) return assert.ok(shape.content[type], type);
  assert.ok(ajv.validate(closed(shape), body), `${ajv.errorsText()} in ${JSON.stringify(body)}`);
}

/** Fills in what a new scene leaves null or empty. */
async function liveIn(server, { site, gateway, callers: { owner }, ids }) {
  const at = `/sites/${site.id}`;
  await owner.patch(at, { tariffPerKwh: 0.3, currency: 'EUR' });
  await owner.post(`/alerts/${ids.alerts}/ack`);
  server.clock.skip(21 * MINUTE_MS);
  const now = server.clock.now();
  const flows = { tempC: 60, batteryKw: -3, pvKw: 1, loadKw: 5, gridKw: 1, genKw: 0 };
  await gateway.report(
    ...Array.from({ length: 21 }, (_, minute) =>
      reportAt(now - (20 - minute) * MINUTE_MS, { ...flows, socPct: 60 - minute / 2 }),
    ),
  );
  for (const [push, error] of [
    [await owner.put(`${at}/schedule`, { slots: [SLOT] })],
    [await owner.put(`${at}/generator`, STRATEGY)],
    [await owner.post(`/devices/${ids.devices}/estop`), 'The relay is stuck'],
  ]) {
    answer(gateway, push, error);
    await pushReaches(owner, push, error ? 'failed' : 'applied');
  }
  const inputs = { consumptionKwh: 10, pvKwp: 5, sunHours: 4, batteryKwh: 4, tariffPerKwh: 0.25 };
  await owner.post('/feedback', { body: 'Right?', attachment: { type: 'calculator', inputs } });
}

async function startChecking(t) {
  const printed = t.mock.method(console, 'log', () => {}).mock;
  const server = await startTestServer(t);
  const routes = new Map(
    server.context.routes.map(({ method, url, schema }) => [`${method} ${url}`, schema.replies]),
  );
  function check(route, reply) {
    const shape = routes.get(route)[reply.status];
    assert.notEqual(shape, undefined, `${reply.status} ${JSON.stringify(reply.body)}`);
    assertFits(shape, reply);
    return reply;
  }
  return { server, printed, routes: [...routes.keys()], check };
}

const NEEDS_NO_SESSION = /\/(gateway|auth\/(sign-in|token))/;

test('every reply to a session has the shape that its route declares', async (t) => {
  const { server, routes, check } = await startChecking(t);
  for (const route of routes.filter((one) => !NEEDS_NO_SESSION.test(one))) {
    await t.test(route, async () => {
      const scene = await setScene(server);
      const ask = async () => check(route, await call(scene, scene.callers.owner, route));
      await ask();
      if (!route.startsWith('GET')) return;
      await liveIn(server, scene);
      await ask();
    });
  }
});

test('so has every reply on the way to a session, to a gateway, and in refusal', async (t) => {
  const { server, printed, check } = await startChecking(t);
  const send = async (client, route, request) =>
    check(route, await call({ ids: {} }, client, route, () => request));
  const { anonymous } = server;

  const { url } = await anonymous.post('/auth/start', { email: 'ada@example.com' });
  const ticket = url.split('/').at(-1);
  const code = printed.calls[0].arguments[0].split(' ').at(-1);
  const submit = (body) => send(anonymous, 'POST /auth/sign-in/:ticket', { ticket, body });
  await send(anonymous, 'GET /auth/sign-in/:ticket', { ticket });
  await submit({ code: '1' });
  const [, grant] = (await submit({ code })).headers.get('location').split('grant=');
  await submit({ code });
  await send(anonymous, 'POST /auth/token', { body: { grant } });

  const { gatewayKey } = await server.addSite(await server.signIn());
  const body = { reports: [{ points: 'none' }] };
  await send(apiClient(server.url, gatewayKey), 'POST /gateway/reports', { body });

  assertFits(ERROR, await anonymous.request('GET', '/me'));
  assertFits(ERROR, await anonymous.request('POST', '/auth/start', {}));
});
