import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answer,
  commandsSentTo,
  pushReaches,
  startControlledSite,
  STRATEGY,
} from '../../testing/controls.js';
import { connectGateway, connectLive } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';

async function startWithInverter(t) {
  const started = await startControlledSite(t);
  const { server, owner, site, gateway } = started;
  let lastTs = 0;
  function reportRunning(running) {
    lastTs = Math.max(lastTs + 1, server.clock.now());
    const points = [{ serial: 'I1', pvKw: 1, running }];
    return gateway.report({ ts: new Date(lastTs).toISOString(), points });
  }
  const readInverter = async () =>
    (await owner.get(`/sites/${site.id}/devices`)).find(({ serial }) => serial === 'I1');
  const stopState = async () => (await readInverter()).stopState;
  await reportRunning(true);
  const route = `/devices/${(await readInverter()).id}/estop`;
  return {
    ...started,
    route,
    reportRunning,
    stopState,
    stop: () => owner.post(route),
    stopStateReaches: (state) => waitFor(async () => (await stopState()) === state),
    alerts: async () =>
      (await owner.get(`/sites/${site.id}/alerts?state=all`)).filter(
        ({ code }) => code === 'ESTOP',
      ),
  };
}

test('a stop goes running, stopping, stopped, and clears when the device runs again', async (t) => {
  const rig = await startWithInverter(t);
  const { server, owner, site, gateway } = rig;
  const live = await connectLive(server, owner);

  const push = await rig.stop();
  assert.deepEqual((await gateway.take('command')).payload, { serial: 'I1' });
  const { alert } = await live.take('alert', ({ event }) => event === 'raised');
  assert.deepEqual(
    [alert.code, alert.severity, alert.source],
    ['ESTOP', 'critical', 'device_alarm'],
  );
  assert.equal(alert.summary, `${owner.user.displayName} asked to stop ${alert.deviceName}`);
  assert.equal((await owner.get(`/sites/${site.id}`)).status, 'alarm');
  await rig.reportRunning(true);
  assert.equal(await rig.stopState(), 'stopping');

  answer(gateway, push);
  await rig.stopStateReaches('stopped');
  await rig.reportRunning(false);
  assert.equal((await owner.post(`/alerts/${alert.id}/ack`)).state, 'acknowledged');
  assert.equal((await owner.get(rig.route)).push.state, 'applied');

  await rig.reportRunning(true);
  assert.equal((await live.take('alert', ({ event }) => event === 'cleared')).alert.id, alert.id);
  assert.equal(await rig.stopState(), 'running');
  assert.equal((await owner.get(`/sites/${site.id}`)).status, 'online');
});

test('a report sent just before the answer does not undo the stop', async (t) => {
  const rig = await startWithInverter(t);
  const push = await rig.stop();
  const acknowledged = rig.reportRunning(true);
  answer(rig.gateway, push);
  await acknowledged;
  await pushReaches(rig.owner, push, 'applied');
  answer(rig.gateway, await rig.owner.put(`/sites/${rig.site.id}/generator`, STRATEGY));
  await waitFor(async () => (await rig.owner.get(`/sites/${rig.site.id}/generator`)).enabled);
  assert.equal(await rig.stopState(), 'stopped');
});

test('a failed stop stays open while the device runs, until it is acknowledged', async (t) => {
  const rig = await startWithInverter(t);
  answer(rig.gateway, await rig.stop(), 'The contactor is stuck');
  await rig.stopStateReaches('failed');
  await rig.reportRunning(true);
  const [alert] = await rig.alerts();
  assert.equal(alert.state, 'active');
  assert.match(alert.summary, /but it failed: The contactor is stuck$/);

  assert.equal((await rig.owner.post(`/alerts/${alert.id}/ack`)).state, 'cleared');
  assert.equal(await rig.stopState(), 'running');
});

test('a stop that fails after it was acknowledged asks for attention again', async (t) => {
  const rig = await startWithInverter(t);
  await rig.stop();
  await rig.owner.post(`/alerts/${(await rig.alerts())[0].id}/ack`);
  await rig.server.skip(60_000);
  const [alert] = await rig.alerts();
  assert.equal(alert.state, 'active');
  assert.match(alert.summary, /did not answer$/);
  assert.equal(await rig.stopState(), 'failed');
});

test('every attempt has its own alert, and a restart of the device clears them all', async (t) => {
  const rig = await startWithInverter(t);
  answer(rig.gateway, await rig.stop(), 'Busy');
  await rig.stopStateReaches('failed');
  const second = await rig.stop();
  assert.equal(await rig.stopState(), 'stopping');
  answer(rig.gateway, second);
  await rig.stopStateReaches('stopped');
  await rig.reportRunning(true);
  await rig.stopStateReaches('running');
  assert.deepEqual(
    (await rig.alerts()).map(({ state }) => state),
    ['cleared', 'cleared'],
  );
});

test('a stop does not fire an hour later on reconnect', async (t) => {
  const rig = await startWithInverter(t);
  await rig.stop();
  await rig.server.restart({ crash: true, downMs: 3_600_000 });
  const gateway = await connectGateway(rig.server, rig.site);
  const later = await rig.owner.put(`/sites/${rig.site.id}/generator`, STRATEGY);
  await gateway.take('command');
  assert.deepEqual(commandsSentTo(gateway), [later.id]);
  await rig.stopStateReaches('failed');
});

test('a stop whose answer was lost shows as stopped after the next hello', async (t) => {
  const rig = await startWithInverter(t);
  const push = await rig.stop();
  await rig.server.skip(60_000);
  await connectGateway(rig.server, rig.site, { results: [{ id: push.id, ok: true }] });
  await rig.stopStateReaches('stopped');
  assert.match((await rig.alerts())[0].summary, / stopped /);
});

test('a stop made at the site shows, with no alert', async (t) => {
  const rig = await startWithInverter(t);
  await rig.reportRunning(false);
  await rig.stopStateReaches('stopped');
  await rig.reportRunning(true);
  await rig.stopStateReaches('running');
  assert.deepEqual(await rig.alerts(), []);
});

test('a viewer gets 403, and an offline device cannot be stopped', async (t) => {
  const rig = await startWithInverter(t);
  const viewer = await rig.server.addMember(rig.site, 'viewer');
  assert.equal((await viewer.request('POST', rig.route)).status, 403);
  await rig.server.skip(15_001);
  const { status, body } = await rig.owner.request('POST', rig.route);
  assert.deepEqual([status, body.error.message], [422, 'Device not connected']);
  assert.deepEqual(await rig.alerts(), []);
});

test('retiring a stopped device clears its stop, since it will never run again', async (t) => {
  const rig = await startWithInverter(t);
  answer(rig.gateway, await rig.stop());
  await rig.stopStateReaches('stopped');
  await rig.server.skip(15_001);
  await rig.owner.delete(rig.route.replace('/estop', ''));

  const [{ state, clearReason }] = await rig.alerts();
  assert.deepEqual([state, clearReason], ['cleared', 'device_retired']);
  await rig.gateway.report({ points: [{ serial: 'B1', socPct: 50 }] });
  assert.equal((await rig.owner.get(`/sites/${rig.site.id}`)).status, 'online');
});
