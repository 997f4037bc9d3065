import { readingStore } from '../services/readings';
import { useStore } from './useStore';

/** A site's newest telemetry message, or null. It may be old: ask `useFreshness` before showing it. */
export const useReading = (siteId) => useStore(readingStore(siteId), ({ reading }) => reading);
