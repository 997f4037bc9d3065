import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_RULES } from './alertStep.js';
import { timeToGo } from './timeToGo.js';
import { MINUTE_MS } from './timing.js';

/** Samples of `socAt(minute)` up to minute 0, which is now. */
const samplesOf = (socAt, { minutes = 90, perMinute = 12 } = {}) =>
  Array.from({ length: minutes * perMinute + 1 }, (_, index) => {
    const minute = index / perMinute - minutes;
    return { ts: Date.UTC(2026, 0, 1) + minute * MINUTE_MS, socPct: socAt(minute) };
  });

const estimate = (samples, more) =>
  timeToGo({ samples, batteryKw: null, rules: DEFAULT_RULES, ...more });

const falling = samplesOf((minute) => 50 - minute / 4);

test('a steady fall gives the time to the threshold, and a steady rise the time to full', () => {
  assert.deepEqual(estimate(falling), { target: 'threshold', socPct: 20, minutes: 120 });
  const rising = samplesOf((minute) => 70 + minute / 2);
  assert.deepEqual(estimate(rising), { target: 'full', socPct: 100, minutes: 60 });
});

test('the target is the lowest enabled SOC threshold, and there may be none', () => {
  const [low] = DEFAULT_RULES;
  const rules = [low, { ...low, value: 10 }, { ...low, value: 5, enabled: false }];
  assert.equal(estimate(falling, { rules }).socPct, 10);
  assert.equal(estimate(falling, { rules: DEFAULT_RULES.slice(1) }), null);
  assert.equal(estimate(falling, { rules: [{ ...low, value: 60 }] }), null);
});

test('whole percents and sparse reports still give an estimate', () => {
  for (const perMinute of [12, 0.2]) {
    const stairs = samplesOf((minute) => Math.round(50 - minute / 15), { perMinute });
    assert.ok(Math.abs(estimate(stairs).minutes - 450) < 45);
  }
});

test('the estimate follows a new rate once that has lasted 10 minutes', () => {
  const changedAgo = (ago) => (minute) => 50 - Math.max(minute, -ago) / 2;
  assert.equal(estimate(samplesOf(changedAgo(4))), null);
  assert.equal(estimate(samplesOf(changedAgo(11))).minutes, 60);
});

test('there is no estimate without a steady trend', () => {
  const unsteady = {
    none: [],
    flat: samplesOf(() => 50),
    swinging: samplesOf((minute) => 50 + 2 * Math.sin(minute)),
    recalibrated: samplesOf((minute) => (minute < -5 ? 60 : 50) - minute / 10),
    'too short': falling.slice(-24),
    'two lone readings': [falling.at(-121), falling.at(-1)],
    'days away': samplesOf((minute) => 90 - minute / 200),
  };
  for (const [name, samples] of Object.entries(unsteady)) {
    assert.equal(estimate(samples), null, name);
  }
});

test('there is no estimate once the battery has turned against its trend', () => {
  assert.equal(estimate(falling, { batteryKw: 1.5 }), null);
  assert.equal(estimate(falling, { batteryKw: -1.5 }).minutes, 120);
});
