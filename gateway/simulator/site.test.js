import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { ONE_WAY_EFFICIENCY } from './battery.js';
import { RESET_AFTER_MS } from './controller.js';
import { SCENARIOS, SHAPES } from './shapes.js';
import { createSimulatedSite } from './site.js';

const MONDAY = Date.UTC(2026, 5, 1);
const POWERS = ['pvKw', 'loadKw', 'gridKw', 'batteryKw', 'genKw'];

function run(site, from, forMs, stepMs = MINUTE_MS) {
  return [...site.reports(from, from + forMs, stepMs)].map(({ points }) => {
    const total = (field) => points.reduce((sum, point) => sum + (point[field] ?? 0), 0);
    const powers = Object.fromEntries(POWERS.map((field) => [field, total(field)]));
    return { ...powers, points, pack: points[1] };
  });
}

const slot = (fields) => ({ days: [1], start: '01:00', end: '05:00', powerKw: 3, ...fields });
const schedule = (...slots) => ({ kind: 'schedule', payload: { slots } });

test('the same seed gives the same readings, and another seed gives others', () => {
  const day = (seed) => run(createSimulatedSite({ seed }), MONDAY, DAY_MS);
  assert.deepEqual(day(7), day(7));
  assert.notDeepEqual(day(7), day(8));
});

test('power balances and charge follows it, whatever the site is told', () => {
  const cases = fc.record({
    shape: fc.constantFrom(...Object.keys(SHAPES)),
    scenario: fc.constantFrom(...SCENARIOS),
    seed: fc.nat(),
    day: fc.nat(365),
    mode: fc.constantFrom('charge', 'discharge'),
    targetSocPct: fc.integer({ min: 10, max: 100 }),
  });
  const holds = ({ day, mode, targetSocPct, ...options }) => {
    const site = createSimulatedSite(options);
    site.apply(schedule(slot({ days: [1, 2, 3, 4, 5], end: '24:00', mode, targetSocPct })));
    site.apply({ kind: 'estop', payload: { serial: 'SIM-INV-1' } });
    const steps = run(site, MONDAY + day * DAY_MS, DAY_MS);
    let storedKwh = 0;
    for (const [index, { pvKw, loadKw, gridKw, batteryKw, genKw, pack }] of steps.entries()) {
      assert.ok(Math.abs(pvKw + gridKw + genKw - loadKw - batteryKw) < 0.004);
      assert.ok(pvKw >= 0 && loadKw >= 0 && genKw >= 0 && pack.socPct >= 10 && pack.socPct <= 100);
      const efficiency = ONE_WAY_EFFICIENCY ** Math.sign(pack.batteryKw);
      if (index > 0) storedKwh += (pack.batteryKw * efficiency) / 60;
    }
    const gainedPct = steps.at(-1).pack.socPct - steps[0].pack.socPct;
    assert.ok(Math.abs(gainedPct - (100 * storedKwh) / site.devices[1].capacityKwh) < 0.3);
  };
  fc.assert(fc.property(cases, holds), { seed: 1, numRuns: 40 });
});

test("the sun follows the site's own time zone", () => {
  const hours = run(createSimulatedSite({ timezone: 'Asia/Tokyo' }), MONDAY, DAY_MS, HOUR_MS);
  assert.ok(hours[3].pvKw > 0);
  assert.equal(hours[15].pvKw, 0);
});

test('every shape has four devices that say they are simulated', () => {
  for (const { devices } of Object.values(SHAPES)) {
    assert.equal(devices.filter(({ model }) => model.startsWith('Simulated')).length, 4);
  }
});

test('each scenario crosses its default threshold within a minute', () => {
  for (const shape of Object.keys(SHAPES)) {
    const minute = (scenario, from) =>
      run(createSimulatedSite({ shape, scenario }), from, MINUTE_MS, 5000).map(({ pack }) => pack);
    for (const from of [MONDAY, MONDAY + 12 * HOUR_MS]) {
      const [low, hot] = [minute('low-soc', from), minute('overheat', from)];
      assert.ok(low[0].socPct >= 20 && low.at(-1).socPct < 20, shape);
      assert.ok(hot[0].tempC <= 45 && hot.at(-1).tempC > 45, shape);
    }
  }
});

test('a charge slot imports until its target, on its own days only', () => {
  const night = (days) => {
    const site = createSimulatedSite({ socPct: 40 });
    site.apply(schedule(slot({ days, mode: 'charge', targetSocPct: 60 })));
    return run(site, MONDAY, 4 * HOUR_MS);
  };
  const steps = night([1]);
  assert.ok(steps[59].batteryKw < 0);
  assert.ok(steps[60].batteryKw === 3 && steps[60].gridKw > 3);
  assert.ok(steps.at(-1).batteryKw === 0 && Math.abs(steps.at(-1).pack.socPct - 60) < 0.5);
  assert.ok(night([2, 7])[60].batteryKw < 0);
});

test('a discharge slot exports until its target', () => {
  const site = createSimulatedSite();
  site.apply(schedule(slot({ start: '00:00', mode: 'discharge', powerKw: 8, targetSocPct: 50 })));
  const steps = run(site, MONDAY, HOUR_MS);
  assert.ok(steps[0].batteryKw === -8 && steps[0].gridKw < 0);
  assert.equal(steps.at(-1).gridKw, 0);
});

test('the generator runs from the start level to the stop level, within its output limit', () => {
  const site = createSimulatedSite({ socPct: 42 });
  const payload = { enabled: true, startSocPct: 40, stopSocPct: 55, ratedKw: 8, maxOutputPct: 50 };
  site.apply({ kind: 'generator', payload });
  const steps = run(site, MONDAY, 4 * HOUR_MS);
  const started = steps.findIndex(({ genKw }) => genKw > 0);
  const stopped = steps.findIndex(({ genKw }, index) => index > started && genKw === 0);
  assert.equal(Math.round(steps[started].pack.socPct), 40);
  assert.equal(Math.round(steps[stopped].pack.socPct), 55);
  assert.equal(Math.max(...steps.map(({ genKw }) => genKw)), 4);
});

test('a stopped inverter moves no power until it is reset', () => {
  const site = createSimulatedSite();
  site.apply({ kind: 'estop', payload: { serial: 'SIM-INV-1' } });
  const [first, ...rest] = run(site, MONDAY + 12 * HOUR_MS, RESET_AFTER_MS + MINUTE_MS, 5000);
  assert.deepEqual([first.pvKw, first.batteryKw, first.points[0].running], [0, 0, false]);
  assert.equal(first.gridKw, first.loadKw);
  assert.ok(rest.at(-1).points[0].running && rest.at(-1).pvKw > 0);
});

test('what the equipment cannot do is refused with the reason', () => {
  const { apply, commands } = createSimulatedSite({ shape: 'residential' });
  assert.deepEqual(commands, ['schedule', 'estop']);
  assert.throws(() => apply({ kind: 'generator', payload: {} }), /no generator/);
  assert.throws(() => apply(schedule(slot({ powerKw: 5.1 }))), /rated for 5 kW/);
  assert.throws(() => apply({ kind: 'estop', payload: { serial: 'X' } }), /no device/);
  assert.throws(() => apply({ kind: 'reboot' }), /does not take "reboot"/);
});
