import { MAX_REPORTS_PER_MESSAGE } from '../../domain/limits.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { postReports } from '../../testing/sockets.js';
import { iso } from '../../testing/watchedSite.js';
import { startAppServer } from './app.js';

const STEP_MS = 5 * MINUTE_MS;

/** How low the battery got each night, the latest first. */
const NIGHTLY_LOWS = [17, 26, 18, 34, 28, 15, 40, 45];

// The latest low was a quarter of an hour ago, so the battery is still under 20%.
function pointsAt(ageMs) {
  const days = (ageMs - HOUR_MS / 4) / DAY_MS;
  const fullness = Math.sin(Math.PI * days) ** 2;
  const low = NIGHTLY_LOWS[Math.abs(Math.round(days))];
  const pvKw = Math.max(0, -4 * Math.sin(2 * Math.PI * days));
  const loadKw = 1.2 + 0.4 * Math.sin(days * 40);
  return [
    { serial: 'B1', socPct: low + (95 - low) * fullness, tempC: 24 + 14 * fullness },
    { serial: 'I1', pvKw, loadKw, gridKw: (loadKw - pvKw) / 3 },
  ];
}

/**
 * The app's server with Ridge Farm: a week of readings in which the charge fell below 20% three
 * times, the last of them still open. `skips(ageMs)` leaves readings out.
 */
export async function siteWithHistory(t, { skips = () => false } = {}) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, {
    name: 'Ridge Farm',
    timezone: 'Australia/Adelaide',
    tariffPerKwh: 0.32,
    currency: 'AUD',
  });

  const now = server.clock.now();
  const reports = [];
  for (let age = 7 * DAY_MS; age > 0; age -= STEP_MS) {
    if (!skips(age)) reports.push({ ts: iso(now - age), points: pointsAt(age) });
  }
  while (reports.length > 0) {
    await postReports(server, site, reports.splice(0, MAX_REPORTS_PER_MESSAGE));
  }

  /** Sends a live report with this charge. */
  const report = (socPct) =>
    postReports(server, site, [
      { points: pointsAt(0).map((point) => ('socPct' in point ? { ...point, socPct } : point)) },
    ]);
  await report(18);
  return { server, owner, site, report };
}
