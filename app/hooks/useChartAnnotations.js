import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../api/client';
import { spanParams } from '../helpers/siteCalendar';
import { useResource } from './useResource';
import { useRules } from './useRules';

const PAGE_SIZE = 1000;

const asMark = ({ raisedAt, metric, value, severity, deviceId }) => ({
  ts: Date.parse(raisedAt),
  metric,
  value,
  severity,
  deviceId,
});

/** Every rule alert of a span, cut down to what a mark needs, since a year can hold thousands. */
async function fetchMarks({ queryKey: [path, { marksIn }], signal }) {
  const marks = [];
  const params = { state: 'all', since: marksIn.from, limit: PAGE_SIZE };
  for (let before = marksIn.to; before;) {
    const { data: page } = await api.get(path, { params: { ...params, before }, signal });
    marks.push(...page.filter(({ source }) => source === 'rule').map(asMark));
    before = page[PAGE_SIZE - 1]?.id;
  }
  return marks;
}

// The site's charge and temperature are the batteries', so an inverter's heat has no place there.
const concernsBatteries = (metric, kind) =>
  metric === 'socPct' || (kind ?? 'battery') === 'battery';

/** The enabled `rules` and the raised `alerts` to draw on a site's chart of one metric. */
export function useChartAnnotations(siteId, metric, span) {
  const alerts = useQuery({
    queryKey: [`/sites/${siteId}/alerts`, { marksIn: spanParams(span) }],
    queryFn: fetchMarks,
    subscribed: useIsFocused(),
  }).data;
  const devices = useResource(`/sites/${siteId}/devices`).data;
  const rules = useRules(siteId).data;

  return useMemo(() => {
    const kindOf = ({ deviceId }) => devices?.find(({ id }) => id === deviceId)?.kind;
    const belongs = (item, kind) => item.metric === metric && concernsBatteries(metric, kind);
    return {
      rules: rules?.filter((rule) => rule.enabled && belongs(rule, rule.deviceKind)) ?? [],
      alerts: alerts?.filter((alert) => belongs(alert, kindOf(alert))) ?? [],
    };
  }, [metric, alerts, devices, rules]);
}
