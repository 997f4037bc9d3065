import assert from 'node:assert/strict';
import { HOUR_MS } from '../domain/timing.js';
import { postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import {
  browserTest,
  openPage,
  openSignedIn,
  setOffline,
  signInThroughPage,
  startAppServer,
} from './support/app.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { watchNotifications } from './support/notifications.js';
import { button, report, siteCard } from './support/sites.js';

const banner = (page) =>
  page.getByRole('status').filter({ hasText: 'Last updated', visible: true });
const liveMark = (page) => page.getByText(/^Live · /);
const acknowledge = (page) => page.getByRole('button', { name: /^Acknowledge/ });

async function serverWithSite(t, first) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const feed = (values) => postReports(server, site, [report(values)]);
  await feed(first);
  return { server, owner, site, feed };
}

browserTest(
  'Acceptance check 4: a cut network shows the banner and disables controls',
  async (t) => {
    const { server, owner, site, feed } = await serverWithSite(t, { socPct: 15 });
    const page = await openPage(t, server);
    await signInThroughPage(t, page, owner.user.email);
    await siteCard(page, site.name).click();
    await page.getByRole('tab', { name: 'Alerts' }).click();
    await acknowledge(page).click({ trial: true });
    await page.getByRole('tab', { name: 'Overview' }).click();
    await feed({ socPct: 15 });
    await liveMark(page).waitFor();
    await screenshot(page, 'site-live');

    await setOffline(page);
    await banner(page)
      .getByText(/^Last updated \d\d:\d\d$/)
      .waitFor();
    assert.equal(await liveMark(page).count(), 0);
    assert.ok(await button(page, 'Storage schedule').isDisabled());
    assert.ok(await button(page, 'Generator strategy').isDisabled());
    await assertAccessible(page);
    await screenshot(page, 'site-offline');
    await page.getByRole('tab', { name: 'Alerts' }).click();
    assert.ok(await acknowledge(page).isDisabled());
    await button(page, 'Back').click();
    assert.ok(await button(page, 'Add site').isDisabled());

    await setOffline(page, false);
    await banner(page).waitFor({ state: 'detached' });
    assert.ok(await button(page, 'Add site').isEnabled());
  },
);

browserTest('a silent site shows the banner, but its alerts can be acknowledged', async (t) => {
  const { server, owner, site } = await serverWithSite(t, { socPct: 15 });
  await server.skip(60_000);
  const page = await openSignedIn(t, server, owner, { path: `/app/sites/${site.id}/alerts` });
  await banner(page).getByText('The gateway has stopped reporting').waitFor();
  assert.ok(await acknowledge(page).isEnabled());
});

browserTest('a cold start with no server shows the cache, and nothing as live', async (t) => {
  const { server, owner, site } = await serverWithSite(t);
  const page = await openSignedIn(t, server, owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Test Farm'));

  await page.route(/\/(sites|alerts|me)\b/, (route) => route.abort());
  await page.routeWebSocket('/live', (socket) => socket.close());
  await page.reload();
  const card = siteCard(page, site.name);
  await card.getByLabel('Battery 64%').waitFor();
  await card.getByText('Unknown').waitFor();
  await card.getByText(/^Last updated/).waitFor();
  await page.getByText('No connection to the server').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'sites-offline');
});

browserTest('with nothing cached, Sites spins, explains a failure and retries', async (t) => {
  const { server, owner, site } = await serverWithSite(t);
  const page = await openPage(t, server);
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route('/sites', (route) => failing.then(() => route.abort()));
  await signInThroughPage(t, page, owner.user.email);
  await page.getByRole('progressbar').waitFor();
  await screenshot(page, 'sites-loading');
  fail();
  await page.getByText('The server cannot be reached').waitFor();
  await screenshot(page, 'sites-error');
  await page.unroute('/sites');
  await siteCard(page, site.name).waitFor();
});

browserTest('Field case 23: after 12 h asleep, an open but dead socket fools no one', async (t) => {
  const { server, owner, site, feed } = await serverWithSite(t);
  const page = await openSignedIn(t, server, owner);
  const notifications = await watchNotifications(page);
  let asleep = false;
  await page.routeWebSocket('/live', (socket) => {
    if (!asleep) socket.connectToServer().onMessage((message) => asleep || socket.send(message));
  });
  await page.goto(`/app/sites/${site.id}`, { waitUntil: 'networkidle' });
  await feed();
  await liveMark(page).waitFor();

  asleep = true;
  server.clock.skip(12 * HOUR_MS);
  await feed({ socPct: 12 });
  const shownOnWaking = await page.evaluate(async (sleptMs) => {
    const { now } = Date;
    Date.now = () => now() + sleptMs;
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  }, 12 * HOUR_MS);
  assert.match(shownOnWaking, /Last updated \d+ \w{3}( \d{4})?, \d\d:\d\d/);
  assert.doesNotMatch(shownOnWaking, /Live ·/);

  asleep = false;
  await waitFor(() => notifications.shown.some(({ body }) => body.includes('12%')));
  await page.getByRole('tab', { name: /Alerts, \d unread/ }).waitFor();
});
