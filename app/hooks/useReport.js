import { datesToSpan, periodDates } from '../helpers/siteCalendar';
import { readingStore } from '../services/readings';
import { useHistory } from './useHistory';
import { useStore } from './useStore';

// Totals over no measured time are unknown, not zero. A few minutes of a year round to 0% too.
const isMeasured = (report) => report.coveragePct > 0 || report.pvKwh > 0 || report.loadKwh > 0;

const reportsPower = ({ live, reading }) =>
  live && (reading.pvKw ?? reading.loadKw ?? null) !== null;

/**
 * The report of the day, month or year that holds `date`, or null if it has no readings.
 * `isImminent` says that they have only just begun, as energy takes two of them.
 */
export function useReport(site, period, date) {
  // The dates are always spelt out, so that a cached "today" can never be shown for a later day.
  const dates = periodDates(period, date);
  const { to } = datesToSpan(dates, site.timezone);
  const hasPower = useStore(readingStore(site.id), reportsPower);
  const isImminent = (reports) => hasPower && reports?.some(isMeasured) === false;
  const history = useHistory(`/sites/${site.id}/reports`, { period, ...dates }, to, isImminent);
  return {
    ...history,
    data: history.data && (history.data.find(isMeasured) ?? null),
    isImminent: isImminent(history.data) && history.now < to,
  };
}
