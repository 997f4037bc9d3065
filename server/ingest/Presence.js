import { FIELDS } from '../../domain/readings.js';
import { isoTime } from '../http/isoTime.js';
import { isOnline } from './Site.js';
import { telemetryOf } from './telemetry.js';

const UNKNOWN_VALUES = Object.fromEntries(FIELDS.map((field) => [field, null]));

const sightingOfSite = (site) => ({ lastSeen: site.lastLiveAt || null, latest: telemetryOf(site) });

const sightingOfDevice = (device) =>
  device.lastLiveAt && {
    lastSeen: device.lastLiveAt,
    ts: isoTime(device.latestTs),
    values: device.knownValues(),
  };

/** When each site and device was last heard, and what it said, whichever server judges it. */
export class Presence {
  /** The sites that this server judges, by id. */
  local = new Map();
  #remote = new Map();

  constructor(clock) {
    this.clock = clock;
  }

  /** Keeps the last word of a site that another server judges from now on. */
  remember(site) {
    const devices = new Map(site.devices.map((device) => [device.id, sightingOfDevice(device)]));
    if (this.#remote.get(site.id)?.lastSeen > site.lastLiveAt) return;
    this.#remote.set(site.id, { ...sightingOfSite(site), devices });
  }

  hear(latest) {
    if (this.local.has(latest.siteId)) return;
    const lastSeen = Date.parse(latest.receivedAt);
    const devices = this.#remote.get(latest.siteId)?.devices ?? new Map();
    for (const { id, ...values } of latest.devices)
      devices.set(id, { lastSeen, ts: latest.ts, values });
    this.#remote.set(latest.siteId, { lastSeen, latest, devices });
  }

  ofSite(siteId) {
    const site = this.local.get(siteId);
    const { lastSeen = null, latest = null } =
      (site ? sightingOfSite(site) : this.#remote.get(siteId)) ?? {};
    return { online: isOnline(lastSeen, this.clock.now()), lastSeen, latest };
  }

  ofDevice(siteId, deviceId) {
    const device = this.local.get(siteId)?.devices.find(({ id }) => id === deviceId);
    const seen = device
      ? sightingOfDevice(device)
      : this.#remote.get(siteId)?.devices.get(deviceId);
    if (!seen) return { online: false, lastSeen: null, latest: null };
    const { lastSeen, ts, values } = seen;
    const latest = { ts, ...UNKNOWN_VALUES, ...values };
    return { online: isOnline(lastSeen, this.clock.now()), lastSeen, latest };
  }
}
