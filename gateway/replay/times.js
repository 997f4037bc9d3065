import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { RowProblem } from './problems.js';

const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const PARTS =
  /^(?<date>.+?)(?:T|,?\s+)(?<clock>\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s*[ap]m)?)\s*(?<zone>Z|UTC|GMT|(?:UTC|GMT)?[-+]\d\d(?::?\d\d)?)?$/i;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?\s*(?:([ap])m)?$/i;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(?:\d\d){1,2}$/;

const SPELT_DATES = ['D MMM', 'MMM D', 'D MMMM', 'MMMM D', 'ddd D MMM', 'ddd MMM D'];
const DATES = ['YYYY M D', ...SPELT_DATES.map((date) => `${date} YYYY`), 'D MMM YY'];
const ORDERED_DATES = { dmy: ['D M YYYY', 'D M YY'], mdy: ['M D YYYY', 'M D YY'] };

/** 'dmy' or 'mdy', if this time proves which its file uses. */
export function dateOrderIn(text) {
  const [, first, mark, second] = text.match(PARTS)?.groups.date.match(YEAR_LAST) ?? [];
  if (first > 12 || mark === '.') return 'dmy';
  return second > 12 ? 'mdy' : undefined;
}

/** Milliseconds since midnight, or NaN. Plain arithmetic, since this runs for every row. */
function readClock(clock) {
  const [, hour, minute, second = '0', half] = clock.match(CLOCK) ?? [];
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const ms =
    hours * HOUR_MS + minute * MINUTE_MS + Math.round(second.replace(',', '.') * SECOND_MS);
  const exists = half ? hour >= 1 && hour <= 12 : ms <= DAY_MS;
  return exists ? ms : NaN;
}

/** Reads the times of one file, in its order. Gives ms, or throws a RowProblem. */
export function createTimeReader({ timezone, dateOrder }) {
  const zone = timezone && moment.tz.zone(timezone);
  if (timezone && !zone) {
    throw new Error(`Unknown time zone "${timezone}". Use a name like Europe/London.`);
  }
  const dates = new Map();
  let previous = null;

  function readDate(date, text) {
    if (dates.has(date)) return dates.get(date);
    const isYearLast = YEAR_LAST.test(date);
    if (isYearLast && !dateOrder) {
      throw new RowProblem(
        `"${text}" could start with the day or the month. Add --date-order dmy or --date-order mdy`,
        { needsOption: true },
      );
    }
    const words = date.replace(/[-/.,\s]+/g, ' ').replace(/\b0(\d)\b/g, '$1');
    const formats = isYearLast ? ORDERED_DATES[dateOrder] : DATES;
    dates.set(date, moment.utc(words, formats, true).valueOf());
    return dates.get(date);
  }

  function fromLocal(wallMs, text) {
    if (!zone) {
      throw new RowProblem(
        `"${text}" has no UTC offset. Add --timezone with the recording's zone, such as Europe/London or UTC`,
        { needsOption: true },
      );
    }
    const offsets = [zone.utcOffset(wallMs - DAY_MS), zone.utcOffset(wallMs + DAY_MS)];
    if (offsets[0] === offsets[1]) return wallMs + offsets[0] * MINUTE_MS;
    const [first, second] = offsets
      .map((offset) => wallMs + offset * MINUTE_MS)
      .filter((ts) => ts - zone.utcOffset(ts) * MINUTE_MS === wallMs);
    if (first === undefined) throw new RowProblem(`the clocks in ${timezone} skipped "${text}"`);
    if (second === undefined) return first;
    // The clocks went back, so this time came twice. The row before it can tell which this is.
    const follows = (ts) => previous !== null && ts >= previous && ts - previous <= HOUR_MS;
    if (follows(first) !== follows(second)) return follows(first) ? first : second;
    throw new RowProblem(`"${text}" came twice in ${timezone}. Give it a UTC offset`);
  }

  function read(text) {
    const number = Number(text.replace(',', '.'));
    if (/^\d{10}([.,]\d+)?$/.test(text)) return Math.round(number * SECOND_MS);
    if (/^\d{13}$/.test(text)) return number;
    if (/^\d{5}([.,]\d+)?$/.test(text)) {
      const seconds = Math.round((number * DAY_MS) / SECOND_MS);
      return fromLocal(SPREADSHEET_DAY_ZERO + seconds * SECOND_MS, text);
    }
    const { date, clock, zone: offset } = text.match(PARTS)?.groups ?? {};
    const wallMs = date ? readDate(date, text) + readClock(clock) : NaN;
    if (Number.isNaN(wallMs)) {
      throw new RowProblem(`"${text}" is not a date and time, such as 2025-06-01T14:30:00Z`);
    }
    if (!offset) return fromLocal(wallMs, text);
    const [, sign, hours = 0, minutes = 0] = offset.match(/([-+])(\d\d):?(\d\d)?/) ?? [];
    return wallMs - (sign === '-' ? -1 : 1) * (hours * HOUR_MS + minutes * MINUTE_MS);
  }

  return (text) => (previous = read(text));
}
