import { alertStep, isBeyond, OPEN, QUIET, watchedDevices } from '../../domain/alertStep.js';
import { crossingText, ruleCode } from '../../domain/alertText.js';
import { LIVE_WINDOW_MS } from '../../domain/timing.js';

const TERMS = ['metric', 'comparator', 'value', 'forSeconds'];

const sameTerms = (one, other) => TERMS.every((term) => one[term] === other[term]);

function raise(site, { device }, { rule, cause }, value, moment) {
  const fields = {
    cause,
    deviceId: device.id,
    ruleId: rule.id,
    source: 'rule',
    code: ruleCode(rule),
    summary: crossingText(rule, device.name, value),
    severity: rule.severity,
    metric: rule.metric,
    comparator: rule.comparator,
    threshold: rule.value,
    value,
    worstValue: value,
    worstAt: moment.ts,
  };
  return site.alerts.raise(fields, moment);
}

function runCheck(site, sensor, check, value, moment) {
  const { rule, alert } = check;
  const state = alertStep(rule, check.state, moment.ts, value);
  if (state !== check.state) {
    check.state = state;
    check.alert = state.open ? raise(site, sensor, check, value, moment) : null;
    if (alert) site.alerts.clear(alert, moment.ts, moment.clearReason);
    site.saveState();
  } else if (alert && isBeyond(rule.comparator, value, alert.worstValue)) {
    alert.worstValue = value;
    alert.worstAt = moment.ts;
    site.alerts.save(alert, null);
  }
}

/** Runs every rule that watches the sensor, if it has a new reading. */
export function judgeSensor(site, sensor, moment) {
  if (!sensor.awaitsJudging) return;
  sensor.awaitsJudging = false;
  for (const check of sensor.checks) runCheck(site, sensor, check, sensor.value, moment);
}

/** Carries over what still holds of a check after its rule was loaded or edited. */
function rebuildCheck(site, rule, device, earlier, now) {
  const cause = `rule:${rule.id}:${device.id}`;
  const alert = site.alerts.get(cause);
  if (alert?.code === ruleCode(rule)) {
    if (alert.severity !== rule.severity) {
      alert.severity = rule.severity;
      site.alerts.save(alert, 'updated');
    }
    return { rule, cause, state: OPEN, alert };
  }
  if (alert) site.alerts.clear(alert, now, 'rule_changed');
  const keepsWaiting = earlier && !earlier.state.open && sameTerms(earlier.rule, rule);
  return { rule, cause, state: keepsWaiting ? earlier.state : QUIET, alert: null };
}

/**
 * Pairs the enabled rules with the sensors that they watch, and clears the alerts that no pair
 * stands behind any more. Returns the pairs that are new or whose rule was edited.
 */
export function assignChecks(site, now) {
  const devices = site.devices.filter((device) => !device.retiredAt);
  const sensors = site.devices.flatMap((device) => Object.values(device.sensors));
  const before = new Map(sensors.map((sensor) => [sensor, sensor.checks.splice(0)]));
  const standing = new Set();
  const fresh = [];

  for (const rule of site.rules.filter(({ enabled }) => enabled)) {
    for (const device of watchedDevices(rule, devices)) {
      const sensor = device.sensors[rule.metric];
      const earlier = before.get(sensor).find((check) => check.rule.id === rule.id);
      const check = rebuildCheck(site, rule, device, earlier, now);
      sensor.checks.push(check);
      standing.add(check.cause).add(sensor.silentCause);
      if (!earlier || !sameTerms(earlier.rule, rule)) fresh.push({ sensor, check });
    }
  }

  site.watchedSensors = sensors.filter((sensor) => sensor.checks.length > 0);
  for (const sensor of sensors) if (sensor.checks.length === 0) sensor.unknownSince = null;
  for (const alert of site.alerts.list()) {
    if (alert.metric && !standing.has(alert.cause)) site.alerts.clear(alert, now, 'rule_changed');
  }
  return fresh;
}

/** Puts the site's saved rules into effect, judging the newest live readings by the changed ones. */
export function applyRules(site, rules, now) {
  site.rules = rules;
  for (const { sensor, check } of assignChecks(site, now)) {
    if (now - sensor.valueTs > LIVE_WINDOW_MS) continue;
    const moment = { ts: sensor.valueTs, now, live: true, clearReason: 'rule_changed' };
    runCheck(site, sensor, check, sensor.value, moment);
  }
}
