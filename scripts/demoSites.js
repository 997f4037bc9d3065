import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/timing.js';
import { startSimulator } from '../gateway/simulate.js';
import { createSimulatedSite } from '../gateway/simulator/site.js';
import { inBatches } from '../server/db/batches.js';
import { createSite } from '../server/sites/createSite.js';

const HISTORY_MS = 35 * DAY_MS;
const HISTORY_STEP_MS = 2 * MINUTE_MS;

// Long enough to drain a full battery past its threshold.
const SCENARIO_MS = 3 * HOUR_MS;

// One in alarm, two that stay healthy in any season, and one whose gateway goes quiet.
// The reserve keeps a battery above the default threshold of 20 %.
export const DEMO_SITES = [
  { name: 'Ridge Farm', type: 'commercial', model: { shape: 'hybrid' }, scenario: 'low-soc' },
  { name: 'Home', type: 'residential', model: { shape: 'residential', reservePct: 25 } },
  { name: 'Lake Cabin', type: 'residential', model: { shape: 'off-grid', reservePct: 25 } },
  {
    name: 'Pump House',
    type: 'commercial',
    model: { shape: 'off-grid', reservePct: 25 },
    goesQuiet: true,
  },
];

async function sendHistory(url, key, site, from, to) {
  const history = [...site.reports(from, to, HISTORY_STEP_MS)];
  for (const reports of inBatches(history)) {
    const response = await fetch(`${url}/gateway/reports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify({ devices: site.devices, reports }),
    });
    if (!response.ok) throw new Error(`The demo's history was refused: ${await response.text()}`);
  }
}

/** Adds a site that is labelled as simulated, with five weeks of history, and runs its gateway. */
export async function startDemoSite({ url, context }, ownerId, demo, seed) {
  const { name, type, model, scenario = 'normal', goesQuiet } = demo;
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

  const site = createSimulatedSite({ ...model, seed, timezone });
  const now = Date.now();
  await sendHistory(url, key, site, now - HISTORY_MS, now - SCENARIO_MS);
  site.startScenario(scenario, { gradually: true });
  await sendHistory(url, key, site, now - SCENARIO_MS, now + 1);
  if (goesQuiet) return;
  startSimulator({ server: url, key, site, spoolFolder: context.config.dataDir });
}
