import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../domain/timing.js';
import { startTestServer } from '../../testing/server.js';
import { BATTERY, postReports } from '../../testing/sockets.js';
import { iso, LOW, replaceRules } from '../../testing/watchedSite.js';

const PACKS = [BATTERY, { ...BATTERY, serial: 'B2' }];

const soc = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 160, max: 260 }).map((tenths) => tenths / 10) },
  { weight: 2, arbitrary: fc.constantFrom(0, 100, null, 2500, 5) },
);

const delivery = fc.record({
  readings: fc.array(fc.tuple(soc, soc), { minLength: 1, maxLength: 8 }),
  reversed: fc.boolean(),
  // How many of the reports already sent go again, as after a lost acknowledgement.
  resent: fc.nat(6),
  then: fc.constantFrom(null, null, null, 'crash', 'restart'),
});

const scenario = fc.record({
  deliveries: fc.array(delivery, { minLength: 4, maxLength: 8 }),
  forSeconds: fc.constantFrom(0, 0, 10),
  stepMs: fc.constantFrom(5000, 600_000),
});

const sorted = (episodes) => episodes.map((episode) => episode.join(' ')).sort();

test('alerts alternate, equal the preview, and ignore batching, repeats and restarts', async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  let raisedInAll = 0;

  async function episodesOf(site, list) {
    const devices = await owner.get(`/sites/${site.id}/devices`);
    const serialOf = (id) => devices.find((device) => device.id === id).serial;
    return sorted(
      list.map((one) => [serialOf(one.deviceId), one.raisedAt, one.clearedAt ?? 'open']),
    );
  }
  const alertsOf = async (site) => episodesOf(site, await owner.get(`/sites/${site.id}/alerts`));

  const property = fc.asyncProperty(scenario, async ({ deliveries, forSeconds, stepMs }) => {
    const rule = { ...LOW, forSeconds };
    const [smooth, bumpy] = [await server.addSite(owner), await server.addSite(owner)];
    for (const site of [smooth, bumpy]) await replaceRules(server, owner, site, [rule]);

    const start = server.clock.now() - DAY_MS;
    const sent = [];
    for (const { readings, reversed, resent, then } of deliveries) {
      const reports = readings.map((values, index) => ({
        ts: iso(start + (sent.length + index) * stepMs),
        points: values.map((socPct, pack) => ({ serial: PACKS[pack].serial, socPct })),
      }));
      const message = [...sent.slice(Math.max(0, sent.length - resent)), ...reports];
      await postReports(server, bumpy, reversed ? message.reverse() : message, PACKS);
      sent.push(...reports);
      if (then) await server.restart({ crash: then === 'crash' });
    }
    await postReports(server, smooth, sent, PACKS);

    const expected = await alertsOf(smooth);
    raisedInAll += expected.length;
    assert.deepEqual(await alertsOf(bumpy), expected);
    const preview = await owner.post(`/sites/${bumpy.id}/rules/preview`, rule);
    assert.deepEqual(await episodesOf(bumpy, preview.episodes), expected);

    expected.slice(1).forEach((episode, index) => {
      const [serial, raisedAt] = episode.split(' ');
      const [earlierSerial, , earlierEnd] = expected[index].split(' ');
      if (serial === earlierSerial) assert.ok(earlierEnd < raisedAt, 'two alerts overlap');
    });
  });
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
  assert.ok(raisedInAll > 50, 'the scenarios must cross the threshold often');
});
