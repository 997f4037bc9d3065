import assert from 'node:assert/strict';
import { connectGateway, postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { button, press } from './support/interact.js';

async function openSettings(t) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, { name: 'Ridge Farm' });
  const path = `/app/sites/${site.id}/settings`;
  return { server, owner, site, path, page: await openSignedIn(t, server, owner, { path }) };
}

browserTest(
  'Field case 24: a tariff of 0,32 is saved as 0.32, and an empty name is "required"',
  async (t) => {
    const { owner, site, page } = await openSettings(t);
    await page.getByLabel('Tariff').fill('0,32');
    await page.getByLabel('Currency').fill('eur');
    await page.getByLabel('Time zone').selectOption('Europe/Berlin');
    await page.getByLabel('Site name').fill('');
    await press(page, 'Save');
    await page.getByText('Site name is required').waitFor();

    await page.getByLabel('Site name').fill('Hill Farm');
    await press(page, 'Save');
    await page.getByText('Saved', { exact: true }).waitFor();
    const { name, tariffPerKwh, currency, timezone } = await owner.get(`/sites/${site.id}`);
    assert.deepEqual(
      [name, tariffPerKwh, currency, timezone],
      ['Hill Farm', 0.32, 'EUR', 'Europe/Berlin'],
    );
    assert.equal(await page.getByLabel('Tariff').inputValue(), '0.32');

    await setOffline(page);
    await page.getByRole('button', { name: 'Delete site', disabled: true }).waitFor();
  },
);

browserTest('an owner replaces the key, and then deletes the site', async (t) => {
  const { server, owner, site, page } = await openSettings(t);
  const gateway = await connectGateway(server, site);
  await press(page, /Replace gateway key/);
  await press(page, 'Replace');
  const shown = await page
    .getByText(/gateway_/)
    .first()
    .innerText();
  const [gatewayKey] = /gateway_[\w-]+/.exec(shown);
  assert.equal((await gateway.closed).code, 4401);
  await postReports(server, { gatewayKey }, [{ points: [{ serial: 'B1', socPct: 50 }] }]);

  await press(page, 'Delete site');
  await press(page, 'Delete');
  await page.getByText('No sites yet').waitFor();
  assert.deepEqual(await owner.get('/sites'), []);
});

browserTest("a member's screen follows what the owner does to their role", async (t) => {
  const { server, path, page } = await openSettings(t);
  await press(page, /Members/);
  await press(page, 'Add member');
  await page.getByLabel('E-mail').fill('Ada@Example.com');
  await press(page, 'Add');
  await button(page, /ada@example.com/).waitFor();

  const adaPage = await openSignedIn(t, server, await server.signIn('ada@example.com'), { path });
  await adaPage.getByText('Only owners can change these.').waitFor();
  await press(page, /ada@example.com/);
  await page.getByRole('combobox', { name: 'Role' }).selectOption('owner');
  await press(page, 'Save');
  await button(adaPage, 'Delete site').waitFor();

  await press(page, /ada@example.com/);
  await press(page, 'Remove from site');
  await press(page, 'Remove');
  await adaPage.getByText('This site is not available').waitFor();
  await waitFor(async () => (await page.getByText('ada@example.com').count()) === 0);
});
