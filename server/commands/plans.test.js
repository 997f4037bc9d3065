import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answer,
  commandsSentTo,
  pushReaches,
  SLOT,
  startControlledSite,
  STRATEGY,
} from '../../testing/controls.js';
import { BATTERY, connectGateway, connectLive, INVERTER } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';

const savePower = (client, site, powerKw) =>
  client.put(`/sites/${site.id}/schedule`, { slots: [{ ...SLOT, powerKw }] });

const shownPower = async (client, site) =>
  (await client.get(`/sites/${site.id}/schedule`)).slots[0]?.powerKw;

async function startWithPlan(t) {
  const started = await startControlledSite(t);
  const push = await savePower(started.owner, started.site, 1);
  answer(started.gateway, await started.gateway.take('command'));
  await pushReaches(started.owner, push, 'applied');
  return started;
}

test('a schedule is pending until the gateway applies it, and shows live', async (t) => {
  const { server, owner, site, gateway } = await startControlledSite(t);
  const live = await connectLive(server, owner);

  const push = await owner.put(`/sites/${site.id}/schedule`, { slots: [{ ...SLOT, extra: 1 }] });
  assert.equal(push.state, 'pending');
  assert.equal(Date.parse(push.expiresAt) - Date.parse(push.sentAt), 60_000);
  assert.deepEqual(await gateway.take('command'), {
    type: 'command',
    id: push.id,
    kind: 'schedule',
    payload: { slots: [SLOT] },
    expiresAt: push.expiresAt,
  });
  assert.deepEqual((await live.take('push')).push, push);
  assert.deepEqual((await owner.get(`/sites/${site.id}/schedule`)).slots, []);

  answer(gateway, push);
  assert.equal((await live.take('push')).push.state, 'applied');
  const { slots, maxPowerKw } = await owner.get(`/sites/${site.id}/schedule`);
  assert.deepEqual(slots, [{ id: slots[0].id, siteId: site.id, ...SLOT }]);
  assert.equal(maxPowerKw, 5);
});

test('a generator strategy is unknown until the gateway applies one', async (t) => {
  const { owner, site, gateway } = await startControlledSite(t);
  const route = `/sites/${site.id}/generator`;
  const push = await owner.put(route, STRATEGY);
  assert.deepEqual((await gateway.take('command')).payload, STRATEGY);
  assert.equal((await owner.get(route)).startSocPct, null);

  answer(gateway, push);
  await pushReaches(owner, push, 'applied');
  const shown = await owner.get(route);
  assert.deepEqual(shown, { ...shown, ...STRATEGY });
});

test("Field case 25: a refused plan fails with the gateway's error and the old one stays", async (t) => {
  const { owner, site, gateway } = await startWithPlan(t);
  const push = await savePower(owner, site, 2);
  answer(gateway, push, 'The inverter is in service mode');
  assert.equal((await pushReaches(owner, push, 'failed')).error, 'The inverter is in service mode');
  assert.equal(await shownPower(owner, site), 1);
});

test('Field case 25: an unanswered plan times out once, at 60 s, and the old one stays', async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  const live = await connectLive(server, owner);
  const push = await savePower(owner, site, 2);
  const expiresAt = Date.parse(push.expiresAt);
  const now = t.mock.method(server.clock, 'now', () => expiresAt - 1);
  await server.skip(0);
  assert.equal((await owner.get(`/pushes/${push.id}`)).state, 'pending');

  now.mock.mockImplementation(() => expiresAt);
  await server.skip(0);
  await server.skip(0);
  await savePower(owner, site, 3);
  await live.take('push', (message) => message.push.payload.slots[0].powerKw === 3);
  const states = live.messages
    .filter((message) => message.push?.id === push.id)
    .map((message) => message.push.state);
  assert.deepEqual(states, ['pending', 'timeout']);
  assert.equal(await shownPower(owner, site), 1);
});

test('a pending plan survives a crash and is sent again', async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  const push = await savePower(owner, site, 2);
  await server.restart({ crash: true });
  const gateway = await connectGateway(server, site);
  assert.equal((await gateway.take('command')).id, push.id);
  answer(gateway, push);
  await pushReaches(owner, push, 'applied');
});

test('a plan that expired while the server was down is never sent', async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  const expired = await savePower(owner, site, 2);
  await server.restart({ crash: true, downMs: 60_000 });
  const gateway = await connectGateway(server, site);
  const later = await owner.put(`/sites/${site.id}/generator`, STRATEGY);
  await gateway.take('command');
  assert.deepEqual(commandsSentTo(gateway), [later.id]);
  await pushReaches(owner, expired, 'timeout');
});

test('an answer that was lost is learnt from the next hello', async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  const push = await savePower(owner, site, 2);
  await server.skip(60_000);
  await pushReaches(owner, push, 'timeout');
  await connectGateway(server, site, {
    results: [
      { id: 'unknown', ok: true },
      { id: push.id, ok: true },
    ],
  });
  await pushReaches(owner, push, 'applied');
  assert.equal(await shownPower(owner, site), 2);
});

test('a late answer to an older plan does not hide a newer one', async (t) => {
  const { owner, site, gateway } = await startWithPlan(t);
  const older = await savePower(owner, site, 2);
  const newer = await savePower(owner, site, 3);
  answer(gateway, newer);
  assert.match((await pushReaches(owner, older, 'failed')).error, /newer save/);
  answer(gateway, older);
  await pushReaches(owner, older, 'applied');
  assert.equal(await shownPower(owner, site), 3);
});

test('after a reconnect only the newest waiting plan of each kind is repeated', async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  await savePower(owner, site, 2);
  const newer = await savePower(owner, site, 3);
  const strategy = await owner.put(`/sites/${site.id}/generator`, STRATEGY);
  const gateway = await connectGateway(server, site);
  await gateway.take('command', ({ id }) => id === strategy.id);
  assert.deepEqual(commandsSentTo(gateway), [newer.id, strategy.id]);
});

test('many saves at once leave the site and the screen agreeing', async (t) => {
  const { server, owner, site, gateway } = await startControlledSite(t);
  const operator = await server.addMember(site, 'operator');
  const saves = [1, 1.5, 2, 2.5, 3, 3.5].map((kw, index) =>
    savePower(index % 2 ? owner : operator, site, kw),
  );
  const pushes = await Promise.all(saves);

  let running;
  for (let count = 0; count < pushes.length; count++) {
    running = await gateway.take('command');
    answer(gateway, running);
  }
  for (const push of pushes) await pushReaches(owner, push, 'applied');
  assert.equal(commandsSentTo(gateway).length, pushes.length);
  assert.equal(await shownPower(owner, site), running.payload.slots[0].powerKw);
});

test("a gateway cannot answer for another site's push", async (t) => {
  const { server, owner, site } = await startWithPlan(t);
  const otherSite = await server.addSite(owner);
  const other = await connectGateway(server, otherSite);
  const push = await savePower(owner, site, 2);
  const own = await savePower(owner, otherSite, 2);
  answer(other, push);
  answer(other, own);
  await pushReaches(owner, own, 'applied');
  assert.equal((await owner.get(`/pushes/${push.id}`)).state, 'pending');
});

test('the power limit is the sum of the inverter ratings that the gateway reports', async (t) => {
  const devices = [
    { ...BATTERY, ratedKw: 50 },
    INVERTER,
    { ...INVERTER, serial: 'I2', ratedKw: 3.6 },
  ];
  const { owner, site } = await startControlledSite(t, { devices });
  await savePower(owner, site, 8.6);
  const { status, body } = await owner.request('PUT', `/sites/${site.id}/schedule`, {
    slots: [{ ...SLOT, powerKw: 8.61 }],
  });
  assert.equal(status, 422);
  assert.deepEqual(body.error.fields, {
    'slots[0].powerKw': 'Power must be at most 8.6 kW, the inverter rating',
  });
});

test('an invalid plan gets a 422 and is not sent', async (t) => {
  const { owner, site } = await startControlledSite(t);
  const refusals = [
    ['schedule', { slots: [SLOT, { ...SLOT, start: '04:00', end: '06:00' }] }, /overlaps/],
    ['schedule', {}, /required/],
    ['generator', { ...STRATEGY, stopSocPct: 35 }, /at least 40/],
  ];
  for (const [kind, plan, reason] of refusals) {
    const { status, body } = await owner.request('PUT', `/sites/${site.id}/${kind}`, plan);
    assert.equal(status, 422);
    assert.match(body.error.message, reason);
    assert.equal((await owner.get(`/sites/${site.id}/${kind}`)).push, null);
  }
});

test('a gateway that takes no such command is named as the reason', async (t) => {
  const { owner, site } = await startControlledSite(t, { commands: ['generator'] });
  await waitFor(async () => (await owner.get(`/sites/${site.id}`)).commands.length === 1);
  const { status, body } = await owner.request('PUT', `/sites/${site.id}/schedule`, { slots: [] });
  assert.equal(status, 422);
  assert.match(body.error.message, /does not take a storage schedule/);
});

test('viewers read but get 403 on a save, and strangers get 404', async (t) => {
  const { server, owner, site } = await startControlledSite(t);
  const viewer = await server.addMember(site, 'viewer');
  const stranger = await server.signIn('stranger@example.com');
  const push = await savePower(owner, site, 2);
  for (const [kind, plan] of [
    ['schedule', { slots: [] }],
    ['generator', STRATEGY],
  ]) {
    const route = `/sites/${site.id}/${kind}`;
    await viewer.get(route);
    assert.equal((await viewer.request('PUT', route, plan)).status, 403);
    assert.equal((await stranger.request('PUT', route, plan)).status, 404);
  }
  await viewer.get(`/pushes/${push.id}`);
  assert.equal((await stranger.request('GET', `/pushes/${push.id}`)).status, 404);
});

test('an answer that meets a busy database is saved later', async (t) => {
  const { server, owner, site, gateway } = await startWithPlan(t);
  const push = await savePower(owner, site, 2);
  await gateway.take('command');
  const busy = Object.assign(new Error('database is locked'), { code: 'SQLITE_BUSY' });
  const { db, ingest } = server.context;
  const failing = t.mock.method(
    db,
    'transaction',
    () => ({ execute: () => Promise.reject(busy) }),
    { times: 1 },
  );
  ingest.gateways.emit('result', site.id, { id: push.id, ok: true });
  await pushReaches(owner, push, 'applied');
  assert.equal(failing.mock.callCount(), 1);
});
