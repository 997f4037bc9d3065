import { roundReading, toThousandths } from './readings.js';
import { SECOND_MS } from './timing.js';

export const RULE_METRICS = ['socPct', 'tempC'];
export const COMPARATORS = ['above', 'below'];
export const SEVERITIES = ['warning', 'critical'];
const HYSTERESIS = 2;

/** The states of one rule on one device. A third, `{ open: false, since }`, waits out forSeconds. */
export const QUIET = Object.freeze({ open: false, since: null });
export const OPEN = Object.freeze({ open: true, since: null });

export const DEFAULT_RULES = [
  ['socPct', 'below', 20, 'critical', null],
  ['tempC', 'above', 45, 'warning', 'battery'],
  ['tempC', 'above', 55, 'critical', 'battery'],
  ['tempC', 'below', 0, 'warning', 'battery'],
  ['tempC', 'above', 80, 'warning', 'inverter'],
].map(([metric, comparator, value, severity, deviceKind]) => ({
  metric,
  comparator,
  value,
  severity,
  deviceKind,
  forSeconds: 0,
  enabled: true,
}));

/** The value at which an alert of this rule clears. */
export function clearLevel({ metric, comparator, value }) {
  const level = roundReading(comparator === 'below' ? value + HYSTERESIS : value - HYSTERESIS);
  return metric === 'socPct' ? Math.min(100, Math.max(0, level)) : level;
}

/** Whether `value` lies strictly on the alarming side of `level`. */
export function isBeyond(comparator, value, level) {
  const difference = toThousandths(value) - toThousandths(level);
  return comparator === 'below' ? difference < 0 : difference > 0;
}

/**
 * Moves one rule on one device past one reading, and returns the same state if nothing changed.
 * An alert is raised when `open` turns true and cleared when it turns false.
 */
export function alertStep(rule, state, ts, value) {
  if (value === null) return state;
  if (state.open) return isBeyond(rule.comparator, value, clearLevel(rule)) ? state : QUIET;
  if (!isBeyond(rule.comparator, value, rule.value)) return QUIET;
  const since = state.since ?? ts;
  if (ts - since >= rule.forSeconds * SECOND_MS) return OPEN;
  return state.since === null ? { open: false, since } : state;
}

/**
 * The devices that a rule judges. Each device has `kind`, and `reports`: the fields that it has
 * ever reported. An inverter only repeats its battery's SOC, so batteries take precedence.
 */
export function watchedDevices({ metric, deviceKind }, devices) {
  const reporting = devices.filter((device) => device.reports.includes(metric));
  if (deviceKind) return reporting.filter((device) => device.kind === deviceKind);
  const batteries = reporting.filter((device) => device.kind === 'battery');
  return metric === 'socPct' && batteries.length > 0 ? batteries : reporting;
}
