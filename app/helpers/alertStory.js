import { clearLevel } from '@solar-monitor/domain/alertStep.js';
import { readingText, ruleText } from '@solar-monitor/domain/alertText.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@solar-monitor/domain/timing.js';

const MIN_LEAD_MS = 2 * HOUR_MS;
const MIN_TAIL_MS = HOUR_MS;
// With its margins, this stays within the longest range that the server charts.
const MAX_CHARTED_MS = 180 * DAY_MS;

const ADVICE = {
  SOC_LOW: 'Switch off loads that can wait, or start the generator or grid charging.',
  SOC_HIGH: 'Use the spare power, or check the charge settings if this is unexpected.',
  TEMP_HIGH:
    'Reduce the load and check the ventilation. If it swells, smokes or smells, keep away and call the fire service.',
  TEMP_LOW: 'Warm the enclosure. Charging a lithium battery below 0 °C damages it.',
  GATEWAY_OFFLINE:
    "Check the gateway's power and internet connection. No threshold is watched until it reports again, and then this clears by itself.",
  GATEWAY_CLOCK:
    "Set the gateway's clock, or turn on its time synchronisation. This clears with the first report that has the right time.",
  SENSOR_SILENT:
    'Check the sensor and its cable. Its thresholds are not watched until it reports again, and then this clears by itself.',
  ESTOP:
    'Check on site that the device has stopped. This clears when it runs again, or when a failed stop is acknowledged.',
};

const DEVICE_ALARM_ADVICE =
  "The device raised this alarm itself. Look up its code in the maker's manual. It clears when the device stops reporting it.";

const CLEARED_BECAUSE = {
  rule_changed: 'The threshold was changed, switched off or deleted',
  device_retired: 'The device was retired',
  escalated: 'It became critical, and a new alert took its place',
};

/** The rule as it stood when the alert was raised, or null for an alert that no rule raised. */
export function ruleOfAlert({ source, metric, comparator, threshold }) {
  return source === 'rule' ? { metric, comparator, value: threshold } : null;
}

/** "Battery 1 charge below 20%". The summary's value at the crossing would pass for the present one. */
export function headlineOf(alert) {
  const rule = ruleOfAlert(alert);
  return rule ? `${alert.deviceName} ${ruleText(rule)}` : alert.summary;
}

export const adviceFor = ({ code }) =>
  Object.hasOwn(ADVICE, code) ? ADVICE[code] : DEVICE_ALARM_ADVICE;

export const worstLabel = ({ comparator }) => (comparator === 'below' ? 'Lowest' : 'Highest');

/** How long the alert has been open, or was, in ms. */
export const openFor = ({ raisedAt, clearedAt }, now) =>
  Math.max(0, (clearedAt ? Date.parse(clearedAt) : now) - Date.parse(raisedAt));

/** A value beside its threshold, with enough decimals never to read "20%, below 20%". */
function crossedValueText(rule, value) {
  const decimals = [1, 2].find((count) => value.toFixed(count) !== rule.value.toFixed(count));
  return readingText(rule.metric, value, decimals ?? 3);
}

/** "lowest 9%" for a rule's alert that is over, and otherwise null. */
export function outcomeOf(alert) {
  const rule = ruleOfAlert(alert);
  if (!rule || alert.state !== 'cleared') return null;
  const worst = crossedValueText(rule, alert.worstValue ?? alert.value);
  return `${worstLabel(alert).toLowerCase()} ${worst}`;
}

function recoveryText(rule) {
  const level = readingText(rule.metric, clearLevel(rule), 3);
  return `Back to ${level} or ${rule.comparator === 'below' ? 'more' : 'less'}`;
}

/** What has happened to an alert, oldest first, as `{ kind, at, text, detail }`. */
export function timelineOf(alert) {
  const rule = ruleOfAlert(alert);
  const gotWorse = rule && alert.worstValue !== null && alert.worstValue !== alert.value;
  const events = [
    {
      kind: 'raised',
      at: alert.raisedAt,
      text: rule ? `Raised at ${crossedValueText(rule, alert.value)}` : 'Raised',
      detail: rule ? `Rule: ${ruleText(rule)}` : `Code: ${alert.code}`,
    },
    { kind: 'notified', at: alert.notifiedAt, text: 'Members notified' },
    { kind: 'emailed', at: alert.emailedAt, text: 'Members e-mailed' },
    gotWorse && {
      kind: 'worst',
      at: alert.worstAt,
      text: `${worstLabel(alert)} value, ${crossedValueText(rule, alert.worstValue)}`,
    },
    {
      kind: 'acknowledged',
      at: alert.ackAt,
      text: alert.ackByName ? `Acknowledged by ${alert.ackByName}` : 'Acknowledged',
    },
    {
      kind: 'cleared',
      at: alert.clearedAt,
      text: 'Cleared',
      detail: CLEARED_BECAUSE[alert.clearReason] ?? (rule && recoveryText(rule)),
    },
  ];
  // A gateway's clock may run a little ahead of the server's, but nothing precedes the raising.
  const sortTime = ({ at }) => Math.max(Date.parse(at), Date.parse(alert.raisedAt));
  return events.filter((event) => event?.at).sort((a, b) => sortTime(a) - sortTime(b));
}

/**
 * The span that an alert's chart covers: how the reading got there, the alert, and the recovery.
 * Both ends are whole minutes, so that the span is not a new one with every tick of the clock.
 */
export function chartWindowOf(alert, now) {
  const raisedAt = Date.parse(alert.raisedAt);
  const duration = Math.min(openFor(alert, now), MAX_CHARTED_MS);
  const from = raisedAt - Math.max(MIN_LEAD_MS, duration / 2);
  const recovered = raisedAt + duration + Math.max(MIN_TAIL_MS, duration / 2);
  const to = Math.max(raisedAt, Math.min(now, recovered));
  return {
    from: Math.floor(from / MINUTE_MS) * MINUTE_MS,
    to: (Math.floor(to / MINUTE_MS) + 1) * MINUTE_MS,
  };
}
