import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { localDate } from '../domain/localTime.js';
import { DAY_MS, HOUR_MS, REPORT_INTERVAL_MS } from '../domain/timing.js';
import { postReports } from '../testing/sockets.js';
import { iso } from '../testing/watchedSite.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { choose, press } from './support/interact.js';
import { siteWithHistory } from './support/siteWithHistory.js';

const chargeChart = (page) => page.getByRole('img', { name: /^Battery charge/ });

async function openTab(t, tab, { skips, ...options } = {}) {
  const farm = await siteWithHistory(t, { skips });
  const address = `/app/sites/${farm.site.id}/${tab}`;
  const page = await openSignedIn(t, farm.server, farm.owner, { path: address, ...options });
  return { ...farm, page };
}

browserTest('Acceptance check 10: a range of 400 days is refused and capped at 366', async (t) => {
  const { page, server, site } = await openTab(t, 'charts');
  const today = localDate(server.clock.now(), site.timezone);
  const daysBack = (count) => localDate(Date.parse(today) - count * DAY_MS, 'UTC');
  await choose(page, 'Custom');
  await page.getByLabel('From', { exact: true }).fill(daysBack(399));
  const answered = page.waitForResponse(/\/telemetry\?.*granularity=day/);
  await press(page, 'Show');

  await page.getByText('A range can be at most 366 days').waitFor();
  assert.equal(await page.getByLabel('From', { exact: true }).inputValue(), daysBack(365));
  assert.equal((await (await answered).json()).points.length, 366);
  await chargeChart(page).waitFor();
});

browserTest('Charts break at a gap, mark alerts, and give a value on touch', async (t) => {
  const skips = (age) => age > 3.3 * DAY_MS && age < 3.3 * DAY_MS + 14 * HOUR_MS;
  const { page } = await openTab(t, 'charts', { skips, hasTouch: true });
  await chargeChart(page).waitFor();
  await choose(page, '7 days');
  const chart = page.getByRole('img', { name: /^Battery charge.*1 gap.*at 20%. 3 alerts/ });
  await chart.waitFor();
  const outline = await page.getByTestId('line-socPct').getAttribute('d');
  assert.equal(outline.match(/M/g).length, 2);

  await chart.tap({ position: { x: 100, y: 60 } });
  await page.getByText(/^\d+ \w{3}, \d\d:00$/).waitFor();

  await setOffline(page);
  await page.getByRole('button', { name: 'Reconnect' }).waitFor();
  await choose(page, 'Today');
  await chargeChart(page).waitFor();
  await choose(page, '30 days');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

browserTest('Acceptance check 11: Share gives a PNG of the report', async (t) => {
  const { page } = await openTab(t, 'reports', { deviceScaleFactor: 2 });
  await press(page, 'Previous day');
  await page.getByRole('group', { name: /^Estimated savings A\$\d/ }).waitFor();

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  assert.match(download.suggestedFilename(), /^Ridge-Farm-Daily-report-\w+-\d+-\w+-\d{4}\.png$/);
  const png = await readFile(await download.path());
  assert.equal(png.toString('latin1', 1, 4), 'PNG');
  assert.equal(png.readUInt32BE(16), 840);
  assert.ok(png.length > 25_000, 'A blank image would compress to less');
});

browserTest(
  'Field cases 1 and 4: a false 0 and a failed read leave no dip in the chart',
  async (t) => {
    const server = await startAppServer(t);
    const owner = await server.signIn();
    const site = await server.addSite(owner);
    const page = await openSignedIn(t, server, owner, { path: `/app/sites/${site.id}/charts` });
    await page.getByText('No readings in this range').waitFor();

    const start = server.clock.now() - HOUR_MS;
    const reports = [64, 0, 64, null, 64].map((socPct, index) => ({
      ts: iso(start + index * REPORT_INTERVAL_MS),
      points: [{ serial: 'B1', socPct }],
    }));
    await postReports(server, site, reports);
    await choose(page, '7 days');
    await page
      .getByRole('img', { name: 'Battery charge. Charge 64%. Threshold at 20%.' })
      .waitFor();
  },
);
