import assert from 'node:assert/strict';
import { addMessage } from '../server/feedback/messages.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openPage, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { assertAccessible } from './support/inspect.js';
import { button, chooseFile, press } from './support/interact.js';

const CALCULATOR_FIELDS = {
  'Daily consumption': '10',
  'PV size': '5',
  'Peak sun hours': '4',
  'Battery size': '4',
  Tariff: '0,25',
};

async function open(t, path, options) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  return { server, owner, page: await openSignedIn(t, server, owner, { path, ...options }) };
}

browserTest(
  'Acceptance check 12: a calculator result reaches the thread, and a new name survives a restart',
  async (t) => {
    const { server, owner, page } = await open(t, '/app/calculator');
    await button(page, 'Send via Feedback').waitFor();
    for (const [label, text] of Object.entries(CALCULATOR_FIELDS)) {
      await page.getByLabel(label, { exact: true }).fill(text);
    }
    await page.getByLabel('Yearly savings 730').waitFor();
    await press(page, 'Send via Feedback');
    await page.getByText('No messages yet').waitFor();
    await press(page, 'Send');
    await page.getByText('10 kWh a day · 5 kWp').waitFor();
    await page.getByRole('group', { name: 'Yearly savings 730' }).waitFor();
    const [message] = await owner.get('/feedback');
    assert.equal(message.attachment.result.yearlySavings, 730);
    await waitFor(() => page.url().endsWith('/app/feedback'));

    await page.goto('/app/account');
    await press(page, /Display name/);
    await page.getByRole('textbox', { name: 'Display name' }).fill('Ada <b>Lovelace</b>');
    await press(page, 'Save');
    await button(page, /Ada <b>Lovelace<\/b>/).waitFor();
    await server.restart();
    await page.reload();
    await button(page, /Ada <b>Lovelace<\/b>/).waitFor();
  },
);

browserTest("a screenshot and support's reply show in the thread", async (t) => {
  const { server, owner, page } = await open(t, '/app/feedback');
  await page.getByText('No messages yet').waitFor();
  const file = { name: 'shot.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await chooseFile(page, 'Attach a screenshot', file);
  await page.getByText('shot.png').waitFor();
  await page.getByLabel('Message').fill('The chart looks odd here.');
  await press(page, 'Send');
  await page.getByRole('img', { name: 'Attached screenshot' }).waitFor();

  const reply = { userId: owner.user.id, from: 'support', body: 'Thanks, that is fixed now.' };
  await addMessage(server.context.db, reply, server.clock.now());
  await page.reload();
  await page.getByText(reply.body).waitFor();
});

browserTest(
  'User Center saves its settings, disables them offline and deletes the account',
  async (t) => {
    const { owner, page } = await open(t, '/app/account', { permissions: [] });
    await page.getByText(/Notifications are (off|blocked)/).waitFor();
    await page.getByRole('switch', { name: 'Warnings' }).click();
    await page.getByLabel('Units').selectOption('W');
    await waitFor(async () => (await owner.get('/me')).units === 'W');
    assert.equal((await owner.get('/me')).notifyWarning, false);

    await setOffline(page);
    await page.getByRole('switch', { name: 'Warnings', disabled: true }).waitFor();
    await button(page, 'Reconnect').waitFor();
    await setOffline(page, false);

    await press(page, 'Delete account');
    await press(page, 'Delete');
    await page.getByText('Your account has been deleted.').waitFor();
    assert.equal((await owner.request('GET', '/me')).status, 401);
  },
);

browserTest("the server's sign-in page explains a wrong code and an ended sign-in", async (t) => {
  const server = await startAppServer(t);
  t.mock.method(console, 'log', () => {});
  const { url } = await server.anonymous.post('/auth/start', { email: 'ada@example.com' });
  const page = await openPage(t, server);
  await page.goto(url);
  await page.getByLabel('6-digit code').fill('123');
  await press(page, 'Sign in');
  await page.getByRole('alert').getByText('Enter all 6 digits').waitFor();
  await assertAccessible(page);
  await page.goto(`${url}x`);
  await page.getByText('This sign-in has ended').waitFor();
});
