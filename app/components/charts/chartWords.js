import { DAY_MS, HOUR_MS } from '@solar-monitor/domain/timing.js';
import moment from 'moment-timezone';

import { countText } from '../../helpers/formatNumber';
import { countGaps, extentOf } from './geometry';

function rangeText(low, high, quantity) {
  const [from, to] = [quantity.text(low), quantity.text(high)];
  return from === to ? from : `${from} to ${to}`;
}

/** A series over the whole chart: "17% to 62%", or "up to 4.2 kW" for one without ranges. */
export function overallText(series, buckets, quantity) {
  const extent = extentOf(series, buckets);
  if (!extent) return 'no readings';
  if (series.minKey) return rangeText(extent.low, extent.high, quantity);
  return extent.high > 0 ? `up to ${quantity.text(extent.high)}` : 'none';
}

/** A series in one bucket: its mean, then its range if that says more. */
export function bucketText(series, bucket, quantity) {
  const mean = quantity.text(bucket[series.key]);
  if (!series.minKey || bucket[series.key] === null) return mean;
  const range = rangeText(bucket[series.minKey], bucket[series.maxKey], quantity);
  return range === mean ? mean : `${mean} (${range})`;
}

/** "6 Jan, 14:05", or "Wed 6 Jan 2027" for a bucket of a whole day. */
export function bucketTime({ start, end }, timezone) {
  const isWholeDay = end - start >= DAY_MS - HOUR_MS;
  return moment.tz(start, timezone).format(isWholeDay ? 'ddd D MMM YYYY' : 'D MMM, HH:mm');
}

/** All that a chart shows, for someone who cannot see it. */
export function chartSummary({ title, series, buckets, quantity, thresholds, marks }) {
  const gaps = countGaps(series, buckets);
  const parts = [
    title,
    ...series.map((one) => `${one.label} ${overallText(one, buckets, quantity)}`),
    gaps > 0 && `${countText(gaps, 'gap')} in the readings`,
    ...thresholds.map(({ value }) => `Threshold at ${quantity.text(value)}`),
    marks.length > 0 && countText(marks.length, 'alert'),
  ];
  return `${parts.filter(Boolean).join('. ')}.`;
}
