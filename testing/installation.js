import { createHash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../domain/timing.js';
import { listDevices } from '../server/devices/devices.js';
import { sortRecords } from '../server/history/blocks.js';
import { scanReadings } from '../server/history/scan.js';
import { postReports } from './sockets.js';
import { documentForm, download, formOf, pdfBytes, PNG_BYTES } from './uploads.js';
import { iso } from './watchedSite.js';

const STEP_MS = 5 * MINUTE_MS;
const DAY_STEPS = DAY_MS / STEP_MS;

const digest = (data) => createHash('sha256').update(data).digest('hex').slice(0, 16);

const pick = (rows, ...keys) => rows.map((row) => keys.map((key) => String(row[key])).join(' | '));

function simulatedReport(ts, step) {
  const wave = Math.sin((2 * Math.PI * step) / DAY_STEPS);
  return {
    ts: iso(ts),
    points: [
      { serial: 'B1', socPct: Math.round(55 + 40 * wave), tempC: 25, batteryKw: wave },
      { serial: 'I1', pvKw: Math.max(0, 4 * wave), loadKw: 1, gridKw: 0 },
    ],
  };
}

/** The times of a site's battery readings of the last week, sealed or not. */
export async function storedTimes({ db, clock, ingest }, siteId) {
  const tail = sortRecords(await ingest.unsealed(siteId));
  const site = await db.selectFrom('sites').selectAll().where('id', '=', siteId).executeTakeFirst();
  const batteries = (await listDevices(db, siteId)).filter(({ kind }) => kind === 'battery');
  const [from, to] = [clock.now() - 7 * DAY_MS, clock.now() + DAY_MS];
  const times = [];
  for await (const rows of scanReadings({ db, site, tail }, batteries, 'socPct', from, to)) {
    times.push(...rows.block.times.subarray(rows.first, rows.end));
  }
  return times;
}

/**
 * Fills a server with simulated data: members, two days of sealed history, alerts, a document,
 * feedback, and readings that are only in the journal until the server stops in good order.
 */
export async function fillInstallation(server, { documentBytes = 1000 } = {}) {
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  await server.addMember(site, 'viewer');
  const first = server.clock.now() - 2 * DAY_MS;
  for (let from = 0; from < 2 * DAY_STEPS; from += DAY_STEPS / 3) {
    const steps = Array.from({ length: DAY_STEPS / 3 }, (_, index) => from + index);
    const reports = steps.map((step) => simulatedReport(first + step * STEP_MS, step));
    await postReports(server, site, reports);
  }
  await owner.post('/documents', documentForm({ file: pdfBytes(documentBytes), siteId: site.id }));
  await owner.post('/feedback', formOf({ body: 'Simulated feedback', screenshot: PNG_BYTES }));
  await server.restart();
  for (const socPct of [40, 30, 25, 18, 17]) {
    await postReports(server, site, [{ points: [{ serial: 'B1', socPct }] }]);
  }
  return site;
}

/** What the owner finds in a filled installation, in a form that later releases can repeat. */
export async function describeInstallation(server) {
  const owner = await server.signIn();
  const sites = await owner.get('/sites');
  const get = (route) => owner.get(`/sites/${sites[0].id}/${route}`);
  const times = await storedTimes(server.context, sites[0].id);
  const [from, to] = [times[0], times.at(-1)].map((ts) => iso(ts).slice(0, 10));
  const documents = await owner.get(`/documents?siteId=${sites[0].id}`);
  return {
    owner: owner.user.id,
    sites: pick(sites, 'id', 'name', 'timezone', 'role'),
    latestSocPct: sites[0].latest.socPct,
    members: pick(await get('members'), 'email', 'role'),
    devices: pick(await get('devices'), 'id', 'name', 'serial'),
    rules: pick(await get('rules'), 'id', 'metric', 'comparator', 'value'),
    alerts: pick(await get('alerts?state=all'), 'id', 'state', 'raisedAt', 'clearedAt'),
    readings: { count: times.length, times: digest(times.join()) },
    days: pick(await get(`reports?from=${from}&to=${to}`), 'pvKwh', 'loadKwh'),
    documents: pick(documents, 'id', 'title'),
    file: digest((await download(server, owner, documents[0].fileUrl)).bytes),
    feedback: pick(await owner.get('/feedback'), 'id', 'body'),
  };
}
