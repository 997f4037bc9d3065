import { parseInstant } from '../../domain/isoInstant.js';
import { EARLIEST_TS, LIVE_WINDOW_MS, REPORT_INTERVAL_MS, SECOND_MS } from '../../domain/timing.js';

// Two undated reports in one millisecond must not pass for one report sent twice.
const receiveTime = ({ newestTs }, now) =>
  newestTs >= now && newestTs - now < SECOND_MS ? newestTs + 1 : now;

/**
 * Dates a report. Returns a sentence if it cannot be dated, or else its moment:
 * `{ ts, now, live, ownTime, faultyTs }`. Only a report that came alone may take the receive time.
 */
export function dateReport(site, text, isLone, now) {
  let faultyTs = null;
  if (text != null) {
    const ts = parseInstant(text);
    if (Number.isNaN(ts))
      return 'ts must be an ISO 8601 time with an offset, like 2027-01-06T10:00:00Z';
    if (ts >= EARLIEST_TS && ts <= now + LIVE_WINDOW_MS) {
      return { ts, now, live: now - ts <= LIVE_WINDOW_MS, ownTime: true, faultyTs };
    }
    faultyTs = ts;
  }
  if (isLone) return { ts: receiveTime(site, now), now, live: true, ownTime: false, faultyTs };
  if (faultyTs === null) return 'ts is required when a message holds more than one report';
  const fault = faultyTs > now ? "over 2 minutes ahead of the server's clock" : 'before 2015';
  return `ts ${text} is ${fault}: check the gateway's clock`;
}

/** Older repeats pass this check, but are never judged again and are dropped when sealed. */
export const isRepeat = (site, ts) => ts === site.newestTs || site.recentTimes.includes(ts);

/**
 * Whether the newest report so far was dated in the future and this one was taken after it
 * arrived: the gateway's clock has been set back, and its readings must not wait for that future.
 */
export const followsClockReset = (site, { ts, now }) =>
  ts < site.newestTs && site.newestTs > now && ts >= site.lastLiveAt - REPORT_INTERVAL_MS;
