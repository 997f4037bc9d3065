import { AppState } from 'react-native';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';
import { newestReadings, restoreReadings } from './readings';
import { queryClient } from './resources';
import { storedValue } from './storage';

/** For each of the two stored values. Android cannot read back one of more than 2 MB. */
export const MAX_STORED_CHARS = 900_000;

const SAVE_DELAY_MS = SECOND_MS;
const SAVE_READINGS_EVERY_MS = 30 * SECOND_MS;
const MAX_UNUSED_QUERIES = 200;
const ESSENTIAL_PATHS = ['/me', '/sites', '/alerts'];

const storedQueries = storedValue('queries.v1');
const storedReadings = storedValue('readings.v1');

/** A JSON array of as many of the items as fit, the first ones first. */
function packed(items) {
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

const isEssential = ({ queryKey }) => ESSENTIAL_PATHS.includes(queryKey[0]);

const byWorth = (a, b) =>
  isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function saveQueries() {
  const cache = queryClient.getQueryCache();
  const queries = cache.getAll().sort(byWorth);
  const unused = queries.filter((query) => query.getObserversCount() === 0);
  unused.slice(MAX_UNUSED_QUERIES).forEach((query) => cache.remove(query));
  const entries = queries
    .filter(({ state, meta }) => state.data !== undefined && meta?.offline !== false)
    .map(({ queryKey, state }) => ({ queryKey, data: state.data, at: state.dataUpdatedAt }));
  storedQueries.writeText(packed(entries));
}

const saveReadings = () => storedReadings.writeText(packed(newestReadings()));

export async function restoreOfflineCache() {
  const [queries, readings] = await Promise.all([storedQueries.read(), storedReadings.read()]);
  try {
    for (const { queryKey, data, at } of queries ?? []) {
      queryClient.setQueryData(queryKey, data, { updatedAt: at });
    }
    restoreReadings(readings ?? []);
  } catch {
    // A damaged cache must not keep the app from starting.
    queryClient.clear();
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
}

export const wipeOfflineCache = () =>
  Promise.all([storedQueries.remove(), storedReadings.remove()]);

/** Saves soon after each fetch, and on leaving the front, where the app may be ended unawares. */
export function startOfflineCache() {
  let saveTimer = null;

  function saveAll() {
    clearTimeout(saveTimer);
    saveTimer = null;
    saveQueries();
    saveReadings();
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
    clearInterval(readingsTimer);
  };
}
