import { RULE_METRICS } from '../../domain/alertStep.js';
import { FIELDS, SCALE } from '../../domain/readings.js';
import { readJournal } from './journal.js';
import { HEADER_WORDS, isLiveRecord, recordTs, SLOT_SHIFT } from './records.js';

const JUDGED_FIELDS = FIELDS.map((field) => (RULE_METRICS.includes(field) ? field : null));

/**
 * Brings back what a record did to its site's memory. Nothing is judged again: a record that
 * changed a rule's state was committed with a checkpoint, so it is never among these.
 */
function foldRecord(site, words, start, receivedAt) {
  const ts = recordTs(words, start);
  const live = isLiveRecord(words, start);
  for (let at = start + HEADER_WORDS; at < start + words[start];) {
    const head = words[at];
    const device = site.devices[head >>> SLOT_SHIFT];
    if (live && ts > device.latestTs) device.showPoint(words, at, ts, receivedAt);
    at++;
    for (let index = 0; index < FIELDS.length; index++) {
      if (!(head & (1 << index))) continue;
      const sensor = JUDGED_FIELDS[index] && device.sensors[JUDGED_FIELDS[index]];
      if (sensor && ts > sensor.previousTs) sensor.believe(ts, words[at] / SCALE);
      at++;
    }
  }
  site.advanceTo(ts, receivedAt, live);
}

/** Rebuilds the tails and newest readings of `restored`, each `{ site, stateSeq }`. */
export async function replayJournal(db, serverNo, restored, sealer) {
  const byNo = new Map(restored.map((entry) => [entry.site.no, entry]));
  const oldest = restored.reduce((seq, { site }) => Math.min(seq, site.sealedSeq), Infinity);
  await readJournal(db, serverNo, oldest, ({ seq, receivedAt }, siteNo, words, at) => {
    const entry = byNo.get(siteNo);
    if (!entry || seq <= entry.site.sealedSeq) return;
    const { site, stateSeq } = entry;
    if (site.tailRecords === 0) site.sealedSeq = seq - 1;
    site.tail.append(words, at, words[at]);
    sealer.noteRecord(site, receivedAt);
    if (seq > stateSeq) foldRecord(site, words, at, receivedAt);
  });
}
