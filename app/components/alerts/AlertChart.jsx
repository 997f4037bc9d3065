import { clearLevel } from '@solar-monitor/domain/alertStep.js';

import { chartWindowOf, ruleOfAlert } from '../../helpers/alertStory';
import { useCurve } from '../../hooks/useCurve';
import { useNow } from '../../hooks/useNow';
import { useWideLayout } from '../../hooks/useWideLayout';
import { CurveFrame } from '../charts/CurveFrame';
import { readingSeries, severityColor, WATCHED } from '../charts/series';
import { TimeChart } from '../charts/TimeChart';

const TICK_MS = 10_000;

function annotations(alert, chartEnd) {
  const rule = ruleOfAlert(alert);
  const color = severityColor(alert.severity);
  const raisedAt = Date.parse(alert.raisedAt);
  const endedAt = alert.clearedAt ? Date.parse(alert.clearedAt) : chartEnd;
  return {
    spans: [{ from: raisedAt, to: endedAt, color }],
    thresholds: rule ? [{ value: rule.value, clearsAt: clearLevel(rule), color }] : [],
    marks: rule ? [{ ts: raisedAt, value: alert.value, color }] : [],
  };
}

/** The device's reading before, during and after an alert that has a `metric`. */
export function AlertChart({ alert, timezone }) {
  const { siteId, metric, deviceId } = alert;
  const span = chartWindowOf(alert, useNow(TICK_MS));
  const curve = useCurve(siteId, { metric, deviceId, span });
  const height = useWideLayout() ? 300 : 200;
  return (
    <CurveFrame curve={curve} height={height} emptyText="No readings are stored for this time.">
      {({ from, to, points }) => (
        <TimeChart
          title={`${alert.deviceName} around the alert`}
          series={readingSeries(metric)}
          quantity={WATCHED[metric].quantity}
          {...{ from, to, points, timezone, height }}
          {...annotations(alert, to)}
        />
      )}
    </CurveFrame>
  );
}
