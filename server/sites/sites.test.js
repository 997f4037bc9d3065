import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_SITES_PER_ACCOUNT } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/timing.js';
import { apiClient } from '../../testing/apiClient.js';
import { countRows } from '../../testing/countRows.js';
import { startTestServer } from '../../testing/server.js';
import { connectGateway, connectLive, postReports } from '../../testing/sockets.js';
import { documentForm } from '../../testing/uploads.js';
import { inBatches } from '../db/batches.js';
import { abandonSites } from './removal.js';

const FARM = { name: 'Ridge Farm', gatewaySerial: 'GW-7' };
const charge = (socPct, ts) => [{ ts, points: [{ serial: 'B1', socPct }] }];

async function setUp(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await owner.post('/sites', FARM);
  return { server, owner, site, route: `/sites/${site.id}` };
}

test('a new site is offline, and its key is shown only once', async (t) => {
  const { owner, site, route } = await setUp(t);
  const { gatewayKey, ...shown } = site;
  assert.match(gatewayKey, /^gateway_/);
  assert.deepEqual(shown, {
    ...FARM,
    id: site.id,
    type: 'residential',
    timezone: 'UTC',
    tariffPerKwh: null,
    currency: null,
    status: 'offline',
    lastSeen: null,
    role: 'owner',
    viewOnly: false,
    unreadAlerts: 0,
    commands: ['schedule', 'generator', 'estop'],
    latest: null,
  });
  assert.deepEqual(await owner.get('/sites'), [shown]);
  assert.deepEqual(await owner.get(route), shown);
});

test('the status follows the gateway and the open alerts', async (t) => {
  const { server, owner, site, route } = await setUp(t);
  async function summary() {
    const [{ status, unreadAlerts, latest }] = await owner.get('/sites');
    return [status, unreadAlerts, latest.socPct];
  }
  await postReports(server, site, charge(50));
  assert.deepEqual(await summary(), ['online', 0, 50]);
  await postReports(server, site, charge(18));
  assert.deepEqual(await summary(), ['alarm', 1, 18]);
  const [alert] = await owner.get(`${route}/alerts`);
  await owner.post(`/alerts/${alert.id}/ack`);
  assert.deepEqual(await summary(), ['alarm', 0, 18]);
  await server.skip(16_000);
  assert.deepEqual(await summary(), ['offline', 0, 18]);
});

test('Field case 24: a tariff takes a decimal comma, and an empty one is unset', async (t) => {
  const { owner, route } = await setUp(t);
  await owner.patch(route, { tariffPerKwh: '0,32', currency: 'eur', timezone: 'europe/berlin' });
  const { name, tariffPerKwh, currency, timezone } = await owner.get(route);
  assert.deepEqual(
    [name, tariffPerKwh, currency, timezone],
    [FARM.name, 0.32, 'EUR', 'Europe/Berlin'],
  );
  const cleared = await owner.patch(route, { tariffPerKwh: '', currency: '' });
  assert.deepEqual([cleared.tariffPerKwh, cleared.currency], [null, null]);
});

test('a wrong detail is refused by name', async (t) => {
  const { owner, route } = await setUp(t);
  const wrong = {
    name: ['', null, 'x'.repeat(61)],
    gatewaySerial: [' '],
    type: ['industrial', null],
    timezone: ['Mars/Olympus', 'constructor', '__proto__', '', null],
    tariffPerKwh: [-1, 'cheap'],
    currency: ['EURO', '€'],
  };
  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const added = await owner.request('POST', '/sites', { ...FARM, [field]: value });
      const changed = await owner.request('PATCH', route, { [field]: value });
      assert.ok(added.body.error?.fields?.[field], `${field}: ${value}`);
      assert.deepEqual(changed.body, added.body);
    }
  }
});

test('replacing the key cuts off the gateway that has the old one', async (t) => {
  const { server, owner, site, route } = await setUp(t);
  const gateway = await connectGateway(server, site);
  const replaced = await owner.post(`${route}/key`);
  assert.equal((await gateway.closed).code, 4401);
  const old = apiClient(server.url, site.gatewayKey);
  assert.equal((await old.request('POST', '/gateway/reports', { reports: [] })).status, 401);
  assert.deepEqual(await postReports(server, replaced, charge(50)), { rejected: [] });
});

test('deleting a site removes its data and closes its sockets', async (t) => {
  const { server, owner, site, route } = await setUp(t);
  await postReports(server, site, charge(18));
  await postReports(server, site, charge(50));
  await postReports(server, site, charge(18));
  await owner.put(`${route}/schedule`, { slots: [] });
  await server.skip(2 * MINUTE_MS);
  await owner.post('/documents', documentForm({ siteId: site.id }));
  await server.restart();
  const live = await connectLive(server, await server.addMember(site, 'viewer'), site.id);
  const gateway = await connectGateway(server, site);

  await owner.delete(route);

  assert.deepEqual([(await live.closed).code, (await gateway.closed).code], [4403, 4401]);
  const kept = ['users', 'sessions', 'servers', 'journal'];
  for (const { name } of await server.context.db.introspection.getTables()) {
    if (!kept.includes(name)) assert.equal(await countRows(server, name), 0, name);
  }
});

test('a deletion that a crash cut short is finished later', async (t) => {
  const { server, site } = await setUp(t);
  await abandonSites(server.context.db, [site.id], server.clock.now());
  await server.restart({ crash: true });
  await server.skip(10_000);
  assert.equal(await countRows(server, 'sites'), 0);
});

test('the site quota holds for requests that arrive together', async (t) => {
  const { server, owner } = await setUp(t);
  const { db } = server.context;
  const { no: _no, ...model } = await db.selectFrom('sites').selectAll().executeTakeFirst();
  const ids = Array.from({ length: MAX_SITES_PER_ACCOUNT - 2 }, () => randomUUID());
  for (const batch of inBatches(ids)) {
    const sites = batch.map((id) => ({ ...model, id, gatewayKeyHash: id }));
    const owned = batch.map((siteId) => ({
      siteId,
      userId: owner.user.id,
      role: 'owner',
      viewOnly: 0,
    }));
    await db.insertInto('sites').values(sites).execute();
    await db.insertInto('memberships').values(owned).execute();
  }
  const replies = await Promise.all([1, 2, 3].map(() => owner.request('POST', '/sites', FARM)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422]);
  const listed = (await owner.get('/sites')).map(({ id }) => id);
  assert.deepEqual(listed.slice(1, -1), ids);
});
