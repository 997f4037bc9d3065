import { MAX_REPORTS_PER_MESSAGE } from '../../domain/limits.js';
import { EARLIEST_TS, LIVE_WINDOW_MS, SECOND_MS } from '../../domain/timing.js';

// A slow mobile link must get a batch through before the connection counts as silent, but the
// server takes about one batch a commit. So batches grow only while they are answered promptly.
const SMALL_BATCH_BYTES = 32 * 1024;
const LARGE_BATCH_BYTES = 256 * 1024;
const PROMPT_MS = SECOND_MS;
const MAX_UNACKNOWLEDGED = 3;

// Never sent: the server would date such a report on arrival, and show an old value as live.
function timeFault(ts, now) {
  if (ts === null) return "its time is unknown: the gateway's clock was wrong until it rebooted";
  if (ts < EARLIEST_TS) return 'its time is before 2015';
  return ts > now + LIVE_WINDOW_MS ? 'its time is in the future' : null;
}

/**
 * Sends the spool over one connection, oldest first. A report leaves the spool only when it is
 * acknowledged, or after it has been handed to `onRejected([{id, ts, points, reason}])`.
 */
export function createOutbox({ spool, now, send, onRejected }) {
  const unacknowledged = new Map();
  let batchBytes = SMALL_BATCH_BYTES;
  let sentUpTo = 0;
  let lastSeq = 0;

  /** The next run of reports that are all sound, or that all have the same fault. */
  function nextBatch() {
    const batch = { reports: [], bytes: 0, sentAt: now() };
    for (const { id, ts, points } of spool.from(sentUpTo + 1)) {
      const fault = timeFault(ts, batch.sentAt);
      if (batch.reports.length === 0) Object.assign(batch, { firstId: id, fault });
      else if (fault !== batch.fault) break;
      batch.lastId = id;
      batch.bytes += points.length;
      batch.reports.push(fault ?? `{"ts":"${new Date(ts).toISOString()}","points":${points}}`);
      if (batch.bytes >= batchBytes || batch.reports.length === MAX_REPORTS_PER_MESSAGE) break;
    }
    return batch;
  }

  // Read again in the rare case that they are needed, so that a backlog is not held in memory.
  const rowsOf = ({ firstId, lastId }) => [...spool.from(firstId, lastId)];

  const rejectAll = (batch, reason) => onRejected(rowsOf(batch).map((row) => ({ ...row, reason })));

  function settle(seq, reject) {
    const batch = unacknowledged.get(seq);
    if (!unacknowledged.delete(seq)) return;
    if (now() - batch.sentAt > PROMPT_MS) batchBytes = SMALL_BATCH_BYTES;
    else if (batch.bytes >= batchBytes) batchBytes = Math.min(2 * batchBytes, LARGE_BATCH_BYTES);
    reject(batch);
    spool.remove(batch.firstId, batch.lastId);
  }

  return {
    get busy() {
      return unacknowledged.size > 0;
    },

    fill() {
      while (unacknowledged.size < MAX_UNACKNOWLEDGED) {
        const { reports, ...batch } = nextBatch();
        if (reports.length === 0) return;
        sentUpTo = batch.lastId;
        if (batch.fault) {
          rejectAll(batch, batch.fault);
          spool.remove(batch.firstId, batch.lastId);
        } else {
          unacknowledged.set(++lastSeq, batch);
          send(`{"type":"reports","seq":${lastSeq},"reports":[${reports}]}`);
        }
      }
    },

    acknowledge: ({ seq, rejected }) =>
      settle(seq, (batch) => {
        if (rejected.length === 0) return;
        const rows = rowsOf(batch);
        onRejected(rejected.map(({ index, reason }) => ({ ...rows[index], reason })));
      }),

    refuse: ({ seq, error }) => settle(seq, (batch) => rejectAll(batch, error.message)),
  };
}
