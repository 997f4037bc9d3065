import { DAY_MS, MINUTE_MS } from '@solar-monitor/domain/timing.js';
import moment from 'moment-timezone';

const MONTH_MS = 30 * DAY_MS;

const minuteOfDay = (time) => time.hours() * 60 + time.minutes();

function* clockTimes(start, to, minutes) {
  // Every zone's offset is a multiple of 15 minutes, so this walk meets each round local time.
  const stride = Math.min(minutes, 15) * MINUTE_MS;
  for (let ts = Math.ceil(start / stride) * stride; ts <= to; ts += stride) {
    const time = moment.tz(ts, start.tz());
    if (minuteOfDay(time) % minutes === 0) yield time;
  }
}

function* calendarStarts(start, to, count, unit) {
  const first = start.clone().startOf(unit);
  const skipped = first < start ? 1 : 0;
  for (let index = skipped; ; index += count) {
    const time = first.clone().add(index, unit).startOf(unit);
    if (time > to) return;
    yield time;
  }
}

const STEPS = [
  ...[1, 5, 10, 15, 30, 60, 120, 180, 360, 720].map((minutes) => ({
    ms: minutes * MINUTE_MS,
    times: (start, to) => clockTimes(start, to, minutes),
    label: (time, spansDays) =>
      time.format(spansDays && minuteOfDay(time) === 0 ? 'D MMM' : 'HH:mm'),
  })),
  ...[1, 2, 3, 7, 14].map((days) => ({
    ms: days * DAY_MS,
    times: (start, to) => calendarStarts(start, to, days, 'day'),
    label: (time) => time.format('D MMM'),
  })),
  ...[1, 2, 3, 6, 12].map((months) => ({
    ms: months * MONTH_MS,
    times: (start, to) => calendarStarts(start, to, months, 'month'),
    label: (time) => time.format(time.month() === 0 ? 'YYYY' : 'MMM'),
  })),
];

/**
 * About `count` round times from `from` up to but not including `to`, as `{ ts, label }`.
 * d3's time scales know only UTC and the phone's zone, and a chart is in the site's.
 */
export function timeTicks({ from, to, timezone, count }) {
  const step = STEPS.find(({ ms }) => (to - from) / ms <= count) ?? STEPS.at(-1);
  const start = moment.tz(from, timezone);
  const spansDays = !start.isSame(to - 1, 'day');
  return [...step.times(start, to - 1)].map((time) => ({
    ts: time.valueOf(),
    label: step.label(time, spansDays),
  }));
}
