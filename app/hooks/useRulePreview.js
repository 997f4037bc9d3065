import { floorTo } from '@solar-monitor/domain/localTime.js';
import { DAY_MS, MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { api } from '../api/client';
import { spanParams } from '../helpers/siteCalendar';
import { useCurve } from './useCurve';
import { useNow } from './useNow';
import { useOffline } from './useOffline';

export const PREVIEW_DAYS = 7;

const PAUSE_BETWEEN_PREVIEWS_MS = 120;

function useLastWeek() {
  const to = floorTo(useNow(MINUTE_MS), MINUTE_MS) + 2 * MINUTE_MS;
  return { from: to - PREVIEW_DAYS * DAY_MS, to };
}

/**
 * How a rule would have fared over the last week: the `curve` that it watches, and its `outcome`,
 * `{ count, episodes }`. While a slider moves, one preview is fetched at a time, always for the
 * newest value, and the last outcome stays on show with `isCurrent` false.
 */
export function useRulePreview(siteId, { metric, comparator, value, deviceKind, forSeconds }) {
  const span = useLastWeek();
  const curve = useCurve(siteId, { metric, deviceKind, span });

  const wanted = JSON.stringify({ metric, comparator, value, deviceKind, forSeconds });
  const [asked, setAsked] = useState(wanted);
  const path = `/sites/${siteId}/rules/preview`;
  const body = { ...JSON.parse(asked), ...spanParams(span) };
  const outcome = useQuery({
    queryKey: [path, body],
    queryFn: async ({ signal }) => (await api.post(path, body, { signal })).data,
    enabled: !useOffline(),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { offline: false },
  });

  // The pause must not start over with each move, or a steady drag would never be previewed.
  const newest = useRef(wanted);
  useEffect(() => {
    newest.current = wanted;
  });
  const mayAsk = wanted !== asked && !outcome.isFetching;
  useEffect(() => {
    if (!mayAsk) return undefined;
    const timer = setTimeout(() => setAsked(newest.current), PAUSE_BETWEEN_PREVIEWS_MS);
    return () => clearTimeout(timer);
  }, [mayAsk, asked]);

  return { curve, outcome, isCurrent: wanted === asked && !outcome.isPlaceholderData };
}
