import assert from 'node:assert/strict';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, setOffline } from './support/app.js';
import { button, press } from './support/interact.js';
import { startSimulatedSite } from './support/simulatedSite.js';

const input = (page, label) => page.getByLabel(label, { exact: true });
const text = (page, words) => page.getByText(words, { exact: typeof words === 'string' });
const slotRows = (page) => text(page, /^\d\d:\d\d–\d\d:\d\d · /).allTextContents();

async function fillSlot(page, { days, start, end, mode = 'Charge' }) {
  await press(page, 'Add slot');
  for (const day of days) await page.getByRole('checkbox', { name: day }).click();
  await input(page, 'Start').fill(start);
  await input(page, 'End').fill(end);
  await input(page, 'Mode').selectOption({ label: mode });
  await input(page, 'Power').fill('2,5');
  await input(page, 'Target SOC').fill('40');
}

browserTest('Acceptance check 5: an overlapping slot cannot be saved', async (t) => {
  const { open, owner, site } = await startSimulatedSite(t);
  const page = await open('schedule');
  await fillSlot(page, { days: ['Monday'], start: '04:00', end: '06:00' });
  await press(page, 'Save');
  await text(page, 'This overlaps the 01:00–05:00 slot on Monday').waitFor();
  assert.equal((await owner.get(`/sites/${site.id}/schedule`)).push.payload.slots.length, 1);

  await input(page, 'Start').fill('05:00');
  await press(page, 'Save');
  await text(page, '05:00–06:00 · Mon').waitFor();
});

browserTest('slots are added up to midnight, edited and deleted', async (t) => {
  const page = await (await startSimulatedSite(t)).open('schedule');
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await fillSlot(page, { days, start: '17:30', end: '00:00', mode: 'Discharge' });
  await press(page, 'Save');
  await text(page, '17:30–24:00 · Mon to Fri').waitFor();

  await text(page, 'Discharge at 2.5 kW to 40%').click();
  await input(page, 'Power').fill('10.1');
  await press(page, 'Save');
  await text(page, 'Power must be at most 10 kW, the inverter rating').waitFor();
  await input(page, 'Power').fill('10');
  await press(page, 'Save');

  for (const slot of ['Discharge at 10 kW to 40%', 'Charge at 2 kW to 90%']) {
    await page.getByRole('button', { name: slot }).click();
    await press(page, 'Delete slot');
    await press(page, 'Delete');
    await text(page, 'Applied').waitFor();
  }
  await text(page, 'No slots yet').waitFor();
});

browserTest('Acceptance check 6: start 30 needs a stop of at least 40', async (t) => {
  const { open, owner, site } = await startSimulatedSite(t);
  const page = await open('generator');
  await input(page, 'Start SOC').fill('30');
  await input(page, 'Stop SOC').fill('35');
  await press(page, 'Save');
  await text(page, 'Stop SOC must be at least 40%').waitFor();

  await input(page, 'Stop SOC').fill('40');
  await press(page, 'Save');
  await waitFor(async () => (await owner.get(`/sites/${site.id}/generator`)).stopSocPct === 40);
});

browserTest(
  'Acceptance check 7: with no answer a save times out, and the old slots stay',
  async (t) => {
    const { open, server, loseCommands } = await startSimulatedSite(t);
    const page = await open('schedule');
    const losing = loseCommands();
    await fillSlot(page, { days: ['Sunday'], start: '12:00', end: '14:00' });
    await press(page, 'Save');
    await text(page, 'Pending').waitFor();

    await server.skip(60_000);
    await text(page, 'Timeout').waitFor();
    assert.deepEqual(await slotRows(page), ['01:00–05:00 · Mon']);

    losing.restore();
    await press(page, 'Retry');
    await text(page, '12:00–14:00 · Sun').waitFor();
  },
);

browserTest('Field case 25: a refused setting shows as failed beside the old value', async (t) => {
  const { open, equipment, owner, site } = await startSimulatedSite(t);
  const page = await open('generator');
  equipment.refusal = 'The generator is in manual mode';
  await input(page, 'Start SOC').fill('85');
  await input(page, 'Stop SOC').fill('95');
  await press(page, 'Save');
  await text(page, /The generator is in manual mode/).waitFor();
  await waitFor(async () => (await input(page, 'Start SOC').inputValue()) === '30');

  equipment.refusal = null;
  await press(page, 'Retry');
  await text(page, 'Applied').waitFor();
  await waitFor(async () => (await input(page, 'Start SOC').inputValue()) === '85');
  await waitFor(async () => (await owner.get(`/sites/${site.id}`)).latest.genKw > 0);
});

browserTest(
  'Acceptance check 8: an offline device cannot be stopped, but can be retired',
  async (t) => {
    const { open, devicePath, gateway, server, owner, site } = await startSimulatedSite(t);
    await gateway.stop();
    await server.skip(20_000);
    const page = await open(devicePath('battery'));
    await text(page, 'Device not connected').waitFor();
    assert.ok(await button(page, 'Emergency stop').isDisabled());
    await text(page, /^Telemetry as of /).waitFor();

    await press(page, 'Retire device');
    await press(page, 'Retire');
    await page.getByRole('heading', { name: 'Sites', exact: true }).waitFor();
    const devices = await owner.get(`/sites/${site.id}/devices`);
    assert.ok(devices.every(({ kind }) => kind !== 'battery'));
  },
);

browserTest(
  'an emergency stop is typed, followed and logged until the device runs again',
  async (t) => {
    const { open, devicePath, equipment, owner, site } = await startSimulatedSite(t);
    const stopAlert = async () =>
      (await owner.get(`/sites/${site.id}/alerts`)).find(({ code }) => code === 'ESTOP');
    const page = await open(devicePath('inverter'));
    await text(page, 'Running').waitFor();

    await press(page, 'Emergency stop');
    await input(page, 'Type STOP to confirm').fill('STO');
    assert.ok(await button(page, 'Stop device').isDisabled());
    await input(page, 'Type STOP to confirm').fill('STOP');
    await press(page, 'Stop device');
    await text(page, 'Stopped').waitFor();
    await text(page, 'Applied').waitFor();
    assert.equal((await stopAlert()).summary, `${owner.user.displayName} stopped Inverter 1`);

    // The simulated device is reset on site two minutes after a stop.
    equipment.aheadMs = 3 * 60_000;
    await text(page, 'Running').waitFor();
    await text(page, 'Applied').waitFor({ state: 'detached' });
    assert.equal((await stopAlert()).state, 'cleared');
  },
);

browserTest('a stop that the gateway refuses says why', async (t) => {
  const { open, devicePath } = await startSimulatedSite(t);
  const page = await open(devicePath('meter'));
  await press(page, 'Emergency stop');
  await input(page, 'Type STOP to confirm').fill('STOP');
  await press(page, 'Stop device');
  await text(page, 'Stop failed').waitFor();
  await text(page, /A meter has nothing to stop/).waitFor();
});

browserTest('a device is shared as a PNG', async (t) => {
  const { open, devicePath } = await startSimulatedSite(t);
  const page = await open(devicePath('battery'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  assert.match(download.suggestedFilename(), /^Ridge-Farm-Battery-1-.*\.png$/);
});

browserTest('controls turn off with the network, and viewers never see them', async (t) => {
  const { open, server, site } = await startSimulatedSite(t);
  const page = await open('schedule');
  await text(page, '01:00–05:00 · Mon').waitFor();
  await setOffline(page);
  await text(page, 'Controls are off until the app reconnects').waitFor();
  assert.ok(await button(page, 'Add slot').isDisabled());

  const viewed = await open('generator', await server.addMember(site, 'viewer'));
  await text(viewed, 'Start SOC').waitFor();
  assert.equal(await button(viewed, 'Save').count(), 0);
});
