import { timeToGo } from '../../domain/timeToGo.js';
import { LIVE_WINDOW_MS } from '../../domain/timing.js';
import { listRules } from '../alerts/rules.js';
import { listDevices } from '../devices/devices.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError, notFound } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { JSON_TYPE, listOf } from '../http/shapes.js';
import { sortRecords } from './blocks.js';
import { readChart } from './charts.js';
import { readCurve } from './curve.js';
import { DamagedHistoryError } from './envelope.js';
import { devicesWatchedBy, previewRule } from './preview.js';
import { startRecutting } from './recutting.js';
import { readReports } from './reports.js';
import {
  chartQuery,
  chartRange,
  curveQuery,
  previewBody,
  reportQuery,
  reportRange,
  timeRange,
} from './requests.js';
import { CHART, CURVE, PREVIEW, REPORT, TIME_TO_GO } from './shapes.js';
import { readChargeTrend } from './trend.js';
import { startUpkeep } from './upkeep.js';

const route = describeRoutes('History');

// A retired device may be asked for by its id, since its alerts stay in the list.
function curveDevices({ deviceId, ...rule }, site) {
  if (!deviceId) return devicesWatchedBy(rule, site);
  const named = site.devices.filter(({ id }) => id === deviceId);
  if (named.length === 0) throw notFound('device');
  return named;
}

export async function historyRoutes(app, context) {
  const { db, clock, log, ingest } = context;
  const recutLater = startRecutting(context);
  startUpkeep(context);

  /** Calls `read` with a history source: the site with its devices, and its unsealed tail. */
  async function withHistory(siteRow, read) {
    // The tail comes first: a record that is sealed meanwhile is then seen twice, and not missed.
    const tail = sortRecords(await ingest.unsealed(siteRow.id));
    const site = { ...siteRow, devices: await listDevices(db, siteRow.id) };
    try {
      return await read({ db, site, tail, onMisfits: (days) => recutLater(site, days) });
    } catch (error) {
      if (!(error instanceof DamagedHistoryError)) throw error;
      log.error(`Site ${site.id}: ${error.message}`);
      throw new HttpError(500, error.message);
    }
  }

  app.get(
    '/sites/:id/telemetry',
    route('viewer', "Chart a site's power, charge and temperature", {
      querystring: chartQuery,
      replies: { 200: CHART },
    }),
    async ({ site, query }, reply) => {
      const range = chartRange(query, site.timezone, clock.now());
      const json = await withHistory(site, (source) => readChart(source, range));
      return reply.type(JSON_TYPE).send(json);
    },
  );

  app.get(
    '/sites/:id/reports',
    route('viewer', 'List energy reports by day, month or year', {
      querystring: reportQuery,
      replies: { 200: listOf(REPORT) },
    }),
    async ({ site, query }) => {
      const now = clock.now();
      const range = reportRange(query, site.timezone, now);
      return withHistory(site, (source) => readReports(source, { ...range, now }));
    },
  );

  app.post(
    '/sites/:id/rules/preview',
    route('viewer', 'Show when a rule would have alerted', {
      body: previewBody,
      replies: { 200: PREVIEW },
    }),
    async ({ site, body }) => {
      const { from, to } = timeRange(body, site.timezone, clock.now());
      // Live alerts also judge readings from a clock that runs a little fast.
      const last = body.to ? to : to + LIVE_WINDOW_MS;
      const preview = await withHistory(site, (source) =>
        previewRule(source, body, from, last + 1),
      );
      return { ...preview, from: isoTime(from), to: isoTime(to) };
    },
  );

  app.get(
    '/sites/:id/readings',
    route('viewer', 'Chart the readings that a rule watches', {
      querystring: curveQuery,
      replies: { 200: CURVE },
    }),
    async ({ site, query }, reply) => {
      const range = timeRange(query, site.timezone, clock.now());
      const json = await withHistory(site, (source) =>
        readCurve(source, curveDevices(query, source.site), { ...query, ...range }),
      );
      return reply.type(JSON_TYPE).send(json);
    },
  );

  app.get(
    '/sites/:id/time-to-go',
    route('viewer', 'Estimate the time until the battery is full or low', {
      replies: { 200: TIME_TO_GO },
    }),
    async ({ site }) => {
      const { online, latest } = ingest.presence(site.id);
      if (!online || latest?.socPct == null || latest.partialFields.includes('socPct')) {
        return { timeToGo: null };
      }
      const until = Date.parse(latest.ts);
      const samples = await withHistory(site, (source) => readChargeTrend(source, until));
      const rules = await listRules(db, site.id);
      return { timeToGo: timeToGo({ samples, batteryKw: latest.batteryKw, rules }) };
    },
  );
}
