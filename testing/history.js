import { MAX_REPORTS_PER_MESSAGE } from '../domain/limits.js';
import { MINUTE_MS } from '../domain/timing.js';
import { inBatches } from '../server/db/batches.js';
import { isoTime } from '../server/http/isoTime.js';
import { startTestServer } from './server.js';
import { postReports } from './sockets.js';
import { waitFor } from './waitFor.js';

/** A report of the test battery and inverter. The battery takes the fields that are its own. */
export const reportAt = (ts, { pvKw, loadKw, gridKw, genKw, ...battery }) => ({
  ts: isoTime(ts),
  points: [
    { serial: 'B1', ...battery },
    { serial: 'I1', pvKw, loadKw, gridKw, genKw },
  ],
});

/** The same readings from one ISO time to another, both included. */
export function steadyReports(from, to, readings, stepMs = 5 * MINUTE_MS) {
  const [first, last] = [Date.parse(from), Date.parse(to)];
  const count = Math.floor((last - first) / stepMs) + 1;
  return Array.from({ length: count }, (_, index) => reportAt(first + index * stepMs, readings));
}

/** A new site on a running server, with short ways to feed it and to read its history. */
export async function addHistorySite(server, owner, fields) {
  const site = await server.addSite(owner, fields);
  const route = (name, query) => `/sites/${site.id}/${name}?${new URLSearchParams(query)}`;
  return {
    server,
    owner,
    site,
    route,
    async send(reports, devices) {
      for (const batch of inBatches(reports, MAX_REPORTS_PER_MESSAGE)) {
        await postReports(server, site, batch, devices);
      }
    },
    async seal() {
      await server.skip(6 * MINUTE_MS);
      await waitFor(async () => (await server.context.ingest.unsealed(site.id)).length === 0);
    },
    chart: async (query) => (await owner.get(route('telemetry', query))).points,
    reports: (from, to = from, period = 'day') => owner.get(route('reports', { period, from, to })),
    readings: (query) => owner.get(route('readings', query)),
    preview: (rule) => owner.post(route('rules/preview'), rule),
  };
}

export async function startHistorySite(t, fields, serverOptions) {
  const server = await startTestServer(t, serverOptions);
  return addHistorySite(server, await server.signIn(), fields);
}
