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
