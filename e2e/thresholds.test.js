import assert from 'node:assert/strict';
import { browserTest, openSignedIn, setOffline } from './support/app.js';
import { button, press } from './support/interact.js';
import { siteWithHistory } from './support/siteWithHistory.js';

const valueField = (page) => page.getByRole('textbox', { name: 'Threshold' });
const shows = (page, text) => page.getByText(text).waitFor();

async function openThresholds(t, role) {
  const farm = await siteWithHistory(t);
  const { server, owner, site } = farm;
  const member = role ? await server.addMember(site, role) : owner;
  const page = await openSignedIn(t, server, member, { path: `/app/sites/${site.id}/thresholds` });
  await shows(page, 'Would have alerted 3 times in the last 7 days');
  return { ...farm, page, rules: () => owner.get(`/sites/${site.id}/rules`) };
}

browserTest('A threshold is previewed while the slider moves, and then saved', async (t) => {
  const { page, report, rules } = await openThresholds(t);
  await report(19);
  await shows(page, 'Watching 1 battery, now 19% · clears at 22%');
  assert.equal(await page.getByTestId('alert-mark').count(), 3);

  const slider = page.getByRole('slider');
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.32, y + height / 2, { steps: 10 });
  await shows(page, 'Would have alerted 5 times');
  await page.mouse.up();
  assert.equal((await rules())[0].value, 20);

  await valueField(page).fill('10');
  await shows(page, 'Would not have alerted');
  await slider.press('ArrowRight');
  assert.equal(await valueField(page).inputValue(), '11');

  await valueField(page).fill('');
  await shows(page, 'Threshold is required');
  await valueField(page).fill('15,5');
  await shows(page, 'Would have alerted once');
  await press(page, 'More options');
  await page.getByLabel('Alert', { exact: true }).selectOption({ label: 'After 5 min' });
  await press(page, 'Save');
  await button(page, 'Saved').waitFor();
  const [{ value, forSeconds }] = await rules();
  assert.deepEqual({ value, forSeconds }, { value: 15.5, forSeconds: 300 });

  await setOffline(page);
  await button(page, 'Reconnect').waitFor();
  assert.ok(await button(page, 'Saved').isDisabled());
  assert.ok(await page.getByRole('switch').first().isDisabled());
});

browserTest('A threshold is added, switched off and deleted', async (t) => {
  const { page, rules } = await openThresholds(t);
  await press(page, 'Add threshold');
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await valueField(page).fill('36,5');
  await shows(page, 'Would have alerted 7 times');
  await press(page, 'Save');

  const name = 'Temperature above 36.5 °C';
  await page.getByRole('switch', { name }).click();
  await shows(page, 'Off. Would watch 1 battery');
  assert.equal((await rules()).at(-1).enabled, false);

  await page.getByRole('button', { name }).click();
  await press(page, 'More options');
  await press(page, 'Delete threshold');
  await press(page, 'Delete');
  await page.getByRole('switch', { name }).waitFor({ state: 'detached' });
  assert.equal((await rules()).length, 5);
});

browserTest('A viewer sees thresholds and their preview, but no controls', async (t) => {
  const { page } = await openThresholds(t, 'viewer');
  for (const role of ['switch', 'slider', 'textbox']) {
    assert.equal(await page.getByRole(role).count(), 0);
  }
});
