import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatorSchema } from './generator.js';

const STRATEGY = { enabled: true, startSocPct: 30, stopSocPct: 100, ratedKw: 8, maxOutputPct: 80 };

const check = (changes) => generatorSchema.validateSync({ ...STRATEGY, ...changes });

const EDGES = {
  enabled: { valid: [true, false], invalid: [undefined, 'maybe'] },
  startSocPct: { valid: [5, 90], invalid: [4, 91, 30.5, '', 'low'] },
  stopSocPct: { valid: [40, 100], invalid: [39, 101, 60.5, ''] },
  ratedKw: { valid: [0.001, '7,5'], invalid: [0, -1, '', Infinity] },
  maxOutputPct: { valid: [10, 100], invalid: [9, 101, 50.5, null] },
};

for (const [path, { valid, invalid }] of Object.entries(EDGES)) {
  test(`a strategy's ${path} is checked at its edges`, () => {
    for (const value of valid) check({ [path]: value });
    for (const value of invalid) assert.throws(() => check({ [path]: value }), { path });
  });
}

test('the stop level is told its least value, also when both are typed text', () => {
  const message = 'Stop SOC must be at least 40%';
  assert.throws(() => check({ startSocPct: 30, stopSocPct: 35 }), { message });
  assert.throws(() => check({ startSocPct: '30', stopSocPct: '35' }), { message });
});
