// An alert only ever moves this way, so of two versions the further one is the newer.
const STATES = ['active', 'acknowledged', 'cleared'];

const newer = (fetched, heard) =>
  heard && STATES.indexOf(heard.state) >= STATES.indexOf(fetched.state) ? heard : fetched;

const raisedMs = ({ raisedAt }) => Date.parse(raisedAt);

/**
 * Lays alerts heard on the live socket, a Map by id, over fetched ones, newest first. Unless the
 * fetched list is `complete`, an alert older than all of it waits for its own page.
 */
export function withLiveAlerts(fetched, heard, complete) {
  if (heard.size === 0) return fetched;
  const known = new Set(fetched.map(({ id }) => id));
  const since = complete ? -Infinity : raisedMs(fetched.at(-1));
  const added = [...heard.values()].filter(
    (alert) => !known.has(alert.id) && raisedMs(alert) >= since,
  );
  const updated = fetched.map((alert) => newer(alert, heard.get(alert.id)));
  if (added.length === 0) return updated;
  return [...added, ...updated].sort((a, b) => raisedMs(b) - raisedMs(a));
}

/**
 * The `size` alerts that follow the one with the id `before`, if that many are `known` and all have
 * cleared. Such a page can no longer change. Otherwise null.
 */
export function settledPage(known, before, size) {
  const start = known.findIndex(({ id }) => id === before) + 1;
  const page = known.slice(start, start + size);
  const isSettled =
    start > 0 && page.length === size && page.every(({ state }) => state === 'cleared');
  return isSettled ? page : null;
}
