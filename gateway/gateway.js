import { appendFileSync } from 'node:fs';
import { openSpool } from './uplink/spool.js';
import { spoolFileFor, strandedSpools } from './uplink/spoolFolder.js';
import { startUplink } from './uplink/uplink.js';

const NOTABLE_BACKLOG = 12;
// Another gateway that is starting holds this spool for a moment, to see whether it is stranded.
const SPOOL_WAIT_MS = 2000;
const SILENT = { info() {}, warn() {} };

function setAside(reports, file, log) {
  const lines = reports.map(({ ts, points, reason }) => {
    const report = { reason, ts: ts === null ? null : new Date(ts), points: JSON.parse(points) };
    return `${JSON.stringify(report)}\n`;
  });
  if (file) appendFileSync(file, lines.join(''), { flush: true });
  const kept = file ? ` A copy is in ${file}.` : '';
  log.warn(`${reports.length} report(s) not accepted; the first: ${reports[0].reason}.${kept}`);
}

function logBacklogs(uplink, spool, log) {
  let isSending = false;
  uplink.on('progress', () => {
    if (isSending ? spool.waiting > 0 : spool.waiting < NOTABLE_BACKLOG) return;
    isSending = !isSending;
    log.info(isSending ? `Sending a backlog of ${spool.waiting} reports.` : 'The backlog is sent.');
  });
}

/**
 * Runs a source until `stop()`. `finished` rejects if the gateway cannot go on, as with a refused
 * key. With neither `spoolFolder` nor `spoolFile`, the spool is in memory and ends with the process.
 *
 * A source has `commands`, `carryOut(command)` and `start({uplink, spool, log, applied, fail})`,
 * which returns a function that stops it. `applied` lists the commands carried out in earlier runs.
 * It may have `onRejected(reports)`; otherwise those are logged and copied to a file.
 */
export function startGateway(source, { spoolFolder, spoolFile, log = SILENT, ...options }) {
  const file = spoolFile ?? (spoolFolder && spoolFileFor(spoolFolder, options.server, options.key));
  const spool = openSpool(file ?? ':memory:', { waitMs: SPOOL_WAIT_MS });
  if (file) log.info(`Unsent reports wait in ${file}: ${spool.waiting} now.`);
  for (const other of file ? strandedSpools(file) : []) {
    log.warn(
      `${other.waiting} report(s) for another server or key wait in ${other.file}. ` +
        'If they belong to this site, run once with --spool and that file.',
    );
  }

  const { commands, carryOut } = source;
  const uplink = startUplink({ ...options, spool, commands, carryOut, log });
  const keepRejected = (reports) => setAside(reports, file && `${file}.rejected.jsonl`, log);
  uplink.on('rejected', source.onRejected ?? keepRejected);

  logBacklogs(uplink, spool, log);

  let stop;
  let fail;
  const ended = new Promise((resolve, reject) => ([stop, fail] = [resolve, reject]));
  uplink.on('failed', fail);
  const applied = spool.results().filter(({ error }) => error === null);
  const stopSource = source.start({ uplink, spool, log, applied, fail });
  const finished = ended.finally(async () => {
    uplink.stop();
    await stopSource();
    spool.close();
  });
  // A caller that only ever calls `stop` need not handle a failure.
  const settled = finished.catch(() => {});

  return {
    uplink,
    finished,
    get waiting() {
      return spool.waiting;
    },
    async stop() {
      stop();
      await settled;
    },
  };
}
