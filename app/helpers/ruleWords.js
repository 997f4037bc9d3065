import { clearLevel, watchedDevices } from '@solar-monitor/domain/alertStep.js';
import { metricNoun, readingText } from '@solar-monitor/domain/alertText.js';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';

import { countText, fieldText } from './formatNumber';
import { durationText, whenText } from './formatTime';

export const KIND_PLURALS = {
  battery: 'batteries',
  inverter: 'inverters',
  generator: 'generators',
  meter: 'meters',
  gateway: 'gateways',
};

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Stops a line from breaking between a temperature and its unit. */
export const unbroken = (text) => text.replaceAll(' °', '\u00A0°');

/** "Charge below". */
export const conditionText = ({ metric, comparator }) =>
  capitalised(`${metricNoun(metric)} ${comparator}`);

/** "Charge below 20%". */
export const ruleTitle = (rule) =>
  `${conditionText(rule)} ${readingText(rule.metric, rule.value, 3)}`;

export const clearsText = (rule) => `clears at ${readingText(rule.metric, clearLevel(rule), 3)}`;

/** "5 min". A delay that is no round number of minutes keeps its seconds. */
export const delayText = (seconds) =>
  seconds % 60 === 0 ? durationText(seconds * SECOND_MS) : `${seconds} s`;

function devicesText(devices) {
  const { kind } = devices[0];
  return devices.every((device) => device.kind === kind)
    ? countText(devices.length, kind, KIND_PLURALS[kind])
    : countText(devices.length, 'device');
}

/** The reading nearest to raising the rule. One that is not live is given with its time. */
function currentText({ metric, comparator }, devices, timezone) {
  const valueOf = (device) => device.latest?.[metric] ?? null;
  const sign = comparator === 'below' ? 1 : -1;
  const known = devices
    .filter((device) => valueOf(device) !== null)
    .sort((a, b) => sign * (valueOf(a) - valueOf(b)));
  if (known.length === 0) return 'no reading now';

  const live = known.filter((device) => device.online);
  if (live.length === 0) {
    const [last] = known;
    return `last ${fieldText(metric, valueOf(last))} at ${whenText(last.lastSeen, timezone)}`;
  }
  const which = live.length === 1 ? '' : sign === 1 ? 'lowest ' : 'highest ';
  const silent = devices.length - live.length;
  const now = `${which}now ${fieldText(metric, valueOf(live[0]))}`;
  return silent > 0 ? `${now}, ${silent} not reporting` : now;
}

/** "Watching 1 battery, now 19%", or that there is nothing to watch. */
export function watchingText(rule, devices, timezone) {
  const watched = watchedDevices(rule, devices);
  if (watched.length === 0) {
    return `No ${rule.deviceKind ?? 'device'} reports ${metricNoun(rule.metric)}`;
  }
  const verb = rule.enabled ? 'Watching' : 'Off. Would watch';
  return `${verb} ${devicesText(watched)}, ${currentText(rule, watched, timezone)}`;
}
