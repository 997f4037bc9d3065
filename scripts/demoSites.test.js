import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_RULES } from '../domain/alertStep.js';
import { DAY_MS, MINUTE_MS } from '../domain/timing.js';
import { createSimulatedSite } from '../gateway/simulator/site.js';
import { DEMO_SITES } from './demoSites.js';

const START = Date.UTC(2026, 0, 1);

function breaksRule(point, kind, { metric, comparator, value, deviceKind }) {
  if (deviceKind && deviceKind !== kind) return false;
  return comparator === 'above' ? point[metric] > value : point[metric] < value;
}

for (const { name, model } of DEMO_SITES.filter(({ scenario }) => !scenario)) {
  test(`the demo's ${name} breaks no default rule in a year`, () => {
    const site = createSimulatedSite(model);
    for (const { ts, points } of site.reports(START, START + 365 * DAY_MS, 15 * MINUTE_MS)) {
      points.forEach((point, index) => {
        const { kind } = site.devices[index];
        assert.ok(!DEFAULT_RULES.some((rule) => breaksRule(point, kind, rule)), ts);
      });
    }
  });
}
