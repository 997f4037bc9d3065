import { DAY_MS, MINUTE_MS } from '../domain/timing.js';
import { startSimulator } from '../gateway/simulate.js';
import { createSimulatedSite } from '../gateway/simulator/site.js';
import { inBatches } from '../server/db/batches.js';
import { createSite } from '../server/sites/createSite.js';

const HISTORY_MS = 35 * DAY_MS;
const HISTORY_STEP_MS = 2 * MINUTE_MS;

export const DEMO_SITES = [
  { name: 'Ridge Farm', type: 'commercial', shape: 'hybrid', scenario: 'low-soc' },
  { name: 'Lake Cabin', type: 'residential', shape: 'off-grid', scenario: 'normal' },
  { name: 'Home', type: 'residential', shape: 'residential', scenario: 'normal' },
];

async function sendHistory(url, key, model, now) {
  const history = [...model.reports(now - HISTORY_MS, now - HISTORY_STEP_MS, HISTORY_STEP_MS)];
  for (const reports of inBatches(history)) {
    const response = await fetch(`${url}/gateway/reports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify({ devices: model.devices, reports }),
    });
    if (!response.ok) throw new Error(`The demo's history was refused: ${await response.text()}`);
  }
}

/** Adds a site that is labelled as simulated, with five weeks of history and a live gateway. */
export async function startDemoSite({ url, context }, ownerId, demo, seed) {
  const { name, type, shape, scenario } = demo;
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const fields = {
    name: `${name} (simulated)`,
    type,
    timezone,
    gatewaySerial: `SIM-${seed}`,
    tariffPerKwh: 0.32,
    currency: 'EUR',
  };
  const { gatewayKey: key } = await context.db
    .transaction()
    .execute((trx) => createSite(trx, ownerId, fields, Date.now()));

  const site = createSimulatedSite({ shape, seed, timezone });
  await sendHistory(url, key, site, Date.now());
  site.startScenario(scenario);
  return startSimulator({ server: url, key, site, spoolFolder: context.config.dataDir });
}
