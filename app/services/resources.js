import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '@solar-monitor/domain/timing.js';
import { api } from '../api/client';
import { connection } from './connection';

/** Holds what was fetched. Every query's key starts with its path, which is how it is found. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The live socket decides what is offline and when to fetch again.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      staleTime: 30 * SECOND_MS,
      gcTime: DAY_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Options for a query that alerts depend on: a failure is retried for as long as the socket lives. */
export const untilAnswered = {
  refetchIntervalInBackground: true,
  refetchInterval: ({ state }) =>
    state.status === 'error' && connection.get().state === 'live' && 5 * SECOND_MS,
};

export const resourceQuery = (path, params) => ({
  queryKey: params ? [path, params] : [path],
  queryFn: async ({ signal }) => (await api.get(path, { params, signal })).data,
});

/** Fetches these paths again, whatever their parameters: now if on screen, else when next shown. */
export async function refreshResources(paths) {
  const wanted = new Set(paths);
  const filter = { predicate: ({ queryKey }) => wanted.has(queryKey[0]) };
  // An answer already on its way may predate the change. Cancelling it would starve a busy path.
  const underWay = queryClient.getQueryCache().findAll({ ...filter, fetchStatus: 'fetching' });
  await Promise.allSettled(underWay.map((query) => query.promise));
  await queryClient.invalidateQueries(filter, { cancelRefetch: false });
}

export async function refreshEverything() {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
