import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, REPORT_INTERVAL_MS } from '@solar-monitor/domain/timing.js';

import { serverNow } from '../services/serverClock';
import { useNow } from './useNow';
import { useResource } from './useResource';

const REFRESH_MS = MINUTE_MS / 2;
const OUTDATED_AFTER_MS = 3 * REFRESH_MS;

/**
 * The resource of a site's `reports` or `telemetry` over a span that ends at `endsAt` (ms). While
 * that span is still running and on screen, it is fetched again every half minute, or with
 * every report for as long as `isImminent(data)` says that its first values are about to come.
 * - `fetchedAt` is when the data came, on the server's clock.
 * - `outdated` says that it is an old copy from before the span ended, and so must be dated.
 */
export function useHistory(path, params, endsAt, isImminent) {
  const now = useNow(REFRESH_MS);
  const fetchTime = (updatedAt) => updatedAt + serverNow() - Date.now();
  const resource = useResource(path, params, {
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      fetchTime(state.dataUpdatedAt) < endsAt &&
      (isImminent?.(state.data) ? REPORT_INTERVAL_MS : REFRESH_MS),
  });
  const fetchedAt = fetchTime(resource.dataUpdatedAt);
  const outdated =
    resource.data !== undefined && fetchedAt < endsAt && now - fetchedAt > OUTDATED_AFTER_MS;
  return { ...resource, now, fetchedAt, outdated };
}
