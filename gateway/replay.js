import { once } from 'node:events';
import { startGateway } from './gateway.js';
import { createPacer } from './replay/pacing.js';

const READ_AHEAD_ROWS = 4000;
const FIRST_ATTEMPTS = 4;

const DEVICE_FIELDS = {
  inverter: ['pvKw', 'loadKw', 'gridKw'],
  battery: ['batteryKw', 'socPct', 'tempC', 'voltageV', 'currentA'],
  generator: ['genKw'],
};

/** A recording has no devices, so its columns are shared among those that would measure them. */
function equipmentFor(recordedFields) {
  const groups = Object.entries(DEVICE_FIELDS)
    .map(([kind, fields]) => ({
      kind,
      serial: `REPLAY-${kind.toUpperCase()}`,
      fields: fields.filter((field) => recordedFields.includes(field)),
    }))
    .filter(({ fields }) => fields.length > 0);
  return {
    devices: groups.map(({ serial, kind }) => ({ serial, kind, model: `Recorded ${kind}` })),
    pointsOf: (values) =>
      groups.map(({ serial, fields }) => ({
        serial,
        ...Object.fromEntries(fields.map((field) => [field, values[field]])),
      })),
  };
}

/**
 * Sends a recording from openRecording, as backlog or `live`, and resolves once the server has
 * acknowledged all of it. The file is its own spool: sending it again stores nothing twice.
 * Calls `onProblem(line, cause)` for each row that is not stored, and `onProgress(rowsDone)`.
 */
export async function replay(recording, { live, speed = 1, onProblem, onProgress, ...options }) {
  const { devices, pointsOf } = equipmentFor(recording.fields);
  const lines = new Map();
  const tally = { rows: 0, problems: 0, outOfOrder: 0 };
  const cancel = new AbortController();
  const { signal } = cancel;

  function noteProblem(line, cause) {
    tally.problems += 1;
    onProblem?.(line, cause);
  }

  async function drainTo(uplink, waiting) {
    while (gateway.waiting > waiting) await once(uplink, 'progress', { signal });
    // Only the newest rows can still be rejected.
    for (const id of lines.keys())
      if (lines.size > gateway.waiting + READ_AHEAD_ROWS) lines.delete(id);
  }

  async function play(uplink) {
    uplink.setDevices(devices);
    await once(uplink, 'welcome', { signal });
    uplink.on('progress', () => onProgress?.(Math.max(0, tally.rows - gateway.waiting)));
    let line;
    const send = (values) => lines.set(uplink.report(pointsOf(values)), line);
    const pace = createPacer({ speed, send, signal });
    let newestTs = -Infinity;
    for await (const row of recording.rows()) {
      signal.throwIfAborted();
      line = row.line;
      if (row.problem) noteProblem(line, row.problem);
      else if (live) await pace(row);
      else lines.set(uplink.reportAt(row.ts, pointsOf(row.values)), line);
      tally.rows += 1;
      if (row.ts < newestTs) tally.outOfOrder += 1;
      else if (row.ts <= Date.now()) newestTs = row.ts;
      if (gateway.waiting > READ_AHEAD_ROWS) await drainTo(uplink, READ_AHEAD_ROWS / 2);
    }
    await drainTo(uplink, 0);
  }

  function start({ uplink, fail }) {
    let attempts = 0;
    const giveUp = (reason) => {
      if (++attempts === FIRST_ATTEMPTS)
        fail(new Error(`Cannot reach ${options.server}: ${reason}.`));
    };
    uplink.on('lost', giveUp).once('welcome', () => uplink.off('lost', giveUp));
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
        reports.forEach(({ id, reason }) => noteProblem(lines.get(id), reason)),
      start,
    },
    options,
  );
  await gateway.finished;
  return tally;
}
