import { MAX_RANGE_DAYS } from '@solar-monitor/domain/chartRange.js';
import { EARLIEST_TS } from '@solar-monitor/domain/timing.js';

import { daysCovered, shiftDate } from './siteCalendar';

export const EARLIEST_DATE = new Date(EARLIEST_TS).toISOString().slice(0, 10);

/** The `count` days that end with `to`. */
export const lastDays = (count, to) => ({ from: shiftDate(to, 1 - count, 'day'), to });

function dateProblem(date, today) {
  if (!date) return 'Choose a date';
  if (date < EARLIEST_DATE) return `Must be in ${EARLIEST_DATE.slice(0, 4)} or later`;
  // A browser lets the year run to six digits, which would compare wrongly as text.
  return date > today || date.length > today.length ? 'Must not be in the future' : undefined;
}

/**
 * Judges a custom range. Gives `{ errors }` by field, or `{ dates, capped }`: one that is too
 * long keeps its end and is cut to the longest allowed.
 */
export function checkCustomDates({ from, to }, today) {
  const errors = { from: dateProblem(from, today), to: dateProblem(to, today) };
  if (errors.from || errors.to) return { errors };
  if (from > to) return { errors: { to: 'Must not be before the start' } };
  const capped = daysCovered(from, to) > MAX_RANGE_DAYS;
  return { dates: capped ? lastDays(MAX_RANGE_DAYS, to) : { from, to }, capped };
}
