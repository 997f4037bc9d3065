import { api } from '../api/client';
import { liveMessages } from './connection';
import { queryClient, untilAnswered } from './resources';

const PAGE_SIZE = 1000;

/** The open alerts, newest first, once these newer versions are taken in. */
function merged(alerts, changes) {
  const byId = new Map([...alerts, ...changes].map((alert) => [alert.id, alert]));
  return [...byId.values()]
    .filter(({ state }) => state !== 'cleared')
    .sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt));
}

export async function fetchOpenAlerts({ signal } = {}) {
  const alerts = [];
  const meanwhile = [];
  const unsubscribe = liveMessages.subscribe(({ type, alert }) => {
    if (type === 'alert') meanwhile.push(alert);
  });
  try {
    for (;;) {
      const params = { limit: PAGE_SIZE, before: alerts.at(-1)?.id };
      const { data: page } = await api.get('/alerts', { params, signal });
      alerts.push(...page);
      if (page.length < PAGE_SIZE) return merged(alerts, meanwhile);
    }
  } finally {
    unsubscribe();
  }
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
