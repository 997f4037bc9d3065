import { countText, numberText } from './formatNumber';
import { whenText } from './formatTime';

const LINES_IN_SUMMARY = 3;

const isCritical = ({ severity }) => severity === 'critical';

/** One alert's notification. A `late` one says when it was raised, as its value is from then. */
export function alertNotification(alert, { late }) {
  const { id, siteId, severity, title, message, raisedAt } = alert;
  return {
    id,
    severity,
    title: `${isCritical(alert) ? 'Critical' : 'Warning'}: ${title}`,
    body: late ? `${message} (raised ${whenText(raisedAt)})` : message,
    target: { siteId, alertId: id },
  };
}

/** One notification for a burst, critical alerts first. Its id stays the same as the burst grows. */
export function summaryNotification(alerts) {
  const critical = alerts.filter(isCritical);
  const siteIds = new Set(alerts.map(({ siteId }) => siteId));
  const place = siteIds.size === 1 ? alerts[0].siteName : countText(siteIds.size, 'site');
  const lines = [...critical, ...alerts.filter((alert) => !isCritical(alert))]
    .slice(0, LINES_IN_SUMMARY)
    .map(({ siteName, title }) => `${siteName}: ${title}`);
  return {
    id: `summary-${alerts[0].id}`,
    severity: critical.length > 0 ? 'critical' : 'warning',
    title: `${countText(alerts.length, 'alert')} at ${place}${critical.length > 0 ? `, ${numberText(critical.length)} critical` : ''}`,
    body: [...lines, `and ${numberText(alerts.length - lines.length)} more`].join('\n'),
    target: siteIds.size === 1 ? { siteId: alerts[0].siteId } : {},
  };
}

export const SIGNED_OUT_NOTIFICATION = {
  id: 'signed-out',
  severity: 'warning',
  title: 'Alerts have stopped',
  body: 'Your session has ended. Sign in again to keep getting alerts.',
  target: {},
};
