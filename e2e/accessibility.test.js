import assert from 'node:assert/strict';
import { DAY_MS } from '../domain/timing.js';
import { documentForm, pdfBytes, PNG_BYTES } from '../testing/uploads.js';
import { waitFor } from '../testing/waitFor.js';
import {
  browserTest,
  openPage,
  openSignedIn,
  setOffline,
  signInLink,
  startAppServer,
} from './support/app.js';
import { audit } from './support/audit.js';
import { allowFontScale } from './support/fontScale.js';
import { button, choose, chooseFile, press } from './support/interact.js';
import { startSimulatedSite } from './support/simulatedSite.js';

const LONG = {
  site: 'Upper Clarence Valley Growers’ Co-operative North Cold Store',
  device: 'Lithium iron phosphate rack in the north shed, second shelf',
  document: 'Maintenance agreement for the cold store and both pump houses',
  email: 'maximiliane.featherstonehaugh@clarence-valley-growers.example.com',
};

/**
 * Walks a page through the app. `visit` opens an address, `check` audits what is on show once
 * `words` are, and `finish` fails with every fault of the tour.
 */
async function startTour(page) {
  await allowFontScale(page);
  const faults = [];
  async function check(name, words, { loading = false, largeText = true } = {}) {
    await page.getByText(words).filter({ visible: true }).first().waitFor();
    await page
      .getByRole('progressbar')
      .first()
      .waitFor({ state: loading ? 'visible' : 'hidden' });
    faults.push(...(await audit(page, name, { largeText, mayBeShortened: Object.values(LONG) })));
  }
  return {
    page,
    check,
    async visit(address, ...checked) {
      await page.goto(address);
      await check(...checked);
    },
    /** Opens a dialog with a button, audits it and cancels it. */
    async checkDialog(name, opener, words) {
      await press(page, opener);
      await check(name, words);
      await press(page, 'Cancel');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    finish: () => assert.deepEqual(faults, []),
  };
}

/** A tour of a live site in alarm, where every name is about as long as it may be. */
async function tourOfSite(t, role) {
  const farm = await startSimulatedSite(t, {
    name: LONG.site,
    describe: (device) => (device.kind === 'battery' ? { ...device, name: LONG.device } : device),
    historyMs: 3 * DAY_MS,
    scenario: 'low-soc',
    intervalMs: 2000,
  });
  const { server, owner, site } = farm;
  const alert = await waitFor(async () =>
    (await owner.get('/alerts')).find(({ ruleId }) => ruleId),
  );
  const user = role ? await server.addMember(site, role) : owner;
  const tour = await startTour(await openSignedIn(t, server, user));
  return { ...farm, ...tour, alert, home: `/app/sites/${site.id}` };
}

browserTest('Accessibility: monitoring, alerts and thresholds', async (t) => {
  const { page, visit, check, checkDialog, finish, home, alert } = await tourOfSite(t);
  await visit('/app', 'sites', 'Alarm');
  await visit(home, 'overview', 'Meter 1');
  await page.getByRole('img', { name: /^Power now\. PV: .* Battery: / }).waitFor();

  await visit(`${home}/charts`, 'charts', 'Battery charge');
  await page.getByRole('img', { name: /^Battery charge\. Charge .* Threshold at 20%/ }).waitFor();
  await choose(page, 'Custom');
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await press(page, 'Show');
  await check('charts-custom', 'A range can be at most');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await press(page, 'Previous day');
  await check('reports', 'Self-consumption');

  await visit(`${home}/alerts`, 'alerts', 'Acknowledge');
  await visit(`${home}/alerts/${alert.id}`, 'alert', 'Edit threshold');
  await press(page, 'Acknowledge');
  await check('alert-acknowledged', 'Acknowledged by');

  await press(page, 'Edit threshold');
  await press(page, 'More options');
  await check('thresholds', 'have alerted');
  await checkDialog('threshold-delete', 'Delete threshold', 'Delete this threshold?');
  await press(page, 'Add threshold');
  await page.getByRole('textbox', { name: 'Threshold' }).fill('101');
  await check('threshold-new', 'Threshold must be');
  await press(page, 'Cancel');
  await check('discard', 'Discard your changes?');
  finish();
});

browserTest('Accessibility: devices and controls', async (t) => {
  const tour = await tourOfSite(t);
  const { page, visit, check, checkDialog, home, devicePath, equipment, gateway, server } = tour;
  await visit(`${home}/schedule`, 'schedule', 'Applied');
  await press(page, /Charge at 2 kW/);
  await page.getByLabel('Power').fill('');
  await press(page, 'Save');
  await check('slot', 'Power is required');
  await checkDialog('slot-delete', 'Delete slot', 'Delete this slot?');

  equipment.refusal = 'The generator is in manual mode';
  await visit(`${home}/generator`, 'generator', 'Applied');
  await press(page, 'Save');
  await check('generator-failed', equipment.refusal);

  await visit(`${home}/${devicePath('battery')}`, 'device', 'Running');
  await press(page, 'Emergency stop');
  await check('device-stop', 'Type STOP to confirm');
  await page.getByLabel('Type STOP to confirm').fill('STOP');
  await press(page, 'Stop device');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await check('device-stop-failed', 'may still be running');

  await gateway.stop();
  await server.skip(20_000);
  await visit(`${home}/${devicePath('meter')}`, 'device-silent', 'Device not connected');
  await checkDialog('device-retire', 'Retire device', 'Retire Meter 1?');
  tour.finish();
});

browserTest('Accessibility: site settings, members and documents', async (t) => {
  const { page, visit, check, checkDialog, finish, home, server, owner, site } =
    await tourOfSite(t);
  await visit(`${home}/settings`, 'settings', 'Your access');
  await checkDialog('site-delete', 'Delete site', 'It cannot be undone');
  await press(page, /Replace gateway key/);
  await check('key-replace', 'Replace the gateway key?');
  await press(page, 'Replace');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await check('key-new', 'Copy the new key now');

  await server.addMember(site, 'operator', LONG.email);
  await visit(`${home}/members`, 'members', LONG.email);
  await checkDialog('member-add', 'Add member', 'They get no invitation');
  await press(page, new RegExp(LONG.email));
  await check('member-change', 'Change role');
  await press(page, 'Remove from site');
  await check('member-remove', 'Remove this member?');

  const upload = (fields) => owner.post('/documents', documentForm({ siteId: site.id, ...fields }));
  const picture = await upload({ file: PNG_BYTES, title: LONG.document });
  const pdf = await upload();
  await visit(`/app/documents?siteId=${site.id}`, 'documents', LONG.document);
  await chooseFile(page, 'Add document', {
    name: `${LONG.document}.pdf`,
    mimeType: 'application/pdf',
    buffer: pdfBytes(),
  });
  await check('document-add', 'Category');
  await visit(`/app/documents/${pdf.id}`, 'document-pdf', pdf.title);
  await visit(`/app/documents/${picture.id}`, 'document-picture', LONG.document);
  await checkDialog('document-delete', 'Delete document', 'Delete this document?');
  finish();
});

browserTest('Accessibility: a viewer, online and offline', async (t) => {
  const { page, visit, check, checkDialog, finish, home, alert } = await tourOfSite(t, 'viewer');
  await visit(`${home}/thresholds`, 'viewer-thresholds', 'have alerted');
  await visit(`${home}/generator`, 'viewer-generator', 'Start SOC');
  await visit(`${home}/settings`, 'viewer-settings', 'Only owners can change these');
  await checkDialog('site-leave', 'Leave site', 'Only an owner can add you again');

  await visit(`${home}/alerts/${alert.id}`, 'viewer-alert', 'View threshold');
  await setOffline(page);
  await check('offline-alert', 'Reconnect');
  await press(page, 'Back');
  await check('offline-sites', 'Reconnect');
  await press(page, new RegExp(LONG.site));
  await check('offline-overview', 'Not live');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await choose(page, 'All');
  await check('offline-alerts-error', 'Could not load this');
  finish();
});

browserTest('Accessibility: signing in, and a new account', async (t) => {
  const server = await startAppServer(t);
  t.mock.method(console, 'log', () => {});
  const { page, visit, check, checkDialog, finish } = await startTour(await openPage(t, server));
  await visit('/', 'sign-in', 'There is no password');
  // The server's own pages open in a browser, which enlarges them by zooming.
  const { url } = await server.anonymous.post('/auth/start', { email: LONG.email });
  await visit(url, 'sign-in-code', /digit code/, { largeText: false });
  await visit(`${url}x`, 'sign-in-ended', 'This sign-in has ended', { largeText: false });
  await page.goto(await signInLink(server, await server.signIn(LONG.email)));
  await check('sites-empty', 'No sites yet');

  await press(page, 'Add site');
  await page.getByLabel('Site name').fill(LONG.site);
  await press(page, 'Save');
  await check('add-site', 'Gateway serial is required');
  await page.getByLabel('Gateway serial').fill('GW-1');
  await press(page, 'Save');
  await check('add-site-key', 'Copy the key now');
  await press(page, 'Done');
  await press(page, new RegExp(LONG.site));
  await check('overview-empty', 'Get a new key');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await check('alerts-empty', 'No active alerts');
  await visit('/app/sites/gone', 'site-missing', 'This site is not available');
  await visit('/app/documents', 'documents-empty', 'No documents yet');

  await visit('/app/calculator', 'calculator', 'Fill in all five fields');
  const inputs = 'consumptionKwh=900&pvKwp=500&sunHours=4&batteryKwh=400&tariffPerKwh=0.25';
  await visit(`/app/feedback?${inputs}`, 'feedback-empty', 'No messages yet');
  await press(page, 'Send');
  await check('feedback', '900 kWh a day');
  await page.route('/documents/slow', () => {});
  await visit('/app/documents/slow', 'loading', 'Document', { loading: true });

  await visit('/app/account', 'account', 'Display name');
  await checkDialog('account-name', /Display name/, 'Change your name');
  await checkDialog('account-sign-out', 'Sign out everywhere', 'Sign out everywhere?');
  await checkDialog('account-delete', 'Delete account', 'Delete your account?');
  finish();
});

browserTest(
  'Accessibility: the space bar works a switch, and Escape closes a dialog',
  async (t) => {
    const server = await startAppServer(t);
    const owner = await server.signIn();
    const page = await openSignedIn(t, server, owner, { path: '/app/account' });
    await page.getByRole('switch', { name: 'Warnings' }).press('Space');
    await waitFor(async () => (await owner.get('/me')).notifyWarning === false);

    await press(page, /Display name/);
    await page.getByRole('textbox', { name: 'Display name' }).fill('Half a name');
    await page.keyboard.press('Escape');
    await button(page, 'Discard').press('Enter');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  },
);
