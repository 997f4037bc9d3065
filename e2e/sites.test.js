import assert from 'node:assert/strict';
import { postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import {
  browserTest,
  openPage,
  openSignedIn,
  signInThroughPage,
  startAppServer,
} from './support/app.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { button, report, siteCard } from './support/sites.js';

const EMAIL = 'owner@example.com';

browserTest('Acceptance check 1: a new account has no sites yet, and can add one', async (t) => {
  const server = await startAppServer(t);
  const page = await openPage(t, server);
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByText('E-mail is required').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'sign-in');

  await signInThroughPage(t, page, EMAIL);
  await page.getByText('No sites yet').waitFor();
  assert.ok(await button(page, 'Add site').isEnabled());
  assert.equal(page.url(), `${server.url}/app`);
  await assertAccessible(page);
  await screenshot(page, 'sites-empty');
});

browserTest('Acceptance check 2: a new site is offline until its first telemetry', async (t) => {
  const server = await startAppServer(t);
  const page = await openPage(t, server, { timezoneId: 'Australia/Adelaide' });
  await signInThroughPage(t, page, EMAIL);
  await button(page, 'Add site').click();
  await page.getByLabel('Site name').fill('Ridge Farm');
  await page.getByLabel('Gateway serial').fill('GW-42');
  await assertAccessible(page);
  await screenshot(page, 'add-site');
  await button(page, 'Save').click();

  const command = await page.getByText(/^GATEWAY_KEY=/).textContent();
  const [, gatewayKey] = /^GATEWAY_KEY=(\S+) solar-monitor gateway /.exec(command);
  assert.ok(command.endsWith(`--server ${server.url}`));
  await assertAccessible(page);
  await screenshot(page, 'add-site-key');
  await button(page, 'Done').click();

  const card = siteCard(page, 'Ridge Farm');
  await card.getByText('Offline').waitFor();
  await card.getByLabel('Battery unknown').waitFor();
  await postReports(server, { gatewayKey }, [report()]);
  await card.getByText('Online').waitFor();
  await card.getByLabel('Battery 64%').waitFor();

  const [site] = await (await server.signIn(EMAIL)).get('/sites');
  assert.equal(site.timezone, 'Australia/Adelaide');
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(gatewayKey));
});

browserTest('Acceptance check 3: Overview follows the telemetry', async (t) => {
  const server = await startAppServer(t);
  const site = await server.addSite(await server.signIn(EMAIL));
  const page = await openPage(t, server);
  await signInThroughPage(t, page, EMAIL);
  await postReports(server, site, [report({ pvKw: 3.1 })]);
  await siteCard(page, site.name).click();

  const pv = (kw) => page.getByText(`${kw} kW`).filter({ visible: true }).first();
  await pv(3.1).waitFor();
  await postReports(server, site, [report({ pvKw: 4.7 })]);
  await pv(4.7).waitFor({ timeout: 10_000 });
  await page.getByText(/^Live · \d+ s ago$/).waitFor();
});

browserTest('Sites puts alarms first, dates what is old, and fits a small phone', async (t) => {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const add = (name, type = 'residential') => server.addSite(owner, { name, type });
  await postReports(server, await add('Lake Cabin'), [report({ pvKw: 0 })]);
  await server.skip(60_000);
  await postReports(server, await add('Home'), [report({ socPct: 72 })]);
  await postReports(server, await add('Ridge Farm', 'commercial'), [report({ socPct: 19 })]);

  const page = await openSignedIn(t, server, owner);
  await siteCard(page, 'Ridge Farm')
    .getByText(/^Low battery charge .* since /)
    .waitFor();
  await siteCard(page, 'Lake Cabin')
    .getByText(/^Last updated \d\d:\d\d$/)
    .waitFor();
  const cards = await siteCard(page, /Battery/).allTextContents();
  assert.deepEqual(
    cards.map((text) => /Alarm|Offline|Online/.exec(text)[0]),
    ['Alarm', 'Offline', 'Online'],
  );
  await assertAccessible(page);
  await screenshot(page, 'sites', { widths: [320, 390, 1024] });
});

browserTest('a long list draws few cards, scrolls to its end and can be searched', async (t) => {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const sites = [];
  for (let n = 1; n <= 60; n++) sites.push(await server.addSite(owner, { name: `Farm ${n}` }));
  const page = await openSignedIn(t, server, owner);
  await page.getByText('60 sites').waitFor();
  assert.ok((await siteCard(page, /Farm/).count()) < 30);
  await screenshot(page, 'sites-many');

  // These move to the top and grow, so that every other card moves too.
  for (const site of sites.slice(30, 50)) await postReports(server, site, [report({ socPct: 9 })]);
  await page.getByText('20 need attention').waitFor();
  await page.mouse.move(200, 500);
  for (let turns = 0; !(await siteCard(page, /Farm 60/).isVisible()); turns++) {
    assert.ok(turns < 500, 'The last site never appeared');
    await page.mouse.wheel(0, 600);
  }
  await page.getByLabel('Search sites').fill('farm 37');
  await siteCard(page, /Farm 60/).waitFor({ state: 'detached' });
  await siteCard(page, /Farm 37/).waitFor();
});

browserTest('screens have addresses that survive a reload, and Back works', async (t) => {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const page = await openSignedIn(t, server, owner);
  await siteCard(page, site.name).click();
  await page.waitForURL(`/app/sites/${site.id}`);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.waitForURL(`/app/sites/${site.id}/reports`);
  await page.goBack();
  await page.getByRole('tab', { name: 'Overview', selected: true }).waitFor();
  await page.goBack();
  await page.getByRole('heading', { name: 'Sites' }).waitFor();

  await page.goto(`/app/sites/${site.id}/alerts`);
  await page.getByRole('tab', { name: 'Alerts', selected: true }).waitFor();
  await button(page, 'Back').click();
  await page.waitForURL('/app');

  await page.goto('/app/sites/no-such-site');
  await page.getByText('This site is not available').waitFor();
});

browserTest('an address that is opened while signed out shows after signing in', async (t) => {
  const server = await startAppServer(t);
  const owner = await server.signIn(EMAIL);
  const site = await server.addSite(owner);
  const page = await openPage(t, server);
  const printed = t.mock.method(console, 'log', () => {});
  async function signInAt(address, tab) {
    await page.goto(address);
    await page.getByLabel('E-mail').fill(EMAIL);
    await button(page, 'Sign in').click();
    await page.getByLabel('6-digit code').waitFor();
    const [code] = await waitFor(() => /\d{6}$/.exec(printed.mock.calls.at(-1)?.arguments[0]));
    printed.mock.resetCalls();
    await page.getByLabel('6-digit code').fill(code);
    await button(page, 'Sign in').click();
    await page.getByRole('tab', { name: tab, selected: true }).waitFor();
    assert.equal(page.url(), server.url + address);
  }
  await signInAt(`/app/sites/${site.id}/alerts`, 'Alerts');

  // This time the browser still holds a session, which turns out to have ended.
  await page.goto('about:blank');
  await owner.post('/auth/signout', { everywhere: true });
  await signInAt(`/app/sites/${site.id}/reports`, 'Reports');
});

browserTest('typed text is not lost without a question', async (t) => {
  const server = await startAppServer(t);
  const page = await openSignedIn(t, server, await server.signIn());
  await button(page, 'Add site').click();
  await page.getByLabel('Site name').fill('Half typed');
  await page.goBack();
  await button(page, 'Keep editing').click();
  assert.equal(await page.getByLabel('Site name').inputValue(), 'Half typed');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.getByRole('heading', { name: 'No sites yet' }).waitFor();
  await page.waitForURL('/app');
});

browserTest('a session that ends returns to Sign-in and leaves nothing behind', async (t) => {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  await server.addSite(owner, { name: 'Secret Farm' });
  const page = await openSignedIn(t, server, owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Secret Farm'));

  await owner.post('/auth/signout', { everywhere: true });
  await page.getByText('Your session has ended').waitFor();
  await page.waitForFunction(() => localStorage.length === 0);

  await page.goto('/app/signed-in?grant=used');
  await page.getByText('That sign-in was used or has expired').waitFor();
});
