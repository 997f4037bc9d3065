import moment from 'moment';
import { metricNoun } from '../../domain/alertText.js';
import { LIVE_WINDOW_MS, MINUTE_MS, SILENCE_MS } from '../../domain/timing.js';

// The alerts that the server raises about the monitoring itself.

const OFFLINE = 'offline';
const CLOCK = 'clock';
const SILENCE = `${SILENCE_MS / MINUTE_MS} minutes`;

// Lateness must shrink by this much within LIVE_WINDOW_MS to count as catching up.
const CATCHING_UP_MS = MINUTE_MS / 2;

function raiseOnce(site, fields, now) {
  if (!site.alerts.get(fields.cause)) site.alerts.raise(fields, { ts: now, now, live: true });
}

/** Starts the silence timers afresh. Time in which the server could not listen proves nothing. */
export function restartWatch(site, now) {
  site.watchedSince = now;
  site.lateRun = null;
  for (const sensor of site.watchedSensors) sensor.unknownSince = null;
}

export function checkGatewayOffline(site, now) {
  if (!site.lastLiveAt) return;
  if (now - Math.max(site.lastLiveAt, site.watchedSince) < SILENCE_MS) return;
  const summary = `The gateway has sent no live reading for ${SILENCE}, so nothing is being watched`;
  raiseOnce(site, { cause: OFFLINE, code: 'GATEWAY_OFFLINE', severity: 'critical', summary }, now);
}

export function raiseClockWarning(site, ts, now) {
  const error = moment.duration(ts - now).humanize();
  const summary = `The gateway's clock is ${error} ${ts > now ? 'ahead' : 'behind'}`;
  raiseOnce(site, { cause: CLOCK, code: 'GATEWAY_CLOCK', severity: 'warning', summary }, now);
}

/** A slow clock looks like backlog, except that it comes one report at a time and never gains. */
export function noteLateLoneReport(site, ts, now) {
  const lagMs = now - ts;
  const run = site.lateRun;
  if (!run || now - run.lastAt >= SILENCE_MS || lagMs < run.lagMs - CATCHING_UP_MS) {
    site.lateRun = { since: now, lastAt: now, lagMs };
    return;
  }
  run.lastAt = now;
  if (now - run.since >= LIVE_WINDOW_MS) raiseClockWarning(site, ts, now);
}

function checkSensorSilent(site, sensor, ts, now) {
  if (sensor.valueTs >= ts) {
    sensor.unknownSince = null;
    if (site.alerts.size > 0) site.alerts.clearIfOpen(sensor.silentCause, now);
    return;
  }
  sensor.unknownSince ??= now;
  if (now - sensor.unknownSince < SILENCE_MS) return;
  const { device, metric, silentCause: cause } = sensor;
  const summary = `${device.name} has reported no ${metricNoun(metric)} for ${SILENCE}`;
  const about = { cause, deviceId: device.id, metric, summary };
  raiseOnce(site, { ...about, code: 'SENSOR_SILENT', severity: 'warning' }, now);
}

/** Call after the report's readings are judged, and before `site.lastLiveAt` moves on. */
export function noteLiveReport(site, { ts, now, ownTime }) {
  if (now - site.lastLiveAt >= SILENCE_MS) restartWatch(site, now);
  site.lateRun = null;
  for (const sensor of site.watchedSensors) checkSensorSilent(site, sensor, ts, now);
  if (site.alerts.size === 0) return;
  site.alerts.clearIfOpen(OFFLINE, now);
  if (ownTime) site.alerts.clearIfOpen(CLOCK, now);
  site.alerts.releaseHeld(now, true);
}
