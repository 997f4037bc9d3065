import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runGateway, scratchFolder } from '../testing/gatewayProcess.js';
import { PORTAL_ID, startGxDevice } from '../testing/gxDevice.js';
import { startScriptedServer } from '../testing/scriptedServer.js';
import { startTestServer } from '../testing/server.js';
import { waitFor } from '../testing/waitFor.js';
import { startVictron } from './victron.js';

const RECORDINGS = fileURLToPath(new URL('../../shared/recordings/victron/', import.meta.url));
const skip = !existsSync(RECORDINGS) && 'the recordings are not in ../shared/recordings';
const lacksOpenssl = spawnSync('openssl', ['version']).status !== 0 && 'openssl is not installed';
const BATTERY = { 'battery/1/Soc': 60, 'battery/1/Serial': 'B1' };

/** A D-Bus recording as the MQTT paths and values that a GX device would publish for it. */
function readRecording(name) {
  const [service, ...lines] = readFileSync(RECORDINGS + name, 'latin1').split('\n');
  const rows = lines.map((line) => line.split('\t'));
  const instance = rows.find(([first]) => first === '/DeviceInstance')[2];
  const entry = ([dbusPath, type, text]) => [
    `${service.split('.')[2]}/${instance}${dbusPath}`,
    type === 'STRING' ? text : type.startsWith('ARRAY') ? null : Number(text),
  ];
  return {
    first: rows.filter(([first]) => first.startsWith('/')).map(entry),
    changes: rows.filter(([, second]) => second?.startsWith('/')).map((row) => entry(row.slice(1))),
  };
}

function start(t, gx, options) {
  const news = [];
  const log = { info: (text) => news.push(text), warn: (text) => news.push(text) };
  const gateway = startVictron({ broker: gx.url, key: 'key', intervalMs: 100, log, ...options });
  t.after(gateway.stop);
  return Object.assign(gateway, { news });
}

test('recorded Victron devices arrive with their values and alarms', { skip }, async (t) => {
  const recordings = readdirSync(RECORDINGS).map(readRecording);
  // The recordings have no system service, so these few of its paths are made up.
  const values = {
    'system/0/ActiveBatteryService': 'com.victronenergy.battery/256',
    'system/0/Ac/Consumption/L1/Power': 38,
    ...Object.fromEntries(recordings.flatMap(({ first }) => first)),
  };
  const gx = await startGxDevice(t, { values });
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  start(t, gx, { server: server.url, key: site.gatewayKey, intervalMs: 1000 });
  const get = (route = '') => owner.get(`/sites/${site.id}${route}`);
  const figures = async () => {
    const { pvKw, loadKw, gridKw, batteryKw, genKw, socPct, tempC } = (await get()).latest ?? {};
    return [pvKw, loadKw, gridKw, batteryKw, genKw, socPct, tempC];
  };

  await waitFor(async () => (await get()).latest);
  assert.deepEqual(await figures(), [1.233, 0.038, -2.33, 0.473, 12.58, 100, 30]);
  const devices = await get('/devices');
  assert.deepEqual(
    devices.map((one) => [one.kind, one.model, one.serial, one.firmwareVersion]).sort(),
    [
      ['battery', 'BMV-702', 'HQ1350QEFNR', '3.08'],
      ['battery', 'Lynx Smart BMS 500', '0231681 HQ2211ATGMC', '1.06'],
      ['gateway', 'Victron GX device', PORTAL_ID, null],
      ['generator', 'Fischer Panda Genset', '0000088', '2.08'],
      ['inverter', 'BlueSolar Charger MPPT 150/35 rev1', 'HQ14143EAYL', '1.29'],
      ['inverter', 'MultiPlus 48/3000/35-50', `${PORTAL_ID}-vebus-257`, '422'],
      ['inverter', 'PV inverter on input 1', 'BP13100990016', '2'],
      ['meter', 'Grid meter', 'BP09300580014', '2'],
    ],
  );

  const changes = recordings.flatMap((recording) => recording.changes);
  for (const [topic, value] of changes) gx.set(topic, value);
  gx.set('system/0/Ac/Consumption/L1/Power', 40);
  await waitFor(async () => (await figures())[1] === 0.04);
  const last = { ...values, ...Object.fromEntries(changes) };
  const gridW = [1, 2, 3].reduce((sum, phase) => sum + last[`grid/30/Ac/L${phase}/Power`], 0);
  assert.deepEqual((await figures()).slice(2, 4), [Math.round(gridW) / 1000, 0.37]);
  assert.deepEqual(await get('/alerts?state=all'), []);

  gx.set('battery/256/Alarms/LowVoltage', 2);
  gx.set('vebus/257/Dc/0/Temperature', 47);
  await waitFor(async () => (await get('/alerts?state=active')).length === 2);
  const monitor = devices.find(({ model }) => model === 'BMV-702');
  assert.deepEqual(
    (await get('/alerts?state=active'))
      .map((one) => [one.source, one.severity, one.deviceId])
      .sort(),
    [
      ['device_alarm', 'critical', monitor.id],
      ['rule', 'warning', monitor.id],
    ],
  );
  gx.set('battery/256/Alarms/LowVoltage', 0);
  gx.set('vebus/257/Dc/0/Temperature', 31);
  await waitFor(async () => (await get('/alerts?state=active')).length === 0);
});

test('null is unknown, a retained value is ignored, and an empty payload removes', async (t) => {
  const gx = await startGxDevice(t, { values: BATTERY });
  gx.publish('battery/9/Soc', '{"value": 5}', true);
  const server = await startScriptedServer(t);
  start(t, gx, { server: server.url });
  const newest = () => server.reports().at(-1)?.points;
  await waitFor(() => newest()?.[1].socPct === 60);
  assert.equal(newest().length, 2);
  gx.set('battery/1/Soc', null);
  await waitFor(() => newest()[1].socPct === null);
  gx.remove('battery/1');
  await waitFor(() => newest().length === 1);
});

test('nothing is sent while the device is silent or lost, and no old value after', async (t) => {
  const gx = await startGxDevice(t, { values: BATTERY });
  const server = await startScriptedServer(t);
  const gateway = start(t, gx, { server: server.url });
  await waitFor(() => server.reports().length > 0);

  for (const [socPct, cut] of [
    [40, () => {}],
    [30, gx.disconnectClients],
  ]) {
    const moreKeepalives = (count) => {
      const before = gx.requests.length;
      return waitFor(() => gx.requests.length >= before + count && gateway.waiting === 0);
    };
    gx.freeze(true);
    cut();
    await moreKeepalives(2);
    const sent = server.reports().length;
    gx.set('battery/1/Soc', socPct);
    await moreKeepalives(3);
    assert.equal(server.reports().length, sent);
    gx.freeze(false);
    assert.equal((await waitFor(() => server.reports()[sent])).points[1].socPct, socPct);
  }
  assert.ok(gateway.news.some((text) => text.includes('is silent')));
});

test('it takes no commands, says so, and never writes to the device', async (t) => {
  const gx = await startGxDevice(t, { values: BATTERY });
  const server = await startScriptedServer(t);
  start(t, gx, { server: server.url });
  await waitFor(() => server.reports().length > 0);
  server.send({ type: 'command', id: '1', kind: 'estop', expiresAt: '2999-01-01T00:00:00Z' });
  const { ok, error } = await waitFor(() => server.ofType('result')[0]);
  assert.ok(!ok && error.includes('read-only'));
  assert.deepEqual(server.ofType('hello')[0].commands, []);
  assert.deepEqual(new Set(gx.requests), new Set([`R/${PORTAL_ID}/keepalive`]));
});

test(
  'the command logs in over TLS, and names what is refused',
  { skip: lacksOpenssl },
  async (t) => {
    const [key, cert] = ['key', 'cert'].map((name) => path.join(scratchFolder(t), name));
    const request =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=gx -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], {
      stdio: 'ignore',
    });
    const certificate = { key: readFileSync(key), cert: readFileSync(cert) };
    const gx = await startGxDevice(t, { values: BATTERY, password: 'secret', certificate });
    const server = await startScriptedServer(t);
    const run = (MQTT_PASSWORD, ...options) =>
      runGateway(t, server, { gatewayKey: 'key' }, ['victron', '--broker', gx.url, ...options], {
        MQTT_PASSWORD,
      });

    const untrusting = run('secret');
    await waitFor(() => /self-signed certificate/.test(untrusting.output));
    const refused = run('wrong', '--insecure');
    assert.equal(await refused.exited, 1);
    assert.match(refused.output, /refused the login.*MQTT_PASSWORD/);
    const trusting = run('secret', '--ca', cert);
    await waitFor(() => server.reports().length > 0);
    assert.equal(await trusting.kill('SIGTERM'), 0);
  },
);
