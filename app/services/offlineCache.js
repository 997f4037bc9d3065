import { AppState } from 'react-native';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';
import { newestReadings, restoreReadings } from './readings';
import { queryClient } from './resources';
import { storedValue } from './storage';

/** For each of the four stored values. Android cannot read back one of more than 2 MB. */
export const MAX_STORED_CHARS = 900_000;

const SAVE_DELAY_MS = SECOND_MS;
const SAVE_READINGS_EVERY_MS = 30 * SECOND_MS;
const MAX_UNUSED_QUERIES = 200;

// These grow with the fleet, so each has its own room and nothing can crowd it out.
const FLEET_LISTS = new Map([
  ['/sites', storedValue('sites.v1')],
  ['/alerts', storedValue('alerts.v1')],
]);
const storedQueries = storedValue('queries.v1');
const storedReadings = storedValue('readings.v1');

const savedLists = new WeakSet();

/** A JSON array of as many of the items as fit, the first ones first. */
function packed(items) {
  const all = JSON.stringify(items);
  if (all.length <= MAX_STORED_CHARS) return all;
  let room = MAX_STORED_CHARS - 1;
  const parts = [];
  for (const item of items) {
    const json = JSON.stringify(item);
    if (json.length >= room) continue;
    room -= json.length + 1;
    parts.push(json);
  }
  return `[${parts}]`;
}

function saveFleetLists() {
  for (const [path, stored] of FLEET_LISTS) {
    const list = queryClient.getQueryData([path]);
    if (!list || savedLists.has(list)) continue;
    savedLists.add(list);
    stored.writeText(packed(list));
  }
}

const isFleetList = ({ queryKey }) => queryKey.length === 1 && FLEET_LISTS.has(queryKey[0]);
const isUser = ({ queryKey }) => queryKey[0] === '/me';
const byWorth = (a, b) => isUser(b) - isUser(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function saveQueries() {
  const cache = queryClient.getQueryCache();
  const queries = cache.findAll({ predicate: (query) => !isFleetList(query) }).sort(byWorth);
  const unused = queries.filter((query) => query.getObserversCount() === 0);
  unused.slice(MAX_UNUSED_QUERIES).forEach((query) => cache.remove(query));
  const entries = queries
    .filter(({ state, meta }) => state.data !== undefined && meta?.offline !== false)
    .map(({ queryKey, state }) => ({ queryKey, data: state.data, at: state.dataUpdatedAt }));
  storedQueries.writeText(packed(entries));
}

/** Devices are most of a reading, and are of no use offline without that site's device list. */
function packedReadings() {
  const queries = queryClient.getQueryCache().getAll();
  const cachedPaths = new Set(queries.map(({ queryKey }) => queryKey[0]));
  const readings = newestReadings().map((reading) =>
    cachedPaths.has(`/sites/${reading.siteId}/devices`) ? reading : { ...reading, devices: [] },
  );
  return packed(readings);
}

async function restoreQueries() {
  for (const { queryKey, data, at } of (await storedQueries.read()) ?? []) {
    queryClient.setQueryData(queryKey, data, { updatedAt: at });
  }
  for (const [path, stored] of FLEET_LISTS) {
    const list = await stored.read();
    if (Array.isArray(list) && list.every((item) => item.id))
      queryClient.setQueryData([path], list);
  }
}

export async function restoreOfflineCache() {
  try {
    await restoreQueries();
    restoreReadings((await storedReadings.read()) ?? []);
  } catch {
    // A damaged cache must not keep the app from starting.
    queryClient.clear();
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
}

export const wipeOfflineCache = () =>
  Promise.all(
    [...FLEET_LISTS.values(), storedQueries, storedReadings].map((stored) => stored.remove()),
  );

/** Saves soon after each fetch, and on leaving the front, where the app may be ended unawares. */
export function startOfflineCache() {
  let saveTimer = null;
  let writeTimer;

  function saveAll() {
    clearTimeout(saveTimer);
    saveTimer = null;
    saveFleetLists();
    saveQueries();
    clearTimeout(writeTimer);
    storedReadings.writeText(packedReadings());
  }

  // In two tasks, since for a fleet the two steps together would make a scroll stutter.
  function saveReadings() {
    const text = packedReadings();
    writeTimer = setTimeout(() => storedReadings.writeText(text));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === 'success' && !action.manual) {
      saveTimer ??= setTimeout(saveAll, SAVE_DELAY_MS);
    }
  });
  const readingsTimer = setInterval(saveReadings, SAVE_READINGS_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => state !== 'active' && saveAll());

  return () => {
    unsubscribe();
    appState.remove();
    clearTimeout(saveTimer);
    clearTimeout(writeTimer);
    clearInterval(readingsTimer);
  };
}
