import assert from 'node:assert/strict';
import { SILENCE_MS } from '../domain/timing.js';
import { browserTest, openSignedIn, setOffline } from './support/app.js';
import { siteWithHistory } from './support/siteWithHistory.js';

const figure = (page, name) => page.getByRole('group', { name }).waitFor();

async function openAlert(t, { server, owner, site }, code) {
  const open = await owner.get(`/sites/${site.id}/alerts?state=active`);
  const { id } = open.find((alert) => alert.code === code);
  const page = await openSignedIn(t, server, owner, { path: `/app/sites/${site.id}/alerts/${id}` });
  return { page, stored: () => owner.get(`/alerts/${id}`) };
}

browserTest('An alert explains itself, is acknowledged, and is seen to clear', async (t) => {
  const farm = await siteWithHistory(t);
  const { page, stored } = await openAlert(t, farm, 'SOC_LOW');
  await page.getByRole('img', { name: /Threshold at 20%. 1 alert/ }).waitFor();
  await farm.report(19);
  await figure(page, 'Now 19%');
  await figure(page, 'Lowest 17%');
  await figure(page, 'Clears at 22%');

  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByText(/^Acknowledged by/).waitFor();
  assert.equal((await stored()).state, 'acknowledged');

  await farm.report(22);
  await page.getByText('Back to 22% or more').waitFor();

  await page.getByRole('button', { name: 'Edit threshold' }).click();
  assert.equal(await page.getByRole('textbox', { name: 'Threshold' }).inputValue(), '20');
});

browserTest('Offline, an alert stays readable, with its last reading dated', async (t) => {
  const { page } = await openAlert(t, await siteWithHistory(t), 'SOC_LOW');
  await page.getByRole('img', { name: /Threshold at 20%/ }).waitFor();
  await setOffline(page);
  await page.getByRole('button', { name: 'Reconnect' }).waitFor();
  await figure(page, /^At .*\d\d:\d\d site time 18%/);
  assert.ok(await page.getByRole('button', { name: 'Acknowledge' }).isDisabled());
});

browserTest('A gateway that went silent gets an alert that says what to do', async (t) => {
  const farm = await siteWithHistory(t);
  await farm.server.skip(SILENCE_MS * 1.1);
  const { page } = await openAlert(t, farm, 'GATEWAY_OFFLINE');
  await page.getByText(/Check the gateway.s power/).waitFor();
  assert.ok(await page.getByRole('button', { name: 'Acknowledge' }).isEnabled());
});
