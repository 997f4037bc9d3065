import { MAX_REPORTS_PER_MESSAGE } from '../../domain/limits.js';
import { EARLIEST_TS, LIVE_WINDOW_MS } from '../../domain/timing.js';

// Small enough that a slow mobile link gets a message through between pings.
const BATCH_BYTES = 64 * 1024;
const MAX_UNACKNOWLEDGED = 4;

/**
 * Sends the spool over one connection, oldest first. A report leaves the spool only when it is
 * acknowledged, or after it has been handed to `onRejected([{id, ts, points, reason}])`.
 */
export function createOutbox({ spool, now, send, onRejected }) {
  const unacknowledged = new Map();
  let sentUpTo = 0;
  let lastSeq = 0;

  // Never sent: the server would date such a report on arrival, and show an old value as live.
  function timeFault({ ts }) {
    if (ts === null) return "its time is unknown: the gateway's clock was wrong until it rebooted";
    if (ts < EARLIEST_TS) return 'its time is before 2015';
    return ts > now() + LIVE_WINDOW_MS ? 'its time is in the future' : null;
  }

  /** The next run of reports that are all sound, or all faulty. */
  function nextBatch() {
    const rows = [];
    let bytes = 0;
    for (const row of spool.after(sentUpTo)) {
      row.reason = timeFault(row);
      if (rows.length > 0 && !row.reason !== !rows[0].reason) break;
      rows.push(row);
      bytes += row.points.length;
      if (bytes >= BATCH_BYTES || rows.length === MAX_REPORTS_PER_MESSAGE) break;
    }
    return rows;
  }

  function finish(rows, rejected) {
    if (rejected.length > 0) onRejected(rejected);
    spool.remove(rows[0].id, rows.at(-1).id);
  }

  function settle(seq, rejectedOf) {
    const rows = unacknowledged.get(seq);
    if (unacknowledged.delete(seq)) finish(rows, rejectedOf(rows));
  }

  return {
    get busy() {
      return unacknowledged.size > 0;
    },

    fill() {
      while (unacknowledged.size < MAX_UNACKNOWLEDGED) {
        const rows = nextBatch();
        if (rows.length === 0) return;
        sentUpTo = rows.at(-1).id;
        if (rows[0].reason) {
          finish(rows, rows);
          continue;
        }
        unacknowledged.set(++lastSeq, rows);
        const reports = rows.map(
          ({ ts, points }) => `{"ts":"${new Date(ts).toISOString()}","points":${points}}`,
        );
        send(`{"type":"reports","seq":${lastSeq},"reports":[${reports}]}`);
      }
    },

    acknowledge: ({ seq, rejected }) =>
      settle(seq, (rows) => rejected.map(({ index, reason }) => ({ ...rows[index], reason }))),

    refuse: ({ seq, error }) =>
      settle(seq, (rows) => rows.map((row) => ({ ...row, reason: error.message }))),
  };
}
