const METRICS = {
  socPct: { noun: 'charge', unit: '%', code: 'SOC' },
  tempC: { noun: 'temperature', unit: ' °C', code: 'TEMP' },
};

const TITLES = {
  SOC_LOW: 'Low battery charge',
  SOC_HIGH: 'High battery charge',
  TEMP_LOW: 'Low temperature',
  TEMP_HIGH: 'High temperature',
  GATEWAY_OFFLINE: 'Gateway offline',
  GATEWAY_CLOCK: 'Gateway clock is wrong',
  SENSOR_SILENT: 'Sensor silent',
  ESTOP: 'Emergency stop',
};

export const metricNoun = (metric) => METRICS[metric].noun;

export const ruleCode = ({ metric, comparator }) =>
  `${METRICS[metric].code}_${comparator === 'below' ? 'LOW' : 'HIGH'}`;

export const alertTitle = (code) => (Object.hasOwn(TITLES, code) ? TITLES[code] : 'Device alarm');

/** "19.6%" or "45 °C". */
export const readingText = (metric, value, decimals = 1) =>
  `${Number(value.toFixed(decimals))}${METRICS[metric].unit}`;

/** "charge below 20%". */
export const ruleText = ({ metric, comparator, value }) =>
  `${metricNoun(metric)} ${comparator} ${readingText(metric, value, 3)}`;

/** "Battery 1 charge is 19.6%, below 20%". */
export function crossingText(rule, deviceName, value) {
  const { metric, comparator } = rule;
  // Rounding must never yield "20%, below 20%".
  const decimals = Math.abs(value - rule.value) < 0.1 ? 3 : 1;
  const reading = readingText(metric, value, decimals);
  const threshold = readingText(metric, rule.value, 3);
  return `${deviceName} ${metricNoun(metric)} is ${reading}, ${comparator} ${threshold}`;
}
