import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FIELDS } from '../domain/readings.js';
import { HOUR_MS, MINUTE_MS } from '../domain/timing.js';
import { pathIn, setScene } from '../testing/apiScene.js';
import { SLOT, startControlledSite, STRATEGY } from '../testing/controls.js';
import { BATTERY, INVERTER } from '../testing/sockets.js';
import { documentForm, formOf } from '../testing/uploads.js';
import { iso, LOW } from '../testing/watchedSite.js';

const SEED = 20_270_106;
const REQUESTS_PER_ROUTE = 60;

const AWKWARD = [
  ...[null, true, '', ' ', 'a\0b', '\ud800', 'constructor', '__proto__', 'x'.repeat(3000)],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 63, 1e308, -1e308, '1e999', '1,000'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2026-02-30T00:00:00Z'],
  ...[[], [null], [[]], {}, { toString: 1 }, { length: 1e9 }],
];
const junk = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...AWKWARD) }, fc.jsonValue());

/** A sound value with one part, at any depth, spoiled or left out. Pure junk gets nowhere. */
function spoiled(sound) {
  const keys = typeof sound === 'object' && sound !== null ? Object.keys(sound) : [];
  const withPart = (key) => (part) =>
    Object.assign(Array.isArray(sound) ? [] : {}, sound, { [key]: part });
  const parts = keys.map((key) => ({
    weight: typeof sound[key] === 'object' ? 12 : 4,
    arbitrary: fc.option(spoiled(sound[key]), { nil: undefined, freq: 12 }).map(withPart(key)),
  }));
  return fc.oneof(junk, ...parts);
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

const samples = (sound, numRuns) => fc.sample(spoiled(sound), { seed: SEED, numRuns });

const DEVICES = [{ ...BATTERY, name: 'Shed', firmwareVersion: '1' }, INVERTER];

const soundReport = (ms) => ({
  ts: iso(ms),
  points: [
    {
      serial: 'B1',
      ...Object.fromEntries(FIELDS.map((field) => [field, 10])),
      running: true,
      alarms: [{ code: 'E1', message: 'Cell fault', severity: 'warning' }],
    },
  ],
});

// A route that is not listed here is sent a spoiled rule.
const SOUND_BODIES = [
  [/gateway/, { devices: DEVICES, reports: [soundReport(Date.now())] }],
  [/auth\/start/, { email: 'owner@example.com', returnTo: 'solarmonitor://signed-in' }],
  [/auth/, { code: '123456', grant: 'unknown', codeVerifier: 'unknown', everywhere: false }],
  [/members/, { email: 'new@example.com', role: 'viewer', viewOnly: false }],
  [/me$/, { displayName: 'Ann', notifyCritical: true, notifyWarning: true, units: 'W' }],
  [/schedule/, { slots: [SLOT, { ...SLOT, days: [2, 3] }] }],
  [/generator/, STRATEGY],
  [/feedback/, { body: 'Hi', attachment: { type: 'calculator', inputs: {} } }],
  [
    /sites(\/:id)?$/,
    { name: 'A', gatewaySerial: 'G', timezone: 'UTC', tariffPerKwh: 1, currency: 'EUR' },
  ],
  [/./, { ...LOW, enabled: true, deviceKind: 'battery', forSeconds: 5 }],
];

/** Gives a check that the server has logged no error, as it would for a failed job or write. */
function watchErrorLog(t, server) {
  const { mock } = t.mock.method(server.context.log, 'error');
  return () => assert.deepEqual(mock.calls.map((call) => call.arguments[0]).map(String), []);
}

test('no gateway message stops the server or the socket', async (t) => {
  const { server, owner, site, gateway } = await startControlledSite(t);
  const assertNoErrors = watchErrorLog(t, server);
  const result = { id: 'unknown', ok: false, error: 'No' };
  const hello = { type: 'hello', devices: DEVICES, commands: ['estop'], results: [result] };
  for (const message of [...samples(hello, 400), ...samples({ type: 'result', ...result }, 100)]) {
    gateway.send(JSON.stringify(message));
  }
  for (const bytes of fc.sample(fc.uint8Array(), { seed: SEED, numRuns: 100 })) {
    gateway.socket.send(bytes);
  }
  const ts = iso(server.clock.now() - MINUTE_MS);
  const reports = { type: 'reports', seq: -1, reports: [{ ...soundReport(0), ts }] };
  samples(reports, 1500).forEach((message, index) => {
    // Each gets its own time, or all but the first would be dropped as repeats.
    gateway.send(JSON.stringify(message).replace(ts, iso(Date.parse(ts) + index)));
  });

  assert.deepEqual((await gateway.report({ points: [{ serial: 'I1', pvKw: 1 }] })).rejected, []);
  await server.skip(2 * HOUR_MS);
  assertNoErrors();
  await server.restart({ crash: true });
  for (const view of ['', '/devices', '/alerts', '/reports?period=day', '/time-to-go']) {
    await owner.get(`/sites/${site.id}${view}`);
  }
});

test('no body, query or address makes a route fail', async (t) => {
  t.mock.method(console, 'log', () => {});
  const { server } = await startControlledSite(t);
  const assertNoErrors = watchErrorLog(t, server);
  const [from, to] = [iso(Date.now() - HOUR_MS), iso(Date.now())];
  const queryOf = (fields) =>
    new URLSearchParams(Object.entries(fields).map(([key, value]) => [key, asText(value)]));
  const readers = await setScene(server);

  for (const { method, url, schema } of server.context.routes) {
    await t.test(`${method} ${url}`, async () => {
      const scene = method === 'GET' ? readers : await setScene(server);
      const { owner } = scene.callers;
      let token = url.startsWith('/gateway') ? scene.site.gatewayKey : owner.token;
      async function send(path, body) {
        const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
        const payload = JSON.stringify(body);
        const { statusCode } = await server.app.inject({ method, url: path, headers, payload });
        assert.ok(statusCode < 500, `${statusCode} for ${path} ${payload}`);
        if (url === '/auth/signout') ({ token } = await server.signIn(owner.user.email));
      }

      for (const bad of url.includes(':') ? ['%00', '%ff', 'constructor'] : []) {
        await send(pathIn(scene, url.replace(/:\w+(?!.*:)/, bad)), {});
      }
      const path = pathIn(scene, url);
      if (method !== 'GET') {
        const [, sound] = SOUND_BODIES.find(([pattern]) => pattern.test(url));
        const count = method === 'DELETE' ? 5 : REQUESTS_PER_ROUTE;
        for (const body of samples(sound, count)) await send(path, body);
      }
      for (const field of Object.keys(schema?.querystring?.fields ?? {})) {
        const sound = { from, to, metric: 'socPct', period: 'day' };
        for (const value of AWKWARD) await send(`${path}?${queryOf({ ...sound, [field]: value })}`);
      }
    });
  }
  await server.skip(MINUTE_MS);
  assertNoErrors();
});

test('no form field makes an upload fail', async (t) => {
  const { owner } = await startControlledSite(t);
  const forms = [
    ['/documents', ['file', 'title', 'category', 'siteId'], documentForm],
    ['/feedback', ['body', 'attachment', 'screenshot'], (part) => formOf({ body: 'Hi', ...part })],
  ];
  for (const [path, fields, formWith] of forms) {
    for (const field of fields) {
      for (const value of AWKWARD) {
        const { status } = await owner.request('POST', path, formWith({ [field]: asText(value) }));
        assert.ok(status < 500, `${status} for ${path} with ${field} ${JSON.stringify(value)}`);
      }
    }
  }
});
