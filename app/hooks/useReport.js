import { datesToSpan, periodDates } from '../helpers/siteCalendar';
import { useHistory } from './useHistory';

/**
 * The report of the day, month or year that holds `date`. The dates are always spelt out, so that
 * a cached "today" can never be shown for a later day.
 */
export function useReport(site, period, date) {
  const dates = periodDates(period, date);
  const { to } = datesToSpan(dates, site.timezone);
  const history = useHistory(`/sites/${site.id}/reports`, { period, ...dates }, to);
  return { ...history, data: history.data && (history.data[0] ?? null) };
}
