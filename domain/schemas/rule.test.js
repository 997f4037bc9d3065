import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ruleSchema } from './rule.js';

const threshold = (metric, value) =>
  ruleSchema.validateSync({ metric, comparator: 'above', value }).value;

test('field case 24: a decimal comma is a number, and an empty field is required', () => {
  assert.equal(threshold('tempC', '45,5'), 45.5);
  assert.equal(threshold('tempC', ' −3.8 '), -3.8);
  assert.throws(() => threshold('tempC', ''), /Threshold is required/);
  assert.throws(() => threshold('tempC', '4 5'), /Threshold must be a number/);
  assert.throws(() => threshold('tempC', '1,500'), /ambiguous: write 1500 or 1.500/);
});

test('thresholds are limited to the range of their metric', () => {
  for (const [metric, min, max] of [
    ['tempC', -20, 90],
    ['socPct', 0, 100],
  ]) {
    assert.equal(threshold(metric, min), min);
    assert.equal(threshold(metric, max), max);
    assert.throws(() => threshold(metric, min - 0.1), /must be from/);
    assert.throws(() => threshold(metric, max + 0.1), /must be from/);
  }
});
