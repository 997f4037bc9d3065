import { MINUTE_MS } from '../../domain/timing.js';
import { startSimulator } from '../../gateway/simulate.js';
import { createSimulatedSite } from '../../gateway/simulator/site.js';
import { pushReaches, SLOT, STRATEGY } from '../../testing/controls.js';
import { postReports } from '../../testing/sockets.js';
import { waitFor } from '../../testing/waitFor.js';
import { openSignedIn, startAppServer } from './app.js';

/**
 * The real server and the real gateway over a simulated site, which runs one slot and a strategy.
 * `equipment.refusal` makes the site refuse commands, and `loseCommands` makes them never arrive.
 * `describe(device)` can rename devices, and `historyMs` of past readings come before the live ones.
 */
export async function startSimulatedSite(
  t,
  {
    name = 'Ridge Farm',
    describe = (device) => device,
    historyMs = 0,
    scenario = 'normal',
    intervalMs = 500,
  } = {},
) {
  const server = await startAppServer(t);
  const owner = await server.signIn('robin@example.com');
  const site = await server.addSite(owner, { name, timezone: 'Europe/Berlin' });
  const model = createSimulatedSite();
  const equipment = {
    ...model,
    devices: model.devices.map(describe),
    aheadMs: 0,
    step: (ts) => model.step(ts + equipment.aheadMs),
    apply(command) {
      if (equipment.refusal) throw new Error(equipment.refusal);
      model.apply(command);
    },
  };
  const history = [...model.reports(Date.now() - historyMs, Date.now() - MINUTE_MS, 5 * MINUTE_MS)];
  if (history.length > 0) await postReports(server, site, history, equipment.devices);
  model.startScenario(scenario);

  const gateway = startSimulator({
    server: server.url,
    key: site.gatewayKey,
    site: equipment,
    intervalMs,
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
