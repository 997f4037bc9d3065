import { wallTime } from './localTime.js';
import { DAY_MS } from './timing.js';

export const MAX_RANGE_DAYS = 366;

export const GRANULARITIES = ['5min', 'hour', 'day'];

/** A range's length in days. With the site's zone, a 25-hour day counts as one. */
export function rangeDays(fromMs, toMs, timezone = 'UTC') {
  const onTheClock = wallTime(toMs, timezone) - wallTime(fromMs, timezone);
  return Math.min(toMs - fromMs, onTheClock) / DAY_MS;
}

export function granularityFor(fromMs, toMs, timezone) {
  const days = rangeDays(fromMs, toMs, timezone);
  if (days <= 2) return '5min';
  return days <= 31 ? 'hour' : 'day';
}
