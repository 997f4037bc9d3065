import { once } from 'node:events';
import { startGateway } from './gateway.js';
import { equipmentFor } from './replay/equipment.js';
import { createPacer } from './replay/pacing.js';

const READ_AHEAD_ROWS = 5000;
const ROWS_PER_WRITE = 250;
const FIRST_ATTEMPTS = 4;

/**
 * Sends a recording from openRecording, as backlog or `live`, and resolves once the server has
 * acknowledged all of it. The file is its own spool: sending it again stores nothing twice.
 * Calls `onProblem(line, cause)` for each row that is not stored, and `onProgress(rowsDone)`.
 */
export async function replay(recording, { live, speed = 1, onProblem, onProgress, ...options }) {
  const { devices, pointsOf } = equipmentFor(recording.fields);
  const lineOfReport = new Map();
  const tally = { rows: 0, problems: 0, outOfOrder: 0, repeatedTimes: 0 };
  const cancel = new AbortController();
  const { signal } = cancel;

  function noteProblem(line, cause) {
    tally.problems += 1;
    onProblem?.(line, cause);
  }

  /** The readable rows, counting every row and each that the server will not judge. */
  async function* soundRows() {
    let newestTs = -Infinity;
    for await (const row of recording.rows()) {
      signal.throwIfAborted();
      tally.rows += 1;
      if (row.problem) {
        noteProblem(row.line, row.problem);
        continue;
      }
      if (row.ts === newestTs) tally.repeatedTimes += 1;
      else if (row.ts < newestTs) tally.outOfOrder += 1;
      else if (row.ts <= Date.now()) newestTs = row.ts;
      yield row;
    }
  }

  async function drainTo(uplink, waiting) {
    while (gateway.waiting > waiting) await once(uplink, 'progress', { signal });
  }

  async function playLive(uplink) {
    let line;
    const send = (values) => lineOfReport.set(uplink.report(pointsOf(values)), line);
    const pace = createPacer({ speed, send, signal });
    for await (const row of soundRows()) {
      line = row.line;
      await pace(row);
      await drainTo(uplink, READ_AHEAD_ROWS);
    }
  }

  async function playAsHistory(uplink) {
    let reports = [];
    function write() {
      uplink.reportDated(reports)?.forEach((id, at) => lineOfReport.set(id, reports[at].line));
      reports = [];
    }
    for await (const { line, ts, values } of soundRows()) {
      if (reports.push({ line, ts, points: pointsOf(values) }) < ROWS_PER_WRITE) continue;
      write();
      await drainTo(uplink, READ_AHEAD_ROWS);
    }
    write();
  }

  function noteProgress(spool) {
    const oldestId = spool.oldestId();
    for (const id of lineOfReport.keys()) {
      if (id >= oldestId) break;
      lineOfReport.delete(id);
    }
    onProgress?.(Math.max(0, tally.rows - spool.waiting));
  }

  async function play(uplink) {
    uplink.setDevices(devices);
    await once(uplink, 'welcome', { signal });
    await (live ? playLive : playAsHistory)(uplink);
    await drainTo(uplink, 0);
  }

  function start({ uplink, spool, fail }) {
    let attempts = 0;
    const giveUp = (reason) => {
      if (++attempts === FIRST_ATTEMPTS)
        fail(new Error(`Cannot reach ${options.server}: ${reason}.`));
    };
    uplink.on('lost', giveUp).once('welcome', () => uplink.off('lost', giveUp));
    uplink.on('progress', () => noteProgress(spool));
    play(uplink).then(() => gateway.stop(), fail);
    return () => cancel.abort();
  }

  const gateway = startGateway(
    {
      commands: [],
      carryOut() {
        throw new Error('This site is a replayed recording, which cannot be controlled.');
      },
      onRejected: (reports) =>
        reports.forEach(({ id, reason }) => noteProblem(lineOfReport.get(id), reason)),
      start,
    },
    options,
  );
  await gateway.finished;
  return tally;
}
