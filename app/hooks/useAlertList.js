import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';

import { api } from '../api/client';
import { settledPage, withLiveAlerts } from '../helpers/alertHistory';
import { openAlertsQuery } from '../services/openAlerts';
import { queryClient } from '../services/resources';
import { useLiveMessages } from './useLiveMessages';
import { useOpenAlerts } from './useOpenAlerts';

export const PAGE_SIZE = 100;

// Not keyed by the bare path, or every alert event would fetch every page again.
const historyKey = (siteId) => [`/sites/${siteId}/alerts?state=all`];

const firstPageOnly = (data) =>
  data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };

function useActiveAlerts(siteId) {
  const resource = useQuery(openAlertsQuery);
  const alerts = useOpenAlerts(siteId);
  return { ...resource, data: resource.data && alerts };
}

function useAlertHistory(siteId, enabled) {
  const [heard, setHeard] = useState(new Map());
  const pastChanged = useRef(false);
  const history = useInfiniteQuery({
    queryKey: historyKey(siteId),
    async queryFn({ queryKey, pageParam: before, signal }) {
      // A refresh, as on reconnecting, goes through every page that was read.
      const known = queryClient.getQueryData(queryKey)?.pages.flat() ?? [];
      const settled = !pastChanged.current && settledPage(known, before, PAGE_SIZE);
      if (settled) return settled;
      const params = { state: 'all', limit: PAGE_SIZE, before };
      return (await api.get(`/sites/${siteId}/alerts`, { params, signal })).data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => (page.length < PAGE_SIZE ? null : page.at(-1).id),
    staleTime: 0,
    enabled,
  });

  useLiveMessages('alert', ({ alert }) => {
    if (enabled && alert.siteId === siteId) setHeard((all) => new Map(all).set(alert.id, alert));
  });
  useLiveMessages('changed', async (change) => {
    if (!enabled || change.siteId !== siteId || change.what !== 'alerts') return;
    // A gateway's backlog can add alerts anywhere in the past.
    pastChanged.current = true;
    await history.refetch();
    pastChanged.current = queryClient.isFetching({ queryKey: historyKey(siteId) }) > 0;
  });

  // The next visit starts from the top, and refreshes one page instead of all that were read.
  useEffect(() => {
    if (!enabled) return undefined;
    return () => {
      queryClient.setQueryData(historyKey(siteId), firstPageOnly);
      setHeard(new Map());
    };
  }, [siteId, enabled]);

  const { data, hasNextPage } = history;
  const alerts = useMemo(
    () => data && withLiveAlerts(data.pages.flat(), heard, !hasNextPage),
    [data, heard, hasNextPage],
  );
  return { ...history, data: alerts };
}

/**
 * The resource of a site's alerts, newest first and kept live. `filter` is 'active', for those that
 * have not cleared, or 'all', which comes in pages: see TanStack's `hasNextPage` and `fetchNextPage`.
 */
export function useAlertList(siteId, filter) {
  const active = useActiveAlerts(siteId);
  const history = useAlertHistory(siteId, filter === 'all');
  return filter === 'all' ? history : active;
}
