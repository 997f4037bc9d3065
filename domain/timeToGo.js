import { MINUTE_MS } from './timing.js';

// The shortest window in which the charge has clearly moved gives the trend.
const WINDOWS_MS = [10, 30, 90].map((minutes) => minutes * MINUTE_MS);

/** How far back `timeToGo` looks. */
export const TREND_SPAN_MS = WINDOWS_MS.at(-1);

const MIN_FILLED_SHARE = 0.8;
const MAX_HOLE_SHARE = 0.5;
const MIN_MOVE_PCT = 0.3;
const MIN_STEPS = 3;
const MAX_STRAY_SHARE = 0.15;
const MAX_STRAY_STEPS = 0.75;
const MAX_RESOLUTION_PCT = 1;
const IDLE_KW = 0.05;
const MAX_MINUTES = 48 * 60;

const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

const largest = (numbers) => numbers.reduce((most, number) => Math.max(most, number), 0);

const stepsOf = (samples, key) =>
  samples.slice(1).map((sample, index) => Math.abs(sample[key] - samples[index][key]));

/** The least-squares line: its slope in percent a millisecond, and the furthest sample from it. */
function fitLine(samples) {
  const meanTs = mean(samples.map(({ ts }) => ts));
  const meanPct = mean(samples.map(({ socPct }) => socPct));
  const centred = samples.map(({ ts, socPct }) => [ts - meanTs, socPct - meanPct]);
  const slope = mean(centred.map(([x, y]) => x * y)) / mean(centred.map(([x]) => x * x));
  return { slope, stray: largest(centred.map(([x, y]) => Math.abs(y - slope * x))) };
}

/** Percent a millisecond, or null if the charge is flat, erratic or too little known. */
function steadySlope(samples) {
  const newest = samples.at(-1);
  // Many batteries report whole percents, and such a staircase is still a steady line.
  const resolution = stepsOf(samples, 'socPct').reduce(
    (least, step) => (step > 0 ? Math.min(least, step) : least),
    MAX_RESOLUTION_PCT,
  );
  for (const windowMs of WINDOWS_MS) {
    const recent = samples.filter(({ ts }) => ts >= newest.ts - windowMs);
    const spanMs = newest.ts - recent[0].ts;
    const hasHole = largest(stepsOf(recent, 'ts')) > windowMs * MAX_HOLE_SHARE;
    if (spanMs < windowMs * MIN_FILLED_SHARE || hasHole) continue;

    const { slope, stray } = fitLine(recent);
    const movePct = Math.abs(slope) * spanMs;
    if (stray > Math.max(resolution * MAX_STRAY_STEPS, movePct * MAX_STRAY_SHARE)) return null;
    if (movePct >= Math.max(MIN_MOVE_PCT, resolution * MIN_STEPS)) return slope;
  }
  return null;
}

function lowestThreshold(rules) {
  const levels = rules
    .filter((rule) => rule.enabled && rule.metric === 'socPct' && rule.comparator === 'below')
    .map((rule) => rule.value);
  return levels.length > 0 ? Math.min(...levels) : null;
}

/**
 * About how long until the battery is full or at its lowest threshold, as `{ target, socPct,
 * minutes }`, or null when no honest estimate exists. `samples` are `{ ts, socPct }` in time order
 * and `batteryKw` is the present power, or null.
 */
export function timeToGo({ samples, batteryKw, rules }) {
  const slope = samples.length > 0 ? steadySlope(samples) : null;
  if (slope === null) return null;
  const hasTurned = Math.sign(slope) * (batteryKw ?? 0) < -IDLE_KW;
  const [target, socPct] = slope > 0 ? ['full', 100] : ['threshold', lowestThreshold(rules)];
  if (hasTurned || socPct === null) return null;
  const minutes = (socPct - samples.at(-1).socPct) / slope / MINUTE_MS;
  if (minutes <= 0 || minutes > MAX_MINUTES) return null;
  return { target, socPct, minutes: Math.max(1, Math.round(minutes)) };
}
