import assert from 'node:assert/strict';
import { postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import {
  browserTest,
  openPage,
  setOffline,
  signInThroughPage,
  startAppServer,
} from './support/app.js';
import { watchNotifications } from './support/notifications.js';
import { report, siteCard } from './support/sites.js';

async function watchedSite(t, pageOptions) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const feed = (values, to = site) => postReports(server, to, [report(values)]);
  const page = await openPage(t, server, pageOptions);
  const { shown, tapLast } = await watchNotifications(page);
  await signInThroughPage(t, page, owner.user.email);
  await feed();
  await siteCard(page, site.name).getByText('Online').waitFor();
  return { server, owner, site, feed, page, shown, tapLast };
}

browserTest('Acceptance check 9: one crossing gives one alert and one notification', async (t) => {
  const { owner, site, feed, page, shown, tapLast } = await watchedSite(t);
  await feed({ socPct: 18 });
  await waitFor(() => shown.length > 0);
  await feed({ socPct: 19 });
  const card = siteCard(page, site.name);
  await card.getByLabel('Battery 19%').waitFor();
  await card.getByLabel('1 unread').waitFor();
  const alerts = await owner.get(`/sites/${site.id}/alerts?state=all`);
  assert.deepEqual(
    alerts.map(({ severity }) => severity),
    ['critical'],
  );

  await tapLast();
  await page.waitForURL(`/app/sites/${site.id}/alerts/${alerts[0].id}`);

  // A later alert shows that the restart has been through its catch-up without a repeat.
  await page.goto('/app');
  await card.getByText('Alarm').waitFor();
  await feed({ socPct: 19, tempC: 48 });
  await waitFor(() => shown.at(-1).title.startsWith('Warning'));
  assert.deepEqual(shown.slice(0, -1), [
    {
      title: 'Critical: Low battery charge',
      body: 'Test Farm: Battery 1 charge is 18%, below 20%',
    },
  ]);
});

browserTest('alerts missed while offline arrive on reconnect, as one summary', async (t) => {
  const { server, owner, feed, page, shown } = await watchedSite(t);
  await setOffline(page);
  await page.getByText('No connection to the server').waitFor();
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await feed({ socPct: 9 }, await server.addSite(owner, { name }));
  }
  await setOffline(page, false);
  await page.getByText('6 sites · 5 need attention').waitFor();
  await waitFor(() => shown.length > 0);
  assert.deepEqual(
    shown.map(({ title }) => title),
    ['5 alerts at 5 sites, 5 critical'],
  );
});

browserTest('without permission, an alert still shows in the app', async (t) => {
  const { site, feed, page, shown } = await watchedSite(t, { permissions: [] });
  await feed({ socPct: 18 });
  await siteCard(page, site.name).getByText('Alarm').waitFor();
  assert.deepEqual(shown, []);
});
