import { api } from '../api/client';
import { createStore } from '../helpers/store';
import { connection, withMessagesMeanwhile } from './connection';
import { restoreReadings } from './readings';
import { queryClient, untilAnswered } from './resources';

/** The value of `connection` under which the sites were last fetched. */
export const sitesFetchedDuring = createStore(null);

const withStatus = (site, statuses) =>
  statuses.has(site.id) ? { ...site, status: statuses.get(site.id) } : site;

/** The user's sites. Their readings go to the reading stores, which know whether they are live. */
export const sitesQuery = {
  queryKey: ['/sites'],
  staleTime: Infinity,
  ...untilAnswered,
  async queryFn({ signal }) {
    const during = connection.get();
    const fetchSites = () => api.get('/sites', { signal });
    const [{ data }, changes] = await withMessagesMeanwhile('status', fetchSites);
    const statuses = new Map(changes.map(({ siteId, status }) => [siteId, status]));
    restoreReadings(data.flatMap(({ latest }) => latest ?? []));
    sitesFetchedDuring.set(during);
    return data.map(({ latest, ...site }) => withStatus(site, statuses));
  },
};

/** Applies a Map of site id to status, and leaves the other sites' objects as they are. */
export function applyStatuses(statuses) {
  queryClient.setQueryData(sitesQuery.queryKey, (sites) =>
    sites?.map((site) => withStatus(site, statuses)),
  );
}
