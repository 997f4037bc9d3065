import { readingStore } from '../services/readings';
import { useOffline } from './useOffline';
import { useStore } from './useStore';

/** Whether a site's reading is under 15 s old and the app is connected. Commands need this. */
export const useIsLive = (siteId) => useStore(readingStore(siteId), ({ live }) => live);

/** `live` as above, `offline` for the app itself, and `updatedAt` in ms, or null with no reading. */
export function useFreshness(siteId) {
  const { live, updatedAt } = useStore(readingStore(siteId));
  return { live, updatedAt, offline: useOffline() };
}
