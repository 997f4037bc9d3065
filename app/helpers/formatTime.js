import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@solar-monitor/domain/timing.js';
import moment from 'moment-timezone';

import { countText, DASH } from './formatNumber';

// Past this age a bare clock time could pass for a recent one.
const DATED_AFTER_MS = 6 * HOUR_MS;

// Times are ISO strings or milliseconds. With no time zone, the device's own is used.
const local = (time, timezone) => (timezone ? moment.tz(time, timezone) : moment(time));

const formatted = (time, timezone, pattern) =>
  time == null ? DASH : local(time, timezone).format(pattern);

/** "06:12". */
export const clockText = (time, timezone) => formatted(time, timezone, 'HH:mm');

/** "5 Jan 2027". */
export const dateText = (time, timezone) => formatted(time, timezone, 'D MMM YYYY');

/** Whether a site's clock reads differently from this device's. */
export const isOtherClock = (time, timezone) =>
  local(time, timezone).utcOffset() !== local(time).utcOffset();

// Unmarked, an hours-old time at a site further east could match the reader's clock.
const marked = (time, timezone, pattern) =>
  formatted(time, timezone, isOtherClock(time, timezone) ? `${pattern} [site time]` : pattern);

/** "5 Jan 2027, 06:12". */
export const stampText = (time, timezone) => marked(time, timezone, 'D MMM YYYY, HH:mm');

/** "06:12" when recent, otherwise "5 Jan, 06:12", with the year if it is not this one. */
export function whenText(time, timezone, now = Date.now()) {
  if (time == null) return DASH;
  const then = local(time, timezone);
  const today = local(now, timezone);
  if (!then.isSame(today, 'year')) return stampText(time, timezone);
  const isRecent = then.isSame(today, 'day') && today.diff(then) < DATED_AFTER_MS;
  return marked(time, timezone, isRecent ? 'HH:mm' : 'D MMM, HH:mm');
}

/** "40 s", "48 min", "6 h 15 min", "3 days 4 h". */
export function durationText(ms) {
  if (!Number.isFinite(ms)) return DASH;
  const span = Math.max(0, ms);
  if (span < MINUTE_MS) return `${Math.floor(span / SECOND_MS)} s`;
  const days = Math.floor(span / DAY_MS);
  const hours = Math.floor((span % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((span % HOUR_MS) / MINUTE_MS);
  return [
    days && countText(days, 'day'),
    hours && `${hours} h`,
    !days && minutes && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "2 s ago", from an age in milliseconds. */
export const agoText = (ageMs) => (Number.isFinite(ageMs) ? `${durationText(ageMs)} ago` : DASH);
