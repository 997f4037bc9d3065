import { SECOND_MS, STALE_AFTER_MS } from '@solar-monitor/domain/timing.js';
import { createStore } from '../helpers/store';
import { connection, liveMessages } from './connection';
import { noteServerStamp, serverNow } from './serverClock';

// A site's readings that come closer together than this, as in a replay, are shown in batches.
const PUBLISH_EVERY_MS = 250;

const NOTHING_YET = { reading: null, updatedAt: null, live: false };

const sites = new Map();
const unpublished = new Set();
let publishTimer = null;

function siteEntry(siteId) {
  if (!sites.has(siteId)) {
    const store = createStore(NOTHING_YET);
    sites.set(siteId, { store, reading: null, updatedAt: null, devices: new Map() });
  }
  return sites.get(siteId);
}

/** A site's `{ reading, updatedAt, live }`. Each site has its own store and wakes no other's. */
export const readingStore = (siteId) => siteEntry(siteId).store;

/** The newest reading that mentions a device, which need not be the site's newest. */
export const newestReadingOf = (siteId, deviceId) => siteEntry(siteId).devices.get(deviceId);

export const newestReadings = () => [...sites.values()].flatMap(({ reading }) => reading ?? []);

/** The one test of whether something that the server received at this time may be shown as live. */
export const isLive = (receivedAtMs) =>
  receivedAtMs !== null &&
  connection.get().state === 'live' &&
  serverNow() - receivedAtMs < STALE_AFTER_MS;

function publish({ store, reading, updatedAt }) {
  const live = isLive(updatedAt);
  const shown = store.get();
  if (shown.reading !== reading || shown.live !== live) store.set({ reading, updatedAt, live });
}

function publishPending() {
  clearTimeout(publishTimer);
  publishTimer = null;
  unpublished.forEach(publish);
  unpublished.clear();
}

function record(reading, receivedAtMs) {
  const entry = siteEntry(reading.siteId);
  entry.reading = reading;
  entry.updatedAt = receivedAtMs;
  for (const { id } of reading.devices ?? []) entry.devices.set(id, reading);
  return entry;
}

/** Takes fetched or cached readings. They never replace a newer one from the socket. */
export function restoreReadings(readings) {
  for (const reading of readings) {
    const receivedAtMs = Date.parse(reading.receivedAt);
    const { updatedAt, devices } = siteEntry(reading.siteId);
    // The cache may have kept this same reading without its devices.
    const isFuller =
      receivedAtMs === updatedAt && devices.size === 0 && reading.devices?.length > 0;
    if (receivedAtMs > updatedAt || isFuller) publish(record(reading, receivedAtMs));
  }
}

function onMessage(message) {
  if (message.type !== 'telemetry') return;
  const receivedAtMs = Date.parse(message.receivedAt);
  noteServerStamp(receivedAtMs);
  const entry = record(message, receivedAtMs);
  // At its usual pace a reading is drawn in a task of its own. A fleet's, batched, would be a long one.
  if (receivedAtMs - entry.store.get().updatedAt >= PUBLISH_EVERY_MS) return publish(entry);
  unpublished.add(entry);
  publishTimer ??= setTimeout(publishPending, PUBLISH_EVERY_MS);
}

export function startReadings() {
  const publishAll = () => sites.forEach(publish);
  const ageing = setInterval(publishAll, SECOND_MS);
  const subscriptions = [liveMessages.subscribe(onMessage), connection.subscribe(publishAll)];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(ageing);
    publishPending();
    sites.clear();
  };
}
