import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEquipment } from './equipment.js';
import { createServices } from './services.js';

/** Each argument is a batch of `{topic: value}`, published in turn. */
function read(...batches) {
  const services = createServices();
  for (const [topic, value] of batches.flatMap(Object.entries)) {
    services.update(topic.split('/'), JSON.stringify({ value }));
  }
  const { devices, points } = readEquipment('gx', services.seenBefore(Infinity));
  return { devices, ...Object.fromEntries(points.map((point) => [point.serial, point])) };
}

test("flows are the system's totals over phases, with no meter counted again", () => {
  const { gx } = read({
    'system/0/Dc/Pv/Power': 1000,
    'system/0/Ac/PvOnGrid/L1/Power': 200,
    'system/0/Ac/PvOnOutput/L2/Power': 30,
    'system/0/Ac/Consumption/L1/Power': 400,
    'system/0/Ac/Consumption/L2/Power': 50,
    'system/0/Ac/Consumption/L3/Power': null,
    'system/0/Ac/ConsumptionOnOutput/L1/Power': 400,
    'system/0/Dc/System/Power': 6,
    'system/0/Ac/Grid/L1/Power': -700,
    'system/0/Ac/Grid/L2/Power': 100,
    'solarcharger/1/Yield/Power': 1020,
    'pvinverter/20/Ac/L1/Power': 200,
    'grid/30/Ac/L1/Power': -700,
  });
  assert.deepEqual(gx, { serial: 'gx', pvKw: 1.23, loadKw: 0.456, gridKw: -0.6, genKw: null });
});

test('an open AC input carries nothing, but a meter with no reading is unknown', () => {
  const input = { 'system/0/Ac/In/1/Source': 2, 'system/0/Ac/In/1/Connected': 0 };
  assert.equal(read(input).gx.genKw, 0);
  assert.equal(read(input, { 'genset/0/Ac/L1/Power': null }).gx.genKw, null);
});

test('of two monitors on one bank, only the chosen one gives its power', () => {
  const site = read({
    'system/0/ActiveBatteryService': 'com.victronenergy.battery/512',
    'battery/1/Dc/0/Power': 490,
    'battery/1/Soc': 71,
    'battery/512/Dc/0/Power': 500,
  });
  assert.equal(site['gx-battery-512'].batteryKw, 0.5);
  assert.deepEqual(site['gx-battery-1'], {
    serial: 'gx-battery-1',
    socPct: 71,
    tempC: null,
    alarms: [],
  });
});

test("a probe on other equipment is the battery's, and the worst sensor counts", () => {
  const bankC = (own, probe, path = 'vebus/257/Dc/0/Temperature') => {
    const site = read({ 'battery/1/Dc/0/Temperature': own, [path]: probe });
    assert.equal(site['gx-vebus-257']?.tempC, undefined);
    return site['gx-battery-1'].tempC;
  };
  assert.deepEqual(
    [bankC(null, 48), bankC(30, 56), bankC(6, -2), bankC(21, -127)],
    [48, 56, -2, 21],
  );
  assert.equal(bankC(null, 48, 'solarcharger/1/Dc/0/Temperature'), 48);

  const sensor = (type) => ({
    'temperature/2/Temperature': 4,
    'temperature/2/TemperatureType': type,
  });
  assert.equal(read(sensor(0))['gx-bank'].tempC, 4);
  assert.equal(read(sensor(1))['gx-bank'], undefined);
});

test('a bank with no monitor still has a battery to be judged', () => {
  const site = read({
    'system/0/ActiveBatteryService': 'com.victronenergy.vebus/257',
    'system/0/Dc/Battery/Soc': 18,
    'system/0/Dc/Battery/Power': -300,
    'vebus/257/Dc/0/Temperature': 47,
  });
  const { socPct, batteryKw, tempC } = site['gx-bank'];
  assert.deepEqual([socPct, batteryKw, tempC, site.devices[1].kind], [18, -0.3, 47, 'battery']);
});

test('alarms have a level, and one that turns unknown has not cleared', () => {
  const raised = {
    'vebus/1/Alarms/L1/HighTemperature': 1,
    'vebus/1/Alarms/HighDcVoltage': 2,
    'vebus/1/Alarms/Ripple': 0,
    'vebus/1/VebusError': 17,
  };
  assert.deepEqual(read(raised, { 'vebus/1/Alarms/HighDcVoltage': null })['gx-vebus-1'].alarms, [
    { code: 'ERROR_17', message: 'Error 17', severity: 'critical' },
    { code: 'L1_HIGH_TEMPERATURE_WARNING', message: 'L1 high temperature', severity: 'warning' },
    { code: 'HIGH_DC_VOLTAGE', message: 'High DC voltage', severity: 'critical' },
  ]);
});

test('serials are stable and distinct, and a disconnected device is left out', () => {
  const { devices } = read(
    { 'battery/1/Serial': 'A', 'battery/2/Serial': 'A', 'battery/3/Connected': 0 },
    { 'battery/1/Serial': null },
  );
  assert.deepEqual(
    devices.map(({ serial }) => serial),
    ['gx', 'A', 'gx-battery-2'],
  );
});
