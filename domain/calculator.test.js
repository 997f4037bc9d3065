import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateSolar } from './calculator.js';
import { calculatorSchema } from './schemas/calculator.js';

const HOME = { consumptionKwh: 10, pvKwp: 5, sunHours: 4, batteryKwh: 4, tariffPerKwh: 0.25 };

test('self-use is the daytime load plus the battery', () => {
  assert.deepEqual(estimateSolar(HOME), { dailyYieldKwh: 16, selfUsePct: 50, yearlySavings: 730 });
});

test('self-use never exceeds the yield', () => {
  const { selfUsePct, yearlySavings } = estimateSolar({ ...HOME, batteryKwh: 100 });
  assert.deepEqual([selfUsePct, yearlySavings], [100, 1460]);
});

test('no PV or no sun gives zeros', () => {
  for (const none of [{ pvKwp: 0 }, { sunHours: 0 }]) {
    assert.deepEqual(Object.values(estimateSolar({ ...HOME, ...none })), [0, 0, 0]);
  }
});

test('inputs take a decimal comma, and refuse what is empty or impossible', () => {
  const check = (typed) => calculatorSchema.validateSync({ ...HOME, ...typed });
  assert.equal(check({ tariffPerKwh: '0,32' }).tariffPerKwh, 0.32);
  assert.throws(() => check({ pvKwp: '' }), /PV size is required/);
  assert.throws(() => check({ sunHours: '25' }), /from 0 to 24/);
  assert.throws(() => check({ batteryKwh: '-1' }), /Battery size must be from 0/);
});
