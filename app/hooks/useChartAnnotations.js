import { useMemo } from 'react';

import { spanParams } from '../helpers/siteCalendar';
import { useResource } from './useResource';
import { useRules } from './useRules';

const MAX_MARKED_ALERTS = 200;

// The site's charge and temperature are the batteries', so an inverter's heat has no place there.
const concernsBatteries = (metric, kind) =>
  metric === 'socPct' || (kind ?? 'battery') === 'battery';

/**
 * The enabled `rules` and the raised `alerts` to draw on a site's chart of one metric.
 * `isPartial` says that the span holds more alerts than were fetched.
 */
export function useChartAnnotations(siteId, metric, span) {
  const { from, to } = spanParams(span);
  const page = { state: 'all', since: from, before: to, limit: MAX_MARKED_ALERTS };
  const alerts = useResource(`/sites/${siteId}/alerts`, page).data;
  const devices = useResource(`/sites/${siteId}/devices`).data;
  const rules = useRules(siteId).data;

  return useMemo(() => {
    const kindOf = ({ deviceId }) => devices?.find(({ id }) => id === deviceId)?.kind;
    const belongs = (item, kind) => item.metric === metric && concernsBatteries(metric, kind);
    return {
      rules: rules?.filter((rule) => rule.enabled && belongs(rule, rule.deviceKind)) ?? [],
      alerts: alerts?.filter((one) => one.source === 'rule' && belongs(one, kindOf(one))) ?? [],
      isPartial: alerts?.length === MAX_MARKED_ALERTS,
    };
  }, [metric, alerts, devices, rules]);
}
