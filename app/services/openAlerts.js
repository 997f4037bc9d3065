import { api } from '../api/client';
import { withMessagesMeanwhile } from './connection';
import { queryClient, untilAnswered } from './resources';

const PAGE_SIZE = 1000;

/** The open alerts, newest first, once these newer versions are taken in. */
function merged(alerts, changes) {
  const byId = new Map([...alerts, ...changes].map((alert) => [alert.id, alert]));
  return [...byId.values()]
    .filter(({ state }) => state !== 'cleared')
    .sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt));
}

async function fetchPages(signal) {
  const alerts = [];
  for (;;) {
    const params = { limit: PAGE_SIZE, before: alerts.at(-1)?.id };
    const { data: page } = await api.get('/alerts', { params, signal });
    alerts.push(...page);
    if (page.length < PAGE_SIZE) return alerts;
  }
}

export async function fetchOpenAlerts({ signal } = {}) {
  const [alerts, events] = await withMessagesMeanwhile('alert', () => fetchPages(signal));
  const changes = events.map(({ alert }) => alert);
  return merged(alerts, changes);
}

/** The open alerts of all the user's sites. Live events keep it current. */
export const openAlertsQuery = {
  queryKey: ['/alerts'],
  queryFn: fetchOpenAlerts,
  staleTime: Infinity,
  ...untilAnswered,
};

/** Shows newer versions of alerts at once, from live events or from an action's reply. */
export function applyAlerts(changes) {
  queryClient.setQueryData(openAlertsQuery.queryKey, (open) => open && merged(open, changes));
  for (const alert of changes) {
    queryClient.setQueryData([`/alerts/${alert.id}`], (known) => known && alert);
  }
}
