import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_DEVICES_PER_SITE } from '../../domain/limits.js';
import { FIELDS } from '../../domain/readings.js';
import { MINUTE_MS } from '../../domain/timing.js';
import {
  BATTERY,
  connectGateway,
  connectLive,
  openSocket,
  postReports,
} from '../../testing/sockets.js';
import { iso, LOW, watchedSite } from '../../testing/watchedSite.js';
import { MAX_MESSAGES_PER_MINUTE } from '../http/floodLimit.js';
import { MAX_UNREAD_BYTES } from '../live/Viewer.js';

/** A second site beside a watched one. `assertNeighbourAlerts` makes the watched one alert. */
async function besideNeighbour(t) {
  const { server, owner, site: neighbour, feed } = await watchedSite(t, [LOW]);
  const live = await connectLive(server, owner, neighbour.id);
  async function assertNeighbourAlerts() {
    await feed('socPct', [18]);
    assert.equal((await live.take('alert')).alert.value, 18);
  }
  return { server, owner, site: await server.addSite(owner), assertNeighbourAlerts };
}

/** However slowly a flood arrives, it then falls within one minute. */
function stopClock({ clock }) {
  let now = clock.now();
  Object.assign(clock, { now: () => now, skip: (ms) => (now += ms) });
}

function flood(sendOne) {
  for (let count = 0; count <= MAX_MESSAGES_PER_MINUTE; count++) sendOne(count);
}

test('a flooding gateway is cut off for the minute, and other sites alert', async (t) => {
  const { server, site, assertNeighbourAlerts } = await besideNeighbour(t);
  stopClock(server);
  const gateway = await connectGateway(server, site);
  flood((seq) => gateway.send({ type: 'reports', seq, reports: [] }));
  await assertNeighbourAlerts();
  assert.equal((await gateway.closed).code, 4429);
  await assert.rejects(postReports(server, site, []), /429/);

  server.clock.skip(MINUTE_MS);
  assert.deepEqual((await postReports(server, site, [])).rejected, []);
});

test('a flood of frames that carry nothing is cut off on either socket, and other sites alert', async (t) => {
  const { server, owner, site, assertNeighbourAlerts } = await besideNeighbour(t);
  stopClock(server);
  const clients = [await connectGateway(server, site), await connectLive(server, owner, site.id)];
  for (const { socket } of clients) flood(() => socket.pong());
  await assertNeighbourAlerts();
  for (const { closed } of clients) assert.equal((await closed).code, 4429);
});

test('a viewer that stops reading is dropped, while one that reads misses nothing', async (t) => {
  const { server, owner, site, assertNeighbourAlerts } = await besideNeighbour(t);
  const devices = Array.from({ length: MAX_DEVICES_PER_SITE }, (_, number) => ({
    ...BATTERY,
    serial: `B${number}`,
  }));
  const values = Object.fromEntries(FIELDS.map((field) => [field, 33.333]));
  const points = devices.map(({ serial }) => ({ serial, ...values }));
  const gateway = await connectGateway(server, site, { devices });
  const reading = await connectLive(server, owner, site.id);
  const stalled = await connectLive(server, owner, site.id);
  stalled.socket.pause();

  const { viewers } = server.context.ingest;
  const openBefore = viewers.all.size;
  let [lastTs, sent] = [server.clock.now(), 0];
  while (viewers.all.size === openBefore) {
    const reports = Array.from({ length: 50 }, () => ({ ts: iso(++lastTs), points }));
    await gateway.report(...reports);
    sent += reports.length;
    // The system's own socket buffers hold some megabytes more than the server's.
    assert.ok(sent * JSON.stringify(points).length < 4 * MAX_UNREAD_BYTES, 'it was never dropped');
  }
  await assertNeighbourAlerts();
  await reading.take('telemetry', ({ ts }) => ts === iso(lastTs));
  assert.equal(reading.messages.filter(({ type }) => type === 'telemetry').length, sent);
  stalled.socket.resume();
  assert.equal((await stalled.closed).code, 1006);
});

test('a socket that never signs in hears nothing and is closed, and other sites alert', async (t) => {
  const { server, site, assertNeighbourAlerts } = await besideNeighbour(t);
  const silent = await openSocket(`${server.url}/live?siteId=${site.id}`);
  await postReports(server, site, [{ points: [{ serial: 'B1', socPct: 50 }] }]);
  await assertNeighbourAlerts();
  assert.equal((await silent.closed).code, 4408);
  assert.deepEqual(silent.messages, []);
});
