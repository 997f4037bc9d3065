import { GRANULARITIES } from '../../domain/chartRange.js';
import {
  choice,
  COUNT,
  DATE,
  each,
  FLAG,
  ID,
  listOf,
  named,
  NUMBER,
  orNull,
  record,
  TEXT,
  TIME,
} from '../http/shapes.js';
import { CHART_FIELDS } from './charts.js';
import { CURVE_FIELDS } from './curve.js';
import { REPORT_PERIODS } from './requests.js';

const RANGE = each(['from', 'to'], TIME);

const points = (fields) => listOf(record({ ts: TIME, ...each(fields, orNull(NUMBER)) }));

export const CHART = named('Chart', {
  granularity: choice(...GRANULARITIES),
  points: points(CHART_FIELDS),
});

export const CURVE = named('Curve', { ...RANGE, bucketMs: COUNT, points: points(CURVE_FIELDS) });

export const REPORT = named('Report', {
  siteId: ID,
  period: choice(...REPORT_PERIODS),
  periodStart: DATE,
  ...each(['pvKwh', 'loadKwh', 'importKwh', 'exportKwh', 'genKwh', 'savings'], orNull(NUMBER)),
  currency: orNull(TEXT),
  ...each(['selfConsumptionPct', 'coveragePct'], NUMBER),
  inProgress: FLAG,
});

export const PREVIEW = named('Preview', {
  ...RANGE,
  count: COUNT,
  episodes: listOf(record({ deviceId: ID, raisedAt: TIME, clearedAt: orNull(TIME) })),
});

export const TIME_TO_GO = record({
  timeToGo: orNull(record({ target: choice('full', 'threshold'), socPct: NUMBER, minutes: COUNT })),
});
