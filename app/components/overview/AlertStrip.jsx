import { headlineOf, ruleOfAlert } from '../../helpers/alertStory';
import { countText, fieldText } from '../../helpers/formatNumber';
import { whenText } from '../../helpers/formatTime';
import { useDevices } from '../../hooks/useDevices';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { Banner } from '../Banner';
import { SEVERITIES } from '../Chip';

const MOST_SHOWN = 2;

const urgency = ({ severity, state }) =>
  (severity === 'critical' ? 2 : 0) + (state === 'active' ? 1 : 0);

function wordsOf(alert, device, timezone) {
  const rule = ruleOfAlert(alert);
  const present = rule && device?.online ? device.latest?.[rule.metric] : null;
  const facts = [
    `${SEVERITIES[alert.severity].label} since ${whenText(alert.raisedAt, timezone)}`,
    present != null && `now ${fieldText(rule.metric, present)}`,
    alert.state === 'acknowledged' && 'acknowledged',
  ];
  return {
    message: headlineOf(alert),
    detail: facts.filter(Boolean).join(' · '),
  };
}

/** The site's most urgent open alerts, and a way to the rest. */
export function AlertStrip({ site, onOpen, onShowAll }) {
  const devices = useDevices(site.id).data ?? [];
  const alerts = [...useOpenAlerts(site.id)].sort((a, b) => urgency(b) - urgency(a));
  const shown = alerts.slice(0, alerts.length > MOST_SHOWN ? MOST_SHOWN - 1 : MOST_SHOWN);
  const rest = alerts.slice(shown.length);
  const deviceOf = ({ deviceId }) => devices.find(({ id }) => id === deviceId);
  return (
    <>
      {shown.map((alert) => (
        <Banner
          key={alert.id}
          tone={alert.severity}
          {...wordsOf(alert, deviceOf(alert), site.timezone)}
          onPress={() => onOpen(alert)}
        />
      ))}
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
