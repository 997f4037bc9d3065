import { object } from 'yup';
import { RULE_METRICS } from '../../domain/alertStep.js';
import {
  GRANULARITIES,
  granularityFor,
  MAX_RANGE_DAYS,
  rangeDays,
} from '../../domain/chartRange.js';
import { localDate, periodEdges, startOfLocalDate } from '../../domain/localTime.js';
import { DEVICE_KINDS } from '../../domain/readings.js';
import { choiceField, decimalField, textField, within } from '../../domain/schemas/fields.js';
import { ruleSchema } from '../../domain/schemas/rule.js';
import { DAY_MS } from '../../domain/timing.js';
import { invalidField } from '../http/errors.js';
import { dateField, instantField } from '../http/timeFields.js';

const DEFAULT_SPAN_MS = 7 * DAY_MS;
const MAX_5MIN_DAYS = 31;
const MAX_REPORT_DAYS = { day: MAX_RANGE_DAYS, month: 30 * 366, year: 30 * 366 };
const MAX_BUCKETS = 2000;

export const REPORT_PERIODS = Object.keys(MAX_REPORT_DAYS);

const instants = { from: instantField('from'), to: instantField('to') };

export const chartQuery = object({
  ...instants,
  granularity: choiceField('granularity', GRANULARITIES),
});

export const reportQuery = object({
  period: choiceField('period', REPORT_PERIODS).default('day'),
  from: dateField('from'),
  to: dateField('to'),
});

export const previewBody = ruleSchema.shape(instants);

export const curveQuery = object({
  ...instants,
  metric: choiceField('metric', RULE_METRICS).required('metric is required'),
  deviceId: textField('deviceId', 64),
  deviceKind: choiceField('deviceKind', DEVICE_KINDS).transform((kind) => kind || undefined),
  buckets: within(decimalField('buckets'), 1, MAX_BUCKETS)
    .integer('buckets must be a whole number')
    .nonNullable('buckets must be a number')
    .default(200),
});

function limitRange(from, to, timezone, maxDays, what = 'A range') {
  if (rangeDays(from, to, timezone) > maxDays) {
    throw invalidField('to', `${what} may span at most ${maxDays} days`);
  }
}

/** The range in milliseconds. It ends now, and starts 7 days before its end, unless given. */
export function timeRange(given, timezone, now) {
  const to = given.to ? Date.parse(given.to) : now;
  const from = given.from ? Date.parse(given.from) : to - DEFAULT_SPAN_MS;
  if (from >= to) throw invalidField('from', 'from must be before to');
  limitRange(from, to, timezone, MAX_RANGE_DAYS);
  return { from, to };
}

export function chartRange(given, timezone, now) {
  const { from, to } = timeRange(given, timezone, now);
  const granularity = given.granularity ?? granularityFor(from, to, timezone);
  if (granularity === '5min') {
    limitRange(from, to, timezone, MAX_5MIN_DAYS, 'At granularity 5min, a range');
  }
  return { from, to, granularity };
}

/** Inclusive local dates as a range in milliseconds. A missing `to` is today, and `from` is `to`. */
export function reportRange({ period, ...given }, timezone, now) {
  const lastDate = given.to ?? localDate(now, timezone);
  const from = startOfLocalDate(given.from ?? lastDate, timezone);
  const lastDay = startOfLocalDate(lastDate, timezone);
  if (from > lastDay) throw invalidField('from', 'from must not be after to');
  const to = periodEdges('day', lastDay, lastDay + 1, timezone).at(-1);
  limitRange(from, to, timezone, MAX_REPORT_DAYS[period], `A range of ${period} reports`);
  return { period, from, to };
}
