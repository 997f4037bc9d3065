import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { reportAt, startHistorySite } from '../../testing/history.js';

const FOLDER = new URL('../../../shared/recordings/', import.meta.url);
const skip = !existsSync(FOLDER) && 'needs the recordings in ../shared/recordings';

const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');

const recordedReports = (file) =>
  parse(read(file), { columns: true }).map(({ ts, ...cells }) => {
    const values = Object.entries(cells).map(([field, cell]) => [field, cell ? +cell : null]);
    return reportAt(Date.parse(ts), Object.fromEntries(values));
  });

// Of two rows with one time the first counts, so a shuffle must not put the second ahead.
function shuffledTwice(reports) {
  const firsts = [...new Map(reports.toReversed().map((report) => [report.ts, report])).values()];
  const shuffles = fc.shuffledSubarray(firsts, { minLength: firsts.length });
  return fc.sample(shuffles, { seed: 1, numRuns: 2 }).flat();
}

async function assertDailyEnergy(history, days) {
  const dates = Object.keys(days);
  const reports = await history.reports(dates[0], dates.at(-1));
  assert.equal(reports.length, dates.length);
  for (const report of reports) {
    for (const [flow, kwh] of Object.entries(days[report.periodStart])) {
      const isNear = kwh ? Math.abs(report[flow] / kwh - 1) <= 0.001 : report[flow] === kwh;
      assert.ok(isNear, `${flow} on ${report.periodStart} is ${report[flow]}, not ${kwh}`);
    }
  }
}

async function assertEpisodes(history, rules, range) {
  for (const { episodes, ...rule } of rules) {
    const preview = await history.preview({ ...rule, ...range });
    assert.deepEqual(
      preview.episodes.map(({ raisedAt, clearedAt }) => ({ raisedAt, clearedAt })),
      episodes,
    );
  }
}

for (const file of ['givenergy-uk-home.csv', 'spanagel-us-microgrid.csv']) {
  for (const [order, arrange] of [
    ['as recorded', (reports) => reports],
    ['shuffled and twice', shuffledTwice],
  ]) {
    test(`${file}, ${order}, gives the expected energy and previews`, { skip }, async (t) => {
      const { timezone, days, rules } = JSON.parse(read('expected.json'))[file];
      const history = await startHistorySite(t, { timezone });
      const reports = recordedReports(file);
      await history.send(arrange(reports));
      await assertDailyEnergy(history, days);
      await history.seal();
      await assertDailyEnergy(history, days);
      await assertEpisodes(history, rules, { from: reports[0].ts, to: reports.at(-1).ts });
    });
  }
}
