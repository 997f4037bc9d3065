import { MultiBar } from 'cli-progress';
import { replay } from '../gateway/replay.js';
import { openRecording } from '../gateway/replay/recording.js';

/** Replays a CSV file under a progress bar, and says what became of its rows. */
export async function replayFile(file, { server, key, live, speed, ...format }, log) {
  if (speed && !live) {
    throw new Error('--speed needs --live. Backlog is sent as fast as it can be.');
  }
  const recording = await openRecording(file, format);
  const { rowCount, ignoredColumns } = recording;
  if (ignoredColumns.length > 0) log.warn(`Ignoring the column(s) ${ignoredColumns.join(', ')}.`);
  const bars = new MultiBar({
    format: '{bar} {percentage}% | {value} of {total} rows',
    noTTYOutput: true,
    notTTYSchedule: 5000,
    clearOnComplete: true,
  });
  const bar = bars.create(rowCount, 0);
  // On a terminal, a line written past the bar would be drawn over.
  const warn = (text) => {
    if (!process.stderr.isTTY) return log.warn(text);
    bars.log(`${text}\n`);
    bars.update();
  };
  const { problems, outOfOrder, repeatedTimes } = await replay(recording, {
    server,
    key,
    live,
    speed,
    log: { info() {}, warn },
    onProblem: (line, cause) => warn(`${file} line ${line}: ${cause}.`),
    onProgress: (rows) => bar.update(rows),
  }).finally(() => bars.stop());

  log.info(`The server acknowledged ${rowCount - problems} of ${rowCount} rows.`);
  if (outOfOrder > 0) {
    const fate = live ? 'were left out' : 'are stored as history, but raise no alerts';
    log.warn(`${outOfOrder} row(s) are older than one above them, and ${fate}. Sort oldest first.`);
  }
  if (repeatedTimes > 0) {
    log.warn(`${repeatedTimes} row(s) repeat the time of one above them. Only the first is kept.`);
  }
  if (problems > 0) throw new Error(`${problems} row(s) were not stored. Their lines are above.`);
}
