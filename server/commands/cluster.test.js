import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../testing/apiClient.js';
import {
  answer,
  commandsSentTo,
  pushReaches,
  startControlledSite,
  STRATEGY,
} from '../../testing/controls.js';
import { connectGateway, connectLive } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';
import { readConfig } from '../config.js';
import { startServer } from '../server.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL';

/** Runs `check` with the gateway on one server, and a `peer` on the same database. */
function testWithPeer(name, check) {
  test(name, { skip }, async (t) => {
    const started = await startControlledSite(t);
    const { server, owner } = started;
    const peer = await startServer(readConfig({ ...server.env, PORT: '0' }), {
      clock: server.clock,
    });
    try {
      await check({ ...started, peer, atPeer: apiClient(peer.url, owner.token) });
    } finally {
      await peer.stop({ drain: false });
    }
  });
}

testWithPeer('saves on two servers reach the gateway once each, in turn', async (rig) => {
  const { owner, atPeer, site, gateway } = rig;
  const route = `/sites/${site.id}/generator`;
  const saves = Array.from({ length: 12 }, (_, index) =>
    (index % 2 ? owner : atPeer).put(route, { ...STRATEGY, ratedKw: index + 1 }),
  );
  const pushes = await Promise.all(saves);
  await waitFor(() => commandsSentTo(gateway).length === pushes.length);

  const commands = gateway.messages.filter(({ type }) => type === 'command');
  for (const command of commands) answer(gateway, command);
  for (const push of pushes) await pushReaches(atPeer, push, 'applied');
  assert.equal((await atPeer.get(route)).ratedKw, commands.at(-1).payload.ratedKw);
});

testWithPeer('two servers take a timeout once', async ({ server, peer, owner, atPeer, site }) => {
  const route = `/sites/${site.id}/generator`;
  const push = await atPeer.put(route, STRATEGY);
  const live = await connectLive(peer, owner);
  await Promise.all([server.skip(60_000), peer.context.jobs.runAll()]);
  for (const client of [owner, atPeer]) {
    const marker = await client.put(route, STRATEGY);
    await live.take('push', (message) => message.push.id === marker.id);
  }
  const timeouts = live.messages.filter((message) => message.push?.state === 'timeout');
  assert.deepEqual(
    timeouts.map((message) => message.push.id),
    [push.id],
  );
});

testWithPeer("a dead server's pending push follows the gateway to its peer", async (rig) => {
  const { server, peer, owner, atPeer, site } = rig;
  const push = await owner.put(`/sites/${site.id}/generator`, STRATEGY);
  await server.stop({ crash: true });
  const gateway = await waitFor(() => connectGateway(peer, site).catch(() => null));
  answer(gateway, await gateway.take('command'));
  await pushReaches(atPeer, push, 'applied');
});

testWithPeer('a stop asked of one server is carried out through the other', async (rig) => {
  const { atPeer, site, gateway } = rig;
  const inverter = async () =>
    (await atPeer.get(`/sites/${site.id}/devices`)).find(({ serial }) => serial === 'I1');
  await gateway.report({ points: [{ serial: 'I1', pvKw: 1, running: true }] });
  await waitFor(async () => (await inverter()).online);

  const push = await atPeer.post(`/devices/${(await inverter()).id}/estop`);
  answer(gateway, await gateway.take('command'));
  await pushReaches(atPeer, push, 'applied');
  assert.equal((await inverter()).stopState, 'stopped');

  await gateway.report({ points: [{ serial: 'I1', pvKw: 1, running: true }] });
  await waitFor(async () => (await atPeer.get(`/sites/${site.id}`)).status === 'online');
  assert.equal((await inverter()).stopState, 'running');
});
