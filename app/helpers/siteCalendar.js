import { startOfLocalDate } from '@solar-monitor/domain/localTime.js';
import moment from 'moment';

const DATE = 'YYYY-MM-DD';

const TITLE_FORMATS = { day: 'dddd D MMMM YYYY', month: 'MMMM YYYY', year: 'YYYY' };

// Calendar dates have no zone. UTC keeps the phone's daylight saving out of the arithmetic.
const calendar = (date) => moment.utc(date, DATE, true);

export const shiftDate = (date, count, unit) => calendar(date).add(count, unit).format(DATE);

/** How many days `from` to `to` cover, both included. */
export const daysCovered = (from, to) => calendar(to).diff(calendar(from), 'days') + 1;

/** The first and last date of the day, month or year that holds `date`. */
export const periodDates = (period, date) => ({
  from: calendar(date).startOf(period).format(DATE),
  to: calendar(date).endOf(period).format(DATE),
});

export const periodTitle = (period, date) => calendar(date).format(TITLE_FORMATS[period]);

/** "6 Jan 2027", "1 – 6 Jan 2027" or "31 Dec 2026 – 6 Jan 2027". */
export function datesTitle({ from, to }) {
  const [first, last] = [calendar(from), calendar(to)];
  if (from === to) return last.format('D MMM YYYY');
  const sameYear = first.isSame(last, 'year') ? 'D MMM' : 'D MMM YYYY';
  const opening = first.format(first.isSame(last, 'month') ? 'D' : sameYear);
  return `${opening} – ${last.format('D MMM YYYY')}`;
}

/** The instants at which a run of the site's days starts and ends, in ms. */
export const datesToSpan = ({ from, to }, timezone) => ({
  from: startOfLocalDate(from, timezone),
  to: startOfLocalDate(shiftDate(to, 1, 'day'), timezone),
});

/** A span in ms as the `from` and `to` that the server takes. */
export const spanParams = ({ from, to }) => ({
  from: new Date(from).toISOString(),
  to: new Date(to).toISOString(),
});
