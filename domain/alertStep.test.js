import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { alertStep, clearLevel, QUIET, watchedDevices } from './alertStep.js';
import { crossingText } from './alertText.js';

const LOW = { metric: 'socPct', comparator: 'below', value: 20, forSeconds: 0 };
const HOT = { metric: 'tempC', comparator: 'above', value: 50, forSeconds: 0 };

/** Whether the alert is open after each of these readings, taken 5 s apart. */
function openAfterEach(rule, values) {
  let state = QUIET;
  return values.map((value, index) => (state = alertStep(rule, state, index * 5000, value)).open);
}

test('a rule raises strictly past its threshold and clears 2 back from it', () => {
  assert.deepEqual(openAfterEach(LOW, [20, 19.999, 21.999, 22]), [false, true, true, false]);
  assert.deepEqual(openAfterEach(HOT, [50, 50.001, 48.001, 48]), [false, true, true, false]);
});

test('values are compared to 3 decimals', () => {
  assert.deepEqual(openAfterEach(LOW, [19.9996, 19.9994, 21.9996]), [false, true, false]);
  assert.deepEqual(openAfterEach({ ...HOT, value: 2.3 }, [3, 0.1 + 0.2]), [true, false]);
});

test('a SOC rule near either end can still clear', () => {
  assert.equal(clearLevel({ ...LOW, value: 99 }), 100);
  assert.equal(clearLevel({ ...LOW, comparator: 'above', value: 1 }), 0);
  assert.equal(clearLevel({ ...HOT, value: 1 }), -1);
});

test('with a delay, every valid reading over the span must be past the threshold', () => {
  const slow = { ...LOW, forSeconds: 10 };
  assert.deepEqual(openAfterEach(slow, [18, null, 18]), [false, false, true]);
  assert.deepEqual(openAfterEach(slow, [18, 18, 20, 18, 18, 18]).indexOf(true), 5);
});

test('an alert opens only past the threshold, closes only at the clear level, and ignores unknowns', () => {
  const reading = fc.option(fc.integer({ min: 150, max: 250 }).map((tenths) => tenths / 10));
  const property = fc.property(
    fc.array(reading, { maxLength: 60 }),
    fc.nat(20),
    (values, delay) => {
      const opens = openAfterEach({ ...LOW, forSeconds: delay }, values);
      values.forEach((value, index) => {
        const wasOpen = opens[index - 1] ?? false;
        if (value === null) assert.equal(opens[index], wasOpen);
        else if (wasOpen) assert.equal(opens[index], value < 22);
        else if (delay === 0 || value >= 20) assert.equal(opens[index], value < 20);
      });
    },
  );
  fc.assert(property, { seed: 20 });
});

test('SOC is watched on batteries alone where one reports it', () => {
  const battery = { kind: 'battery', reports: ['socPct', 'tempC'] };
  const inverter = { kind: 'inverter', reports: ['socPct', 'tempC'] };
  const mute = { kind: 'battery', reports: [] };
  assert.deepEqual(watchedDevices(LOW, [battery, inverter]), [battery]);
  assert.deepEqual(watchedDevices(LOW, [mute, inverter]), [inverter]);
  assert.deepEqual(watchedDevices({ ...LOW, deviceKind: 'inverter' }, [battery, inverter]), [
    inverter,
  ]);
  assert.deepEqual(watchedDevices(HOT, [battery, inverter, mute]), [battery, inverter]);
});

test('the text of a crossing never rounds the value onto its threshold', () => {
  assert.equal(crossingText(LOW, 'Battery 1', 19.64), 'Battery 1 charge is 19.6%, below 20%');
  assert.equal(crossingText(LOW, 'Battery 1', 19.98), 'Battery 1 charge is 19.98%, below 20%');
  assert.equal(crossingText(HOT, 'Rack', 55), 'Rack temperature is 55 °C, above 50 °C');
});
