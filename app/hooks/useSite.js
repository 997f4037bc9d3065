import { useCallback } from 'react';
import { useQuery } from '@tanstack/react-query';
import { sitesQuery } from '../services/sites';

/** The resource of all the user's sites. */
export const useSites = () => useQuery(sitesQuery);

/**
 * One site, without `latest` (see `useReading`). The navigator shows a screen that has a `siteId`
 * only while that site is known, so such a screen always gets one.
 */
export function useSite(siteId) {
  const select = useCallback((sites) => sites.find(({ id }) => id === siteId), [siteId]);
  return useQuery({ ...sitesQuery, select }).data;
}
