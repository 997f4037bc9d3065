import assert from 'node:assert/strict';
import { HOUR_MS, MINUTE_MS } from '../domain/timing.js';
import { newAlertRow } from '../server/alerts/alerts.js';
import { inBatches } from '../server/db/batches.js';
import { postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { button } from './support/interact.js';

const HISTORY_LENGTH = 1_050;

async function openAlertsTab(t, pastAlerts) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, { name: 'Ridge Farm' });
  const rows = Array.from({ length: pastAlerts }, (_, index) => {
    const raisedAt = server.clock.now() - (index + 1) * HOUR_MS;
    return newAlertRow({
      siteId: site.id,
      cause: 'fan',
      code: 'FAN',
      summary: `Fan fault number ${index + 1}`,
      severity: 'warning',
      raisedAt,
      recordedAt: raisedAt,
      clearedAt: raisedAt + 12 * MINUTE_MS,
    });
  });
  for (const batch of inBatches(rows))
    await server.context.db.insertInto('alerts').values(batch).execute();
  const report = (fields) => postReports(server, site, [{ points: [{ serial: 'B1', ...fields }] }]);
  await report({ socPct: 25, tempC: 40 });
  const page = await openSignedIn(t, server, owner, { path: `/app/sites/${site.id}/alerts` });
  return { page, report };
}

browserTest('the Alerts tab follows an alert from raised to cleared', async (t) => {
  const { page, report } = await openAlertsTab(t, 3);
  await page.getByText('No active alerts').waitFor();

  await report({ socPct: 18, tempC: 47 });
  await page.getByRole('button', { name: /^Acknowledge: Battery 1 temperature/ }).click();
  await page.getByText('Acknowledged').waitFor();
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByText('Fan fault number 1').waitFor();

  await report({ socPct: 18, tempC: 40 });
  await page.getByRole('button', { name: /^High temperature.*Cleared/ }).waitFor();

  await setOffline(page);
  await page.getByRole('button', { name: /^Acknowledge:/, disabled: true }).waitFor();
});

browserTest('the Alerts tab says when its history is loading or has failed', async (t) => {
  const { page } = await openAlertsTab(t, 1);
  let held;
  await page.route(/alerts\?state=all/, (route) => (held = route), { times: 1 });
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByLabel('Loading').waitFor();
  await (await waitFor(() => held)).abort();
  await page.getByText('The server cannot be reached.').waitFor();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Fan fault number 1').waitFor();
});

browserTest(
  'the Alerts tab pages through over 1,000 alerts, and keeps its place on reconnecting',
  async (t) => {
    const { page } = await openAlertsTab(t, HISTORY_LENGTH);
    const pagesAsked = [];
    page.on(
      'request',
      (request) => request.url().includes('state=all') && pagesAsked.push(request.url()),
    );
    await page.getByRole('radio', { name: 'All' }).click();

    const list = page.getByTestId('alert-list');
    const oldest = page.getByText(`Fan fault number ${HISTORY_LENGTH}`);
    await waitFor(
      async () => {
        await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
        return oldest.count();
      },
      { timeoutMs: 2 * MINUTE_MS },
    );
    assert.equal(new Set(pagesAsked).size, pagesAsked.length, 'No page is fetched twice');
    assert.ok((await page.getByText(/^Fan fault/).count()) < 200);

    const asked = pagesAsked.length;
    await setOffline(page);
    await button(page, 'Reconnect').waitFor();
    const lastPage = page.waitForResponse(/state=all.*before=/);
    await setOffline(page, false);
    await lastPage;
    assert.equal(pagesAsked.length - asked, 2, 'Only the first and the last page can have grown');
    assert.equal(await oldest.count(), 1);
  },
);
