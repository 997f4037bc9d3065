import { api } from '../api/client';
import { createStore } from '../helpers/store';
import { connection } from './connection';
import { restoreReadings } from './readings';
import { queryClient, untilAnswered } from './resources';

/** The value of `connection` under which the sites were last fetched. */
export const sitesFetchedDuring = createStore(null);

/** The user's sites. Their readings go to the reading stores, which know whether they are live. */
export const sitesQuery = {
  queryKey: ['/sites'],
  staleTime: Infinity,
  ...untilAnswered,
  async queryFn({ signal }) {
    const during = connection.get();
    const { data } = await api.get('/sites', { signal });
    restoreReadings(data.flatMap(({ latest }) => latest ?? []));
    sitesFetchedDuring.set(during);
    return data.map(({ latest, ...site }) => site);
  },
};

/** Applies a Map of site id to status, and leaves the other sites' objects as they are. */
export function applyStatuses(statuses) {
  queryClient.setQueryData(sitesQuery.queryKey, (sites) =>
    sites?.map((site) =>
      statuses.has(site.id) ? { ...site, status: statuses.get(site.id) } : site,
    ),
  );
}
