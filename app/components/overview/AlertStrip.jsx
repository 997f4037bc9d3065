import { countText } from '../../helpers/formatNumber';
import { whenText } from '../../helpers/formatTime';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { Banner } from '../Banner';

const MOST_SHOWN = 2;

const urgency = ({ severity, state }) =>
  (severity === 'critical' ? 2 : 0) + (state === 'active' ? 1 : 0);

/** The site's most urgent open alerts, and a way to the rest. */
export function AlertStrip({ site, onOpen, onShowAll }) {
  const alerts = [...useOpenAlerts(site.id)].sort((a, b) => urgency(b) - urgency(a));
  const shown = alerts.slice(0, alerts.length > MOST_SHOWN ? MOST_SHOWN - 1 : MOST_SHOWN);
  const rest = alerts.slice(shown.length);
  return (
    <>
      {shown.map((alert) => {
        // The summary holds the value at the crossing, so it carries that time.
        const raised = `Raised ${whenText(alert.raisedAt, site.timezone)}`;
        const detail = alert.state === 'acknowledged' ? `${raised} · acknowledged` : raised;
        return (
          <Banner
            key={alert.id}
            tone={alert.severity}
            message={alert.summary}
            detail={detail}
            aria-label={`${alert.severity} alert: ${alert.summary}. ${detail}`}
            onPress={() => onOpen(alert)}
          />
        );
      })}
      {rest.length > 0 && (
        <Banner
          tone={rest[0].severity}
          message={countText(rest.length, 'more open alert')}
          onPress={onShowAll}
        />
      )}
    </>
  );
}
