import { api } from '../api/client';
import { restoreReadings } from './readings';
import { queryClient } from './resources';

/** The user's sites. Their readings go to the reading stores, which know whether they are live. */
export const sitesQuery = {
  queryKey: ['/sites'],
  staleTime: Infinity,
  async queryFn({ signal }) {
    const { data } = await api.get('/sites', { signal });
    restoreReadings(data.flatMap(({ latest }) => latest ?? []));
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
