import { MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { keepPreviousData } from '@tanstack/react-query';

import { spanParams } from '../helpers/siteCalendar';
import { useOffline } from './useOffline';
import { useResource } from './useResource';

const inMilliseconds = (curve) => ({
  ...curve,
  from: Date.parse(curve.from),
  to: Date.parse(curve.to),
  hasReadings: curve.points.some(({ mean }) => mean !== null),
});

/**
 * The resource of one metric's `{ from, to, points, hasReadings }` over a span, for a `deviceId`
 * or for the devices that a rule with that `deviceKind` watches. As the span moves on, the last
 * curve stays on show until the next has come.
 */
export function useCurve(siteId, { span, ...watched }) {
  return useResource(
    `/sites/${siteId}/readings`,
    { ...watched, ...spanParams(span) },
    {
      enabled: !useOffline(),
      select: inMilliseconds,
      placeholderData: keepPreviousData,
      // Passed spans are never asked for again, and must not crowd reports out of the cache.
      gcTime: 5 * MINUTE_MS,
    },
  );
}
