import { object } from 'yup';
import { COMPARATORS, RULE_METRICS, SEVERITIES } from '../alertStep.js';
import { DEVICE_KINDS } from '../readings.js';
import { choiceField, decimalField, requiredDecimal, switchField, within } from './fields.js';

export const THRESHOLD_RANGES = {
  socPct: { min: 0, max: 100, unit: '%' },
  tempC: { min: -20, max: 90, unit: ' °C' },
};

const MAX_DELAY_SECONDS = 86_400;

function limitThreshold([metric], field) {
  if (!RULE_METRICS.includes(metric)) return field;
  const { min, max, unit } = THRESHOLD_RANGES[metric];
  return within(field, min, max, unit);
}

export const ruleSchema = object({
  metric: choiceField('Metric', RULE_METRICS).required('Metric is required'),
  comparator: choiceField('Comparator', COMPARATORS).required('Comparator is required'),
  value: requiredDecimal('Threshold').when('metric', limitThreshold),
  severity: choiceField('Severity', SEVERITIES).default('warning'),
  enabled: switchField('Enabled').default(true),
  deviceKind: choiceField('Device kind', DEVICE_KINDS).nullable().default(null),
  forSeconds: within(decimalField('Delay'), 0, MAX_DELAY_SECONDS, ' seconds')
    .transform((seconds) => seconds ?? 0)
    .integer('Delay must be a whole number of seconds')
    .default(0),
});
