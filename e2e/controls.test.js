import assert from 'node:assert/strict';
import { startSimulator } from '../gateway/simulate.js';
import { createSimulatedSite } from '../gateway/simulator/site.js';
import { pushReaches, SLOT, STRATEGY } from '../testing/controls.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { assertAccessible, screenshot } from './support/inspect.js';

const REPORT_EVERY_MS = 500;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const input = (page, label) => page.getByLabel(label, { exact: true });
const text = (page, words) => page.getByText(words, { exact: typeof words === 'string' });
const slotRows = (page) => text(page, /^\d\d:\d\d–\d\d:\d\d · /).allTextContents();

/**
 * The real server and the real gateway over a simulated site, which runs one slot and a strategy.
 * `equipment.refusal` makes the site refuse commands, and `loseCommands` makes them never arrive.
 */
async function startSite(t) {
  const server = await startAppServer(t);
  const owner = await server.signIn('robin@example.com');
  const site = await server.addSite(owner, { name: 'Ridge Farm', timezone: 'Europe/London' });
  const model = createSimulatedSite();
  const equipment = {
    ...model,
    aheadMs: 0,
    step: (ts) => model.step(ts + equipment.aheadMs),
    apply(command) {
      if (equipment.refusal) throw new Error(equipment.refusal);
      model.apply(command);
    },
  };
  const gateway = startSimulator({
    server: server.url,
    key: site.gatewayKey,
    site: equipment,
    intervalMs: REPORT_EVERY_MS,
  });
  t.after(gateway.stop);
  const devices = await waitFor(async () => {
    const listed = await owner.get(`/sites/${site.id}/devices`);
    return listed[0]?.online && listed;
  });
  for (const [kind, plan] of [
    ['schedule', { slots: [SLOT] }],
    ['generator', STRATEGY],
  ]) {
    await pushReaches(owner, await owner.put(`/sites/${site.id}/${kind}`, plan), 'applied');
  }
  return {
    server,
    owner,
    site,
    gateway,
    equipment,
    devicePath: (kind) => `devices/${devices.find((device) => device.kind === kind).id}`,
    open: (screen, user = owner) =>
      openSignedIn(t, server, user, { path: `/app/sites/${site.id}/${screen}` }),
    loseCommands: () => t.mock.method(server.context.ingest.gateways, 'send', () => true).mock,
  };
}

async function fillSlot(page, { days, start, end, mode = 'Charge' }) {
  await button(page, 'Add slot').click();
  for (const day of days) await page.getByRole('checkbox', { name: day }).click();
  await input(page, 'Start').fill(start);
  await input(page, 'End').fill(end);
  await input(page, 'Mode').selectOption({ label: mode });
  await input(page, 'Power').fill('2,5');
  await input(page, 'Target SOC').fill('40');
}

async function inspect(page, name) {
  await assertAccessible(page);
  await screenshot(page, name);
}

browserTest('Acceptance check 5: an overlapping slot cannot be saved', async (t) => {
  const { open, owner, site } = await startSite(t);
  const page = await open('schedule');
  await fillSlot(page, { days: ['Monday'], start: '04:00', end: '06:00' });
  await button(page, 'Save').click();
  await text(page, 'This overlaps the 01:00–05:00 slot on Monday').waitFor();
  await inspect(page, 'slot-overlap');
  assert.equal((await owner.get(`/sites/${site.id}/schedule`)).push.payload.slots.length, 1);

  await input(page, 'Start').fill('05:00');
  await button(page, 'Save').click();
  await text(page, '05:00–06:00 · Mon').waitFor();
});

browserTest('slots are added up to midnight, edited and deleted', async (t) => {
  const page = await (await startSite(t)).open('schedule');
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await fillSlot(page, { days, start: '17:30', end: '00:00', mode: 'Discharge' });
  await button(page, 'Save').click();
  await text(page, '17:30–24:00 · Mon to Fri').waitFor();
  await inspect(page, 'schedule');

  await text(page, 'Discharge at 2.5 kW to 40%').click();
  await input(page, 'Power').fill('10.1');
  await button(page, 'Save').click();
  await text(page, 'Power must be at most 10 kW, the inverter rating').waitFor();
  await screenshot(page, 'slot-edit', { widths: [320, 390] });
  await input(page, 'Power').fill('10');
  await button(page, 'Save').click();

  for (const slot of ['Discharge at 10 kW to 40%', 'Charge at 2 kW to 90%']) {
    await page.getByRole('button', { name: slot }).click();
    await button(page, 'Delete slot').click();
    await button(page, 'Delete').click();
    await text(page, 'Applied').waitFor();
  }
  await text(page, 'No slots yet').waitFor();
  await inspect(page, 'schedule-empty');
});

browserTest('Acceptance check 6: start 30 needs a stop of at least 40', async (t) => {
  const { open, owner, site } = await startSite(t);
  const page = await open('generator');
  await input(page, 'Start SOC').fill('30');
  await input(page, 'Stop SOC').fill('35');
  await button(page, 'Save').click();
  await text(page, 'Stop SOC must be at least 40%').waitFor();
  await inspect(page, 'generator-invalid');

  await input(page, 'Stop SOC').fill('40');
  await button(page, 'Save').click();
  await waitFor(async () => (await owner.get(`/sites/${site.id}/generator`)).stopSocPct === 40);
});

browserTest(
  'Acceptance check 7: with no answer a save times out, and the old slots stay',
  async (t) => {
    const { open, server, loseCommands } = await startSite(t);
    const page = await open('schedule');
    const losing = loseCommands();
    await fillSlot(page, { days: ['Sunday'], start: '12:00', end: '14:00' });
    await button(page, 'Save').click();
    await text(page, 'Pending').waitFor();
    await screenshot(page, 'schedule-pending');

    await server.skip(60_000);
    await text(page, 'Timeout').waitFor();
    assert.deepEqual(await slotRows(page), ['01:00–05:00 · Mon']);
    await inspect(page, 'schedule-timeout');

    losing.restore();
    await button(page, 'Retry').click();
    await text(page, '12:00–14:00 · Sun').waitFor();
  },
);

browserTest('Field case 25: a refused setting shows as failed beside the old value', async (t) => {
  const { open, equipment, owner, site } = await startSite(t);
  const page = await open('generator');
  equipment.refusal = 'The generator is in manual mode';
  await input(page, 'Start SOC').fill('85');
  await input(page, 'Stop SOC').fill('95');
  await button(page, 'Save').click();
  await text(page, /The generator is in manual mode/).waitFor();
  await waitFor(async () => (await input(page, 'Start SOC').inputValue()) === '30');
  await inspect(page, 'generator-failed');

  equipment.refusal = null;
  await button(page, 'Retry').click();
  await text(page, 'Applied').waitFor();
  await waitFor(async () => (await input(page, 'Start SOC').inputValue()) === '85');
  await waitFor(async () => (await owner.get(`/sites/${site.id}`)).latest.genKw > 0);
});

browserTest(
  'Acceptance check 8: an offline device cannot be stopped, but can be retired',
  async (t) => {
    const { open, devicePath, gateway, server, owner, site } = await startSite(t);
    await gateway.stop();
    await server.skip(20_000);
    const page = await open(devicePath('battery'));
    await text(page, 'Device not connected').waitFor();
    assert.ok(await button(page, 'Emergency stop').isDisabled());
    await text(page, /^Telemetry as of /).waitFor();
    await inspect(page, 'device-offline');

    await button(page, 'Retire device').click();
    await button(page, 'Retire').click();
    await page.getByRole('heading', { name: 'Sites', exact: true }).waitFor();
    const devices = await owner.get(`/sites/${site.id}/devices`);
    assert.ok(devices.every(({ kind }) => kind !== 'battery'));
  },
);

browserTest(
  'an emergency stop is typed, followed and logged until the device runs again',
  async (t) => {
    const { open, devicePath, equipment, owner, site } = await startSite(t);
    const stopAlert = async () =>
      (await owner.get(`/sites/${site.id}/alerts`)).find(({ code }) => code === 'ESTOP');
    const page = await open(devicePath('inverter'));
    await text(page, 'Running').waitFor();
    await inspect(page, 'device');

    await button(page, 'Emergency stop').click();
    await input(page, 'Type STOP to confirm').fill('STO');
    assert.ok(await button(page, 'Stop device').isDisabled());
    await input(page, 'Type STOP to confirm').fill('STOP');
    await screenshot(page, 'device-confirm');
    await button(page, 'Stop device').click();
    await text(page, 'Stopped').waitFor();
    await text(page, 'Applied').waitFor();
    await screenshot(page, 'device-stopped');
    assert.equal((await stopAlert()).summary, `${owner.user.displayName} stopped Inverter 1`);

    // The simulated device is reset on site two minutes after a stop.
    equipment.aheadMs = 3 * 60_000;
    await text(page, 'Running').waitFor();
    await text(page, 'Applied').waitFor({ state: 'detached' });
    assert.equal((await stopAlert()).state, 'cleared');
  },
);

browserTest('a stop that the gateway refuses says why', async (t) => {
  const { open, devicePath } = await startSite(t);
  const page = await open(devicePath('meter'));
  await button(page, 'Emergency stop').click();
  await input(page, 'Type STOP to confirm').fill('STOP');
  await button(page, 'Stop device').click();
  await text(page, 'Stop failed').waitFor();
  await text(page, /A meter has nothing to stop/).waitFor();
  await screenshot(page, 'device-failed', { widths: [320, 390] });
});

browserTest('a device is shared as a PNG', async (t) => {
  const { open, devicePath } = await startSite(t);
  const page = await open(devicePath('battery'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  assert.match(download.suggestedFilename(), /^Ridge-Farm-Battery-1-.*\.png$/);
  if (process.env.SCREENSHOT_DIR)
    await download.saveAs(`${process.env.SCREENSHOT_DIR}/device-shared.png`);
});

browserTest('controls turn off with the network, and viewers never see them', async (t) => {
  const { open, server, site } = await startSite(t);
  const page = await open('schedule');
  await text(page, '01:00–05:00 · Mon').waitFor();
  await setOffline(page);
  await text(page, 'Controls are off until the app reconnects').waitFor();
  assert.ok(await button(page, 'Add slot').isDisabled());
  await inspect(page, 'schedule-offline');

  const viewed = await open('generator', await server.addMember(site, 'viewer'));
  await text(viewed, 'Start SOC').waitFor();
  assert.equal(await button(viewed, 'Save').count(), 0);
  await screenshot(viewed, 'generator-viewer');
});
