import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './timing.js';

/*
 * A wall time is what the site's clock shows, counted in milliseconds as if it were UTC. Stepping
 * through wall times is far faster than making a zoned moment for each day.
 */

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export const floorTo = (ts, stepMs) => Math.floor(ts / stepMs) * stepMs;

export const wallTime = (ts, timezone) => ts - moment.tz.zone(timezone).utcOffset(ts) * MINUTE_MS;

/** The site's date at an instant, as YYYY-MM-DD. */
export const localDate = (ts, timezone) =>
  new Date(wallTime(ts, timezone)).toISOString().slice(0, 10);

// A skipped wall time moves forward, and a repeated one means its first occurrence.
const instantOf = (wall, zone) => wall + zone.parse(wall) * MINUTE_MS;

/** The first instant of a local date given as YYYY-MM-DD. */
export const startOfLocalDate = (date, timezone) =>
  instantOf(Date.parse(date), moment.tz.zone(timezone));

function edgesFrom(first, toMs, edgeAfter) {
  const edges = [first];
  while (edges.at(-1) < toMs) edges.push(edgeAfter(edges.at(-1)));
  return edges;
}

function hourEdges(fromMs, toMs, timezone) {
  const zone = moment.tz.zone(timezone);
  const pastTheHour = (ts) => {
    const wall = ts - zone.utcOffset(ts) * MINUTE_MS;
    return wall - floorTo(wall, HOUR_MS);
  };
  // Where clocks move by half an hour, the hour of the change is longer than the others.
  const hourStartAt = (ts) => {
    const start = ts - pastTheHour(ts);
    return pastTheHour(start) < QUARTER_HOUR_MS ? start : start - pastTheHour(start);
  };
  return edgesFrom(hourStartAt(fromMs), toMs, (start) => {
    const next = start + HOUR_MS;
    return next + ((HOUR_MS - pastTheHour(next)) % HOUR_MS);
  });
}

function calendarEdges(unit, fromMs, toMs, timezone) {
  const zone = moment.tz.zone(timezone);
  let wall = moment.utc(wallTime(fromMs, timezone)).startOf(unit).valueOf();
  return edgesFrom(instantOf(wall, zone), toMs, () => {
    wall = unit === 'day' ? wall + DAY_MS : moment.utc(wall).add(1, unit).valueOf();
    return instantOf(wall, zone);
  });
}

/**
 * The starts of the site's whole '5min', 'hour', 'day', 'month' or 'year' periods that overlap
 * the range, followed by the end of the last one. The range excludes `toMs`.
 */
export function periodEdges(unit, fromMs, toMs, timezone) {
  if (unit === 'hour') return hourEdges(fromMs, toMs, timezone);
  if (unit !== '5min') return calendarEdges(unit, fromMs, toMs, timezone);
  return edgesFrom(floorTo(fromMs, 5 * MINUTE_MS), toMs, (start) => start + 5 * MINUTE_MS);
}
