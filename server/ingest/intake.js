import { FIELDS, isInRange, SCALE, toThousandths } from '../../domain/readings.js';
import { judgeAlarms } from '../alerts/deviceAlarms.js';
import { assignChecks, judgeSensor } from '../alerts/ruleChecks.js';
import { noteLateLoneReport, noteLiveReport, raiseClockWarning } from '../alerts/watchdog.js';
import { noteFields, reinstateDevice } from './equipment.js';
import { checkAlarms, checkPoint, checkReport } from './messages.js';
import { FIELD_INDEXES, HEADER_WORDS, MASK_BITS, SLOT_SHIFT, writeHeader } from './records.js';
import { dateReport, followsClockReset, isRepeat } from './reportTime.js';

const MAX_POINT_WORDS = 1 + FIELDS.length;

const pointValues = new Int32Array(FIELDS.length);

const byTime = (one, other) => one.moment.ts - other.moment.ts;

/** Pairs each usable point with its device. A bad point or value costs nothing but itself. */
function matchPoints(site, entry) {
  const stamp = ++site.reportsSeen;
  const matched = [];
  for (const point of entry.report.points) {
    let problem = checkPoint(point, 'point');
    const device = site.bySerial.get(point?.serial);
    let refusal = null;
    if (!device) {
      refusal =
        problem ?? `Unknown device "${point.serial.slice(0, 64)}": list it in "devices" first`;
    } else if (device.namedAt === stamp) {
      refusal = `Device "${point.serial}" appears twice in one report`;
    } else if (device.retiredAt && entry.moment.live) {
      refusal = reinstateDevice(site, device, entry.moment.now);
    }
    if (refusal === null) {
      const alarmsProblem = point.alarms == null ? null : checkAlarms(point.alarms, 'point.alarms');
      problem ??= alarmsProblem;
      device.namedAt = stamp;
      matched.push({ device, point, alarms: alarmsProblem ? null : point.alarms });
    }
    entry.problem ??= refusal ?? (problem && `Device "${point.serial}": ${problem}`);
  }
  return matched;
}

function isBelieved(site, sensor, ts, value) {
  if (ts <= sensor.previousTs) return sensor.observeLate(ts, value);
  if (sensor.observe(ts, value)) return true;
  site.saveState();
  return false;
}

/** Writes a point's known values at `words[at]`, and gives the position after them. */
function writePoint(site, device, point, ts, words, at) {
  let mask = 0;
  // Walking a point's own keys is faster than asking it for each field, most of which it lacks.
  for (const field in point) {
    const value = point[field];
    if (!isInRange(field, value)) continue;
    const index = FIELD_INDEXES.get(field);
    if (index === undefined) continue;
    const scaled = toThousandths(value);
    const isJudged = field === 'socPct' || field === 'tempC';
    if (isJudged && !isBelieved(site, device.sensors[field], ts, scaled / SCALE)) continue;
    mask |= 1 << index;
    pointValues[index] = scaled;
  }
  words[at++] = (device.slot << SLOT_SHIFT) | mask;
  for (let index = 0; index < FIELDS.length; index++) {
    if (mask & (1 << index)) words[at++] = pointValues[index];
  }
  return at;
}

function writeRecord(site, matched, { ts, now, live }) {
  const start = site.tail.length;
  const words = site.tail.reserve(HEADER_WORDS + matched.length * MAX_POINT_WORDS);
  let at = start + HEADER_WORDS;
  let hasNewFields = false;
  for (const { device, point } of matched) {
    const next = writePoint(site, device, point, ts, words, at);
    if (noteFields(site, device, words[at] & MASK_BITS)) hasNewFields = true;
    if (live && ts > device.latestTs) device.showPoint(words, at, ts, now);
    at = next;
  }
  writeHeader(words, start, at - start, ts, live);
  site.tail.length = at;
  site.commits.addRecord(site, start, now);
  if (hasNewFields) assignChecks(site, now);
}

function judgeRecord(site, matched, moment) {
  for (const { device, point, alarms } of matched) {
    if (point.socPct != null) judgeSensor(site, device.sensors.socPct, moment);
    if (point.tempC != null) judgeSensor(site, device.sensors.tempC, moment);
    if (alarms && !device.retiredAt) judgeAlarms(site, device, alarms, moment);
    const { running } = point;
    if (typeof running !== 'boolean' || device.latestTs !== moment.ts) continue;
    if (device.stopState !== (running ? 'running' : 'stopped')) {
      site.commits.addRunning(site, device, running);
    }
  }
}

function takeReport(site, entry, isLone) {
  const { moment } = entry;
  const { ts, now } = moment;
  if (isRepeat(site, ts)) return;
  const matched = matchPoints(site, entry);
  if (matched.length === 0 && entry.problem) return;

  if (followsClockReset(site, moment)) site.rewindTo(ts - 1);
  writeRecord(site, matched, moment);
  judgeRecord(site, matched, moment);

  const isNewest = moment.live && ts > site.newestTs;
  if (moment.faultyTs !== null) raiseClockWarning(site, moment.faultyTs, now);
  if (isNewest) noteLiveReport(site, moment);
  else if (isLone && !moment.live) noteLateLoneReport(site, ts, now);
  site.advanceTo(ts, now, moment.live);
  if (isNewest) site.commits.addLiveReport(site);
}

/**
 * Cleans, stores and judges one message's reports, oldest first, as part of the next commit.
 * Returns `{ index, reason }` for each report that was refused in whole or in part.
 */
export function takeReports(site, reports, now) {
  const isLone = reports.length === 1;
  const entries = reports.map((report) => {
    const dated = checkReport(report, 'report') ?? dateReport(site, report.ts, isLone, now);
    const isDated = typeof dated !== 'string';
    return { report, moment: isDated ? dated : null, problem: isDated ? null : dated };
  });
  const inOrder = isLone ? entries : entries.filter(({ moment }) => moment).sort(byTime);
  for (const entry of inOrder) if (entry.moment) takeReport(site, entry, isLone);

  const rejected = [];
  entries.forEach(({ problem }, index) => problem && rejected.push({ index, reason: problem }));
  return rejected;
}
