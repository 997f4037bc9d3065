import { REPORT_INTERVAL_MS } from '../../domain/timing.js';
import { isoTime } from '../http/isoTime.js';

const HEARTBEAT_CHECK_MS = 500;

function addTo(groups, key, viewer) {
  if (!groups.has(key)) groups.set(key, new Set());
  groups.get(key).add(viewer);
}

function removeFrom(groups, key, viewer) {
  const group = groups.get(key);
  if (group?.delete(viewer) && group.size === 0) groups.delete(key);
}

/** The signed-in live sockets on this server, and which of them hears of which site. */
export class Viewers {
  all = new Set();
  #bySite = new Map();
  #byUser = new Map();

  constructor({ bus, clock, jobs }) {
    bus.on('site-message', ({ siteId, message }) => this.#tell(siteId, message));
    bus.on('telemetry', (messages) => messages.forEach((one) => this.#tell(one.siteId, one)));
    for (const change of ['memberships-changed', 'sessions-ended']) {
      bus.on(change, ({ userId }) => this.#byUser.get(userId)?.forEach((one) => one.checkAccess()));
    }

    jobs.every(HEARTBEAT_CHECK_MS, 'Sending heartbeats', () => {
      const now = clock.now();
      const heartbeat = JSON.stringify({ type: 'heartbeat', serverTime: isoTime(now) });
      for (const viewer of this.all) {
        if (now >= viewer.sessionExpiresAt) viewer.checkAccess();
        if (viewer.isReady && now - viewer.lastSentAt >= REPORT_INTERVAL_MS) viewer.send(heartbeat);
      }
    });
  }

  #tell(siteId, message) {
    const viewers = this.#bySite.get(siteId);
    if (!viewers) return;
    const text = JSON.stringify(message);
    for (const viewer of viewers) viewer.send(text);
  }

  isWatched(siteId) {
    return this.#bySite.has(siteId);
  }

  countFor(userId) {
    return this.#byUser.get(userId)?.size ?? 0;
  }

  add(viewer) {
    this.all.add(viewer);
    addTo(this.#byUser, viewer.userId, viewer);
  }

  watch(viewer, siteId) {
    addTo(this.#bySite, siteId, viewer);
  }

  remove(viewer) {
    this.all.delete(viewer);
    removeFrom(this.#byUser, viewer.userId, viewer);
    for (const siteId of viewer.siteIds) removeFrom(this.#bySite, siteId, viewer);
  }

  closeAll(close) {
    for (const viewer of this.all) viewer.close(close);
  }
}
